import { countryCodes } from '@snp/contract'
import { z } from 'zod'
import { wholeNumberSchema } from './numbers'

const listPattern = new RegExp(`^((${countryCodes.join('|')})([\\s,]+|$))+$`, 'i')

export const smsSettingsSchema = z.object({
  DAILY_BUDGET: wholeNumberSchema(100, 100_000_000).default(2_000),
  COUNTRIES: z
    .string()
    .regex(listPattern, `must be some of ${countryCodes.join(', ')}, with commas between them`)
    .transform((list) => countryCodes.filter((code) => list.toUpperCase().includes(code)))
    .default(countryCodes),
})
