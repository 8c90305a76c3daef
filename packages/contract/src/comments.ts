import { z } from 'zod'
import { defineRoute, idParams, idSchema, pageOf, pageQuery, timeSchema } from './core/route'
import { personSchema } from './member'
import { mentionSchema, postLimits, postSchema } from './posts'
import { requiredTextSchema } from './rules/text'

export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  /** For an answer, the comment that starts its thread. */
  parentId: idSchema.nullable(),
  authorId: idSchema,
  author: personSchema,
  text: z.string(),
  mentions: z.array(mentionSchema),
  createdAt: timeSchema,
})
export type PostComment = z.infer<typeof commentSchema>

/** A comment with its latest answers, newest first. Their cursor is for `/comments/:id/answers`. */
export const commentThreadSchema = commentSchema.extend({ answers: pageOf(commentSchema) })
export type CommentThread = z.infer<typeof commentThreadSchema>

export const newCommentSchema = z.object({
  text: requiredTextSchema(postLimits.comment),
  /** The comment that this one answers. An answer to an answer joins the same thread. */
  answerToId: idSchema.optional(),
  /** As for a post: a repeat answers with the first comment. */
  clientId: idSchema.optional(),
})
export type NewComment = z.output<typeof newCommentSchema>

/** The post is null when the caller can no longer see it. */
const commentTally = { commentCount: z.int(), post: postSchema.nullable() }

export const commentRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/posts/:id/comments',
    summary: 'A post’s comments, newest first, each with its latest answers',
    params: idParams,
    query: pageQuery,
    reply: pageOf(commentThreadSchema),
  }),
  thread: defineRoute({
    method: 'GET',
    path: '/comments/:id',
    summary: 'The thread that a comment starts, or is an answer in',
    params: idParams,
    reply: commentThreadSchema,
  }),
  answers: defineRoute({
    method: 'GET',
    path: '/comments/:id/answers',
    summary: 'The answers to a comment, newest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(commentSchema),
  }),
  add: defineRoute({
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post, or answer a comment',
    params: idParams,
    body: newCommentSchema,
    reply: commentSchema.extend(commentTally),
    status: 201,
    rate: { max: 30, perSeconds: 60 },
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete one’s own comment, or any comment on one’s own post, with its answers',
    access: 'session',
    params: idParams,
    reply: z.object(commentTally),
  }),
}
