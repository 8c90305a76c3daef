import {
  formatPhone,
  heldUntil,
  methodNames,
  methodRoutes,
  type OperatorKind,
  type Wallet,
} from '@snp/contract'
import { Button, Column, ErrorText, Notice, Text, useIsShortScreen } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Clock from 'lucide-react-native/icons/clock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { type ReactNode, useEffect } from 'react'
import { Amount } from '../../components/amount'
import type { AmountEntry } from '../../components/payment/amount-form'
import { wasNumberJustPaid } from '../../data/transactions'
import { formatCount, formatTime } from '../../i18n/format'
import { useLanguage, useStrings } from '../../i18n/strings'
import type { Routes } from '../../navigation/routes'
import { call, localFailure, messageOf } from '../../services/http'
import { useBookName } from '../../stores/book-names'
import { serverNow } from '../../stores/server'
import { confirmRepeat, ReviewTotals } from './review-totals'
import { sendStrings } from './strings'

/** A mobile money account, with the holder's name that its operator gave. */
export interface Holder {
  lookupId: string
  holderName: string
}

interface NumberReviewProps {
  phone: string
  payoutKind: OperatorKind | null
  /** Set once the member has chosen a payout over a held send. */
  holder?: Holder
  entry: AmountEntry
  wallet: Wallet
  returnTo: Routes['Send']
  opensAsPayout: boolean
  onHolder(holder?: Holder): void
  onConfirm(): void
}

/**
 * The review of a send to a number. It shows the number in large type, or for a payout the holder's
 * name.
 */
export function NumberReview({
  phone,
  payoutKind,
  holder,
  entry,
  wallet,
  returnTo,
  opensAsPayout,
  onHolder,
  onConfirm,
}: NumberReviewProps): ReactNode {
  const t = useStrings(sendStrings)
  const language = useLanguage()
  const operator = payoutKind ? methodNames[payoutKind][language] : ''
  const number = formatPhone(phone)
  const under = [holder && number, useBookName(phone)].filter(Boolean).join(' · ')
  const lookup = useMutation({
    async mutationFn(kind: OperatorKind): Promise<Holder> {
      const { lookupId, holderName } = await call(methodRoutes.lookUp, {
        body: { kind, msisdn: phone },
      })
      if (!holderName) throw localFailure(t('noHolder', { operator }))
      return { lookupId, holderName }
    },
  })
  const choosePayout = (): void => {
    if (payoutKind) lookup.mutate(payoutKind, { onSuccess: (named) => onHolder(named) })
  }
  useEffect(() => {
    if (opensAsPayout) choosePayout()
  }, [opensAsPayout])

  async function confirmUnlessRepeat(): Promise<void> {
    if (!wasNumberJustPaid(phone, entry.amount) || (await confirmRepeat(entry.amount, number)))
      onConfirm()
  }

  return (
    <Column flexGrow={1} gap={10}>
      <Column aria-live='polite'>
        <Text kind='caption' tone='muted'>
          {holder ? t('holderIs', { operator }) : t('checkDigits')}
        </Text>
        <Text kind='title'>{holder?.holderName ?? number}</Text>
        {under !== '' && <Text tone='muted'>{under}</Text>}
      </Column>
      <Amount text={formatCount(entry.amount)} />
      {holder ? (
        <Notice icon={TriangleAlert} text={t('payoutTerms') + (entry.note && ` ${t('noNote')}`)} />
      ) : (
        <Notice
          icon={Clock}
          text={t('heldTerms', { date: formatTime(heldUntil(serverNow()), 'deadline') })}
        />
      )}
      {payoutKind && (
        <Button
          label={holder ? t('asHeld') : t('asPayout', { operator })}
          kind='secondary'
          isSmall
          isLoading={lookup.isPending}
          onPress={() => (holder ? onHolder() : choosePayout())}
        />
      )}
      <ErrorText isCentred>{lookup.error && messageOf(lookup.error)}</ErrorText>
      <ReviewTotals
        entry={holder ? { ...entry, note: '' } : entry}
        wallet={wallet}
        returnTo={returnTo}
        isButtonFirst={useIsShortScreen()}
        isChecking={lookup.isPending}
        onConfirm={confirmUnlessRepeat}
      />
    </Column>
  )
}
