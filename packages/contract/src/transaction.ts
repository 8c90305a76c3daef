import { z } from 'zod'
import { problem } from './core/problems'
import { idSchema, openEnum, timeSchema, versionSchema } from './core/route'
import { personSchema } from './member'
import { parseAmount } from './rules/amounts'
import { transactionStatusSchema, transactionTypeSchema } from './transaction-states'

/** Any whole number: limits are checked later, so that each has its own refusal code. */
export const amountSchema = z.int(problem('amount_format'))

/** An amount as a person typed or pasted it. */
export const typedAmountSchema = z
  .string()
  .transform(parseAmount)
  .pipe(z.number(problem('amount_format')))

export const methodKindSchema = z.enum(['mtn', 'moov', 'orange', 'card'])
export type MethodKind = z.infer<typeof methodKindSchema>

export const methodNames = {
  mtn: { en: 'MTN MoMo', fr: 'MTN MoMo' },
  moov: { en: 'Moov Money', fr: 'Moov Money' },
  orange: { en: 'Orange Money', fr: 'Orange Money' },
  card: { en: 'Card', fr: 'Carte' },
} as const

const stepSchema = z.enum([
  'requested',
  'debited',
  'submitted',
  'accepted',
  'claimed',
  'cancelled',
  'declined',
  'expired',
  'completed',
  'failed',
  'reversed',
  'partly_reversed',
  'sent_back',
  'return_reversed',
  'contradicted',
  'confirmed',
  'written_off',
])
export type TimelineStep = z.infer<typeof stepSchema>

/** The three parts add up to the amount that was paid twice. */
const debtSchema = z.object({ owed: z.int(), recovered: z.int(), writtenOff: z.int() })
export type Debt = z.infer<typeof debtSchema>

export const failureReasonSchema = z.enum([
  'declined',
  'expired',
  'low_funds',
  'operator_limit',
  'account_unavailable',
  'wrong_code',
  'provider_error',
  'support_decision',
  'cancelled',
])
export type FailureReason = z.infer<typeof failureReasonSchema>

/** What the member must do for a top-up to go on. */
export type NextStep =
  { kind: 'approve' } | { kind: 'page'; url: string; opensApp?: true } | { kind: 'code' }

export const nextStepKindSchema = z.enum(['approve', 'page', 'code'])

export const disputeStateSchema = z.enum(['open', 'resolved', 'dismissed'])
export type DisputeState = z.infer<typeof disputeStateSchema>

/** Where a payment to a phone number was sent. Only its sender has it. */
const paidNumberSchema = z.object({
  phone: z.string(),
  /** On a payout: the operator's name for the account's holder. */
  holderName: z.string().nullable(),
  /** On a held send: this server's page that tells the recipient what is waiting. */
  linkPath: z.string().nullable(),
})
export type PaidNumber = z.infer<typeof paidNumberSchema>

/** A newer server may send values that are not listed here: `describePayment` allows for them. */
export const transactionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: openEnum(transactionTypeSchema.options),
  status: openEnum(transactionStatusSchema.options),
  amount: z.int(),
  fee: z.literal(0),
  /** Short, for reading out to support. A send and its receipt share it. */
  reference: z.string(),
  /** The `Idempotency-Key` that made it; null on a receipt. */
  attemptKey: idSchema.nullable(),
  /** Null on a send to a number, until someone accepts it. */
  counterpartyUserId: idSchema.nullable(),
  counterparty: personSchema.nullable(),
  toNumber: paidNumberSchema.nullable(),
  /** The other half of a send and receipt pair. */
  pairId: idSchema.nullable(),
  /** On either half of a send-back, and on a recovery: one's own transaction that it refunds. */
  refundOfId: idSchema.nullable(),
  /** What has been reversed of a send. The status is `reversed` once that is all of it. */
  reversedAmount: z.int(),
  /** What its recipient has sent back. */
  returnedAmount: z.int(),
  /** True when `reversedAmount` and `returnedAmount` add up to the whole amount. */
  isRefunded: z.boolean(),
  /** On a top-up or withdrawal, when its provider's last word means that it was paid twice. */
  debt: debtSchema.nullable(),
  methodId: idSchema.nullable(),
  method: z.object({ kind: openEnum(methodKindSchema.options), lastDigits: z.string() }).nullable(),
  note: z.string().nullable(),
  /** The post or story that it paid, or whose payment it sends back. */
  postId: idSchema.nullable(),
  /** That post's words when it was paid. */
  postCaption: z.string().nullable(),
  providerRef: z.string().nullable(),
  nextStep: z
    .object({
      kind: openEnum(nextStepKindSchema.options),
      url: z.string().optional(),
      /** The address leads into the operator's own app, and cannot be shown inside ours. */
      opensApp: z.literal(true).optional(),
    })
    .nullable(),
  failureReason: openEnum(failureReasonSchema.options).nullable(),
  disputeState: openEnum(disputeStateSchema.options).nullable(),
  balanceAfter: z.int().nullable(),
  timeline: z.array(
    z.object({ step: openEnum(stepSchema.options), at: timeSchema, amount: z.int().optional() }),
  ),
  /** When the provider was last asked about it. */
  checkedAt: timeSchema.nullable(),
  createdAt: timeSchema,
  completedAt: timeSchema.nullable(),
  version: versionSchema,
})
export type Transaction = z.infer<typeof transactionSchema>
