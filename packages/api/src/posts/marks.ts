import type { Page, PageQuery, Person } from '@snp/contract'
import { type Db, type likes, users } from '@snp/db'
import { and, desc, eq } from 'drizzle-orm'
import { personColumns, toPerson } from '../members/person'
import { isSelfOrVisibleTo } from '../members/visibility'
import { isPast, toPage } from '../platform/paging'

/** Who liked a post or saw a story, latest first, without those whom the viewer may not see. */
export async function readWhoMarked<Item>(
  db: Db,
  marks: typeof likes,
  { postId, viewerId, cursor, limit }: PageQuery & { postId: string; viewerId: string },
  view: (person: Person, at: Date) => Item,
): Promise<Page<Item>> {
  const rows = await db
    .select({ person: personColumns, at: marks.createdAt })
    .from(marks)
    .innerJoin(users, eq(users.id, marks.userId))
    .where(
      and(
        eq(marks.postId, postId),
        isSelfOrVisibleTo(viewerId),
        isPast(cursor, marks.createdAt, marks.userId),
      ),
    )
    .orderBy(desc(marks.createdAt), desc(marks.userId))
    .limit(limit + 1)
  return toPage(
    rows,
    limit,
    ({ person, at }) => [at, person.id],
    ({ person, at }) => view(toPerson(person), at),
  )
}
