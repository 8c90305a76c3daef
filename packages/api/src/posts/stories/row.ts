import { idSchema, type Page, type PageQuery, postLimits, type StoryGroup } from '@snp/contract'
import { type Db, posts, storyViews, users } from '@snp/db'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { hasMuted, isSelfOrVisibleTo } from '../../members/visibility'
import type { Viewer } from '../../platform/callers'
import { hour, secondsAfter } from '../../platform/clock'
import { readCursor, toPage } from '../../platform/paging'
import { readPosts } from '../read'
import { isOpenTo } from '../visibility'

const milliseconds = z.int().min(0).max(1e14)
/** When the first page was read, then the last author's rank, latest story and id. */
const positionSchema = z.tuple([milliseconds, z.int().min(0).max(2), milliseconds, idSchema])

interface AuthorRow {
  authorId: string
  rank: number
  latestMs: number
  stories: { id: string; isSeen: boolean; viewCount: number | null }[]
}

/** Authors are ranked as things stood at the first page, so watching a story moves nobody. */
export async function readStoriesRow(
  db: Db,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<StoryGroup>> {
  const [asOfMs = viewer.now.getTime(), ...after] = readCursor(positionSchema, cursor) ?? []
  const asOf = new Date(asOfMs).toISOString()
  const since = secondsAfter(new Date(asOfMs), -postLimits.storyHours * hour).toISOString()
  const isPastCursor = sql`(rank, "latestMs", "authorId") < (${after[0]}, ${after[1]}, ${after[2]})`

  const authors = await db.rows<AuthorRow>(sql`select * from (
    select story.author_id as "authorId",
      case when story.author_id = ${viewer.id} then 2
        when bool_and(coalesce(seen.created_at <= ${asOf}, false)) then 0 else 1 end as rank,
      round(date_part('epoch', max(story.created_at)) * 1000) as "latestMs",
      json_agg(json_build_object('id', story.id,
        'isSeen', seen.user_id is not null or story.author_id = ${viewer.id},
        'viewCount', case when story.author_id = ${viewer.id} then
          (select count(*) from ${storyViews} join ${users} on ${users.id} = ${storyViews.userId}
           where ${storyViews.postId} = story.id and ${isSelfOrVisibleTo(viewer.id)}) end)
        order by story.created_at, story.id) as stories
    from (select followee_id as id from follows where follower_id = ${viewer.id}
            and not ${hasMuted(viewer.id, sql`followee_id`, 'story')}
          union all select ${viewer.id}) author
    cross join lateral (select ${posts.id}, ${posts.authorId}, ${posts.createdAt} from ${posts}
      where ${posts.authorId} = author.id and ${posts.kind} = 'story'
        and ${posts.createdAt} between ${since} and ${asOf} and ${isOpenTo(viewer)}
      offset 0) story
    left join ${storyViews} seen on seen.user_id = ${viewer.id} and seen.post_id = story.id
    group by story.author_id) authors
    where ${after.length > 0 ? isPastCursor : sql`true`}
    order by rank desc, "latestMs" desc, "authorId" desc limit ${limit + 1}`)

  const page = toPage(
    authors,
    limit,
    ({ rank, latestMs, authorId }) => [asOfMs, rank, latestMs, authorId],
    ({ stories }) => stories,
  )
  // This applies the whole rule, so a suspended author's stories drop out here.
  const ids = page.items.flat().map(({ id }) => id)
  const byId = new Map((await readPosts(db, viewer, ids)).map((post) => [post.id, post]))
  const items = page.items.flatMap((marks) => {
    const stories = marks.flatMap((mark) => {
      const post = byId.get(mark.id)
      return post ? { ...post, ...mark } : []
    })
    return stories[0] ? { author: stories[0].author, stories } : []
  })
  return { ...page, items }
}
