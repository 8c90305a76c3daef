import { checkOutgoing, describeError, type Payee, type Wallet } from '@snp/contract'
import { Button, Column, confirm, ErrorText, Fact, Notice } from '@snp/ui'
import type { UseQueryResult } from '@tanstack/react-query'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { type ReactNode, useState } from 'react'
import { Amount } from '../../components/amount'
import { showFailure } from '../../components/toasts'
import { formatCount } from '../../i18n/format'
import { useLanguage, useStrings } from '../../i18n/strings'
import { useIsOffline } from '../../stores/connection'
import type { AmountEntry } from '../payment/amount-form'
import { transactionStrings } from '../transaction/strings'
import { sendStrings } from './strings'

interface ReviewStepProps {
  payee: Payee
  refetchPayee: UseQueryResult<Payee>['refetch']
  entry: AmountEntry
  wallet: Wallet
  onConfirm(): void
}

export function ReviewStep({
  payee,
  refetchPayee,
  entry: { amount, note },
  wallet,
  onConfirm,
}: ReviewStepProps): ReactNode {
  const t = useStrings(sendStrings)
  const facts = useStrings(transactionStrings)
  const language = useLanguage()
  const isOffline = useIsOffline()
  const [isChecking, setIsChecking] = useState(false)
  const refusal = checkOutgoing(amount, wallet)

  async function confirmUnlessRepeat(): Promise<void> {
    setIsChecking(true)
    const { data, error } = await refetchPayee()
    setIsChecking(false)
    if (error) return showFailure(error)
    const body = t('repeatBody', { amount, name: payee.displayName })
    const isRepeat = data?.justPaid.includes(amount)
    if (!isRepeat || (await confirm({ title: t('repeatTitle'), body, action: t('repeatAction') })))
      onConfirm()
  }

  return (
    <Column flexGrow={1} gap={12}>
      <Amount text={formatCount(amount)} />
      {payee.timesPaid === 0 && (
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
            label={t('leftToday')}
            value={`${formatCount(wallet.remainingToday - amount)} XOF`}
          />
        )}
      </Column>
      <ErrorText isCentred>{refusal && describeError(refusal, language)}</ErrorText>
      <Button
        label={t('confirm', { amount })}
        isDisabled={isOffline || refusal !== null}
        isLoading={isChecking}
        onPress={confirmUnlessRepeat}
      />
    </Column>
  )
}
