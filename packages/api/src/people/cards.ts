import { fromInterestMask, type PersonCard, type Ties } from '@snp/contract'
import type { Db } from '@snp/db'
import { type SQL, sql } from 'drizzle-orm'
import { interestMaskOf } from '../members/lookups'
import type { PersonRow } from '../members/person'
import { isVisibleTo } from '../members/visibility'
import { isFriendship } from './pair'
import { tiesColumns, toKnownPerson } from './ties'

export interface CardRow extends PersonRow, Ties {
  bio: string
  sharedMask: number
  mutualFriendCount: number
}

/** Whether an id is a friend of the viewer. Their friends are read once per query, not per row. */
export function isFriendOf(viewerId: string, id: SQL): SQL<boolean> {
  // Inside "case" this stays a hashed set, which the planner would otherwise turn into a join.
  return sql`case when ${id} in (select mine.followee_id from follows mine
      where mine.follower_id = ${viewerId} and mine.is_mutual)
    then (select friend.status = 'active' from users friend where friend.id = ${id}) else false end`
}

/** A select list over `users` that gives a `CardRow`. Nobody has things in common with themselves. */
export function cardFields(viewerId: string): SQL {
  const ties = Object.entries(tiesColumns(viewerId)).map(
    ([name, column]) => sql`${column} as ${sql.identifier(name)}`,
  )
  return sql`users.id, users.handle, users.display_name as "displayName",
    users.avatar_key as "avatarKey", users.version, users.bio, ${sql.join(ties, sql`, `)},
    case when users.id = ${viewerId} then 0 else
      users.interest_mask & ${interestMaskOf(viewerId)}
    end as "sharedMask",
    (select count(*)::int from follows theirs
     where theirs.follower_id = users.id and theirs.is_mutual and users.id <> ${viewerId}
       and ${isFriendOf(viewerId, sql`theirs.followee_id`)}) as "mutualFriendCount"`
}

/** The cards of those of these members whom the viewer may see, in the order given. */
export function readCards(
  db: Db,
  viewerId: string,
  ids: string[],
  isWanted = sql`true`,
): Promise<CardRow[]> {
  return db.rows<CardRow>(sql`
    select ${cardFields(viewerId)}
    from unnest(${sql.param(ids)}::uuid[]) with ordinality as listed(id, place)
    join users on users.id = listed.id
    where ${isVisibleTo(viewerId)} and ${isWanted} order by place`)
}

export function toCard(row: CardRow): PersonCard {
  return {
    ...toKnownPerson(row),
    isFriend: isFriendship(row),
    sharedInterests: fromInterestMask(row.sharedMask),
    mutualFriendCount: row.mutualFriendCount,
  }
}
