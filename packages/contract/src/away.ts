import { definitionOf } from './alerts/catalog'
import { moodOfAlert } from './payments/describe'

/** An alert that must be shown goes by SMS if no open app has shown it for this long. */
export const textAfterSeconds = 60
export const maxNamedPayers = 2

/** Whether an alert goes by SMS if no app shows it. Requests and the start of a payment do not. */
export function mustBeShown(event: string): boolean {
  const { kind } = definitionOf(event)
  if (kind !== 'txn') return kind === 'security'
  return !event.startsWith('request.') && moodOfAlert(event) !== 'waiting'
}

/** Money from another member. */
export function isPaymentIn(event: string): boolean {
  return event === 'receipt.completed' || event === 'receipt.return'
}
