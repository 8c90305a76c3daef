import { existsSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { type Api, serveSinglePage } from '@snp/api'
import { startupProblem } from './problem'

/** This code runs from `apps/server/src` in development and from `apps/server/dist/bin` built. */
const appsDir = dirname(fileURLToPath(import.meta.url)).replace(
  /server[\\/](src|dist[\\/]bin)$/,
  '',
)

export async function serveWebBuilds({ app, consoleApp }: Api): Promise<void> {
  const webApp = join(appsDir, 'expo/dist')
  if (existsSync(webApp)) await serveSinglePage(app, '/app', webApp)
  const supportConsole = join(appsDir, 'console/dist')
  if (existsSync(supportConsole)) await serveSinglePage(consoleApp, '/console', supportConsole)
  const hidden = { schema: { hide: true } }
  app.get('/', hidden, (_, reply) => reply.redirect('/app/'))
  if (consoleApp !== app) consoleApp.get('/', hidden, (_, reply) => reply.redirect('/console/'))
}

/**
 * Every phone reconnects at once after a restart, and Node's default queue holds only 511
 * connections.
 */
export const backlog = 65_535

interface Where {
  host: string
  port: number
}

/** Returns the address, with the port that the system chose if asked for 0. */
export function listenOn(app: Api['app'], where: Where, remedy: string): Promise<string> {
  return app.listen({ ...where, backlog }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error
    throw startupProblem(`Port ${where.port} is in use. Stop what uses it, or ${remedy}.`)
  })
}

/** Serves the API and the web builds, and starts the jobs. */
export async function listen(api: Api, where: Where): Promise<string> {
  await serveWebBuilds(api)
  const address = await listenOn(api.app, where, 'pass another --port')
  api.scheduler.start()
  return address
}
