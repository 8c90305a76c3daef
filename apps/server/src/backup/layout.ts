import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { z } from 'zod'
import { startupProblem } from '../problem'

const manifestSchema = z.object({
  takenAt: z.string(),
  files: z.int(),
  /** Backups made by 0.1.0 lack this field, and are not encrypted. */
  isEncrypted: z.boolean().default(false),
})
type Manifest = z.infer<typeof manifestSchema>

/** A backup's folder holds this dump, and `media/` as a data directory does. */
export function dumpIn(folder: string, isEncrypted = true): string {
  return join(folder, isEncrypted ? 'database.dump.age' : 'database.dump')
}

/** Written last, so a backup that was cut short is never taken for a whole one. */
export function writeManifest(folder: string, manifest: Manifest): void {
  writeFileSync(join(folder, 'backup.json'), JSON.stringify(manifest), { flush: true })
}

export function readManifest(folder: string): Manifest {
  const path = join(folder, 'backup.json')
  if (!existsSync(path)) throw startupProblem(`${folder} is not a finished backup.`)
  return manifestSchema.parse(JSON.parse(readFileSync(path, 'utf8')))
}
