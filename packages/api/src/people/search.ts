import { idSchema, type Page, type PageQuery, type Suggestion } from '@snp/contract'
import { constant, type Db, unseen } from '@snp/db'
import { type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'
import { isVisibleTo } from '../members/visibility'
import type { Deps } from '../platform/deps'
import { onlyPage, readCursor, toPage } from '../platform/paging'
import { onReplica } from '../platform/replica'
import { readCards, toCard } from './cards'
import {
  correctionsOf,
  hasWords,
  type NameQuery,
  startsWith,
  termsOf,
  wordCandidates,
} from './search-terms'

/** Only so many of the viewer's newest follows are lifted above other matches. */
const closeFollows = 300
/** A typo shows the first few matches of each thing that it may stand for. */
const matchesPerCorrection = 50
const maxWordCandidates = 1_000

const tiers = { handle: 0, followed: 1, followedByWords: 2, match: 3, byWords: 4, typo: 5 } as const

const positionSchema = z.tuple([
  z.int().min(0).max(tiers.typo),
  z.string().regex(/^[^\0]*$/),
  idSchema,
])
type Position = z.infer<typeof positionSchema>

const start: Position = [-1, '', '00000000-0000-0000-0000-000000000000']

interface Hit {
  tier: number
  term: string
  id: string
}

export interface Search extends PageQuery {
  name: NameQuery
  /** Members must have one of these interests. */
  interestMask: number
}

/**
 * The exact handle, then people followed, then other matches, then matches with one typo. Each
 * tier walks the index of terms in order and stops at a page, however many members match.
 */
function findHits(
  db: Db,
  viewerId: string,
  { name, interestMask, cursor, limit }: Search,
): Promise<Hit[]> {
  const { text } = name
  const maxHits = unseen(limit + 1, 'int')
  const [afterTier, afterTerm, afterId] = readCursor(positionSchema, cursor) ?? start
  // Behind a subquery, so that the planner does not spend its time estimating each one.
  const corrections = sql`(select texts from corrections)::text[]`

  /** One tier's next rows among `terms`. A member stands at the first of their terms to match. */
  function readTier(tier: number, terms: SQL, outranks: SQL, isWanted = sql`true`): SQL {
    const isResumed = tier === afterTier
    // These tiers have no term. Sorting by it would make PostgreSQL test every candidate first.
    const hasTerm = tier !== tiers.byWords && tier !== tiers.followedByWords
    return sql`select ${tier}::int as tier, hit.term, hit.user_id from ${terms} hit
      where ${tier >= afterTier}
        ${isResumed ? sql`and (hit.term, hit.user_id) > (${afterTerm}, ${afterId})` : sql``}
        and not exists (select from ${termsOf(sql`hit.user_id`)} own where ${outranks})
        and exists (select from users where users.id = hit.user_id and ${isVisibleTo(viewerId)}
          and users.interest_mask & ${interestMask} <> 0 and ${isWanted}
          and (users.handle = ${text}) = ${tier === tiers.handle} offset 0)
      order by ${hasTerm ? sql`hit.term,` : sql``} hit.user_id limit ${maxHits}`
  }

  /** Those of `ids` whose name has the words, though none of their terms starts with the text. */
  function orByWords(tier: number, ids: SQL): SQL {
    if (name.words.length === 0) return sql``
    const terms = sql`(select distinct '' collate "C" as term, id as user_id from ${ids} order by id offset 0)`
    return sql`union all (${readTier(tier, terms, sql`own.term ^@ ${text}`, hasWords(name))})`
  }

  const isEarlierMatch = sql`own.term ^@ ${text} and own.term < hit.term`
  const matching = startsWith(sql`term`, unseen(text, 'text'))
  const byHandle = sql`(select handle collate "C" as term, id as user_id from users where handle = ${text})`
  const followed = sql`(select term, user_id from close, lateral ${termsOf(sql`close.id`)} terms
    where ${matching})`
  const others = sql`(select * from search_terms
    where ${matching} and user_id not in (select id from close))`
  const worded = sql`unnest(${wordCandidates(name, maxWordCandidates)}) as id
    where id not in (select id from close) and (select count(*) from direct) <= ${limit}`
  const nearly = sql`(select terms.* from unnest(${corrections}) as correction, lateral (
    select * from search_terms where ${startsWith(sql`term`, sql`correction`)}
      and not term ^@ ${text} order by term, user_id limit ${constant(matchesPerCorrection)}) terms
    where (select count(*) from exact) <= ${limit} order by term, user_id offset 0)`

  return db.rows<Hit>(sql`
    with corrections as materialized (select ${sql.param(correctionsOf(text))}::text[] as texts),
    close as (select followee_id as id from follows where follower_id = ${viewerId}
                   order by created_at desc limit ${constant(closeFollows)}),
    direct as (
      (${readTier(tiers.handle, byHandle, sql`false`)})
      union all (${readTier(tiers.followed, followed, isEarlierMatch)})
      ${orByWords(tiers.followedByWords, sql`close`)}
      union all (${readTier(tiers.match, others, isEarlierMatch)})),
    exact as (select * from direct ${orByWords(tiers.byWords, worded)}),
    page as (
      select * from exact union all (${readTier(
        tiers.typo,
        nearly,
        sql`own.term ^@ ${text} or (own.term < hit.term and own.term ^@ any(${corrections}))`,
        sql`not ${hasWords(name)}`,
      )})
      order by tier, term, user_id limit ${maxHits})
    select tier, term, user_id as id from page order by tier, term, user_id`)
}

export async function searchPeople(
  deps: Deps,
  viewerId: string,
  search: Search,
): Promise<Page<Suggestion>> {
  if (!search.name.text) return onlyPage([])
  const { items: ids, nextCursor } = toPage(
    await onReplica(deps, (db) => findHits(db, viewerId, search)),
    search.limit,
    (hit) => [hit.tier, hit.term, hit.id],
    (hit) => hit.id,
  )
  const rows = await readCards(deps.db, viewerId, ids)
  return { items: rows.map((row) => ({ ...toCard(row), bio: row.bio, pictures: [] })), nextCursor }
}
