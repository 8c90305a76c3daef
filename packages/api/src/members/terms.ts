import { users } from '@snp/db'
import { and, eq, sql } from 'drizzle-orm'
import { type Commit, tellWatchers } from '../platform/commit'

/** Accepting the same version again keeps the first time. */
export async function recordTerms(commit: Commit, id: string, termsVersion: string): Promise<void> {
  await commit.tx
    .update(users)
    .set({ termsVersion, termsAcceptedAt: commit.now })
    .where(and(eq(users.id, id), sql`${users.termsVersion} is distinct from ${termsVersion}`))
  tellWatchers(commit, id, [id])
}
