import type { MethodKind } from '@snp/contract'
import {
  type Db,
  type LinkedMethodRow,
  linkedMethods,
  type MethodDraftRow,
  methodDrafts,
} from '@snp/db'
import { and, eq, gt, lte } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { hour, secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { found, refuse } from '../../platform/refusal'
import { requireOpenAccount } from '../ledger/limits'
import { writeBooks } from '../ledger/write'
import { findMethod, readMethods, requireRoomForMethod } from './store'

const draftLifeSeconds = hour

export interface DraftKey {
  id: string
  userId: string
}

export type Account = Pick<LinkedMethodRow, 'lastDigits' | 'isVerified'> &
  Partial<Pick<LinkedMethodRow, 'cardProviderId' | 'cardBrand'>> & {
    /** The number in E.164, or the card's token. */
    account: string
    holderName: string
  }

export async function saveDraft(
  { db, vault, clock }: Deps,
  key: DraftKey,
  kind: MethodKind,
  facts: object,
): Promise<void> {
  await db.insert(methodDrafts).values({
    ...key,
    kind,
    sealedFacts: vault.seal(JSON.stringify(facts)),
    expiresAt: secondsAfter(clock.now(), draftLifeSeconds),
  })
}

export async function findDraft(
  db: Db,
  now: Date,
  { id, userId }: DraftKey,
): Promise<MethodDraftRow | undefined> {
  const [draft] = await db
    .select()
    .from(methodDrafts)
    .where(
      and(
        eq(methodDrafts.id, id),
        eq(methodDrafts.userId, userId),
        gt(methodDrafts.expiresAt, now),
      ),
    )
  return draft
}

/** Turns a draft into a method. An account that is already linked gives the method it has. */
export function confirmDraft(deps: Deps, key: DraftKey, facts: Account): Promise<LinkedMethodRow> {
  const { userId } = key
  const { account, holderName, ...shown } = facts
  // The wallet's lock keeps the count exact, and keeps a deleted account from gaining a method.
  return writeBooks(deps, [userId], async (books) => {
    const { tx, vault, now } = books
    requireOpenAccount(books, userId)
    const draft = await findDraft(tx, now, key)
    if (!draft) throw refuse('lookup_expired')
    if (draft.methodId) return found(await findMethod(tx, userId, draft.methodId))

    const accountDigest = vault.digest('account', account)
    const linked = await readMethods(tx, userId)
    requireRoomForMethod(linked.filter((method) => method.accountDigest !== accountDigest))
    const holder = { sealedHolderName: vault.seal(holderName), isVerified: shown.isVerified }
    const [row] = await tx
      .insert(linkedMethods)
      .values({
        ...shown,
        ...holder,
        id: uuid(),
        userId,
        kind: draft.kind,
        sealedAccount: vault.seal(account),
        accountDigest,
        createdAt: now,
      })
      .onConflictDoUpdate({
        target: [linkedMethods.userId, linkedMethods.accountDigest],
        set: holder,
      })
      .returning()
    const method = found(row)
    await tx.update(methodDrafts).set({ methodId: method.id }).where(eq(methodDrafts.id, key.id))
    return method
  })
}

export async function sweepDrafts({ db, clock }: Deps): Promise<void> {
  await db.delete(methodDrafts).where(lte(methodDrafts.expiresAt, clock.now()))
}
