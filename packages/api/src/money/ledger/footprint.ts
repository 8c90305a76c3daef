import { chartDays, dayOf } from '@snp/contract'
import type { DayTotals, TransactionRow, WalletRow } from '@snp/db'
import { day, secondsAfter } from '../../platform/clock'

/** How many times its amount a transaction counts in each of its wallet's figures. */
interface Footprint {
  balance?: 1 | -1
  reserved?: 1
  spent?: 1
  leaving?: 1
}

/** Every state that a transaction can be in. A change of state applies the difference. */
const footprints = {
  'send.completed': { balance: -1, spent: 1 },
  'send.reversed': {},
  'receipt.completed': { balance: 1 },
  'receipt.reversed': {},
  'deposit.pending': { reserved: 1 },
  'deposit.completed': { balance: 1 },
  'deposit.failed': {},
  'withdrawal.processing': { balance: -1, reserved: 1, leaving: 1 },
  'withdrawal.completed': { balance: -1, spent: 1 },
  'withdrawal.reversed': {},
} satisfies Record<string, Footprint>

type TransactionState = keyof typeof footprints

export function stateOf({ type, status }: TransactionRow): TransactionState {
  const state = `${type}.${status}`
  if (!(state in footprints)) throw new Error(`A ${type} cannot be ${status}`)
  return state as TransactionState
}

/** Adds to one day, and forgets days that the chart no longer shows. */
function addToDay(totals: DayTotals, madeAt: Date, amount: number, now: Date): DayTotals {
  if (amount === 0) return totals
  const madeOn = dayOf(madeAt)
  const tooOld = dayOf(secondsAfter(now, -chartDays * day))
  const added = Object.entries({ ...totals, [madeOn]: (totals[madeOn] ?? 0) + amount })
  return Object.fromEntries(added.filter(([date, total]) => date > tooOld && total !== 0))
}

/** The wallet after one of its transactions is made (`before` is null) or changes state. */
export function applyToWallet(
  wallet: WalletRow,
  before: TransactionRow | null,
  after: TransactionRow,
  now: Date,
): WalletRow {
  const from: Footprint = before ? footprints[stateOf(before)] : {}
  const to: Footprint = footprints[stateOf(after)]
  const change = (figure: keyof Footprint): number =>
    ((to[figure] ?? 0) - (from[figure] ?? 0)) * after.amount
  return {
    ...wallet,
    balance: wallet.balance + change('balance'),
    reserved: wallet.reserved + change('reserved'),
    spentByDay: addToDay(wallet.spentByDay, after.createdAt, change('spent'), now),
    leavingByDay: addToDay(wallet.leavingByDay, after.createdAt, change('leaving'), now),
    version: wallet.version + 1,
    updatedAt: now,
  }
}
