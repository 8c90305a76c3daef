import { postLimits, type StoriesQuery, type Story, storyPageLimits } from '@snp/contract'
import { type Db, posts, recentPosts, storyViews, users } from '@snp/db'
import { type SQL, sql } from 'drizzle-orm'
import { hasMuted, isSelfOrVisibleTo, sharesWith } from '../../members/visibility'
import type { Viewer } from '../../platform/callers'
import { hour, secondsAfter } from '../../platform/clock'
import { isOpenTo } from '../visibility'

/** An author's rank, latest story and id, then a story's time and id. Times are in milliseconds. */
export type Position = [number, number, string, number, string]

export interface StoryMark extends Pick<Story, 'id' | 'isSeen' | 'viewCount'> {
  authorId: string
  storyCount: number
  position: Position
}

function inMs(time: SQL): SQL {
  return sql`round(date_part('epoch', ${time}) * 1000)`
}

function authorsFor(
  viewerId: string,
  authorId: string | undefined,
  since: string | undefined,
): SQL {
  if (authorId) {
    return sql`select id from ${users}
      where id = ${authorId} and ${isSelfOrVisibleTo(viewerId)} and ${sharesWith(viewerId)}`
  }
  return sql`select distinct author_id as id from ${recentPosts}
    where author_id = any(array(select followee_id from follows where follower_id = ${viewerId}))
      and is_story and created_at >= ${since} and not ${hasMuted(viewerId, sql`author_id`, 'story')}
    union all select ${viewerId}`
}

/**
 * The stories that follow a position, one more than a page holds. Authors are ranked as things
 * stood at `asOf`, so watching a story moves nobody. Ranking one reads her latest story and her
 * first unseen one, and only the authors of the page are read further.
 */
export function readMarks(
  db: Db,
  viewer: Viewer,
  { authorId, perAuthor, limit }: StoriesQuery,
  asOf: Date,
  after: Position | undefined,
): Promise<StoryMark[]> {
  const [from, to] = [secondsAfter(asOf, -postLimits.storyHours * hour), asOf].map((time) =>
    time.toISOString(),
  )
  const herStories = sql`${posts} where ${posts.authorId} = author.id and ${posts.kind} = 'story'
    and ${posts.createdAt} between ${from} and ${to} and ${isOpenTo(viewer)}`
  const seenAt = (storyId: SQL): SQL =>
    sql`(select created_at from ${storyViews} seen where seen.user_id = ${viewer.id} and seen.post_id = ${storyId})`
  const isAuthorLeft = after
    ? sql`(rank, latest_ms, id) ${sql.raw(perAuthor ? '<' : '<=')} (${after[0]}, ${after[1]}, ${after[2]})`
    : sql`true`
  const isStoryLeft = after
    ? sql`(author.id <> ${after[2]}
        or (${posts.createdAt}, ${posts.id}) > (${new Date(after[3]).toISOString()}, ${after[4]}))`
    : sql`true`
  const start = perAuthor
    ? sql`coalesce(case when story_count > ${perAuthor} then author.unseen_at end, ${from})`
    : from
  const inOrder = sql`rank desc, latest_ms desc, "authorId" desc, created_at, id`

  return db.rows<StoryMark>(sql`
    with ranked as (
      select author.id, unseen.created_at as unseen_at, ${inMs(sql`latest.created_at`)} as latest_ms,
        case when author.id = ${viewer.id} then 2 when unseen.created_at is null then 0 else 1 end as rank
      from (${authorsFor(viewer.id, authorId, from)}) author
      cross join lateral (select created_at from ${herStories} order by created_at desc limit 1) latest
      left join lateral (select created_at from ${herStories}
        and author.id <> ${viewer.id} and latest.created_at is not null
        and coalesce(${seenAt(sql`${posts.id}`)} > ${to}, true) order by created_at limit 1) unseen on true),
    listed as materialized (
      select *, (select count(*)::int from ${herStories}) as story_count
      from (select * from ranked where ${isAuthorLeft}
        order by rank desc, latest_ms desc, id desc limit ${limit + 2}) author)
    select id, "authorId", story_count as "storyCount",
      json_build_array(rank, latest_ms, "authorId", ${inMs(sql`created_at`)}, id) as position,
      "authorId" = ${viewer.id} or ${seenAt(sql`story.id`)} is not null as "isSeen",
      case when "authorId" = ${viewer.id} then
        (select count(*)::int from ${storyViews} join ${users} on ${users.id} = ${storyViews.userId}
         where ${storyViews.postId} = story.id and ${isSelfOrVisibleTo(viewer.id)}) end as "viewCount"
    from (select story.*, author.id as "authorId", rank, latest_ms, story_count
      from listed author, lateral (select id, created_at from ${herStories}
        and ${posts.createdAt} >= ${start} and ${isStoryLeft}
        order by created_at, id limit ${perAuthor ?? storyPageLimits.stories + 1}) story
      order by ${inOrder} limit ${storyPageLimits.stories + 1}) story
    order by ${inOrder}`)
}
