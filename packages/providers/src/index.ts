export type * from './provider'
export type * from './sms/gateway'
export * from './stand-in'
