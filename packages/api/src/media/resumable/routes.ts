import { uploadPartType, uploadRoutes } from '@snp/contract'
import { minute } from '../../platform/clock'
import { onPool } from '../../platform/deps'
import type { Api } from '../../platform/domain'
import { finishUpload } from './finish'
import { sweepUploads } from './parts'
import { answerTus } from './tus'

export function registerUploads({ app, deps, route, scheduler }: Api): void {
  // A part is streamed to disk by its handler.
  app.addContentTypeParser(uploadPartType, (_request, _body, done) => done(null))

  const { finish, ...protocol } = uploadRoutes
  for (const each of Object.values(protocol)) route(each, (call) => answerTus(deps, call), null)
  route(
    finish,
    async ({ caller, params }) => ({
      media: await finishUpload(deps, caller, params.id),
    }),
    null,
  )

  scheduler.add({
    name: 'sweep-uploads',
    everySeconds: minute,
    run: () => sweepUploads(onPool(deps, 'background')),
  })
}
