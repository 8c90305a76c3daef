import type { AuditResult } from '@snp/contract/support'
import type { Db } from '@snp/db'
import { sql } from 'drizzle-orm'
import { dropStamp, readStamp, writeStamp } from '../../platform/stamps'
import { findFaults } from './audit'
import { findSettledId, moveMark, readMark } from './mark'
import { gatherRecent, recentTables } from './recent'

export interface LastAudit extends AuditResult {
  /** How far wallets' balances are from the sums of their entries, in XOF. */
  drift: number
}

const resultStamp = 'audit-result'
const askedStamp = 'full-audit-asked'
const lockId = 7_302

async function measureDrift(tx: Db, tables = ''): Promise<number> {
  const [row] = await tx.rows<{ drift: number }>(
    sql`${sql.raw(tables)}
        select coalesce(sum(abs(coalesce(balance, 0) - coalesce(total, 0))), 0)::float8 as drift
        from wallets full join (select wallet_id as user_id, sum(delta) as total from ledger_entries
                                where wallet_id is not null group by 1) e using (user_id)`,
  )
  return row?.drift ?? 0
}

export async function readLastAudit(db: Db): Promise<LastAudit | null> {
  return JSON.parse((await readStamp(db, resultStamp)) ?? 'null')
}

export function askFullAudit(db: Db): Promise<void> {
  return writeStamp(db, askedStamp, 'yes')
}

export async function isFullAuditAsked(db: Db): Promise<boolean> {
  return (await readStamp(db, askedStamp)) !== undefined
}

/**
 * Audits from the last clean audit's mark, and leaves the result where every node can report it.
 * After a fault it audits everything, so only a repair clears one. Null while another node audits.
 */
export async function continueAudit(db: Db, now: Date): Promise<LastAudit | null> {
  const isAsked = await isFullAuditAsked(db)
  const settledId = await findSettledId(db)
  const result = await db.atomically(async (tx) => {
    await tx.rows(sql`set transaction isolation level repeatable read`)
    const [lock] = await tx.rows<{ isOurs: boolean }>(
      sql`select pg_try_advisory_xact_lock(${lockId}) as "isOurs"`,
    )
    if (!lock?.isOurs) return null
    const wasClean = (await readLastAudit(tx))?.faults.length === 0
    const mark = wasClean && !isAsked ? await readMark(tx) : 0
    if (mark > 0) await gatherRecent(tx, mark)
    const tables = mark > 0 ? recentTables : undefined
    const faults = await findFaults(tx, tables)
    if (faults.length === 0) await moveMark(tx, mark, Math.max(mark, settledId))
    const drift = faults.length > 0 ? await measureDrift(tx, tables?.balances) : 0
    const audit: LastAudit = { at: now.toISOString(), isFull: mark === 0, faults, drift }
    await writeStamp(tx, resultStamp, JSON.stringify(audit))
    return audit
  })
  if (result && isAsked) await dropStamp(db, askedStamp)
  return result
}
