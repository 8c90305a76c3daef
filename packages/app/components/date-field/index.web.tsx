import { Column, fontFamilies, Text, usePalette, useScheme } from '@snp/ui'
import { type ReactNode, useEffect, useRef } from 'react'
import type { DateFieldProps } from './props'

export function DateField({ label, value = '', min, max, onChange }: DateFieldProps): ReactNode {
  const { color, outline, accent } = usePalette()
  const input = useRef<HTMLInputElement>(null)
  // Written only when the day changes, so that a half-typed year is not wiped.
  useEffect(() => {
    if (input.current && input.current.value !== value) input.current.value = value
  }, [value])
  return (
    <Column flex={1} gap={2}>
      <Text kind='small' tone='muted'>
        {label}
      </Text>
      <input
        ref={input}
        type='date'
        aria-label={label}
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
