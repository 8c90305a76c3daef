import { holdsRightKeys, type Keys } from '@snp/api'
import type { Db } from '@snp/db'
import { startupProblem } from '../problem'
import type { Settings } from './settings'

type KeySettings = Pick<Settings, 'ENCRYPTION_KEYS' | 'HASHING_KEY'>

export function keysOf(settings: KeySettings): Keys {
  return { encryption: settings.ENCRYPTION_KEYS, hashing: settings.HASHING_KEY }
}

/** The keys of the settings, once they are known to be this database's. */
export async function requireKeys(db: Db, settings: KeySettings): Promise<Keys> {
  const keys = keysOf(settings)
  if (!(await holdsRightKeys(db, keys))) {
    throw startupProblem(
      'This database was used with other keys. HASHING_KEY never changes, and ENCRYPTION_KEYS keeps every earlier key.',
    )
  }
  return keys
}
