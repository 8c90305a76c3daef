import { randomUUID } from 'node:crypto'
import { pin, randomPhone } from '../support'

/** Right values for fields whose rule a JSON schema cannot state. */
const valuesByName = {
  pin: () => pin,
  currentPin: () => pin,
  code: () => '123456',
  phone: randomPhone,
  phones: () => [randomPhone()],
  msisdn: randomPhone,
  amount: () => 100,
  price: () => 100,
  handle: () => `w${randomPhone().slice(4)}`,
  interests: () => ['music', 'tech', 'art'],
  token: randomUUID,
  reference: () => '7KQ4-M2XD',
}

/** Fields that a body takes in place of another, and never beside it. */
const insteadOf = { phone: 'recipientId', lookupId: 'methodId' }

const isId = (schema) => ['uuid', 'guid'].includes(schema.format)

/** A valid value for a JSON schema, in which every id is `id`. */
export function sampleOf(schema, id: string, name = '') {
  const [option] = schema.oneOf ?? schema.anyOf ?? []
  if (option) return sampleOf(option, id, name)
  if (isId(schema)) return id
  if (schema.enum) return schema.enum[0]
  if ('const' in schema) return schema.const
  if (valuesByName[name]) return valuesByName[name]()
  if (schema.type === 'array') return [sampleOf(schema.items, id)]
  if (schema.type === 'boolean') return true
  if (['integer', 'number'].includes(schema.type)) return Math.max(schema.minimum ?? 1, 0)
  if (schema.format === 'date') return '2026-01-01'
  if (schema.type !== 'object') return 'some words'
  const { properties = {} } = schema
  const fields = Object.entries(properties).filter(([key]) => !properties[insteadOf[key]])
  return Object.fromEntries(fields.map(([key, field]) => [key, sampleOf(field, id, key)]))
}

const asCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url')

/** What breaks parsers, columns and queries. */
export const badTexts = [
  '',
  'a\u0000b',
  `%_\\'";--`,
  '-1',
  '2147483648',
  '1e308',
  '0000-01-01',
  '9999-12-31',
  'x'.repeat(3_000),
]
export const badValues = [...badTexts, '\ud800', null, true, -1, 1.5, 2 ** 31, 1e308, [null], {}]
export const badCursors = [
  ...badValues.map(asCursor),
  ...badValues.map((value) => asCursor([value, randomUUID()])),
  ...[2 ** 31, -1].map((value) => asCursor([randomUUID(), value])),
]
export const badBodies = ['{', 'null', '[]', '{"__proto__":{"a":1}}', '['.repeat(100_000)]
