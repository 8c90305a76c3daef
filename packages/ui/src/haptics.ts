import * as Haptics from 'expo-haptics'
import { Platform } from 'react-native'

const effects = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
}

export function haptic(effect: keyof typeof effects): void {
  // A phone without a motor is not an error.
  if (Platform.OS !== 'web') effects[effect]().catch(() => undefined)
}
