export * from './client'
export * from './database'
export * from './postgres'
export * from './server'
