import {
  chartDays,
  dayOf,
  isOutgoing,
  type OppositeAccount,
  ruleOf,
  type StateRule,
  standingAmountOf,
} from '@snp/contract'
import type { DayTotals, TransactionRow, WalletRow } from '@snp/db'
import { day, secondsAfter } from '../../platform/clock'
import { found } from '../../platform/refusal'
import { clearingAccountOf, debtsAccount, heldAccount, type Leg } from './movements'

/** `counterparty` has no house account, since the other half of the send makes that entry. */
const houseAccounts: Record<OppositeAccount, ((row: TransactionRow) => string) | null> = {
  counterparty: null,
  clearing: ({ providerId }) => clearingAccountOf(found(providerId)),
  debts: () => debtsAccount,
  held: () => heldAccount,
}

/** By how much a new or changed transaction moves a figure that counts it while `isCounted`. */
function changeOf(
  before: TransactionRow | null,
  after: TransactionRow,
  isCounted: (rule: StateRule) => boolean,
): number {
  // Checked first, so that a state from a newer release can still have a dispute opened on it.
  if (before?.status === after.status && before.reversedAmount === after.reversedAmount) return 0
  const share = (row: TransactionRow | null): number =>
    row && isCounted(ruleOf(row)) ? standingAmountOf(row) : 0
  return share(after) - share(before)
}

function signOf(row: TransactionRow): 1 | -1 {
  return isOutgoing(row) ? -1 : 1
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
  const change = (isCounted: (rule: StateRule) => boolean): number =>
    changeOf(before, after, isCounted)
  const spent = change(({ countsAs }) => countsAs === 'spent')
  const leaving = change(({ countsAs }) => countsAs === 'leaving')
  return {
    ...wallet,
    balance: wallet.balance + signOf(after) * change(({ opposite }) => opposite !== undefined),
    owed: wallet.owed + (after.debt?.owed ?? 0) - (before?.debt?.owed ?? 0),
    reserved: wallet.reserved + change(({ awaits }) => awaits !== undefined),
    spentByDay: addToDay(wallet.spentByDay, after.createdAt, spent, now),
    leavingByDay: addToDay(wallet.leavingByDay, after.createdAt, leaving, now),
    version: wallet.version + 1,
    updatedAt: now,
  }
}

/** What the same change does to the house accounts that are opposite its wallet. */
export function houseLegsOf(before: TransactionRow | null, after: TransactionRow): Leg[] {
  return Object.entries(houseAccounts).flatMap(([account, nameFor]) => {
    const amount = nameFor ? changeOf(before, after, ({ opposite }) => opposite === account) : 0
    if (!nameFor || amount === 0) return []
    return { transactionId: after.id, houseAccount: nameFor(after), delta: -signOf(after) * amount }
  })
}
