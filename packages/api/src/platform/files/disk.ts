import { mkdir, open, rename, rm } from 'node:fs/promises'
import { dirname, join, resolve } from 'node:path'
import type { FileStore } from './file-store'

/** Keeps files under `dataDir`. The scratch folder is beside them, so `put` is one rename. */
export function createDiskStore(dataDir: string): FileStore {
  const pathOf = (name: string): string => join(dataDir, 'media', name)
  return {
    scratchDir: resolve(dataDir, 'scratch'),
    async put(name, path) {
      const file = await open(path, 'r+')
      await file.sync().finally(() => file.close())
      await mkdir(dirname(pathOf(name)), { recursive: true })
      await rename(path, pathOf(name))
    },
    async read(name, range) {
      try {
        return (await open(pathOf(name))).createReadStream(range)
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null
        throw error
      }
    },
    remove: (name) => rm(pathOf(name), { force: true }),
  }
}
