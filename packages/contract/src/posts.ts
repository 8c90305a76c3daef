import { z } from 'zod'
import {
  defineRoute,
  idParams,
  idSchema,
  pageOf,
  pageQuery,
  timeSchema,
  versionSchema,
} from './core/route'
import { mediaLimits, mediaSchema } from './media'
import { personSchema } from './member'
import { interestSchema } from './rules/interests'
import { requiredTextSchema, textSchema } from './rules/text'

export const postLimits = { caption: 2_200, comment: 500, storyHours: 24 } as const

export const postKindSchema = z.enum(['post', 'story'])
export type PostKind = z.infer<typeof postKindSchema>

export const audienceSchema = z.enum(['everyone', 'friends'])
export type Audience = z.infer<typeof audienceSchema>

export const captionSchema = textSchema(postLimits.caption)

export const postSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: personSchema,
  /** What the author is to the caller. */
  relation: z.enum(['self', 'friend', 'following', 'none']),
  followsYou: z.boolean(),
  sharedInterests: z.array(interestSchema),
  kind: postKindSchema,
  audience: audienceSchema,
  caption: z.string(),
  media: z.array(mediaSchema),
  likeCount: z.int(),
  isLiked: z.boolean(),
  commentCount: z.int(),
  /** Whether the author takes comments from the caller. */
  canComment: z.boolean(),
  status: z.enum(['visible', 'hidden', 'deleted']),
  createdAt: timeSchema,
  editedAt: timeSchema.nullable(),
  expiresAt: timeSchema.nullable(),
  /** Also rises with the author’s, since who may see a post depends on both. */
  version: versionSchema,
})
export type Post = z.infer<typeof postSchema>

export const newPostSchema = z.object({
  kind: postKindSchema,
  caption: captionSchema.default(''),
  mediaKeys: z
    .array(idSchema)
    .max(mediaLimits.photosPerPost)
    .refine((keys) => new Set(keys).size === keys.length)
    .default([]),
  /** In the order of `mediaKeys`. */
  altTexts: z.array(textSchema(mediaLimits.altText)).max(mediaLimits.photosPerPost).default([]),
  audience: audienceSchema.default('everyone'),
  /** Made by the client once per draft. A repeat answers with the post that it first made. */
  clientId: idSchema.optional(),
})
export type NewPost = z.output<typeof newPostSchema>

export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  authorId: idSchema,
  author: personSchema,
  text: z.string(),
  createdAt: timeSchema,
})
export type PostComment = z.infer<typeof commentSchema>

export const newCommentSchema = z.object({
  text: requiredTextSchema(postLimits.comment),
  /** As for a post: a repeat answers with the first comment. */
  clientId: idSchema.optional(),
})
export type NewComment = z.output<typeof newCommentSchema>

/** The post is null when the caller can no longer see it. */
const commentTally = { commentCount: z.int(), post: postSchema.nullable() }

export const postRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/posts',
    summary: 'Publish a post or a story',
    body: newPostSchema,
    reply: postSchema,
    status: 201,
  }),
  read: defineRoute({
    method: 'GET',
    path: '/posts/:id',
    summary: 'A post or a story',
    params: idParams,
    reply: postSchema,
  }),
  editCaption: defineRoute({
    method: 'PUT',
    path: '/posts/:id/caption',
    summary: 'Replace the caption of one’s own post',
    params: idParams,
    body: z.object({ caption: captionSchema }),
    reply: postSchema,
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete one’s own post or story',
    access: 'session',
    params: idParams,
  }),
  ofMember: defineRoute({
    method: 'GET',
    path: '/users/:id/posts',
    summary: 'A member’s posts, newest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(postSchema),
  }),
  like: defineRoute({
    method: 'PUT',
    path: '/posts/:id/like',
    summary: 'Like a post',
    params: idParams,
    reply: postSchema,
  }),
  unlike: defineRoute({
    method: 'DELETE',
    path: '/posts/:id/like',
    summary: 'Take a like back',
    params: idParams,
    reply: postSchema,
  }),
  likers: defineRoute({
    method: 'GET',
    path: '/posts/:id/likes',
    summary: 'Who liked a post, latest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(personSchema),
  }),
}

export const commentRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/posts/:id/comments',
    summary: 'A post’s comments, newest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(commentSchema),
  }),
  add: defineRoute({
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    params: idParams,
    body: newCommentSchema,
    reply: commentSchema.extend(commentTally),
    status: 201,
    rate: { max: 30, perSeconds: 60 },
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete one’s own comment, or any comment on one’s own post',
    access: 'session',
    params: idParams,
    reply: z.object(commentTally),
  }),
}
