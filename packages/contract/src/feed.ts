import { z } from 'zod'
import { defineRoute, idParams, idSchema, pageOf, pageQuery, timeSchema } from './core/route'
import { personSchema } from './member'
import { postSchema } from './posts'

export const feedPostSchema = postSchema.extend({ isSuggested: z.boolean() })
export type FeedPost = z.infer<typeof feedPostSchema>

export const storySchema = postSchema.extend({
  isSeen: z.boolean(),
  /** Only the author is told. */
  viewCount: z.int().nullable(),
})
export type Story = z.infer<typeof storySchema>

/** One author's current stories, oldest first. Those that do not fit a page start the next one. */
export const storyGroupSchema = z.object({
  author: personSchema,
  stories: z.array(storySchema),
  /** On all pages together. */
  storyCount: z.int(),
})
export type StoryGroup = z.infer<typeof storyGroupSchema>

export const storyPageLimits = { stories: 60, bytes: 140_000 } as const

const storiesQuery = pageQuery.extend({
  /** Only this member's stories, whether or not one follows her. */
  authorId: idSchema.optional(),
  /** Lists each author once, with at most this many stories. Of more, they start at the first unseen. */
  perAuthor: z.coerce.number<number>().int().min(1).max(storyPageLimits.stories).optional(),
})
export type StoriesQuery = z.output<typeof storiesQuery>

export const feedRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/feed',
    summary: 'The ranked feed. Its order is fixed for as long as one follows its cursors',
    query: pageQuery,
    reply: pageOf(feedPostSchema),
  }),
}

export const storyRoutes = {
  row: defineRoute({
    method: 'GET',
    path: '/stories',
    summary: 'Current stories by author: one’s own, then unseen, then seen',
    query: storiesQuery,
    reply: pageOf(storyGroupSchema),
  }),
  markSeen: defineRoute({
    method: 'PUT',
    path: '/stories/:id/view',
    summary: 'Record that one has seen a story',
    access: 'session',
    params: idParams,
  }),
  viewers: defineRoute({
    method: 'GET',
    path: '/stories/:id/viewers',
    summary: 'Who saw one’s own story, latest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(personSchema.extend({ seenAt: timeSchema })),
  }),
}

export * from './explore'
