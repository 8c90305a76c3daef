import type { Country } from '@snp/contract'
import type { z } from 'zod'
import { type Adapter, defineProvider, type RealProvider } from '../shared/adapter'
import type { WireOptions } from '../shared/wire'
import { adaptBusiness, type businessSettingsSchema } from './business'
import { adaptWebPayment, type webPaymentSettingsSchema } from './web-payment'

/** Top-ups on Orange's page, and payouts through the Business API. */
function combine(page: Adapter, business: Adapter): Adapter {
  return {
    ...business,
    nextStep: page.nextStep,
    submit: (order) => (order.direction === 'collect' ? page : business).submit(order),
    // Choose by `payToken`, not direction: a top-up may have been made before Web Payment was set
    // up.
    check: (order) => (order.memo.payToken ? page : business).check(order),
    readCallback: (request) => page.readCallback(request) ?? business.readCallback(request),
    probes: [
      ...page.probes,
      ...business.probes.map((probe) => ({ ...probe, direction: 'payout' as const })),
    ],
  }
}

/** Orange Money outside Senegal, through whichever of its two interfaces are set up. */
export function createOrange(
  country: Country,
  settings: {
    page?: z.infer<typeof webPaymentSettingsSchema>
    business?: z.infer<typeof businessSettingsSchema>
  },
  options: WireOptions & { publicUrl: string },
): RealProvider | undefined {
  const page = settings.page && adaptWebPayment(country, settings.page, options)
  const business = settings.business && adaptBusiness(country, settings.business, options)
  const adapter = page && business ? combine(page, business) : (page ?? business)
  return adapter && defineProvider(adapter)
}
