import type { z } from 'zod'
import { createMoovBenin, moovBeninSettingsSchema } from './moov/benin'
import { createMoovBurkina, moovBurkinaSettingsSchema } from './moov/burkina'
import { createMtn } from './mtn/momo'
import { mtnSettingsSchema } from './mtn/product'
import { createSonatel, sonatelSettingsSchema } from './orange/sonatel'
import { createOrangeWebPayment, webPaymentSettingsSchema } from './orange/web-payment'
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
  ORANGE_SN: sonatelSettingsSchema.optional(),
  MOOV_BJ: moovBeninSettingsSchema.optional(),
  MOOV_BF: moovBurkinaSettingsSchema.optional(),
}

export function createOperators(
  settings: z.infer<z.ZodObject<typeof operatorSettings>>,
  options: WireOptions & { publicUrl: string },
): RealProvider[] {
  const { MTN_CI, MTN_BJ, ORANGE_CI, ORANGE_ML, ORANGE_SN, MOOV_BJ, MOOV_BF } = settings
  return [
    MTN_CI && createMtn('CI', MTN_CI, options),
    MTN_BJ && createMtn('BJ', MTN_BJ, options),
    ORANGE_CI && createOrangeWebPayment('CI', ORANGE_CI, options),
    ORANGE_ML && createOrangeWebPayment('ML', ORANGE_ML, options),
    ORANGE_SN && createSonatel(ORANGE_SN, options),
    MOOV_BJ && createMoovBenin(MOOV_BJ, options),
    MOOV_BF && createMoovBurkina(MOOV_BF, options),
  ].filter((provider) => provider !== undefined)
}
