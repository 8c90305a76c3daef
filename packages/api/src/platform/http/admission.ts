import type { Pool } from '@snp/db'
import type { FastifyRequest } from 'fastify'
import { limitKeyOf } from '../callers'
import { onNode } from '../node-limits'
import { refuse } from '../refusal'
import { inTurn, type Queue } from '../turns'

/** Social work is the heaviest and matters least, so it gets the least room and is refused first. */
export type Tier = 'social' | 'general'

/** Long enough for every phone to catch up after a restart. */
const generalReads: Queue = { name: 'general reads', atOnce: 8, maxLength: 10_000 }

/** Slow feeds always leave a connection for likes, follows and posts. */
function socialReads({ pools }: Pool): Queue {
  const atOnce = Math.max(1, Math.min(3, pools.social.size - 1))
  return { name: 'social reads', atOnce, maxLength: 250 }
}

const atOnceForMember: Record<Tier, number> = { social: 1, general: 3 }
const maxUnansweredForMember = 100

/**
 * Queues a member's request. Reads and writes queue separately, and so do social routes and the
 * others.
 */
export function inRequestsTurn<Result>(
  db: Pool,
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
  const allReads = tier === 'social' ? socialReads(db) : generalReads
  return inOwnTurn(own, () => inTurn(allReads, readIfAwaited))
}
