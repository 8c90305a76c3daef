/** An entry of its own, so that phones do not carry the console's routes. */

export * from './bookings'
export * from './books'
export * from './cases'
export * from './day-lines'
export * from './members'
export * from './moderation'
export * from './operators'
export * from './providers'
export * from './statements'
