import { storyRoutes } from '@snp/contract'
import { storyViews } from '@snp/db'
import { minute } from '../../platform/clock'
import type { Api } from '../../platform/domain'
import { refuse } from '../../platform/refusal'
import { readWhoMarked } from '../marks'
import { findVisiblePost } from '../visibility'
import { readStoriesRow } from './row'
import { sweepStories } from './sweep'

export function registerStories({ deps, route, scheduler }: Api): void {
  const { db, clock } = deps

  route(storyRoutes.row, ({ caller, query }) =>
    readStoriesRow(db, { id: caller.id, now: clock.now() }, query),
  )

  route(storyRoutes.markSeen, async ({ caller, params }) => {
    const now = clock.now()
    const story = await findVisiblePost(db, { id: caller.id, now }, params.id, 'story')
    if (story.authorId === caller.id) return
    await db
      .insert(storyViews)
      .values({ postId: story.id, userId: caller.id, createdAt: now })
      .onConflictDoNothing()
  })

  route(storyRoutes.viewers, async ({ caller, params, query }) => {
    const story = await findVisiblePost(db, { id: caller.id, now: clock.now() }, params.id, 'story')
    if (story.authorId !== caller.id) throw refuse('not_found')
    const list = { ...query, postId: story.id, viewerId: caller.id }
    return readWhoMarked(db, storyViews, list, (person, at) => ({
      ...person,
      seenAt: at.toISOString(),
    }))
  })

  scheduler.add({
    name: 'sweep-stories',
    everySeconds: 10 * minute,
    run: () => sweepStories(deps),
  })
}
