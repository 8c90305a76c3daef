import type { LikeState } from '@snp/contract'
import { likes, posts } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import type { Deps } from '../core/deps'
import { raiseAlert } from '../notifications/raise'
import { lockVisiblePost, type Viewer } from './visibility'

/** Sets a like to the wanted state, so a repeat changes nothing. */
export async function setLike(
  { db, live }: Deps,
  member: Viewer,
  postId: string,
  isLiked: boolean,
): Promise<LikeState> {
  const { likeCount, events } = await db.atomically(async (tx) => {
    const post = await lockVisiblePost(tx, member, postId)
    const changed = isLiked
      ? await tx
          .insert(likes)
          .values({ postId, userId: member.id, createdAt: member.now })
          .onConflictDoNothing()
          .returning()
      : await tx
          .delete(likes)
          .where(and(eq(likes.postId, postId), eq(likes.userId, member.id)))
          .returning()
    if (changed.length === 0) return { likeCount: post.likeCount, events: [] }

    const likeCount = post.likeCount + (isLiked ? 1 : -1)
    await tx.update(posts).set({ likeCount }).where(eq(posts.id, postId))
    if (!isLiked) return { likeCount, events: [] }
    const events = await raiseAlert(tx, member.now, {
      userId: post.authorId,
      event: 'post.liked',
      refId: postId,
      actorId: member.id,
      onceKey: `like ${postId} ${member.id}`,
    })
    return { likeCount, events }
  })
  live.publish(events)
  return { likeCount, isLiked }
}
