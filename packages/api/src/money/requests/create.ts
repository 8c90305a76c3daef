import { requestLimits } from '@snp/contract'
import { type MoneyRequestRow, moneyRequests } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { lockMembers, requireOther } from '../../members/lookups'
import { day, secondsAfter } from '../../platform/clock'
import { type Commit, inCommit } from '../../platform/commit'
import type { Deps } from '../../platform/deps'
import { refuse } from '../../platform/refusal'
import { requireAmount } from '../ledger/limits'
import { alertPayer } from './changes'
import { mayAsk } from './payers'
import { isOpenAt } from './read'
import { announce } from './view'

type Ask = Pick<MoneyRequestRow, 'requesterId' | 'payerId' | 'attemptKey' | 'amount'> & {
  note: string | null
  splitId?: string
}

/** The caller has locked both members, so that a block or another request waits. */
export async function openRequest(commit: Commit, { note, ...ask }: Ask): Promise<string> {
  const { tx, now, vault } = commit
  const { requesterId, payerId } = ask
  if (!(await mayAsk(tx, requesterId, payerId))) throw refuse('not_friends', { payerId })
  const max = requestLimits.openPerPayer
  const open = and(
    eq(moneyRequests.requesterId, requesterId),
    eq(moneyRequests.payerId, payerId),
    isOpenAt(now),
  )
  if ((await tx.$count(moneyRequests, open)) >= max)
    throw refuse('too_many_requests_open', { max, payerId })

  const row: MoneyRequestRow = {
    ...ask,
    id: uuid(),
    splitId: ask.splitId ?? null,
    sealedNote: note && vault.seal(note),
    status: 'open',
    sendId: null,
    receiptId: null,
    refundedAmount: 0,
    createdAt: now,
    expiresAt: secondsAfter(now, requestLimits.lifeDays * day),
    remindedAt: null,
    version: 1,
  }
  await tx.insert(moneyRequests).values(row)
  await announce(commit, row)
  await alertPayer(commit, row, 'request.received')
  return row.id
}

/** Asks a member for money, once per key, and gives the request's id. */
export function createRequest(deps: Deps, ask: Ask): Promise<string> {
  const { requesterId, payerId, attemptKey, amount, note } = ask
  requireOther(requesterId, payerId)

  return inCommit(deps, async (commit) => {
    const { tx, vault } = commit
    await lockMembers(tx, [requesterId, payerId])
    const [earlier] = await tx
      .select()
      .from(moneyRequests)
      .where(
        and(eq(moneyRequests.requesterId, requesterId), eq(moneyRequests.attemptKey, attemptKey)),
      )
    if (earlier) {
      const earlierNote = earlier.sealedNote && vault.open(earlier.sealedNote)
      const isSame =
        earlier.payerId === payerId && earlier.amount === amount && earlierNote === note
      if (!isSame) throw refuse('idempotency_key_reused', { requestId: earlier.id })
      return earlier.id
    }
    requireAmount(amount)
    return openRequest(commit, ask)
  })
}
