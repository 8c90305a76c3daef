import {
  dayOf,
  moneyLimits,
  printTime,
  refundableOf,
  type Transaction,
  type Wallet,
} from '@snp/contract'
import type { TransactionRow, WalletRow } from '@snp/db'
import { type PersonRow, toPerson } from '../../members/person'
import type { Vault } from '../../platform/vault'
import { paidNumberOf } from './paid-number'

export function roomIn({ balance, reserved }: WalletRow): number {
  return Math.max(0, moneyLimits.maxBalance - balance - reserved)
}

export function toWallet(row: WalletRow, now: Date): Wallet {
  const today = dayOf(now)
  const spentToday = row.spentByDay[today] ?? 0
  const outgoingToday = spentToday + (row.leavingByDay[today] ?? 0)
  const ifAhead = (time: Date | null): string | null =>
    time && time > now ? time.toISOString() : null
  return {
    balance: row.balance,
    owed: row.owed,
    spentToday,
    remainingToday: Math.max(0, moneyLimits.maxDailyOutgoing - outgoingToday),
    room: roomIn(row),
    pinLockedUntil: ifAhead(row.pinLockedUntil),
    outgoingHeldUntil: ifAhead(row.outgoingHeldUntil),
    version: row.version,
    updatedAt: printTime(row.updatedAt),
    asOf: printTime(now),
  }
}

export function toTransaction(
  vault: Vault,
  row: TransactionRow,
  counterparty: PersonRow | null,
): Transaction {
  return {
    id: row.id,
    userId: row.userId,
    type: row.type,
    status: row.status,
    amount: row.amount,
    fee: 0,
    reference: row.reference,
    attemptKey: row.attemptKey,
    counterpartyUserId: row.counterpartyId,
    counterparty: counterparty && toPerson(counterparty),
    toNumber: paidNumberOf(vault, row),
    pairId: row.pairId,
    refundOfId: row.refundOfId,
    reversedAmount: row.reversedAmount,
    returnedAmount: row.returnedAmount,
    isRefunded: refundableOf(row) === 0,
    debt: row.debt,
    methodId: row.methodId,
    method: row.methodKind && { kind: row.methodKind, lastDigits: row.methodLastDigits ?? '' },
    note: row.sealedNote && vault.open(row.sealedNote),
    postId: row.postId,
    postCaption: row.sealedCaption && vault.open(row.sealedCaption),
    providerRef: row.providerRef,
    nextStep: row.nextStep,
    failureReason: row.failureReason,
    disputeState: row.disputeState,
    balanceAfter: row.balanceAfter,
    timeline: row.timeline,
    checkedAt: row.checkedAt && printTime(row.checkedAt),
    createdAt: printTime(row.createdAt),
    completedAt: row.completedAt && printTime(row.completedAt),
    version: row.version,
  }
}
