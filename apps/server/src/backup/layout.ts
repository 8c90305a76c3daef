import { join } from 'node:path'

/** A backup's folder holds this dump, and `media/` as a data directory does. */
export function dumpIn(folder: string): string {
  return join(folder, 'database.dump')
}

/** Written last, so a backup that was cut short is never taken for a whole one. */
export function manifestIn(folder: string): string {
  return join(folder, 'backup.json')
}
