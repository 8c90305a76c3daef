import { useContext, useEffect } from 'react'
import { BackHandler } from 'react-native'
import { IsCoveredContext } from './covered'

/** Takes over Android's back button while the component is in view and `onBack` is given. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isCovered = useContext(IsCoveredContext)
  useEffect(() => {
    if (!onBack || isCovered) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => subscription.remove()
  }, [onBack, isCovered])
}
