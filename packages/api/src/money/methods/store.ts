import { endingOf, type LinkedMethod, maxLinkedMethods } from '@snp/contract'
import { type Db, type LinkedMethodRow, linkedMethods } from '@snp/db'
import type { Provider } from '@snp/providers'
import { and, desc, eq } from 'drizzle-orm'
import type { Deps } from '../../platform/deps'
import { refuse } from '../../platform/refusal'
import type { Vault } from '../../platform/vault'
import { meetProvider, operatorOf, providerNamed } from '../providers'

export async function findMethod(
  db: Db,
  userId: string,
  id: string,
): Promise<LinkedMethodRow | undefined> {
  const [method] = await db
    .select()
    .from(linkedMethods)
    .where(and(eq(linkedMethods.id, id), eq(linkedMethods.userId, userId)))
  return method
}

export function readMethods(db: Db, userId: string): Promise<LinkedMethodRow[]> {
  return db
    .select()
    .from(linkedMethods)
    .where(eq(linkedMethods.userId, userId))
    .orderBy(desc(linkedMethods.createdAt), desc(linkedMethods.id))
}

export function requireRoomForMethod(linked: LinkedMethodRow[]): void {
  if (linked.length >= maxLinkedMethods) throw refuse('too_many_methods', { max: maxLinkedMethods })
}

export async function removeMethod(db: Db, userId: string, id: string): Promise<void> {
  await db
    .delete(linkedMethods)
    .where(and(eq(linkedMethods.id, id), eq(linkedMethods.userId, userId)))
}

export async function providerOfMethod(
  deps: Deps,
  method: LinkedMethodRow,
): Promise<Provider | undefined> {
  const provider =
    method.kind === 'card'
      ? providerNamed(deps, method.cardProviderId)
      : operatorOf(deps, method.kind, deps.vault.open(method.sealedAccount))
  return provider && meetProvider(provider, method.userId)
}

/** What a receipt keeps in the clear. */
export function lastDigitsOf(vault: Vault, method: LinkedMethodRow): string {
  return method.kind === 'card' ? method.lastDigits : endingOf(vault.open(method.sealedAccount))
}

export async function viewMethod(deps: Deps, method: LinkedMethodRow): Promise<LinkedMethod> {
  const provider = await providerOfMethod(deps, method)
  const isCard = method.kind === 'card'
  return {
    id: method.id,
    kind: method.kind,
    msisdn: isCard ? null : deps.vault.open(method.sealedAccount),
    cardLast4: isCard ? method.lastDigits : null,
    cardBrand: method.cardBrand,
    holderName: deps.vault.open(method.sealedHolderName),
    isVerified: method.isVerified,
    canTopUp: provider !== undefined,
    canPayOut: provider?.canPayOut ?? false,
    nextStep: provider?.nextStep ?? 'approve',
    createdAt: method.createdAt.toISOString(),
  }
}
