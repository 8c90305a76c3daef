import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import { Portal } from '@gorhom/portal'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import X from 'lucide-react-native/icons/x'
import { createContext, type ReactNode, useRef } from 'react'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBackButton } from '../back-button'
import { IconButton } from '../button'
import { useLabels } from '../labels'
import { Column, Row } from '../layout'
import { useTapShield } from '../tap-shield'
import { Text } from '../text'
import { metrics, usePalette } from '../theme/config'
import { useSheetFocus } from './sheet-focus'
import { BehindToast, useToastRoom } from './toast-room'
import { TopLayer } from './top-layer'

export const InSheetContext = createContext(false)

export const sheetScrim = '#000000A6'

const tallSheetHeight = 680
const spring = { damping: 80, stiffness: 700, mass: 2, overshootClamping: true }

// The library's own ground and handle carry English labels for screen readers.
function Ground({ style }: BottomSheetBackgroundProps): ReactNode {
  const backgroundColor = usePalette().sheet
  return (
    <View style={[style, { borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor }]} />
  )
}

function Handle(): ReactNode {
  return (
    <Column paddingTop={10} paddingBottom={2} alignItems='center'>
      <Column width={36} height={4} borderRadius={2} backgroundColor='$outline' />
    </Column>
  )
}

export interface SheetFrameProps {
  label: string
  onClose(): void
  /** Shows a back arrow, for a sheet with steps. */
  back?: { label: string; onPress(): void }
  /** A fixed height, so that steps do not make it jump. Otherwise it fits its content. */
  isTall?: boolean
  /** Only its close button closes it, so that a stray swipe loses nothing. */
  isSticky?: boolean
  children: ReactNode
}

/** A bottom sheet over a dimmed ground, for a route of its own. Elsewhere use `Sheet`. */
export function SheetFrame({
  label,
  onClose,
  back,
  isTall,
  isSticky,
  children,
}: SheetFrameProps): ReactNode {
  const safe = useSafeAreaInsets()
  const labels = useLabels()
  const maxHeight = useWindowDimensions().height - safe.top - Math.max(useToastRoom(), 8)
  const frame = useRef<View>(null)
  const shield = useTapShield()
  useSheetFocus(frame)
  useBackButton(back?.onPress ?? onClose)

  return (
    <View
      ref={frame}
      role='dialog'
      aria-modal
      aria-label={label}
      tabIndex={-1}
      style={[StyleSheet.absoluteFill, { outlineStyle: 'solid', outlineWidth: 0 }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={(event) => {
          if (isSticky) return
          shield(event)
          onClose()
        }}
        style={[StyleSheet.absoluteFill, { backgroundColor: sheetScrim }]}
      />
      <BehindToast>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? [Math.min(maxHeight, tallSheetHeight + safe.bottom)] : undefined}
          maxDynamicContentSize={maxHeight}
          topInset={safe.top}
          enablePanDownToClose={!isSticky}
          enableContentPanningGesture={false}
          keyboardBlurBehavior='restore'
          animationConfigs={spring}
          onClose={onClose}
          backgroundComponent={Ground}
          handleComponent={Handle}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={{
              flexGrow: isTall ? 1 : 0,
              paddingHorizontal: metrics.gutter,
              paddingBottom: safe.bottom + metrics.gutter,
            }}
          >
            <Row marginRight={-10} marginLeft={back ? -10 : 0}>
              {back && <IconButton icon={ArrowLeft} tone='muted' {...back} />}
              <Text role='heading' aria-level={2} kind='label' tone='muted' flex={1}>
                {label}
              </Text>
              <IconButton icon={X} tone='muted' label={labels.close} onPress={onClose} />
            </Row>
            <InSheetContext value>{children}</InSheetContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </BehindToast>
    </View>
  )
}

/**
 * A sheet above everything, open for as long as it is rendered. Its children render at the app's
 * root, so keep an input's state inside them, and do not use the screen's context there.
 */
export function Sheet(props: SheetFrameProps): ReactNode {
  return (
    <Portal>
      <TopLayer isModal>
        <SheetFrame {...props} />
      </TopLayer>
    </Portal>
  )
}
