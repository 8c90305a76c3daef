import { accountRoutes, type DeviceSession, type Page, type PinReset } from '@snp/contract'
import { call } from '../services/http'
import { type Loading, useRead } from './core/reads'
import { markStale } from './core/stale'
import { meKey } from './me'
import { useWallet, walletKey } from './wallet'

const sessionsKey = ['sessions']

export function useSessions(): Loading<Page<DeviceSession>> {
  return useRead({ key: sessionsKey, read: () => call(accountRoutes.sessions), freshMs: 0 })
}

/** Asked for only while the wallet shows a hold, so that it costs other members nothing. */
export function usePinReset(): PinReset | null {
  const heldUntil = useWallet().data?.outgoingHeldUntil
  const { data } = useRead({
    key: ['pin-reset', heldUntil],
    read: () => call(accountRoutes.pinReset),
    isEnabled: Boolean(heldUntil),
  })
  return data?.reset ?? null
}

/** Reads again whatever a sign-in, a PIN reset or a suspension changes. */
export function refreshSecurity(): Promise<void> {
  return markStale(walletKey, sessionsKey, meKey)
}
