import type { Page, PageQuery, Person } from '@snp/contract'
import { blocks, type Db, users } from '@snp/db'
import { and, desc, eq } from 'drizzle-orm'
import { findMemberId, raiseVersions } from '../members/lookups'
import { personColumns, toPerson } from '../members/person'
import { type Commit, tell, tellWatchers } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { isPast, toPage } from '../platform/paging'
import { found } from '../platform/refusal'
import { changePair, type Pair, setRelation } from './pair'

/**
 * Only the blocker is told of the block. To the other member it looks like a deletion or a
 * suspension.
 */
async function announce(pair: Pair, isBlocked: boolean): Promise<void> {
  const { tx, callerId, otherId } = pair
  await raiseVersions(tx, [callerId, otherId])
  tell(pair, callerId, { type: 'block.changed', userId: otherId, isBlocked })
  tellWatchers(pair, callerId, [otherId])
}

/**
 * Passed in by `posts`, which this folder may not import: removes the two members' likes and
 * comments.
 */
export type RemoveBetween = (commit: Commit, one: string, other: string) => Promise<void>

/** Also works on a member who blocked first, so that this block stays if they lift theirs. */
export function block(
  deps: Deps,
  blockerId: string,
  blockedId: string,
  removals: RemoveBetween[],
): Promise<void> {
  return changePair(deps, blockerId, blockedId, async (pair) => {
    const { tx, now } = pair
    found(await findMemberId(tx, blockedId))
    await tx.insert(blocks).values({ blockerId, blockedId, createdAt: now }).onConflictDoNothing()
    await setRelation(pair, { isFollowing: false, followsYou: false })
    for (const remove of removals) await remove(pair, blockerId, blockedId)
    await announce(pair, true)
  })
}

export function unblock(deps: Deps, blockerId: string, blockedId: string): Promise<void> {
  return changePair(deps, blockerId, blockedId, async (pair) => {
    await pair.tx
      .delete(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
    await announce(pair, false)
  })
}

export async function readBlocked(
  db: Db,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Person>> {
  const rows = await db
    .select({ ...personColumns, blockedAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, blockerId), isPast(cursor, blocks.createdAt, blocks.blockedId)))
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(limit + 1)
  return toPage(rows, limit, (row) => [row.blockedAt, row.id], toPerson)
}
