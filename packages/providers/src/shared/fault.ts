/** A call that gave no usable answer. Its message is safe to log and to store. */
interface Fault extends Error {
  /** The request certainly never reached the operator. */
  isUnsent: boolean
}

export function fault(message: string, { isUnsent = false } = {}): Fault {
  return Object.assign(new Error(message), { isUnsent })
}

function isFault(error: unknown): error is Fault {
  return error instanceof Error && 'isUnsent' in error
}

/** Other errors may quote a reply or a credential, so only their kind is told. */
export function causeOf(error: unknown): string {
  if (isFault(error)) return error.message
  return `unexpected ${error instanceof Error ? error.name : 'error'}`
}

export function isUnsent(error: unknown): boolean {
  return isFault(error) && error.isUnsent
}

/** For the `catch` of a step that comes before the request that moves money. */
export function stopBeforeSending(error: unknown): never {
  throw fault(causeOf(error), { isUnsent: true })
}

/**
 * For the `catch` of a step after the request that moves money: its fault must never count as
 * "unsent".
 */
export function stopAfterSending(error: unknown): never {
  throw fault(causeOf(error))
}
