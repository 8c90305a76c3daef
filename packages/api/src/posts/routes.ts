import { commentRoutes, postRoutes } from '@snp/contract'
import { likes } from '@snp/db'
import type { Viewer } from '../platform/callers'
import type { Api } from '../platform/domain'
import { addComment, deleteComment, readComments } from './comments'
import { setLike } from './likes'
import { readWhoMarked } from './marks'
import { readPost, readPostsOfMember } from './read'
import { findVisiblePost } from './visibility'
import { createPost, deletePost, editCaption } from './write'

export function registerPosts({ deps, route }: Api): void {
  const { db, clock } = deps
  const viewer = ({ id }: { id: string }): Viewer => ({ id, now: clock.now() })

  route(postRoutes.create, ({ caller, body }) => createPost(deps, viewer(caller), body))

  route(postRoutes.read, ({ caller, params }) => readPost(db, viewer(caller), params.id))

  route(postRoutes.editCaption, ({ caller, params, body }) =>
    editCaption(db, viewer(caller), params.id, body.caption),
  )

  route(postRoutes.remove, ({ caller, params }) => deletePost(db, caller.id, params.id))

  route(postRoutes.ofMember, ({ caller, params, query }) =>
    readPostsOfMember(db, viewer(caller), params.id, query),
  )

  route(postRoutes.like, ({ caller, params }) => setLike(deps, viewer(caller), params.id, true))

  route(postRoutes.unlike, ({ caller, params }) => setLike(deps, viewer(caller), params.id, false))

  route(postRoutes.likers, async ({ caller, params, query }) => {
    const { id: postId } = await findVisiblePost(db, viewer(caller), params.id, 'post')
    return readWhoMarked(db, likes, { ...query, postId, viewerId: caller.id }, (person) => person)
  })

  route(commentRoutes.list, ({ caller, params, query }) =>
    readComments(db, viewer(caller), params.id, query),
  )

  route(commentRoutes.add, ({ caller, params, body }) =>
    addComment(deps, viewer(caller), params.id, body),
  )

  route(commentRoutes.remove, async ({ caller, params }) => ({
    commentCount: await deleteComment(db, caller.id, params.id),
  }))
}
