import { peopleLimits, type RelationNews } from '@snp/contract'
import { followRequests } from '@snp/db'
import { eq, sql } from 'drizzle-orm'
import { type NewAlert, raiseAlert } from '../alerts/raise'
import type { Deps } from '../platform/deps'
import { refuse } from '../platform/refusal'
import { changePair, type Pair, setRelation } from './pair'

const dueBatchSize = 50

/** Once for each pair, however often the follow is toggled. */
function alertOnce(
  pair: Pair,
  event: Extract<NewAlert['event'], `follow.${string}`>,
  userId: string,
  isQuiet = false,
): Promise<void> {
  const actorId = userId === pair.callerId ? pair.otherId : pair.callerId
  const onceKey = `${event} ${actorId}`
  return raiseAlert(pair, { event, userId, actorId, refId: actorId, onceKey, isQuiet })
}

/** Requests count too, so that accepting one never takes its sender past the limit. */
async function requireRoom({ tx, callerId }: Pair): Promise<void> {
  const max = peopleLimits.following
  const full = await tx.rows(sql`select from users where id = ${callerId}
    and following_count + (select count(*) from follow_requests where follower_id = ${callerId}) >= ${max}`)
  if (full.length > 0) throw refuse('following_limit', { max })
}

export function follow(deps: Deps, callerId: string, otherId: string): Promise<RelationNews> {
  return changePair(deps, callerId, otherId, async (pair) => {
    const { isFollowing, followsYou, isRequested, isPrivate } = pair.relation
    if (!pair.isVisible) throw refuse('not_found')
    if (isFollowing) return pair.relation
    if (!isRequested) await requireRoom(pair)
    const relation = await setRelation(
      pair,
      isPrivate ? { isRequested: true } : { isFollowing: true },
    )
    if (isPrivate) {
      await alertOnce(pair, 'follow.requested', otherId)
    } else if (followsYou) {
      await alertOnce(pair, 'follow.friends', otherId)
      await alertOnce(pair, 'follow.friends', callerId)
    } else {
      await alertOnce(pair, 'follow.started', otherId)
    }
    return relation
  })
}

async function admit(pair: Pair): Promise<RelationNews> {
  const relation = await setRelation(pair, { followsYou: true })
  const { isFollowing } = relation
  await alertOnce(pair, isFollowing ? 'follow.friends' : 'follow.accepted', pair.otherId)
  // This alert replaces the request in the owner's list, and offers "Follow back".
  await alertOnce(pair, isFollowing ? 'follow.friends' : 'follow.started', pair.callerId, true)
  return relation
}

export function acceptFollower(deps: Deps, ownerId: string, id: string): Promise<RelationNews> {
  return changePair(deps, ownerId, id, async (pair) => {
    if (!pair.isVisible) throw refuse('not_found')
    if (pair.relation.followsYou) return pair.relation
    if (!pair.relation.asksYou) throw refuse('follow_request_gone')
    return admit(pair)
  })
}

/** Accepts some of the requests to accounts that have become public. */
export async function acceptDueRequests(deps: Deps): Promise<void> {
  const isDue = eq(followRequests.isDue, true)
  const due = await deps.db.select().from(followRequests).where(isDue).limit(dueBatchSize)
  for (const { followerId, followeeId } of due) {
    await changePair(deps, followeeId, followerId, async (pair) => {
      // She may have gone private again since they were read.
      const isThis = sql`${isDue} and follower_id = ${followerId} and followee_id = ${followeeId}`
      if ((await pair.tx.$count(followRequests, isThis)) > 0) await admit(pair)
    })
  }
}
