import { z } from 'zod'
import { type Language, say } from '../core/language'
import {
  defineRoute,
  idParams,
  idSchema,
  openEnum,
  pageOf,
  pageQuery,
  timeSchema,
} from '../core/route'
import { meSchema, type Person, personSchema } from '../member'
import { type AlertEvent, alertCatalog, alertKinds, definitionOf } from './catalog'

export const alertSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: openEnum(alertKinds),
  event: openEnum(Object.keys(alertCatalog) as AlertEvent[]),
  refId: idSchema,
  actor: personSchema.nullable(),
  amount: z.int().nullable(),
  body: z.string(),
  /** The app path that it opens, such as `transactions/<id>`. */
  path: z.string(),
  read: z.boolean(),
  createdAt: timeSchema,
})
export type Alert = z.infer<typeof alertSchema>

const formerMember = { en: 'Former member', fr: 'Ancien membre' }

export function nameOf(person: Person | null, language: Language): string {
  return person?.displayName || formerMember[language]
}

export function describeAlert(
  { event, actor, amount }: Pick<Alert, 'event' | 'actor' | 'amount'>,
  language: Language,
): string {
  return say(definitionOf(event), language, { name: nameOf(actor, language), amount })
}

/** Alerts about a member's money and account. Neither a setting nor a block hides them. */
export function isAlwaysOn(kind: Alert['kind']): boolean {
  return kind === 'txn' || kind === 'security'
}

/** Records of money moved outlast a block. A request is only a message, and goes with it. */
export function outlastsBlock({ kind, event }: Pick<Alert, 'kind' | 'event'>): boolean {
  return isAlwaysOn(kind) && !event.startsWith('request.')
}

/** Counting stops here, and a badge then reads "99+". */
export const maxUnreadCount = 100

export const unreadSchema = z.object({ count: z.int() })

const alertSettingsSchema = z.object({
  mutedKinds: z.array(z.enum(alertKinds)).max(alertKinds.length),
})

const deviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[!-~]{8,1000}$/),
})
export type Device = z.infer<typeof deviceSchema>

export const alertRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/notifications',
    summary: 'One’s alerts, newest first',
    query: pageQuery,
    reply: pageOf(alertSchema),
  }),
  unread: defineRoute({
    method: 'GET',
    path: '/notifications/unread',
    summary: `How many of the ${maxUnreadCount} newest alerts are unread`,
    reply: unreadSchema,
  }),
  markRead: defineRoute({
    method: 'PUT',
    path: '/notifications/:id/read',
    summary: 'Mark one alert as read',
    access: 'session',
    params: idParams,
  }),
  markAllRead: defineRoute({
    method: 'PUT',
    path: '/notifications/read',
    summary: 'Mark an alert and all older ones as read',
    access: 'session',
    body: z.object({ upToId: idSchema }),
    rate: { max: 60, perSeconds: 60 },
  }),
  settings: defineRoute({
    method: 'GET',
    path: '/notifications/settings',
    summary: 'The kinds of alert that are turned off',
    reply: alertSettingsSchema,
  }),
  saveSettings: defineRoute({
    method: 'PUT',
    path: '/notifications/settings',
    summary: 'Choose the kinds of alert that are turned off',
    access: 'session',
    body: alertSettingsSchema,
    reply: alertSettingsSchema,
  }),
  setKind: defineRoute({
    method: 'PUT',
    path: '/notifications/settings/:kind',
    summary: 'Turn one kind of alert on or off, and leave the others as they are',
    access: 'session',
    params: z.object({ kind: z.enum(alertKinds) }),
    body: z.object({ isOn: z.boolean() }),
    reply: meSchema,
  }),
  registerDevice: defineRoute({
    method: 'POST',
    path: '/devices',
    summary: 'Register this session’s device token',
    access: 'session',
    body: deviceSchema,
    reply: deviceSchema.extend({ userId: idSchema, endpointId: idSchema }),
    status: 201,
  }),
}
