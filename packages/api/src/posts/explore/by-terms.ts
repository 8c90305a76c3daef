import { unseen } from '@snp/db'
import { type SQL, sql } from 'drizzle-orm'

/** How many of the newest posts with the rarest term are searched, whatever the network's size. */
const scannedPosts = 1_000

/** A planner that saw the limit might sort all of a term's posts. */
function newestWith(term: SQL, count: number, skipped = 0): SQL {
  return sql`select * from post_terms where term = ${term} order by created_at desc, post_id desc
    offset ${skipped} limit ${unseen(count, 'int')}`
}

/** The posts that have all these terms, as `(id, author_id, score)`. The newest scores highest. */
export function postsWithTerms(terms: string[]): SQL {
  // The rarest is the one whose newest posts reach furthest back.
  const rarest =
    terms.length === 1
      ? sql`${terms[0]}`
      : sql`(select wanted from unnest(${sql.param(terms)}::text[]) as wanted order by (
          select created_at from (${newestWith(sql`wanted`, 1, scannedPosts - 1)}) last
        ) nulls first, length(wanted) desc limit 1)`
  const hasEach = terms.map(
    (term) => sql` and (hit.term = ${term} or exists (select from post_terms other
      where (other.term, other.created_at, other.post_id) = (${term}, hit.created_at, hit.post_id) offset 0))`,
  )
  return sql`select post_id as id, author_id, created_at as score
    from (${newestWith(rarest, scannedPosts)}) hit where true${sql.join(hasEach)}`
}

/** The ids of each term's newest posts. */
export function newestOfEach(terms: string[], count: number): SQL {
  return sql`select post_id from unnest(${unseen(terms, 'text[]')}) as wanted,
    lateral (${newestWith(sql`wanted`, count)}) hit`
}
