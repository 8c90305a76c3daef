import { z } from 'zod'
import { defineRoute, idParams, idSchema, pageOf, pageQuery, timeSchema } from '../core/route'
import { mediaParams, mediaQuery, mediaSchema } from '../media'
import { meSchema, personSchema } from '../member'
import { reportTargetTypes } from '../reports'
import { reasonBody } from './operators'

/** A list shows no phone number. */
export const memberFileSchema = personSchema.extend({ status: meSchema.shape.status })
export type MemberFile = z.infer<typeof memberFileSchema>

export const reportFileSchema = z.object({
  id: idSchema,
  targetType: z.enum(reportTargetTypes),
  reason: z.string(),
  details: z.string(),
  reporter: memberFileSchema,
  author: memberFileSchema,
  /**
   * As it was when reported: a post's caption and media, a comment's text, or a member's bio and
   * avatar, under the author's name of the time. Null when it is no longer kept.
   */
  content: z
    .object({ byline: z.string(), text: z.string(), media: z.array(mediaSchema) })
    .nullable(),
  state: z.enum(['open', 'actioned', 'dismissed']),
  isHidden: z.boolean(),
  createdAt: timeSchema,
})
export type ReportFile = z.infer<typeof reportFileSchema>

const reportDecisionSchema = reasonBody.extend({
  decision: z.enum(['hide', 'suspend', 'dismiss']),
})
export type ReportDecision = z.infer<typeof reportDecisionSchema>

const statusChangeSchema = reasonBody.extend({ status: z.enum(['active', 'suspended']) })
export type StatusChange = z.infer<typeof statusChangeSchema>

export const moderationRoutes = {
  reports: defineRoute({
    method: 'GET',
    path: '/support/reports',
    summary: 'Open reports with what was reported, oldest first',
    access: 'operator',
    query: pageQuery,
    reply: pageOf(reportFileSchema),
  }),
  decideReport: defineRoute({
    method: 'POST',
    path: '/support/reports/:id/decision',
    summary: 'Close every open report of the same thing. Suspending hides it; dismissing shows it',
    access: 'operator',
    params: idParams,
    body: reportDecisionSchema,
  }),
  hidden: defineRoute({
    method: 'GET',
    path: '/support/hidden',
    summary: 'A report of each hidden post or comment, with no media, newest first',
    access: 'operator',
    query: pageQuery,
    reply: pageOf(reportFileSchema),
  }),
  reopenReport: defineRoute({
    method: 'POST',
    path: '/support/reports/:id/reopening',
    summary: 'Put an upheld report back among the open ones. Safe to repeat',
    access: 'operator',
    params: idParams,
    body: reasonBody,
  }),
  media: defineRoute({
    method: 'GET',
    path: '/support/media/:key',
    summary: 'The bytes of a picture or video that an open report is about',
    access: 'operator',
    params: mediaParams,
    query: mediaQuery.pick({ width: true }),
    reply: z.unknown(),
  }),
  suspended: defineRoute({
    method: 'GET',
    path: '/support/suspended',
    summary: 'Suspended members',
    access: 'operator',
    query: pageQuery,
    reply: pageOf(memberFileSchema),
  }),
  setStatus: defineRoute({
    method: 'PUT',
    path: '/support/members/:id/status',
    summary: 'Suspend a member, or lift their suspension. Safe to repeat',
    access: 'operator',
    params: idParams,
    body: statusChangeSchema,
  }),
}
