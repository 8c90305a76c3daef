import { createCallerFinder } from './auth/sessions'
import { hour } from './core/clock'
import type { Deps } from './core/deps'
import type { Api, Domain } from './core/domain'
import { sweepQuotas } from './core/quota'
import { createScheduler } from './core/scheduler'
import { domains } from './domains'
import { createApp } from './http/app'
import { addPlugins } from './http/plugins'
import { createRouter } from './http/router'
import type { Transport } from './http/transport'
import { serveSocket } from './live/socket'
import { registerHealth } from './ops/health'

/** Builds the API. The caller listens on `app` and starts `scheduler`; closing `app` stops both. */
export async function buildServer(
  deps: Deps,
  extras: Domain[] = [],
  transport?: Transport,
): Promise<Api> {
  const app = createApp(deps.log, transport)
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

  registerHealth(api)
  for (const register of [...domains, ...extras]) await register(api)
  return api
}
