import { useIsFocused } from '@react-navigation/native'
import type { Wallet } from '@snp/contract'
import { Button, Column, EmptyState, Notice, SheetFrame, type SheetFrameProps } from '@snp/ui'
import { useQuery } from '@tanstack/react-query'
import Clock from 'lucide-react-native/icons/clock'
import { type ReactNode, useEffect, useState } from 'react'
import { v4 as uuid } from 'uuid'
import { Loaded } from '../../components/loaded'
import { OfflineNotice } from '../../components/page'
import { commonStrings } from '../../i18n/common'
import { formatMoment } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { goBack, goInstead } from '../../navigation/go'
import { walletQuery } from '../wallet/queries'
import { useAttempts } from './attempts'
import { paymentStrings } from './strings'

interface PaymentSheetProps extends Pick<SheetFrameProps, 'label'> {
  onBack?(): void
  isOutgoing?: boolean
  /** `key` is this sheet's one idempotency key, so it can make at most one payment. */
  children(context: { key: string; wallet: Wallet }): ReactNode
}

/** The frame of Send, Top up and Withdraw. It gives way to the payment once that has left. */
export function PaymentSheet({
  label,
  onBack,
  isOutgoing,
  children,
}: PaymentSheetProps): ReactNode {
  const t = useStrings(paymentStrings)
  const common = useStrings(commonStrings)
  const [key] = useState(() => uuid())
  const wallet = useQuery({ ...walletQuery, staleTime: 0 })
  const isFocused = useIsFocused()
  const { isLoaded, open, outcomes } = useAttempts()
  const unresolved = open.find((attempt) => attempt.key !== key)
  const isUnanswered = open.some((attempt) => attempt.key === key && attempt.state !== 'sending')
  const id = outcomes[key]

  useEffect(() => {
    if (!isFocused) return
    if (id) goInstead('Transaction', { id })
    else if (isUnanswered) goInstead('Attempt', { key })
  }, [isFocused, id, isUnanswered, key])

  const heldUntil = isOutgoing ? wallet.data?.outgoingHeldUntil : null
  return (
    <SheetFrame
      label={label}
      isTall
      isSticky
      onClose={goBack}
      back={onBack && { label: common('back'), onPress: onBack }}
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
          isLoaded && <Loaded query={wallet}>{(data) => children({ key, wallet: data })}</Loaded>
        )}
      </Column>
    </SheetFrame>
  )
}
