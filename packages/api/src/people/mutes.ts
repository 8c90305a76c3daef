import {
  idSchema,
  type Muting,
  type Page,
  type PageQuery,
  type PersonCard,
  type RelationNews,
} from '@snp/contract'
import { type Db, mutes } from '@snp/db'
import { and, eq, sql } from 'drizzle-orm'
import { raiseVersions } from '../members/lookups'
import { isVisibleTo } from '../members/visibility'
import { tellWatchers } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { readCursor, toPage } from '../platform/paging'
import { refuse } from '../platform/refusal'
import { type CardRow, cardFields, toCard } from './cards'
import { changePair, tellRelation } from './pair'

const kindOf = { mutesPosts: 'post', mutesStories: 'story' } as const
const switches = Object.keys(kindOf) as (keyof Muting)[]

/** Only the member who mutes hears of it. */
export function setMuting(
  deps: Deps,
  userId: string,
  mutedId: string,
  muting: Muting,
): Promise<RelationNews> {
  return changePair(deps, userId, mutedId, async (pair) => {
    const { tx, relation } = pair
    if (!pair.isVisible) throw refuse('not_found')
    const changed = switches.filter((name) => muting[name] === !relation[name])
    if (changed.length === 0) return relation
    for (const name of changed) {
      const kind = kindOf[name]
      const isThis = and(eq(mutes.userId, userId), eq(mutes.mutedId, mutedId), eq(mutes.kind, kind))
      await (muting[name]
        ? tx.insert(mutes).values({ userId, mutedId, kind })
        : tx.delete(mutes).where(isThis))
    }
    await raiseVersions(tx, [mutedId])
    tellWatchers(pair, mutedId, [userId])
    return tellRelation(pair, userId, mutedId)
  })
}

export async function readMuted(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PersonCard>> {
  const afterId = readCursor(idSchema, cursor)
  const rows = await db.rows<CardRow>(sql`
    select ${cardFields(userId)} from users
    where id in (select muted_id from mutes where user_id = ${userId}) and ${isVisibleTo(userId)}
      ${afterId ? sql`and id > ${afterId}` : sql``}
    order by id limit ${limit + 1}`)
  return toPage(rows, limit, ({ id }) => id, toCard)
}
