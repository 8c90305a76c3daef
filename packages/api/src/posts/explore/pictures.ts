import type { PostPicture } from '@snp/contract'
import { sql } from 'drizzle-orm'
import { readMediaOf } from '../../media'
import type { ReadPictures } from '../../people/suggestions'
import { maySee } from '../visibility'

const picturesPerAuthor = 3
/** Of an author who posts mostly words, no more than this many posts are looked at. */
const scannedPosts = 20

export const readRecentPictures: ReadPictures = async (db, viewer, authorIds) => {
  const rows = await db.rows<{ postId: string; authorId: string }>(sql`
    select shown.id as "postId", users.id as "authorId" from users, lateral (
      select id, created_at from (
        select * from posts where author_id = users.id and kind = 'post'
        order by created_at desc, id desc limit ${scannedPosts}) posts
      where ${maySee(viewer)}
        and exists (select from media where owner_id = posts.id and placeholder is not null offset 0)
      order by created_at desc, id desc limit ${picturesPerAuthor}) shown
    where users.id = any(${sql.param(authorIds)}::uuid[])
    order by shown.created_at desc, shown.id desc`)
  const mediaByPost = await readMediaOf(
    db,
    'post',
    rows.map(({ postId }) => postId),
  )
  const byAuthor = new Map<string, PostPicture[]>(authorIds.map((id) => [id, []]))
  for (const { postId, authorId } of rows) {
    const [media] = mediaByPost.get(postId) ?? []
    if (media) byAuthor.get(authorId)?.push({ postId, media })
  }
  return byAuthor
}
