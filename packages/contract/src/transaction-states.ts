import { z } from 'zod'
import { lookUp } from './core/look-up'

/** A `recovery` takes back part of a top-up or withdrawal that its member was paid twice for. */
export const transactionTypeSchema = z.enum([
  'deposit',
  'send',
  'receipt',
  'withdrawal',
  'recovery',
])
export type TransactionType = z.infer<typeof transactionTypeSchema>

export const transactionStatusSchema = z.enum([
  'pending',
  'processing',
  'completed',
  'failed',
  'reversed',
])
export type TransactionStatus = z.infer<typeof transactionStatusSchema>

/** The other member's wallet, or the account of the provider, of debts or of held payments. */
export type OppositeAccount = 'counterparty' | 'clearing' | 'debts' | 'held'

/** What a transaction does while it has one status. A change of status applies the difference. */
export interface StateRule {
  /** The amount has entered or left the wallet, and this account is on the other side. */
  opposite?: OppositeAccount
  /** Whose answer ends the wait. Meanwhile the amount keeps its room under the balance cap. */
  awaits?: 'provider' | 'recipient'
  /** `spent` and `leaving` both count toward the daily limit. Only `spent` counts as spending. */
  countsAs?: 'spent' | 'leaving'
}

interface TypeRule {
  direction: 'in' | 'out'
  states: Partial<Record<TransactionStatus, StateRule>>
}

/** Every type, each status that it can have, and what that does to the books. */
export const transactionRules = {
  send: {
    direction: 'out',
    states: {
      pending: { opposite: 'held', awaits: 'recipient', countsAs: 'leaving' },
      completed: { opposite: 'counterparty', countsAs: 'spent' },
      reversed: {},
    },
  },
  receipt: {
    direction: 'in',
    states: {
      completed: { opposite: 'counterparty' },
      reversed: {},
    },
  },
  deposit: {
    direction: 'in',
    states: {
      pending: { awaits: 'provider' },
      completed: { opposite: 'clearing' },
      failed: {},
    },
  },
  withdrawal: {
    direction: 'out',
    states: {
      processing: { opposite: 'clearing', awaits: 'provider', countsAs: 'leaving' },
      completed: { opposite: 'clearing', countsAs: 'spent' },
      reversed: {},
    },
  },
  recovery: {
    direction: 'out',
    states: {
      completed: { opposite: 'debts' },
      reversed: {},
    },
  },
} as const satisfies Record<TransactionType, TypeRule>

/** `type.status`, for each pair in the table. */
export type TransactionState = {
  [Type in TransactionType]: `${Type}.${keyof (typeof transactionRules)[Type]['states'] & string}`
}[TransactionType]

/** As text, since a newer release may have stored a type or a status that this one does not know. */
interface TypeAndStatus {
  type: string
  status: string
}

export function findRule({ type, status }: TypeAndStatus): StateRule | undefined {
  return lookUp(lookUp<TypeRule>(transactionRules, type)?.states ?? {}, status)
}

export function ruleOf(state: TypeAndStatus): StateRule {
  const rule = findRule(state)
  if (!rule) throw new Error(`A ${state.type} cannot be ${state.status}`)
  return rule
}

/** The amount, less what support has reversed of it. Every rule applies to this much. */
export function standingAmountOf(transaction: { amount: number; reversedAmount: number }): number {
  return transaction.amount - transaction.reversedAmount
}

/** What is left of a send for its recipient to send back, or for support to reverse. */
export function refundableOf(
  half: Record<'amount' | 'reversedAmount' | 'returnedAmount', number>,
): number {
  return standingAmountOf(half) - half.returnedAmount
}

/** What it has done to its wallet, all told. Over a whole history these add up to the balance. */
export function balanceChangeOf(
  transaction: TypeAndStatus & { amount: number; reversedAmount: number },
): number {
  if (!findRule(transaction)?.opposite) return 0
  return (isOutgoing(transaction) ? -1 : 1) * standingAmountOf(transaction)
}

/** The pairs of type and status whose rule passes a test, for a query to select by. */
export function statesWhere(isWanted: (rule: StateRule) => boolean): TypeAndStatus[] {
  return transactionTypeSchema.options.flatMap((type) =>
    Object.entries<StateRule>(transactionRules[type].states)
      .filter(([, rule]) => isWanted(rule))
      .map(([status]) => ({ type, status })),
  )
}

export function isUnderWay({ status }: { status: string }): boolean {
  return status === 'pending' || status === 'processing'
}

export function isOutgoing({ type }: { type: string }): boolean {
  return lookUp<TypeRule>(transactionRules, type)?.direction === 'out'
}
