import { type Alert, type Away, alertRoutes, isPaymentIn, mustBeShown } from '@snp/contract'
import { call } from '../services/http'
import { createMemberStore } from '../stores/member-store'
import { useRead } from './core/reads'

/** What happened to the member's money or account while no open app could show it. */
export const useAway = createMemberStore<{ away: Away | null; shownIds: string[] }>({
  away: null,
  shownIds: [],
})

/** Money has come in since the member last looked at her wallet. */
export const useWalletMark = createMemberStore({ isMarked: false }, 'wallet-mark')

const maxRemembered = 20

/** If the server never hears this, the worst that follows is an SMS that was not needed. */
export function reportShown({ fromId, upToId }: Pick<Away, 'fromId' | 'upToId'>): void {
  useAway.setState(({ shownIds }) => ({
    shownIds: [fromId, upToId, ...shownIds].slice(0, maxRemembered),
  }))
  call(alertRoutes.markShown, { body: { fromId, upToId } }).catch(() => undefined)
}

/** For an alert that came while the member was looking at the app. */
export function noteShownLive({ id, event }: Alert): void {
  if (mustBeShown(event)) reportShown({ fromId: id, upToId: id })
  if (isPaymentIn(event)) useWalletMark.setState({ isMarked: true })
}

async function readAway(): Promise<null> {
  const { away } = await call(alertRoutes.away)
  if (!away) return null
  const { shownIds } = useAway.getState()
  // These alerts were already shown but the server does not know yet, so tell it again.
  if (shownIds.includes(away.fromId) && shownIds.includes(away.upToId)) reportShown(away)
  else {
    useAway.setState({ away })
    if (away.moneyIn > 0) useWalletMark.setState({ isMarked: true })
  }
  return null
}

/** Asks at the start, and again after each return to the app or gap in the socket. */
export function useAwayChecks(): void {
  useRead({ key: ['away'], read: readAway, freshMs: 0 })
}

export function dismissAway(): void {
  useAway.setState({ away: null })
}
