// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values'
import type { ReactNode } from 'react'
import { resumeMemberScreens } from './shell/member-screens'
import { Provider } from './shell/providers'
import { Root } from './shell/root'

void resumeMemberScreens()

export function App(): ReactNode {
  return (
    <Provider>
      <Root />
    </Provider>
  )
}
