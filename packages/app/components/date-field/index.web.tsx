import { Column, fontFamilies, Text, usePalette, useScheme } from '@snp/ui'
import type { ReactNode } from 'react'
import type { DateFieldProps } from './props'

export function DateField({ label, value = '', min, max, onChange }: DateFieldProps): ReactNode {
  const { color, outline, accent } = usePalette()
  return (
    <Column flex={1} gap={2}>
      <Text kind='small' tone='muted'>
        {label}
      </Text>
      <input
        // Uncontrolled between clears, so that a half-typed year is not wiped.
        key={value === '' ? 'empty' : 'set'}
        type='date'
        aria-label={label}
        defaultValue={value}
        min={min}
        max={max}
        onChange={({ target }) => target.value >= '2000' && onChange(target.value)}
        style={{
          color,
          colorScheme: useScheme(),
          fontFamily: fontFamilies.body,
          fontSize: 14,
          height: 44,
          minWidth: 0,
          padding: '0 8px',
          boxSizing: 'border-box',
          background: 'none',
          border: `1px solid ${value ? accent : outline}`,
          borderRadius: 9,
        }}
      />
    </Column>
  )
}
