import { createCipheriv, createDecipheriv, createHmac, createSecretKey } from 'node:crypto'
import { takeRandomBytes } from './random'

/** Each is 32 bytes, and none is kept in the database. */
export interface Keys {
  /** The first seals; the others open what they sealed before a rotation. */
  encryption: { id: string; key: Buffer }[]
  hashing: Buffer
}

export interface Vault {
  /** AES-256-GCM, written as `keyId.base64url(nonce, ciphertext, tag)`. */
  seal(text: string): string
  open(sealed: string): string
  /** HMAC-SHA-256. The purpose keeps hashes of different things apart. */
  digest(purpose: string, text: string): string
}

const nonceBytes = 12
const tagBytes = 16

export function createVault({ encryption, hashing }: Keys): Vault {
  const keys = encryption.map(({ id, key }) => ({ id, key: createSecretKey(key) }))
  const hashingKey = createSecretKey(hashing)
  const [current] = keys
  if (!current) throw new Error('At least one encryption key is needed')

  return {
    seal(text) {
      const nonce = takeRandomBytes(nonceBytes)
      const cipher = createCipheriv('aes-256-gcm', current.key, nonce)
      const parts = [nonce, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()]
      return `${current.id}.${Buffer.concat(parts).toString('base64url')}`
    },
    open(sealed) {
      const [keyId, encoded = ''] = sealed.split('.')
      const key = keys.find(({ id }) => id === keyId)?.key
      if (!key) throw new Error(`No encryption key has the id "${keyId}"`)
      const bytes = Buffer.from(encoded, 'base64url')
      const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, nonceBytes), {
        authTagLength: tagBytes,
      }).setAuthTag(bytes.subarray(-tagBytes))
      const text = decipher.update(bytes.subarray(nonceBytes, -tagBytes))
      return Buffer.concat([text, decipher.final()]).toString('utf8')
    },
    digest: (purpose, text) =>
      createHmac('sha256', hashingKey).update(`${purpose}:${text}`).digest('base64url'),
  }
}

/**
 * A vault that remembers what it encrypted, so that reading it back costs nothing. Keep it only
 * briefly.
 */
export function rememberSealed(vault: Vault): Vault {
  const texts = new Map<string, string>()
  return {
    digest: vault.digest,
    open: (sealed) => texts.get(sealed) ?? vault.open(sealed),
    seal(text) {
      const sealed = vault.seal(text)
      texts.set(sealed, text)
      return sealed
    },
  }
}
