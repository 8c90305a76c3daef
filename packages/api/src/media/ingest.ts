import { randomUUID } from 'node:crypto'
import { stat } from 'node:fs/promises'
import { join } from 'node:path'
import type { Media, MediaType, UploadQuery } from '@snp/contract'
import { type MediaRow, type MediaVariant, media } from '@snp/db'
import { eq } from 'drizzle-orm'
import { day, secondsAfter } from '../platform/clock'
import type { Deps } from '../platform/deps'
import { withScratch } from '../platform/files/scratch'
import { found } from '../platform/refusal'
import { decode } from './convert/decode'
import type { Prepared } from './convert/prepared'
import { prepareRecording } from './convert/recording'
import { inMembersTurn } from './convert/turns'
import { cleanFileName } from './file-name'
import { releaseWhere } from './ownership'
import { type Chunks, type Received, receive } from './receive'
import { storedName, wholeVariantOf } from './variants'
import { toMedia } from './views'

interface IngestOptions extends UploadQuery {
  /** May refuse once the bytes are in, before any work is spent on them. */
  admit?(received: Received): Promise<void>
}

const unattachedSeconds = day

async function keep(
  { db, files, clock, hasFfmpeg }: Deps,
  uploaderId: string,
  type: MediaType,
  { paths, wantsCompactCopy, ...facts }: Prepared,
): Promise<MediaRow> {
  const key = randomUUID()
  const stored = Object.entries(paths) as [MediaVariant, string][]
  const variants: MediaRow['variants'] = {}
  for (const [variant, path] of stored) variants[variant] = (await stat(path)).size

  // The row goes first, so that after a crash the sweep still knows of every file.
  const now = clock.now()
  await db.insert(media).values({
    ...facts,
    key,
    uploaderId,
    type,
    variants,
    sizeBytes: variants[wholeVariantOf({ variants })] ?? 0,
    purgeAt: secondsAfter(now, unattachedSeconds),
    createdAt: now,
  })
  try {
    for (const [variant, path] of stored) await files.put(storedName(key, variant), path)
  } catch (error) {
    await releaseWhere(db, eq(media.key, key))
    throw error
  }
  const compactAt = wantsCompactCopy && hasFfmpeg ? now : null
  const [row] = await db.update(media).set({ compactAt }).where(eq(media.key, key)).returning()
  return found(row)
}

/** Checks, cleans and stores an upload, which is swept unless it is attached within a day. */
export function ingestMedia(
  deps: Deps,
  uploaderId: string,
  bytes: Uint8Array | Chunks,
  { as, usedIn, name = '', admit }: IngestOptions = {},
): Promise<Media> {
  return withScratch(deps.files, async (folder) => {
    const source = join(folder, 'source')
    const received = await receive(bytes instanceof Uint8Array ? [bytes] : bytes, source, as)
    await admit?.(received)

    async function prepare(type: MediaType): Promise<Prepared> {
      if (type === 'image') return decode('writePicture', { source, folder })
      if (type === 'file') return { paths: { main: source }, fileName: cleanFileName(name) }
      const limit = type === 'video' && usedIn === 'chat' ? 'chatVideo' : type
      return prepareRecording({ source, folder, type, limit, hasFfmpeg: deps.hasFfmpeg })
    }
    const prepared = await inMembersTurn(uploaderId, () => prepare(received.type))
    return toMedia(await keep(deps, uploaderId, received.type, prepared))
  })
}
