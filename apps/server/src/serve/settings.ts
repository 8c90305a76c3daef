import { kannelSettingsSchema, operatorSettings, secureAddressSchema } from '@snp/providers/real'
import { z } from 'zod'
import { s3SettingsSchema } from './media'

const keyPattern = '[0-9a-f]{64}'
const namedKeyPattern = `[\\w-]{1,16}:${keyPattern}`
/** Orange takes addresses of 120 characters at most, and ours add a path to this one. */
const maxPublicUrlLength = 60

const encryptionKeysSchema = z
  .string()
  .regex(
    new RegExp(`^${namedKeyPattern}(\\s*,\\s*${namedKeyPattern})*$`, 'i'),
    'must be id:key pairs from "snp keys", with commas between them',
  )
  .transform((list) =>
    list.split(',').map((pair) => {
      const [id = '', key = ''] = pair.trim().split(':')
      return { id, key: Buffer.from(key, 'hex') }
    }),
  )
  .refine((keys) => new Set(keys.map(({ id }) => id)).size === keys.length, 'repeats an id')

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PUBLIC_URL: secureAddressSchema.pipe(
    z
      .string()
      .max(maxPublicUrlLength, `must be ${maxPublicUrlLength} characters at most`)
      .regex(/^https?:\/\/[^/?#@]+$/i, 'must have no path'),
  ),
  ENCRYPTION_KEYS: encryptionKeysSchema,
  HASHING_KEY: z
    .string()
    .regex(new RegExp(`^${keyPattern}$`, 'i'), 'must be a key from "snp keys"')
    .transform((key) => Buffer.from(key, 'hex')),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
  S3: s3SettingsSchema.optional(),
  KANNEL: kannelSettingsSchema,
  ...operatorSettings,
})
export type Settings = z.infer<typeof settingsSchema>
