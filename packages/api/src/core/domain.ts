import type { FastifyInstance } from 'fastify'
import type { AddRoute } from '../http/router'
import type { OnFrame } from '../live/socket'
import type { MediaRules } from '../media/access'
import type { Deps } from './deps'
import type { Scheduler } from './scheduler'

/** What a domain plugs its routes, socket frames and jobs into. */
export interface Api {
  deps: Deps
  route: AddRoute
  onFrame: OnFrame
  scheduler: Scheduler
  mediaRules: MediaRules
  /** For what is not a JSON route of the contract: files, pages, providers' callbacks. */
  app: FastifyInstance
}

export type Domain = (api: Api) => void | Promise<void>
