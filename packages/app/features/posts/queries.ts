import { commentRoutes, type Page, type Post, type PostComment, postRoutes } from '@snp/contract'
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query'
import { queryClient } from '../../provider/query/client'
import { byCursor, itemsOf, mapPages, type Pages } from '../../provider/query/pages'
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

export async function unlistPost(id: string): Promise<void> {
  if (!findListed(id)) return
  await changeLists<Post>(postKeys.lists, (posts) => posts.filter((post) => post.id !== id))
}

/** Nothing announces that a post was deleted or closed, so a call about it is where that shows. */
export function unlistIfGone<Reply>(id: string, request: Promise<Reply>): Promise<Reply> {
  return request.catch(async (error: unknown) => {
    if (isRefusedWith(error, 'not_found')) await unlistPost(id)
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

/** Rewrites cached lists. A fetch under way is dropped first, or it would bring the old rows back. */
export async function changeLists<Item>(
  queryKey: unknown[],
  change: (items: Item[], pageIndex: number) => Item[],
): Promise<void> {
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data !== undefined })
  queryClient.setQueriesData<Pages<Item>>({ queryKey }, (list) => mapPages(list, change))
}

export async function addComment(
  id: string,
  body: { text: string; clientId: string },
): Promise<void> {
  const { commentCount, ...added } = await call(commentRoutes.add, { params: { id }, body })
  notePostChange(id, { commentCount })
  await changeLists<PostComment>(postKeys.comments(id), (comments, pageIndex) => [
    ...(pageIndex === 0 ? [added] : []),
    ...comments.filter((comment) => comment.id !== added.id),
  ])
  void queryClient.invalidateQueries({
    queryKey: postKeys.comments(id),
    predicate: ({ state }) => state.data === undefined,
  })
}

export async function deleteComment({ id, postId }: PostComment): Promise<void> {
  try {
    notePostChange(postId, await call(commentRoutes.remove, { params: { id } }))
  } catch (error) {
    if (!isRefusedWith(error, 'not_found')) throw error
    void queryClient.invalidateQueries({ queryKey: postKeys.one(postId) })
  }
  await changeLists<PostComment>(postKeys.comments(postId), (comments) =>
    comments.filter((comment) => comment.id !== id),
  )
}

export async function saveCaption(id: string, body: { caption: string }): Promise<void> {
  const { caption, editedAt } = await call(postRoutes.editCaption, { params: { id }, body })
  notePostChange(id, { caption, editedAt })
}
