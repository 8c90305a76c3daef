import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker'
import { Chip, Sheet, useScheme } from '@snp/ui'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'
import Calendar from 'lucide-react-native/icons/calendar'
import { type ReactNode, useState } from 'react'
import { Platform } from 'react-native'
import { formatTime } from '../../i18n/format'
import { useLanguage } from '../../i18n/strings'
import type { DateFieldProps } from './props'

export function DateField({ label, value, min, max, onChange }: DateFieldProps): ReactNode {
  const scheme = useScheme()
  const language = useLanguage()
  const [isOpen, setIsOpen] = useState(false)
  const picker = {
    mode: 'date',
    value: value ? parseISO(value) : new Date(),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
    onChange({ type }: DateTimePickerEvent, date?: Date): void {
      setIsOpen(false)
      if (type === 'set' && date) onChange(formatISO(date, { representation: 'date' }))
    },
  } as const

  return (
    <>
      <Chip
        icon={Calendar}
        label={value ? `${label} ${formatTime(value, 'ledgerDay')}` : label}
        isSelected={value !== undefined}
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setIsOpen(true)
        }
      />
      {isOpen && (
        <Sheet label={label} onClose={() => setIsOpen(false)}>
          <DateTimePicker {...picker} display='inline' themeVariant={scheme} locale={language} />
        </Sheet>
      )}
    </>
  )
}
