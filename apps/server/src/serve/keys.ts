import { holdsRightKeys, type Keys } from '@snp/api'
import type { Db } from '@snp/db'
import { startupProblem } from '../problem'
import type { Settings } from './settings'

/** The keys of the settings, once they are known to be this database's. */
export async function requireKeys(
  db: Db,
  settings: Pick<Settings, 'ENCRYPTION_KEYS' | 'HASHING_KEY'>,
): Promise<Keys> {
  const keys = { encryption: settings.ENCRYPTION_KEYS, hashing: settings.HASHING_KEY }
  if (!(await holdsRightKeys(db, keys))) {
    throw startupProblem(
      'This database was used with other keys. HASHING_KEY never changes, and ENCRYPTION_KEYS keeps every earlier key.',
    )
  }
  return keys
}
