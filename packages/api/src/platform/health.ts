import { authRoutes } from '@snp/contract'
import { sql } from 'drizzle-orm'
import type { Api } from './domain'

export function registerHealth({ app, route, deps: { db, mode, clock } }: Api): void {
  route(authRoutes.health, async () => {
    await db.pools.sessions.rows(sql`select 1`)
    return { status: 'ok' as const, mode, time: clock.now().toISOString() }
  })

  // Asks nothing of the database: restarting a node does not cure an outage there.
  app.get(`${authRoutes.health.path}/live`, { schema: { hide: true } }, async () => ({
    status: 'ok',
  }))
}
