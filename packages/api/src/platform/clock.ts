/** All business time comes from here, never from `new Date()` or SQL's `now()`. */
export interface Clock {
  now(): Date
}

export interface MovableClock extends Clock {
  /** Moves forward, and returns how far ahead of real time the clock now runs. */
  advance(seconds: number): number
}

export const minute = 60
export const hour = 60 * minute
export const day = 24 * hour

export function secondsAfter(time: Date, seconds: number): Date {
  return new Date(time.getTime() + seconds * 1000)
}

export function createMovableClock(initialSecondsAhead = 0): MovableClock {
  let secondsAhead = initialSecondsAhead
  return {
    now: () => new Date(Date.now() + secondsAhead * 1000),
    advance(seconds) {
      secondsAhead += seconds
      return secondsAhead
    },
  }
}
