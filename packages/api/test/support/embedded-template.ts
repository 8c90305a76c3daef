import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { openEmbedded } from '@snp/db'
import type { TestProject } from 'vitest/node'
import { prepareDatabase } from './prepare-database'

/** Migrates once; each test file then opens a copy. */
export default async function setup(project: TestProject) {
  const folder = await mkdtemp(join(tmpdir(), 'snp-template-'))
  const file = join(folder, 'database.tar')
  const db = await openEmbedded()
  await prepareDatabase(db)
  await writeFile(file, Buffer.from(await (await db.dump()).arrayBuffer()))
  await db.close()
  project.provide('template', { file })
  return () => rm(folder, { recursive: true })
}
