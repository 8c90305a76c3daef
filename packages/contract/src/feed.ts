import { z } from 'zod'
import { defineRoute, idParams, pageOf, pageQuery, timeSchema } from './core/route'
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

/** One author's current stories, oldest first. */
export const storyGroupSchema = z.object({ author: personSchema, stories: z.array(storySchema) })
export type StoryGroup = z.infer<typeof storyGroupSchema>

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
    query: pageQuery,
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
