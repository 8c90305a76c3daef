import { accountAlerts } from './account'
import { chatAlerts } from './chat'
import { claimAlerts } from './claims'
import type { AlertCatalog } from './definition'
import { moneyAlerts } from './money'
import { peopleAlerts } from './people'
import { postsAlerts } from './posts'
import { requestAlerts } from './requests'
import { supportAlerts } from './support'

export const alertCatalog = {
  ...moneyAlerts,
  ...requestAlerts,
  ...claimAlerts,
  ...accountAlerts,
  ...peopleAlerts,
  ...postsAlerts,
  ...chatAlerts,
  ...supportAlerts,
}

export type AlertEvent = keyof typeof alertCatalog

export function isKnownAlert(event: string): event is AlertEvent {
  return Object.hasOwn(alertCatalog, event)
}

/** Stands in for an event that a newer release stored. */
const unknownAlert = {
  kind: 'security',
  path: 'notifications',
  en: 'Something new happened on your account',
  fr: 'Il y a du nouveau sur votre compte',
} as const

export function definitionOf(event: string): AlertCatalog[string] {
  return isKnownAlert(event) ? alertCatalog[event] : unknownAlert
}

export { type AlertKind, alertKinds } from './definition'
