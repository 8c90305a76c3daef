import { type ReactNode, useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'
import { type Glyph, Icon } from '../icon'
import { Column, Row } from '../layout'
import { Text } from '../text'
import { metrics } from '../theme/config'
import type { Tone } from '../theme/palettes'
import { Touch } from '../touch'
import { TopLayer } from './top-layer'

interface Toast {
  text: string
  icon: Glyph
  tone?: Tone
  onPress?(): void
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

/** Shows a line at the top of any screen for a few seconds, and reads it out. */
export function showToast(toast: Toast): void {
  const current = useToast.getState().toast
  if (toast.canWait && current && !current.canWait) {
    useToast.setState({ waiting: toast })
    return
  }
  useToast.setState({ toast })
  AccessibilityInfo.announceForAccessibility(toast.text)
}

export function ToastHost(): ReactNode {
  const { toast } = useToast()
  // Over the header's title only, so that it hides neither the content nor the buttons.
  const top = useSafeAreaInsets().top + 4
  const side = metrics.touchTarget + 8
  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(showNext, visibleMs)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <TopLayer contentKey={toast?.text}>
      <Column role='status' position='absolute' top={top} left={side} right={side}>
        {toast && (
          <Animated.View key={toast.text} entering={FadeInUp}>
            <Row
              borderRadius={18}
              borderWidth={1}
              borderColor='$outline'
              backgroundColor='$sheet'
              boxShadow='0 6px 20px rgba(0, 0, 0, 0.25)'
            >
              <Touch
                style={{ flex: 1 }}
                onPress={() => {
                  hideToast()
                  toast.onPress?.()
                }}
              >
                <Row gap={10} paddingHorizontal={12} paddingVertical={6}>
                  <Icon of={toast.icon} tone={toast.tone ?? 'accent'} />
                  <Text kind='captionStrong' flex={1}>
                    {toast.text}
                  </Text>
                </Row>
              </Touch>
            </Row>
          </Animated.View>
        )}
      </Column>
    </TopLayer>
  )
}
