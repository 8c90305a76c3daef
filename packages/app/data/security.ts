import {
  accountRoutes,
  authRoutes,
  type DeviceSession,
  type Page,
  type Standing,
} from '@snp/contract'
import { call } from '../services/http'
import { syncClock } from '../stores/server'
import { useSession } from '../stores/session'
import { type Loading, useRead } from './core/reads'
import { markStale } from './core/stale'
import { meKey } from './me'
import { setConfirmed } from './session'
import { walletKey } from './wallet'

const sessionsKey = ['sessions']
const standingKey = ['standing']

export function useSessions(): Loading<Page<DeviceSession>> {
  return useRead({ key: sessionsKey, read: () => call(accountRoutes.sessions), freshMs: 0 })
}

async function readStanding(): Promise<Standing> {
  const wasConfirmed = useSession.getState().isConfirmed
  const standing = await call(accountRoutes.standing)
  syncClock(standing.asOf)
  // Ignore the answer if the PIN confirmed the session while this read was under way.
  if (useSession.getState().isConfirmed === wasConfirmed) setConfirmed(standing.isConfirmed)
  return standing
}

/** The server says when it changes, so opening a screen does not read it again. */
export function useStanding(): Loading<Standing> {
  return useRead({ key: standingKey, read: readStanding, freshMs: Number.POSITIVE_INFINITY })
}

/** Reads again whatever a sign-in, a lock, a PIN reset, a new number or a suspension changes. */
export function refreshSecurity(): Promise<void> {
  return markStale(standingKey, walletKey, sessionsKey, meKey)
}

export async function confirmSession(pin: string): Promise<void> {
  // Also after a failure: the PIN may have confirmed the session although the reply was lost.
  await call(authRoutes.confirm, { body: { pin } }).finally(() => void refreshSecurity())
  setConfirmed(true)
}
