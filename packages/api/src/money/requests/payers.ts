import type { Person } from '@snp/contract'
import { type Db, isKeptPayment, users } from '@snp/db'
import { and, eq, ne, type SQL, sql } from 'drizzle-orm'
import { personColumns, toPerson } from '../../members/person'
import { isFollowing, isVisibleTo } from '../../members/visibility'

/** Only this many recent receipts are read, so that a long history is no slower. */
const scannedReceipts = 200

/** For a query of `users`. Only a member's own act, a follow or a payment, lets another ask her. */
function mayBeAskedBy(askerId: string): SQL | undefined {
  return and(
    ne(users.id, askerId),
    isVisibleTo(askerId),
    sql`exists (select from users asker where asker.id = ${askerId} and asker.status = 'active')`,
    sql`(${isFollowing(users.id, askerId)} or exists (select from transactions
      where user_id = ${users.id} and counterparty_id = ${askerId} and ${isKeptPayment} offset 0))`,
  )
}

export async function mayAsk(db: Db, askerId: string, payerId: string): Promise<boolean> {
  return (await db.$count(users, and(eq(users.id, payerId), mayBeAskedBy(askerId)))) > 0
}

export async function readRecentPayers(db: Db, askerId: string): Promise<Person[]> {
  const rows = await db
    .select(personColumns)
    .from(users)
    .innerJoin(
      sql`(select counterparty_id as payer_id, max(created_at) as last_at from (
          select counterparty_id, created_at from transactions
          where user_id = ${askerId} and type = 'receipt'
          order by created_at desc limit ${scannedReceipts}) latest group by counterparty_id) paid`,
      sql`paid.payer_id = ${users.id}`,
    )
    .where(mayBeAskedBy(askerId))
    .orderBy(sql`paid.last_at desc`)
  return rows.map(toPerson)
}
