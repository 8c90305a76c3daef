import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { RouteProps, Routes } from '../navigation/routes'
import { isSheet } from './screens'

/** On iOS, a screen opened over a sheet would be a system card, which moves the keyboard's edge. */
export function presentationOf({
  route,
  navigation,
}: RouteProps<keyof Routes>): NativeStackNavigationOptions {
  const { routes } = navigation.getState()
  const place = routes.findIndex(({ key }) => key === route.key)
  const isOverSheet = routes.slice(0, place < 0 ? undefined : place).some(isSheet)
  return isOverSheet ? { presentation: 'containedModal' } : {}
}
