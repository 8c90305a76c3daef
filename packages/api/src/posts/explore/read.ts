import {
  type ExploreQuery,
  fromInterestMask,
  type Interest,
  type Page,
  type Post,
  toTag,
} from '@snp/contract'
import { type Db, unseen } from '@snp/db'
import { and, not, type SQL, sql } from 'drizzle-orm'
import { interestMaskOf } from '../../members/lookups'
import { hasMuted } from '../../members/visibility'
import type { Viewer } from '../../platform/callers'
import type { Deps } from '../../platform/deps'
import { onlyPage } from '../../platform/paging'
import { readRankedPage } from '../../platform/ranked-lists'
import { readPosts } from '../read'
import { termOfTag, termsOfSearch } from '../terms'
import { maySee } from '../visibility'
import { isAbout, postsAbout } from './by-interest'
import { postsWithTerms } from './by-terms'

const maxPerAuthor = 4

/**
 * Ranks every author's best few posts before anyone's next few. Visibility is checked only up to
 * `count`.
 */
async function rank(
  db: Db,
  candidates: SQL,
  isWanted: SQL | undefined,
  listedIds: string[],
  count: number,
): Promise<string[]> {
  const rows = await db.rows<{ id: string }>(sql`
    select id from (
      select id from (${candidates}) candidate
      order by (row_number() over (partition by author_id order by score desc, id desc) - 1) / ${maxPerAuthor},
        score desc, id desc offset 0) ranked
    where id not in (select unnest(${unseen(listedIds, 'uuid[]')}))
      and exists (select from posts join users on users.id = posts.author_id
        where posts.id = ranked.id and ${isWanted} offset 0)
    limit ${unseen(count, 'int')}`)
  return rows.map(({ id }) => id)
}

/** A page ends early rather than take more from one author. Her other posts come on later pages. */
function takeFairly(ids: string[], posts: Post[]): { items: Post[]; used?: number } {
  const excess = posts.findIndex(
    ({ authorId }, index) =>
      posts.slice(0, index).filter((post) => post.authorId === authorId).length === maxPerAuthor,
  )
  const first = posts[excess]
  return first ? { items: posts.slice(0, excess), used: ids.indexOf(first.id) } : { items: posts }
}

async function readOwnInterests(db: Db, id: string): Promise<Interest[]> {
  const [own] = await db.rows<{ mask: number }>(sql`select ${interestMaskOf(id)} as mask`)
  return fromInterestMask(own?.mask ?? 0)
}

/** Undefined when nothing can match: a search of signs alone, or a newcomer with no interests. */
async function selectCandidates(
  db: Db,
  viewer: Viewer,
  { q, tag, interest }: ExploreQuery,
): Promise<SQL | undefined> {
  if (q || tag) {
    const terms = [...new Set(termsOfSearch(q ?? '')), ...(tag ? [termOfTag(toTag(tag))] : [])]
    return terms.length > 0 ? postsWithTerms(terms) : undefined
  }
  const interests = interest ? [interest] : await readOwnInterests(db, viewer.id)
  return interests.length > 0 ? postsAbout(interests, viewer.now) : undefined
}

export async function explore(
  deps: Deps,
  viewer: Viewer,
  query: ExploreQuery,
): Promise<Page<Post>> {
  const { db } = deps
  const { q, tag, interest } = query
  const candidates = await selectCandidates(db, viewer, query)
  if (!candidates) return onlyPage([])
  const isWanted = and(
    maySee(viewer),
    // A muted member's posts are not offered, but a search still finds them.
    q ? undefined : not(hasMuted(viewer.id, sql`users.id`, 'post')),
    interest && (q || tag) ? isAbout(interest) : undefined,
  )
  return readRankedPage(deps, viewer.id, query, {
    rank: (from, listedIds, count) => rank(from, candidates, isWanted, listedIds, count),
    read: async (ids) => takeFairly(ids, await readPosts(db, viewer, ids)),
  })
}
