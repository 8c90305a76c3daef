export type * from './provider'
export { lengthen, shorten } from './shared/formats'
export type * from './sms/gateway'
