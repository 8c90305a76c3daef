import {
  idSchema,
  type Language,
  pickLanguage,
  pinSchema,
  type Route,
  type RouteReply,
  type RouteRequest,
  refusalSchema,
  roleBeforePin,
} from '@snp/contract'
import { goFirst } from '@snp/db'
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify'
import { z } from 'zod'
import { type Caller, type Gate, type Operator, viewerIdOf } from '../callers'
import type { Deps } from '../deps'
import { refuse } from '../refusal'
import { inRequestsTurn, type Tier } from './admission'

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
  /** Null for a route that is slow because the phone is, and that has limits of its own. */
  tier?: Tier | null,
) => void

const keyHeader = z.object({ 'idempotency-key': idSchema })
const carriedPin = z.object({ pin: pinSchema, currentPin: pinSchema.optional() })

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
export function createRouter(
  app: FastifyInstance,
  gate: Gate,
  { db, isRateLimited }: Deps,
): AddRoute {
  app.decorateRequest('caller', null)
  app.decorateRequest('operator', null)

  return <R extends Route>(
    route: R,
    handle: (call: Call<R>) => Promise<RouteReply<R>>,
    tier: Tier | null = 'general',
  ) => {
    const role = roleBeforePin(route)

    async function identify(request: FastifyRequest): Promise<void> {
      const token = bearerTokenOf(request)
      if (route.access === 'operator') request.operator = await gate.findOperator(token)
      else request.caller = await gate.findSession(token)
    }

    async function identifyPayer(request: FastifyRequest, reply: FastifyReply): Promise<void> {
      const leave = goFirst()
      reply.raw.once('close', leave)
      await identify(request)
      // Other work waits neither for a stranger nor for a body that is still on its way.
      if (!request.caller || !request.raw.complete) leave()
    }

    /** Runs after the rate limit, so that what it refuses has been counted. */
    async function admit(request: FastifyRequest): Promise<void> {
      const { caller, operator, body } = request
      if (operator) return
      if (!caller) throw await gate.explainToken(bearerTokenOf(request))
      if (!caller.isConfirmed && !role) {
        const given = carriedPin.safeParse(body).data
        if (!given) throw refuse('confirmation_required')
        await gate.confirm(caller, given.currentPin ?? given.pin)
        request.caller = { ...caller, isConfirmed: true }
      }
      if (route.method !== 'GET' && route.access !== 'session') requireActive(caller)
    }

    // Only routes that move or ask for money take a key.
    const onRequest = [route.isIdempotent ? identifyPayer : identify]
    app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      bodyLimit: route.maxBodyBytes,
      config: route.rate
        ? { rateLimit: { max: route.rate.max, timeWindow: route.rate.perSeconds * 1000 } }
        : {},
      ...(route.access !== 'public' && { onRequest, preValidation: [admit] }),
      async handler(request, reply) {
        const { params, query, body, caller, operator, headers } = request
        const key = headers['idempotency-key']
        const call = {
          params,
          query,
          body,
          key,
          caller: caller && role === 'stranger' ? { ...caller, id: viewerIdOf(caller) } : caller,
          operator,
          request,
          reply,
          language: languageOf(request),
        }
        reply.code(statusOf(route))
        const work = (): Promise<RouteReply<R>> => handle(call as Call<R>)
        return tier && isRateLimited ? inRequestsTurn(db, tier, request, work) : work()
      },
    })
  }
}
