import { useIsFocused } from '@react-navigation/native'
import type { Wallet } from '@snp/contract'
import {
  Button,
  Column,
  EmptyState,
  Notice,
  SheetFrame,
  type SheetFrameProps,
  showToast,
} from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { v4 as uuid } from 'uuid'
import { useWallet } from '../../data/wallet'
import { commonStrings } from '../../i18n/common'
import { formatMoment } from '../../i18n/format'
import { translate, useStrings } from '../../i18n/strings'
import { goBack, goInstead } from '../../navigation/go'
import { messageOf } from '../../services/http'
import { useSession } from '../../stores/session'
import { Loaded } from '../loaded'
import { OfflineNotice } from '../page'
import { pay, useAttempts } from './attempts'
import { type ChosenMethod, UnlessPaused } from './paused'
import type { Payment } from './payment'
import { UnlessStopped } from './stopped'
import { paymentStrings } from './strings'

export interface PaymentContext {
  wallet: Wallet
  attemptKey: string
  /** The payment has been asked for, and not refused. */
  hasLeft: boolean
  /** Uses the sheet's one idempotency key, so it makes at most one payment. Rejects if refused. */
  submit(payment: Payment, pin?: string): Promise<void>
}

interface PaymentSheetProps extends Pick<SheetFrameProps, 'label'> {
  onBack?(): void
  isOutgoing?: boolean
  /** The PIN pad says for itself what stops it. */
  isAtPin?: boolean
  chosen?: ChosenMethod
  children(context: PaymentContext): ReactNode
}

function announceRefusal({ amount, label }: Payment, error: unknown): void {
  // After a sign-out, Welcome must not show a toast about the last member's payment.
  if (!useSession.getState().session) return
  const text = translate(paymentStrings, 'refused', {
    amount,
    name: label,
    reason: messageOf(error),
  })
  showToast({ text, icon: CircleAlert, tone: 'danger' })
}

/** Listens to the store itself, so that the receipt does not wait for the sheet to be drawn again. */
function giveWayToPayment(key: string): () => void {
  function check(): void {
    const { open, outcomes } = useAttempts.getState()
    const id = outcomes[key]
    const isUnanswered = open.some((attempt) => attempt.key === key && attempt.state !== 'sending')
    if (!id && !isUnanswered) return
    stop()
    if (id) goInstead('Transaction', { id })
    else goInstead('Attempt', { key })
  }
  const stop = useAttempts.subscribe(check)
  check()
  return stop
}

/** The frame of Send, Top up and Withdraw. It gives way to the payment once that has left. */
export function PaymentSheet({
  label,
  onBack,
  isOutgoing,
  isAtPin,
  chosen,
  children,
}: PaymentSheetProps): ReactNode {
  const t = useStrings(paymentStrings)
  const common = useStrings(commonStrings)
  const [key] = useState(() => uuid())
  const wallet = useWallet({ freshMs: 0 })
  const isFocused = useIsFocused()
  const { isLoaded, open, outcomes } = useAttempts()
  const unresolved = open.find((attempt) => attempt.key !== key)
  const own = open.find((attempt) => attempt.key === key)
  const hasLeft = own !== undefined || Boolean(outcomes[key])

  useEffect(() => {
    if (isFocused) return giveWayToPayment(key)
  }, [isFocused, key])

  const isInView = useRef(false)
  useEffect(() => {
    isInView.current = isFocused
    return () => {
      isInView.current = false
    }
  }, [isFocused])

  async function submit(payment: Payment, pin?: string): Promise<void> {
    try {
      await pay(key, payment, pin)
    } catch (error) {
      // She closed the sheet before the refusal came, and without a toast would think that she had
      // paid.
      if (!isInView.current) announceRefusal(payment, error)
      throw error
    }
  }

  const heldUntil = isOutgoing ? wallet.data?.outgoingHeldUntil : null
  return (
    <SheetFrame
      label={label}
      isTall
      isSticky
      onClose={goBack}
      back={onBack && !own ? { label: common('back'), onPress: onBack } : undefined}
    >
      <Column flexGrow={1} gap={6}>
        <OfflineNotice />
        {heldUntil && (
          <Notice
            icon={Clock}
            tone='danger'
            text={t('heldUntil', { time: formatMoment(heldUntil) })}
          />
        )}
        {unresolved ? (
          <EmptyState icon={Clock} title={t('checking')} body={t('unresolved')}>
            <Button
              label={t('seeIt')}
              isSmall
              onPress={() => goInstead('Attempt', { key: unresolved.key })}
            />
          </EmptyState>
        ) : (
          isLoaded && (
            <Loaded of={wallet}>
              {(data) => (
                <UnlessPaused chosen={chosen} isSending={hasLeft}>
                  <UnlessStopped wallet={data} isChecked={isOutgoing && !isAtPin}>
                    {children({ wallet: data, attemptKey: key, hasLeft, submit })}
                  </UnlessStopped>
                </UnlessPaused>
              )}
            </Loaded>
          )
        )}
      </Column>
    </SheetFrame>
  )
}
