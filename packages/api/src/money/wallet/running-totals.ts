import type { Db } from '@snp/db'
import { type SQL, sql } from 'drizzle-orm'

/** A running total is kept every so many transactions, so a sum reads fewer rows than this. */
export const runningTotalStride = 1_000

/** A query for one row, also when no running total is kept yet. */
function lastKept(userId: string, type: SQL, time: string): SQL {
  return sql`(select coalesce(max(up_to), '-infinity') as up_to, coalesce(max(count), 0) as count,
      coalesce(max(total), 0) as total
    from (select * from running_totals where user_id = ${userId} and type = ${type} and up_to <= ${time}
          order by up_to desc limit 1) latest)`
}

/** A query for the `count` and `total` of a type up to a time, and how many rows it had to `read`. */
export function totalUpTo(userId: string, type: SQL, time: string): SQL {
  return sql`(select kept.count + rest.count as count, kept.total + rest.total as total, rest.count as read
    from ${lastKept(userId, type, time)} kept, lateral (
      select count(*) as count, coalesce(sum(amount), 0) as total from transactions
      where user_id = ${userId} and type = ${type} and created_at > kept.up_to and created_at <= ${time}) rest)`
}

/** Under the wallet's lock, so that no payment is half written. A busy wallet is left for later. */
async function keepNext(tx: Db, userId: string, type: string): Promise<boolean> {
  const locked = await tx.rows(
    sql`select 1 from wallets where user_id = ${userId} for share skip locked`,
  )
  if (locked.length === 0) return false
  const [next] = await tx.rows<{ at: string }>(sql`
    select created_at::text as at from transactions
    where user_id = ${userId} and type = ${type}
      and created_at > (select up_to from ${lastKept(userId, sql`${type}`, 'infinity')} kept)
    order by created_at offset ${runningTotalStride - 1} limit 1`)
  if (!next) return false
  await tx.rows(sql`insert into running_totals (user_id, type, up_to, count, total)
    select ${userId}, ${type}, ${next.at}, count, total
    from ${totalUpTo(userId, sql`${type}`, next.at)} reached on conflict do nothing`)
  return true
}

/** Running totals are written when a read first needs them, so that payments do no extra work. */
export async function keepRunningTotals(db: Db, userId: string, type: string): Promise<void> {
  let hasKept = true
  while (hasKept) hasKept = await db.atomically((tx) => keepNext(tx, userId, type))
}
