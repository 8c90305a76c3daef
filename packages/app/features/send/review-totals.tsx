import { checkOutgoing, describeError, type Wallet } from '@snp/contract'
import { Button, confirm, ErrorText, Fact } from '@snp/ui'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import type { AmountEntry } from '../../components/payment/amount-form'
import { ShortBalance } from '../../components/payment/short-balance'
import { transactionStrings } from '../../components/transaction/strings'
import { formatMoney, inLedgerDays } from '../../i18n/format'
import { translate, useLanguage, useStrings } from '../../i18n/strings'
import type { Routes } from '../../navigation/routes'
import { useIsOffline } from '../../stores/connection'
import { sendStrings } from './strings'

export function confirmRepeat(amount: number, name: string): Promise<boolean> {
  return confirm({
    title: translate(sendStrings, 'repeatTitle'),
    body: translate(sendStrings, 'repeatBody', { amount, name }),
    action: translate(sendStrings, 'repeatAction'),
  })
}

const feeLineHeight = 45

interface ReviewTotalsProps {
  entry: AmountEntry
  wallet: Wallet
  returnTo: Routes['Send']
  /** Where the figures would push the button off a small screen. */
  isButtonFirst?: boolean
  isChecking: boolean
  onConfirm(): unknown
}

/** How every review ends: what the payment leaves in the wallet, and the button. */
export function ReviewTotals({
  entry: { amount, note },
  wallet,
  returnTo,
  isButtonFirst,
  isChecking,
  onConfirm,
}: ReviewTotalsProps): ReactNode {
  const t = useStrings(sendStrings)
  const facts = useStrings(transactionStrings)
  const language = useLanguage()
  const isOffline = useIsOffline()
  const refusal = checkOutgoing(amount, wallet)
  const action = (
    <>
      <ErrorText isCentred>{refusal && describeError(refusal, language)}</ErrorText>
      <ShortBalance amount={amount} wallet={wallet} returnTo={returnTo} />
      <Button
        label={t('confirm', { amount })}
        isDisabled={isOffline || refusal !== null}
        isLoading={isChecking}
        onPress={onConfirm}
      />
    </>
  )
  return (
    <>
      {isButtonFirst && action}
      {/* The figures scroll in whatever room is left, so that the button stays in sight. */}
      <ScrollView
        nestedScrollEnabled
        tabIndex={0}
        style={!isButtonFirst && { height: feeLineHeight }}
      >
        <Fact label={facts('fee')} value={formatMoney(0)} />
        {note !== '' && <Fact label={facts('note')} value={note} />}
        {!refusal && (
          <Fact label={facts('balanceAfter')} value={formatMoney(wallet.balance - amount)} />
        )}
        {!refusal && (
          <Fact
            label={inLedgerDays(t('leftToday'))}
            value={formatMoney(wallet.remainingToday - amount)}
          />
        )}
      </ScrollView>
      {!isButtonFirst && action}
    </>
  )
}
