import { linkOfContact, type Service, serviceLimits, termsVersionSchema } from '@snp/contract'
import { z } from 'zod'

const pageSchema = z.url({ protocol: /^https$/, error: 'must be an https address' })

function shortSchema(max: number): z.ZodString {
  return z.string().max(max, `must be ${max} characters at most, to fit in an SMS`)
}

export const serviceSettingsSchema = z.object({
  NAME: shortSchema(serviceLimits.name).regex(/^\P{Cc}+$/u, 'must be one line'),
  TERMS_URL: pageSchema,
  PRIVACY_URL: pageSchema,
  TERMS_VERSION: z
    .string()
    .refine(
      (version) => termsVersionSchema.safeParse(version).success,
      `must be ${serviceLimits.termsVersion} letters, digits, dots or dashes at most, such as 2026-01`,
    ),
  SUPPORT_CONTACT: shortSchema(serviceLimits.supportContact).refine(
    linkOfContact,
    'must be a phone number, an e-mail address or an https address',
  ),
})

export function toService(settings: z.infer<typeof serviceSettingsSchema>): Service {
  return {
    name: settings.NAME,
    termsUrl: settings.TERMS_URL,
    privacyUrl: settings.PRIVACY_URL,
    termsVersion: settings.TERMS_VERSION,
    supportContact: settings.SUPPORT_CONTACT,
  }
}
