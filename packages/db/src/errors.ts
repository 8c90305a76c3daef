interface DriverError {
  code?: string
  constraint?: string
  message?: string
}

/** Drizzle wraps the driver's error in one of its own. */
function driverErrorOf(error: unknown): DriverError {
  return (error instanceof Error ? (error.cause ?? error) : {}) as DriverError
}

export function violates(error: unknown, constraint: string): boolean {
  return driverErrorOf(error).constraint === constraint
}

/** The database is down, restarting or full, rather than unhappy with the query. */
export function isUnavailable(error: unknown): boolean {
  const { code = '', message = '' } = driverErrorOf(error)
  return (
    /^(08|25P03|53|57|ECONN|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)/.test(code) ||
    /Connection terminated|timeout (exceeded|expired)|Query read timeout|not queryable|recovery is in progress/.test(
      message,
    )
  )
}
