import { isUnderWay, type Transaction } from '@snp/contract'
import { Button, Column, Fact, IconButton, metrics, Notice, Text, usePalette } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Share from 'lucide-react-native/icons/share'
import { type ReactNode, type Ref, useRef } from 'react'
import { View } from 'react-native'
import { Loaded } from '../../components/loaded'
import { iconOfMethod } from '../../components/methods/method-row'
import { Page } from '../../components/page'
import { paymentStrings } from '../../components/payment/strings'
import { describeSituation, isUndone, signedAmountOf } from '../../components/transaction/describe'
import { Hero } from '../../components/transaction/hero'
import { statusIcons } from '../../components/transaction/row'
import { failureStrings, transactionStrings } from '../../components/transaction/strings'
import { useTransactionLoading } from '../../data/transactions'
import { commonStrings } from '../../i18n/common'
import { formatCount } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { goBack, goToTab } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { sharePicture } from '../../services/share'
import { showFailure } from '../../services/toasts'
import { useServer } from '../../stores/server'
import { TransactionActions } from './actions'
import { TransactionFacts } from './facts'
import { NextStep } from './next-step'
import { Timeline } from './timeline'

function Status({ transaction }: { transaction: Transaction }): ReactNode {
  const t = useStrings(transactionStrings)
  return (
    <>
      <Hero
        icon={iconOfMethod(transaction.method?.kind)}
        mood='waiting'
        amount={formatCount(transaction.amount)}
        {...describeSituation(transaction)}
      />
      <NextStep transaction={transaction} />
      <Timeline transaction={transaction} />
      <Text kind='caption' tone='muted' textAlign='center'>
        {t('canLeave')}
      </Text>
      <Fact label={t('reference')} value={transaction.reference} />
    </>
  )
}

/** `shared` is the part that goes into the picture: the balance stays out of it. */
function Receipt({
  transaction,
  shared,
}: {
  transaction: Transaction
  shared: Ref<View>
}): ReactNode {
  const t = useStrings(transactionStrings)
  const reasons = useStrings(failureStrings)
  const common = useStrings(commonStrings)
  const backgroundColor = usePalette().background
  const isDemo = useServer((server) => server.isDemo)
  const { status, failureReason, balanceAfter } = transaction
  const hasFailed = isUndone(transaction)
  return (
    <Column>
      <View
        ref={shared}
        collapsable={false}
        style={{
          backgroundColor,
          gap: 12,
          marginHorizontal: -metrics.gutter,
          paddingHorizontal: metrics.gutter,
        }}
      >
        {isDemo && (
          <Text kind='small' tone='muted' textAlign='center'>
            {common('demo')}
          </Text>
        )}
        <Hero
          icon={statusIcons[status]}
          mood={hasFailed ? 'undone' : 'done'}
          amount={signedAmountOf(transaction)}
          {...describeSituation(transaction)}
        />
        {hasFailed && failureReason && <Notice icon={CircleAlert} text={reasons(failureReason)} />}
        <Timeline transaction={transaction} />
        <TransactionFacts transaction={transaction} />
      </View>
      {balanceAfter !== null && (
        <Fact label={t('balanceAfter')} value={`${formatCount(balanceAfter)} XOF`} />
      )}
    </Column>
  )
}

function titleOf(transaction: Transaction): 'receiptTitle' | 'deposit' | 'withdrawal' {
  if (!isUnderWay(transaction)) return 'receiptTitle'
  return transaction.type === 'deposit' ? 'deposit' : 'withdrawal'
}

/** Follows a payment live, and becomes its receipt when it ends. */
export function TransactionScreen({ route }: RouteProps<'Transaction'>): ReactNode {
  const t = useStrings(transactionStrings)
  const common = useStrings(commonStrings)
  const loading = useTransactionLoading(route.params.id)
  const shared = useRef<View>(null)
  const { data } = loading
  const isOpen = data !== undefined && isUnderWay(data)
  // Until the payment has loaded, nothing may suggest that it has ended.
  const neutralTitle = useStrings(paymentStrings)('title')

  return (
    <Page
      title={data ? t(titleOf(data)) : neutralTitle}
      isModal
      isMoney={isOpen}
      right={
        data &&
        !isOpen && (
          <IconButton
            icon={Share}
            label={t('share')}
            onPress={() => sharePicture(shared, `${data.reference}.png`).catch(showFailure)}
          />
        )
      }
      footer={
        isOpen ? (
          <Button label={t('toWallet')} kind='secondary' onPress={() => goToTab('Wallet')} />
        ) : (
          data && <Button label={common('done')} onPress={goBack} />
        )
      }
    >
      <Loaded of={loading}>
        {(transaction) => (
          <>
            {isOpen ? (
              <Status transaction={transaction} />
            ) : (
              <Receipt transaction={transaction} shared={shared} />
            )}
            <TransactionActions transaction={transaction} />
          </>
        )}
      </Loaded>
    </Page>
  )
}
