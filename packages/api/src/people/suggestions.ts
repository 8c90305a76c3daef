import { idSchema, type Page, type PageQuery, type PersonCard } from '@snp/contract'
import { type Db, dismissals, suggestionLists, users } from '@snp/db'
import { and, eq, lt, sql } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { z } from 'zod'
import { findMemberId, requireOther } from '../members/lookups'
import { isFollowing, isVisibleTo } from '../members/visibility'
import { day, secondsAfter } from '../platform/clock'
import type { Deps } from '../platform/deps'
import { readCursor, writeCursor } from '../platform/paging'
import { found, refuse } from '../platform/refusal'
import { type CardRow, cardFields, toCard } from './cards'
import { rankSuggestions } from './ranking'

/** Ranked at a time; the list grows by this much as the member scrolls. */
const batchSize = 120
const maxListLength = 10_000
const listLifeSeconds = day

const positionSchema = z.tuple([idSchema, z.int().min(0).max(maxListLength)])

async function readList(db: Db, userId: string, id: string): Promise<string[]> {
  const [list] = await db
    .select()
    .from(suggestionLists)
    .where(and(eq(suggestionLists.id, id), eq(suggestionLists.userId, userId)))
  if (!list) throw refuse('suggestions_expired')
  return list.ids
}

/** Follows, dismissals and blocks are checked again, since the ranking may be hours old. */
function readCards(db: Db, viewerId: string, ids: string[]): Promise<CardRow[]> {
  return db.rows<CardRow>(sql`
    select ${cardFields(viewerId)}
    from unnest(${sql.param(ids)}::uuid[]) with ordinality as listed(id, place)
    join users on users.id = listed.id
    where ${isVisibleTo(viewerId)} and not ${isFollowing(viewerId, users.id)}
      and not exists (select from dismissals where user_id = ${viewerId} and dismissed_id = users.id)
    order by place`)
}

export async function readSuggestions(
  { db, clock }: Deps,
  userId: string,
  { interestMask, cursor, limit }: PageQuery & { interestMask: number },
): Promise<Page<PersonCard>> {
  const [id, start] = readCursor(positionSchema, cursor) ?? [uuid(), 0]
  const end = start + limit
  const listedIds = cursor ? await readList(db, userId, id) : []
  const wanted = { interestMask, listedIds, count: batchSize }
  const addedIds = listedIds.length > end ? [] : await rankSuggestions(db, userId, wanted)
  const memberIds = [...listedIds, ...addedIds].slice(0, maxListLength)
  const hasMore = memberIds.length > end

  if (hasMore && addedIds.length > 0) {
    await db
      .insert(suggestionLists)
      .values({ id, userId, ids: memberIds, createdAt: clock.now() })
      .onConflictDoUpdate({ target: suggestionLists.id, set: { ids: memberIds } })
  }
  const cards = await readCards(db, userId, memberIds.slice(start, end))
  return { items: cards.map(toCard), nextCursor: hasMore ? writeCursor([id, end]) : null }
}

export async function dismiss(db: Db, userId: string, dismissedId: string): Promise<void> {
  requireOther(userId, dismissedId)
  found(await findMemberId(db, dismissedId))
  await db.insert(dismissals).values({ userId, dismissedId }).onConflictDoNothing()
}

export async function sweepSuggestionLists({ db, clock }: Deps): Promise<void> {
  const oldest = secondsAfter(clock.now(), -listLifeSeconds)
  await db.delete(suggestionLists).where(lt(suggestionLists.createdAt, oldest))
}
