import type { Db } from '@snp/db'
import { sql } from 'drizzle-orm'
import { auditBooks } from '../money/audit/audit'
import type { Api } from '../platform/domain'
import { readStamp, writeStamp } from '../platform/stamps'

export interface LastAudit {
  atSeconds: number
  faultCounts: Record<string, number>
  /** How far wallets' balances are from the sums of their entries, in XOF. */
  drift: number
}

const stamp = 'last-audit'

async function measureDrift(db: Db): Promise<number> {
  const [row] = await db.rows<{ drift: number }>(
    sql`select coalesce(sum(abs(coalesce(balance, 0) - coalesce(total, 0))), 0)::float8 as drift
        from wallets full join (select wallet_id as user_id, sum(delta) as total from ledger_entries
                                where wallet_id is not null group by 1) e using (user_id)`,
  )
  return row?.drift ?? 0
}

/** One node audits, and leaves the result where all can report it. `db` has no time limit. */
export function scheduleAudits({ scheduler, deps }: Api, db: Db, everySeconds: number): void {
  async function run(): Promise<void> {
    const { isClean, faults } = await auditBooks(db)
    if (!isClean) deps.log.error({ faults }, 'the books are not clean')
    const audit: LastAudit = {
      atSeconds: deps.clock.now().getTime() / 1000,
      faultCounts: Object.fromEntries(faults.map(({ check, count }) => [check, count])),
      drift: isClean ? 0 : await measureDrift(db),
    }
    await writeStamp(db, stamp, JSON.stringify(audit))
  }
  scheduler.add({ name: 'audit', everySeconds, run })
}

export async function readLastAudit(db: Db): Promise<LastAudit | null> {
  return JSON.parse((await readStamp(db, stamp)) ?? 'null')
}
