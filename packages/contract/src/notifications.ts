import { z } from 'zod'
import { type AlertEvent, alerts, notificationKinds } from './alerts'
import { type Language, say } from './core/language'
import { defineRoute, idSchema, pageOf, pageQuery, timeSchema } from './core/route'
import { type Person, personSchema } from './member'

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.enum(notificationKinds),
  event: z.enum(Object.keys(alerts) as AlertEvent[]),
  refId: idSchema,
  actor: personSchema.nullable(),
  amount: z.int().nullable(),
  body: z.string(),
  read: z.boolean(),
  createdAt: timeSchema,
})
export type Notification = z.infer<typeof notificationSchema>

const formerMember = { en: 'Former member', fr: 'Ancien membre' }

export function nameOf(person: Person | null, language: Language): string {
  return person?.displayName || formerMember[language]
}

export function describeAlert(
  { event, actor, amount }: Pick<Notification, 'event' | 'actor' | 'amount'>,
  language: Language,
): string {
  return say(alerts[event], language, { name: nameOf(actor, language), amount })
}

/** The app path that an alert opens. */
export function alertPath({ event, refId }: Pick<Notification, 'event' | 'refId'>): string {
  return alerts[event].path.replace('{id}', refId)
}

export const notificationRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/notifications',
    summary: 'One’s alerts, newest first',
    query: pageQuery,
    reply: pageOf(notificationSchema),
  }),
}
