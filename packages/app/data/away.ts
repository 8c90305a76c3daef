import {
  type Alert,
  type Away,
  alertRoutes,
  isPaymentIn,
  isUnderWay,
  mustBeShown,
  type Shown,
  type Transaction,
} from '@snp/contract'
import { useEffect } from 'react'
import { useIsInFront } from '../services/foreground'
import { call } from '../services/http'
import { createMemberStore } from '../stores/member-store'
import { serverNow } from '../stores/server'
import { readOnce, useRead } from './core/reads'

/** What happened to the member's money or account while no open app could show it. */
export const useAway = createMemberStore<{ away: Away | null; shownIds: string[] }>({
  away: null,
  shownIds: [],
})

/** Money has come in since the member last looked at her wallet. */
export const useWalletMark = createMemberStore({ isMarked: false }, 'wallet-mark')

const maxRemembered = 20
/** Looking through older receipts costs no request. */
const freshReceiptMs = 3_600_000

/** If the server never hears this, the worst that follows is an SMS that was not needed. */
function report(body: Shown): void {
  // As a read, so that it is tried again on a weak network.
  readOnce({
    key: ['shown', body],
    read: () => call(alertRoutes.markShown, { body }).then(() => null),
  }).catch(() => undefined)
}

export function reportShown({ fromId, upToId }: Pick<Away, 'fromId' | 'upToId'>): void {
  useAway.setState(({ shownIds }) => ({
    shownIds: [fromId, upToId, ...shownIds].slice(0, maxRemembered),
  }))
  report({ fromId, upToId })
}

/** A receipt can come by a reply while the socket is down. Its alert is then no news either. */
export function useReceiptShown(transaction: Transaction | undefined): void {
  const isShown = useIsInFront() && transaction !== undefined && !isUnderWay(transaction)
  const [transactionId, asOf] = [transaction?.id, transaction?.timeline.at(-1)?.at]
  useEffect(() => {
    if (!isShown || !transactionId || !asOf) return
    if (serverNow() - Date.parse(asOf) < freshReceiptMs) report({ transactionId, asOf })
  }, [isShown, transactionId, asOf])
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
