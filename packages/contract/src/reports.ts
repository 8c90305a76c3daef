import { z } from 'zod'
import type { Wording } from './core/language'
import { defineRoute, idSchema, type Rate } from './core/route'
import { requiredTextSchema, textSchema } from './rules/text'

export const maxReportLength = 500
export const reportRate: Rate = { max: 50, perSeconds: 86_400 }

export const reportTargetTypes = ['user', 'post', 'comment'] as const
export type ReportTargetType = (typeof reportTargetTypes)[number]
export type ReportState = 'open' | 'actioned' | 'dismissed'

/** The reasons that the app offers. Another client may send its own words instead. */
export const reportReasons = {
  scam: { en: 'Scam or fraud', fr: 'Arnaque ou fraude' },
  impersonation: { en: 'Pretending to be someone else', fr: 'Usurpation d’identité' },
  harassment: { en: 'Harassment or hate', fr: 'Harcèlement ou haine' },
  explicit: { en: 'Nudity or violence', fr: 'Nudité ou violence' },
  spam: { en: 'Spam', fr: 'Spam' },
  other: { en: 'Something else', fr: 'Autre chose' },
} satisfies Record<string, Wording>

export const reportFormSchema = z.object({
  targetType: z.enum(reportTargetTypes),
  /**
   * A member may be named as `@handle`, since her profile cannot be opened after she blocks the
   * reporter.
   */
  targetId: z.union([idSchema, z.string().regex(/^@[a-z0-9_]{3,20}$/)]),
  reason: requiredTextSchema(maxReportLength),
  details: textSchema(maxReportLength).default(''),
})

export const reportRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/reports',
    summary:
      'Report a member, post or comment to support, as it is now. An exact repeat adds nothing',
    body: reportFormSchema,
    reply: z.object({ id: idSchema }),
    status: 201,
  }),
}
