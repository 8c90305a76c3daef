import {
  foldText,
  type HistorySearch,
  historyLimits,
  moneyLimits,
  type NoteReach,
  parseAmount,
} from '@snp/contract'
import { referenceSchema } from '@snp/contract/support'
import { type TransactionRow, transactions } from '@snp/db'
import { and, desc, eq, ne, type SQL, sql } from 'drizzle-orm'
import type { Deps } from '../../platform/deps'
import type { Vault } from '../../platform/vault'
import { paidNumberOf } from '../ledger/paid-number'
import { matchKeyOf } from '../ledger/reference'
import { findCounterparties } from './counterparties'
import { newestOf, passesFilter, type Selection, selectFiltered } from './selection'

interface Found extends NoteReach {
  /** They never overlap, so their totals can be added. */
  selections: Selection[]
}

/** A row shows only the start of a caption, and reading long ones whole would slow the search. */
const searchedCaptionLength = 200

function sealedWordsOf(
  vault: Vault,
  row: Pick<TransactionRow, 'sealedNote' | 'sealedCaption' | 'sealedPayee'>,
): string {
  const number = paidNumberOf(vault, row)
  const note = row.sealedNote && vault.open(row.sealedNote)
  const caption = row.sealedCaption && vault.open(row.sealedCaption).slice(0, searchedCaptionLength)
  return [note, caption, number?.phone, number?.holderName].filter(Boolean).join(' ')
}

/** Notes, captions and numbers are encrypted, so those of the newest transactions are opened and read. */
async function searchNotes(
  { db, vault }: Deps,
  filtered: Selection,
  typed: string,
): Promise<NoteReach & { ids: string[] }> {
  const reach = historyLimits.notesSearched
  const words = foldText(typed).split(' ')
  const rows = await db
    .select({
      id: transactions.id,
      sealedNote: transactions.sealedNote,
      sealedCaption: transactions.sealedCaption,
      sealedPayee: transactions.sealedPayee,
      at: transactions.createdAt,
    })
    .from(transactions)
    .where(sql`id = any(array(select id from ${newestOf(filtered, reach + 1)} newest))`)
    .orderBy(desc(transactions.createdAt), desc(transactions.id))
  const matches = rows.slice(0, reach).filter((row) => {
    const text = foldText(sealedWordsOf(vault, row))
    return words.every((word) => word && text.includes(word))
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
    where ltrim(upper(provider_ref), '0') = ${matchKeyOf(typed)} and provider_ref is not null)`
}

/** Also as a row shows it, with its sign. No transaction has the amount 0. */
function amountIn(typed: string): number {
  const amount = parseAmount(typed.replace(/^[+−-]/, '')) ?? 0
  return amount <= moneyLimits.maxBalance ? amount : 0
}

/** What a text selects by person, reference or note, leaving out what it finds as an amount. */
async function selectByWords(
  deps: Deps,
  userId: string,
  search: HistorySearch,
  q: string,
): Promise<Found> {
  const filtered = selectFiltered(userId, search)
  const [people, { ids, notesSearchedFrom }] = await Promise.all([
    findCounterparties(deps.db, userId, q),
    searchNotes(deps, filtered, q),
  ])
  const amount = amountIn(q)
  const peopleIds = sql`${sql.param(people)}::uuid[]`
  const hasOtherAmount = amount ? ne(transactions.amount, amount) : undefined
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
    selections: [byId, ...(people.length > 0 ? [byPerson] : [])],
    notesSearchedFrom,
  }
}

/** Gives `read` all that a search selects, in parts that share no transaction, and joins its rows. */
export async function readFound<Row>(
  deps: Deps,
  userId: string,
  search: HistorySearch,
  read: (selections: Selection[]) => Promise<Row[]>,
): Promise<NoteReach & { rows: Row[] }> {
  const { q } = search
  const filtered = selectFiltered(userId, search)
  if (!q) return { rows: await read([filtered]) }

  const amount = amountIn(q)
  const byAmount = { ...filtered, where: and(filtered.where, eq(transactions.amount, amount)) }
  const byWords = selectByWords(deps, userId, search, q)
  // The database looks through the whole history for the amount while the notes are decrypted here.
  const parts = await Promise.all([
    byWords.then(({ selections }) => read(selections)),
    amount ? read([byAmount]) : [],
  ])
  return { rows: parts.flat(), notesSearchedFrom: (await byWords).notesSearchedFrom }
}
