import { Portal } from '@gorhom/portal'
import { type ReactNode, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useBackButton } from '../back-button'
import { KeyboardSpace } from '../keyboard-space'
import { Stage } from '../on-media'
import { useSheetFocus } from './sheet-focus'
import { TopLayer } from './top-layer'

interface CoverProps {
  label: string
  /** For Android's back button. The children draw their own way out. */
  onClose(): void
  /** Lets the screen below show through. */
  isSheer?: boolean
  children: ReactNode
}

function CoverFrame({ label, onClose, isSheer, children }: CoverProps): ReactNode {
  const frame = useRef<View>(null)
  useSheetFocus(frame)
  useBackButton(onClose)
  return (
    <View
      ref={frame}
      role='dialog'
      aria-modal
      aria-label={label}
      tabIndex={-1}
      style={[StyleSheet.absoluteFill, { outlineStyle: 'solid', outlineWidth: 0 }]}
    >
      <Stage isSheer={isSheer}>
        <KeyboardSpace>{children}</KeyboardSpace>
      </Stage>
    </View>
  )
}

/** A dark layer over everything, down to the keyboard. Its children render at the root, as a `Sheet`'s do. */
export function Cover(props: CoverProps): ReactNode {
  return (
    <Portal>
      <TopLayer isModal>
        <CoverFrame {...props} />
      </TopLayer>
    </Portal>
  )
}
