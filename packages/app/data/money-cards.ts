import { type MoneyRequest, requestRoutes, type Transaction, walletRoutes } from '@snp/contract'
import { call } from '../services/http'
import { type List, useList } from './core/lists'
import type { Entry } from './core/overlays'
import { useStored } from './core/tables'
import { acceptRequest, requestListsKey, requests, useRequests } from './requests'
import { acceptFound, historyList, transactions } from './transactions'

/** The place of a payment or a request in a conversation. No message stands for it. */
export interface MoneyCard {
  kind: 'payment' | 'request'
  id: string
  peerId: string
  at: string
}

/** Each is followed by the other member's id. */
export const cardKeys = {
  payments: ['chat', 'payments'],
  requests: [...requestListsKey, 'with'],
}

function findCard({ id }: { id: string }): MoneyCard | [] {
  const request = requests.get(id)
  if (request) return { kind: 'request', id, peerId: request.counterpartyId, at: request.createdAt }
  const payment = transactions.get(id)
  if (!payment?.counterpartyUserId) return []
  return { kind: 'payment', id, peerId: payment.counterpartyUserId, at: payment.createdAt }
}

/** A part of a conversation that is loaded only back to some time. */
export interface Unloaded {
  before: string
  state: 'ready' | 'reading' | 'failed'
  read(): void
}

function unloadedOf({ items, more, readMore }: List<Entry>): Unloaded | [] {
  const [oldest] = items.slice(-1).flatMap(findCard)
  if (more === 'none' || !oldest) return []
  return { before: oldest.at, state: more, read: readMore }
}

/** Cards are drawn from the tables and not from these lists, so a socket frame is enough to add one. */
export function useMoneyCards(peerId: string): { cards: MoneyCard[]; unloaded: Unloaded[] } {
  const query = { counterpartyId: peerId }
  const options = { freshMs: 0, isKeptOffline: true }
  const paid = useList<Transaction, Entry>({
    ...options,
    key: [...cardKeys.payments, peerId],
    read: (cursor) => call(walletRoutes.history, { query: { ...query, cursor } }),
    accept: acceptFound,
  })
  const asked = useList<MoneyRequest, Entry>({
    ...options,
    key: [...cardKeys.requests, peerId],
    read: (cursor) => call(requestRoutes.list, { query: { ...query, cursor } }),
    accept: acceptRequest,
  })
  const cards = useStored(() =>
    [...transactions.all(), ...requests.all()]
      .flatMap(findCard)
      .filter((card) => card.peerId === peerId),
  )
  return { cards, unloaded: [paid, asked].flatMap(unloadedOf) }
}

/** For each member in the latest payments and open requests, the newest of them. */
export function useLatestCards(): MoneyCard[] {
  const listed = [...useList(historyList).items, ...useRequests('open').items]
  return useStored(() => {
    const oldestFirst = listed.flatMap(findCard).sort((one, other) => (one.at < other.at ? -1 : 1))
    return [...new Map(oldestFirst.map((card) => [card.peerId, card])).values()]
  })
}
