import type { Post } from '@snp/contract'
import { createMemberStore } from '../../stores/member-store'

/** What can change about a post. A caption is here only once it has been edited. */
type Latest = Partial<Pick<Post, 'likeCount' | 'isLiked' | 'commentCount' | 'caption' | 'editedAt'>>

const maxRemembered = 500

/** Every screen lays these over its own copy of a post, so that they all agree. */
const useLatestById = createMemberStore<{ byId: Record<string, Latest> }>({ byId: {} }, 'posts')

/** Orders readings and changes, since replies can overtake each other. */
let lastTurn = 0
const turnById = new Map<string, number>()

function remember(changes: [id: string, change: Latest][], turn: number): void {
  const byId = new Map(Object.entries(useLatestById.getState().byId))
  for (const [id, change] of changes) {
    if ((turnById.get(id) ?? 0) > turn) continue
    const latest = { ...byId.get(id), ...change }
    byId.delete(id)
    byId.set(id, latest)
    turnById.set(id, turn)
  }
  for (const id of [...byId.keys()].slice(0, -maxRemembered)) {
    byId.delete(id)
    turnById.delete(id)
  }
  useLatestById.setState({ byId: Object.fromEntries(byId) })
}

/** Notes what the server has just answered to a change. */
export function notePostChange(id: string, change: Latest): void {
  remember([[id, change]], ++lastTurn)
}

/** Fetches posts and notes their state, unless something newer was learnt in the meantime. */
export async function readAndNote<Reply extends Post | { items: Post[] }>(
  reading: Promise<Reply>,
): Promise<Reply> {
  const turn = ++lastTurn
  const reply = await reading
  const posts: Post[] = 'items' in reply ? reply.items : [reply]
  remember(
    posts.map(({ id, likeCount, isLiked, commentCount, caption, editedAt }) => [
      id,
      { likeCount, isLiked, commentCount, ...(editedAt && { caption, editedAt }) },
    ]),
    turn,
  )
  return reply
}

export function useLatest(post: Post): Post {
  return { ...post, ...useLatestById(({ byId }) => byId[post.id]) }
}
