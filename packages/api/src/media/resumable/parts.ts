import { createReadStream, createWriteStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { type UploadRow, uploads } from '@snp/db'
import { and, eq, gt, lt, lte, type SQL, sql } from 'drizzle-orm'
import type { Caller } from '../../platform/callers'
import { day, secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { withScratch } from '../../platform/files/scratch'
import { found, refuse } from '../../platform/refusal'
import { requireMaySend } from '../admit'
import { type Chunks, checkSize } from '../receive'
import { sniffBytes, sniffType } from '../sniff'

/** The largest video, in parts of 64 kB. */
const maxParts = 3_200
const sweepBatch = 50

const partName = (id: string, part: number): string => `parts/${id}.${part}`

export function keptUntil({ clock }: Deps): Date {
  return secondsAfter(clock.now(), day)
}

export async function findUpload(
  { db, clock }: Deps,
  caller: Caller,
  id: string,
): Promise<UploadRow> {
  const [row] = await db
    .select()
    .from(uploads)
    .where(
      and(eq(uploads.id, id), eq(uploads.uploaderId, caller.id), gt(uploads.purgeAt, clock.now())),
    )
  return found(row)
}

/** Ends quietly when the connection breaks, so that the bytes which did arrive are kept. */
async function* untilCut(chunks: Chunks): AsyncGenerator<Uint8Array> {
  try {
    for await (const chunk of chunks) yield chunk
  } catch {
    return
  }
}

/** Refuses a file that could never be taken, before the member pays for the rest of it. */
async function checkHead(caller: Caller, upload: UploadRow, path: string): Promise<void> {
  const head = await buffer(createReadStream(path, { end: sniffBytes - 1 }))
  if (head.length < sniffBytes) return
  const type = await sniffType(head, upload.options.as)
  checkSize(type, upload.sizeBytes)
  requireMaySend(caller, type)
}

/**
 * Stores the bytes that start at `offset`, and gives the new offset. A request that a lost
 * connection left hanging, on this node or another, can add nothing once a later one has begun.
 */
export async function addPart(
  deps: Deps,
  caller: Caller,
  { id, offset, chunks }: { id: string; offset: number; chunks: Chunks },
): Promise<number> {
  const { db, files, clock } = deps
  const isInStep = (): SQL | undefined =>
    and(eq(uploads.id, id), eq(uploads.receivedBytes, offset), gt(uploads.purgeAt, clock.now()))
  // Record the part's number before writing its file, so that the sweep finds the file after a
  // crash.
  const [upload] = await db
    .update(uploads)
    .set({ lastPart: sql`${uploads.lastPart} + 1` })
    .where(and(isInStep(), lt(uploads.lastPart, maxParts)))
    .returning()
  if (!upload) {
    const { lastPart } = await findUpload(deps, caller, id)
    throw lastPart < maxParts
      ? refuse('upload_out_of_step')
      : refuse('upload_too_many_parts', { parts: maxParts })
  }

  const name = partName(id, upload.lastPart)
  const receivedBytes = await withScratch(files, async (folder) => {
    const path = join(folder, 'part')
    await pipeline(untilCut(chunks), createWriteStream(path))
    if (offset === 0) await checkHead(caller, upload, path)
    const { size } = await stat(path)
    if (size > 0) await files.put(name, path)
    return offset + size
  })
  if (receivedBytes === offset) return offset

  const added = await db
    .update(uploads)
    .set({ receivedBytes, parts: [...upload.parts, upload.lastPart], purgeAt: keptUntil(deps) })
    .where(and(isInStep(), eq(uploads.lastPart, upload.lastPart)))
    .returning({ id: uploads.id })
  if (added.length > 0) return receivedBytes
  await files.remove(name)
  throw refuse('upload_out_of_step')
}

export async function* readParts({ files }: Deps, upload: UploadRow): AsyncGenerator<Uint8Array> {
  for (const part of upload.parts) yield* found(await files.read(partName(upload.id, part)))
}

export async function removeParts({ files }: Deps, { id, lastPart }: UploadRow): Promise<void> {
  for (let part = 1; part <= lastPart; part++) await files.remove(partName(id, part))
}

/** Removes uploads that were given up or left for a day: the files, then the row. */
export async function sweepUploads(deps: Deps): Promise<void> {
  const { db, clock } = deps
  for (;;) {
    const due = await db
      .select()
      .from(uploads)
      .where(lte(uploads.purgeAt, clock.now()))
      .limit(sweepBatch)
    if (due.length === 0) return
    for (const upload of due) {
      await removeParts(deps, upload)
      await db.delete(uploads).where(eq(uploads.id, upload.id))
    }
  }
}
