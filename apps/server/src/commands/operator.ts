import {
  addOperator,
  type Credentials,
  createVault,
  disableOperator,
  type Keys,
  listOperators,
  makeCredentials,
  type OperatorDeps,
  resetOperator,
} from '@snp/api'
import { handleSchema } from '@snp/contract'
import type { Db } from '@snp/db'
import { Command, InvalidArgumentError } from 'commander'
import { connect, prepareFor } from '../database'
import { dataDirOption } from '../options'
import { startupProblem } from '../problem'
import { readEnvironment } from '../serve/environment'
import { requireKeys } from '../serve/keys'
import { settingsSchema } from '../serve/settings'

interface OperatorFlags {
  demo?: true
  dataDir: string
}

const neededSettings = settingsSchema.pick({
  DATABASE_URL: true,
  ENCRYPTION_KEYS: true,
  HASHING_KEY: true,
})

function parseName(typed: string): string {
  const name = handleSchema.safeParse(typed)
  if (!name.success) throw new InvalidArgumentError('Use 3 to 20 letters (a–z), digits or _.')
  return name.data
}

async function withDeps(
  command: Command,
  work: (deps: OperatorDeps) => Promise<void>,
): Promise<void> {
  const { demo, dataDir } = command.optsWithGlobals<OperatorFlags>()
  const settings = demo ? null : readEnvironment(neededSettings, process.env)
  const keysFor = async (db: Db): Promise<Keys> =>
    settings ? requireKeys(db, settings) : (await import('@snp/api/demo')).demoKeys
  const db = await connect(dataDir)
  try {
    await prepareFor(db, demo ? 'demo' : 'serve')
    await work({ db, vault: createVault(await keysFor(db)), clock: { now: () => new Date() } })
  } finally {
    await db.close()
  }
}

function printCredentials(name: string, { password, totp }: Credentials): void {
  console.log('Give these to the operator. They are shown only once.')
  console.log(`  Name:               ${name}`)
  console.log(`  Password:           ${password}`)
  console.log(`  Authenticator key:  ${totp.secret.base32}`)
  console.log(`  Authenticator link: ${totp.toString()}`)
}

function unknownName(name: string): Error {
  return startupProblem(`No operator is named ${name}. See "snp operator list".`)
}

export const operatorCommand = new Command('operator')
  .description('manage the accounts that sign in to the support console')
  .option('--demo', 'work on the database of "demo", not that of "serve"')
  .addOption(dataDirOption)

function addNamedCommand(
  verb: string,
  description: string,
  work: (deps: OperatorDeps, name: string) => Promise<void>,
): void {
  const command = operatorCommand.command(verb).description(description)
  command
    .argument('<name>', 'the operator’s sign-in name', parseName)
    .action((name) => withDeps(command, (deps) => work(deps, name)))
}

addNamedCommand('add', 'make an operator, and print their credentials', async (deps, name) => {
  const credentials = makeCredentials(name)
  if (!(await addOperator(deps, name, credentials))) {
    throw startupProblem(`${name} already exists. "snp operator reset" gives new credentials.`)
  }
  printCredentials(name, credentials)
})

addNamedCommand('reset', 'replace credentials, and lift a "disable"', async (deps, name) => {
  const credentials = makeCredentials(name)
  if (!(await resetOperator(deps, name, credentials))) throw unknownName(name)
  printCredentials(name, credentials)
})

addNamedCommand('disable', 'sign an operator out for good', async (deps, name) => {
  if (!(await disableOperator(deps, name))) throw unknownName(name)
  console.log(`${name} can no longer sign in.`)
})

operatorCommand
  .command('list')
  .description('list the operators')
  .action(() =>
    withDeps(operatorCommand, async (deps) => {
      const all = await listOperators(deps)
      for (const { name, disabledAt } of all) console.log(disabledAt ? `${name} (disabled)` : name)
      if (all.length === 0) console.log('There is no operator yet. See "snp operator add".')
    }),
  )
