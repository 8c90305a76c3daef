import { CommonActions, createNavigationContainerRef, StackActions } from '@react-navigation/native'
import { Keyboard } from 'react-native'
import type { Routes, TabRoutes } from './routes'

export const navigationRef = createNavigationContainerRef<Routes>()

type Target<Name extends keyof Routes> = undefined extends Routes[Name]
  ? [name: Name, params?: Routes[Name]]
  : [name: Name, params: Routes[Name]]

/** Opens a screen from anywhere, sheets and toasts included. A double tap opens it once. */
export function go<Name extends keyof Routes>(...[name, params]: Target<Name>): void {
  const current = navigationRef.getCurrentRoute()
  const isOpen = current?.name === name && JSON.stringify(current.params) === JSON.stringify(params)
  if (isOpen) return
  // A sheet leaves the screen under it in place, and would open behind its keyboard.
  Keyboard.dismiss()
  navigationRef.dispatch(StackActions.push(name, params))
}

let replacementKey: string | undefined

/** Opens a screen in place of the current one. */
export function goInstead<Name extends keyof Routes>(...[name, params]: Target<Name>): void {
  navigationRef.dispatch(StackActions.replace(name, params))
  replacementKey = navigationRef.getCurrentRoute()?.key
}

export function isReplacement({ key }: { key: string }): boolean {
  return key === replacementKey
}

export function goToTab(screen: keyof TabRoutes): void {
  navigationRef.dispatch(CommonActions.navigate('Tabs', { screen }, { pop: true }))
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack()
}
