import { type ClientFrame, watchLimits } from '@snp/contract'
import { type Db, posts, users } from '@snp/db'
import { and, eq, sql } from 'drizzle-orm'
import { personColumns } from '../members/person'
import { isSelfOrVisibleTo } from '../members/visibility'
import { tiesColumns, toKnownPerson } from '../people/ties'
import type { Viewer } from '../platform/callers'
import type { FrameCall } from '../platform/live/socket'
import { postVersion, readPosts } from './read'
import { maySee } from './visibility'

/**
 * Answers with whatever is no longer as the phone holds it, and watches what the viewer may see.
 * The watch starts before the read, so no change can fall between the two.
 */
export async function watch(
  db: Db,
  viewer: Viewer,
  {
    frame: { held, isAfresh },
    answer,
    watched,
  }: FrameCall<Extract<ClientFrame, { type: 'watch' }>>,
): Promise<void> {
  if (isAfresh) watched.clear()
  for (const { id } of held) if (watched.size < watchLimits.perSocket) watched.add(id)

  const versionById = new Map(held.map(({ id, version }) => [id, version]))
  const ids = sql`any(${sql.param([...versionById.keys()])}::uuid[])`
  const [members, visiblePosts] = await Promise.all([
    db
      .select({ ...personColumns, ...tiesColumns(viewer.id) })
      .from(users)
      .where(and(sql`${users.id} = ${ids}`, isSelfOrVisibleTo(viewer.id))),
    db
      .select({ id: posts.id, version: postVersion })
      .from(posts)
      .innerJoin(users, eq(users.id, posts.authorId))
      .where(and(sql`${posts.id} = ${ids}`, maySee(viewer))),
  ])
  const isNews = ({ id, version }: { id: string; version: number }): boolean =>
    version !== versionById.get(id)
  const visibleIds = new Set([...members, ...visiblePosts].map(({ id }) => id))
  const news = {
    members: members.filter(isNews).map(toKnownPerson),
    posts: await readPosts(
      db,
      viewer,
      visiblePosts.filter(isNews).map(({ id }) => id),
    ),
    gone: held.filter(({ id }) => !visibleIds.has(id)),
  }
  // Otherwise a blocked member could tell when the other does something.
  for (const { id } of news.gone) watched.delete(id)
  if (Object.values(news).some((list) => list.length > 0)) answer({ type: 'watch.news', ...news })
}
