import { authRoutes } from '@snp/contract'
import { sql } from 'drizzle-orm'
import fastify, { type FastifyBaseLogger, LogController } from 'fastify'
import { createCallerFinder } from './auth/sessions'
import { hour } from './core/clock'
import type { Deps } from './core/deps'
import type { Api, Domain } from './core/domain'
import { sweepQuotas } from './core/quota'
import { createScheduler } from './core/scheduler'
import { domains } from './domains'
import { handleErrors, replyWithError } from './http/errors'
import { addPlugins } from './http/plugins'
import { createRouter } from './http/router'
import { serveSocket } from './live/socket'

const maxBodyBytes = 256 * 1024

/** Builds the API. The caller listens on `app` and starts `scheduler`; closing `app` stops both. */
export async function buildServer(deps: Deps, extras: Domain[] = []): Promise<Api> {
  const app = fastify({
    loggerInstance: deps.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: maxBodyBytes,
    frameworkErrors: replyWithError,
  })
  handleErrors(app)
  await addPlugins(app, deps)

  const findCaller = createCallerFinder(deps.db)
  const api: Api = {
    app,
    deps,
    route: createRouter(app, deps, findCaller),
    onFrame: await serveSocket(app, deps, findCaller),
    scheduler: createScheduler(deps),
    mediaRules: {},
  }
  app.addHook('onClose', api.scheduler.stop)
  api.scheduler.add({ name: 'sweep-quotas', everySeconds: hour, run: () => sweepQuotas(deps) })

  api.route(authRoutes.health, async () => {
    await deps.db.rows(sql`select 1`)
    return { status: 'ok' as const, mode: deps.mode, time: deps.clock.now().toISOString() }
  })
  for (const register of [...domains, ...extras]) await register(api)
  return api
}
