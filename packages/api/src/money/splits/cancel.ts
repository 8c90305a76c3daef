import { moneyRequests } from '@snp/db'
import { and, eq, inArray } from 'drizzle-orm'
import { inCommit } from '../../platform/commit'
import type { Deps } from '../../platform/deps'
import { changeRequests } from '../requests/changes'
import { isOpenAt } from '../requests/read'

/** Shares that were paid stay paid. Repeating it changes nothing. */
export async function cancelSplit(deps: Deps, requesterId: string, id: string): Promise<void> {
  await inCommit(deps, (commit) => {
    const open = commit.tx
      .select({ id: moneyRequests.id })
      .from(moneyRequests)
      .where(
        and(
          eq(moneyRequests.splitId, id),
          eq(moneyRequests.requesterId, requesterId),
          isOpenAt(commit.now),
        ),
      )
      .orderBy(moneyRequests.id)
      .for('update')
    return changeRequests(commit, inArray(moneyRequests.id, open), { status: 'cancelled' })
  })
}
