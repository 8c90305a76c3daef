import { type ReactNode, useEffect } from 'react'
import { useLiveAlerts } from '../../features/alerts/queries'
import { useLiveChat } from '../../features/chat/live'
import { usePostSending } from '../../features/composer/sending'
import { useAttemptChecks } from '../../features/payment/attempts'
import { useLivePeople } from '../../features/people/actions'
import { useLivePosts } from '../../features/posts/changes'
import { usePreferenceSync } from '../../features/profile/me'
import { useLiveRequests } from '../../features/requests/queries'
import { useLiveSecurity } from '../../features/settings/queries'
import { useLiveWallet } from '../../features/wallet/queries'
import { keepSocketOpen } from '../../services/socket'
import { useSession } from '../../stores/session'
import { useAlertToasts } from './alerts'

/** What runs for as long as a member is signed in, whatever the screen. */
export function Live(): ReactNode {
  const token = useSession((state) => state.session?.token ?? null)
  useEffect(() => {
    keepSocketOpen(token)
    return () => keepSocketOpen(null)
  }, [token])

  usePreferenceSync()
  useAlertToasts()
  useLivePeople()
  useLiveRequests()
  useLiveAlerts()
  usePostSending()
  useLivePosts()
  useLiveChat()
  useLiveWallet()
  useLiveSecurity()
  useAttemptChecks()
  return null
}
