import { z } from 'zod'
import { alertKinds } from './alerts/definition'
import { languageSchema } from './core/language'
import { problem } from './core/problems'
import { defineRoute, idSchema, openEnum, pageOf, timeSchema, versionSchema } from './core/route'
import { privacySchema } from './privacy'
import { interestIds, interestSchema } from './rules/interests'
import { checkName, cleanName, isPosing } from './rules/names'
import { textSchema } from './rules/text'

export const profileLimits = { displayName: 50, bio: 160, minInterests: 3 } as const
export const pinLength = 4

export const pinSchema = z.string().regex(/^\d{4}$/, problem('digits', { count: pinLength }))

export const handleSchema = z
  .string()
  .overwrite((typed) => typed.trim().replace(/^@/, '').toLowerCase())
  .regex(/^[a-z0-9_]{3,20}$/, problem('handle_format'))

export const themeSchema = z.enum(['system', 'light', 'dark'])
export type ThemeChoice = z.infer<typeof themeSchema>

/** How a member appears to others in any row. A deleted member has an empty handle and name. */
export const personSchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  /** Also rises when the member follows, is followed, blocks or is blocked. */
  version: versionSchema,
})
export type Person = z.infer<typeof personSchema>

export const meSchema = personSchema.extend({
  phone: z.string(),
  bio: z.string(),
  interests: z.array(interestSchema),
  status: z.enum(['active', 'suspended', 'deleted']),
  theme: themeSchema,
  language: languageSchema,
  mutedKinds: z.array(openEnum(alertKinds)),
  ...privacySchema.shape,
  /** The version of the owner's terms that they last accepted, and when. */
  termsVersion: z.string().nullable(),
  termsAcceptedAt: timeSchema.nullable(),
  hasProfile: z.boolean(),
  hasPin: z.boolean(),
  createdAt: timeSchema,
})
export type Me = z.infer<typeof meSchema>

const bioSchema = textSchema(profileLimits.bio)

const displayNameSchema = textSchema(profileLimits.displayName)
  .overwrite(cleanName)
  .superRefine((name, context) => {
    const cause = name ? checkName(name) : 'required'
    if (cause) context.addIssue(problem(cause))
  })

export const profileFormSchema = z.object({
  handle: handleSchema.refine((handle) => !isPosing(handle), {
    error: problem('name_reserved'),
    when: ({ issues }) => issues.length === 0,
  }),
  displayName: displayNameSchema,
  bio: bioSchema.default(''),
  interests: z
    .array(interestSchema)
    .max(interestIds.length)
    .refine(
      (interests) => new Set(interests).size >= profileLimits.minInterests,
      problem('interests_few', { min: profileLimits.minInterests }),
    ),
  /** Left out, the avatar stays as it is; null removes it. */
  avatarKey: idSchema.nullish(),
})
export type ProfileForm = z.output<typeof profileFormSchema>

const profileEditSchema = profileFormSchema.extend({ bio: bioSchema }).partial()
export type ProfileEdit = z.output<typeof profileEditSchema>

export const memberRoutes = {
  interests: defineRoute({
    method: 'GET',
    path: '/interests',
    summary: 'The fixed list of interests',
    access: 'public',
    reply: pageOf(z.object({ id: interestSchema, label: z.string() })),
  }),
  me: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in member',
    reply: meSchema,
  }),
  saveProfile: defineRoute({
    method: 'PUT',
    path: '/me/profile',
    summary: 'Create or replace one’s profile',
    access: 'session',
    body: profileFormSchema,
    reply: meSchema,
  }),
  editProfile: defineRoute({
    method: 'PATCH',
    path: '/me/profile',
    summary: 'Change some fields of one’s profile, and leave the others as they are',
    body: profileEditSchema,
    reply: meSchema,
  }),
  savePreferences: defineRoute({
    method: 'PUT',
    path: '/me/preferences',
    summary: 'Save one’s theme and language',
    access: 'session',
    body: z.object({ theme: themeSchema, language: languageSchema }),
  }),
  setPin: defineRoute({
    method: 'POST',
    path: '/me/pin',
    summary: 'Set the first wallet PIN. On a wallet that holds money, it waits like a reset',
    access: 'session',
    body: z.object({ pin: pinSchema }),
  }),
  changePin: defineRoute({
    method: 'PUT',
    path: '/me/pin',
    summary: 'Change the wallet PIN',
    body: z.object({ currentPin: pinSchema, pin: pinSchema }),
  }),
}
