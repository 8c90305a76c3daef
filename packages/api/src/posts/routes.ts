import { commentRoutes, type Post, postRoutes } from '@snp/contract'
import { likes } from '@snp/db'
import type { Caller, Viewer } from '../platform/callers'
import type { Api } from '../platform/domain'
import { addComment, deleteComment, readComments } from './comments'
import { setLike } from './likes'
import { readWhoMarked } from './marks'
import { readPost, readPosts, readPostsOfMember } from './read'
import { findVisiblePost } from './visibility'
import { watch } from './watch'
import { createPost, deletePost, editCaption } from './write'

export function registerPosts({ deps, route, onFrame }: Api): void {
  const { db, clock } = deps
  const viewer = ({ id }: { id: string }): Viewer => ({ id, now: clock.now() })

  async function findPost(caller: Caller, id: string): Promise<Post | null> {
    const [post] = await readPosts(db, viewer(caller), [id])
    return post ?? null
  }

  route(postRoutes.create, ({ caller, body }) => createPost(deps, viewer(caller), body))

  route(postRoutes.read, ({ caller, params }) => readPost(db, viewer(caller), params.id))

  route(postRoutes.editCaption, ({ caller, params, body }) =>
    editCaption(deps, viewer(caller), params.id, body.caption),
  )

  route(postRoutes.remove, ({ caller, params }) => deletePost(deps, caller.id, params.id))

  route(postRoutes.ofMember, ({ caller, params, query }) =>
    readPostsOfMember(db, viewer(caller), params.id, query),
  )

  for (const [like, isLiked] of [
    [postRoutes.like, true],
    [postRoutes.unlike, false],
  ] as const) {
    route(like, async ({ caller, params }) => {
      await setLike(deps, viewer(caller), params.id, isLiked)
      return readPost(db, viewer(caller), params.id)
    })
  }

  route(postRoutes.likers, async ({ caller, params, query }) => {
    const { id: postId } = await findVisiblePost(db, viewer(caller), params.id, 'post')
    return readWhoMarked(db, likes, { ...query, postId, viewerId: caller.id }, (person) => person)
  })

  route(commentRoutes.list, ({ caller, params, query }) =>
    readComments(db, viewer(caller), params.id, query),
  )

  route(commentRoutes.add, async ({ caller, params, body }) => ({
    ...(await addComment(deps, viewer(caller), params.id, body)),
    post: await findPost(caller, params.id),
  }))

  route(commentRoutes.remove, async ({ caller, params }) => {
    const { postId, commentCount } = await deleteComment(deps, caller.id, params.id)
    return { commentCount, post: await findPost(caller, postId) }
  })

  onFrame('watch', (call) => watch(db, viewer(call.caller), call))
}
