import { X509Certificate } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { z } from 'zod'

/** An http or https address, given back with no slash at its end. */
export const addressSchema = z
  .url({ protocol: /^https?$/, abort: true, error: 'must be an http or https address' })
  .transform((address) => address.replace(/\/+$/, ''))

/** Credentials cross the network only under TLS. */
export const secureAddressSchema = addressSchema.refine((address) => {
  const { protocol, hostname } = new URL(address)
  return protocol === 'https:' || ['127.0.0.1', '[::1]', 'localhost'].includes(hostname)
}, 'must be an https address')

export const numberFormSchema = z.enum(
  ['national', 'international'],
  'must be national or international',
)
export type NumberForm = z.infer<typeof numberFormSchema>

function readCertificates(path: string): X509Certificate[] {
  try {
    const blocks = readFileSync(path, 'utf8').match(/-----BEGIN CERT.+?END CERTIFICATE-----/gs)
    return (blocks ?? []).map((block) => new X509Certificate(block))
  } catch {
    return []
  }
}

const connectionSchema = z.object({
  /** Names a host other than the operator's known live one, whose word is booked as real money. */
  REAL_MONEY_HOST: z.string().toLowerCase().optional(),
  /** The operator's private authority, or its own certificate, trusted in place of the public ones. */
  CA_FILE: z
    .string()
    .transform(readCertificates)
    .refine(({ length }) => length > 0, 'must be a readable file of PEM certificates')
    .optional(),
})
export type ConnectionSettings = z.infer<typeof connectionSchema>

/**
 * One operator's group of settings. A test host confirms whatever it is asked to, so each address
 * must be on the host of `liveUrl`, or on one that the owner has named.
 */
export function operatorSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
  liveUrl?: string,
): z.ZodObject<Shape & typeof connectionSchema.shape> {
  const doubt = liveUrl ? 'is not the operator’s live host' : 'could be a test host'
  const message = `${doubt}. If it moves real money, name its host in this operator’s REAL_MONEY_HOST`
  return z.object({ ...shape, ...connectionSchema.shape }).superRefine((settings, context) => {
    const named = (settings as ConnectionSettings).REAL_MONEY_HOST?.split(/\s*,\s*/) ?? []
    for (const [name, input] of Object.entries(settings)) {
      if (!name.endsWith('URL') || !secureAddressSchema.safeParse(input).success) continue
      const { origin, hostname, host } = new URL(String(input))
      if (origin === liveUrl || named.includes(hostname) || named.includes(host)) continue
      context.addIssue({ code: 'custom', path: [name], input, message })
    }
  })
}
