import type { FailureReason } from '@snp/contract'

/** Codes that refuse a request outright. MTN sends several of them with HTTP 500. */
export const refusals = new Map<string | undefined, FailureReason>([
  ['PAYER_NOT_FOUND', 'account_unavailable'],
  ['PAYEE_NOT_FOUND', 'account_unavailable'],
  ['PAYEE_NOT_ALLOWED_TO_RECEIVE', 'account_unavailable'],
  ['NOT_ENOUGH_FUNDS', 'low_funds'],
  ['PAYER_LIMIT_REACHED', 'operator_limit'],
  ['NOT_ALLOWED', 'provider_error'],
  ['NOT_ALLOWED_TARGET_ENVIRONMENT', 'provider_error'],
  ['INVALID_CALLBACK_URL_HOST', 'provider_error'],
  ['INVALID_CURRENCY', 'provider_error'],
])

/** Why a payment has the status FAILED. */
export const failures = new Map<string | undefined, FailureReason>([
  ...refusals,
  ['APPROVAL_REJECTED', 'declined'],
  ['PAYMENT_NOT_APPROVED', 'declined'],
  ['TRANSACTION_CANCELED', 'declined'],
  ['EXPIRED', 'expired'],
  ['COULD_NOT_PERFORM_TRANSACTION', 'expired'],
  ['LOW_BALANCE_OR_PAYEE_LIMIT_REACHED_OR_NOT_ALLOWED', 'low_funds'],
])
