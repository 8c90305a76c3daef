import type { Page, PageQuery, PostPicture, Suggestion } from '@snp/contract'
import { type Db, dismissals } from '@snp/db'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import { findMemberId, requireOther } from '../members/lookups'
import { isFollowing } from '../members/visibility'
import type { Viewer } from '../platform/callers'
import type { Deps } from '../platform/deps'
import { readRankedPage } from '../platform/ranked-lists'
import { found } from '../platform/refusal'
import { readCards, toCard } from './cards'
import { rankSuggestions } from './ranking'
import { hasAsked } from './ties'

/** A few recent pictures of each author that the viewer may see, by author id. */
export type ReadPictures = (
  db: Db,
  viewer: Viewer,
  authorIds: string[],
) => Promise<Map<string, PostPicture[]>>

function isStillNew(viewerId: string): SQL {
  return sql`not ${isFollowing(viewerId, sql`users.id`)} and not ${hasAsked(viewerId, sql`users.id`)}
    and not exists (select from dismissals where user_id = ${viewerId} and dismissed_id = users.id)`
}

export function readSuggestions(
  deps: Deps,
  userId: string,
  { interestMask, ...page }: PageQuery & { interestMask: number },
  readPictures: ReadPictures,
): Promise<Page<Suggestion>> {
  const { db, clock } = deps
  return readRankedPage(deps, userId, page, {
    rank: (from, listedIds, count) =>
      rankSuggestions(from, userId, { interestMask, listedIds, count }),
    async read(ids) {
      const [cards, picturesById] = await Promise.all([
        readCards(db, userId, ids, isStillNew(userId)),
        readPictures(db, { id: userId, now: clock.now() }, ids),
      ])
      const items = cards.map((row) => ({
        ...toCard(row),
        bio: row.bio,
        pictures: picturesById.get(row.id) ?? [],
      }))
      return { items }
    },
  })
}

export async function dismiss(db: Db, userId: string, dismissedId: string): Promise<void> {
  requireOther(userId, dismissedId)
  found(await findMemberId(db, dismissedId))
  await db.insert(dismissals).values({ userId, dismissedId }).onConflictDoNothing()
}

export async function undoDismissal(db: Db, userId: string, dismissedId: string): Promise<void> {
  await db
    .delete(dismissals)
    .where(and(eq(dismissals.userId, userId), eq(dismissals.dismissedId, dismissedId)))
}
