const name = 'StartupProblem'

/** Something that the person at the terminal can fix. It prints as its message, with no stack. */
export function startupProblem(message: string): Error {
  return Object.assign(new Error(message), { name })
}

/** File system errors count too, since their message already gives the path and the reason. */
export function isStartupProblem(error: unknown): error is Error {
  return error instanceof Error && (error.name === name || ('syscall' in error && 'path' in error))
}
