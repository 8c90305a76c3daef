import { idSchema, type Page, type PageQuery } from '@snp/contract'
import type { MemberFile, StatusChange } from '@snp/contract/support'
import { type Db, users } from '@snp/db'
import { and, eq, gt } from 'drizzle-orm'
import { raiseAlert } from '../alerts/raise'
import { toPerson } from '../members/person'
import type { Books, Owner } from '../money/ledger/books'
import { tellWatchers } from '../platform/commit'
import { readCursor, toPage } from '../platform/paging'
import { found, refuse } from '../platform/refusal'
import { logAction } from './log'

export function toMemberFile(row: Omit<Owner, 'language'>): MemberFile {
  return { ...toPerson(row), status: row.status }
}

/** In books that hold the member's wallet, so that no payment of theirs slips in after it. */
export async function setMemberStatus(
  books: Books,
  operatorId: string,
  userId: string,
  { status, reason }: StatusChange,
): Promise<void> {
  const before = found(books.owners.get(userId)).status
  if (before === 'deleted') throw refuse('action_unavailable')
  if (before === status) return
  await books.tx.update(users).set({ status }).where(eq(users.id, userId))
  tellWatchers(books, userId)
  const event = `member.${status}` as const
  await logAction(books, operatorId, event, { targetId: userId, reason })
  await raiseAlert(books, { userId, event, refId: userId })
}

export async function listSuspended(
  db: Db,
  { cursor, limit }: PageQuery,
): Promise<Page<MemberFile>> {
  const afterId = readCursor(idSchema, cursor)
  const rows = await db
    .select()
    .from(users)
    .where(and(eq(users.status, 'suspended'), afterId ? gt(users.id, afterId) : undefined))
    .orderBy(users.id)
    .limit(limit + 1)
  return toPage(rows, limit, ({ id }) => id, toMemberFile)
}
