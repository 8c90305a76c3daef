import Delete from 'lucide-react-native/icons/delete'
import { memo, type ReactNode, type RefObject, useLayoutEffect, useRef } from 'react'
import { haptic } from './haptics'
import { Icon } from './icon'
import { useLabels } from './labels'
import { Column, Row } from './layout'
import { useIsShortScreen } from './room'
import { Text } from './text'
import { Touch } from './touch'

interface Handlers {
  onDigits(digits: string): void
  onErase(): void
}

interface Look {
  /** The bottom-left key, such as "000". */
  extraKey?: string
  isDisabled?: boolean
}

const Keys = memo(function Keys({
  handlers,
  extraKey = '',
  isDisabled,
}: Look & { handlers: RefObject<Handlers> }): ReactNode {
  const labels = useLabels()
  const style = {
    flex: 1,
    alignItems: 'center',
    height: useIsShortScreen() ? 44 : 56,
  } as const

  function renderKey(digits: string): ReactNode {
    if (!digits) return <Column key='gap' flex={1} />
    const press = (): void => {
      haptic('tap')
      handlers.current.onDigits(digits)
    }
    return (
      <Touch key={digits} isRepeatable disabled={isDisabled} style={style} onPress={press}>
        <Text fontSize={26} lineHeight={32} maxFontSizeMultiplier={1.2} userSelect='none'>
          {digits}
        </Text>
      </Touch>
    )
  }

  return (
    <Column>
      {['123', '456', '789'].map((line) => (
        <Row key={line}>{[...line].map(renderKey)}</Row>
      ))}
      <Row>
        {[extraKey, '0'].map(renderKey)}
        <Touch
          aria-label={labels.erase}
          isRepeatable
          disabled={isDisabled}
          style={style}
          onPress={() => handlers.current.onErase()}
        >
          <Icon of={Delete} size={24} />
        </Touch>
      </Row>
    </Column>
  )
})

/** The handlers change with every digit. They go by a ref, so that the keys are not drawn again. */
export function Keypad({ onDigits, onErase, ...look }: Handlers & Look): ReactNode {
  const handlers = useRef({ onDigits, onErase })
  useLayoutEffect(() => {
    handlers.current = { onDigits, onErase }
  })
  return <Keys handlers={handlers} {...look} />
}
