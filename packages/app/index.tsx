// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values'
import type { ReactNode } from 'react'
import { Root } from './navigation/root'
import { Provider } from './provider'

export function App(): ReactNode {
  return (
    <Provider>
      <Root />
    </Provider>
  )
}
