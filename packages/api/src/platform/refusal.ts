import type { ErrorCode, ErrorDetails } from '@snp/contract'

/** A "no" that the caller is meant to hear, as opposed to a fault. */
export interface Refusal extends Error {
  refusal: ErrorCode
  details?: ErrorDetails
}

export function refuse(code: ErrorCode, details?: ErrorDetails): Refusal {
  return Object.assign(new Error(code), { refusal: code, details })
}

export function isRefusal(error: unknown): error is Refusal {
  return error instanceof Error && 'refusal' in error
}

/** For `catch`: gives a refusal back as a value, and lets a fault go on. */
export function keepRefusal(error: unknown): Refusal {
  if (isRefusal(error)) return error
  throw error
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw refuse('not_found')
  return value
}
