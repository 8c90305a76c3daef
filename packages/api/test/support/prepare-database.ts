import type { Database } from '@snp/db'
import { clockStamp } from '../../src/demo/deps'
import { writeStamp } from '../../src/platform/stamps'

/** A morning in the middle of a month, so that no test meets a midnight that it did not ask for. */
const testsStartAt = Date.parse('2036-03-12T09:00:00Z')

/** Migrates the database, and sets the clock of every demo server that opens it or a copy of it. */
export async function prepareDatabase(db: Database) {
  await db.migrate()
  await writeStamp(db, clockStamp, String(Math.round((testsStartAt - Date.now()) / 1000)))
}
