import { type Mood, moodOfAlert } from '@snp/contract'
import { haptic, showToast } from '@snp/ui'
import Bell from 'lucide-react-native/icons/bell'
import Wallet from 'lucide-react-native/icons/wallet'
import { useEffect } from 'react'
import { textOfAlert } from '../features/alerts/describe'
import { openAlert } from '../features/alerts/open'
import { currentLanguage } from '../i18n/strings'
import { isShowing } from '../navigation/links'
import { pushService } from '../services/push'

const haptics: Record<Mood, Parameters<typeof haptic>[0]> = {
  done: 'success',
  undone: 'error',
  changed: 'error',
  waiting: 'tap',
  plain: 'tap',
}

/** Shows each alert over whatever screen is open, unless that screen is its target. */
export function useAlertToasts(): void {
  useEffect(() => {
    // Alerts still come by the socket if this fails, and it is tried again at the next start.
    pushService.register().catch(() => undefined)
    return pushService.onMessage((alert) => {
      const path = alert.path
      const mood = moodOfAlert(alert.event)
      // The end of a payment is always announced; its start shows as the pill over the tabs.
      if (alert.kind === 'txn' ? mood === 'waiting' : isShowing(path)) return
      if (alert.kind === 'txn') haptic(haptics[mood])
      showToast({
        text: textOfAlert(alert, currentLanguage()),
        icon: alert.kind === 'txn' ? Wallet : Bell,
        onPress: () => openAlert(alert),
        canWait: alert.kind !== 'txn' && alert.kind !== 'security',
      })
    })
  }, [])
}
