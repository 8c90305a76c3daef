import { commentRoutes, type Page, type Post, type PostComment, postRoutes } from '@snp/contract'
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query'
import { changeLists } from '../../provider/query/change'
import { queryClient } from '../../provider/query/client'
import { byCursor, itemsOf, type Pages } from '../../provider/query/pages'
import { refresh } from '../../provider/query/refresh'
import { call, isRefusedWith } from '../../services/http'
import { notePostChange, readAndNote } from './latest'

export type ListQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>, unknown>>

export const postKeys = {
  one: (id: string) => ['post', id],
  /** The start of the key of every paged list of posts. */
  lists: ['post-lists'],
  ofMember: (id: string) => ['post-lists', 'member', id],
  comments: (id: string) => ['comments', id],
}

const gridPageSize = 18

function findListed(id: string): Post | undefined {
  return queryClient
    .getQueriesData<Pages<Post>>({ queryKey: postKeys.lists })
    .flatMap(([, list]) => itemsOf(list))
    .find((post) => post.id === id)
}

export function unlistPost(id: string): void {
  if (!findListed(id)) return
  changeLists<Post>(postKeys.lists, (posts) => posts.filter((post) => post.id !== id))
}

/** Nothing announces that a post was deleted or closed, so a call about it is where that shows. */
export function unlistIfGone<Reply>(id: string, request: Promise<Reply>): Promise<Reply> {
  return request.catch((error: unknown) => {
    if (isRefusedWith(error, 'not_found')) unlistPost(id)
    throw error
  })
}

/** Opens at once, and offline, with a list's copy. */
export function usePost(id: string): UseQueryResult<Post> {
  return useQuery({
    queryKey: postKeys.one(id),
    queryFn: ({ signal }) =>
      unlistIfGone(id, readAndNote(call(postRoutes.read, { params: { id } }, { signal }))),
    initialData: () => findListed(id),
    staleTime: 0,
  })
}

export function usePostsOf(id: string): ListQuery<Post> {
  return useInfiniteQuery({
    ...byCursor,
    queryKey: postKeys.ofMember(id),
    // A profile opened by `@handle` learns its id first.
    enabled: !id.startsWith('@'),
    queryFn: ({ pageParam: cursor, signal }) =>
      readAndNote(
        call(
          postRoutes.ofMember,
          { params: { id }, query: { cursor, limit: gridPageSize } },
          { signal },
        ),
      ),
  })
}

export function useComments(id: string): ListQuery<PostComment> {
  return useInfiniteQuery({
    ...byCursor,
    queryKey: postKeys.comments(id),
    queryFn: ({ pageParam: cursor, signal }) =>
      call(commentRoutes.list, { params: { id }, query: { cursor } }, { signal }),
    staleTime: 0,
  })
}

export async function addComment(
  id: string,
  body: { text: string; clientId: string },
): Promise<void> {
  const { commentCount, ...added } = await call(commentRoutes.add, { params: { id }, body })
  notePostChange(id, { commentCount })
  changeLists<PostComment>(postKeys.comments(id), (comments, pageIndex) => [
    ...(pageIndex === 0 ? [added] : []),
    ...comments.filter((comment) => comment.id !== added.id),
  ])
  // The list failed to load, and the network is evidently back.
  if (queryClient.getQueryState(postKeys.comments(id))?.error) void refresh(postKeys.comments(id))
}

export async function deleteComment({ id, postId }: PostComment): Promise<void> {
  try {
    notePostChange(postId, await call(commentRoutes.remove, { params: { id } }))
  } catch (error) {
    if (!isRefusedWith(error, 'not_found')) throw error
    void refresh(postKeys.one(postId))
  }
  changeLists<PostComment>(postKeys.comments(postId), (comments) =>
    comments.filter((comment) => comment.id !== id),
  )
}

export async function saveCaption(id: string, body: { caption: string }): Promise<void> {
  const { caption, editedAt } = await call(postRoutes.editCaption, { params: { id }, body })
  notePostChange(id, { caption, editedAt })
}
