import { methodNames, type Pauses } from '@snp/contract'
import { allMoney, type PauseCause } from '@snp/contract/support'
import { type Db, pauses, stamps } from '@snp/db'
import { and, eq, sql } from 'drizzle-orm'
import type { Commit } from '../../platform/commit'
import type { Deps } from '../../platform/deps'
import { found, refuse } from '../../platform/refusal'
import { writeStamp } from '../../platform/stamps'
import { type Channel, channelsOf } from './channels'

const versionStamp = 'pauses-version'
/**
 * Marks a change that no node has announced yet. `snp pause` and `snp restore` cannot reach
 * sockets.
 */
const newsStamp = 'pauses-unannounced'

async function noteChange(tx: Db, changed: unknown[]): Promise<boolean> {
  if (changed.length === 0) return false
  await tx
    .insert(stamps)
    .values({ name: versionStamp, value: '2' })
    .onConflictDoUpdate({ target: stamps.name, set: { value: sql`${stamps.value}::int + 1` } })
  await writeStamp(tx, newsStamp, '')
  return true
}

/** Each cause is a separate pause, so an outage that ends does not lift a pause made by hand. */
export async function addPause(
  { tx, now }: Pick<Commit, 'tx' | 'now'>,
  scope: string,
  cause: PauseCause,
): Promise<boolean> {
  const added = tx.insert(pauses).values({ scope, cause, since: now }).onConflictDoNothing()
  return noteChange(tx, await added.returning())
}

/** With no `cause`, whatever paused it. */
export async function liftPauses(tx: Db, scope: string, cause?: PauseCause): Promise<boolean> {
  const which = and(eq(pauses.scope, scope), cause && eq(pauses.cause, cause))
  return noteChange(tx, await tx.delete(pauses).where(which).returning())
}

/** Ignores a pause of all money, which is in `Books.isPaused`. */
export async function isChannelPaused(db: Db, { scope }: Channel): Promise<boolean> {
  return (await db.$count(pauses, eq(pauses.scope, scope))) > 0
}

export async function requireOpenChannel(db: Db, channel: Channel): Promise<void> {
  if (!(await isChannelPaused(db, channel))) return
  const code = channel.direction === 'collect' ? 'top_ups_paused' : 'withdrawals_paused'
  throw refuse(code, { operator: methodNames[channel.provider.kind].en })
}

/** The pauses as members see them, without their causes. */
export async function readPauses({ db, providers }: Deps): Promise<Pauses> {
  const [state] = await db.rows<{ version: number | null; scopes: string[] }>(
    sql`select (select value::int from ${stamps} where name = ${versionStamp}) as version,
          array(select scope from ${pauses}) as scopes`,
  )
  const { version, scopes } = found(state)
  return {
    version: version ?? 1,
    isAllPaused: scopes.includes(allMoney),
    transfers: channelsOf(providers)
      .filter(({ scope }) => scopes.includes(scope))
      .map(({ provider: { kind, countries }, direction }) => ({
        kind,
        countries: [...countries],
        direction,
      })),
  }
}

/** Tells every open app of a change that has not been told yet. One node wins each. */
export async function announcePauses(deps: Deps): Promise<void> {
  const news = await deps.db.delete(stamps).where(eq(stamps.name, newsStamp)).returning()
  if (news.length === 0) return
  const frame = { type: 'pauses.changed', pauses: await readPauses(deps) } as const
  deps.live.publish([{ memberId: null, frame }])
}
