import type { Cautions, Wallet } from '@snp/contract'
import { Column, Notice } from '@snp/ui'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Undo from 'lucide-react-native/icons/undo-2'
import { type ReactNode, useState } from 'react'
import { Amount } from '../../components/amount'
import type { AmountEntry } from '../../components/payment/amount-form'
import { CautionNotice, hasCautions } from '../../components/people/cautions'
import { type CheckedPayee, readPayee } from '../../data/payees'
import { formatCount } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import type { Routes } from '../../navigation/routes'
import { showFailure } from '../../services/toasts'
import { confirmRepeat, ReviewTotals } from './review-totals'
import { sendStrings } from './strings'

interface ReviewStepProps {
  payee: CheckedPayee
  entry: AmountEntry
  wallet: Wallet
  /** It goes back where it came from, so there is no stranger or repeat to warn of. */
  isReturn?: boolean
  returnTo: Routes['Send']
  onConfirm(): void
}

export function ReviewStep({
  payee,
  entry,
  wallet,
  isReturn,
  returnTo,
  onConfirm,
}: ReviewStepProps): ReactNode {
  const t = useStrings(sendStrings)
  const { amount } = entry
  const [isChecking, setIsChecking] = useState(false)
  const [lateCautions, setLateCautions] = useState<Cautions>()
  const cautions = payee.cautions ?? lateCautions

  async function confirmUnlessRepeat(): Promise<void> {
    setIsChecking(true)
    const latest = await readPayee(payee.id).catch(showFailure)
    setIsChecking(false)
    if (!latest) return
    // On a slow network the cautions arrive only now, so stop and show them before the PIN.
    if (!cautions && hasCautions(latest.cautions)) return setLateCautions(latest.cautions)
    const isRepeat = latest.justPaid.includes(amount)
    if (!isRepeat || (await confirmRepeat(amount, payee.displayName))) onConfirm()
  }

  return (
    <Column flexGrow={1} gap={8}>
      <Amount text={formatCount(amount)} />
      {!isReturn && <CautionNotice of={cautions} />}
      {isReturn && <Notice icon={Undo} text={t('returning', { name: payee.displayName })} />}
      {!isReturn && payee.timesPaid === 0 && (
        <Notice icon={TriangleAlert} text={t('firstPayment', { handle: payee.handle })} />
      )}
      <ReviewTotals
        returnTo={returnTo}
        entry={entry}
        wallet={wallet}
        isChecking={isChecking}
        onConfirm={isReturn ? onConfirm : confirmUnlessRepeat}
      />
    </Column>
  )
}
