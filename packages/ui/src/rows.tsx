import type { ReactNode } from 'react'
import { type Glyph, Icon } from './icon'
import { Column, Row } from './layout'
import { useLines } from './room'
import { Text } from './text'
import type { Tone } from './theme/palettes'
import { Touch } from './touch'

interface ListRowProps {
  title: string
  tone?: Tone
  /** One muted line; pass a `Meta` to give it an icon or a tone. */
  detail?: ReactNode
  leading?: ReactNode
  /** Part of the row: an amount, a time, a chevron. */
  trailing?: ReactNode
  /** A control of its own, outside the row's tap area. */
  action?: ReactNode
  onPress?(): unknown
  titleLines?: number
}

/** The flat row of every list: a bold title over one muted line. */
export function ListRow({
  title,
  tone,
  detail,
  leading,
  trailing,
  action,
  onPress,
  titleLines = 1,
}: ListRowProps): ReactNode {
  const face = (
    <Row gap={12} paddingVertical={9} minHeight={52} flexGrow={1} flexShrink={1}>
      {leading}
      <Column flex={1} gap={1}>
        <Text kind='strong' tone={tone} numberOfLines={useLines(titleLines)}>
          {title}
        </Text>
        {typeof detail === 'string' ? <Meta text={detail} /> : detail}
      </Column>
      {trailing}
    </Row>
  )
  return (
    <Row gap={8}>
      {onPress ? (
        <Touch onPress={() => onPress()} style={{ flex: 1 }}>
          {face}
        </Touch>
      ) : (
        face
      )}
      {action}
    </Row>
  )
}

interface MetaProps {
  text: string
  icon?: Glyph
  tone?: Tone
  lines?: number
}

export function Meta({ text, icon, tone = 'muted', lines = 1 }: MetaProps): ReactNode {
  return (
    <Row gap={5}>
      {icon && <Icon of={icon} size={14} tone={tone} />}
      <Text kind='caption' tone={tone} numberOfLines={useLines(lines)} flexShrink={1}>
        {text}
      </Text>
    </Row>
  )
}

/** A small upper-case label over a group, with an optional link at its end. */
export function SectionLabel({ label, action }: { label: string; action?: ReactNode }): ReactNode {
  return (
    <Row minHeight={32} justifyContent='space-between' gap={8}>
      <Text role='heading' aria-level={2} kind='label' tone='muted' flexShrink={1}>
        {label}
      </Text>
      {action}
    </Row>
  )
}

interface FactProps {
  label: string
  value: string
  onPress?(): unknown
}

/** A line of a receipt. */
export function Fact({ label, value, onPress }: FactProps): ReactNode {
  const face = (
    <Row
      gap={16}
      paddingVertical={11}
      alignItems='flex-start'
      borderBottomWidth={1}
      borderColor='$line'
    >
      <Text tone='muted' maxWidth='50%'>
        {label}
      </Text>
      <Text
        flex={1}
        textAlign='right'
        tone={onPress && 'accent'}
        userSelect={onPress ? 'none' : 'text'}
      >
        {value}
      </Text>
    </Row>
  )
  return onPress ? <Touch onPress={() => onPress()}>{face}</Touch> : face
}
