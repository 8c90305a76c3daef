import { likes, posts } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import { raiseAlert, tellAlertsChanged } from '../alerts/raise'
import { holdMember } from '../members/lookups'
import type { Viewer } from '../platform/callers'
import { inCommit, tellWatchers } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { inTurn } from '../platform/turns'
import { lockVisiblePost } from './visibility'

const maxWaitingForPost = 1_000

function writeLike(deps: Deps, member: Viewer, postId: string, isLiked: boolean): Promise<void> {
  return inCommit(deps, async (commit) => {
    const { tx } = commit
    await holdMember(tx, member.id)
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
    if (changed.length === 0) return

    const likeCount = post.likeCount + (isLiked ? 1 : -1)
    await tx.update(posts).set({ likeCount }).where(eq(posts.id, postId))
    // Tell only the author and the liker, or each like of a popular post would make all its readers
    // reload it.
    tellWatchers(commit, postId, [post.authorId, member.id])
    if (!isLiked) return tellAlertsChanged(commit, post.authorId)
    await raiseAlert(
      { ...commit, now: member.now },
      {
        userId: post.authorId,
        event: 'post.liked',
        refId: postId,
        actorId: member.id,
      },
    )
  })
}

/**
 * Sets a like to the wanted state, so a repeat changes nothing. The likes of one post wait here,
 * since each would otherwise hold a connection while it waited for the post's lock.
 */
export function setLike(
  deps: Deps,
  member: Viewer,
  postId: string,
  isLiked: boolean,
): Promise<void> {
  const queue = { name: `likes of ${postId}`, atOnce: 1, maxLength: maxWaitingForPost }
  return inTurn(queue, () => writeLike(deps, member, postId, isLiked))
}
