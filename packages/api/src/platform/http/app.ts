import { randomUUID } from 'node:crypto'
import fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify'
import type { Logger } from 'pino'
import { hour } from '../clock'
import { logRequests } from '../log'
import { handleErrors, replyWithError } from './errors'
import { addSecurityHeaders } from './headers'
import { requireTls, type Transport } from './transport'

const maxBodyBytes = 256 * 1024
/** Long enough to upload the largest video at 256 kbit/s. */
const maxRequestSeconds = 2 * hour
/** How long a route may wait for an outside service. */
export const maxCallSeconds = 120
const maxSilentSeconds = maxCallSeconds + 30
const finishWithinMs = 20_000
const idleSweepMs = 100

/** On close, requests under way get time to finish, and no connection can hold the server up. */
function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), idleSweepMs).unref()
    const deadline = setTimeout(() => {
      app.server.closeAllConnections()
      for (const socket of app.websocketServer?.clients ?? []) socket.terminate()
    }, finishWithinMs).unref()
    app.server.once('close', () => [sweep, deadline].forEach(clearTimeout))
  })
}

/** The HTTP server with no routes yet. Without a `transport` it takes plain HTTP, as a demo does. */
export function createApp(log: Logger, transport?: Transport): FastifyInstance {
  const app = fastify({
    https: transport?.tls ?? null,
    trustProxy: transport?.trustedProxies ?? false,
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: maxBodyBytes,
    requestTimeout: maxRequestSeconds * 1000,
    connectionTimeout: maxSilentSeconds * 1000,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  })
  handleErrors(app)
  logRequests(app)
  addSecurityHeaders(app)
  if (transport) requireTls(app)
  drainOnClose(app)
  return app
}
