import { authRoutes } from '@snp/contract'
import type { FastifyInstance } from 'fastify'
import { day } from '../clock'
import { refuse } from '../refusal'

/** How requests reach a server that holds real money: under its own TLS, or under a proxy's. */
export interface Transport {
  tls?: { cert: Buffer; key: Buffer }
  /** Addresses and ranges. Only their `X-Forwarded-Proto` and `X-Forwarded-For` are believed. */
  trustedProxies?: string[]
  /** The console listens on loopback, behind a tunnel, so it needs no TLS of its own. */
  isConsoleLocal?: boolean
}

export function requireTls(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    if (request.protocol === 'https') {
      reply.header('strict-transport-security', `max-age=${365 * day}`)
      return done()
    }
    // A load balancer's probe has no forwarded headers, and health says nothing private.
    if (request.routeOptions.url?.startsWith(authRoutes.health.path)) return done()
    // No redirect: it would hide from a client that its token has just travelled in the clear.
    done(refuse('tls_required'))
  })
}
