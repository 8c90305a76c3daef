import type { MethodKind } from '@snp/contract'
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'
import { users } from './users'

export const linkedMethods = pgTable(
  'linked_methods',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<MethodKind>().notNull(),
    /** Set for a card, whose token works with one provider. A number follows the configuration. */
    cardProviderId: text(),
    cardBrand: text(),
    /** The number in E.164, or the card's reusable token. */
    sealedAccount: text().notNull(),
    /** Compares accounts without opening them. */
    accountDigest: text().notNull(),
    lastDigits: text().notNull(),
    sealedHolderName: text().notNull(),
    isVerified: boolean().notNull(),
    createdAt: time().notNull(),
  },
  (table) => [uniqueIndex('linked_methods_once').on(table.userId, table.accountDigest)],
)

/** A look-up that waits for its member's confirmation, or a card form that is open. */
export const methodDrafts = pgTable(
  'method_drafts',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<MethodKind>().notNull(),
    sealedFacts: text().notNull(),
    /** What it became, so that a repeat never brings a removed method back. */
    methodId: uuid(),
    expiresAt: time().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
)

export type LinkedMethodRow = typeof linkedMethods.$inferSelect
export type MethodDraftRow = typeof methodDrafts.$inferSelect
