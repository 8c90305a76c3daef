import { accountRoutes, type Claim, heldRoutes, type Transaction } from '@snp/contract'
import { call } from '../services/http'
import { entriesOf, type List, type ListSource, useList } from './core/lists'
import type { Entry } from './core/overlays'
import { markGone } from './core/presence'
import { markStale } from './core/stale'
import { acceptMember } from './members'
import { hearTransaction } from './transactions'

export type ClaimEntry = Entry & Omit<Claim, 'sender'> & { senderId: string | null }

const claimsList: ListSource<Claim, ClaimEntry> = {
  key: ['claims'],
  read: (cursor) => call(heldRoutes.claims, { query: { cursor } }),
  accept: ({ sender, ...claim }) => ({
    ...claim,
    senderId: sender?.id ?? null,
    needs: [claim.id, ...(sender ? acceptMember(sender).needs : [])],
  }),
}

export function useClaims(options?: { freshMs: number }): List<ClaimEntry> {
  return useList({ ...claimsList, ...options })
}

export function refreshClaims(): Promise<void> {
  return markStale(claimsList.key)
}

/** Whether waiting money fits under the cap changes with the wallet. */
export function recheckClaims(): void {
  if (entriesOf(claimsList).length > 0) void refreshClaims()
}

export async function acceptClaim(id: string): Promise<Transaction> {
  const receipt = await call(heldRoutes.accept, { params: { id } }).finally(recheckClaims)
  hearTransaction(receipt)
  markGone(id)
  return receipt
}

export async function declineClaim(id: string): Promise<void> {
  await call(heldRoutes.decline, { params: { id } }).finally(recheckClaims)
  markGone(id)
}

export async function proveNumber(code: string): Promise<void> {
  await call(accountRoutes.proveNumber, { body: { code } }).finally(refreshClaims)
}

export async function cancelHeld(id: string): Promise<void> {
  try {
    hearTransaction(await call(heldRoutes.cancel, { params: { id } }))
  } catch (error) {
    // Read the payment again: it may have been accepted first, or cancelled with the reply lost.
    void markStale(['transactions', 'one', id])
    throw error
  }
}
