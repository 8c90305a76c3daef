import type { EntryRow } from '@snp/db'
import { newId } from '../../platform/random'

/** Holds what a provider moved but no wallet shows, until support has sorted it out. */
export const suspenseAccount = 'suspense'

/** Holds what support paid out, recovered or wrote off outside the wallets. */
export const adjustmentsAccount = 'adjustments'

/** Holds what was sent to a number, until it is accepted or goes back. */
export const heldAccount = 'held'

/** Below zero by all that members owe. */
export const debtsAccount = 'debts'

/** Below zero by the debts that support cancelled. */
export const writeOffsAccount = 'write-offs'

/** What the owner has put into the operators' accounts, less their fees and what was taken out. */
export const ownerAccount = 'owner'

export function clearingAccountOf(providerId: string): string {
  return `clearing:${providerId}`
}

/** An entry on a wallet or on a house account, before it is part of a movement. */
export type Leg = Omit<EntryRow, 'movementId' | 'createdAt'>

/** Gives the legs one id. The database checks their sum too, but a fault thrown here has a stack. */
export function toMovement(legs: Leg[], createdAt: Date): EntryRow[] {
  if (legs.length === 0) return []
  const sum = legs.reduce((total, { delta }) => total + delta, 0)
  if (sum !== 0) throw new Error(`A movement sums to ${sum}, not to zero`)
  const movementId = newId()
  // Node 20 is 30 times slower to add fields after a spread than before it.
  return legs.map((leg) => ({ movementId, createdAt, ...leg }))
}
