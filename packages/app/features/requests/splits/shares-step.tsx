import {
  type Bill,
  checkAmount,
  checkBill,
  describeError,
  parseAmount,
  shareEqually,
  unsharedOf,
} from '@snp/contract'
import {
  Button,
  ChipChoice,
  Column,
  ErrorText,
  Fact,
  Field,
  ListRow,
  Text,
  ToggleRow,
} from '@snp/ui'
import type { ReactNode } from 'react'
import { Amount } from '../../../components/amount'
import { Page } from '../../../components/page'
import type { AmountEntry } from '../../../components/payment/amount-form'
import { amountErrorOf, editAmountText } from '../../../components/payment/amount-text'
import { PersonAvatar } from '../../../components/people/person-avatar'
import { requestStrings } from '../../../components/requests/strings'
import { useName } from '../../../data/members'
import { formatCount, formatMoney } from '../../../i18n/format'
import { useLanguage, useStrings } from '../../../i18n/strings'
import { useIsOffline } from '../../../stores/connection'
import type { Asking } from '../use-asking'
import { splitStrings } from './strings'

/** How the member wants the bill divided. */
export interface Division {
  way: 'equal' | 'unequal'
  hasOwnShare: boolean
  /** By payer. A share that was not typed is an equal one. */
  typed: Record<string, string | undefined>
}

/** With chosen amounts, the member's own share is whatever is left, so the bill always adds up. */
function divide(amount: number, payerIds: string[], { way, hasOwnShare, typed }: Division): Bill {
  const equal = shareEqually(amount, payerIds, hasOwnShare)
  if (way === 'equal') return equal
  const shares = equal.shares.map((share) => {
    const text = typed[share.payerId]
    return text === undefined ? share : { ...share, amount: parseAmount(text) ?? 0 }
  })
  return { amount, shares, ownShare: unsharedOf({ amount, shares, ownShare: 0 }) }
}

interface Dividing {
  division: Division
  onChange(division: Division): void
}

interface ShareProps extends Dividing {
  share: Bill['shares'][number]
  refusal: string | null
}

function Share({ share: { payerId, amount }, refusal, division, onChange }: ShareProps): ReactNode {
  const language = useLanguage()
  const payer = useName(payerId)
  if (!payer) return null
  const sizeCode = checkAmount(amount)
  const error = sizeCode ? describeError(sizeCode, language) : refusal
  if (division.way === 'equal') {
    return (
      <Column gap={4}>
        <ListRow
          title={payer.displayName}
          detail={`@${payer.handle}`}
          leading={<PersonAvatar person={payer} />}
          trailing={<Text>{formatMoney(amount)}</Text>}
        />
        <ErrorText>{error}</ErrorText>
      </Column>
    )
  }
  const text = division.typed[payerId] ?? formatCount(amount)
  return (
    <Field
      label={`${payer.displayName} · @${payer.handle}`}
      value={text}
      inputMode='numeric'
      selectTextOnFocus
      error={amountErrorOf(text, language) ?? error}
      onChangeText={(after) =>
        onChange({
          ...division,
          typed: { ...division.typed, [payerId]: editAmountText(text, after, language) },
        })
      }
    />
  )
}

interface SharesStepProps extends Dividing {
  entry: AmountEntry
  payerIds: string[]
  asking: Asking<Bill>
  onBack(): void
}

export function SharesStep({
  entry,
  payerIds,
  asking,
  onBack,
  ...dividing
}: SharesStepProps): ReactNode {
  const t = useStrings(splitStrings)
  const requests = useStrings(requestStrings)
  const isOffline = useIsOffline()
  const { division, onChange } = dividing
  const bill = divide(entry.amount, payerIds, division)
  const isSound = checkBill(bill) === null
  const excess = bill.ownShare < 0 ? t('over', { amount: -bill.ownShare }) : null
  return (
    <Page
      title={t('new')}
      isMoney
      onBack={onBack}
      footer={
        <>
          <ErrorText>{excess ?? (asking.refusedPayerId ? null : asking.failure)}</ErrorText>
          <Button
            label={isSound ? t('ask', { amount: bill.amount - bill.ownShare }) : requests('send')}
            isDisabled={!isSound || isOffline}
            isLoading={asking.isBusy}
            onPress={() => asking.ask(bill)}
          />
        </>
      }
    >
      <Column>
        <Amount text={formatCount(bill.amount)} />
        {entry.note !== '' && <Text tone='muted'>{entry.note}</Text>}
      </Column>
      <ChipChoice
        label={t('shares')}
        options={(['equal', 'unequal'] as const).map((value) => ({ value, label: t(value) }))}
        chosen={division.way}
        onChoose={(way) => onChange({ ...division, way })}
      />
      <Column gap={division.way === 'equal' ? 0 : 12}>
        {division.way === 'equal' && (
          <ToggleRow
            title={t('withMe')}
            isOn={division.hasOwnShare}
            onChange={(hasOwnShare) => onChange({ ...division, hasOwnShare })}
          />
        )}
        {bill.shares.map((share) => (
          <Share
            key={share.payerId}
            share={share}
            refusal={asking.refusedPayerId === share.payerId ? asking.failure : null}
            {...dividing}
          />
        ))}
        <Fact label={t('ownShare')} value={formatMoney(Math.max(0, bill.ownShare))} />
      </Column>
    </Page>
  )
}
