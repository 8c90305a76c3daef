import { type Alert, lookUp, type Mood, moodOfAlert } from '@snp/contract'
import { haptic, hideToastAbout, showToast } from '@snp/ui'
import Bell from 'lucide-react-native/icons/bell'
import Wallet from 'lucide-react-native/icons/wallet'
import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useAttempts } from '../components/payment/attempts'
import { textOfAlert } from '../features/alerts/describe'
import { openAlert } from '../features/alerts/open'
import { currentLanguage } from '../i18n/strings'
import { navigationRef } from '../navigation/go'
import { isShowing } from '../navigation/links'
import { pushService } from '../services/push'
import { usePreferences } from '../stores/preferences'

const haptics: Record<Mood, Parameters<typeof haptic>[0]> = {
  done: 'success',
  undone: 'error',
  changed: 'error',
  waiting: 'tap',
  plain: 'tap',
}

/** A send's alert can overtake its reply, while the sheet is about to give way to the receipt. */
function isReceiptComing({ event }: Alert): boolean {
  const isSending = useAttempts.getState().open.length > 0
  return isSending && isShowing('send') && (event === 'send.completed' || event === 'send.return')
}

/** The screens that draw this alert's news as it comes. */
function pathsShowing({ event, path, actor }: Alert): string[] {
  const chat = actor ? [`chats/${actor.id}`] : []
  // The wallet's new row may be below the screen's edge, so it counts only while the balance shows.
  const wallet = usePreferences.getState().isBalanceHidden ? [] : ['wallet']
  const others: Record<string, string[]> = {
    'receipt.completed': [...wallet, 'get-paid', ...chat],
    'receipt.return': wallet,
    'send.completed': wallet,
    'send.return': wallet,
    'request.received': chat,
  }
  return [path, 'notifications', ...(lookUp(others, event) ?? [])]
}

function announce(alert: Alert): void {
  const isMoney = alert.kind === 'txn'
  const mood = moodOfAlert(alert.event)
  // The start of a payment shows as the pill over the tabs.
  if (isMoney && mood === 'waiting') return
  if (isMoney) haptic(haptics[mood])
  const text = textOfAlert(alert, currentLanguage())
  if (pathsShowing(alert).some(isShowing) || isReceiptComing(alert)) {
    // A screen reader would not mention the new row.
    if (isMoney) AccessibilityInfo.announceForAccessibility(text)
    return
  }
  showToast({
    text,
    icon: isMoney ? Wallet : Bell,
    tone: isMoney && mood === 'done' ? 'positive' : 'accent',
    path: alert.path,
    onPress: () => openAlert(alert),
    canWait: !isMoney && alert.kind !== 'security',
  })
}

/** Shows each alert above whatever screen is open, unless that screen already says it. */
export function useAlertToasts(): void {
  useEffect(() => navigationRef.addListener('state', () => hideToastAbout(isShowing)), [])
  useEffect(() => {
    // Alerts still come by the socket if this fails, and it is tried again at the next start.
    pushService.register().catch(() => undefined)
    return pushService.onMessage(announce)
  }, [])
}
