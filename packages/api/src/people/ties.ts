import type { KnownPerson, Ties } from '@snp/contract'
import { type SQL, sql } from 'drizzle-orm'
import { type PersonRow, toPerson } from '../members/person'
import { hasMuted, isFollowing } from '../members/visibility'

export function hasAsked(follower: string | SQL, followee: string | SQL): SQL<boolean> {
  return sql`exists (select from follow_requests r
    where r.follower_id = ${follower} and r.followee_id = ${followee} offset 0)`
}

/** For a query of `users`: how each stands with the viewer. */
export function tiesColumns(viewerId: string): Record<keyof Ties, SQL<boolean>> {
  const member = sql`users.id`
  return {
    isFollowing: isFollowing(viewerId, member),
    followsYou: isFollowing(member, viewerId),
    isPrivate: sql`users.is_private`,
    isRequested: hasAsked(viewerId, member),
    asksYou: hasAsked(member, viewerId),
    mutesPosts: hasMuted(viewerId, member, 'post'),
    mutesStories: hasMuted(viewerId, member, 'story'),
  }
}

export function toTies(row: Ties): Ties {
  const { isFollowing, followsYou, isPrivate, isRequested, asksYou, mutesPosts, mutesStories } = row
  return { isFollowing, followsYou, isPrivate, isRequested, asksYou, mutesPosts, mutesStories }
}

export function toKnownPerson(row: PersonRow & Ties): KnownPerson {
  return { ...toPerson(row), ...toTies(row) }
}
