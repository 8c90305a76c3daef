import { nameOf, type TransactionType } from '@snp/contract'
import { Chip, ChipChoice, ChipStrip, Column, IconButton, Row } from '@snp/ui'
import { parseISO } from 'date-fns/parseISO'
import { setDate } from 'date-fns/setDate'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { DateField } from '../../components/date-field'
import { useName } from '../../data/members'
import { type Days, phoneDayOf, usePhoneToday } from '../../i18n/days'
import { currentLanguage, useStrings } from '../../i18n/strings'
import { historyStrings } from './strings'

const types = ['deposit', 'send', 'receipt', 'withdrawal'] as const
const periodNames = ['anyTime', 'today', 'thisMonth', 'lastMonth'] as const

type PeriodName = (typeof periodNames)[number]

/** A day tapped on the chart is a UTC day. All other days are in the phone's time zone. */
type ChosenDays = Days & { isFromChart?: true }

export interface Filter {
  type?: TransactionType
  counterpartyId?: string
  /** A named period moves on at midnight, and chosen days stay. */
  period: PeriodName | ChosenDays
}

export function daysOf({ period }: Filter, today: string): ChosenDays {
  if (typeof period !== 'string') return period
  const monthUpTo = (to: string): Days => ({ from: phoneDayOf(setDate(parseISO(to), 1)), to })
  return {
    anyTime: {},
    today: { from: today, to: today },
    thisMonth: monthUpTo(today),
    lastMonth: monthUpTo(phoneDayOf(setDate(parseISO(today), 0))),
  }[period]
}

export function Filters({
  filter,
  onChange,
}: {
  filter: Filter
  onChange(change: Partial<Filter>): void
}): ReactNode {
  const t = useStrings(historyStrings)
  const { type, counterpartyId } = filter
  const person = useName(counterpartyId ?? null)
  const today = usePhoneToday()
  const { from, to } = daysOf(filter, today)
  const setDays = (days: Days): void =>
    onChange({ period: days.from || days.to ? days : 'anyTime' })
  return (
    <Column>
      {counterpartyId && (
        <Row>
          <Chip
            icon={X}
            label={person ? t('with', { name: nameOf(person, currentLanguage()) }) : t('onePerson')}
            isSelected
            onPress={() => onChange({ counterpartyId: undefined })}
          />
        </Row>
      )}
      <ChipChoice<Filter['type']>
        label={t('type')}
        options={[undefined, ...types].map((value) => ({ value, label: t(value ?? 'all') }))}
        chosen={type}
        onChoose={(type) => onChange({ type })}
      />
      <ChipStrip>
        <ChipChoice
          label={t('period')}
          options={periodNames.map((value) => ({ value, label: t(value) }))}
          chosen={periodNames.find((name) => name === filter.period)}
          onChoose={(period) => onChange({ period })}
        />
      </ChipStrip>
      <Row gap={8} alignItems='flex-end'>
        <DateField
          label={t('from')}
          value={from}
          max={to ?? today}
          onChange={(from) => setDays({ from, to })}
        />
        <DateField
          label={t('to')}
          value={to}
          min={from}
          max={today}
          onChange={(to) => setDays({ from, to })}
        />
        {(from || to) && (
          <IconButton icon={X} tone='muted' label={t('clearDates')} onPress={() => setDays({})} />
        )}
      </Row>
    </Column>
  )
}
