import { EmptyState } from '@snp/ui'
import Ban from 'lucide-react-native/icons/ban'
import { type ReactNode, useState } from 'react'
import { Loaded } from '../../components/loaded'
import { type AmountEntry, AmountForm, readAmountEntry } from '../../components/payment/amount-form'
import { PayeeRow } from '../../components/payment/payee-row'
import type { Payment } from '../../components/payment/payment'
import { type PaymentContext, PaymentSheet } from '../../components/payment/payment-sheet'
import { AskPin } from '../../components/pin/ask-pin'
import { usePayee } from '../../data/payees'
import { useStrings } from '../../i18n/strings'
import type { RouteProps, Routes } from '../../navigation/routes'
import { useMemberId } from '../../stores/session'
import { type FixedSend, FixedTerms } from './fixed-terms'
import { NumberSteps, type Step } from './number-steps'
import { type Recipient, RecipientStep } from './recipient-step'
import { ReviewStep } from './review-step'
import { sendStrings } from './strings'
import { OfferWords, WhileOnOffer } from './while-on-offer'

type SendParams = NonNullable<Routes['Send']>

interface StepsProps {
  to: string
  step: Step
  entry?: AmountEntry
  initial?: SendParams
  fixed?: FixedSend
  sheet: PaymentContext
  onStep(step: Step, entry: AmountEntry): void
}

function Steps({
  to,
  step,
  entry,
  initial,
  fixed,
  sheet: { wallet, hasLeft, submit },
  onStep,
}: StepsProps): ReactNode {
  const t = useStrings(sendStrings)
  const loading = usePayee(to)
  const postId = initial?.postId
  if (to === useMemberId()) return <EmptyState icon={Ban} title={t('ownCode')} />

  return (
    <Loaded of={loading}>
      {(payee) => {
        if (step === 'amount' || !entry) {
          return (
            <>
              <PayeeRow payee={payee} />
              <AmountForm
                wallet={wallet}
                initial={entry ?? initial}
                hasNote
                returnTo={{ ...initial, to }}
                onContinue={(typed) => onStep('review', typed)}
              />
            </>
          )
        }
        const payment: Payment = {
          ...entry,
          label: payee.displayName,
          ...(fixed ?? { kind: 'send', recipientId: to, postId }),
        }
        return (
          <>
            {step === 'review' && <PayeeRow payee={payee} />}
            <WhileOnOffer
              postId={postId}
              amount={entry.amount}
              hasLeft={hasLeft}
              onAccept={(amount) => onStep('review', { ...entry, amount })}
            >
              {step === 'review' ? (
                <>
                  <OfferWords postId={postId} />
                  <ReviewStep
                    payee={payee}
                    entry={entry}
                    wallet={wallet}
                    returnTo={{ ...initial, to, note: entry.note }}
                    isReturn={fixed?.kind === 'sendBack'}
                    onConfirm={() => onStep('pin', entry)}
                  />
                </>
              ) : (
                <AskPin
                  detail={t('sending', { amount: entry.amount, name: payee.displayName })}
                  onPin={(pin) => submit(payment, pin)}
                />
              )}
            </WhileOnOffer>
          </>
        )
      }}
    </Loaded>
  )
}

function fixedSendOf({ refundOfId, requestId }: SendParams): FixedSend | undefined {
  if (refundOfId) return { kind: 'sendBack', id: refundOfId }
  return requestId ? { kind: 'request', id: requestId } : undefined
}

function SendSheet({ params }: { params: SendParams }): ReactNode {
  const t = useStrings(sendStrings)
  const fixed = fixedSendOf(params)
  const firstStep = fixed ? 'review' : 'amount'
  const kept = params.step === 'review' && readAmountEntry(params.amount, params.note)
  const [picked, setPicked] = useState<Recipient>()
  const { to, phone } = picked ?? params
  const [{ step, entry }, setProgress] = useState<{ step: Step; entry?: AmountEntry }>(
    kept ? { step: 'review', entry: kept } : { step: firstStep },
  )
  const onStep = (next: Step, typed?: AmountEntry): void =>
    setProgress({ step: next, entry: typed })

  function stepBack(): void {
    const isLeavingPayee = step === firstStep
    if (isLeavingPayee) setPicked(undefined)
    onStep(step === 'pin' ? 'review' : 'amount', isLeavingPayee ? undefined : entry)
  }

  return (
    <PaymentSheet
      label={t(step === 'amount' ? 'sendTo' : 'review')}
      isOutgoing
      isAtPin={step === 'pin'}
      onBack={step !== firstStep || picked ? stepBack : undefined}
    >
      {(sheet) => {
        const steps = { step, sheet, onStep }
        if (fixed) {
          return (
            <FixedTerms {...fixed}>
              {(payeeId, terms) => (
                <Steps to={payeeId} entry={terms} initial={params} fixed={fixed} {...steps} />
              )}
            </FixedTerms>
          )
        }
        const open = { ...steps, entry, initial: params }
        const renderMember = (id: string): ReactNode => <Steps to={id} {...open} />
        if (to) return renderMember(to)
        if (phone) return <NumberSteps phone={phone} renderMember={renderMember} {...open} />
        return <RecipientStep onPick={setPicked} />
      }}
    </PaymentSheet>
  )
}

/** A link opened over this screen replaces its params. It starts afresh, so that it gets its own review. */
export function SendScreen({ route: { params = {} } }: RouteProps<'Send'>): ReactNode {
  return <SendSheet key={JSON.stringify(params)} params={params} />
}
