import { bookingKinds, type Period } from '@snp/contract/support'
import { bookings, type Db } from '@snp/db'
import { lengthen, shorten } from '@snp/providers'
import { and, between, eq, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm'
import { clearingAccountOf } from '../ledger/movements'
import { matchKeyOf } from '../ledger/reference'
import { boundsOf } from './period'

/** A transfer or a booking, as its operator's statement should show it. */
export interface Movement {
  reference: string
  /** Every name that a statement may give it. */
  keys: string[]
  day: string
  /** Below zero when money left the operator, and zero while the ledger says that none has moved. */
  amount: number
  transactionId: string | null
  status: string | null
}

/** Our own reference, whole or as it is shortened for some operators. */
function ownReferenceOf(key: string): string | null {
  const text = key.toLowerCase()
  const whole = text.padStart(36, '0')
  if (/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(whole)) return whole
  return text.length > 20 ? lengthen(text.padStart(25, '0')) : null
}

const listOf = (values: string[]): SQL =>
  sql`array(select json_array_elements_text(${JSON.stringify(values)}::text::json))`

/** The operator's movements that have one of these keys, and any that may belong to the period. */
export async function readMovements(
  db: Db,
  providerId: string,
  keys: string[],
  period?: Period,
): Promise<Movement[]> {
  const { start = null, end = null } = period ? boundsOf(period) : {}
  const clearing = clearingAccountOf(providerId)
  const ownReferences = keys.flatMap((key) => ownReferenceOf(key) ?? [])
  type Row = Omit<Movement, 'keys'> & { providerRef: string | null }
  const transfers = await db.rows<Row>(sql`
    select f.reference, t.provider_ref as "providerRef", t.id as "transactionId", t.status,
      case when f.ended_at is null then 0 else coalesce(-e.total, 0)::int end as amount,
      coalesce(f.statement_day,
        (greatest(t.created_at, f.ended_at, e.last) at time zone 'UTC')::date)::text as day
    from (
      select id from transactions
        where ltrim(upper(provider_ref), '0') = any(${listOf(keys)}) and provider_ref is not null
      union select transaction_id from transfers where reference = any(${listOf(ownReferences)}::uuid[])
      union select transaction_id from transfers where ended_at >= ${start} and ended_at < ${end}
      union select transaction_id from transfers
        where statement_day between ${period?.from ?? null} and ${period?.to ?? null}
      union select transaction_id from ledger_entries
        where house_account = ${clearing} and created_at >= ${start} and created_at < ${end}
    ) wanted
    join transactions t using (id) join transfers f on f.transaction_id = t.id,
    lateral (select sum(delta) as total, max(created_at) as last from (
      select * from ledger_entries where transaction_id = t.id and house_account is not null offset 0
    ) own where house_account = ${clearing}) e
    where f.provider_id = ${providerId}`)
  const booked = await db
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.providerId, providerId),
        isNotNull(bookings.bookedAt),
        ne(bookings.kind, 'settlement'),
        or(
          sql`${bookings.matchKey} = any(${listOf(keys)})`,
          period && between(bookings.day, period.from, period.to),
        ),
      ),
    )
  return [
    ...transfers.map(({ reference, providerRef, ...rest }) => ({
      ...rest,
      reference: providerRef ?? reference,
      keys: [providerRef ?? reference, reference, shorten(reference)].map(matchKeyOf),
    })),
    ...booked.map(({ reference, matchKey, day, kind, amount }) => ({
      reference,
      keys: [matchKey],
      day,
      amount: bookingKinds[kind].sign * amount,
      transactionId: null,
      status: null,
    })),
  ]
}
