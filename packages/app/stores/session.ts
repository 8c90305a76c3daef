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
}

/** Changed by `services/session`. */
export const useSession = create<SessionState>(() => ({
  session: null,
  isReady: false,
  isRevoked: false,
}))

export function useMemberId(): string {
  return useSession((state) => state.session?.memberId ?? '')
}
