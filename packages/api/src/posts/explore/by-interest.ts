import { type Interest, interestIds, interestTags, toInterestMask } from '@snp/contract'
import { constant, type Db, interestPosts, posts, unseen } from '@snp/db'
import { type SQL, sql } from 'drizzle-orm'
import { day, secondsAfter } from '../../platform/clock'
import { isSuggestible, popularity } from '../feed/ranking'
import { termOfTag } from '../terms'
import { newestOfEach } from './by-terms'

const recentSeconds = 30 * day
/** Where candidates come from. These bound the work, whatever the size of the network. */
const pool = { newest: 300, tagged: 200, liked: 200, likedScanned: 50_000 } as const
/** A tag says what a post is about; its author's interests only suggest it. */
const tagWeight = 3

function tagTermsOf(interests: Interest[]): string[] {
  return interests.flatMap((interest) => interestTags[interest].map(termOfTag))
}

function hasTagOf(interests: Interest[]): SQL {
  return sql`exists (select from post_terms own
    where own.post_id = posts.id and own.term = any(${sql.param(tagTermsOf(interests))}::text[]) offset 0)`
}

function hasAuthorWith(interests: Interest[]): SQL {
  return sql`exists (select from users author
    where author.id = posts.author_id and author.interest_mask & ${toInterestMask(interests)} <> 0 offset 0)`
}

/** For a query of `posts`. */
export function isAbout(interest: Interest): SQL {
  return sql`(${hasAuthorWith([interest])} or ${hasTagOf([interest])})`
}

/** Recent posts about any of these interests, as `(id, author_id, score)`. Likes raise a score, and age lowers it. */
export function postsAbout(interests: Interest[], now: Date): SQL {
  const terms = tagTermsOf(interests)
  const perTag = Math.ceil(pool.tagged / terms.length)
  const since = secondsAfter(now, -recentSeconds).toISOString()
  const hours = sql`greatest(date_part('epoch', ${now.toISOString()}::timestamptz - created_at), 0) / 3600`
  return sql`with candidates as (
      select post_id as id, ${tagWeight}::int as weight from (${newestOfEach(terms, perTag)}) tagged
      union all select id, 1 from (
        select id, author_id from posts where kind = 'post' and status = 'visible' and audience = 'everyone'
        order by created_at desc limit ${constant(pool.newest)}) posts where ${hasAuthorWith(interests)}
      union all (select post_id, 1 from interest_posts
        where interest = any(${unseen(interests, 'text[]')}) order by post_id desc limit ${constant(pool.liked)}))
    select recent.id, author_id, weight * (like_count + 1) / (${hours} + 2) as score
    from (select id, max(weight) as weight from candidates group by id) candidate,
      lateral (select * from posts where id = candidate.id and created_at >= ${since} offset 0) recent`
}

/** Keeps the week's most liked posts of each interest, which in a large network are no longer the newest. */
export function refreshInterestPosts(db: Db, now: Date): Promise<void> {
  const topics = interestIds.map(
    (id) => sql`(${id}, ${toInterestMask([id])}::int, ${sql.param(tagTermsOf([id]))}::text[])`,
  )
  return db.atomically(async (tx) => {
    await tx.delete(interestPosts)
    await tx.rows(sql`
      with liked as materialized (
        select top.id, top.score, author.interest_mask,
          array(select term from post_terms where post_id = top.id and term ^@ '#') as tags
        from (select ${posts.id}, ${posts.authorId}, ${popularity(now)} as score from ${posts}
              where ${isSuggestible(now)} and ${posts.likeCount} > 0
              order by score desc limit ${pool.likedScanned}) top
        join users author on author.id = top.author_id and not author.is_private)
      insert into ${interestPosts} (interest, post_id)
      select topic.id, best.id from (values ${sql.join(topics, sql`, `)}) as topic(id, mask, tags),
        lateral (select id from liked where interest_mask & topic.mask <> 0 or liked.tags && topic.tags
                 order by score desc limit ${pool.liked}) best
      on conflict do nothing`)
  })
}
