import { alertOf, printTime, type TimelineStep, type Transaction } from '@snp/contract'
import type { AlertRow, EntryRow, TransactionRow, UserRow, WalletRow } from '@snp/db'
import { type NewAlert, toAlertRow } from '../../alerts/raise'
import { toAlert } from '../../alerts/view'
import type { PersonRow } from '../../members/person'
import { type Commit, tell } from '../../platform/commit'
import { applyToWallet, houseLegsOf } from './footprint'
import { type Leg, toMovement } from './movements'
import { referenceOf } from './reference'
import { toTransaction, toWallet } from './views'

export type Owner = PersonRow & Pick<UserRow, 'status' | 'language'>

export interface Changes {
  wallets: Map<string, WalletRow>
  newTransactions: Map<string, TransactionRow>
  changedTransactions: Map<string, TransactionRow>
  entries: EntryRow[]
  alerts: AlertRow[]
}

/**
 * Some locked wallets, and what has been decided about them so far. The functions here only
 * change this object; `writeBooks` writes it all in one statement.
 */
export interface Books extends Commit {
  /** As they were when locked. Read the running state with `walletOf`. */
  locked: Map<string, WalletRow>
  owners: Map<string, Owner>
  /** All money is paused: members can start nothing, while support and providers still settle. */
  isPaused: boolean
  changes: Changes
  /** Of the movement that is being booked, if any. */
  legs: Leg[] | null
  /** The changes that stay even if the request is refused: see `keepIfRefused`. */
  lasting: ((books: Books) => void)[]
}

export type TransactionDraft = Pick<
  TransactionRow,
  'id' | 'userId' | 'type' | 'status' | 'amount'
> &
  Partial<Omit<TransactionRow, 'timeline' | 'version' | 'createdAt'>>

export type TransactionChange = Partial<
  Pick<
    TransactionRow,
    | 'status'
    | 'counterpartyId'
    | 'pairId'
    | 'reversedAmount'
    | 'returnedAmount'
    | 'debt'
    | 'providerRef'
    | 'nextStep'
    | 'failureReason'
    | 'disputeState'
    | 'checkedAt'
  >
>

/** A step of a timeline, with an amount when it is not about the whole, or a time when it is not now. */
export type Step =
  TimelineStep | { step: TimelineStep; amount: number } | Transaction['timeline'][number]

export function noChanges(): Changes {
  return {
    wallets: new Map(),
    newTransactions: new Map(),
    changedTransactions: new Map(),
    entries: [],
    alerts: [],
  }
}

/** Makes a change that stands even if the request is then refused, as the count of wrong PINs must. */
export function keepIfRefused(books: Books, change: (books: Books) => void): void {
  books.lasting.push(change)
  change(books)
}

export function walletOf(books: Books, userId: string): WalletRow {
  const wallet = books.changes.wallets.get(userId) ?? books.locked.get(userId)
  if (!wallet) throw new Error(`The wallet of ${userId} is not locked`)
  return wallet
}

export function viewTransaction(books: Books, row: TransactionRow): Transaction {
  return toTransaction(books.vault, row, counterpartyOf(books, row))
}

function counterpartyOf(books: Books, row: TransactionRow): Owner | null {
  return (row.counterpartyId && books.owners.get(row.counterpartyId)) || null
}

function stepsNow(books: Books, steps: Step[]): Transaction['timeline'] {
  const at = printTime(books.now)
  return steps.map((step) => (typeof step === 'string' ? { step, at } : { at, ...step }))
}

/** Books a new transaction. A send and its receipt must be booked `inOneMovement`. */
export function openTransaction(books: Books, draft: TransactionDraft, steps: Step[]): Transaction {
  return post(books, null, {
    reference: draft.reference ?? referenceOf(draft.id),
    attemptKey: null,
    counterpartyId: null,
    pairId: null,
    refundOfId: null,
    reversedAmount: 0,
    returnedAmount: 0,
    debt: null,
    takenFromId: null,
    methodId: null,
    methodKind: null,
    methodLastDigits: null,
    providerId: null,
    providerRef: null,
    sealedNote: null,
    postId: null,
    sealedCaption: null,
    sealedPayee: null,
    nextStep: null,
    failureReason: null,
    disputeState: null,
    balanceAfter: null,
    checkedAt: null,
    completedAt: null,
    ...draft,
    timeline: stepsNow(books, steps),
    createdAt: books.now,
    version: 1,
  })
}

/** A row that was read from the database, with what these books have decided about it since. */
export function latestOf({ changes }: Books, read: TransactionRow): TransactionRow {
  return changes.newTransactions.get(read.id) ?? changes.changedTransactions.get(read.id) ?? read
}

/** Changes a transaction that was read after its wallet was locked. Money follows the status. */
export function changeTransaction(
  books: Books,
  read: TransactionRow,
  change: TransactionChange,
  steps: Step[] = [],
): Transaction {
  const before = latestOf(books, read)
  return post(books, before, {
    ...before,
    ...change,
    timeline: [...before.timeline, ...stepsNow(books, steps)],
    version: before.version + 1,
  })
}

/** Everything that `work` books is one movement, as the two halves of a send must be. */
export function inOneMovement<Result>(books: Books, work: () => Result): Result {
  if (books.legs) return work()
  books.legs = []
  try {
    const result = work()
    books.changes.entries.push(...toMovement(books.legs, books.now))
    return result
  } finally {
    books.legs = null
  }
}

function addLegs(books: Books, legs: Leg[]): void {
  inOneMovement(books, () => books.legs?.push(...legs))
}

/** Moves money that no wallet shows, such as from a clearing account to suspense. */
export function moveBetweenHouseAccounts(
  books: Books,
  transactionId: string,
  { from, to, amount }: { from: string; to: string; amount: number },
): void {
  addLegs(books, [
    { transactionId, houseAccount: from, delta: -amount },
    { transactionId, houseAccount: to, delta: amount },
  ])
}

function post(books: Books, before: TransactionRow | null, row: TransactionRow): Transaction {
  const { changes, now } = books
  const previous = walletOf(books, row.userId)
  const wallet = applyToWallet(previous, before, row, now)
  const delta = wallet.balance - previous.balance
  const alert = alertOf(before, row, row.sealedPayee !== null)

  if (row.status === 'completed' && before?.status !== 'completed') row.completedAt = now
  if (delta !== 0) row.balanceAfter = wallet.balance
  const ownLeg = {
    transactionId: row.id,
    walletId: row.userId,
    delta,
    balanceAfter: wallet.balance,
  }
  addLegs(books, [...(delta === 0 ? [] : [ownLeg]), ...houseLegsOf(before, row)])
  changes.wallets.set(row.userId, wallet)
  const isNew = !before || changes.newTransactions.has(row.id)
  changes[isNew ? 'newTransactions' : 'changedTransactions'].set(row.id, row)

  const transaction = viewTransaction(books, row)
  tell(books, row.userId, { type: 'txn.status', transaction, wallet: toWallet(wallet, now) })
  if (alert)
    bookAlert(books, { userId: row.userId, refId: row.id, actorId: row.counterpartyId, ...alert })
  return transaction
}

/** `raiseAlert` with no I/O, for a kind that cannot be muted and a wallet that these books change. */
export function bookAlert(books: Books, alert: Omit<NewAlert, 'onceKey'>): void {
  const row = toAlertRow(alert, books.now)
  const actor = (row.actorId && books.owners.get(row.actorId)) || null
  const notification = toAlert(row, actor, books.owners.get(row.userId)?.language ?? 'en')
  books.changes.alerts.push(row)
  tell(books, row.userId, { type: 'notification.new', notification })
}
