import type { Page, PageQuery, Split } from '@snp/contract'
import { moneyRequests, splits, users } from '@snp/db'
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm'
import { personColumns } from '../../members/person'
import type { Deps } from '../../platform/deps'
import { isPast, toPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import { toMoneyRequest } from '../requests/view'

/** A share is never left out, whatever becomes of its payer, so that the bill still adds up. */
async function selectSplits(
  { db, clock, vault }: Deps,
  requesterId: string,
  which: SQL | undefined,
  limit: number,
): Promise<Split[]> {
  const bills = await db
    .select()
    .from(splits)
    .where(and(eq(splits.requesterId, requesterId), which))
    .orderBy(desc(splits.createdAt), desc(splits.id))
    .limit(limit)
  const ids = bills.map(({ id }) => id)
  const shares = await db
    .select({ row: moneyRequests, payer: personColumns })
    .from(moneyRequests)
    .innerJoin(users, eq(users.id, moneyRequests.payerId))
    .where(inArray(moneyRequests.splitId, ids))
    .orderBy(moneyRequests.id)
  return bills.map(({ id, amount, ownShare, sealedNote, createdAt }) => ({
    id,
    amount,
    ownShare,
    note: sealedNote && vault.open(sealedNote),
    requests: shares
      .filter(({ row }) => row.splitId === id)
      .map(({ row, payer }) => toMoneyRequest(vault, clock.now(), row, payer)),
    createdAt: createdAt.toISOString(),
  }))
}

export async function readSplit(deps: Deps, requesterId: string, id: string): Promise<Split> {
  const [split] = await selectSplits(deps, requesterId, eq(splits.id, id), 1)
  return found(split)
}

export async function listSplits(
  deps: Deps,
  requesterId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Split>> {
  const which = isPast(cursor, splits.createdAt, splits.id)
  return toPage(
    await selectSplits(deps, requesterId, which, limit + 1),
    limit,
    ({ createdAt, id }) => [createdAt, id],
    (split) => split,
  )
}
