import type { Page, PageQuery, PeopleList, PersonCard } from '@snp/contract'
import { type Db, users } from '@snp/db'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import { isSelfOrVisibleTo, isVisibleTo, sharesWith } from '../members/visibility'
import { isPast, onlyPage, toPage } from '../platform/paging'
import { found } from '../platform/refusal'
import { type CardRow, cardFields, isFriendOf, toCard } from './cards'
import { hasWords, type NameQuery, startsWith, termsOf, wordCandidates } from './search-terms'

/** With more matches than this in the whole network, walking the list finds a page sooner. */
const fewMatches = 2_000
/** A list up to this long is counted row by row. */
const shortList = 200

export interface ListSearch extends PageQuery {
  ownerId: string
  list: PeopleList
  /** Left out for the whole list. */
  name: NameQuery | undefined
}

/** A list's members as `(id, since)`, whether or not the viewer may see them. */
function membersOf(viewerId: string, ownerId: string | SQL, list: PeopleList): SQL {
  const [owner, other] =
    list === 'followers'
      ? [sql`f.followee_id`, sql`f.follower_id`]
      : [sql`f.follower_id`, sql`f.followee_id`]
  return sql`(select ${other} as id, f.created_at as since from follows f where ${and(
    sql`${owner} = ${ownerId}`,
    list.endsWith('friends') ? sql`f.is_mutual` : undefined,
    list === 'mutual-friends' ? isFriendOf(viewerId, other) : undefined,
  )})`
}

/** "offset 0" keeps this a look-up for each member. */
function isListedFor(viewerId: string): SQL {
  return sql`exists (select from users where users.id = member.id and ${isVisibleTo(viewerId)} offset 0)`
}

/**
 * For a query of `users`: how many members the viewer would find in a list. A long list is not
 * walked: those whom she cannot see are looked up in it, and taken from its stored count.
 */
export function countListed(viewerId: string, list: PeopleList, stored: SQL): SQL {
  const members = membersOf(viewerId, sql`users.id`, list)
  return sql`(case when ${stored} <= ${shortList}
    then (select count(*) from ${members} member where ${isListedFor(viewerId)})
    else ${stored} - (select count(*) from (
        select id from users suspended where status = 'suspended'
        union select blocked_id from blocks where blocker_id = ${viewerId}
        union select blocker_id from blocks where blocked_id = ${viewerId}) hidden
      where exists (select from ${members} member where member.id = hidden.id offset 0)) end)::int`
}

/** Those of `members` who match, found from whichever side is smaller. */
async function narrow(db: Db, members: SQL, name: NameQuery): Promise<SQL> {
  const candidates = sql`(array(select user_id from search_terms where ${startsWith(sql`term`, name.text)}
    order by term limit ${fewMatches}) || ${wordCandidates(name, fewMatches)})`
  const [few] = await db.rows(sql`select where cardinality(${candidates}) < ${fewMatches}`)
  const pool = few
    ? sql`(select member.* from (select distinct unnest(${candidates}) as id) hit,
        lateral (select * from ${members} member where member.id = hit.id offset 0) member)`
    : members
  return sql`(select * from ${pool} member
    where exists (select from ${termsOf(sql`member.id`)} own where term ^@ ${name.text})
      ${name.words.length > 0 ? sql`or exists (select from users where id = member.id and ${hasWords(name)} offset 0)` : sql``})`
}

/** Newest first. */
async function readCards(
  db: Db,
  viewerId: string,
  members: SQL,
  { cursor, limit }: PageQuery,
): Promise<Page<PersonCard>> {
  // "offset 0" leaves the costlier check of visibility to rows that passed the list's own filters.
  const rows = await db.rows<CardRow & { since: string }>(sql`
    select to_json(page.since) as since, ${cardFields(viewerId)}
    from (
      select * from (
        select * from ${members} member
        where ${isPast(cursor, sql`since`, sql`id`) ?? sql`true`}
        order by since desc, id desc offset 0) member
      where ${isListedFor(viewerId)}
      order by since desc, id desc limit ${limit + 1}) page
    join users on users.id = page.id order by page.since desc, page.id desc`)
  return toPage(rows, limit, (row) => [row.since, row.id], toCard)
}

export async function readPeopleList(
  db: Db,
  viewerId: string,
  { ownerId, list, name, ...page }: ListSearch,
): Promise<Page<PersonCard>> {
  // Friends in common are the viewer's own, whose lists would show them too.
  const isOpen = list === 'mutual-friends' ? undefined : sharesWith(viewerId)
  const [owner] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, ownerId), isSelfOrVisibleTo(viewerId), isOpen))
  const members = membersOf(viewerId, found(owner).id, list)
  if (name && !name.text) return onlyPage([])
  return readCards(db, viewerId, name ? await narrow(db, members, name) : members, page)
}

export function readFollowRequests(
  db: Db,
  ownerId: string,
  page: PageQuery,
): Promise<Page<PersonCard>> {
  const askers = sql`(select follower_id as id, created_at as since from follow_requests
    where followee_id = ${ownerId})`
  return readCards(db, ownerId, askers, page)
}
