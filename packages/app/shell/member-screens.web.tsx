import { Button, EmptyState, Spinner } from '@snp/ui'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { type ComponentType, type ReactNode, useEffect } from 'react'
import { create } from 'zustand'
import { untilIdle } from '../data/core/stale'
import { hasSavedSession } from '../data/session'
import { commonStrings } from '../i18n/common'
import { useStrings } from '../i18n/strings'
import { useIsOffline } from '../stores/connection'
import { Centred } from './fallbacks'

// What follows the sign-in is a script of its own, so that a first visit does not wait for it.

const useScript = create<{ SignedIn?: ComponentType; hasFailed?: boolean }>(() => ({}))

async function fetchScript(): Promise<void> {
  useScript.setState({ hasFailed: false })
  const script = await import('./signed-in').catch(() => null)
  useScript.setState({ SignedIn: script?.SignedIn, hasFailed: !script })
  // Only a built web app has the worker, and only on HTTPS or loopback may a browser run it. It
  // comes last, so that it finds both scripts in the browser's cache.
  if (script && !__DEV__) void navigator.serviceWorker?.register('/app/worker.js')
}

/** For a returning member, the browser reads the script while the app starts. */
export async function resumeMemberScreens(): Promise<void> {
  if (await hasSavedSession()) await fetchScript()
}

/** Fetches it while a newcomer types her number, once Welcome's own reads have had the line. */
export function useMemberScreensAhead(): void {
  useEffect(() => void untilIdle([]).then(fetchScript), [])
}

function Fetching(): ReactNode {
  const t = useStrings(commonStrings)
  const { hasFailed } = useScript()
  const isOffline = useIsOffline()
  useEffect(() => void fetchScript(), [isOffline])
  return (
    <Centred>
      {hasFailed ? (
        <EmptyState icon={WifiOff} title={t('loadFailed')}>
          {/* The whole page, since a new release may have replaced the script. */}
          <Button label={t('retry')} isSmall onPress={() => window.location.reload()} />
        </EmptyState>
      ) : (
        <Spinner />
      )}
    </Centred>
  )
}

export function MemberScreens(): ReactNode {
  const Screens = useScript(({ SignedIn }) => SignedIn) ?? Fetching
  return <Screens />
}
