import { z } from 'zod'
import { defineRoute } from './core/route'

/** With the longest of each, every text still fits in one SMS. */
export const serviceLimits = { name: 20, supportContact: 40, termsVersion: 40 } as const

export const termsVersionSchema = z
  .string()
  .regex(new RegExp(`^[\\w. -]{1,${serviceLimits.termsVersion}}$`))

const serviceSchema = z.object({
  name: z.string(),
  termsUrl: z.string(),
  privacyUrl: z.string(),
  /** Covers both documents. */
  termsVersion: z.string(),
  /** A phone number, an e-mail address or an https address. */
  supportContact: z.string(),
})
export type Service = z.infer<typeof serviceSchema>

/** What opens a support contact on a phone, or null if it is none of the three kinds. */
export function linkOfContact(contact: string): string | null {
  if (/^https:\/\/\S+$/.test(contact)) return contact
  if (z.email().safeParse(contact).success) return `mailto:${contact}`
  const number = contact.replace(/[ .()-]/g, '')
  return /^\+?\d{3,15}$/.test(number) ? `tel:${number}` : null
}

export const serviceRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/service',
    summary: 'Who runs this server: its name, terms, privacy notice and support contact',
    access: 'public',
    reply: serviceSchema,
  }),
  acceptTerms: defineRoute({
    method: 'PUT',
    path: '/me/terms',
    summary: 'Accept the present version of the terms and the privacy notice',
    access: 'session',
    body: z.object({ termsVersion: termsVersionSchema }),
  }),
}
