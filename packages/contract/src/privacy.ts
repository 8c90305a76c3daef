import { z } from 'zod'

/** Who may write to a member: anyone, the people whom she follows, or her friends. */
export const circleSchema = z.enum(['everyone', 'following', 'friends'])
export type Circle = z.infer<typeof circleSchema>

export const privacySchema = z.object({
  /** A follow is then a request, and only followers see posts, stories and lists. */
  isPrivate: z.boolean(),
  /** Null until the member has been asked, and then it counts as off. */
  isFoundByNumber: z.boolean().nullable(),
  whoMayMessage: circleSchema,
  whoMayComment: circleSchema,
})

export const privacyEditSchema = privacySchema.extend({ isFoundByNumber: z.boolean() }).partial()
export type PrivacyEdit = z.infer<typeof privacyEditSchema>
