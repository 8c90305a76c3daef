// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values'
import type { ReactNode } from 'react'
import { Provider } from './shell/providers'
import { Root } from './shell/root'

export function App(): ReactNode {
  return (
    <Provider>
      <Root />
    </Provider>
  )
}
