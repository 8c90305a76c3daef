import { exploreRoutes } from '@snp/contract'
import { minute } from '../../platform/clock'
import type { Api } from '../../platform/domain'
import { workOffBacklog } from '../../platform/search-backlog'
import { indexPosts } from '../terms'
import { refreshInterestPosts } from './by-interest'
import { explore } from './read'

export async function registerExplore(api: Api): Promise<void> {
  const { deps, route, scheduler } = api
  const { db, clock } = deps
  await workOffBacklog(api, 'post', indexPosts)
  scheduler.add({
    name: 'refresh-interest-posts',
    everySeconds: 10 * minute,
    run: () => refreshInterestPosts(db, clock.now()),
  })

  route(exploreRoutes.posts, ({ caller, query }) =>
    explore(deps, { id: caller.id, now: clock.now() }, query),
  )
}
