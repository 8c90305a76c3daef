import { existsSync } from 'node:fs'
import type { AddressInfo } from 'node:net'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { type Api, serveSinglePage } from '@snp/api'
import type { Database } from '@snp/db'
import { startupProblem } from './problem'

/** This code runs from `apps/server/src` in development and from `apps/server/dist/bin` built. */
const appsDir = dirname(fileURLToPath(import.meta.url)).replace(
  /server[\\/](src|dist[\\/]bin)$/,
  '',
)

async function serveWebBuilds({ app }: Api): Promise<void> {
  const webApp = join(appsDir, 'expo/dist')
  if (existsSync(webApp)) await serveSinglePage(app, '/app', webApp)
  const supportConsole = join(appsDir, 'console/dist')
  if (existsSync(supportConsole)) await serveSinglePage(app, '/console', supportConsole)
  app.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'))
}

/** Serves the API and the web builds until a signal asks to stop. Returns the port. */
export async function listen(
  api: Api,
  db: Database,
  where: { host: string; port: number },
): Promise<number> {
  await serveWebBuilds(api)
  await api.app.listen(where).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error
    throw startupProblem(`Port ${where.port} is in use. Stop what uses it, or pass another --port.`)
  })
  api.scheduler.start()

  async function stop(): Promise<void> {
    await api.app.close()
    await db.close()
    process.exit(0)
  }
  process.once('SIGINT', stop).once('SIGTERM', stop)
  return (api.app.server.address() as AddressInfo).port
}
