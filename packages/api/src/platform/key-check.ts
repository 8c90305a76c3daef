import { type Db, stamps } from '@snp/db'
import { like } from 'drizzle-orm'
import { claimStamp } from './stamps'
import { createVault, type Keys } from './vault'

const prefix = 'key-fingerprint '

/**
 * Whether these keys include every key that the database has been used with. Without one of them
 * every PIN would be wrong, or notes and linked numbers would not open.
 */
export async function holdsRightKeys(db: Db, keys: Keys): Promise<boolean> {
  const { digest } = createVault(keys)
  const fingerprints = new Map(
    keys.encryption.map(({ id, key }) => [prefix + id, digest('key', key.toString('hex'))]),
  )
  const known = await db
    .select()
    .from(stamps)
    .where(like(stamps.name, `${prefix}%`))
  if (known.some(({ name, value }) => fingerprints.get(name) !== value)) return false
  for (const [name, value] of fingerprints) {
    if (!(await claimStamp(db, name, value))) return false
  }
  return true
}
