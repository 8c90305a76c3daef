import { fromInterestMask, type Profile } from '@snp/contract'
import type { Db } from '@snp/db'
import { and, type SQL, sql } from 'drizzle-orm'
import { type PersonRow, toPerson } from '../members/person'
import { isSelfOrVisibleTo, takesMessagesFrom } from '../members/visibility'
import { found } from '../platform/refusal'
import { type CardRow, cardFields, isFriendOf, toCard } from './cards'
import { countListed } from './lists'

const shownMutualFriends = 3

type ProfileRow = CardRow &
  Pick<Profile, 'canMessage' | 'followerCount' | 'followingCount' | 'friendCount' | 'createdAt'> & {
    interestMask: number
    mutualFriends: PersonRow[] | null
  }

export async function readProfile(db: Db, viewerId: string, which: SQL): Promise<Profile> {
  const [match] = await db.rows<ProfileRow>(sql`
    select ${cardFields(viewerId)}, interest_mask as "interestMask",
      ${countListed(viewerId, 'followers', sql`follower_count`)} as "followerCount",
      ${countListed(viewerId, 'following', sql`following_count`)} as "followingCount",
      ${countListed(viewerId, 'friends', sql`friend_count`)} as "friendCount",
      ${takesMessagesFrom(viewerId)} as "canMessage", to_json(created_at) as "createdAt",
      (select json_agg(mutual) from (
         select other.id, other.handle, other.display_name as "displayName",
           other.avatar_key as "avatarKey", other.version
         from follows theirs join users other on other.id = theirs.followee_id
         where theirs.follower_id = users.id and theirs.is_mutual and users.id <> ${viewerId}
           and ${isFriendOf(viewerId, sql`theirs.followee_id`)}
         order by theirs.created_at desc limit ${shownMutualFriends}) mutual) as "mutualFriends"
    from users where ${and(which, isSelfOrVisibleTo(viewerId))}`)
  const row = found(match)
  return {
    ...toCard(row),
    bio: row.bio,
    canMessage: row.canMessage,
    interests: fromInterestMask(row.interestMask),
    followerCount: row.followerCount,
    followingCount: row.followingCount,
    friendCount: row.friendCount,
    mutualFriends: (row.mutualFriends ?? []).map(toPerson),
    createdAt: new Date(row.createdAt).toISOString(),
  }
}
