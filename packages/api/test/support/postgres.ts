import { randomUUID } from 'node:crypto'
import { connectPostgres } from '@snp/db'
import { sql } from 'drizzle-orm'
import { prepareDatabase } from './prepare-database'

function serverUrl() {
  const url = process.env.TEST_DATABASE_URL
  if (!url)
    throw new Error('Set TEST_DATABASE_URL to a PostgreSQL where tests may create databases.')
  return url
}

async function administer(command: string, url = serverUrl()) {
  const db = connectPostgres(url)
  await db.rows(sql.raw(command)).finally(db.close)
}

/** A database of its own on the test server, empty or copied from a template. */
export async function createPostgresDatabase(template = 'template0') {
  const name = `snp_test_${randomUUID().replaceAll('-', '')}`
  await administer(`create database ${name} template ${template}`)
  const url = Object.assign(new URL(serverUrl()), { pathname: name }).href
  const run = (command: string) => administer(command, url)
  return { name, url, run, drop: () => administer(`drop database ${name} with (force)`) }
}

export async function createPostgresTemplate() {
  const template = await createPostgresDatabase()
  const db = connectPostgres(template.url)
  await prepareDatabase(db).finally(db.close)
  return template
}
