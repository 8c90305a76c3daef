import { alertCatalog, alertEvents, toExcerpt } from '@snp/contract'
import { alerts, type Db } from '@snp/db'
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm'
import type { AlertDetails, AlertSubject } from '../alerts/subjects'
import { readMediaOf } from '../media'
import { type PersonRow, toPerson } from '../members/person'
import { isVisibleTo } from '../members/visibility'
import { maySeePostWithId } from './visibility'

interface DetailsRow {
  id: string
  postId: string
  words: string
  liker: PersonRow | null
  otherCount: number
}

function latestLiker(viewerId: string, postId: SQLWrapper): SQL {
  return sql`(select liker.* from (
      select user_id from likes where post_id = ${postId} and user_id <> ${viewerId}
      order by created_at desc offset 0) mark,
    lateral (select id, handle, display_name as "displayName", avatar_key as "avatarKey", version
      from users where id = mark.user_id and ${isVisibleTo(viewerId)} offset 0) liker limit 1)`
}

function selectDetails(db: Db, viewerId: string, alertIds: string[]): Promise<DetailsRow[]> {
  return db.rows<DetailsRow>(sql`
    select alert.id, posts.id as "postId",
      coalesce((select text from comments where id = alert.comment_id), posts.caption) as words,
      case when event = 'post.liked' then
        (select to_json(liker) from ${latestLiker(viewerId, sql`posts.id`)} liker) end as liker,
      like_count - 1 - exists (select from likes where user_id = ${viewerId} and post_id = posts.id)::int
        as "otherCount"
    from ${alerts} alert join posts on posts.id = alert.ref_id
    where alert.user_id = ${viewerId} and alert.id = any(${sql.param(alertIds)}::uuid[])`)
}

/** An alert that opens a post lasts as long as the post, comment or like, and shows a little of it. */
export const postAlerts: AlertSubject = {
  events: alertEvents.filter((event) => alertCatalog[event].path.startsWith('posts/{id}')),

  isTrue: (viewer) => sql`(${maySeePostWithId(viewer, alerts.refId)} and case
    when ${alerts.event} = 'post.liked' then exists ${latestLiker(viewer.id, alerts.refId)}
    when ${alerts.event} = 'post.mentioned' then exists (
      select from posts, jsonb_each_text(mentioned) where id = ${alerts.refId} and value = ${viewer.id})
    when ${alerts.commentId} is not null then
      exists (select from comments where id = ${alerts.commentId} and status = 'visible' offset 0)
    else ${alerts.event} <> 'post.commented' end)`,

  async readDetails(db, viewer, rows) {
    const [details, mediaByPost] = await Promise.all([
      selectDetails(
        db,
        viewer.id,
        rows.map(({ id }) => id),
      ),
      readMediaOf(
        db,
        'post',
        rows.map(({ refId }) => refId),
      ),
    ])
    return new Map(
      details.map(({ id, postId, words, liker, otherCount }): [string, AlertDetails] => [
        id,
        {
          picture: mediaByPost.get(postId)?.[0],
          excerpt: toExcerpt(words),
          ...(liker && { actor: toPerson(liker), otherCount }),
        },
      ]),
    )
  },
}
