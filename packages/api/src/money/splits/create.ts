import { type Bill, checkBill } from '@snp/contract'
import { moneyRequests, type SplitRow, splits } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { lockMembers, requireOther } from '../../members/lookups'
import { type Commit, inCommit } from '../../platform/commit'
import type { Deps } from '../../platform/deps'
import { refuse } from '../../platform/refusal'
import { openRequest } from '../requests/create'

type Ask = Bill & Pick<SplitRow, 'requesterId' | 'attemptKey'> & { note: string | null }

async function isSameSplit({ tx, vault }: Commit, earlier: SplitRow, ask: Ask): Promise<boolean> {
  const made = await tx.select().from(moneyRequests).where(eq(moneyRequests.splitId, earlier.id))
  return (
    earlier.amount === ask.amount &&
    earlier.ownShare === ask.ownShare &&
    (earlier.sealedNote && vault.open(earlier.sealedNote)) === ask.note &&
    made.length === ask.shares.length &&
    made.every(({ payerId, amount }) =>
      ask.shares.some((share) => share.payerId === payerId && share.amount === amount),
    )
  )
}

/** Asks for every share or for none, once per key, and gives the split's id. */
export function createSplit(deps: Deps, ask: Ask): Promise<string> {
  const { shares, note, ...fields } = ask
  const { requesterId, attemptKey } = ask
  const payerIds = shares.map(({ payerId }) => payerId)
  for (const payerId of payerIds) requireOther(requesterId, payerId)

  return inCommit(deps, async (commit) => {
    const { tx, now, vault } = commit
    await lockMembers(tx, [requesterId, ...payerIds])
    const [earlier] = await tx
      .select()
      .from(splits)
      .where(and(eq(splits.requesterId, requesterId), eq(splits.attemptKey, attemptKey)))
    if (earlier) {
      if (await isSameSplit(commit, earlier, ask)) return earlier.id
      throw refuse('idempotency_key_reused', { splitId: earlier.id })
    }

    const problem = checkBill(ask)
    if (problem) {
      const { code, ...details } = problem
      throw refuse(code, details)
    }
    const splitId = uuid()
    await tx
      .insert(splits)
      .values({ ...fields, id: splitId, sealedNote: note && vault.seal(note), createdAt: now })
    for (const share of shares)
      await openRequest(commit, { ...share, requesterId, splitId, note, attemptKey: uuid() })
    return splitId
  })
}
