import { openAsBlob, statSync } from 'node:fs'
import { basename } from 'node:path'
import { isRefusal, readLastStatement, reconcile } from '@snp/api'
import { describeError } from '@snp/contract'
import type { Period, Reconciliation, StatementColumns } from '@snp/contract/support'
import { isUnreadable, readStatement } from '@snp/statements'
import { Command, Option } from 'commander'
import { reachPostgres, requireTables } from '../database'
import { parseDay } from '../options'
import { startupProblem } from '../problem'
import { readEnvironment } from '../serve/environment'
import { providersOf } from '../serve/gateways'
import { settingsSchema } from '../serve/settings'
import { printTable } from '../table'

type Flags = Partial<StatementColumns & Period & { day: string }>

const kinds = { only_there: 'Only there', only_here: 'Only here', different: 'Different' }

function print(id: string, result: Reconciliation): void {
  const { from, to, matchedCount, differenceCount, differences } = result
  console.log(`${id}, ${from} to ${to}: ${matchedCount} matched, ${differenceCount} to explain.`)
  if (differenceCount === 0) return
  printTable(
    ['', 'Day', 'Reference', 'Statement', 'Ledger', 'Number', 'Our status'],
    differences.map(({ kind, day, reference, there, here, number, status }) => [
      kinds[kind],
      day,
      reference,
      there,
      here,
      number,
      status ?? '',
    ]),
  )
  if (differenceCount > differences.length)
    console.log(`These are the first ${differences.length}.`)
}

async function openFile(path: string): Promise<{ name: string; content: Blob }> {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile())
    throw startupProblem(`There is no file ${path}.`)
  return { name: basename(path), content: await openAsBlob(path) }
}

async function runReconcile(id: string, paths: string[], flags: Flags): Promise<void> {
  const { day, from = day, to = day, ...named } = flags
  const settings = readEnvironment(settingsSchema, process.env)
  const ids = providersOf(settings).map((provider) => provider.id)
  if (!ids.includes(id))
    throw startupProblem(`${id} is not set up. These are: ${ids.join(', ') || 'none'}.`)
  const files = await Promise.all(paths.map(openFile))
  const db = await reachPostgres(settings.DATABASE_URL)
  try {
    await requireTables(db)
    const columns = { ...(await readLastStatement(db, id)).columns, ...named }
    const statement = await readStatement({ files, columns, from, to, now: new Date() })
    const result = await reconcile(db, new Date(), id, statement)
    print(id, result)
    process.exitCode = result.differenceCount > 0 ? 2 : 0
  } catch (error) {
    if (isRefusal(error)) throw startupProblem(describeError(error.refusal, 'en', error.details))
    throw isUnreadable(error) ? startupProblem(error.message) : error
  } finally {
    await db.close()
  }
}

export const reconcileCommand = new Command('reconcile')
  .description('match an operator’s statement to the ledger; exits with 2 on any difference')
  .argument('<operator>', 'its id, such as mtn-ci')
  .argument('<files...>', 'CSV or xlsx: one for each of your accounts there')
  .addOption(
    new Option('--day <day>', 'the one day that it covers')
      .argParser(parseDay)
      .conflicts(['from', 'to']),
  )
  .option('--from <day>', 'its first day (default: that of its earliest line)', parseDay)
  .option('--to <day>', 'its last day (default: that of its latest line)', parseDay)
  .optionsGroup('Headings of its columns, remembered for this operator ("" forgets one):')
  .option('--date <heading>', 'the date')
  .option('--reference <heading>', 'the operator’s transaction id, or ours')
  .option('--amount <heading>', 'the amount, with or without a sign')
  .option('--credit <heading>', 'money in, in place of --amount')
  .option('--debit <heading>', 'money out, in place of --amount')
  .option('--fee <heading>', 'a fee on top of the amount, if there is one')
  .option('--status <heading>', 'the status, if failed payments are listed too')
  .option('--number <heading>', 'the customer’s phone number, if there is one')
  .action(runReconcile)
