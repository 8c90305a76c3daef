import { z } from 'zod'
import { defineRoute, timeSchema } from '../core/route'
import { daySchema, reconciliationSummarySchema, statementColumnsSchema } from './statements'

const auditSchema = z.object({
  at: timeSchema,
  isFull: z.boolean(),
  /** With the ids of some of the movements, transactions or wallets that break each rule. */
  faults: z.array(z.object({ check: z.string(), count: z.int(), examples: z.array(z.string()) })),
})
export type AuditResult = z.infer<typeof auditSchema>

const booksStateSchema = z.object({
  audit: auditSchema.nullable(),
  isFullAuditAsked: z.boolean(),
  /** Real money, on a PostgreSQL with neither a working log archive nor a standby. */
  isUnprotected: z.boolean(),
  /** While money is frozen after a restore: the days that each operator's statement must cover. */
  restore: z
    .object({ from: daySchema, to: daySchema, unreconciled: z.array(z.string()) })
    .nullable(),
  providers: z.array(
    z.object({
      id: z.string(),
      columns: statementColumnsSchema.nullable(),
      reconciliation: reconciliationSummarySchema.nullable(),
    }),
  ),
})
export type BooksState = z.infer<typeof booksStateSchema>

/** What changed the service's money at an operator. Money that left is below zero. */
export const operatorFlows = ['topUps', 'withdrawals', 'fees', 'funding', 'sweeps'] as const

const spanSchema = z.object({ id: z.string(), opening: z.int(), closing: z.int() })

/** The accounts say whose the money is, and the operators where it is, so their totals are equal. */
const dayReportSchema = z.object({
  day: daySchema,
  isOver: z.boolean(),
  accounts: z.array(spanSchema),
  operators: z.array(spanSchema.extend({ flows: z.record(z.enum(operatorFlows), z.int()) })),
  /** Asked for and not yet paid, so they are in no total. */
  pendingTopUps: spanSchema,
})
export type DayReport = z.infer<typeof dayReportSchema>

const dayParams = z.object({ day: daySchema })

export const booksRoutes = {
  state: defineRoute({
    method: 'GET',
    path: '/support/books',
    summary: 'The last audit, each operator’s last reconciliation, and what a restore still needs',
    access: 'operator',
    reply: booksStateSchema,
  }),
  askFullAudit: defineRoute({
    method: 'POST',
    path: '/support/books/audit',
    summary: 'Have the whole ledger audited, in the background',
    access: 'operator',
  }),
  report: defineRoute({
    method: 'GET',
    path: '/support/days/:day',
    summary: 'One UTC day of the books, from opening to closing',
    access: 'operator',
    params: dayParams,
    reply: dayReportSchema,
  }),
  reportCsv: defineRoute({
    method: 'GET',
    path: '/support/days/:day/csv',
    summary: 'The same day as CSV',
    access: 'operator',
    params: dayParams,
    reply: z.string(),
  }),
}
