import multipart from '@fastify/multipart'
import { type MediaQuery, mediaParams, mediaQuery, mediaRoutes } from '@snp/contract'
import type { MediaRow } from '@snp/db'
import { viewerIdOf } from '../platform/callers'
import { hour, minute } from '../platform/clock'
import { onPool } from '../platform/deps'
import type { Api } from '../platform/domain'
import { sweepScratch } from '../platform/files/scratch'
import { bearerTokenOf } from '../platform/http/router'
import { refuse } from '../platform/refusal'
import { findVisibleMedia, type MediaRules } from './access'
import { makeCompactCopies } from './compact'
import { findGrantee, signAddress } from './grants'
import { registerUploads } from './resumable/routes'
import { sendMedia } from './send'
import { sweepMedia } from './sweep'
import { acceptUpload } from './upload'

const downloadsPerMinute = 6_000

type FindMedia = (viewerId: string, key: string) => Promise<MediaRow>

function serveBytes(api: Api, findMedia: FindMedia): void {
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
        request.caller = await api.gate.findSession(bearerTokenOf(request))
      },
    },
    async ({ caller, params: { key }, query }, reply) => {
      const viewerId = query.grant
        ? await findGrantee(api.deps, key, query.grant)
        : caller && viewerIdOf(caller)
      if (!viewerId) throw refuse('unauthenticated')
      return sendMedia(api.deps, await findMedia(viewerId, key), query, reply)
    },
  )
}

export async function registerMedia(api: Api, rules: MediaRules): Promise<void> {
  const { app, deps, route, scheduler } = api
  await app.register(multipart)
  const findMedia: FindMedia = (id, key) =>
    findVisibleMedia(deps.db, rules, { id, now: deps.clock.now() }, key)

  route(
    mediaRoutes.upload,
    ({ caller, query, request }) => acceptUpload(deps, caller, query, request),
    null,
  )

  route(mediaRoutes.address, async ({ caller, params }) =>
    signAddress(deps, await findMedia(caller.id, params.key), caller.sessionId),
  )

  registerUploads(api)
  serveBytes(api, findMedia)

  scheduler.add({
    name: 'sweep-media',
    everySeconds: minute,
    run: () => sweepMedia(onPool(deps, 'background')),
  })
  scheduler.add({ name: 'sweep-scratch', everySeconds: hour, run: () => sweepScratch(deps.files) })
  if (!deps.hasFfmpeg) return
  const closing = new AbortController()
  app.addHook('preClose', async () => closing.abort())
  scheduler.add({ name: 'compact-media', run: () => makeCompactCopies(deps, closing.signal) })
}
