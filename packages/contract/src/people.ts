import { z } from 'zod'
import {
  defineRoute,
  idParams,
  idSchema,
  pageOf,
  pageQuery,
  type Rate,
  timeSchema,
  versionSchema,
} from './core/route'
import { handleSchema, meSchema, personSchema } from './member'
import { privacyEditSchema } from './privacy'
import { interestSchema } from './rules/interests'
import { textSchema } from './rules/text'

export const peopleLimits = { following: 5_000, searchLength: 60 } as const
export const dismissRate: Rate = { max: 500, perSeconds: 86_400 }
export const followRate: Rate = { max: 300, perSeconds: 3_600 }

/** How the caller and another member follow each other. Both at once is a friendship. */
export const relationSchema = z.object({ isFollowing: z.boolean(), followsYou: z.boolean() })
export type Relation = z.infer<typeof relationSchema>

/** A member in a list, as the caller sees them. */
export const personCardSchema = personSchema.extend({
  ...relationSchema.shape,
  isFriend: z.boolean(),
  sharedInterests: z.array(interestSchema),
  mutualFriendCount: z.int(),
})
export type PersonCard = z.infer<typeof personCardSchema>

export const profileSchema = personCardSchema.extend({
  bio: z.string(),
  interests: z.array(interestSchema),
  followerCount: z.int(),
  followingCount: z.int(),
  friendCount: z.int(),
  /** The first few; `mutualFriendCount` counts them all. */
  mutualFriends: z.array(personSchema),
  createdAt: timeSchema,
})
export type Profile = z.infer<typeof profileSchema>

export const peopleLists = ['followers', 'following', 'friends', 'mutual-friends'] as const
export type PeopleList = (typeof peopleLists)[number]

/** With the other member’s version, which orders it among their other copies. */
const relationNewsSchema = relationSchema.extend({ version: versionSchema })
export type RelationNews = z.infer<typeof relationNewsSchema>

export const peopleFrames = [
  relationNewsSchema.extend({ type: z.literal('relation.changed'), userId: idSchema }),
  /** Goes to the blocker's own sessions only. */
  z.object({ type: z.literal('block.changed'), userId: idSchema, isBlocked: z.boolean() }),
] as const

const searchQuery = pageQuery.extend({ q: textSchema(peopleLimits.searchLength).optional() })
const handleParams = z.object({ handle: handleSchema })

export const peopleRoutes = {
  discover: defineRoute({
    method: 'GET',
    path: '/discover',
    summary: 'Suggested people, or with `q` a search by handle or name',
    query: searchQuery.extend({ interest: interestSchema.or(z.literal('')).optional() }),
    reply: pageOf(personCardSchema),
  }),
  dismiss: defineRoute({
    method: 'PUT',
    path: '/users/:id/dismissal',
    summary: 'Stop suggesting a member',
    params: idParams,
  }),
  profile: defineRoute({
    method: 'GET',
    path: '/users/:id',
    summary: 'A member’s profile',
    params: idParams,
    reply: profileSchema,
  }),
  profileByHandle: defineRoute({
    method: 'GET',
    path: '/handles/:handle',
    summary: 'The profile that has this handle',
    params: handleParams,
    reply: profileSchema,
  }),
  checkHandle: defineRoute({
    method: 'GET',
    path: '/handles/:handle/availability',
    summary: 'Whether the caller may take this handle',
    params: handleParams,
    reply: z.object({ isAvailable: z.boolean() }),
  }),
  list: defineRoute({
    method: 'GET',
    path: '/users/:id/:list',
    summary: 'A member’s followers, following, friends or friends shared with the caller',
    params: idParams.extend({ list: z.enum(peopleLists) }),
    query: searchQuery,
    reply: pageOf(personCardSchema),
  }),
  follow: defineRoute({
    method: 'PUT',
    path: '/users/:id/follow',
    summary: 'Follow a member',
    params: idParams,
    reply: relationNewsSchema,
  }),
  unfollow: defineRoute({
    method: 'DELETE',
    path: '/users/:id/follow',
    summary: 'Stop following a member',
    params: idParams,
    reply: relationNewsSchema,
  }),
  removeFollower: defineRoute({
    method: 'DELETE',
    path: '/me/followers/:id',
    summary: 'Remove one of one’s followers',
    params: idParams,
    reply: relationNewsSchema,
  }),
  block: defineRoute({
    method: 'PUT',
    path: '/users/:id/block',
    summary: 'Block a member, which ends both follows',
    params: idParams,
  }),
  unblock: defineRoute({
    method: 'DELETE',
    path: '/users/:id/block',
    summary: 'Lift one’s block of a member',
    params: idParams,
  }),
  savePrivacy: defineRoute({
    method: 'PUT',
    path: '/me/privacy',
    summary: 'Change some privacy settings, and leave the others as they are',
    access: 'session',
    body: privacyEditSchema,
    reply: meSchema,
    rate: { max: 30, perSeconds: 60 },
  }),
  blocked: defineRoute({
    method: 'GET',
    path: '/me/blocks',
    summary: 'The members whom one has blocked, newest first',
    query: pageQuery,
    reply: pageOf(personSchema),
  }),
}
