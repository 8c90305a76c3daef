import {
  checkAmount,
  type ErrorCode,
  isMethodPaused,
  type LinkedMethod,
  type Wallet,
} from '@snp/contract'
import { Column, EmptyState, haptic, Notice, RowsSkeleton } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Info from 'lucide-react-native/icons/info'
import Link from 'lucide-react-native/icons/link'
import { type ReactNode, useState } from 'react'
import { Loaded } from '../../components/loaded'
import { LinkRows } from '../../components/methods/link-rows'
import { labelOfLinked, MethodRow } from '../../components/methods/method-row'
import { methodStrings } from '../../components/methods/strings'
import { AmountForm } from '../../components/payment/amount-form'
import { PausedMark } from '../../components/payment/paused'
import type { Payment } from '../../components/payment/payment'
import { PaymentSheet } from '../../components/payment/payment-sheet'
import { AskPin } from '../../components/pin/ask-pin'
import { useMethods } from '../../data/methods'
import { usePauses } from '../../data/pauses'
import { defineStrings, useStrings } from '../../i18n/strings'
import type { RouteProps } from '../../navigation/routes'
import { messageOf } from '../../services/http'

const strings = defineStrings('transfers', {
  topUpFrom: { en: 'Top up from', fr: 'Recharger depuis' },
  withdrawTo: { en: 'Withdraw to', fr: 'Retirer vers' },
  withdrawing: { en: '{amount} XOF to {name}', fr: '{amount} F CFA vers {name}' },
})

function checkTopUp(amount: number, wallet: Wallet): ErrorCode | null {
  return checkAmount(amount) ?? (amount > wallet.room ? 'balance_limit' : null)
}

function paymentOf(kind: 'topUp' | 'withdrawal', method: LinkedMethod, amount: number): Payment {
  return { kind, methodId: method.id, amount, label: labelOfLinked(method) }
}

/** Offers only the methods that can do the job. */
function MethodStep({
  needs,
  onPick,
}: {
  needs: 'canTopUp' | 'canPayOut'
  onPick(method: LinkedMethod): void
}): ReactNode {
  const t = useStrings(methodStrings)
  const linked = useMethods()
  const pauses = usePauses()
  const direction = needs === 'canTopUp' ? 'collect' : 'payout'
  return (
    <Column>
      <Loaded of={linked} skeleton={<RowsSkeleton count={2} />}>
        {(methods) => {
          const usable = methods.filter((method) => method[needs])
          if (methods.length === 0)
            return <EmptyState icon={Link} title={t('empty')} body={t('emptyHelp')} />
          if (usable.length === 0) {
            return (
              <>
                <EmptyState icon={Info} title={t(`none.${needs}`)} body={t('linkAnother')} />
                {methods.map((method) => (
                  <MethodRow key={method.id} method={method} />
                ))}
              </>
            )
          }
          return usable.map((method) =>
            isMethodPaused(pauses, method, direction) ? (
              <MethodRow key={method.id} method={method} status={<PausedMark />} />
            ) : (
              <MethodRow key={method.id} method={method} onPress={() => onPick(method)} />
            ),
          )
        }}
      </Loaded>
      {linked.data && <LinkRows />}
    </Column>
  )
}

export function TopUpScreen({ route }: RouteProps<'TopUp'>): ReactNode {
  const t = useStrings(strings)
  const methodText = useStrings(methodStrings)
  const [method, setMethod] = useState<LinkedMethod>()
  const topUp = useMutation({
    mutationFn: (submit: () => Promise<void>) => submit(),
    onError: () => haptic('error'),
  })

  return (
    <PaymentSheet
      label={t('topUpFrom')}
      chosen={method && { method, direction: 'collect' }}
      onBack={method && (() => setMethod(undefined))}
    >
      {({ wallet, submit }) =>
        method ? (
          <>
            <MethodRow method={method} />
            {!method.canPayOut && <Notice icon={Info} text={methodText('noPayout')} />}
            <AmountForm
              wallet={wallet}
              initial={route.params}
              check={checkTopUp}
              isBusy={topUp.isPending}
              failure={topUp.error && messageOf(topUp.error)}
              onContinue={({ amount }) =>
                topUp.mutate(() => submit(paymentOf('topUp', method, amount)))
              }
            />
          </>
        ) : (
          <MethodStep needs='canTopUp' onPick={setMethod} />
        )
      }
    </PaymentSheet>
  )
}

export function WithdrawScreen({ route }: RouteProps<'Withdraw'>): ReactNode {
  const t = useStrings(strings)
  const [method, setMethod] = useState<LinkedMethod>()
  const [{ amount, isConfirming }, setEntry] = useState<{
    amount?: number
    isConfirming?: boolean
  }>({})
  const stepBack = (): void => (isConfirming ? setEntry({ amount }) : setMethod(undefined))

  return (
    <PaymentSheet
      label={t('withdrawTo')}
      isOutgoing
      isAtPin={isConfirming}
      chosen={method && { method, direction: 'payout' }}
      onBack={method && stepBack}
    >
      {({ wallet, submit }) => {
        if (!method) return <MethodStep needs='canPayOut' onPick={setMethod} />
        if (isConfirming && amount) {
          const payment = paymentOf('withdrawal', method, amount)
          return (
            <AskPin
              detail={t('withdrawing', { amount, name: payment.label })}
              onPin={(pin) => submit(payment, pin)}
            />
          )
        }
        return (
          <>
            <MethodRow method={method} />
            <AmountForm
              wallet={wallet}
              initial={amount ? { amount } : route.params}
              onContinue={(entry) => setEntry({ amount: entry.amount, isConfirming: true })}
            />
          </>
        )
      }}
    </PaymentSheet>
  )
}
