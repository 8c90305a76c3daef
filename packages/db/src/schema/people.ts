import type { PostKind } from '@snp/contract'
import { type NotNull, sql } from 'drizzle-orm'
import {
  boolean,
  check,
  index,
  type PgUUIDBuilderInitial,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { time } from './columns'
import { users } from './users'

/** A required reference to a member. */
export function memberId(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id)
}

export const follows = pgTable(
  'follows',
  {
    followerId: memberId(),
    followeeId: memberId(),
    /** True on both rows of a friendship, so that friends are read without a join. */
    isMutual: boolean().notNull().default(false),
    createdAt: time().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index('follows_followers').on(table.followeeId, table.createdAt, table.followerId),
    index('follows_following').on(table.followerId, table.createdAt, table.followeeId),
    index('follows_friends')
      .on(table.followerId, table.createdAt, table.followeeId)
      .where(sql`${table.isMutual}`),
    check('follows_not_self', sql`${table.followerId} <> ${table.followeeId}`),
  ],
)

/** Follows of a private account that wait for its answer. */
export const followRequests = pgTable(
  'follow_requests',
  {
    followerId: memberId(),
    followeeId: memberId(),
    /** The account has become public, so a job is to accept this. */
    isDue: boolean().notNull().default(false),
    createdAt: time().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index('follow_requests_received').on(table.followeeId, table.createdAt, table.followerId),
    index('follow_requests_due').on(table.followeeId).where(sql`${table.isDue}`),
  ],
)

export const mutes = pgTable(
  'mutes',
  { userId: memberId(), mutedId: memberId(), kind: text().$type<PostKind>().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.mutedId, table.kind] }),
    index().on(table.mutedId),
  ],
)

export const blocks = pgTable(
  'blocks',
  { blockerId: memberId(), blockedId: memberId(), createdAt: time().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
)

export const dismissals = pgTable(
  'dismissals',
  { userId: memberId(), dismissedId: memberId() },
  (table) => [
    primaryKey({ columns: [table.userId, table.dismissedId] }),
    index().on(table.dismissedId),
  ],
)

/** The order in which people or posts were suggested, so that any node pages them without repeats. */
export const suggestionLists = pgTable(
  'suggestion_lists',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    ids: uuid('member_ids').array().notNull(),
    createdAt: time().notNull(),
  },
  (table) => [index().on(table.createdAt), index().on(table.userId, table.createdAt)],
)

/**
 * A search finds a member when it is the start of one of her terms. A trigger on `users` fills
 * this.
 */
export const searchTerms = pgTable(
  'search_terms',
  { userId: uuid().notNull(), term: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.term] }),
    index().on(table.term, table.userId),
  ],
)
