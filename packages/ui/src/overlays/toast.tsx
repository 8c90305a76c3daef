import { type ReactNode, useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'
import { type Glyph, Icon } from '../icon'
import { Column, Row } from '../layout'
import { Pop } from '../motion'
import { Text } from '../text'
import { metrics } from '../theme/config'
import { groundOf, type Tone } from '../theme/palettes'
import { Touch } from '../touch'
import { setToastRoom, useToastRoom } from './toast-room'
import { TopLayer } from './top-layer'

interface Toast {
  text: string
  icon: Glyph
  tone?: Tone
  onPress?(): void
  /** The screen that says the same thing in full. */
  path?: string
  /** Waits its turn behind a toast that matters more, so that a like never hides a payment. */
  canWait?: boolean
}

const visibleMs = 5_000

const useToast = create<{ toast: Toast | null; waiting: Toast | null }>(() => ({
  toast: null,
  waiting: null,
}))

export function hideToast(): void {
  useToast.setState({ toast: null, waiting: null })
}

function showNext(): void {
  const { waiting } = useToast.getState()
  hideToast()
  if (waiting) showToast(waiting)
}

/** Shows a line above any screen for a few seconds, and reads it out. */
export function showToast(toast: Toast): void {
  const current = useToast.getState().toast
  if (toast.canWait && current && !current.canWait) {
    useToast.setState({ waiting: toast })
    return
  }
  useToast.setState({ toast })
  AccessibilityInfo.announceForAccessibility(toast.text)
}

/** Ends the toast early if the screen that it leads to is now open. */
export function hideToastAbout(isOpen: (path: string) => boolean): void {
  const path = useToast.getState().toast?.path
  if (path && isOpen(path)) showNext()
}

function Band({ toast }: { toast: Toast }): ReactNode {
  const { text, icon, tone = 'accent', onPress } = toast
  useEffect(() => () => setToastRoom(0), [])
  return (
    <Column paddingTop={useSafeAreaInsets().top} backgroundColor={groundOf(tone)}>
      <Touch
        onLayout={({ nativeEvent }) => setToastRoom(nativeEvent.layout.height)}
        onPress={() => {
          hideToast()
          onPress?.()
        }}
      >
        <Row gap={10} paddingHorizontal={metrics.gutter + 4} paddingVertical={3}>
          <Pop key={text}>
            <Icon of={icon} tone={tone} />
          </Pop>
          <Text kind='captionStrong' flex={1}>
            {text}
          </Text>
        </Row>
      </Touch>
    </Column>
  )
}

export function ToastHost(): ReactNode {
  const { toast } = useToast()
  // Until the page has made room, the band would cover its header.
  const hasRoom = useToastRoom() > 0
  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(showNext, visibleMs)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <TopLayer contentKey={toast?.text}>
      <Column
        role='status'
        position='absolute'
        top={0}
        left={0}
        right={0}
        opacity={hasRoom ? 1 : 0}
        pointerEvents={hasRoom ? 'auto' : 'none'}
      >
        {toast && <Band toast={toast} />}
      </Column>
    </TopLayer>
  )
}
