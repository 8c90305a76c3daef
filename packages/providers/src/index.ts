export type * from './provider'
export { countSmsParts, toCheapText } from './sms/alphabet'
export type * from './sms/gateway'
export * from './stand-in'
