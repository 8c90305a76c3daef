import { buildServer } from '@snp/api'
import { connectPostgres } from '@snp/db'
import { Command } from 'commander'
import { prepareFor } from '../database'
import { listen } from '../listen'
import { dataDirOption, portOption } from '../options'
import { createServeDeps } from '../serve/deps'
import { readEnvironment } from '../serve/environment'
import { settingsSchema } from '../serve/settings'

interface ServeFlags {
  port: number
  host: string
  dataDir: string
}

async function runServe({ port, host, dataDir }: ServeFlags): Promise<void> {
  const settings = readEnvironment(settingsSchema, process.env)
  const db = connectPostgres(settings.DATABASE_URL)
  await prepareFor(db, 'serve')
  const deps = await createServeDeps(settings, db, dataDir)
  const openPort = await listen(await buildServer(deps), db, { host, port })

  const operators = deps.providers.map(({ id }) => id).join(', ')
  console.log(`Serving ${settings.PUBLIC_URL} on ${host}:${openPort}`)
  console.log(operators ? `Operators: ${operators}` : 'No operator is set up: nobody can top up.')
}

export const serveCommand = new Command('serve')
  .description('run with real money: PostgreSQL, real operators and codes by SMS')
  .addOption(portOption)
  .addOption(dataDirOption)
  .option('--host <address>', 'address to listen on', '127.0.0.1')
  .action(runServe)
