import { lchown, opendir, stat } from 'node:fs/promises'
import { join } from 'node:path'

/** What root wrote in a service's data directory, the service could neither change nor delete. */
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
