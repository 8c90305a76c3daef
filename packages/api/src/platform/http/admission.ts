import type { FastifyRequest } from 'fastify'
import { limitKeyOf } from '../callers'
import { onNode } from '../node-limits'
import { refuse } from '../refusal'
import { inTurn, type Queue } from '../turns'

/** Social work is the heaviest and matters least, so it gets the least room and is refused first. */
export type Tier = 'social' | 'general'

const readQueues: Record<Tier, Queue> = {
  social: { name: 'social reads', atOnce: 3, maxLength: 250 },
  // Long enough for every phone to catch up after a restart.
  general: { name: 'general reads', atOnce: 8, maxLength: 10_000 },
}

const atOnceForMember: Record<Tier, number> = { social: 1, general: 3 }
const maxUnansweredForMember = 100

/**
 * Queues a member's request. Reads and writes queue separately, and so do social routes and the
 * others.
 */
export function inRequestsTurn<Result>(
  tier: Tier,
  { caller, method, socket }: FastifyRequest,
  work: () => Promise<Result>,
): Promise<Result> {
  if (!caller) return work()
  const isRead = method === 'GET' || method === 'HEAD'
  const own: Queue = {
    name: `${tier} ${isRead ? 'reads' : 'writes'} of ${limitKeyOf(caller)}`,
    atOnce: atOnceForMember[tier],
    maxLength: maxUnansweredForMember,
  }
  // Only social work queues across the node's processes: the extra round trip would slow a payment.
  const inOwnTurn = tier === 'social' ? onNode.inTurn : inTurn
  if (!isRead) return inOwnTurn(own, work)
  const readIfAwaited = (): Promise<Result> =>
    socket.destroyed ? Promise.reject(refuse('busy')) : work()
  return inOwnTurn(own, () => inTurn(readQueues[tier], readIfAwaited))
}
