import { cancelledAttempts } from '@snp/db'
import type { Deps } from '../../platform/deps'
import { type Attempt, readAttempts } from './attempts'
import { writeBooks } from './write'

/** Under the wallet's lock, a request with this key has either paid already or never will. */
export function closeAttempt(deps: Deps, { userId, key }: Attempt): Promise<void> {
  return writeBooks(deps, [userId], async (books) => {
    const known = await readAttempts(books.tx, [{ userId, key }])
    if (known.size > 0) return
    await books.tx.insert(cancelledAttempts).values({ userId, attemptKey: key })
  })
}
