import { mkdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { connectPostgres, type Database, openEmbedded } from '@snp/db'
import { sql } from 'drizzle-orm'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { inject } from 'vitest'
import { migrationsFolder } from '../../../db/src/migrations'
import { createPostgresDatabase } from '../support'
import type { Recording } from './recording'

const journal = 'drizzle.__drizzle_migrations'

/** The hashes of the migrations that a release ran, and the files that stand in their place today. */
export function migrationsOf({ tables }: Recording) {
  const hashes = JSON.parse(tables[journal]).map(({ hash }) => hash)
  return { hashes, files: readMigrationFiles({ migrationsFolder }).slice(0, hashes.length) }
}

async function openEmptyDatabase(): Promise<Database> {
  if ('file' in inject('template')) return openEmbedded()
  const { url, drop } = await createPostgresDatabase()
  const db = connectPostgres(url)
  const { close } = db
  return Object.assign(db, { close: () => close().then(drop) })
}

/** A database exactly as the release left it. */
export async function loadDatabase(recording: Recording): Promise<Database> {
  const db = await openEmptyDatabase()
  const schema = [
    'create schema drizzle',
    `create table ${journal} (id serial primary key, hash text not null, created_at bigint)`,
    ...migrationsOf(recording).files.flatMap((migration) => migration.sql),
  ]
  await db.atomically(async (tx) => {
    for (const statement of schema) await tx.rows(sql.raw(statement))
    // As in a restore, triggers stay quiet: the rows already hold what they wrote.
    await tx.rows(sql`set local session_replication_role = replica`)
    for (const [name, rows] of Object.entries(recording.tables)) {
      const table = sql.raw(name)
      await tx.rows(
        sql`insert into ${table} overriding system value
            select * from json_populate_recordset(null::${table}, ${rows}::text::json)`,
      )
    }
    for (const [name, value] of Object.entries(recording.sequences)) {
      await tx.rows(sql`select setval(${name}::text, ${value}::text::bigint)`)
    }
  })
  return db
}

export async function loadFiles({ files }: Recording, dataDir: string) {
  for (const [path, bytes] of Object.entries(files)) {
    await mkdir(dirname(join(dataDir, path)), { recursive: true })
    await writeFile(join(dataDir, path), bytes, 'base64')
  }
}
