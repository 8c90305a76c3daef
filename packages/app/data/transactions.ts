import {
  isUnderWay,
  type Page,
  type PaidNumber,
  repeatWindowSeconds,
  type Transaction,
  walletRoutes,
} from '@snp/contract'
import { call } from '../services/http'
import { useConnection } from '../stores/connection'
import { serverNow } from '../stores/server'
import { entriesOf, type ListSource, useList } from './core/lists'
import { type Entry, showInList } from './core/overlays'
import { type Loading, useRead } from './core/reads'
import { markStale } from './core/stale'
import { tableNamed, useStored } from './core/tables'
import { useWatch } from './core/watch'
import { acceptName, findName } from './members'
import { isWalletOlderThan, spendingKey, walletKey } from './wallet'

const pollWithoutSocketMs = 3_000

/** Starts the key of every filtered history and its totals. */
export const searchesKey = ['transactions', 'filtered']

export const transactions = tableNamed<Omit<Transaction, 'counterparty'>>('transactions')

/** A payment is never left out, whatever becomes of its other side. */
export function acceptTransaction({ counterparty, ...transaction }: Transaction): Entry {
  if (counterparty) acceptName(counterparty)
  transactions.accept(transaction)
  return { id: transaction.id, needs: [] }
}

/** For a filtered list, which may be the first to find a payment that came while the socket was down. */
export function acceptFound(transaction: Transaction): Entry {
  const isUnheard = !transactions.get(transaction.id) && isWalletOlderThan(transaction.createdAt)
  if (isUnheard) hearTransaction(transaction)
  return acceptTransaction(transaction)
}

function findTransaction(id: string): Transaction | undefined {
  const stored = transactions.get(id)
  return stored && { ...stored, counterparty: findName(stored.counterpartyUserId) }
}

export function useTransaction(id: string): Transaction | undefined {
  const transaction = useStored(() => findTransaction(id))
  useWatch(transaction?.counterpartyUserId)
  return transaction
}

function newestFirst(entries: Entry[]): Entry[] {
  const placeOf = ({ id }: Entry): string => `${transactions.get(id)?.createdAt} ${id}`
  return [...entries].sort((one, other) => (placeOf(one) < placeOf(other) ? 1 : -1))
}

export const historyList: ListSource<Transaction, Entry> = {
  key: ['transactions', 'history'],
  read: (cursor) => call(walletRoutes.history, { query: { cursor } }),
  accept: acceptTransaction,
  arrange: newestFirst,
  isKeptOffline: true,
}

/** Among the payments that the wallet has loaded, newest first. */
function paymentsToNumbers(): Omit<Transaction, 'counterparty'>[] {
  return newestFirst(entriesOf(historyList))
    .flatMap(({ id }) => transactions.get(id) ?? [])
    .filter(({ toNumber, status }) => toNumber && status !== 'reversed')
}

/** Numbers paid recently. One that has accepted is left out, since its member is now listed by name. */
export function useRecentNumbers(): PaidNumber[] {
  const paid = useStored(paymentsToNumbers)
  const accepted = new Set(paid.map(({ pairId, toNumber }) => pairId && toNumber?.phone))
  return paid
    .flatMap(({ toNumber }) => toNumber ?? [])
    .filter(
      ({ phone }, at, all) =>
        !accepted.has(phone) && all.findIndex((each) => each.phone === phone) === at,
    )
}

export function wasNumberJustPaid(phone: string, amount: number): boolean {
  const since = new Date(serverNow() - repeatWindowSeconds * 1000).toISOString()
  return paymentsToNumbers().some(
    (paid) => paid.toNumber?.phone === phone && paid.amount === amount && paid.createdAt > since,
  )
}

export async function readTransaction(id: string): Promise<Transaction> {
  const transaction = await call(walletRoutes.transaction, { params: { id } })
  if (transaction.version !== transactions.get(id)?.version) hearTransaction(transaction)
  return transaction
}

function isStillUnderWay({ id }: Entry): boolean {
  const transaction = transactions.get(id)
  return transaction !== undefined && isUnderWay(transaction)
}

/** Also reads each payment that has left this list, since the frame about its ending was missed. */
async function readUnderWay(): Promise<Page<Transaction>> {
  const page = await call(walletRoutes.underWay)
  const ended = entriesOf(underWayList)
    .filter(isStillUnderWay)
    .filter(({ id }) => !page.items.some((listed) => listed.id === id))
  await Promise.allSettled(ended.map(({ id }) => readTransaction(id)))
  return page
}

export const underWayList: ListSource<Transaction, Entry> = {
  key: ['transactions', 'under-way'],
  read: readUnderWay,
  accept: acceptTransaction,
  arrange: (entries) => newestFirst(entries.filter(isStillUnderWay)),
  isKeptOffline: true,
}

/** While the socket is down, what is awaited is asked about this often. */
export function usePollMs(isOpen: boolean, everyMs: number): number | false {
  return !useConnection((connection) => connection.isLive) && isOpen && everyMs
}

export function useUnderWay(): Transaction[] {
  const isOpen = useStored(() => entriesOf(underWayList).some(isStillUnderWay))
  const { items } = useList({ ...underWayList, pollMs: usePollMs(isOpen, 3 * pollWithoutSocketMs) })
  return useStored(() => items.flatMap(({ id }) => findTransaction(id) ?? []))
}

/** For a payment's own screen. */
export function useTransactionLoading(id: string): Loading<Transaction> {
  const data = useTransaction(id)
  const read = useRead({
    key: ['transactions', 'one', id],
    read: async () => (await readTransaction(id)).id,
    pollMs: usePollMs(data !== undefined && isUnderWay(data), pollWithoutSocketMs),
  })
  return { ...read, data }
}

/** For a payment that has just been made or changed. A frame brings the wallet along. */
export function hearTransaction(transaction: Transaction, { hasWallet = false } = {}): void {
  const entry = acceptTransaction(transaction)
  const isListed = ({ id }: Entry): boolean => id === entry.id
  if (isUnderWay(transaction) && !entriesOf(underWayList).some(isListed))
    showInList(underWayList.key, entry)
  if (!entriesOf(historyList).some(isListed)) {
    // Only a brand-new transaction goes on top. An older one may belong on a page that is not
    // loaded.
    if (transaction.version === 1) showInList(historyList.key, entry)
    else void markStale(historyList.key)
  }
  if (!hasWallet) void markStale(walletKey)
  void markStale(searchesKey, spendingKey, ['payees'])
}
