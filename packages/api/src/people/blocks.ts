import type { Page, PageQuery, Person } from '@snp/contract'
import { blocks, type Db, users } from '@snp/db'
import { and, desc, eq } from 'drizzle-orm'
import type { Deps } from '../core/deps'
import { isPast, toPage } from '../core/paging'
import { found } from '../core/refusal'
import { changePair, type Pair, setRelation } from './follows'
import { findMemberId } from './members'
import { personColumns, toPerson } from './person'

function announce({ events, callerId, otherId }: Pair, isBlocked: boolean): void {
  events.push({ memberId: callerId, frame: { type: 'block.changed', userId: otherId, isBlocked } })
}

/** Also works on a member who blocked first, so that lifting theirs does not reopen the door. */
export function block(deps: Deps, blockerId: string, blockedId: string): Promise<void> {
  return changePair(deps, blockerId, blockedId, async (pair) => {
    const { tx, now } = pair
    found(await findMemberId(tx, blockedId))
    await tx.insert(blocks).values({ blockerId, blockedId, createdAt: now }).onConflictDoNothing()
    await setRelation(pair, { isFollowing: false, followsYou: false })
    announce(pair, true)
  })
}

export function unblock(deps: Deps, blockerId: string, blockedId: string): Promise<void> {
  return changePair(deps, blockerId, blockedId, async (pair) => {
    await pair.tx
      .delete(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
    announce(pair, false)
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
