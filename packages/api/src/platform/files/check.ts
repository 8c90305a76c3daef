import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { FileStore } from './file-store'
import { withScratch } from './scratch'

/** Writes and removes a file, and throws if the store refuses. */
export function checkStore(files: FileStore): Promise<void> {
  return withScratch(files, async (folder) => {
    const name = `check-${randomUUID()}`
    await writeFile(join(folder, name), name)
    await files.put(name, join(folder, name))
    await files.remove(name)
  })
}
