import type { ReactNode } from 'react'
import { ActivityIndicator, type DimensionValue } from 'react-native'
import { type Glyph, Icon, IconDisc } from './icon'
import { useLabels } from './labels'
import { Column, Row } from './layout'
import { Pulse } from './motion'
import { Text } from './text'
import { usePalette } from './theme/config'
import { groundOf, type Tone } from './theme/palettes'

interface BoneProps {
  width?: DimensionValue
  height: number
  radius?: number
}

/** One grey shape of a skeleton. */
export function Bone({ width = '100%', height, radius = 8 }: BoneProps): ReactNode {
  return (
    <Column style={{ width }} height={height} borderRadius={radius} backgroundColor='$control' />
  )
}

export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column role='progressbar' aria-label={useLabels().loading}>
      <Pulse>{children}</Pulse>
    </Column>
  )
}

export function RowsSkeleton({ count = 6 }: { count?: number }): ReactNode {
  return (
    <Skeleton>
      {[...Array(count).keys()].map((position) => (
        <Row key={position} gap={12} paddingVertical={9}>
          <Bone width={44} height={44} radius={22} />
          <Column flex={1} gap={8}>
            <Bone width='55%' height={14} />
            <Bone width='35%' height={12} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  )
}

export function Spinner({ tone = 'muted' }: { tone?: Tone }): ReactNode {
  return <ActivityIndicator aria-label={useLabels().loading} color={usePalette()[tone]} />
}

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label }: { value: number; label: string }): ReactNode {
  const percent = Math.round(value * 100)
  return (
    <Column
      role='progressbar'
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      height={4}
      borderRadius={2}
      overflow='hidden'
      backgroundColor='$outline'
    >
      <Column height={4} width={`${percent}%`} backgroundColor='$accent' />
    </Column>
  )
}

interface EmptyStateProps {
  icon: Glyph
  title: string
  body?: string
  /** What to do next: small buttons or chips. */
  children?: ReactNode
}

export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactNode {
  return (
    <Column alignItems='center' gap={10} paddingVertical={32} paddingHorizontal={16}>
      <IconDisc of={icon} size={64} tone='accent' />
      <Text kind='heading' textAlign='center'>
        {title}
      </Text>
      {body && (
        <Text tone='muted' textAlign='center'>
          {body}
        </Text>
      )}
      <Row flexWrap='wrap' justifyContent='center' gap={8} paddingTop={children ? 8 : 0}>
        {children}
      </Row>
    </Column>
  )
}

interface NoticeProps {
  icon: Glyph
  text: string
  tone?: Tone
  action?: ReactNode
}

/** A line that the member should not miss: offline, a warning, a lock. */
export function Notice({ icon, text, tone = 'color', action }: NoticeProps): ReactNode {
  return (
    <Row
      gap={10}
      paddingHorizontal={12}
      paddingVertical={action ? 2 : 10}
      borderRadius={12}
      backgroundColor={groundOf(tone)}
    >
      <Icon of={icon} size={18} tone={tone} />
      <Text aria-live='polite' kind='caption' tone={tone} flex={1} paddingVertical={action ? 8 : 0}>
        {text}
      </Text>
      {action}
    </Row>
  )
}
