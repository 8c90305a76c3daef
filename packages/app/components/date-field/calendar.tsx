import { Column, IconButton, metrics, Row, Text, Touch } from '@snp/ui'
import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { parseISO } from 'date-fns/parseISO'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import { startOfMonth } from 'date-fns/startOfMonth'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactNode, useState } from 'react'
import { phoneDayOf } from '../../i18n/days'
import { formatTime } from '../../i18n/format'
import { defineStrings, useStrings } from '../../i18n/strings'
import type { CalendarProps } from './props'

const strings = defineStrings('calendar', {
  previous: { en: 'Previous month', fr: 'Mois précédent' },
  next: { en: 'Next month', fr: 'Mois suivant' },
})

const dayWidth = '14.28%'

/** Always six weeks, so that the arrows stay under the thumb from one month to the next. */
function datesAround(month: Date): Date[] {
  return Array.from({ length: 6 * 7 }, (_, place) => addDays(startOfISOWeek(month), place))
}

function Day({ date, value, min = '', max, onChange }: CalendarProps & { date: Date }): ReactNode {
  const day = phoneDayOf(date)
  const isChosen = day === value
  return (
    <Touch
      role='radio'
      aria-label={formatTime(date, 'date')}
      aria-checked={isChosen}
      disabled={day < min || day > max}
      style={{ width: dayWidth, alignItems: 'center' }}
      onPress={() => onChange(day)}
    >
      <Row
        width={40}
        height={40}
        borderRadius={20}
        justifyContent='center'
        backgroundColor={isChosen ? '$accent' : 'transparent'}
      >
        <Text
          kind='strong'
          color={isChosen ? '$background' : '$color'}
          maxFontSizeMultiplier={1.25}
        >
          {date.getDate()}
        </Text>
      </Row>
    </Touch>
  )
}

/** Android's and a browser's own calendars speak the phone's language rather than the member's. */
export function Calendar(props: CalendarProps): ReactNode {
  const t = useStrings(strings)
  const { value, min = '', max } = props
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value ?? max)))
  const dates = datesAround(month)
  const next = addMonths(month, 1)
  return (
    <Column marginHorizontal={-10}>
      <Row paddingLeft={10}>
        <Text aria-live='polite' kind='heading' flex={1} textTransform='capitalize'>
          {formatTime(month, 'month')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('previous')}
          isRepeatable
          isDisabled={phoneDayOf(month) <= min}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('next')}
          isRepeatable
          isDisabled={phoneDayOf(next) > max}
          onPress={() => setMonth(next)}
        />
      </Row>
      <Row aria-hidden paddingVertical={8}>
        {dates.slice(0, 7).map((date) => (
          <Text
            key={date.getDay()}
            kind='small'
            tone='muted'
            textAlign='center'
            width={dayWidth}
            maxFontSizeMultiplier={1.25}
          >
            {formatTime(date, 'shortWeekday')}
          </Text>
        ))}
      </Row>
      <Row role='radiogroup' aria-label={formatTime(month, 'month')} flexWrap='wrap'>
        {dates.map((date) =>
          date.getMonth() === month.getMonth() ? (
            <Day key={date.getTime()} date={date} {...props} />
          ) : (
            <Column key={date.getTime()} width={dayWidth} height={metrics.touchTarget} />
          ),
        )}
      </Row>
    </Column>
  )
}
