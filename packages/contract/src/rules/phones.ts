import parsePhoneNumber from 'libphonenumber-js/mobile'
import { z } from 'zod'
import { problem } from '../core/problems'

export const countries = {
  BJ: { dialCode: '229', digits: 10, name: { en: 'Benin', fr: 'Bénin' } },
  BF: { dialCode: '226', digits: 8, name: { en: 'Burkina Faso', fr: 'Burkina Faso' } },
  CI: { dialCode: '225', digits: 10, name: { en: 'Côte d’Ivoire', fr: 'Côte d’Ivoire' } },
  GW: { dialCode: '245', digits: 9, name: { en: 'Guinea-Bissau', fr: 'Guinée-Bissau' } },
  ML: { dialCode: '223', digits: 8, name: { en: 'Mali', fr: 'Mali' } },
  NE: { dialCode: '227', digits: 8, name: { en: 'Niger', fr: 'Niger' } },
  SN: { dialCode: '221', digits: 9, name: { en: 'Senegal', fr: 'Sénégal' } },
  TG: { dialCode: '228', digits: 8, name: { en: 'Togo', fr: 'Togo' } },
} as const

export type Country = keyof typeof countries
export const countryCodes = Object.keys(countries) as Country[]

export type PhoneReading = { e164: string; country: Country } | { e164: null; problem: string }

/** The country of a number in international form. */
export function countryOf(e164: string): Country | undefined {
  return countryCodes.find((code) => e164.startsWith(`+${countries[code].dialCode}`))
}

/** Reads a mobile number as people type or paste it. A dial code in the text beats `picked`. */
export function readPhone(typed: string, picked?: Country): PhoneReading {
  const compact = typed.replace(/[\s\p{Cf}\p{Pd}.()/]/gu, '').replace(/^00/, '+')
  // No national number is longer than 10 digits, so more than that starts with a dial code.
  const text = /^\d{11,}$/.test(compact) && countryOf(`+${compact}`) ? `+${compact}` : compact
  const isInternational = text.startsWith('+')
  const country = isInternational ? countryOf(text) : picked
  if (!country || !/^\+?\d+$/.test(text)) return { e164: null, problem: problem('phone_invalid') }

  const { dialCode, digits } = countries[country]
  const given = isInternational ? text.slice(dialCode.length + 1) : text
  // Every number in Benin gained "01" in November 2024, and people still give the old form.
  const national = country === 'BJ' && /^[1-9]\d{7}$/.test(given) ? `01${given}` : given
  if (national.length !== digits)
    return { e164: null, problem: problem('phone_length', { digits }) }

  const e164 = `+${dialCode}${national}`
  if (!parsePhoneNumber(e164)?.isValid())
    return { e164: null, problem: problem('phone_not_mobile') }
  return { e164, country }
}

export function formatPhone(e164: string): string {
  const grouped = parsePhoneNumber(e164)?.formatInternational() ?? e164
  // Ivorians write a number in pairs to its end, where the library leaves four digits together.
  return grouped.replace(/^(\+225 .* \d\d)(\d\d)$/, '$1 $2')
}

/** Accepts what `readPhone` accepts, and gives E.164. */
export function phoneSchemaIn(picked?: Country): z.ZodType<string, string> {
  return z
    .string()
    .max(60, problem('phone_invalid'))
    .transform((typed, context) => {
      const reading = readPhone(typed, picked)
      if (reading.e164 !== null) return reading.e164
      context.addIssue(reading.problem)
      return z.NEVER
    })
}

export const phoneSchema = phoneSchemaIn()
