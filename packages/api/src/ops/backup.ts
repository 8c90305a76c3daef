import { createWriteStream } from 'node:fs'
import { join } from 'node:path'
import type { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { type Db, type MediaVariant, media } from '@snp/db'
import { gt } from 'drizzle-orm'
import { storedName } from '../media/variants'
import type { FileStore } from '../platform/files/file-store'
import { withScratch } from '../platform/files/scratch'

export interface Copied {
  files: number
  /** Named in the database but not in the store, as when deleted in the meantime. */
  missing: number
}

type Convert = (bytes: Readable) => Promise<Readable>

const rowsAtOnce = 16

async function copyFile(
  name: string,
  from: FileStore,
  to: FileStore,
  convert: Convert,
): Promise<boolean> {
  const bytes = await from.read(name)
  if (!bytes) return false
  await withScratch(to, async (folder) => {
    const path = join(folder, 'copy')
    await pipeline(await convert(bytes), createWriteStream(path))
    await to.put(name, path)
  })
  return true
}

/** Copies every file that the database names, so it works between any two kinds of store. */
export async function copyMedia(
  db: Db,
  from: FileStore,
  to: FileStore,
  convert: Convert,
): Promise<Copied> {
  const copied = { files: 0, missing: 0 }
  let after: string | undefined
  do {
    const rows = await db
      .select({ key: media.key, variants: media.variants })
      .from(media)
      .where(after ? gt(media.key, after) : undefined)
      .orderBy(media.key)
      .limit(rowsAtOnce)
    const names = rows.flatMap(({ key, variants }) =>
      (Object.keys(variants) as MediaVariant[]).map((variant) => storedName(key, variant)),
    )
    const copies = names.map((name) => copyFile(name, from, to, convert))
    for (const isCopied of await Promise.all(copies)) copied[isCopied ? 'files' : 'missing']++
    after = rows.at(-1)?.key
  } while (after)
  return copied
}
