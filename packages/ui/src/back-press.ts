import { BackHandler } from 'react-native'

/** Takes Android's back button until the returned function is called. The newest taker wins. */
export function takeBackPress(handle: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handle()
    return true
  })
  return () => subscription.remove()
}
