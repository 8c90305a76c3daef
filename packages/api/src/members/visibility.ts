import type { PostKind } from '@snp/contract'
import { users } from '@snp/db'
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm'

/** A member's id, as a value or as a column. */
type MemberId = string | SQLWrapper

export function isBlockedEitherWay(one: MemberId, other: MemberId): SQL<boolean> {
  return sql`(exists (select from blocks b where b.blocker_id = ${one} and b.blocked_id = ${other})
    or exists (select from blocks b where b.blocker_id = ${other} and b.blocked_id = ${one}))`
}

/** "offset 0" keeps this one look-up. The planner would otherwise read all of a star's followers. */
export function isFollowing(follower: MemberId, followee: MemberId): SQL<boolean> {
  return sql`exists (select from follows f
    where f.follower_id = ${follower} and f.followee_id = ${followee} offset 0)`
}

/**
 * The one rule for whether a viewer may see, message or pay a member: the member is active, has
 * a profile, and neither has blocked the other. `member` is `users` or an alias of it.
 */
export function isVisibleTo(
  viewer: MemberId,
  member: Record<'id' | 'status' | 'handle', SQLWrapper> = users,
): SQL<boolean> {
  return sql`(${member.status} = 'active' and ${member.handle} is not null
    and not ${isBlockedEitherWay(viewer, member.id)})`
}

/** For a query of `users`: whether the viewer may see this member's posts, stories and lists. */
export function sharesWith(viewerId: MemberId): SQL<boolean> {
  return sql`(not users.is_private or users.id = ${viewerId} or ${isFollowing(viewerId, sql`users.id`)})`
}

export function hasMuted(viewer: MemberId, member: MemberId, kind: PostKind): SQL<boolean> {
  return sql`exists (select from mutes m
    where m.user_id = ${viewer} and m.muted_id = ${member} and m.kind = ${kind})`
}

function isInCircle(writerId: string, circle: SQL): SQL<boolean> {
  const member = sql`users.id`
  return sql`(${circle} = 'everyone' or ${member} = ${writerId} or (${isFollowing(member, writerId)}
    and (${circle} = 'following' or ${isFollowing(writerId, member)})))`
}

/** For a query of `users`. */
export function takesCommentsFrom(writerId: string): SQL<boolean> {
  return isInCircle(writerId, sql`users.who_may_comment`)
}

/** For a query of `users`. Whatever her setting, a member can be answered by anyone she wrote to. */
export function takesMessagesFrom(writerId: string): SQL<boolean> {
  return sql`(${isInCircle(writerId, sql`users.who_may_message`)} or exists (
    select from inbox_rows side join messages sent using (conversation_id)
    where side.user_id = users.id and side.peer_id = ${writerId} and sent.sender_id = side.user_id))`
}

/** A member always sees themselves, also while suspended. */
export function isSelfOrVisibleTo(viewerId: MemberId): SQL {
  return sql`(${users.id} = ${viewerId} or ${isVisibleTo(viewerId)})`
}
