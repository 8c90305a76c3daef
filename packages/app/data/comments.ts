import { commentRoutes, type NewComment, type PostComment } from '@snp/contract'
import { call, isRefusedWith } from '../services/http'
import { type List, useList } from './core/lists'
import { type Entry, showInList } from './core/overlays'
import { askAbout, markGone } from './core/presence'
import { markStale } from './core/stale'
import { acceptMember } from './members'
import { acceptPost } from './posts'

/** A comment never changes, so its list holds it. */
export type CommentEntry = Entry & Omit<PostComment, 'author'>

function keyOf(postId: string): string[] {
  return ['posts', 'about', postId, 'comments']
}

function acceptComment({ author, ...comment }: PostComment): CommentEntry {
  return { ...comment, needs: [comment.id, acceptMember(author).id] }
}

export function useComments(id: string): List<CommentEntry> {
  return useList({
    key: keyOf(id),
    read: (cursor) =>
      askAbout(id, () => call(commentRoutes.list, { params: { id }, query: { cursor } })),
    accept: acceptComment,
    freshMs: 0,
  })
}

export async function addComment(id: string, body: NewComment): Promise<void> {
  const { post, commentCount, ...comment } = await askAbout(id, () =>
    call(commentRoutes.add, { params: { id }, body }),
  )
  if (post) acceptPost(post)
  showInList(keyOf(id), acceptComment(comment))
  void markStale(keyOf(id))
}

export async function deleteComment({ id, postId }: CommentEntry): Promise<void> {
  try {
    const { post } = await call(commentRoutes.remove, { params: { id } })
    if (post) acceptPost(post)
  } catch (error) {
    if (!isRefusedWith(error, 'not_found')) throw error
    void markStale(['posts', 'one', postId])
  }
  markGone(id)
}
