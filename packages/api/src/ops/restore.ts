import { alerts, type Db, numberChanges, queuedTexts, smsCodes } from '@snp/db'
import { isNotNull, sql } from 'drizzle-orm'
import { allowSignInsAfterRestore } from '../account/sign-in/code-limits'
import { endAllSessions } from '../members/sessions'
import { freezeMoney } from '../money/closing/freeze'
import { found } from '../platform/refusal'
import { readStamp, writeStamp } from '../platform/stamps'
import { disableOperator, listOperators, type OperatorDeps } from '../support/operators'

const unfinished = 'unfinished_restore'
const timelineStamp = 'recovered-timeline'
const lockId = 7_303

/** Call it before loading a dump, so that a restore which is cut short is still locked down. */
export async function beginRestore(db: Db): Promise<void> {
  await db.rows(sql`create schema if not exists ${sql.identifier(unfinished)}`)
}

/** Drops pending changes of PIN and number, which their owners may have cancelled after the backup. */
async function dropPendingChanges(tx: Db): Promise<void> {
  await tx.delete(numberChanges)
  await tx.rows(sql`
    update wallets set pin_reset = null, version = version + 1,
      outgoing_held_until = (pin_reset->>'earlierHold')::timestamptz
    where pin_reset is not null and not (pin_reset->>'isBySupport')::boolean`)
}

/** Drops queued texts and SMS codes, which were probably sent and used after the backup. */
async function dropStaleTexts(tx: Db): Promise<void> {
  await tx.delete(smsCodes)
  await tx.delete(queuedTexts)
  await tx.update(alerts).set({ textDueAt: null }).where(isNotNull(alerts.textDueAt))
}

async function readLastEntryTime(db: Db): Promise<Date | undefined> {
  const text = 'select created_at as at from ledger_entries order by id desc limit 1'
  return (await db.run<{ at: Date }>({ name: '', text }, []))[0]?.at
}

/**
 * Trusts nothing that may have changed after the moment to which a database went back: every session
 * ends, every operator needs a reset, and money stays still until the owner reopens it.
 */
export function lockDown(deps: OperatorDeps, lostSince?: Date): Promise<void> {
  return deps.db.atomically(async (tx) => {
    const inside = { ...deps, db: tx }
    const now = deps.clock.now()
    await freezeMoney(tx, now, lostSince ?? (await readLastEntryTime(tx)) ?? now)
    await endAllSessions(tx, now, 'restored')
    await dropStaleTexts(tx)
    await dropPendingChanges(tx)
    await allowSignInsAfterRestore(tx, now)
    for (const { name, disabledAt } of await listOperators(inside)) {
      if (!disabledAt) await disableOperator(inside, name)
    }
    await tx.rows(sql`drop schema if exists ${sql.identifier(unfinished)}`)
  })
}

/** Null unless the database awaits its lock-down. `timeline` is that of a recovery from the archive. */
async function findRecovery(db: Db): Promise<{ timeline: string | null } | null> {
  // A recovery starts a new timeline, and deploy/postgres/pgbackrest.conf has it set `snp.recovered`.
  const [signs] = await db.rows<{ isUnfinished: boolean; timeline: string | null }>(sql`
    select exists (select from pg_namespace where nspname = ${unfinished}) as "isUnfinished",
      case when current_setting('snp.recovered', true) = 'on'
        then left(pg_walfile_name(pg_current_wal_lsn()), 8) end as timeline`)
  const { isUnfinished, timeline } = found(signs)
  const isRecovered = timeline !== null && timeline !== (await readStamp(db, timelineStamp))
  return isRecovered || isUnfinished ? { timeline } : null
}

/** Locks a database down, once, if it was recovered from the log archive or its restore was cut short. */
export async function noticeRecovery(deps: OperatorDeps): Promise<boolean> {
  // Every new connection asks, so the usual answer takes no lock.
  if (!(await findRecovery(deps.db))) return false
  return deps.db.atomically(async (tx) => {
    await tx.rows(sql`select pg_advisory_xact_lock(${lockId})`)
    const recovery = await findRecovery(tx)
    if (!recovery) return false
    if (recovery.timeline) await writeStamp(tx, timelineStamp, recovery.timeline)
    await lockDown({ ...deps, db: tx })
    return true
  })
}
