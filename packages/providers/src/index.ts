export type * from './provider'
export type * from './sms/gateway'
