import { Chip, Sheet } from '@snp/ui'
import CalendarIcon from 'lucide-react-native/icons/calendar'
import { type ReactNode, useState } from 'react'
import { formatTime } from '../../i18n/format'
import { Calendar } from './calendar'
import type { CalendarProps } from './props'

export function DateField({
  label,
  onChange,
  ...calendar
}: CalendarProps & { label: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const { value } = calendar

  function choose(day: string): void {
    setIsOpen(false)
    onChange(day)
  }

  return (
    <>
      <Chip
        icon={CalendarIcon}
        label={value ? `${label} ${formatTime(value, 'ledgerDay')}` : label}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet label={label} onClose={() => setIsOpen(false)}>
          <Calendar {...calendar} onChange={choose} />
        </Sheet>
      )}
    </>
  )
}
