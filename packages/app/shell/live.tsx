import { type ReactNode, useEffect } from 'react'
import { useAttemptChecks } from '../components/payment/attempts'
import { useWatch } from '../data/core/watch'
import { usePreferenceSync } from '../data/me'
import { useWalletAtMidnight } from '../data/wallet'
import { useLiveChat } from '../features/chat/live'
import { usePostSending } from '../features/composer/sending'
import { useMidnights } from '../i18n/days'
import { keepSocketOpen } from '../services/socket'
import { useMemberId, useSession } from '../stores/session'
import { useAlertToasts } from './alert-toasts'
import { useShownReports } from './away'

export function useSocket(): void {
  const token = useSession((state) => state.session?.token ?? null)
  useEffect(() => {
    keepSocketOpen(token)
    return () => keepSocketOpen(null)
  }, [token])
}

/** What runs for as long as a member is signed in, whatever the screen. */
export function Live(): ReactNode {
  useSocket()
  usePreferenceSync()
  useAlertToasts()
  useShownReports()
  useWatch(useMemberId())
  usePostSending()
  useLiveChat()
  useWalletAtMidnight()
  useAttemptChecks()
  useMidnights()
  return null
}
