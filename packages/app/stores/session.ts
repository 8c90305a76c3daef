import type { SessionEnding } from '@snp/contract'
import { create } from 'zustand'

export interface Session {
  token: string
  memberId: string
}

interface SessionState {
  session: Session | null
  /** The member's saved data is loaded, or nobody is signed in. */
  isReady: boolean
  /** The server no longer accepts the token. */
  isRevoked: boolean
  /** Why the last session was revoked, if the server said. */
  ending: SessionEnding | (string & {}) | null
  /** Until a PIN has confirmed the session, nothing private is asked for or drawn. */
  isConfirmed: boolean
  /** The language was picked for this sign-in, and so outranks the account's. */
  hasPickedLanguage: boolean
}

/** Changed by `data/session`. */
export const useSession = create<SessionState>(() => ({
  session: null,
  isReady: false,
  isRevoked: false,
  ending: null,
  isConfirmed: true,
  hasPickedLanguage: false,
}))

export function useMemberId(): string {
  return useSession((state) => state.session?.memberId ?? '')
}
