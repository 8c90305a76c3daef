import compress from '@fastify/compress'
import rateLimit from '@fastify/rate-limit'
import swagger from '@fastify/swagger'
import swaggerUi from '@fastify/swagger-ui'
import { appVersionHeader } from '@snp/contract'
import type { FastifyInstance } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { limitKeyOf } from '../callers'
import type { Deps } from '../deps'
import { refuse } from '../refusal'
import { rateStore } from './rate-store'
import { checkSchemas } from './schemas'

const requestsPerMinute = {
  member: 1_200,
  // A whole mobile carrier can sit behind one address.
  address: 12_000,
}

/** About one packet. A payment's reply is smaller, and compressing it took 7% of a send's time. */
const compressFromBytes = 1_400

export async function addPlugins(app: FastifyInstance, deps: Deps): Promise<void> {
  checkSchemas(app)

  app.addHook('onRequest', ({ headers }, _, done) => {
    const isTooOld = Number(headers[appVersionHeader]) < deps.oldestAppVersion
    done(isTooOld ? refuse('app_too_old') : undefined)
  })

  // Many clients label a PUT or DELETE as JSON although it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parseJson(request, text, done)),
  )

  await app.register(compress, {
    threshold: compressFromBytes,
    encodings: ['br', 'gzip'],
    customTypes: (type) => /json|^text\//.test(type),
    globalDecompression: false,
  })

  if (deps.isRateLimited) {
    await app.register(rateLimit, {
      hook: 'preParsing',
      timeWindow: 60_000,
      store: rateStore,
      max: (request) => (request.caller ? requestsPerMinute.member : requestsPerMinute.address),
      keyGenerator: (request) => (request.caller ? limitKeyOf(request.caller) : request.ip),
      errorResponseBuilder: () => refuse('rate_limited'),
    })
  }

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Social Network Payments', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  })
  await app.register(swaggerUi, { routePrefix: '/docs' })
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger())
}
