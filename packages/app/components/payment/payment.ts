import { requestRoutes, sendRoutes, type Transaction, transferRoutes } from '@snp/contract'
import { payingFor } from '../../data/posts'
import { call } from '../../services/http'

/** What the member asked for. It is saved on the phone, so it never holds the PIN. */
export type Payment = { amount: number; label: string } & (
  | { kind: 'send'; recipientId: string; note: string; postId?: string }
  | { kind: 'held'; phone: string; note: string }
  | { kind: 'payout'; lookupId: string }
  | { kind: 'sendBack' | 'request'; id: string }
  | { kind: 'topUp' | 'withdrawal'; methodId: string }
)

export function submitPayment(payment: Payment, key: string, pin: string): Promise<Transaction> {
  const { amount } = payment
  switch (payment.kind) {
    case 'send': {
      const { recipientId, postId, note } = payment
      return payingFor(postId, () =>
        call(sendRoutes.send, { key, body: { recipientId, postId, amount, note, pin } }),
      )
    }
    case 'held':
      return call(sendRoutes.send, {
        key,
        body: { phone: payment.phone, amount, note: payment.note, pin },
      })
    case 'payout':
      return call(transferRoutes.withdraw, {
        key,
        body: { lookupId: payment.lookupId, amount, pin },
      })
    case 'sendBack':
      return call(sendRoutes.sendBack, { key, params: { id: payment.id }, body: { pin, amount } })
    case 'request':
      return call(requestRoutes.pay, { key, params: { id: payment.id }, body: { pin } })
    case 'topUp':
      return call(transferRoutes.topUp, { key, body: { methodId: payment.methodId, amount } })
    case 'withdrawal':
      return call(transferRoutes.withdraw, {
        key,
        body: { methodId: payment.methodId, amount, pin },
      })
  }
}
