import { z } from 'zod'

export const transactionTypeSchema = z.enum(['deposit', 'send', 'receipt', 'withdrawal'])
export type TransactionType = z.infer<typeof transactionTypeSchema>

export const transactionStatusSchema = z.enum([
  'pending',
  'processing',
  'completed',
  'failed',
  'reversed',
])
export type TransactionStatus = z.infer<typeof transactionStatusSchema>

/** `counterparty` is the other member's wallet, and `clearing` the account of the provider. */
export type OppositeAccount = 'counterparty' | 'clearing'

/** What a transaction does while it has one status. A change of status applies the difference. */
export interface StateRule {
  /** The amount has entered or left the wallet, and this account is on the other side. */
  opposite?: OppositeAccount
  /** Whose answer ends the wait. Meanwhile the amount keeps its room under the balance cap. */
  awaits?: 'provider'
  /** Both count toward the limit of the day it was made, and only `spent` is that day's spending. */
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
} as const satisfies Record<TransactionType, TypeRule>

/** `type.status`, for each pair in the table. */
export type TransactionState = {
  [Type in TransactionType]: `${Type}.${keyof (typeof transactionRules)[Type]['states'] & string}`
}[TransactionType]

interface TypeAndStatus {
  type: TransactionType
  status: TransactionStatus
}

export function ruleOf({ type, status }: TypeAndStatus): StateRule {
  const { states }: TypeRule = transactionRules[type]
  const rule = states[status]
  if (!rule) throw new Error(`A ${type} cannot be ${status}`)
  return rule
}

export function stateOf({ type, status }: TypeAndStatus): TransactionState {
  return `${type}.${status}` as TransactionState
}

/** The pairs of type and status whose rule passes a test, for a query to select by. */
export function statesWhere(isWanted: (rule: StateRule) => boolean): TypeAndStatus[] {
  return transactionTypeSchema.options.flatMap((type) =>
    Object.entries<StateRule>(transactionRules[type].states)
      .filter(([, rule]) => isWanted(rule))
      .map(([status]) => ({ type, status: status as TransactionStatus })),
  )
}

export function isUnderWay({ status }: { status: TransactionStatus }): boolean {
  return status === 'pending' || status === 'processing'
}

export function isOutgoing({ type }: { type: TransactionType }): boolean {
  return transactionRules[type].direction === 'out'
}
