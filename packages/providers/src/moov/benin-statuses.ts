import { meaning } from '../shared/adapter'

/** Statuses that say how a payment ended. */
export const failures = new Map([
  ...meaning('account_unavailable', [6, 7, 9, 555]),
  ...meaning('low_funds', [8, 10]),
  ...meaning('operator_limit', [11, 12, 13, 14, 15, 16, 17, 18, 19, 20]),
  ...meaning('declined', [92]),
  ...meaning('provider_error', [95]),
])

/** The others refuse the call itself: in answer to a status query, they say nothing of a payment. */
export const refusals = new Map([
  ...failures,
  ...meaning('account_unavailable', [3]),
  ...meaning('provider_error', [1, 2, 4, 91, 98]),
])

export const statuses = { done: '0', pending: '100', promptEnded: '92', unknownTransaction: '94' }
