import { moneyRequests, users } from '@snp/db'
import { and, eq, inArray, type SQL } from 'drizzle-orm'
import { holdMember } from '../../members/lookups'
import { isVisibleTo } from '../../members/visibility'
import { inCommit } from '../../platform/commit'
import type { Deps } from '../../platform/deps'
import { refuse } from '../../platform/refusal'
import { alertPayer, changeRequests } from './changes'
import { remindableAtOf, statusAt } from './view'

/** Reminds the payers of those of a member's requests that are open and due. Refuses if none is. */
export function remindPayers(deps: Deps, requesterId: string, which: SQL): Promise<void> {
  return inCommit(deps, async (commit) => {
    const { tx, now } = commit
    await holdMember(tx, requesterId)
    const asked = await tx
      .select({ row: moneyRequests })
      .from(moneyRequests)
      .innerJoin(users, eq(users.id, moneyRequests.payerId))
      .where(and(eq(moneyRequests.requesterId, requesterId), which, isVisibleTo(requesterId)))
      .orderBy(moneyRequests.id)
      .for('update', { of: moneyRequests })
    if (asked.length === 0) throw refuse('not_found')
    const open = asked.map(({ row }) => row).filter((row) => statusAt(now, row) === 'open')
    if (open.length === 0) throw refuse('request_closed')
    const due = open.filter((row) => (remindableAtOf(row) ?? now) <= now)
    if (due.length === 0) throw refuse('already_reminded')

    const ids = due.map(({ id }) => id)
    await changeRequests(commit, inArray(moneyRequests.id, ids), { remindedAt: now })
    for (const row of due) await alertPayer(commit, row, 'request.reminded')
  })
}
