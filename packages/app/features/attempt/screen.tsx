import { useIsFocused } from '@react-navigation/native'
import { Button, EmptyState, Sheet } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Ban from 'lucide-react-native/icons/ban'
import CircleHelp from 'lucide-react-native/icons/circle-question-mark'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import SearchX from 'lucide-react-native/icons/search-x'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useEffect, useState } from 'react'
import { Page } from '../../components/page'
import { type Attempt, cancelAttempt, pay, useAttempts } from '../../components/payment/attempts'
import { paymentStrings } from '../../components/payment/strings'
import { AskPin } from '../../components/pin/ask-pin'
import { Hero } from '../../components/transaction/hero'
import { commonStrings } from '../../i18n/common'
import { formatCount, formatMoney } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { goBack, goInstead } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { showFailure } from '../../services/toasts'
import { useIsOffline } from '../../stores/connection'

function RetryOrCancel({ attempt: { key, payment } }: { attempt: Attempt }): ReactNode {
  const t = useStrings(paymentStrings)
  const common = useStrings(commonStrings)
  const isOffline = useIsOffline()
  const [isAskingPin, setIsAskingPin] = useState(false)
  const cancel = useMutation({ mutationFn: () => cancelAttempt(key), onError: showFailure })
  const retryTopUp = useMutation({ mutationFn: () => pay(key, payment), onError: showFailure })
  const closePin = (): void => setIsAskingPin(false)
  return (
    <>
      <Button
        label={common('retry')}
        isDisabled={isOffline}
        isLoading={retryTopUp.isPending}
        onPress={() => (payment.kind === 'topUp' ? retryTopUp.mutate() : setIsAskingPin(true))}
      />
      <Button
        label={t('cancelPayment')}
        kind='secondary'
        isDisabled={isOffline}
        isLoading={cancel.isPending}
        onPress={cancel.mutate}
      />
      {isAskingPin && (
        <Sheet
          label={`${formatMoney(payment.amount)} · ${payment.label}`}
          isTall
          onClose={closePin}
        >
          <AskPin onPin={(pin) => pay(key, payment, pin)} onForgot={closePin} />
        </Sheet>
      )}
    </>
  )
}

/** A payment whose reply never came. It never says "failed": only the server knows. */
export function AttemptScreen({ route: { params } }: RouteProps<'Attempt'>): ReactNode {
  const t = useStrings(paymentStrings)
  const common = useStrings(commonStrings)
  const isFocused = useIsFocused()
  const { isLoaded, open, outcomes, refusals } = useAttempts()
  const attempt = open.find(({ key }) => key === params.key)
  const id = outcomes[params.key]
  const refusal = !attempt && id === undefined && refusals[params.key]
  useEffect(() => {
    if (id && isFocused) goInstead('Transaction', { id })
  }, [id, isFocused])

  const isUnknown = attempt?.state === 'unknown-to-server'
  return (
    <Page
      title={t('title')}
      isModal
      isMoney
      footer={
        isUnknown ? (
          <RetryOrCancel attempt={attempt} />
        ) : (
          <Button label={common('close')} kind='secondary' onPress={goBack} />
        )
      }
    >
      {attempt && (
        <Hero
          icon={isUnknown ? CircleHelp : RefreshCw}
          mood='waiting'
          amount={formatCount(attempt.payment.amount)}
          over={attempt.payment.label}
          headline={t(isUnknown ? 'notReceived' : 'checking')}
          detail={t(isUnknown ? 'notReceivedHelp' : 'checkingHelp')}
        />
      )}
      {refusal && (
        <Hero
          icon={X}
          mood='undone'
          amount={formatCount(refusal.payment.amount)}
          over={refusal.payment.label}
          headline={t('wasRefused')}
          detail={refusal.reason}
        />
      )}
      {id === null && <EmptyState icon={Ban} title={t('cancelled')} />}
      {isLoaded && !attempt && !refusal && id === undefined && (
        <EmptyState icon={SearchX} title={common('gone')} />
      )}
    </Page>
  )
}
