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

/**
 * Builds the API. The caller listens on `app`, and with a `transport` on `consoleApp` too, and starts
 * `scheduler`. Closing `app` stops them all.
 */
export async function buildServer(
  deps: Deps,
  extras: Domain[] = [],
  transport?: Transport,
): Promise<Api> {
  const app = createApp(deps.log, transport)
  await addPlugins(app, deps)

  const gate = createGate(deps)
  const addRoute = createRouter(app, gate, deps)
  const consoleApp = transport
    ? createApp(deps.log, transport.isConsoleLocal ? undefined : transport)
    : app
  if (transport) await addPlugins(consoleApp, deps)
  const addConsoleRoute = transport ? createRouter(consoleApp, gate, deps) : addRoute
  const api: Api = {
    app,
    deps,
    consoleApp,
    route: (route, handle, tier) =>
      (route.path.startsWith('/support/') ? addConsoleRoute : addRoute)(route, handle, tier),
    onFrame: await serveSocket(app, deps, gate),
    scheduler: createScheduler(deps),
    gate,
  }
  app.addHook('onClose', api.scheduler.stop)
  if (transport) app.addHook('onClose', () => consoleApp.close())
  api.scheduler.add({ name: 'sweep-quotas', everySeconds: hour, run: () => sweepQuotas(deps) })

  registerHealth(api)
  for (const register of [...domains, ...extras]) await register(api)
  return api
}
