import type { Interest } from '@snp/contract'
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'

/** Each word and #tag of a post's caption. The key gives a term's newest posts with no look-up. */
export const postTerms = pgTable(
  'post_terms',
  {
    term: text().notNull(),
    createdAt: time().notNull(),
    postId: uuid().notNull(),
    authorId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.term, table.createdAt, table.postId] }),
    index().on(table.postId),
  ],
)

/** The most liked recent posts of each interest, as a job last found them. */
export const interestPosts = pgTable(
  'interest_posts',
  { interest: text().$type<Interest>().notNull(), postId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.interest, table.postId] })],
)

/** Members and posts that a migration left for the server to make searchable. */
export const searchBacklog = pgTable(
  'search_backlog',
  { kind: text().$type<'member' | 'post'>().notNull(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
)
