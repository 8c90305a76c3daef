import pLimit, { type LimitFunction } from 'p-limit'
import { refuse } from '../../platform/refusal'

const maxWaiting = { member: 30, node: 500 }

const turns = new Map<string, { inTurn: LimitFunction; waiting: number }>()
let waitingOnNode = 0

/** A member's files are converted one after another, so that nobody can fill the lanes. */
export async function inMembersTurn<Result>(
  memberId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const turn = turns.get(memberId) ?? { inTurn: pLimit(1), waiting: 0 }
  if (turn.waiting >= maxWaiting.member || waitingOnNode >= maxWaiting.node) throw refuse('busy')
  turns.set(memberId, turn)
  turn.waiting++
  waitingOnNode++
  try {
    return await turn.inTurn(work)
  } finally {
    waitingOnNode--
    if (--turn.waiting === 0) turns.delete(memberId)
  }
}
