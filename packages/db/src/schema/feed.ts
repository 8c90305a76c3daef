import { sql } from 'drizzle-orm'
import { boolean, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core'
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

/**
 * What ranking needs of the last week's visible posts and stories. Triggers on `posts` keep it true.
 * Its indexes are small and hold every column, so ranking reads nothing else.
 */
export const recentPosts = pgTable(
  'recent_posts',
  {
    postId: uuid().primaryKey(),
    authorId: uuid().notNull(),
    createdAt: time().notNull(),
    likeCount: integer().notNull(),
    isForFriends: boolean().notNull(),
    isStory: boolean().notNull(),
  },
  (table) => [
    index('recent_posts_of_author')
      .on(table.authorId, table.createdAt, table.postId, table.likeCount, table.isForFriends)
      .where(sql`not ${table.isStory}`),
    index('recent_stories_of_author')
      .on(table.authorId, table.createdAt)
      .where(sql`${table.isStory}`),
  ],
)
