import type { Audience, Canvas, Post, PostKind } from '@snp/contract'
import { sql } from 'drizzle-orm'
import {
  type AnyPgColumn,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { time, version } from './columns'
import { users } from './users'

/** Members' ids, by the handle that each had when the text was written. */
export type Mentioned = Record<string, string>

/** Posts and stories. A deleted one keeps an empty row, so that a late retry cannot bring it back. */
export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<PostKind>().notNull(),
    audience: text().$type<Audience>().notNull().default('everyone'),
    status: text().$type<Post['status']>().notNull().default('visible'),
    likeCount: integer().notNull().default(0),
    /** Of visible comments. */
    commentCount: integer().notNull().default(0),
    createdAt: time().notNull(),
    editedAt: time(),
    expiresAt: time(),
    clientId: uuid(),
    caption: text().notNull().default(''),
    mentioned: jsonb().$type<Mentioned>(),
    canvas: jsonb().$type<Canvas>(),
    price: integer(),
    isSold: boolean().notNull().default(false),
    version: version(),
  },
  // No index holds a count, so that a like rewrites no index entry.
  (table) => [
    index().on(table.authorId, table.kind, table.createdAt, table.id),
    index('posts_newest_public')
      .on(table.createdAt)
      .where(
        sql`${table.kind} = 'post' and ${table.status} = 'visible' and ${table.audience} = 'everyone'`,
      ),
    index('posts_stories_kept')
      .on(table.expiresAt)
      .where(sql`${table.kind} = 'story' and ${table.status} <> 'deleted'`),
    uniqueIndex('posts_once')
      .on(table.authorId, table.clientId)
      .where(sql`${table.clientId} is not null`),
    check(
      'posts_stories_expire',
      sql`(${table.kind} = 'story') = (${table.expiresAt} is not null)`,
    ),
    check('posts_sold_at_a_price', sql`not ${table.isSold} or ${table.price} is not null`),
    check('posts_counts', sql`${table.likeCount} >= 0 and ${table.commentCount} >= 0`),
  ],
)

export type PostRow = typeof posts.$inferSelect

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    postId: uuid()
      .notNull()
      .references(() => posts.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    status: text().$type<Post['status']>().notNull().default('visible'),
    clientId: uuid(),
    createdAt: time().notNull(),
    text: text().notNull(),
    mentioned: jsonb().$type<Mentioned>(),
    /** The comment that starts the thread of this answer. */
    parentId: uuid().references((): AnyPgColumn => comments.id, { onDelete: 'set null' }),
  },
  (table) => [
    index().on(table.postId, table.createdAt, table.id),
    index('comments_answers')
      .on(table.parentId, table.createdAt, table.id)
      .where(sql`${table.parentId} is not null`),
    uniqueIndex('comments_once').on(table.authorId, table.clientId),
  ],
)

export type CommentRow = typeof comments.$inferSelect

/** A table of what members did to posts, at most once each. */
function defineMarks(name: string) {
  return pgTable(
    name,
    {
      postId: uuid()
        .notNull()
        .references(() => posts.id),
      userId: uuid()
        .notNull()
        .references(() => users.id),
      createdAt: time().notNull(),
    },
    (table) => [
      primaryKey({ columns: [table.userId, table.postId] }),
      index().on(table.postId, table.createdAt, table.userId),
    ],
  )
}

export const likes = defineMarks('likes')
export const storyViews = defineMarks('story_views')
export const savedPosts = defineMarks('saved_posts')

/** The small picture on the receipts of a paid post, as a `data:` address. It outlasts the post. */
export const postThumbnails = pgTable('post_thumbnails', {
  postId: uuid()
    .primaryKey()
    .references(() => posts.id),
  picture: text().notNull(),
})
