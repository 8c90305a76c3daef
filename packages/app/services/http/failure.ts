import { describeError, type ErrorCode, type RefusalBody } from '@snp/contract'
import { isAxiosError } from 'axios'
import { commonStrings } from '../../i18n/common'
import { currentLanguage, translate } from '../../i18n/strings'

/** The server's own answer to a failed call. Null when there was none, or it came from a proxy. */
export function refusalOf(error: unknown): RefusalBody | null {
  const body: unknown = isAxiosError(error) ? error.response?.data : null
  const isOurs = typeof body === 'object' && body !== null && 'code' in body && 'message' in body
  return isOurs ? (body as RefusalBody) : null
}

export function isRefusedWith(error: unknown, code: ErrorCode): boolean {
  return refusalOf(error)?.code === code
}

/** The server certainly did not act on the request. After any other failure, it may have. */
export function isDefiniteRefusal(error: unknown): boolean {
  return refusalOf(error) !== null && isAxiosError(error) && (error.response?.status ?? 500) < 500
}

const maxRepeats = 2

/** The `retry` of a mutation that is safe to repeat: a lost reply is asked for again. */
export function retryUnanswered(repeats: number, error: unknown): boolean {
  return repeats < maxRepeats && !isDefiniteRefusal(error)
}

export function isUnreachable(error: unknown): boolean {
  return isAxiosError(error) && refusalOf(error) === null
}

/** A proxy answered for a server that is down, which proves that the member's network works. */
export function isOutage(error: unknown): boolean {
  return isUnreachable(error) && isAxiosError(error) && (error.response?.status ?? 0) >= 500
}

const unansweredChanges = new WeakSet<object>()

/** For a call that asked for a change and may have reached the server. */
export function noteChangeSent(error: unknown): void {
  if (isAxiosError(error) && isUnreachable(error)) unansweredChanges.add(error)
}

const localFailureName = 'LocalFailure'

/** A failure on the phone itself, with a sentence that `messageOf` shows as it is. */
export function localFailure(message: string): Error {
  return Object.assign(new Error(message), { name: localFailureName })
}

/** What to tell the member about a failed call. A change that got no answer may have been made. */
export function messageOf(error: unknown): string {
  if (isAxiosError(error) && unansweredChanges.has(error))
    return translate(commonStrings, 'unanswered')
  if (error instanceof Error && error.name === localFailureName) return error.message
  if (isUnreachable(error)) return translate(commonStrings, isOutage(error) ? 'outage' : 'offline')
  return refusalOf(error)?.message ?? describeError('internal', currentLanguage())
}
