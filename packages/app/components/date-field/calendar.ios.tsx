import DateTimePicker from '@react-native-community/datetimepicker'
import { usePalette, useScheme } from '@snp/ui'
import { parseISO } from 'date-fns/parseISO'
import type { ReactNode } from 'react'
import { phoneDayOf } from '../../i18n/days'
import { useLanguage } from '../../i18n/strings'
import type { CalendarProps } from './props'

/** Only on iOS does the system's calendar take the app's language and colours. */
export function Calendar({ value, min, max, onChange }: CalendarProps): ReactNode {
  return (
    <DateTimePicker
      mode='date'
      display='inline'
      value={parseISO(value ?? max)}
      minimumDate={min ? parseISO(min) : undefined}
      maximumDate={parseISO(max)}
      locale={useLanguage()}
      themeVariant={useScheme()}
      accentColor={usePalette().accent}
      onChange={({ type }, date) => type === 'set' && date && onChange(phoneDayOf(date))}
    />
  )
}
