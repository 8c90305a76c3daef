import type { Key, ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'
import { BelowToast } from './toast-room'

interface TopLayerProps {
  /** Keeps a screen reader inside it. */
  isModal?: boolean
  /** For a layer that stays mounted: it comes to the front again whenever this changes. */
  contentKey?: Key
  children: ReactNode
}

/** On iOS a route shown as a sheet covers the app's whole root view, so overlays go in the window. */
export function TopLayer({ isModal = false, contentKey, children }: TopLayerProps): ReactNode {
  if (Platform.OS !== 'ios') return children
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {isModal ? (
        <BelowToast>{children}</BelowToast>
      ) : (
        <View
          key={contentKey}
          collapsable={false}
          pointerEvents='box-none'
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      )}
    </FullWindowOverlay>
  )
}
