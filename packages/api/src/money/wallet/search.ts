import {
  foldText,
  type HistorySearch,
  historyLimits,
  moneyLimits,
  type NoteReach,
  parseAmount,
} from '@snp/contract'
import { referenceSchema } from '@snp/contract/support'
import { transactions } from '@snp/db'
import { and, desc, eq, ne, type SQL, sql } from 'drizzle-orm'
import type { Deps } from '../../platform/deps'
import { findCounterparties } from './counterparties'
import { newestOf, passesFilter, type Selection, selectFiltered } from './selection'

interface Found extends NoteReach {
  /** No transaction is in two of them. */
  selections: Selection[]
}

/** Notes are encrypted, so the server opens those of the newest transactions and reads them. */
async function searchNotes(
  { db, vault }: Deps,
  filtered: Selection,
  typed: string,
): Promise<NoteReach & { ids: string[] }> {
  const reach = historyLimits.notesSearched
  const words = foldText(typed).split(' ')
  const rows = await db
    .select({ id: transactions.id, sealed: transactions.sealedNote, at: transactions.createdAt })
    .from(transactions)
    .where(sql`id = any(array(select id from ${newestOf(filtered, reach + 1)} newest))`)
    .orderBy(desc(transactions.createdAt), desc(transactions.id))
  const matches = rows.slice(0, reach).filter(({ sealed }) => {
    const note = sealed && foldText(vault.open(sealed))
    return note && words.every((word) => word && note.includes(word))
  })
  const oldest = rows.length > reach ? rows[reach - 1] : undefined
  return { ids: matches.map(({ id }) => id), notesSearchedFrom: oldest?.at.toISOString() }
}

/** A receipt is found through its send, which has the same reference. */
function idsWithReference(typed: string): SQL {
  return sql`array(
    select unnest(array[id, pair_id]) from transactions
    where reference = ${referenceSchema.safeParse(typed).data ?? null} and type <> 'receipt'
    union all select id from transactions
    where upper(provider_ref) = upper(${typed}) and provider_ref is not null)`
}

/** Also as a row shows it, with its sign. No transaction has the amount 0. */
function amountIn(typed: string): number {
  const amount = parseAmount(typed.replace(/^[+−-]/, '')) ?? 0
  return amount <= moneyLimits.maxBalance ? amount : 0
}

/** What a search selects: by person, by amount, and by reference or note. */
export async function resolveSearch(
  deps: Deps,
  userId: string,
  search: HistorySearch,
): Promise<Found> {
  const { q } = search
  const filtered = selectFiltered(userId, search)
  if (!q) return { selections: [filtered] }

  const [people, { ids, notesSearchedFrom }] = await Promise.all([
    findCounterparties(deps.db, userId, q),
    searchNotes(deps, filtered, q),
  ])
  const amount = amountIn(q)
  const peopleIds = sql`${sql.param(people)}::uuid[]`
  const hasOtherAmount = amount ? ne(transactions.amount, amount) : undefined
  const byAmount = { ...filtered, where: and(filtered.where, eq(transactions.amount, amount)) }
  const byPerson = {
    ranges: sql`${filtered.ranges}, unnest(${peopleIds}) as person_id`,
    where: and(filtered.where, sql`counterparty_id = person_id`, hasOtherAmount),
  }
  const isOtherwiseWanted = and(
    passesFilter(userId, search),
    hasOtherAmount,
    sql`(counterparty_id = any(${peopleIds})) is not true`,
  )
  const byId = {
    // "is true" leaves the planner no index but the primary key.
    ranges: sql`(select type, id from ${transactions}
      where id = any(${sql.param(ids)}::uuid[] || ${idsWithReference(q)})
        and ${isOtherwiseWanted} is true offset 0) wanted(name, found_id)`,
    where: sql`id = found_id`,
  }
  return {
    selections: [byId, ...(amount ? [byAmount] : []), ...(people.length > 0 ? [byPerson] : [])],
    notesSearchedFrom,
  }
}
