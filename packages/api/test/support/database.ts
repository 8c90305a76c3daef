import { readFile } from 'node:fs/promises'
import { connectPostgres, type Database, openEmbedded } from '@snp/db'
import { inject } from 'vitest'
import { createPostgresDatabase } from './postgres'

declare module 'vitest' {
  interface ProvidedContext {
    template: { file: string } | { name: string }
  }
}

/** A migrated database of the kind that this test run uses. Closing it drops it. */
export async function openTestDatabase(): Promise<Database> {
  const template = inject('template')
  if ('file' in template)
    return openEmbedded({ loadDataDir: new Blob([await readFile(template.file)]) })
  const { url, drop } = await createPostgresDatabase(template.name)
  const db = connectPostgres(url)
  const { close } = db
  return Object.assign(db, { close: () => close().then(drop) })
}
