import type { SealedRecord } from '@snp/contract/support'
import { type Db, erasures, linkedMethods, transactions, transfers, type UserRow } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import type { Commit } from '../platform/commit'
import type { Vault } from '../platform/vault'

/**
 * Lists the member's payout accounts, unlinked ones included, since a cheat would unlink his before
 * leaving.
 */
async function readAccounts(
  { tx, vault }: Commit,
  userId: string,
): Promise<SealedRecord['accounts']> {
  const linked = await tx.select().from(linkedMethods).where(eq(linkedMethods.userId, userId))
  const paidOutTo = await tx
    .selectDistinctOn([transfers.accountDigest], {
      accountDigest: transfers.accountDigest,
      sealedAccount: transfers.sealedAccount,
      kind: transactions.methodKind,
      lastDigits: transactions.methodLastDigits,
    })
    .from(transactions)
    .innerJoin(transfers, eq(transfers.transactionId, transactions.id))
    .where(and(eq(transactions.userId, userId), eq(transactions.type, 'withdrawal')))
  const byDigest = new Map(
    [...paidOutTo, ...linked].map((account) => [account.accountDigest, account]),
  )
  const holders = new Map(
    linked.map((method) => [method.accountDigest, vault.open(method.sealedHolderName)]),
  )
  return [...byDigest].map(([digest, { kind, lastDigits, sealedAccount }]) => ({
    kind: kind ?? '',
    number: kind === 'card' ? `··${lastDigits}` : vault.open(sealedAccount),
    holderName: holders.get(digest) ?? '',
  }))
}

/** Call it before the member's row is emptied. */
export async function sealRecord(commit: Commit, user: UserRow): Promise<string> {
  const { phone, handle, displayName } = user
  const record: SealedRecord = {
    phone,
    handle,
    displayName,
    accounts: await readAccounts(commit, user.id),
  }
  return commit.vault.seal(JSON.stringify(record))
}

/** Null once the member's records are anonymous. */
export async function readSealedRecord(
  db: Db,
  vault: Vault,
  userId: string,
): Promise<SealedRecord | null> {
  const [erasure] = await db.select().from(erasures).where(eq(erasures.userId, userId))
  return erasure?.sealedRecord ? JSON.parse(vault.open(erasure.sealedRecord)) : null
}
