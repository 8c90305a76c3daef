import type { IncomingMessage } from 'node:http'
import type { MultipartFile } from '@fastify/multipart'
import { bytesPerMegabyte, type Media, type Rate, type UploadQuery } from '@snp/contract'
import type { FastifyRequest } from 'fastify'
import type { Caller } from '../platform/callers'
import { day, hour } from '../platform/clock'
import type { Deps } from '../platform/deps'
import { requireActive } from '../platform/http/router'
import { spendQuota } from '../platform/quota'
import { refuse } from '../platform/refusal'
import { refuseDamaged } from './decoder/faults'
import { ingestMedia } from './ingest'
import { checkSize } from './receive'

const uploadRate: Rate = { max: 300, perSeconds: hour }
const megabyteRate: Rate = { max: 3000, perSeconds: day }
const formOverheadBytes = 64 * 1024
const silenceMs = 120_000
const drainMs = 30_000

/** `receive` bounds the file itself, by its type. */
const formLimits = { fileSize: Number.POSITIVE_INFINITY, fields: 10, fieldSize: 1024, parts: 11 }

async function openFilePart(request: FastifyRequest): Promise<MultipartFile> {
  const part = await request.file({ limits: formLimits }).catch(() => undefined)
  if (part?.fieldname !== 'file') throw refuse('media_missing')
  return part
}

/** A form that breaks off is the sender's loss, not a fault of the server. */
async function* chunksOf({ file }: MultipartFile): AsyncGenerator<Uint8Array> {
  try {
    yield* file
  } catch {
    refuseDamaged()
  }
}

/** Many clients read the reply only after they have sent everything, so let them, for a while. */
function discardRest(message: IncomingMessage): void {
  message.unpipe().resume()
  setTimeout(() => message.complete || message.destroy(), drainMs).unref()
}

export async function acceptUpload(
  deps: Deps,
  caller: Caller,
  { as, usedIn, name }: UploadQuery,
  request: FastifyRequest,
): Promise<Media> {
  request.raw.setTimeout(silenceMs)
  try {
    if (caller.status !== 'active') throw refuse('account_suspended')
    checkSize(as ?? 'video', Number(request.headers['content-length']) - formOverheadBytes)
    await spendQuota(deps, `uploads:${caller.id}`, uploadRate)
    const part = await openFilePart(request)
    return await ingestMedia(deps, caller.id, chunksOf(part), {
      as,
      usedIn,
      name: name ?? part.filename,
      async admit({ type, sizeBytes }) {
        // The sender is rightly silent while the file is converted.
        request.raw.setTimeout(0)
        // A newcomer has no profile yet, and uploads only its picture.
        if (type !== 'image') requireActive(caller)
        const megabytes = Math.ceil(sizeBytes / bytesPerMegabyte)
        await spendQuota(deps, `upload-megabytes:${caller.id}`, megabyteRate, megabytes)
      },
    })
  } finally {
    discardRest(request.raw)
  }
}
