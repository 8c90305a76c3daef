import { sql } from 'drizzle-orm'
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'

/** The recipient's side of a send to a number. Each row is its own job. */
export const heldPayments = pgTable(
  'held_payments',
  {
    /** No foreign key: the ledger writes the transaction last, in the same commit. */
    transactionId: uuid().primaryKey(),
    senderId: uuid().notNull(),
    phoneDigest: text().notNull(),
    linkDigest: text().notNull().unique(),
    /** What the job does when it is next due, if the send still waits. */
    nextStep: text().$type<'announce' | 'remind' | 'expire'>().notNull(),
    /** Null once the send has ended and its recipient has been told. */
    dueAt: time(),
    /** The member who has an alert about it. */
    alertedId: uuid(),
    /** When its two texts were queued. Null for one that a limit or a block kept back. */
    announcedAt: time(),
    remindedAt: time(),
    acceptedAt: time(),
    createdAt: time().notNull(),
  },
  (table) => [
    index('held_payments_due').on(table.dueAt).where(sql`${table.dueAt} is not null`),
    index('held_payments_by_number').on(table.phoneDigest, table.createdAt),
    index('held_payments_by_sender').on(table.senderId, table.createdAt),
    index('held_payments_accepted')
      .on(table.senderId, table.phoneDigest, table.acceptedAt)
      .where(sql`${table.acceptedAt} is not null`),
  ],
)

export type HeldPaymentRow = typeof heldPayments.$inferSelect
