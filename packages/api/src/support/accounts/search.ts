import { countryCodes, idSchema, maxPageSize, type RouteReply, readPhone } from '@snp/contract'
import { type accountSupportRoutes, referenceSchema } from '@snp/contract/support'
import { transactions, transfers, users } from '@snp/db'
import { eq, inArray, or, sql } from 'drizzle-orm'
import { matchKeyOf } from '../../money/ledger/reference'
import type { Deps } from '../../platform/deps'
import { logAction, penOf } from '../log'
import { toMemberFile } from '../members'
import { listCases, lookUpReference } from '../queues'

/** Only whole matches, so that nobody can browse the members. */
export async function search(
  deps: Deps,
  operatorId: string,
  text: string,
): Promise<RouteReply<typeof accountSupportRoutes.find>> {
  const { db } = deps
  // A number that was read out has no dial code, and may be valid in several countries.
  const phones = countryCodes.flatMap((country) => readPhone(text, country).e164 ?? [])
  const handle = text.replace(/^@/, '').toLowerCase()
  // The server's log names a member by id.
  const id = idSchema.safeParse(text).data ?? null
  const members = await db
    .select()
    .from(users)
    .where(or(inArray(users.phone, phones), eq(users.handle, handle), sql`${users.id} = ${id}`))

  const reference = referenceSchema.safeParse(text).data
  const isTransfer = sql`${transactions.id} = any(array(
    select id from ${transactions} where ltrim(upper(provider_ref), '0') = ${matchKeyOf(text)} and provider_ref is not null
    union all select transaction_id from ${transfers} where reference = ${id}))`
  const cases = [
    ...(reference ? (await lookUpReference(db, reference)).items : []),
    ...(await listCases(db, isTransfer, { limit: maxPageSize })).items,
  ]

  // The log outlives a deletion, so it names who was found and never the number that was typed.
  const foundIds = new Set([...members, ...cases.map(({ owner }) => owner)].map(({ id }) => id))
  for (const targetId of foundIds.size > 0 ? foundIds : [undefined]) {
    await logAction(penOf(deps, db), operatorId, 'member.searched', { targetId })
  }
  return { members: members.map(toMemberFile), cases }
}
