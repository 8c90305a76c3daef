import { Command } from 'commander'
import { prepareFor, reachPostgres } from '../database'
import { readEnvironment } from '../serve/environment'
import { settingsSchema } from '../serve/settings'

async function runMigrate(): Promise<void> {
  const { DATABASE_URL } = readEnvironment(settingsSchema.pick({ DATABASE_URL: true }), process.env)
  const db = await reachPostgres(DATABASE_URL)
  await prepareFor(db, 'serve')
  await db.close()
  console.log('The database is up to date.')
}

export const migrateCommand = new Command('migrate')
  .description('bring the database of "serve" up to date, without starting a server')
  .action(runMigrate)
