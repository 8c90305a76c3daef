// Records a release's storage format. See "Storage formats" in docs/contributing.md.
import { readdir, readFile } from 'node:fs/promises'
import { join, relative } from 'node:path'
import { connectPostgres } from '@snp/db'
import { sql } from 'drizzle-orm'
import { ask, type Reply, writeRecording } from './recording'
import { storeOneOfEverything } from './scene'

const [format, url, databaseUrl, dataDir] = process.argv.slice(2)

const memberPaths = `/me /me/sessions /me/pin-reset /me/blocks /wallet /wallet/spending /methods
  /transactions?limit=100 /transactions/under-way /requests /payees /notifications?limit=100
  /notifications/unread /notifications/settings /conversations /conversations/unread /stories /feed
  /discover?q=kone`.split(/\s+/)
const supportPaths = `overview reports hidden suspended queues/disputes queues/stuck queues/suspense
  queues/approvals`.split(/\s+/)

async function readEverything({ tokens, views, caseIds }) {
  const replies: Reply[] = []
  const read = async (reader, path) => replies.push(await ask(url, tokens, reader, path))
  for (const reader of Object.keys(tokens).filter((name) => !name.startsWith('sample_'))) {
    for (const path of memberPaths) await read(reader, path)
  }
  for (const [reader, path] of views) await read(reader, path)
  for (const path of supportPaths) await read('sample_first', `/support/${path}`)
  for (const id of caseIds) await read('sample_first', `/support/transactions/${id}`)
  await read('sample_first', '/support/log?limit=100')
  return replies
}

async function dumpDatabase() {
  const db = connectPostgres(databaseUrl)
  const tables = {}
  const names = await db.rows<{ name: string }>(
    sql`select schemaname || '.' || relname as name from pg_stat_user_tables order by 1`,
  )
  for (const { name } of names) {
    const [{ rows }] = await db.rows(sql.raw(`select json_agg(t)::text as rows from ${name} t`))
    if (rows) tables[name] = rows
  }
  const [{ sequences }] = await db.rows(
    sql`select json_object_agg(schemaname || '.' || sequencename, last_value::text) as sequences
        from pg_sequences where last_value is not null`,
  )
  await db.close()
  return { tables, sequences }
}

async function dumpFiles() {
  const files = {}
  const entries = await readdir(join(dataDir, 'media'), { recursive: true, withFileTypes: true })
  for (const { parentPath, name } of entries.filter((entry) => entry.isFile())) {
    const path = join(parentPath, name)
    files[relative(dataDir, path)] = await readFile(path, 'base64')
  }
  return files
}

const scene = await storeOneOfEverything(url)
// Opening a case is logged, so only a second reading leaves the database as it found it.
await readEverything(scene)
const stored = { ...(await dumpDatabase()), files: await dumpFiles() }
const replies = await readEverything(scene)
const { tokens, ids } = scene
const at = (await ask(url, tokens, 'awa', '/health')).body.time
await writeRecording(format, { at, ...stored, tokens, ids, replies })
