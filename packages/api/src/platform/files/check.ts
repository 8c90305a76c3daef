import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import type { FileStore } from './file-store'
import { withScratch } from './scratch'

/** Writes, reads and removes a file, and throws if the store refuses. */
export function checkStore(files: FileStore): Promise<void> {
  return withScratch(files, async (folder) => {
    const name = `check-${randomUUID()}`
    await writeFile(join(folder, name), name)
    await files.put(name, join(folder, name))
    const bytes = await files.read(name)
    const isRead = bytes !== null && (await text(bytes)) === name
    await files.remove(name)
    if (!isRead) throw new Error('a file that was just written cannot be read')
  })
}
