import { createWriteStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { type MediaRow, media } from '@snp/db'
import { and, eq, isNotNull, lte, sql } from 'drizzle-orm'
import { minute, secondsAfter } from '../platform/clock'
import type { Deps } from '../platform/deps'
import { withScratch } from '../platform/files/scratch'
import { found } from '../platform/refusal'
import { compactTimeoutSeconds, writeCompactCopy } from './ffmpeg'
import { storedName } from './variants'

const maxAttempts = 3
const leaseSeconds = compactTimeoutSeconds + 5 * minute

async function leaseNext({ db, clock }: Deps): Promise<MediaRow | undefined> {
  const next = db
    .select({ key: media.key })
    .from(media)
    .where(lte(media.compactAt, clock.now()))
    .orderBy(media.compactAt)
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

async function makeCopy({ db, files }: Deps, row: MediaRow, signal: AbortSignal): Promise<void> {
  const name = storedName(row.key, 'compact')
  const compact = await withScratch(files, async (folder) => {
    const [source, target] = [join(folder, 'main'), join(folder, 'compact')]
    await pipeline(found(await files.read(storedName(row.key, 'main'))), createWriteStream(source))
    await writeCompactCopy(source, target, signal)
    const { size } = await stat(target)
    await files.put(name, target)
    return size
  })
  const recorded = await db
    .update(media)
    .set({ variants: { ...row.variants, compact }, compactAt: null })
    .where(and(eq(media.key, row.key), isNotNull(media.compactAt)))
    .returning({ key: media.key })
  // Released meanwhile: the sweep may have been and gone.
  if (recorded.length === 0) await files.remove(name)
}

/** Makes the small copies that are due, one at a time. Until one exists, the upload itself plays. */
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
