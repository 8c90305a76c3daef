import type { ReactNode } from 'react'
import { haptic } from './haptics'
import { Column, Row } from './layout'
import { ListRow } from './rows'
import { Touch } from './touch'

interface ToggleRowProps {
  title: string
  detail?: ReactNode
  isOn: boolean
  /** Without it, the switch is locked. */
  onChange?(isOn: boolean): void
}

/** The whole row is the switch, since a switch alone is too small for a thumb. */
export function ToggleRow({ title, detail, isOn, onChange }: ToggleRowProps): ReactNode {
  return (
    <Touch
      role='switch'
      aria-checked={isOn}
      disabled={!onChange}
      style={!onChange && { opacity: 1 }}
      onPress={() => {
        haptic('tap')
        onChange?.(!isOn)
      }}
    >
      <ListRow
        title={title}
        titleLines={2}
        detail={detail}
        trailing={
          <Row
            width={48}
            padding={3}
            borderRadius={14}
            justifyContent={isOn ? 'flex-end' : 'flex-start'}
            backgroundColor={isOn ? '$accent' : '$muted'}
            opacity={onChange ? 1 : 0.4}
          >
            <Column width={22} height={22} borderRadius={11} backgroundColor='$background' />
          </Row>
        }
      />
    </Touch>
  )
}
