import { type Media, statusOf } from '@snp/contract'
import { media, type UploadOutcome, uploads } from '@snp/db'
import { and, eq, isNull } from 'drizzle-orm'
import pTimeout from 'p-timeout'
import type { Caller } from '../../platform/callers'
import type { Deps } from '../../platform/deps'
import { onNode } from '../../platform/node-limits'
import { found, isRefusal, refuse } from '../../platform/refusal'
import { requireMaySend } from '../admit'
import { ingestMedia } from '../ingest'
import { toMedia } from '../views'
import { findUpload, readParts, removeParts } from './parts'

/** A weak network drops a request that stays silent for long, so the caller is told to ask again. */
const patienceMs = 10_000

const converting = new Map<string, Promise<void>>()

/**
 * A refusal of the file is stored as the outcome. A server fault is rethrown, so the parts can be
 * retried.
 */
function keepVerdict(error: unknown): UploadOutcome {
  if (!isRefusal(error) || statusOf(error.refusal) >= 500) throw error
  return { refusal: error.refusal, details: error.details }
}

async function convert(deps: Deps, caller: Caller, id: string): Promise<void> {
  const upload = await findUpload(deps, caller, id)
  // Another process of this node has converted it meanwhile.
  if (upload.outcome) return
  const outcome = await ingestMedia(deps, caller.id, readParts(deps, upload), {
    ...upload.options,
    admit: async ({ type }) => requireMaySend(caller, type),
  }).then(({ key }) => ({ key }), keepVerdict)
  // If two nodes converted it, the first outcome wins. The sweep removes the other node's media.
  await deps.db
    .update(uploads)
    .set({ outcome })
    .where(and(eq(uploads.id, upload.id), isNull(uploads.outcome)))
  await removeParts(deps, upload)
}

/** The media that a whole upload became, however often it is asked. Null while it is converted. */
export async function finishUpload(deps: Deps, caller: Caller, id: string): Promise<Media | null> {
  let upload = await findUpload(deps, caller, id)
  const { receivedBytes, sizeBytes } = upload
  if (receivedBytes < sizeBytes) throw refuse('upload_out_of_step', { receivedBytes })
  if (!upload.outcome) {
    const work =
      converting.get(id) ??
      onNode
        .inTurn({ name: `upload ${id}`, atOnce: 1 }, () => convert(deps, caller, id))
        .finally(() => converting.delete(id))
    converting.set(id, work)
    await pTimeout(work, { milliseconds: patienceMs, message: false })
    upload = await findUpload(deps, caller, id)
  }

  const { outcome } = upload
  if (!outcome) return null
  if ('refusal' in outcome) throw refuse(outcome.refusal, outcome.details)
  const [row] = await deps.db.select().from(media).where(eq(media.key, outcome.key))
  return toMedia(found(row))
}
