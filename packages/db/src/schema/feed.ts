import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'

/** The order of one reading of a feed, which its cursors point into. */
export const feedOrders = pgTable(
  'feed_orders',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    createdAt: time().notNull(),
    postIds: uuid().array().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt)],
)

/** Candidates for suggestions, as they were when a job last replaced them. */
export const popularPosts = pgTable('popular_posts', {
  postId: uuid().primaryKey(),
  likeCount: integer().notNull(),
  createdAt: time().notNull(),
})
