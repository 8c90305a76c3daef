import { useIsFocused } from '@react-navigation/native'
import { isUnderWay, type Transaction } from '@snp/contract'
import { Button, Column, Fact, IconButton, metrics, Notice, Text, usePalette } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Flag from 'lucide-react-native/icons/flag'
import Share from 'lucide-react-native/icons/share'
import { type ReactNode, type Ref, useRef } from 'react'
import { View } from 'react-native'
import { Loaded } from '../../components/loaded'
import { iconOfMethod } from '../../components/methods/method-disc'
import { Page } from '../../components/page'
import { paymentStrings } from '../../components/payment/strings'
import { WaitingSendNotice } from '../../components/payment/waiting-send'
import { iconOf, useDescription } from '../../components/transaction/describe'
import { Hero } from '../../components/transaction/hero'
import { transactionStrings } from '../../components/transaction/strings'
import { useReceiptShown } from '../../data/away'
import { useTransactionLoading } from '../../data/transactions'
import { commonStrings } from '../../i18n/common'
import { formatCount, formatMoney } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { goBack, goToTab } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { sharePicture } from '../../services/share'
import { showFailure } from '../../services/toasts'
import { useServer } from '../../stores/server'
import { TransactionActions } from './actions'
import { TransactionFacts } from './facts'
import { ReturnDate } from './held'
import { NextStep } from './next-step'
import { PaidPost } from './paid-post'
import { Timeline } from './timeline'

function Status({ transaction }: { transaction: Transaction }): ReactNode {
  const t = useStrings(transactionStrings)
  const description = useDescription(transaction)
  return (
    <>
      <Hero
        {...description}
        icon={iconOfMethod(transaction.method?.kind)}
        amount={formatCount(transaction.amount)}
      />
      <NextStep transaction={transaction} />
      <Timeline transaction={transaction} lines={description.timeline} />
      <Text kind='caption' tone='muted' textAlign='center'>
        {t('canLeave')}
      </Text>
      {description.situation === 'send.pending' && <ReturnDate send={transaction} />}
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
  const common = useStrings(commonStrings)
  const backgroundColor = usePalette().background
  const isDemo = useServer((server) => server.isDemo)
  const description = useDescription(transaction)
  const { mood, remark } = description
  // No "balance after" for a payment that was later returned or reversed, since it would mislead.
  const balanceAfter =
    mood === 'changed' && !transaction.refundOfId ? null : transaction.balanceAfter
  return (
    <Column>
      <Column
        marginTop={-8}
        marginHorizontal={-metrics.gutter}
        borderTopLeftRadius={28}
        borderTopRightRadius={28}
        overflow='hidden'
      >
        <View
          ref={shared}
          collapsable={false}
          style={{ backgroundColor, gap: 12, paddingTop: 10, paddingHorizontal: metrics.gutter }}
        >
          {isDemo && (
            <Text kind='small' tone='muted' textAlign='center'>
              {common('demo')}
            </Text>
          )}
          <Hero {...description} icon={iconOf(transaction, description)} />
          {remark && <Notice icon={CircleAlert} text={remark} />}
          {transaction.postId && <PaidPost transaction={transaction} postId={transaction.postId} />}
          <Timeline transaction={transaction} lines={description.timeline} />
          <TransactionFacts transaction={transaction} />
        </View>
      </Column>
      {balanceAfter !== null && (
        <Fact label={t('balanceAfter')} value={formatMoney(balanceAfter)} />
      )}
    </Column>
  )
}

function Dispute({ transaction }: { transaction: Transaction }): ReactNode {
  const { dispute } = useDescription(transaction)
  return dispute && <Notice icon={Flag} text={dispute} />
}

function titleOf(transaction: Transaction): 'receiptTitle' | 'deposit' | 'withdrawal' | null {
  if (!isUnderWay(transaction)) return 'receiptTitle'
  if (transaction.toNumber) return null
  return (['deposit', 'withdrawal'] as const).find((type) => type === transaction.type) ?? null
}

/** Follows a payment live, and becomes its receipt when it ends. */
export function TransactionScreen({ route }: RouteProps<'Transaction'>): ReactNode {
  const t = useStrings(transactionStrings)
  const common = useStrings(commonStrings)
  const loading = useTransactionLoading(route.params.id)
  const shared = useRef<View>(null)
  const { data } = loading
  useReceiptShown(useIsFocused() ? data : undefined)
  const isOpen = data !== undefined && isUnderWay(data)
  const title = data && titleOf(data)
  // Until the payment has loaded, nothing may suggest that it has ended.
  const neutralTitle = useStrings(paymentStrings)('title')

  return (
    <Page
      title={title ? t(title) : neutralTitle}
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
        data && (
          <>
            <TransactionActions transaction={data} />
            {isOpen ? (
              <Button label={t('toWallet')} kind='secondary' onPress={() => goToTab('Wallet')} />
            ) : (
              <Button label={common('done')} onPress={goBack} />
            )}
          </>
        )
      }
    >
      <Loaded of={loading}>
        {(transaction) => (
          // It holds no control, and a keyboard can scroll only what it can reach.
          <Column tabIndex={0} gap={16}>
            <Dispute transaction={transaction} />
            <WaitingSendNotice transaction={transaction} />
            {isOpen ? (
              <Status transaction={transaction} />
            ) : (
              <Receipt transaction={transaction} shared={shared} />
            )}
          </Column>
        )}
      </Loaded>
    </Page>
  )
}
