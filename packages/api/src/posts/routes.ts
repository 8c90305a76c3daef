import { commentRoutes, type Post, postRoutes } from '@snp/contract'
import { likes } from '@snp/db'
import type { Caller, Viewer } from '../platform/callers'
import type { Api } from '../platform/domain'
import { readAnswers, readThreadOf, readThreads } from './comment-threads'
import { addComment, deleteComment } from './comments'
import { setLike } from './likes'
import { readWhoMarked } from './marks'
import { readPost, readPosts, readPostsOfMember } from './read'
import { readSaved, setSaved } from './saved'
import { findVisiblePost } from './visibility'
import { watch } from './watch'
import { createPost, deletePost, editPost } from './write'

export function registerPosts({ deps, route, onFrame }: Api): void {
  const { db, clock } = deps
  const viewer = ({ id }: { id: string }): Viewer => ({ id, now: clock.now() })

  route(postRoutes.create, ({ caller, body }) => createPost(deps, viewer(caller), body))

  route(postRoutes.read, ({ caller, params }) => readPost(db, viewer(caller), params.id))

  for (const edit of [postRoutes.edit, postRoutes.editCaption]) {
    route(edit, ({ caller, params, body }) => editPost(deps, viewer(caller), params.id, body))
  }

  route(postRoutes.remove, ({ caller, params }) => deletePost(deps, caller.id, params.id))

  route(postRoutes.ofMember, ({ caller, params, query }) =>
    readPostsOfMember(db, viewer(caller), params.id, query),
  )

  for (const [toggle, set, isOn] of [
    [postRoutes.like, setLike, true],
    [postRoutes.unlike, setLike, false],
    [postRoutes.save, setSaved, true],
    [postRoutes.unsave, setSaved, false],
  ] as const) {
    route(toggle, async ({ caller, params }) => {
      await set(deps, viewer(caller), params.id, isOn)
      return readPost(db, viewer(caller), params.id)
    })
  }

  route(postRoutes.saved, ({ caller, query }) => readSaved(db, viewer(caller), query))

  route(postRoutes.likers, async ({ caller, params, query }) => {
    const { id: postId } = await findVisiblePost(db, viewer(caller), params.id, 'post')
    return readWhoMarked(db, likes, { ...query, postId, viewerId: caller.id }, (person) => person)
  })

  route(commentRoutes.list, ({ caller, params, query }) =>
    readThreads(db, viewer(caller), params.id, query),
  )

  route(commentRoutes.thread, ({ caller, params }) => readThreadOf(db, viewer(caller), params.id))

  route(commentRoutes.answers, ({ caller, params, query }) =>
    readAnswers(db, viewer(caller), params.id, query),
  )

  /**
   * Adds the post, with the comment count that this member sees. It is null if she can no longer
   * see it.
   */
  async function withPost<Reply extends { postId: string; commentCount: number }>(
    caller: Caller,
    reply: Reply,
  ): Promise<Reply & { post: Post | null }> {
    const [post = null] = await readPosts(db, viewer(caller), [reply.postId])
    return { ...reply, post, commentCount: post?.commentCount ?? reply.commentCount }
  }

  route(commentRoutes.add, async ({ caller, params, body }) =>
    withPost(caller, await addComment(deps, viewer(caller), params.id, body)),
  )

  route(commentRoutes.remove, async ({ caller, params }) =>
    withPost(caller, await deleteComment(deps, caller.id, params.id)),
  )

  onFrame('watch', (call) => watch(db, viewer(call.caller), call))
}
