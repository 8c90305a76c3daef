import {
  dayOf,
  type HistoryFilter,
  type Language,
  labelOfNumber,
  lineKindOf,
  partyOf,
  type Transaction,
  type Wording,
} from '@snp/contract'
import { type EntryRow, ledgerEntries, transactions, users } from '@snp/db'
import { and, desc, eq, sql } from 'drizzle-orm'
import type { FastifyReply } from 'fastify'
import { personColumns } from '../../members/person'
import { minute, secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { asDownload } from '../../platform/http/download'
import { toTransaction } from '../ledger/views'
import { asText, toCsv } from './csv'
import { isInPeriod } from './period'

/** Few enough that writing them holds up a payment for only a few milliseconds. */
const linesPerRead = 50

/** One change of balance. It shows nothing of its transaction that could change later. */
interface Line extends Pick<EntryRow, 'delta' | 'balanceAfter' | 'createdAt'> {
  id: number
  transaction: Transaction
}

async function readLines(
  { db, vault }: Deps,
  userId: string,
  filter: HistoryFilter,
  after?: Line,
): Promise<Line[]> {
  const { id, walletId, createdAt } = ledgerEntries
  const rows = await db.pools.social
    .select({ entry: ledgerEntries, row: transactions, counterparty: personColumns })
    .from(ledgerEntries)
    .innerJoin(transactions, eq(transactions.id, ledgerEntries.transactionId))
    .leftJoin(users, eq(users.id, transactions.counterpartyId))
    .where(
      and(
        eq(walletId, userId),
        isInPeriod(createdAt, filter),
        filter.type && eq(transactions.type, filter.type),
        after && sql`(${createdAt}, ${id}) < (${after.createdAt.toISOString()}, ${after.id})`,
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(linesPerRead)
  return rows.map(({ entry, row, counterparty }) => ({
    ...entry,
    transaction: toTransaction(vault, row, counterparty),
  }))
}

function zoneNameOf(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'UTC'
  const [hours, minutes] = [Math.trunc(Math.abs(offsetMinutes) / 60), Math.abs(offsetMinutes) % 60]
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}${minutes ? `:${String(minutes).padStart(2, '0')}` : ''}`
}

type Column = Wording & { cell(line: Line): string | number }

function columnsFor(language: Language, offsetMinutes: number): Column[] {
  const date = `Date (${zoneNameOf(offsetMinutes)})`
  const timeOf = ({ createdAt }: Line): string =>
    secondsAfter(createdAt, offsetMinutes * minute)
      .toISOString()
      .slice(0, 19)
      .replace('T', ' ')
  const kindOf = ({ transaction, delta }: Line): ReturnType<typeof lineKindOf> =>
    lineKindOf(transaction, delta)
  function whoOf({ transaction }: Line): string {
    if (transaction.toNumber) return labelOfNumber(transaction.toNumber)
    const handle = transaction.counterparty?.handle
    return partyOf(transaction, language) + (handle ? ` (@${handle})` : '')
  }
  return [
    { en: date, fr: date, cell: timeOf },
    { en: 'Reference', fr: 'Référence', cell: ({ transaction }) => transaction.reference },
    { en: 'Type', fr: 'Type', cell: (line) => kindOf(line).type[language] },
    { en: 'Status', fr: 'Statut', cell: (line) => kindOf(line).status[language] },
    { en: 'To or from', fr: 'Contrepartie', cell: whoOf },
    { en: 'Amount (XOF)', fr: 'Montant (F CFA)', cell: ({ delta }) => Math.abs(delta) },
    { en: 'Fee (XOF)', fr: 'Frais (F CFA)', cell: ({ transaction }) => transaction.fee },
    { en: 'Balance change (XOF)', fr: 'Effet sur le solde (F CFA)', cell: ({ delta }) => delta },
    { en: 'Note', fr: 'Note', cell: ({ transaction }) => asText(transaction.note ?? '') },
    {
      en: 'Balance after (XOF)',
      fr: 'Solde après (F CFA)',
      cell: (line) => line.balanceAfter ?? '',
    },
  ]
}

/** Newest first, and a page at a time, so that a long history costs no more memory. */
function streamStatement(
  deps: Deps,
  userId: string,
  filter: HistoryFilter,
  language: Language,
): AsyncIterable<string> {
  const columns = columnsFor(language, filter.utcOffsetMinutes ?? 0)
  async function* chunks(): AsyncGenerator<string> {
    yield toCsv([columns.map((column) => column[language])], language, true)
    let lines: Line[] = []
    do {
      lines = await readLines(deps, userId, filter, lines.at(-1))
      yield toCsv(
        lines.map((line) => columns.map(({ cell }) => cell(line))),
        language,
      )
    } while (lines.length === linesPerRead)
  }
  return chunks()
}

export function sendStatement(
  deps: Deps,
  userId: string,
  { query, language, reply }: { query: HistoryFilter; language: Language; reply: FastifyReply },
): string {
  const name = `statement-${dayOf(deps.clock.now())}.csv`
  return asDownload(reply, name, 'text/csv', streamStatement(deps, userId, query, language))
}
