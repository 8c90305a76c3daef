import {
  idSchema,
  type Language,
  pickLanguage,
  type Route,
  type RouteReply,
  type RouteRequest,
  refusalSchema,
} from '@snp/contract'
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify'
import { z } from 'zod'
import type { Caller, Gate, Operator } from '../callers'
import { refuse } from '../refusal'

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null
    operator: Operator | null
  }
}

export type Call<R extends Route> = RouteRequest<R> & {
  caller: R['access'] extends 'public' | 'operator' ? null : Caller
  operator: R['access'] extends 'operator' ? Operator : null
  language: Language
  request: FastifyRequest
  reply: FastifyReply
}

export type AddRoute = <R extends Route>(
  route: R,
  handle: (call: Call<R>) => Promise<RouteReply<R>>,
) => void

const keyHeader = z.object({ 'idempotency-key': idSchema })

export function languageOf(request: FastifyRequest): Language {
  return pickLanguage(request.headers['accept-language']?.split(',') ?? [])
}

export function bearerTokenOf(request: FastifyRequest): string | undefined {
  return /^Bearer (\S{1,200})$/i.exec(request.headers.authorization ?? '')?.[1]
}

/** Refuses a caller who may read but not write. */
export function requireActive(caller: Caller): void {
  if (caller.status !== 'active') throw refuse('account_suspended')
  if (!caller.hasProfile) throw refuse('profile_required')
}

function schemaOf(route: Route): FastifySchema {
  return {
    summary: route.summary,
    tags: [route.path.split('/')[1] ?? ''],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.isIdempotent && { headers: keyHeader }),
    response: { [statusOf(route)]: route.reply ?? z.undefined(), '4xx': refusalSchema },
  }
}

function statusOf(route: Route): number {
  return route.status ?? (route.reply ? 200 : 204)
}

/** Serves a route of the contract: its access rule, rate, validation and OpenAPI entry. */
export function createRouter(app: FastifyInstance, gate: Gate): AddRoute {
  app.decorateRequest('caller', null)
  app.decorateRequest('operator', null)

  return <R extends Route>(route: R, handle: (call: Call<R>) => Promise<RouteReply<R>>) => {
    async function authenticate(request: FastifyRequest): Promise<void> {
      if (route.access === 'operator') {
        request.operator = await gate.requireOperator(bearerTokenOf(request))
        return
      }
      request.caller = await gate.findCaller(bearerTokenOf(request))
      if (!request.caller) throw refuse('unauthenticated')
      if (route.method !== 'GET' && route.access !== 'session') requireActive(request.caller)
    }

    app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      config: route.rate
        ? { rateLimit: { max: route.rate.max, timeWindow: route.rate.perSeconds * 1000 } }
        : {},
      onRequest: route.access === 'public' ? [] : [authenticate],
      async handler(request, reply) {
        const { params, query, body, caller, operator, headers } = request
        const key = headers['idempotency-key']
        const call = {
          params,
          query,
          body,
          key,
          caller,
          operator,
          request,
          reply,
          language: languageOf(request),
        }
        reply.code(statusOf(route))
        return handle(call as Call<R>)
      },
    })
  }
}
