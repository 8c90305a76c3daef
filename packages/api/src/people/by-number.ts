import { addressBookRate, type KnownPerson, numberLookUpRate } from '@snp/contract'
import { users } from '@snp/db'
import { and, eq, ne, sql } from 'drizzle-orm'
import { personColumns } from '../members/person'
import { isVisibleTo } from '../members/visibility'
import type { Deps } from '../platform/deps'
import { spendQuota } from '../platform/quota'
import { tiesColumns, toKnownPerson } from './ties'

type Match = KnownPerson & { index: number }

/**
 * The only way from a number to a member: those who chose to be found, each with the number's
 * place in `phones`. Every number counts toward the caller's limit, and none is stored.
 */
export async function findByNumbers(
  deps: Deps,
  callerId: string,
  phones: string[],
): Promise<Match[]> {
  await spendQuota(deps, `numbers ${callerId}`, numberLookUpRate, phones.length)
  const rows = await deps.db
    .select({ ...personColumns, ...tiesColumns(callerId), phone: users.phone })
    .from(users)
    .where(
      and(
        sql`${users.phone} = any(${sql.param(phones)}::text[])`,
        eq(users.isFoundByNumber, true),
        ne(users.id, callerId),
        isVisibleTo(callerId),
      ),
    )
  const byPhone = new Map(rows.map((row) => [row.phone, row]))
  return phones.flatMap((phone, index) => {
    const row = byPhone.get(phone)
    return row ? { ...toKnownPerson(row), index } : []
  })
}

/**
 * The book's own quota is checked first, so a refused book uses none of the look-ups kept for
 * paying.
 */
export async function matchAddressBook(
  deps: Deps,
  callerId: string,
  phones: string[],
): Promise<Match[]> {
  await spendQuota(deps, `address-book ${callerId}`, addressBookRate, phones.length)
  return findByNumbers(deps, callerId, phones)
}
