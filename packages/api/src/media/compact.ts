import { createWriteStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { type MediaRow, media } from '@snp/db'
import { and, desc, eq, isNotNull, lte, sql } from 'drizzle-orm'
import { minute, secondsAfter } from '../platform/clock'
import type { Deps } from '../platform/deps'
import { withScratch } from '../platform/files/scratch'
import { found } from '../platform/refusal'
import { decode } from './convert/decode'
import { writeCompactCopy } from './convert/ffmpeg'
import { slowLane } from './convert/lanes'
import { storedName, wholeVariantOf } from './variants'

const maxAttempts = 3
const leaseSeconds = slowLane.seconds + 5 * minute

async function leaseNext({ db, clock }: Deps): Promise<MediaRow | undefined> {
  const next = db
    .select({ key: media.key })
    .from(media)
    .where(lte(media.compactAt, clock.now()))
    .orderBy(desc(media.compactAt))
    .limit(1)
    .for('update', { skipLocked: true })
  const [row] = await db
    .update(media)
    .set({
      compactAt: secondsAfter(clock.now(), leaseSeconds),
      compactAttempts: sql`${media.compactAttempts} + 1`,
    })
    .where(eq(media.key, next))
    .returning()
  return row
}

/** Makes the small copy if it is missing, and gives the variants that may be served from now on. */
async function settleVariants(
  { files }: Deps,
  row: MediaRow,
  signal: AbortSignal,
): Promise<MediaRow['variants']> {
  const { main, ...others } = row.variants
  if (!main) return others
  return withScratch(files, async (folder) => {
    const [source, target] = [join(folder, 'main'), join(folder, 'compact')]
    await pipeline(found(await files.read(storedName(row.key, 'main'))), createWriteStream(source))
    const type = row.type === 'video' ? 'video' : 'voice'
    const { highRange, hiddenSeconds } = found(await decode('inspectRecording', { source, type }))
    if (!others.compact) {
      await writeCompactCopy({ source, target, highRange }, type, signal)
      others.compact = (await stat(target)).size
      await files.put(storedName(row.key, 'compact'), target)
    }
    // Release 0.1.0 stored trimmed videos with their cut footage, so only the small copy of those
    // is kept.
    return hiddenSeconds > 0 ? others : { ...others, main }
  })
}

async function makeCopy(deps: Deps, row: MediaRow, signal: AbortSignal): Promise<void> {
  const variants = await settleVariants(deps, row, signal)
  const recorded = await deps.db
    .update(media)
    .set({ variants, sizeBytes: variants[wholeVariantOf({ variants })], compactAt: null })
    .where(and(eq(media.key, row.key), isNotNull(media.compactAt)))
    .returning({ key: media.key })
  // The media was deleted meanwhile and the sweep may have run already, so remove the new copy
  // here.
  if (recorded.length === 0) await deps.files.remove(storedName(row.key, 'compact'))
  if (!variants.main) await deps.files.remove(storedName(row.key, 'main'))
}

/** Makes the small copies that are due, the newest first. Until one exists, the upload itself plays. */
export async function makeCompactCopies(deps: Deps, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const row = await leaseNext(deps)
    if (!row) return
    if (row.compactAttempts > maxAttempts) {
      await deps.db.update(media).set({ compactAt: null }).where(eq(media.key, row.key))
      continue
    }
    await makeCopy(deps, row, signal).catch((error: unknown) =>
      deps.log.warn({ err: error, key: row.key }, 'no compact copy was made'),
    )
  }
}
