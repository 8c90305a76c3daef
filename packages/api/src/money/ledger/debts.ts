import type { Debt } from '@snp/contract'
import { type Db, type TransactionRow, transactions } from '@snp/db'
import { and, eq, isNotNull } from 'drizzle-orm'
import { newId } from '../../platform/random'
import { found } from '../../platform/refusal'
import {
  type Books,
  changeTransaction,
  latestOf,
  moveBetweenHouseAccounts,
  openTransaction,
  type Step,
  walletOf,
} from './books'
import { clearingAccountOf, debtsAccount, writeOffsAccount } from './movements'
import { readTransactionRow } from './read'

// A debt lives on the top-up or withdrawal that was paid twice. Each sum taken for it is a
// `recovery` of its own, so that History and statements add up to the balance.

function debtOf(books: Books, transfer: TransactionRow): Debt {
  return found(latestOf(books, transfer).debt)
}

/** The debt, with `amount` more of it repaid, or less when that is below zero. */
function repay(debt: Debt, amount: number): Debt {
  return { ...debt, owed: debt.owed - amount, recovered: debt.recovered + amount }
}

function move(
  books: Books,
  { id }: TransactionRow,
  from: string,
  to: string,
  amount: number,
): void {
  if (amount > 0) moveBetweenHouseAccounts(books, id, { from, to, amount })
}

/** Makes the member owe a transfer's amount. `collectDebts` takes what is there before the commit. */
export function openDebt(books: Books, transfer: TransactionRow): void {
  const { amount, providerId } = transfer
  move(books, transfer, debtsAccount, clearingAccountOf(found(providerId)), amount)
  const debt = { owed: amount, recovered: 0, writtenOff: 0 }
  changeTransaction(books, transfer, { debt, failureReason: null }, ['contradicted'])
}

/** Oldest first, and with any that these books have just opened. */
async function readDebts(books: Books, userId: string): Promise<TransactionRow[]> {
  const stored = await books.tx
    .select()
    .from(transactions)
    .where(and(eq(transactions.userId, userId), isNotNull(transactions.debt)))
  const rows = [...stored, ...books.changes.changedTransactions.values()]
  return [...new Map(rows.map((row) => [row.id, row])).values()]
    .filter((row) => row.userId === userId && row.debt)
    .sort((one, other) => +one.createdAt - +other.createdAt || one.id.localeCompare(other.id))
}

function recover(
  books: Books,
  transfer: TransactionRow,
  atMost: number,
  takenFromId: string | null,
): number {
  const { id: refundOfId, userId, methodKind, methodLastDigits } = transfer
  const debt = debtOf(books, transfer)
  const amount = Math.min(atMost, debt.owed, walletOf(books, userId).balance)
  if (amount === 0) return 0
  changeTransaction(books, transfer, { debt: repay(debt, amount) })
  const facts = { userId, amount, refundOfId, takenFromId, methodKind, methodLastDigits }
  openTransaction(books, { ...facts, id: newId(), type: 'recovery', status: 'completed' }, [
    'completed',
  ])
  return amount
}

/**
 * Takes what members owe from whatever is in their wallets, however it came in. It reads nothing
 * unless a wallet has both a debt and a balance.
 */
export async function collectDebts(books: Books): Promise<void> {
  for (const { userId, owed, balance } of books.changes.wallets.values()) {
    if (owed === 0 || balance === 0) continue
    const debts = await readDebts(books, userId)
    const arrivals = books.changes.entries.filter(
      ({ walletId, delta }) => walletId === userId && delta > 0,
    )
    for (const { transactionId, delta } of [...arrivals, { transactionId: null, delta: balance }]) {
      let left = delta
      for (const transfer of debts) left -= recover(books, transfer, left, transactionId)
    }
  }
}

/** The recoveries that were not reversed, found by the debt they repaid or by the money they took. */
export function readRecoveries(
  db: Db,
  link: 'refundOfId' | 'takenFromId',
  { id, userId }: TransactionRow,
): Promise<TransactionRow[]> {
  const isStanding = and(eq(transactions.type, 'recovery'), eq(transactions.status, 'completed'))
  return db
    .select()
    .from(transactions)
    .where(and(eq(transactions.userId, userId), isStanding, eq(transactions[link], id)))
    .orderBy(transactions.id)
}

function undo(books: Books, recovery: TransactionRow): void {
  changeTransaction(books, recovery, { status: 'reversed' }, ['reversed'])
}

/** Puts back in the wallet what a receipt repaid, which is then owed again. */
export async function reopenDebts(books: Books, receipt: TransactionRow): Promise<void> {
  for (const recovery of await readRecoveries(books.tx, 'takenFromId', receipt)) {
    const transfer = await readTransactionRow(books.tx, recovery.refundOfId)
    undo(books, recovery)
    changeTransaction(books, transfer, { debt: repay(debtOf(books, transfer), -recovery.amount) })
  }
}

/** Puts back all that was recovered, and gives the debt as it would then stand. */
async function undoRecoveries(books: Books, transfer: TransactionRow): Promise<Debt> {
  for (const recovery of await readRecoveries(books.tx, 'refundOfId', transfer))
    undo(books, recovery)
  const debt = debtOf(books, transfer)
  return repay(debt, -debt.recovered)
}

/** Cancels what is still owed. */
export function writeOff(
  books: Books,
  transfer: TransactionRow,
  { owed, recovered, writtenOff }: Debt = debtOf(books, transfer),
): void {
  move(books, transfer, writeOffsAccount, debtsAccount, owed)
  const step: Step = { step: 'written_off', amount: owed }
  const debt = { owed: 0, recovered, writtenOff: writtenOff + owed }
  changeTransaction(books, transfer, { debt }, [step])
}

/** Returns what was recovered, and cancels the whole debt. */
export async function giveBack(books: Books, transfer: TransactionRow): Promise<void> {
  writeOff(books, transfer, await undoRecoveries(books, transfer))
}

/** The provider has changed its answer: there never was a debt. */
export async function dropDebt(books: Books, transfer: TransactionRow): Promise<void> {
  const { owed, writtenOff } = await undoRecoveries(books, transfer)
  const clearing = clearingAccountOf(found(transfer.providerId))
  move(books, transfer, clearing, debtsAccount, owed)
  move(books, transfer, clearing, writeOffsAccount, writtenOff)
  changeTransaction(books, transfer, { debt: null }, ['confirmed'])
}
