import { lchown, opendir, stat } from 'node:fs/promises'
import { join } from 'node:path'

/**
 * Hands files that root restored to the data directory's owner, or the service could not delete
 * them.
 */
export async function giveToOwnerOf(dataDir: string): Promise<void> {
  const { uid, gid } = await stat(dataDir)
  if (process.getuid?.() !== 0 || uid === 0) return
  async function give(folder: string): Promise<void> {
    for await (const entry of await opendir(folder)) {
      const path = join(folder, entry.name)
      await lchown(path, uid, gid)
      if (entry.isDirectory()) await give(path)
    }
  }
  await give(dataDir)
}
