import { appVersion } from '@snp/contract'
import { kannelSettingsSchema, operatorSettings, secureAddressSchema } from '@snp/providers/real'
import { z } from 'zod'
import { appLinksSettingsSchema } from './app-links'
import { s3SettingsSchema } from './media'
import { wholeNumberSchema } from './numbers'
import { processSettings } from './processes'
import { serviceSettingsSchema } from './service'
import { smsSettingsSchema } from './sms'
import { transportSettings } from './transport'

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

const databaseUrlSchema = z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://')

export const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  REPLICA_URL: databaseUrlSchema.optional(),
  PUBLIC_URL: secureAddressSchema.pipe(
    z
      .string()
      .regex(/^https:/i, 'must be an https address')
      .max(maxPublicUrlLength, `must be ${maxPublicUrlLength} characters at most`)
      .regex(/^https?:\/\/[^/?#@]+$/i, 'must have no path'),
  ),
  ENCRYPTION_KEYS: encryptionKeysSchema,
  HASHING_KEY: z
    .string()
    .regex(new RegExp(`^${keyPattern}$`, 'i'), 'must be a key from "snp keys"')
    .transform((key) => Buffer.from(key, 'hex')),
  SERVICE: serviceSettingsSchema,
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
  AUDIT_EVERY_MINUTES: wholeNumberSchema(1, 10_080).default(60),
  OLDEST_APP_VERSION: wholeNumberSchema(1, appVersion).default(1),
  DELETED_RECORD_DAYS: wholeNumberSchema(30, 3_660).optional(),
  METRICS: z
    .object({ PORT: wholeNumberSchema(0, 65_535), HOST: z.string().default('127.0.0.1') })
    .optional(),
  APP_LINKS: appLinksSettingsSchema,
  ...processSettings,
  ...transportSettings,
  S3: s3SettingsSchema.optional(),
  KANNEL: kannelSettingsSchema,
  SMS: smsSettingsSchema,
  ...operatorSettings,
})
export type Settings = z.infer<typeof settingsSchema>

/** What a backup or a restore needs. */
export const storageSettingsSchema = settingsSchema.pick({
  DATABASE_URL: true,
  ENCRYPTION_KEYS: true,
  HASHING_KEY: true,
  S3: true,
})
