import { z } from 'zod'
import { type Language, say } from '../core/language'
import { accountErrors } from './account'
import { authErrors } from './auth'
import { chatErrors } from './chat'
import { generalErrors } from './general'
import { heldErrors } from './held'
import { mediaErrors } from './media'
import { moneyErrors } from './money'
import { pausesErrors } from './pauses'
import { peopleErrors } from './people'
import { postsErrors } from './posts'
import { supportErrors } from './support'
import { transfersErrors } from './transfers'

const errors = {
  ...generalErrors,
  ...authErrors,
  ...accountErrors,
  ...moneyErrors,
  ...heldErrors,
  ...transfersErrors,
  ...pausesErrors,
  ...peopleErrors,
  ...mediaErrors,
  ...postsErrors,
  ...chatErrors,
  ...supportErrors,
}

export type ErrorCode = keyof typeof errors
export type ErrorDetails = Record<string, unknown>

export const refusalSchema = z.object({
  code: z.enum(Object.keys(errors) as ErrorCode[]),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
})
export type RefusalBody = z.infer<typeof refusalSchema>

/** A newer server may refuse with a code that this release has no words for. */
export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(errors, code)
}

export function statusOf(code: ErrorCode): number {
  return errors[code].status
}

export function describeError(code: ErrorCode, language: Language, details?: ErrorDetails): string {
  return say(errors[code], language, details)
}
