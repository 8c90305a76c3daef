import type { z } from 'zod'
import { createMoovBenin, moovBeninSettingsSchema } from './moov/benin'
import { createMoovGateway, moovGatewaySettingsSchema } from './moov/gateway'
import { createMtn } from './mtn/momo'
import { mtnSettingsSchema } from './mtn/product'
import { businessSettingsSchema } from './orange/business'
import { createOrange } from './orange/country'
import { createSonatel, sonatelSettingsSchema } from './orange/sonatel'
import { webPaymentSettingsSchema } from './orange/web-payment'
import type { RealProvider } from './shared/adapter'
import type { WireOptions } from './shared/wire'

export type { RealProvider } from './shared/adapter'
export { causeOf } from './shared/fault'
export { secureAddressSchema } from './shared/settings'
export { createKannel, kannelSettingsSchema } from './sms/kannel'

/** Each operator in each country has a group of settings, and is offered once that is set. */
export const operatorSettings = {
  MTN_CI: mtnSettingsSchema.optional(),
  MTN_BJ: mtnSettingsSchema.optional(),
  ORANGE_CI: webPaymentSettingsSchema.optional(),
  ORANGE_ML: webPaymentSettingsSchema.optional(),
  ORANGE_BUSINESS_CI: businessSettingsSchema.optional(),
  ORANGE_BUSINESS_ML: businessSettingsSchema.optional(),
  ORANGE_BUSINESS_BF: businessSettingsSchema.optional(),
  ORANGE_BUSINESS_GW: businessSettingsSchema.optional(),
  ORANGE_SN: sonatelSettingsSchema.optional(),
  MOOV_BJ: moovBeninSettingsSchema.optional(),
  MOOV_BF: moovGatewaySettingsSchema.optional(),
  MOOV_ML: moovGatewaySettingsSchema.optional(),
}

export function createOperators(
  settings: z.infer<z.ZodObject<typeof operatorSettings>>,
  options: WireOptions & { publicUrl: string },
): RealProvider[] {
  const { MTN_CI, MTN_BJ, ORANGE_CI, ORANGE_ML, ORANGE_SN, MOOV_BJ, MOOV_BF, MOOV_ML } = settings
  return [
    MTN_CI && createMtn('CI', MTN_CI, options),
    MTN_BJ && createMtn('BJ', MTN_BJ, options),
    createOrange('CI', { page: ORANGE_CI, business: settings.ORANGE_BUSINESS_CI }, options),
    createOrange('ML', { page: ORANGE_ML, business: settings.ORANGE_BUSINESS_ML }, options),
    createOrange('BF', { business: settings.ORANGE_BUSINESS_BF }, options),
    createOrange('GW', { business: settings.ORANGE_BUSINESS_GW }, options),
    ORANGE_SN && createSonatel(ORANGE_SN, options),
    MOOV_BJ && createMoovBenin(MOOV_BJ, options),
    MOOV_BF && createMoovGateway('BF', MOOV_BF, options),
    MOOV_ML && createMoovGateway('ML', MOOV_ML, options),
  ].filter((provider) => provider !== undefined)
}
