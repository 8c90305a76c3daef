import { z } from 'zod'
import { defineRoute, idSchema, timeSchema } from '../core/route'
import { requiredTextSchema } from '../rules/text'

export const statementLimits = {
  fileBytes: 20_000_000,
  unpackedBytes: 100_000_000,
  lines: 50_000,
  cellLength: 80,
  amount: 2_000_000_000,
  days: 92,
  listedDifferences: 1_000,
} as const

export const daySchema = z.iso.date().regex(/^2/)
export const providerIdSchema = z.string().max(80)

const periodSchema = z.object({ from: daySchema, to: daySchema })
export type Period = z.infer<typeof periodSchema>

const headingSchema = requiredTextSchema(statementLimits.cellLength)

/** The headings in one operator's statements. Amounts are in `amount`, or in `credit` and `debit`. */
export const statementColumnsSchema = z.object({
  date: headingSchema,
  reference: headingSchema,
  amount: headingSchema.optional(),
  credit: headingSchema.optional(),
  debit: headingSchema.optional(),
  fee: headingSchema.optional(),
  status: headingSchema.optional(),
  number: headingSchema.optional(),
})
export type StatementColumns = z.infer<typeof statementColumnsSchema>

const cellSchema = z
  .string()
  .max(statementLimits.cellLength)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u)

const statementLineSchema = z.object({
  /** In its file, counted from 1. */
  row: z.int(),
  day: daySchema,
  /** The operator's own id, or the one that we gave it. */
  reference: cellSchema.min(1),
  amount: z.int().min(-statementLimits.amount).max(statementLimits.amount),
  /** False when the file gives no direction. Otherwise money that left is below zero. */
  isSigned: z.boolean(),
  fee: z.int().min(0).max(statementLimits.amount),
  number: cellSchema,
})
export type StatementLine = z.infer<typeof statementLineSchema>

const statementSchema = periodSchema.extend({
  columns: statementColumnsSchema,
  lines: z.array(statementLineSchema).max(statementLimits.lines),
})
export type OperatorStatement = z.infer<typeof statementSchema>

const differenceSchema = z.object({
  kind: z.enum(['only_there', 'only_here', 'different']),
  day: daySchema,
  reference: z.string(),
  /** What the statement says, and what the ledger says. */
  there: z.int(),
  here: z.int(),
  /** False when the statement does not say which way the money went. */
  isSigned: z.boolean(),
  rows: z.array(z.int()),
  number: z.string(),
  transactionId: idSchema.nullable(),
  status: z.string().nullable(),
})
export type Difference = z.infer<typeof differenceSchema>

export const reconciliationSummarySchema = periodSchema.extend({
  at: timeSchema,
  matchedCount: z.int(),
  differenceCount: z.int(),
})
export type ReconciliationSummary = z.infer<typeof reconciliationSummarySchema>

const reconciliationSchema = reconciliationSummarySchema.extend({
  differences: z.array(differenceSchema),
})
export type Reconciliation = z.infer<typeof reconciliationSchema>

export const statementRoutes = {
  reconcile: defineRoute({
    method: 'POST',
    path: '/support/providers/:providerId/reconciliation',
    summary: 'Match the lines of an operator’s statement to the ledger, and remember its columns',
    access: 'operator',
    params: z.object({ providerId: providerIdSchema }),
    body: statementSchema,
    maxBodyBytes: statementLimits.fileBytes,
    reply: reconciliationSchema,
  }),
}
