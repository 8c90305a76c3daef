import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native'
import { IsCoveredContext, sheetScrim } from '@snp/ui'
import { type ReactNode, useDeferredValue } from 'react'
import { View } from 'react-native'
import { commonStrings } from '../i18n/common'
import { translate } from '../i18n/strings'
import { isReplacement, navigationRef } from '../navigation/go'
import { ScreenBoundary } from './fallbacks'
import { Layer } from './layer'
import { isSheet } from './screens'

interface LayoutProps {
  children: ReactNode
}

/**
 * Draws a new screen's background first and its content a frame later, so that a tap answers at
 * once.
 */
function GroundFirst({ children }: LayoutProps): ReactNode {
  const route = useRoute()
  // At start-up, and when a receipt replaces the PIN pad, an empty first frame would only flash.
  const isWholeAtOnce = !navigationRef.isReady() || isReplacement(route)
  if (useDeferredValue(true, isWholeAtOnce)) return children
  return (
    <View
      role='progressbar'
      aria-label={translate(commonStrings, 'loading')}
      style={[{ flex: 1 }, isSheet(route) && { backgroundColor: sheetScrim }]}
    />
  )
}

export function StackedScreen({ children }: LayoutProps): ReactNode {
  const { key } = useRoute()
  const isHidden = useNavigationState(({ routes }) => {
    const above = routes.slice(routes.findIndex((route) => route.key === key) + 1)
    return !above.every(isSheet)
  })
  return (
    <IsCoveredContext value={!useIsFocused()}>
      <Layer isHidden={isHidden}>
        <ScreenBoundary>
          <GroundFirst>{children}</GroundFirst>
        </ScreenBoundary>
      </Layer>
    </IsCoveredContext>
  )
}

export function TabScreen({ children }: LayoutProps): ReactNode {
  const { key } = useRoute()
  return (
    <Layer isHidden={useNavigationState(({ routes, index }) => routes[index]?.key !== key)}>
      <ScreenBoundary>
        <GroundFirst>{children}</GroundFirst>
      </ScreenBoundary>
    </Layer>
  )
}
