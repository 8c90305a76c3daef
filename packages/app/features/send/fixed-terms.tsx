import { refundableOf, type Transaction } from '@snp/contract'
import { EmptyState } from '@snp/ui'
import Ban from 'lucide-react-native/icons/ban'
import type { ReactNode } from 'react'
import { Loaded } from '../../components/loaded'
import type { AmountEntry } from '../../components/payment/amount-form'
import { describeRequest } from '../../components/requests/row'
import { useDescription } from '../../components/transaction/describe'
import { useRequestLoading } from '../../data/requests'
import { useTransactionLoading } from '../../data/transactions'
import { useStrings } from '../../i18n/strings'
import { sendStrings } from './strings'

/** A send whose recipient and amount the server sets, so a link cannot misstate them. */
export interface FixedSend {
  kind: 'sendBack' | 'request'
  id: string
}

interface TermsProps {
  id: string
  children(to: string, entry: AmountEntry): ReactNode
}

function ReturnOf({
  receipt,
  children,
}: Omit<TermsProps, 'id'> & { receipt: Transaction }): ReactNode {
  const t = useStrings(sendStrings)
  const { actions, headline } = useDescription(receipt)
  if (!actions.includes('sendBack')) {
    return <EmptyState icon={Ban} title={headline} body={t('notReturnable')} />
  }
  return children(receipt.counterpartyUserId ?? '', { amount: refundableOf(receipt), note: '' })
}

function ReturnTerms({ id, children }: TermsProps): ReactNode {
  return (
    <Loaded of={useTransactionLoading(id)}>
      {(receipt) => <ReturnOf receipt={receipt}>{children}</ReturnOf>}
    </Loaded>
  )
}

function RequestTerms({ id, children }: TermsProps): ReactNode {
  const t = useStrings(sendStrings)
  return (
    <Loaded of={useRequestLoading(id)}>
      {(request) => {
        const { status, direction, counterparty, amount, note } = request
        if (status === 'open' && direction === 'incoming') {
          return children(counterparty.id, { amount, note: note ?? '' })
        }
        const { icon, text } = describeRequest(request)
        return (
          <EmptyState
            icon={icon}
            title={text}
            body={status === 'paid' ? undefined : t('requestClosed')}
          />
        )
      }}
    </Loaded>
  )
}

/** The terms are followed live, so the sheet gives way as soon as they can no longer be paid. */
export function FixedTerms({ kind, ...terms }: FixedSend & TermsProps): ReactNode {
  return kind === 'sendBack' ? <ReturnTerms {...terms} /> : <RequestTerms {...terms} />
}
