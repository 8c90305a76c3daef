import { checkOutgoing, parseAmount, shortfallOf } from '@snp/contract'
import { Button, Column, EmptyState, Fact, haptic, RowsSkeleton, SectionLabel, Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactNode } from 'react'
import { Amount } from '../../components/amount'
import { Loaded } from '../../components/loaded'
import { labelOfLinked } from '../../components/methods/method-row'
import { type PaymentContext, PaymentSheet } from '../../components/payment/payment-sheet'
import { openReview, putSendAside } from '../../components/payment/waiting-send'
import { useMethods } from '../../data/methods'
import { formatCount, formatMoney } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { goInstead } from '../../navigation/go'
import type { RouteProps, Routes } from '../../navigation/routes'
import type { GetMethod } from './confirm'
import { Source } from './source'
import { topUpAndSendStrings } from './strings'

interface ShortfallProps {
  send: Routes['TopUpAndSend']
  sheet: PaymentContext
}

function Shortfall({ send, sheet: { wallet, attemptKey, submit } }: ShortfallProps): ReactNode {
  const t = useStrings(topUpAndSendStrings)
  const linked = useMethods()
  const toSend = parseAmount(send.amount ?? '') ?? 0
  const shortfall = shortfallOf(toSend, wallet)
  const amount = shortfall?.topUp ?? 0
  const topUp = useMutation({
    async mutationFn(getMethod: GetMethod) {
      const method = await getMethod()
      putSendAside(send, attemptKey)
      await submit({ kind: 'topUp', methodId: method.id, amount, label: labelOfLinked(method) })
    },
    onError: () => haptic('error'),
  })

  if (!shortfall) {
    return (
      <EmptyState icon={Wallet} title={t(checkOutgoing(toSend, wallet) ? 'noHelp' : 'enough')}>
        <Button label={t('review')} isSmall onPress={() => openReview(send, goInstead)} />
      </EmptyState>
    )
  }
  return (
    <>
      <Amount text={`+${formatCount(amount)}`} />
      {amount > shortfall.missing && (
        <Text kind='caption' tone='muted'>
          {t('smallest', { amount })}
        </Text>
      )}
      <Column>
        <Fact label={t('toSend')} value={formatMoney(toSend)} />
        <Fact label={t('balance')} value={formatMoney(wallet.balance)} />
      </Column>
      <SectionLabel label={t('from')} />
      <Loaded of={linked} skeleton={<RowsSkeleton count={1} />}>
        {(all) => {
          const methods = all.filter(({ canTopUp }) => canTopUp)
          // A method that she has just linked is the one that she wants.
          return <Source key={methods[0]?.id} methods={methods} amount={amount} topUp={topUp} />
        }}
      </Loaded>
    </>
  )
}

/** Tops up what a send lacks. The send itself waits on the phone, and still takes its PIN. */
export function TopUpAndSendScreen({ route }: RouteProps<'TopUpAndSend'>): ReactNode {
  const t = useStrings(topUpAndSendStrings)
  const send = { ...route.params }
  return (
    <PaymentSheet label={t('title')} onBack={() => goInstead('Send', { ...send, step: undefined })}>
      {(sheet) => <Shortfall send={send} sheet={sheet} />}
    </PaymentSheet>
  )
}
