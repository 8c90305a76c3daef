import { connectPostgres } from '@snp/db'
import type { TestProject } from 'vitest/node'
import { createPostgresDatabase } from './postgres'

/** Migrates once; each test file then gets a copy. */
export default async function setup(project: TestProject) {
  const { name, url, drop } = await createPostgresDatabase()
  const db = connectPostgres(url)
  await db.migrate().finally(db.close)
  project.provide('template', { name })
  return drop
}
