import type { PrivacyEdit } from '@snp/contract'
import { followRequests, users } from '@snp/db'
import { eq } from 'drizzle-orm'
import { inCommit, tellWatchers } from '../platform/commit'
import type { Deps } from '../platform/deps'

/** The row's lock orders this with any follow, so none slips past an account that just went private. */
export async function savePrivacy(deps: Deps, id: string, edit: PrivacyEdit): Promise<void> {
  const { isFoundByNumber, ...seenByOthers } = edit
  if (Object.keys(edit).length === 0) return
  await inCommit(deps, async (commit) => {
    const { tx } = commit
    await tx.update(users).set(edit).where(eq(users.id, id))
    if (edit.isPrivate !== undefined) {
      await tx
        .update(followRequests)
        .set({ isDue: !edit.isPrivate })
        .where(eq(followRequests.followeeId, id))
    }
    tellWatchers(commit, id, Object.keys(seenByOthers).length > 0 ? undefined : [id])
  })
}
