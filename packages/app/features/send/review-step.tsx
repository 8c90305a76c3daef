import { type Cautions, checkOutgoing, describeError, type Wallet } from '@snp/contract'
import { Button, Column, confirm, ErrorText, Fact, Notice } from '@snp/ui'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Undo from 'lucide-react-native/icons/undo-2'
import { type ReactNode, useState } from 'react'
import { Amount } from '../../components/amount'
import type { AmountEntry } from '../../components/payment/amount-form'
import { ShortBalance } from '../../components/payment/short-balance'
import { CautionNotice, hasCautions } from '../../components/people/cautions'
import { transactionStrings } from '../../components/transaction/strings'
import { type CheckedPayee, readPayee } from '../../data/payees'
import { formatCount, inLedgerDays } from '../../i18n/format'
import { useLanguage, useStrings } from '../../i18n/strings'
import type { Routes } from '../../navigation/routes'
import { showFailure } from '../../services/toasts'
import { useIsOffline } from '../../stores/connection'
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
  entry: { amount, note },
  wallet,
  isReturn,
  returnTo,
  onConfirm,
}: ReviewStepProps): ReactNode {
  const t = useStrings(sendStrings)
  const facts = useStrings(transactionStrings)
  const language = useLanguage()
  const isOffline = useIsOffline()
  const [isChecking, setIsChecking] = useState(false)
  const [lateCautions, setLateCautions] = useState<Cautions>()
  const cautions = payee.cautions ?? lateCautions
  const refusal = checkOutgoing(amount, wallet)

  async function confirmUnlessRepeat(): Promise<void> {
    setIsChecking(true)
    const latest = await readPayee(payee.id).catch(showFailure)
    setIsChecking(false)
    if (!latest) return
    // On a slow network they come only now, and must be seen before the PIN.
    if (!cautions && hasCautions(latest.cautions)) return setLateCautions(latest.cautions)
    const body = t('repeatBody', { amount, name: payee.displayName })
    const isRepeat = latest.justPaid.includes(amount)
    if (!isRepeat || (await confirm({ title: t('repeatTitle'), body, action: t('repeatAction') })))
      onConfirm()
  }

  return (
    <Column flexGrow={1} gap={12}>
      <Amount text={formatCount(amount)} />
      {!isReturn && <CautionNotice of={cautions} />}
      {isReturn && <Notice icon={Undo} text={t('returning', { name: payee.displayName })} />}
      {!isReturn && payee.timesPaid === 0 && (
        <Notice icon={TriangleAlert} text={t('firstPayment', { handle: payee.handle })} />
      )}
      <Column flexGrow={1}>
        {note !== '' && <Fact label={facts('note')} value={note} />}
        <Fact label={facts('fee')} value='0 XOF' />
        {!refusal && (
          <Fact
            label={facts('balanceAfter')}
            value={`${formatCount(wallet.balance - amount)} XOF`}
          />
        )}
        {!refusal && (
          <Fact
            label={inLedgerDays(t('leftToday'))}
            value={`${formatCount(wallet.remainingToday - amount)} XOF`}
          />
        )}
      </Column>
      <ErrorText isCentred>{refusal && describeError(refusal, language)}</ErrorText>
      <ShortBalance amount={amount} wallet={wallet} returnTo={returnTo} />
      <Button
        label={t('confirm', { amount })}
        isDisabled={isOffline || refusal !== null}
        isLoading={isChecking}
        onPress={isReturn ? onConfirm : confirmUnlessRepeat}
      />
    </Column>
  )
}
