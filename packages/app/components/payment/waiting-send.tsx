import { useIsFocused } from '@react-navigation/native'
import { isUnderWay, parseAmount, type Transaction } from '@snp/contract'
import { Notice } from '@snp/ui'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { type ReactNode, useEffect } from 'react'
import { useTransactionLoading } from '../../data/transactions'
import { defineStrings, useStrings } from '../../i18n/strings'
import { go, goInstead } from '../../navigation/go'
import type { Routes } from '../../navigation/routes'
import { createMemberStore } from '../../stores/member-store'
import { useAttempts } from './attempts'

interface WaitingSend {
  send: Routes['TopUpAndSend']
  /** The top-up's idempotency key, and its transaction once that is known. */
  key: string
  topUpId?: string
}

const strings = defineStrings('waiting-send', {
  next: {
    en: 'Once this arrives, you will review your send of {amount} XOF. Nothing is sent without your PIN.',
    fr: 'Dès son arrivée, vous vérifierez votre envoi de {amount} F CFA. Rien ne part sans votre code PIN.',
  },
  kept: {
    en: 'The {amount} XOF was not sent. Try the top-up again to go on with it.',
    fr: 'Les {amount} F CFA n’ont pas été envoyés. Réessayez la recharge pour continuer.',
  },
})

/** A send that was put aside for a top-up. It has no key of its own yet, so it can pay nobody. */
const useWaitingSend = createMemberStore<{ waiting: WaitingSend | null }>(
  { waiting: null },
  'waiting-send',
)

useAttempts.subscribe(({ outcomes }) => {
  const { waiting } = useWaitingSend.getState()
  const topUpId = waiting && !waiting.topUpId && outcomes[waiting.key]
  if (topUpId) useWaitingSend.setState({ waiting: { ...waiting, topUpId } })
})

export function putSendAside(send: WaitingSend['send'], key: string): void {
  useWaitingSend.setState({ waiting: { send, key } })
}

export function openReview(send: WaitingSend['send'], open: typeof go): void {
  useWaitingSend.setState({ waiting: null })
  open('Send', { ...send, step: 'review' })
}

/** Starts a failed top-up again, with the send that waited for it, if one did. */
export function retryTopUp({ id, amount }: Transaction): void {
  const { waiting } = useWaitingSend.getState()
  if (waiting?.topUpId === id) goInstead('TopUpAndSend', waiting.send)
  else goInstead('TopUp', { amount: String(amount) })
}

/** Gives the send that waits for this top-up, and opens it once the money is in. */
function useSendAfter(topUp: Transaction | undefined, open: typeof go): WaitingSend['send'] | null {
  const isFocused = useIsFocused()
  const send = useWaitingSend(({ waiting }) =>
    topUp && waiting?.topUpId === topUp.id ? waiting.send : null,
  )
  const hasArrived = topUp?.status === 'completed'
  useEffect(() => {
    if (send && hasArrived && isFocused) openReview(send, open)
  }, [send, hasArrived, isFocused, open])
  return send
}

/** On a top-up's own screen, which gives way to the review. */
export function WaitingSendNotice({ transaction }: { transaction: Transaction }): ReactNode {
  const t = useStrings(strings)
  const amount = parseAmount(useSendAfter(transaction, goInstead)?.amount ?? '')
  if (!amount || transaction.status === 'completed') return null
  return <Notice icon={ArrowUp} text={t(isUnderWay(transaction) ? 'next' : 'kept', { amount })} />
}

function FollowTopUp({ id }: { id: string }): ReactNode {
  useSendAfter(useTransactionLoading(id).data, go)
  return null
}

/** Beside the tabs, for a member who left the top-up's screen or whose app was restarted. */
export function ResumeWaitingSend(): ReactNode {
  const id = useWaitingSend(({ waiting }) => waiting?.topUpId)
  return id ? <FollowTopUp id={id} /> : null
}
