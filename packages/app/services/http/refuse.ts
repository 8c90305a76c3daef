import { describeError, type ErrorCode, type ErrorDetails, statusOf } from '@snp/contract'
import { AxiosError, type AxiosResponse } from 'axios'
import { currentLanguage } from '../../i18n/strings'

/** An error like those of `call`, so that `messageOf`, `refusalOf` and the rest read it. */
export function failureWith(status: number, data: unknown): AxiosError {
  const response = { status, data } as AxiosResponse
  return new AxiosError(`Status ${status}`, undefined, undefined, undefined, response)
}

/** Refuses in the server's own words, before any data is spent on asking it. */
export function refuseHere(code: ErrorCode, details?: ErrorDetails): AxiosError {
  const message = describeError(code, currentLanguage(), details)
  return failureWith(statusOf(code), { code, message, details })
}
