import type { Page, PageQuery, PeopleList, PersonCard } from '@snp/contract'
import { type Db, users } from '@snp/db'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import { isSelfOrVisibleTo, isVisibleTo } from '../members/visibility'
import { isPast, toPage } from '../platform/paging'
import { found } from '../platform/refusal'
import { type CardRow, cardFields, isFriendOf, toCard } from './cards'
import { startsWith, termsOf } from './search-terms'

/** With more matches than this in the whole network, walking the list finds a page sooner. */
const fewMatches = 2_000

export interface ListSearch extends PageQuery {
  ownerId: string
  list: PeopleList
  /** From `toSearchText`; empty for the whole list. */
  text: string
}

async function countMatches(db: Db, text: string): Promise<number> {
  const [row] = await db.rows<{ count: number }>(sql`select count(*)::int from (
    select from search_terms where ${startsWith(sql`term`, text)} order by term limit ${fewMatches}) few`)
  return row?.count ?? 0
}

/** The list's members as `(id, since)`, found from whichever side is smaller. */
async function selectMembers(
  db: Db,
  viewerId: string,
  { ownerId, list, text }: ListSearch,
): Promise<SQL> {
  const [owner, other] =
    list === 'followers'
      ? [sql`f.followee_id`, sql`f.follower_id`]
      : [sql`f.follower_id`, sql`f.followee_id`]
  const members = sql`select ${other} as id, f.created_at as since from follows f where ${and(
    sql`${owner} = ${ownerId}`,
    list.endsWith('friends') ? sql`f.is_mutual` : undefined,
    list === 'mutual-friends' ? isFriendOf(viewerId, other) : undefined,
  )}`
  if (!text) return members
  if ((await countMatches(db, text)) === fewMatches) {
    return sql`${members} and exists (select from ${termsOf(other)} own where term ^@ ${text})`
  }
  return sql`select member.* from (
    select distinct user_id from search_terms where ${startsWith(sql`term`, text)}) hit,
    lateral (${members} and ${other} = hit.user_id offset 0) member`
}

/** Newest first. */
export async function readPeopleList(
  db: Db,
  viewerId: string,
  search: ListSearch,
): Promise<Page<PersonCard>> {
  const { ownerId, cursor, limit } = search
  const [[owner], members] = await Promise.all([
    db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, ownerId), isSelfOrVisibleTo(viewerId))),
    selectMembers(db, viewerId, search),
  ])
  found(owner)
  // "offset 0" leaves the costlier check of visibility to rows that passed the list's own filters.
  const rows = await db.rows<CardRow & { since: string }>(sql`
    select to_json(page.since) as since, ${cardFields(viewerId)}
    from (
      select * from (
        select * from (${members}) member
        where ${isPast(cursor, sql`since`, sql`id`) ?? sql`true`}
        order by since desc, id desc offset 0) member
      where exists (select from users where users.id = member.id and ${isVisibleTo(viewerId)} offset 0)
      order by since desc, id desc limit ${limit + 1}) page
    join users on users.id = page.id order by page.since desc, page.id desc`)
  return toPage(rows, limit, (row) => [row.since, row.id], toCard)
}
