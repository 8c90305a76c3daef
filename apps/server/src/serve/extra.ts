import type { Server } from 'node:net'
import { joinMain, measureProcess } from '@snp/api'
import type { Postgres } from '@snp/db'
import { backlog, serveWebBuilds } from '../listen'
import { stopOnSignal } from '../shutdown'
import { createServeDeps } from './deps'
import { buildPublicApi } from './public-api'
import type { Settings } from './settings'
import { readTransport } from './transport'

/** Serves a share of the public port. Jobs, the console and the metrics' port stay with the main process. */
export async function runExtra(settings: Settings, db: Postgres, dataDir: string): Promise<void> {
  // If the main process has died, this one exits so that the port is free for a restart.
  if (!process.connected) process.exit(1)
  process.on('disconnect', () => process.exit(1))

  const { live, ready } = joinMain(() => readMetrics())
  const parts = await createServeDeps(settings, db, dataDir)
  const api = await buildPublicApi(settings, { ...parts, live }, readTransport(settings))
  const readMetrics = settings.METRICS ? measureProcess(api.app) : async () => []
  await serveWebBuilds(api)
  await api.app.ready()
  stopOnSignal(api, [live, db])
  // Some supervisors signal every process. The main process then signals again, which must not kill
  // this one.
  process.on('SIGTERM', () => undefined)
  process.on('message', (message, port) => {
    if (message === 'port') api.app.server.listen(port as Server, backlog)
  })
  api.app.server.once('listening', () => parts.log.info('an extra process is serving'))
  ready()
}
