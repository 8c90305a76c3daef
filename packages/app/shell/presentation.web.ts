import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'

/** The stack would take the screens below out of the page's layout. `Layer` hides them instead. */
export function presentationOf(): NativeStackNavigationOptions {
  return { presentation: 'transparentModal' }
}
