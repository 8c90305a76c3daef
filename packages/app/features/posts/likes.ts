import { type Post, postRoutes } from '@snp/contract'
import { createToggle } from '../../provider/query/toggle'
import { call } from '../../services/http'
import { notePostChange } from './latest'
import { unlistIfGone } from './queries'

const liking = createToggle(async (id, isLiked) => {
  const route = isLiked ? postRoutes.like : postRoutes.unlike
  notePostChange(id, await unlistIfGone(id, call(route, { params: { id } })))
})

export const setLiked = liking.set

/** The heart and its count, a tap that is still on its way included. */
export function useLikes(post: Post): Pick<Post, 'isLiked' | 'likeCount'> {
  const isLiked = liking.useWish(post.id) ?? post.isLiked
  return { isLiked, likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked) }
}
