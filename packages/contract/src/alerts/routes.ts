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
import { mediaSchema } from '../media'
import { meSchema, type Person, personSchema } from '../member'
import { relationNewsSchema } from '../people'
import { withoutFigures } from '../rules/names'
import { type AlertEvent, alertCatalog, alertKinds, definitionOf } from './catalog'
import { describeOthers, groupWordingOf } from './groups'

export const alertEvents = Object.keys(alertCatalog) as AlertEvent[]

export const alertSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: openEnum(alertKinds),
  event: openEnum(alertEvents),
  refId: idSchema,
  actor: personSchema.nullable(),
  amount: z.int().nullable(),
  body: z.string(),
  /** The app path that it opens, such as `transactions/<id>`. */
  path: z.string(),
  read: z.boolean(),
  createdAt: timeSchema,
  /** The rest is only in the list. A post's likes are one alert: `actor` and this many others. */
  otherCount: z.int().optional(),
  picture: mediaSchema.optional(),
  /** The start of the comment, or else of the post's caption. */
  excerpt: z.string().optional(),
  /** With the actor of a follow. */
  ties: relationNewsSchema.optional(),
})
export type Alert = z.infer<typeof alertSchema>

const formerMember = { en: 'Former member', fr: 'Ancien membre' }

export function nameOf(person: Person | null, language: Language): string {
  return person?.displayName || formerMember[language]
}

export function describeAlert(
  {
    event,
    actor,
    amount,
    otherCount = 0,
  }: Pick<Alert, 'event' | 'actor' | 'amount' | 'otherCount'>,
  language: Language,
): string {
  const name = withoutFigures(nameOf(actor, language))
  const group = otherCount > 0 && groupWordingOf(event)
  return group
    ? say(group, language, { name, others: describeOthers(otherCount, language) })
    : say(definitionOf(event), language, { name, amount })
}

/** Alerts about money and security, which neither a setting nor a block can hide. */
export function isAlwaysOn(kind: Alert['kind']): boolean {
  return kind === 'txn' || kind === 'security'
}

/** Alerts about money that moved stay after a block. Those about a request or a claim are hidden. */
export function outlastsBlock({ kind, event }: Pick<Alert, 'kind' | 'event'>): boolean {
  return isAlwaysOn(kind) && !/^(request|claim)\./.test(event)
}

/** Counting stops here, and a badge then reads "99+". */
export const maxUnreadCount = 100

export const unreadSchema = z.object({ count: z.int() })

/** The alerts from one id to another, both included. */
const spanSchema = z.object({ fromId: idSchema, upToId: idSchema })

/** Some alerts, or a payment's receipt as it stood at one time, which tells what its alerts do. */
const shownSchema = z.union([spanSchema, z.object({ transactionId: idSchema, asOf: timeSchema })])
export type Shown = z.infer<typeof shownSchema>

const awaySchema = spanSchema.extend({
  /** What other members paid, with the latest few of them. */
  moneyIn: z.int(),
  payers: z.array(personSchema),
  payerCount: z.int(),
  /** If `moneyIn` came in one payment. */
  receiptId: idSchema.nullable(),
  /** The most pressing of the `otherCount` alerts that are not about `moneyIn`. */
  other: alertSchema.nullable(),
  otherCount: z.int(),
})
export type Away = z.infer<typeof awaySchema>

const alertSettingsSchema = z.object({
  mutedKinds: z.array(z.enum(alertKinds)).max(alertKinds.length),
})

const deviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[!-~]{8,1000}$/),
})
export type Device = z.infer<typeof deviceSchema>

const alertQuery = pageQuery.extend({ filter: z.enum(['money', 'social']).optional() })
export type AlertQuery = z.output<typeof alertQuery>

export const alertRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/notifications',
    summary: 'One’s alerts, newest first',
    query: alertQuery,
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
  away: defineRoute({
    method: 'GET',
    path: '/notifications/away',
    summary: 'A summary of the changes of money and security that no open app has shown',
    reply: z.object({ away: awaySchema.nullable() }),
  }),
  markShown: defineRoute({
    method: 'PUT',
    path: '/notifications/shown',
    summary: 'Say that some alerts were shown, so that no SMS follows them',
    access: 'session',
    body: shownSchema,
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

export * from './groups'
