import { constant, unseen } from '@snp/db'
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
        order by created_at desc, id desc limit ${constant(scannedPosts)}) posts
      where ${maySee(viewer)}
        and exists (select from media where owner_id = posts.id and placeholder is not null offset 0)
      order by created_at desc, id desc limit ${constant(picturesPerAuthor)}) shown
    where users.id = any(${unseen(authorIds, 'uuid[]')})
    order by shown.created_at desc, shown.id desc`)
  const mediaByPost = await readMediaOf(
    db,
    'post',
    rows.map(({ postId }) => postId),
  )
  return new Map(
    authorIds.map((id) => {
      const albums = rows
        .filter(({ authorId }) => authorId === id)
        .map(({ postId }) => (mediaByPost.get(postId) ?? []).map((media) => ({ postId, media })))
      // One from each post, and then the rest of an album for someone who has few posts.
      const pictures = [
        ...albums.flatMap((all) => all.slice(0, 1)),
        ...albums.flatMap((all) => all.slice(1)),
      ]
      return [id, pictures.slice(0, picturesPerAuthor)]
    }),
  )
}
