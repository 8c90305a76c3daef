import { z } from 'zod'
import { operatorSchema, secureAddressSchema } from '../shared/settings'
import { withToken } from '../shared/token'
import type { Wire } from '../shared/wire'

const credentialsSchema = z.object({
  SUBSCRIPTION_KEY: z.string(),
  API_USER: z.string(),
  API_KEY: z.string(),
})

const liveUrl = 'https://proxy.momoapi.mtn.com'

export const mtnSettingsSchema = operatorSchema(
  {
    URL: secureAddressSchema.default(liveUrl),
    COLLECTION: credentialsSchema,
    DISBURSEMENT: credentialsSchema.optional(),
  },
  liveUrl,
)
export type MtnSettings = z.infer<typeof mtnSettingsSchema>

const targets = { CI: 'mtnivorycoast', BJ: 'mtnbenin' }
export type MtnCountry = keyof typeof targets

/** Collection and disbursement are separate products, each with its own keys and token. */
export function connectProduct(
  wire: Wire,
  country: MtnCountry,
  productUrl: string,
  credentials: z.infer<typeof credentialsSchema>,
): Wire {
  const subscription = { 'Ocp-Apim-Subscription-Key': credentials.SUBSCRIPTION_KEY }
  const authorized = withToken(wire, {
    operation: 'token',
    method: 'POST',
    url: `${productUrl}/token/`,
    auth: { username: credentials.API_USER, password: credentials.API_KEY },
    headers: subscription,
  })
  return (call) =>
    authorized({
      ...call,
      url: `${productUrl}/v1_0/${call.url}`,
      headers: { ...call.headers, ...subscription, 'X-Target-Environment': targets[country] },
    })
}
