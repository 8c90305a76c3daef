import { addPause, channelsOf, liftPauses, readFreeze } from '@snp/api'
import { allMoney } from '@snp/contract/support'
import { type Db, pauses } from '@snp/db'
import { Command, Option } from 'commander'
import { reachPostgres, requireTables } from '../database'
import { startupProblem } from '../problem'
import { readEnvironment } from '../serve/environment'
import { providersOf } from '../serve/gateways'
import { settingsSchema } from '../serve/settings'

interface Flags {
  topUps?: true
  withdrawals?: true
  unreconciled?: string[]
}

/** Pausing all money reads only DATABASE_URL, so that it works even when other settings are wrong. */
function scopesOf(providerId: string | undefined, { topUps, withdrawals }: Flags): string[] {
  if (!providerId && (topUps || withdrawals))
    throw startupProblem('Name the operator, such as mtn-ci.')
  if (!providerId) return [allMoney]
  const settings = readEnvironment(settingsSchema, process.env)
  const all = channelsOf(providersOf(settings))
  const scopes = all
    .filter(({ provider }) => provider.id === providerId)
    .filter(({ direction }) => !(direction === 'collect' ? withdrawals : topUps))
    .map(({ scope }) => scope)
  if (scopes.length > 0) return scopes
  const known = all.map(({ scope }) => describe(scope)).join(', ') || 'none'
  throw startupProblem(`That is not set up for ${providerId}. These are: ${known}.`)
}

function describe(scope: string): string {
  if (scope === allMoney) return 'all money'
  return scope.replace(':collect', ' top-ups').replace(':payout', ' withdrawals')
}

async function requireReconciled(db: Db, excused: string[]): Promise<void> {
  if (!(await readFreeze(db, []))) return
  const ids = providersOf(readEnvironment(settingsSchema, process.env)).map(({ id }) => id)
  const freeze = await readFreeze(
    db,
    ids.filter((id) => !excused.includes(id)),
  )
  if (!freeze?.unreconciled.length) return
  throw startupProblem(
    `Money stays frozen after the restore until "snp reconcile" has found no difference on each day from ${freeze.from} to ${freeze.to} for: ${freeze.unreconciled.join(', ')}.`,
  )
}

function defineCommand(
  name: string,
  description: string,
  change: (tx: Db, scope: string, flags: Flags) => Promise<string>,
): Command {
  return new Command(name)
    .description(description)
    .argument('[operator]', 'an operator’s id, such as mtn-ci; without one, all money')
    .addOption(new Option('--top-ups', 'only its top-ups').conflicts('withdrawals'))
    .option('--withdrawals', 'only its withdrawals')
    .action(async (providerId: string | undefined, flags: Flags) => {
      const scopes = scopesOf(providerId, flags)
      const { DATABASE_URL } = readEnvironment(
        settingsSchema.pick({ DATABASE_URL: true }),
        process.env,
      )
      const db = await reachPostgres(DATABASE_URL)
      await requireTables(db)
      for (const scope of scopes) {
        console.log(`${await db.atomically((tx) => change(tx, scope, flags))}: ${describe(scope)}.`)
      }
      const paused = await db
        .selectDistinct({ scope: pauses.scope })
        .from(pauses)
        .orderBy(pauses.scope)
      const others = paused.flatMap(({ scope }) => (scopes.includes(scope) ? [] : describe(scope)))
      if (others.length > 0) console.log(`Still paused: ${others.join(', ')}.`)
      await db.close()
    })
}

export const pauseCommand = defineCommand(
  'pause',
  'stop new payments on every node at once, until "snp resume"',
  async (tx, scope) =>
    (await addPause({ tx, now: new Date() }, scope, 'owner')) ? 'Paused' : 'Already paused',
)

export const resumeCommand = defineCommand(
  'resume',
  'end a pause, whatever caused it',
  async (tx, scope, { unreconciled = [] }) => {
    if (scope === allMoney) await requireReconciled(tx, unreconciled)
    return (await liftPauses(tx, scope)) ? 'Reopened' : 'Was not paused'
  },
).option(
  '--unreconciled <operators...>',
  'after a restore, do without their statements, and risk paying twice',
)
