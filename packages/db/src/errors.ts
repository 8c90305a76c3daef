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
    /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT)/.test(code) ||
    /Connection terminated|timeout exceeded when trying to connect|not queryable/.test(message)
  )
}
