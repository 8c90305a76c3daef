import { z } from 'zod'
import { canvasSchema, newCanvasSchema } from './canvas'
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
import { textSchema } from './rules/text'
import { amountSchema } from './transaction'

export const postLimits = { caption: 2_200, comment: 500, storyHours: 24, saved: 5_000 } as const

export const postKindSchema = z.enum(['post', 'story'])
export type PostKind = z.infer<typeof postKindSchema>

export const audienceSchema = z.enum(['everyone', 'friends'])
export type Audience = z.infer<typeof audienceSchema>

export const captionSchema = textSchema(postLimits.caption)

/** A member whom a text names, by the handle that now stands in it. Only those the caller may see. */
export const mentionSchema = personSchema.pick({ id: true, handle: true })
export type Mention = z.infer<typeof mentionSchema>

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
  mentions: z.array(mentionSchema),
  media: z.array(mediaSchema),
  /** Null for a post, and for a story that is only a caption and pictures. */
  canvas: canvasSchema.nullable(),
  price: z.int().nullable(),
  isSold: z.boolean(),
  isSaved: z.boolean(),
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
  /** For a story. Its texts then take the place of `caption`. */
  canvas: newCanvasSchema.nullish(),
  price: amountSchema.nullish(),
  /** Made by the client once per draft. A repeat answers with the post that it first made. */
  clientId: idSchema.optional(),
})
export type NewPost = z.output<typeof newPostSchema>

const postEditSchema = z
  .object({ caption: captionSchema, price: amountSchema.nullable(), isSold: z.boolean() })
  .partial()
export type PostEdit = z.output<typeof postEditSchema>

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
  edit: defineRoute({
    method: 'PATCH',
    path: '/posts/:id',
    summary: 'Change the price of one’s own post or story, mark it sold, or edit a post’s caption',
    params: idParams,
    body: postEditSchema,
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
  save: defineRoute({
    method: 'PUT',
    path: '/posts/:id/save',
    summary: 'Save a post for oneself. Nobody is told',
    params: idParams,
    reply: postSchema,
  }),
  unsave: defineRoute({
    method: 'DELETE',
    path: '/posts/:id/save',
    summary: 'Take a post out of those saved',
    params: idParams,
    reply: postSchema,
  }),
  saved: defineRoute({
    method: 'GET',
    path: '/me/saved',
    summary: 'The posts that one saved and may still see, last saved first',
    query: pageQuery,
    reply: pageOf(postSchema),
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
