import { z } from 'zod'
import { problem } from './core/problems'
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
import { mediaSchema } from './media'
import { handleSchema, meSchema, personSchema, profileLimits } from './member'
import { privacyEditSchema } from './privacy'
import { interestSchema } from './rules/interests'
import { textSchema } from './rules/text'

export const peopleLimits = { following: 5_000, searchLength: 60, numbersAtOnce: 1_000 } as const
export const dismissRate: Rate = { max: 500, perSeconds: 86_400 }
export const muteRate: Rate = { max: 500, perSeconds: 86_400 }
export const followRate: Rate = { max: 300, perSeconds: 3_600 }

/**
 * Numbers that a member may look up. Address books get less, so that some are always left for
 * paying.
 */
export const numberLookUpRate: Rate = { max: 5_500, perSeconds: 7 * 86_400 }
export const addressBookRate: Rate = { ...numberLookUpRate, max: 5_000 }

/** How the caller and another member follow each other. Both at once is a friendship. */
export const relationSchema = z.object({ isFollowing: z.boolean(), followsYou: z.boolean() })
export type Relation = z.infer<typeof relationSchema>

/** All that stands between the caller and another member. */
export const tiesSchema = relationSchema.extend({
  /** Following them takes their approval. */
  isPrivate: z.boolean(),
  isRequested: z.boolean(),
  asksYou: z.boolean(),
  mutesPosts: z.boolean(),
  mutesStories: z.boolean(),
})
export type Ties = z.infer<typeof tiesSchema>

export const knownPersonSchema = personSchema.extend(tiesSchema.shape)
export type KnownPerson = z.infer<typeof knownPersonSchema>

/** A member in a list, as the caller sees them. */
export const personCardSchema = knownPersonSchema.extend({
  isFriend: z.boolean(),
  sharedInterests: z.array(interestSchema),
  mutualFriendCount: z.int(),
})
export type PersonCard = z.infer<typeof personCardSchema>

const pictureSchema = z.object({ postId: idSchema, media: mediaSchema })
export type PostPicture = z.infer<typeof pictureSchema>

/** A search's results have no pictures. */
const suggestionSchema = personCardSchema.extend({
  bio: z.string(),
  pictures: z.array(pictureSchema),
})
export type Suggestion = z.infer<typeof suggestionSchema>

export const profileSchema = personCardSchema.extend({
  bio: z.string(),
  /** Whether they take messages from the caller. */
  canMessage: z.boolean(),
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
export const relationNewsSchema = tiesSchema.extend({ version: versionSchema })
export type RelationNews = z.infer<typeof relationNewsSchema>

export const peopleFrames = [
  relationNewsSchema.extend({ type: z.literal('relation.changed'), userId: idSchema }),
  /** Goes to the blocker's own sessions only. */
  z.object({ type: z.literal('block.changed'), userId: idSchema, isBlocked: z.boolean() }),
] as const

const searchQuery = pageQuery.extend({ q: textSchema(peopleLimits.searchLength).optional() })
const mutingSchema = tiesSchema.pick({ mutesPosts: true, mutesStories: true }).partial()
export type Muting = z.infer<typeof mutingSchema>

const handleParams = z.object({ handle: handleSchema })

export const peopleRoutes = {
  discover: defineRoute({
    method: 'GET',
    path: '/discover',
    summary: 'Suggested people, or with `q` a search by handle or name',
    query: searchQuery.extend({ interest: interestSchema.or(z.literal('')).optional() }),
    reply: pageOf(suggestionSchema),
  }),
  matchNumbers: defineRoute({
    method: 'POST',
    path: '/contacts/match',
    isLookUp: true,
    summary: 'The members who chose to be found by these numbers. The numbers are not kept',
    body: z.object({
      phones: z
        .array(z.string().regex(/^\+\d{8,15}$/, problem('phone_invalid')))
        .max(peopleLimits.numbersAtOnce),
    }),
    /** `index` is the number's place in `phones`. */
    reply: pageOf(knownPersonSchema.extend({ index: z.int() })),
  }),
  dismiss: defineRoute({
    method: 'PUT',
    path: '/users/:id/dismissal',
    summary: 'Stop suggesting a member',
    params: idParams,
  }),
  undoDismissal: defineRoute({
    method: 'DELETE',
    path: '/users/:id/dismissal',
    summary: 'Let a dismissed member be suggested again',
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
  suggestHandle: defineRoute({
    method: 'GET',
    path: '/me/handle-suggestion',
    summary: 'A free handle made from a name, or null if none can be',
    query: z.object({ name: textSchema(profileLimits.displayName) }),
    reply: z.object({ handle: z.string().nullable() }),
    rate: { max: 60, perSeconds: 60 },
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
    summary: 'Follow a member, or ask to if their account is private',
    params: idParams,
    reply: relationNewsSchema,
  }),
  unfollow: defineRoute({
    method: 'DELETE',
    path: '/users/:id/follow',
    summary: 'Stop following a member, or take back one’s request',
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
  followRequests: defineRoute({
    method: 'GET',
    path: '/me/follow-requests',
    summary: 'Who asks to follow the caller, newest first',
    query: pageQuery,
    reply: pageOf(personCardSchema),
  }),
  acceptFollower: defineRoute({
    method: 'PUT',
    path: '/me/follow-requests/:id',
    summary: 'Accept a member’s request to follow',
    params: idParams,
    reply: relationNewsSchema,
  }),
  declineFollower: defineRoute({
    method: 'DELETE',
    path: '/me/follow-requests/:id',
    summary: 'Decline a member’s request to follow',
    params: idParams,
    reply: relationNewsSchema,
  }),
  mute: defineRoute({
    method: 'PUT',
    path: '/users/:id/mute',
    summary: 'Mute or unmute a member’s posts, stories or both. They are not told',
    params: idParams,
    body: mutingSchema,
    reply: relationNewsSchema,
  }),
  muted: defineRoute({
    method: 'GET',
    path: '/me/mutes',
    summary: 'The members whose posts or stories one has muted',
    query: pageQuery,
    reply: pageOf(personCardSchema),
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
