import multipart from '@fastify/multipart'
import { type MediaQuery, mediaParams, mediaQuery, mediaRoutes } from '@snp/contract'
import { createCallerFinder } from '../auth/sessions'
import { hour, minute } from '../core/clock'
import type { Api } from '../core/domain'
import { refuse } from '../core/refusal'
import { bearerTokenOf } from '../http/router'
import { findVisibleMedia, maySeeAvatar } from './access'
import { makeCompactCopies } from './compact'
import { findGrantee, signAddress } from './grants'
import { sendMedia } from './send'
import { sweepScratch } from './store/scratch'
import { sweepMedia } from './sweep'
import { acceptUpload } from './upload'

const downloadsPerMinute = 6_000

function serveBytes(api: Api): void {
  const findCaller = createCallerFinder(api.deps.db)
  api.app.get<{ Params: { key: string }; Querystring: MediaQuery }>(
    '/media/:key',
    {
      schema: {
        summary: 'The bytes of a picture, video, voice note or file',
        tags: ['media'],
        security: [{ bearer: [] }],
        params: mediaParams,
        querystring: mediaQuery,
      },
      // Ranges count the bytes as they are stored.
      compress: false,
      config: { rateLimit: { max: downloadsPerMinute, timeWindow: 60_000 } },
      async onRequest(request) {
        request.caller = await findCaller(bearerTokenOf(request))
      },
    },
    async ({ caller, params: { key }, query }, reply) => {
      const viewerId = query.grant ? await findGrantee(api.deps, key, query.grant) : caller?.id
      if (!viewerId) throw refuse('unauthenticated')
      return sendMedia(api.deps, await findVisibleMedia(api, viewerId, key), query, reply)
    },
  )
}

export async function registerMedia(api: Api): Promise<void> {
  const { app, deps, route, scheduler, mediaRules } = api
  await app.register(multipart)
  mediaRules.avatar = maySeeAvatar

  route(mediaRoutes.upload, ({ caller, query, request }) =>
    acceptUpload(deps, caller, query, request),
  )

  route(mediaRoutes.address, async ({ caller, params }) =>
    signAddress(deps, await findVisibleMedia(api, caller.id, params.key), caller.sessionId),
  )

  serveBytes(api)

  scheduler.add({ name: 'sweep-media', everySeconds: minute, run: () => sweepMedia(deps) })
  scheduler.add({ name: 'sweep-scratch', everySeconds: hour, run: () => sweepScratch(deps.files) })
  if (!deps.hasFfmpeg) return
  const closing = new AbortController()
  app.addHook('preClose', async () => closing.abort())
  scheduler.add({ name: 'compact-media', run: () => makeCompactCopies(deps, closing.signal) })
}
