import { domains } from './domains'
import { createGate } from './gate'
import { hour } from './platform/clock'
import type { Deps } from './platform/deps'
import type { Api, Domain } from './platform/domain'
import { registerHealth } from './platform/health'
import { createApp } from './platform/http/app'
import { addPlugins } from './platform/http/plugins'
import { createRouter } from './platform/http/router'
import type { Transport } from './platform/http/transport'
import { serveSocket } from './platform/live/socket'
import { sweepQuotas } from './platform/quota'
import { createScheduler } from './platform/scheduler'

/** Builds the API. The caller listens on `app` and starts `scheduler`; closing `app` stops both. */
export async function buildServer(
  deps: Deps,
  extras: Domain[] = [],
  transport?: Transport,
): Promise<Api> {
  const app = createApp(deps.log, transport)
  await addPlugins(app, deps)

  const gate = createGate(deps)
  const api: Api = {
    app,
    deps,
    route: createRouter(app, gate),
    onFrame: await serveSocket(app, deps, gate),
    scheduler: createScheduler(deps),
    gate,
  }
  app.addHook('onClose', api.scheduler.stop)
  api.scheduler.add({ name: 'sweep-quotas', everySeconds: hour, run: () => sweepQuotas(deps) })

  registerHealth(api)
  for (const register of [...domains, ...extras]) await register(api)
  return api
}
