import { maxCountedPayments, type Payee, repeatWindowSeconds } from '@snp/contract'
import { isKeptPayment, users } from '@snp/db'
import { and, eq, ne, type SQL, sql } from 'drizzle-orm'
import { personColumns, toPerson } from '../../members/person'
import { isFollowing, isVisibleTo } from '../../members/visibility'
import { secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { found } from '../../platform/refusal'

const maxContacts = 100
/** Only this many recent sends are read, so that a long history is no slower. */
const scannedSends = 200

function relationOf(isFollowed: boolean, followsPayer: boolean): Payee['relation'] {
  if (isFollowed) return followsPayer ? 'friend' : 'following'
  return followsPayer ? 'follower' : 'none'
}

async function readPayees({ db, clock }: Deps, payerId: string, which: SQL): Promise<Payee[]> {
  const repeatSince = secondsAfter(clock.now(), -repeatWindowSeconds).toISOString()
  const fromSends = sql`from transactions
    where user_id = ${payerId} and counterparty_id = ${users.id} and ${isKeptPayment}`
  const isFollowed = isFollowing(payerId, users.id)
  const followsPayer = isFollowing(users.id, payerId)
  const rows = await db
    .select({
      person: personColumns,
      isFollowed,
      followsPayer,
      timesPaid: sql<number>`paid.times`,
      lastPaidAt: sql`paid.last_at`.mapWith(users.createdAt),
      // A separate subquery, so that the count of payments below reads only the index.
      justPaid: sql<number[]>`array(select amount ${fromSends} and created_at > ${repeatSince}
        order by created_at desc limit ${maxCountedPayments})`,
    })
    .from(users)
    .crossJoinLateral(
      sql`(select count(*)::int as times, max(created_at) as last_at
           from (select created_at ${fromSends} order by created_at desc limit ${maxCountedPayments}) latest) paid`,
    )
    .where(and(which, ne(users.id, payerId), isVisibleTo(payerId)))
    .orderBy(
      sql`paid.last_at desc nulls last`,
      sql`${isFollowed} and ${followsPayer} desc`,
      users.foldedName,
    )
    .limit(maxContacts)
  return rows.map((row) => ({
    ...toPerson(row.person),
    relation: relationOf(row.isFollowed, row.followsPayer),
    timesPaid: row.timesPaid,
    lastPaidAt: row.timesPaid > 0 ? row.lastPaidAt.toISOString() : null,
    justPaid: row.justPaid,
  }))
}

export async function readPayee(deps: Deps, payerId: string, payeeId: string): Promise<Payee> {
  const [payee] = await readPayees(deps, payerId, eq(users.id, payeeId))
  return found(payee)
}

/** Recent payees, friends and people followed. */
export function isContactOf(payerId: string): SQL {
  return sql`${users.id} = any(array(
      (select counterparty_id from transactions where user_id = ${payerId} and ${isKeptPayment}
       order by created_at desc limit ${scannedSends})
      union
      (select followee_id from follows where follower_id = ${payerId} and is_mutual
       order by created_at desc limit ${maxContacts})
      union
      (select followee_id from follows where follower_id = ${payerId}
       order by created_at desc limit ${maxContacts})))`
}

export function readContacts(deps: Deps, payerId: string): Promise<Payee[]> {
  return readPayees(deps, payerId, isContactOf(payerId))
}
