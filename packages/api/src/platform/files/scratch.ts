import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { day } from '../clock'
import type { FileStore } from './file-store'

/** Lends `work` a folder of its own, and removes it however the work ends. */
export async function withScratch<Result>(
  { scratchDir }: FileStore,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(scratchDir, { recursive: true })
  const folder = await mkdtemp(join(scratchDir, 'media-'))
  try {
    return await work(folder)
  } finally {
    await rm(folder, { recursive: true, force: true })
  }
}

/** Removes what a killed process left behind. File times are real ones, not the server clock's. */
export async function sweepScratch({ scratchDir }: FileStore): Promise<void> {
  await mkdir(scratchDir, { recursive: true })
  for (const name of await readdir(scratchDir)) {
    const folder = join(scratchDir, name)
    const changedAtMs = (await stat(folder).catch(() => null))?.mtimeMs ?? Date.now()
    if (Date.now() - changedAtMs > day * 1000) await rm(folder, { recursive: true, force: true })
  }
}
