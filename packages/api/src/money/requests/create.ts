import { requestLimits } from '@snp/contract'
import { type MoneyRequestRow, moneyRequests } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import { raiseAlert } from '../../alerts/raise'
import { changePair, isFriendship } from '../../people/pair'
import { day, secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { refuse } from '../../platform/refusal'
import { requireAmount } from '../ledger/limits'
import { askingKeyOf } from './changes'
import { isOpenAt } from './read'
import { announce } from './view'

type Ask = Pick<MoneyRequestRow, 'requesterId' | 'payerId' | 'attemptKey' | 'amount'> & {
  note: string | null
}

/** Asks a friend for money, once per key, and gives the request's id. */
export function createRequest(deps: Deps, { note, ...ask }: Ask): Promise<string> {
  const { vault } = deps
  const { requesterId, payerId, amount } = ask
  const isMine = eq(moneyRequests.requesterId, requesterId)

  return changePair(deps, requesterId, payerId, async (pair) => {
    const { tx, now } = pair
    const [earlier] = await tx
      .select()
      .from(moneyRequests)
      .where(and(isMine, eq(moneyRequests.attemptKey, ask.attemptKey)))
    if (earlier) {
      const earlierNote = earlier.sealedNote && vault.open(earlier.sealedNote)
      const isSame =
        earlier.payerId === payerId && earlier.amount === amount && earlierNote === note
      if (!isSame) throw refuse('idempotency_key_reused', { requestId: earlier.id })
      return earlier.id
    }

    requireAmount(amount)
    if (!pair.isVisible || !isFriendship(pair.relation)) throw refuse('not_friends')
    const max = requestLimits.openPerFriend
    const open = and(isMine, eq(moneyRequests.payerId, payerId), isOpenAt(now))
    if ((await tx.$count(moneyRequests, open)) >= max)
      throw refuse('too_many_requests_open', { max })

    const row: MoneyRequestRow = {
      ...ask,
      id: uuid(),
      sealedNote: note && vault.seal(note),
      status: 'open',
      sendId: null,
      receiptId: null,
      refundedAmount: 0,
      createdAt: now,
      expiresAt: secondsAfter(now, requestLimits.lifeDays * day),
      version: 1,
    }
    await tx.insert(moneyRequests).values(row)
    const alert = { userId: payerId, actorId: requesterId, refId: row.id, amount }
    await announce(pair, row)
    await raiseAlert(pair, { ...alert, event: 'request.received', onceKey: askingKeyOf(row) })
    return row.id
  })
}
