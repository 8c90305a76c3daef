import type { AccountAction, Safeguard } from '@snp/contract/support'
import { type Db, erasures, helpRequests, type ProposalRow, users } from '@snp/db'
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm'
import { dropNumberChange } from '../../account/number'
import { dropMembersChanges, reassignNumber, voidPin } from '../../account/rescue'
import { endSessions } from '../../members/sessions'
import type { Books } from '../../money/ledger/books'
import { dropReset } from '../../money/ledger/pin-state'
import { found, refuse } from '../../platform/refusal'

/** What operators may propose for a member as they stand. */
export async function accountActionsFor(db: Db, userId: string): Promise<AccountAction[]> {
  const { status, phone } = found((await db.select().from(users).where(eq(users.id, userId)))[0])
  if (status !== 'deleted') {
    return phone ? ['reset_pin', 'change_number', 'detach_number'] : ['reset_pin', 'change_number']
  }
  const isKept = and(eq(erasures.userId, userId), isNotNull(erasures.sealedRecord))
  return (await db.$count(erasures, isKept)) > 0 ? ['unseal'] : []
}

/** An unsealing does nothing here: the approved proposal is itself the permission. */
export async function carryOutOnAccount(
  books: Books,
  userId: string,
  { action, sealedPhone }: ProposalRow,
): Promise<void> {
  const possible: string[] = await accountActionsFor(books.tx, userId)
  if (!possible.includes(action)) throw refuse('action_unavailable')
  if (action === 'reset_pin') await voidPin(books, userId)
  if (action === 'detach_number') await reassignNumber(books, userId, null)
  if (action === 'change_number')
    await reassignNumber(books, userId, books.vault.open(found(sealedPhone)))
}

export function isOpenHelpOf(userId: string): SQL | undefined {
  return and(eq(helpRequests.userId, userId), isNull(helpRequests.closedAt))
}

export const safeguards: Record<Safeguard, (books: Books, userId: string) => Promise<unknown>> = {
  async sign_out(books, userId) {
    await dropMembersChanges(books, userId)
    await endSessions(books, userId, 'by_support')
  },
  cancel_reset: async (books, userId) => dropReset(books, userId, true),
  cancel_number_change: dropNumberChange,
  close_help: ({ tx, now }, userId) =>
    tx.update(helpRequests).set({ closedAt: now }).where(isOpenHelpOf(userId)),
}
