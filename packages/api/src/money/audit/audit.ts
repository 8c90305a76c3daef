import type { Db } from '@snp/db'
import { sql } from 'drizzle-orm'
import { type CheckName, checks } from './checks'

const maxExamples = 10

export interface AuditFault {
  check: CheckName
  count: number
  /** Ids of some of the movements, transactions or wallets that break the rule. */
  examples: string[]
}

export interface AuditReport {
  isClean: boolean
  faults: AuditFault[]
  wallets: number
  transactions: number
  /** XOF by account: `wallets` and each house account. They sum to zero. */
  accounts: Record<string, number>
}

async function runCheck(tx: Db, check: CheckName, tables = ''): Promise<AuditFault | null> {
  const rows = await tx.rows<{ id: string; count: number }>(
    sql`${sql.raw(tables)}
        select id, (count(*) over ())::int as count from (${sql.raw(checks[check])}) broken
        limit ${maxExamples}`,
  )
  const [first] = rows
  return first ? { check, count: first.count, examples: rows.map(({ id }) => id) } : null
}

/** `tables` narrows what each check reads. Without it, each reads the whole ledger. */
export async function findFaults(
  tx: Db,
  tables?: Record<CheckName, string>,
): Promise<AuditFault[]> {
  const faults: AuditFault[] = []
  for (const check of Object.keys(checks) as CheckName[]) {
    const fault = await runCheck(tx, check, tables?.[check])
    if (fault) faults.push(fault)
  }
  return faults
}

/** Recomputes the books from their entries. It reads one snapshot, so payments can go on meanwhile. */
export function auditBooks(db: Db): Promise<AuditReport> {
  return db.atomically(async (tx) => {
    await tx.rows(sql`set transaction isolation level repeatable read, read only`)
    await tx.rows(sql`set local statement_timeout = 0`)
    const faults = await findFaults(tx)
    // As float8, since these sums pass 32 bits and stay far below 2^53.
    const accounts = await tx.rows<{ name: string; total: number }>(
      sql`select coalesce(house_account, 'wallets') as name, sum(delta)::float8 as total
          from ledger_entries group by 1 order by 1`,
    )
    const [sizes] = await tx.rows<{ wallets: number; transactions: number }>(
      sql`select (select count(*) from wallets)::float8 as wallets,
            (select count(*) from transactions)::float8 as transactions`,
    )
    return {
      isClean: faults.length === 0,
      faults,
      wallets: sizes?.wallets ?? 0,
      transactions: sizes?.transactions ?? 0,
      accounts: Object.fromEntries(accounts.map(({ name, total }) => [name, total])),
    }
  })
}
