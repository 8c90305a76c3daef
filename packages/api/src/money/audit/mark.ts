import { setTimeout } from 'node:timers/promises'
import type { Db } from '@snp/db'
import { type SQL, sql } from 'drizzle-orm'
import { readStamp, writeStamp } from '../../platform/stamps'

const stamp = 'audited-entry'
const askAgainMs = 20

/** The id of the last entry of the last clean audit, or 0. */
export async function readMark(db: Db): Promise<number> {
  return Number((await readStamp(db, stamp)) ?? 0)
}

async function listWriters(db: Db): Promise<string[]> {
  const rows = await db.rows<{ id: string }>(
    sql`select virtualtransaction as id from pg_locks
        where relation = 'ledger_entries'::regclass and mode = 'RowExclusiveLock' and pid <> pg_backend_pid()
          and database = (select oid from pg_database where datname = current_database())`,
  )
  return rows.map(({ id }) => id)
}

/**
 * The highest entry id that is safe to audit. Ids commit out of order, so it waits for current
 * writers.
 */
export async function findSettledId(db: Db): Promise<number> {
  const [last] = await db.rows<{ id: number | null }>(
    sql`select max(id)::float8 as id from ledger_entries`,
  )
  const writers = await listWriters(db)
  while ((await listWriters(db)).some((id) => writers.includes(id))) await setTimeout(askAgainMs)
  return last?.id ?? 0
}

/** Rows as `audited_days` has them, for the entries `e` that match. */
export function sumByDay(which: SQL): SQL {
  return sql`
    select (e.created_at at time zone 'UTC')::date as day, coalesce(house_account, 'wallets') as account,
      coalesce(case when house_account like 'clearing:%' then coalesce(
        (select kind from bookings where id = e.transaction_id),
        (select type from transactions where id = e.transaction_id)) end, '') as kind,
      sum(delta) as total
    from ledger_entries e where ${which} group by 1, 2, 3`
}

/** Adds the entries after `from` and up to `to` to the audited sums. From 0, it makes them anew. */
export async function moveMark(tx: Db, from: number, to: number): Promise<void> {
  const isAdded = sql`e.id > ${from} and e.id <= ${to}`
  if (from === 0) {
    await tx.rows(sql`delete from audited_balances`)
    await tx.rows(sql`delete from audited_days`)
  }
  await tx.rows(sql`
    insert into audited_balances as kept (wallet_id, balance)
    select wallet_id, sum(delta) from ledger_entries e where ${isAdded} and wallet_id is not null group by 1
    on conflict (wallet_id) do update set balance = kept.balance + excluded.balance`)
  await tx.rows(sql`
    insert into audited_days as kept (day, account, kind, total) ${sumByDay(isAdded)}
    on conflict (day, account, kind) do update set total = kept.total + excluded.total`)
  await writeStamp(tx, stamp, String(to))
}
