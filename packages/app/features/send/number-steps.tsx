import {
  countryOf,
  describeProblem,
  formatPhone,
  type NumberLookup,
  readPhone,
} from '@snp/contract'
import { EmptyState } from '@snp/ui'
import Ban from 'lucide-react-native/icons/ban'
import { type ReactNode, useEffect, useState } from 'react'
import { Loaded } from '../../components/loaded'
import { type AmountEntry, AmountForm } from '../../components/payment/amount-form'
import type { Payment } from '../../components/payment/payment'
import type { PaymentContext } from '../../components/payment/payment-sheet'
import { AskPin } from '../../components/pin/ask-pin'
import { useMe } from '../../data/me'
import { useNumberLookup } from '../../data/payees'
import { useLanguage, useStrings } from '../../i18n/strings'
import type { Routes } from '../../navigation/routes'
import { keepBookName, useBookName } from '../../stores/book-names'
import { type Holder, NumberReview } from './number-review'
import { NumberRow } from './number-row'
import { sendStrings } from './strings'

export type Step = 'amount' | 'review' | 'pin'

interface NumberStepsProps {
  phone: string
  step: Step
  entry?: AmountEntry
  initial?: Routes['Send']
  sheet: PaymentContext
  onStep(step: Step, entry: AmountEntry): void
  /** The ordinary steps, for a member who chose to be found by this number. */
  renderMember(id: string): ReactNode
}

function LookedUpSteps({
  lookup,
  phone,
  step,
  entry,
  initial,
  sheet: { wallet, submit },
  onStep,
  renderMember,
}: NumberStepsProps & { lookup: NumberLookup }): ReactNode {
  const t = useStrings(sendStrings)
  // Keep the first look-up, so that a later one cannot change the kind of payment after its review.
  const [{ payee, payoutKind }] = useState(lookup)
  const [choice, setChoice] = useState<{ holder?: Holder }>()
  const holder = choice?.holder
  const via = choice ? holder && 'payout' : initial?.via
  const returnTo: Routes['Send'] = { phone, note: entry?.note, via }
  const bookName = useBookName(phone)
  useEffect(() => {
    if (payee) keepBookName(payee.id, bookName)
  }, [payee, bookName])

  if (payee) return renderMember(payee.id)
  if (step === 'amount' || !entry) {
    return (
      <>
        <NumberRow e164={phone} name={bookName} />
        <AmountForm
          wallet={wallet}
          initial={entry ?? initial}
          hasNote
          returnTo={returnTo}
          onContinue={(typed) => onStep('review', typed)}
        />
      </>
    )
  }
  if (step === 'review') {
    const terms = { phone, payoutKind, holder, entry, wallet, returnTo }
    return (
      <NumberReview
        {...terms}
        opensAsPayout={!choice && initial?.via === 'payout'}
        onHolder={(named) => setChoice({ holder: named })}
        onConfirm={() => onStep('pin', entry)}
      />
    )
  }
  const { amount } = entry
  const payment: Payment = holder
    ? { kind: 'payout', amount, lookupId: holder.lookupId, label: holder.holderName }
    : { kind: 'held', ...entry, phone, label: formatPhone(phone) }
  return (
    <AskPin
      detail={t('sending', { amount, name: payment.label })}
      onPin={(pin) => submit(payment, pin)}
    />
  )
}

function LookUp(props: NumberStepsProps): ReactNode {
  return (
    <Loaded of={useNumberLookup(props.phone)}>
      {(lookup) => <LookedUpSteps {...props} lookup={lookup} />}
    </Loaded>
  )
}

/** Pays a number in the simplest way that it allows. A link can set `phone` to any text. */
export function NumberSteps(props: NumberStepsProps): ReactNode {
  const t = useStrings(sendStrings)
  const language = useLanguage()
  const ownPhone = useMe().phone
  const reading = readPhone(props.phone, countryOf(ownPhone))
  if (reading.e164 === null)
    return <EmptyState icon={Ban} title={describeProblem(reading.problem, language)} />
  if (reading.e164 === ownPhone) return <EmptyState icon={Ban} title={t('ownCode')} />
  return <LookUp {...props} phone={reading.e164} />
}
