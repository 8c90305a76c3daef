import { idSchema, type Page, type PageQuery } from '@snp/contract'
import type { MemberFile, StatusChange } from '@snp/contract/support'
import { type Db, users } from '@snp/db'
import { and, eq, gt, type SQL } from 'drizzle-orm'
import { dropMembersChanges } from '../account/rescue'
import { raiseAlert } from '../alerts/raise'
import { toPerson } from '../members/person'
import { tellStanding } from '../members/sessions'
import type { Books, Owner } from '../money/ledger/books'
import { tellWatchers } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { readCursor, toPage } from '../platform/paging'
import { found, refuse } from '../platform/refusal'
import { shiftMarksOf } from '../posts/counts'
import { logAction } from './log'

export function toMemberFile(row: Omit<Owner, 'language'>): MemberFile {
  return { ...toPerson(row), status: row.status }
}

export async function readMemberFile(db: Db, id: string): Promise<MemberFile> {
  return toMemberFile(found((await db.select().from(users).where(eq(users.id, id)))[0]))
}

/** `books` must hold the member's wallet, so that no payment can commit just after a suspension. */
export async function setMemberStatus(
  { log }: Deps,
  books: Books,
  operatorId: string,
  userId: string,
  { status, reason }: StatusChange,
): Promise<void> {
  const before = found(books.owners.get(userId)).status
  if (before === 'deleted') throw refuse('action_unavailable')
  if (before === status) return
  await books.tx.update(users).set({ status }).where(eq(users.id, userId))
  if (status === 'suspended') await dropMembersChanges(books, userId)
  await shiftMarksOf(books, userId, status === 'suspended' ? -1 : 1)
  tellWatchers(books, userId)
  tellStanding(books, userId)
  const event = `member.${status}` as const
  await logAction(books, operatorId, event, { targetId: userId, reason })
  await raiseAlert(books, { userId, event, refId: userId })
  // A restore can lose this change and its console log, so the owner repeats it from this log line.
  log.warn({ memberId: userId, status }, 'support changed the status of a member')
}

export async function listMembers(
  db: Db,
  which: SQL,
  { cursor, limit }: PageQuery,
): Promise<Page<MemberFile>> {
  const afterId = readCursor(idSchema, cursor)
  const rows = await db
    .select()
    .from(users)
    .where(and(which, afterId ? gt(users.id, afterId) : undefined))
    .orderBy(users.id)
    .limit(limit + 1)
  return toPage(rows, limit, ({ id }) => id, toMemberFile)
}
