import type { MultipartFile } from '@fastify/multipart'
import type { Media, UploadQuery } from '@snp/contract'
import type { FastifyRequest } from 'fastify'
import type { Caller } from '../platform/callers'
import type { Deps } from '../platform/deps'
import { refuse } from '../platform/refusal'
import { countBytes, countUpload, requireMaySend, withBody } from './admit'
import { refuseDamaged } from './decoder/faults'
import { ingestMedia } from './ingest'
import { checkSize } from './receive'

const formOverheadBytes = 64 * 1024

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

export function acceptUpload(
  deps: Deps,
  caller: Caller,
  { as, usedIn, name }: UploadQuery,
  request: FastifyRequest,
): Promise<Media> {
  return withBody(request.raw, async () => {
    checkSize(as ?? 'video', Number(request.headers['content-length']) - formOverheadBytes)
    await countUpload(deps, caller)
    const part = await openFilePart(request)
    return ingestMedia(deps, caller.id, chunksOf(part), {
      as,
      usedIn,
      name: name ?? part.filename,
      async admit({ type, sizeBytes }) {
        // Turn off the idle time-out: the phone has nothing to send while the file is converted.
        request.raw.setTimeout(0)
        requireMaySend(caller, type)
        await countBytes(deps, caller, sizeBytes)
      },
    })
  })
}
