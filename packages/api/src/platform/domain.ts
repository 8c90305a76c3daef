import type { FastifyInstance } from 'fastify'
import type { Gate } from './callers'
import { type Deps, onPool } from './deps'
import type { AddRoute } from './http/router'
import type { OnFrame } from './live/socket'
import type { Scheduler } from './scheduler'

/** What a domain plugs its routes, socket frames and jobs into. */
export interface Api {
  deps: Deps
  route: AddRoute
  onFrame: OnFrame
  scheduler: Scheduler
  gate: Gate
  /** For what is not a JSON route of the contract: files, pages, providers' callbacks. */
  app: FastifyInstance
  /** Serves the routes under `/support`. Only in a demo is it `app` itself. */
  consoleApp: FastifyInstance
}

export type Domain = (api: Api) => void | Promise<void>

/** Serves a domain on the social connections and queues, where it cannot hold up a payment. */
export function asSocial(register: Domain): Domain {
  return (api) =>
    register({
      ...api,
      deps: onPool(api.deps, 'social'),
      route: (route, handle, tier = 'social') => api.route(route, handle, tier),
    })
}
