/** An entry of its own, so that phones do not carry the console's routes. */
export * from './cases'
export * from './members'
export * from './moderation'
export * from './operators'
export * from './providers'
