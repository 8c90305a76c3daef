import type { NumberChange } from '@snp/contract'
import { type Db, type NumberChangeRow, numberChanges, sessions, users } from '@snp/db'
import { and, eq, lte, ne, not } from 'drizzle-orm'
import { isBare } from '../members/accounts'
import { readMe } from '../members/profile'
import { endSessions, readOwnSession, tellStanding } from '../members/sessions'
import { type Books, bookAlert, walletOf } from '../money/ledger/books'
import { requireOpenAccount } from '../money/ledger/limits'
import { pinTryOf, requirePin } from '../money/ledger/pin'
import { updatePinState } from '../money/ledger/pin-state'
import { writeBooks } from '../money/ledger/write'
import type { Caller } from '../platform/callers'
import { secondsAfter } from '../platform/clock'
import { tellWatchers } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { refuse } from '../platform/refusal'
import type { Vault } from '../platform/vault'
import { queueNotice } from './notices'
import { waitSeconds } from './pin-reset'
import { redeemCode } from './sign-in/codes'

export function toNumberChange(
  vault: Vault,
  { sealedPhone, dueAt }: NumberChangeRow,
): NumberChange {
  return { lastDigits: vault.open(sealedPhone).slice(-2), heldUntil: dueAt.toISOString() }
}

export async function findNumberChange(
  db: Db,
  userId: string,
): Promise<NumberChangeRow | undefined> {
  return (await db.select().from(numberChanges).where(eq(numberChanges.userId, userId)))[0]
}

/**
 * An empty account does not count, since people often sign in with a new number before moving to
 * it.
 */
export async function isNumberTaken(db: Db, phone: string): Promise<boolean> {
  return (await db.$count(users, and(eq(users.phone, phone), not(isBare)))) > 0
}

/**
 * The one place where an account's number changes, or is detached (`phone` is null). The old number
 * is told, and sessions that only it vouched for end. Check `isNumberTaken` first.
 */
export async function setNumber(
  books: Books,
  userId: string,
  { phone, provedAt }: { phone: string | null; provedAt: Date | null },
): Promise<void> {
  const { tx } = books
  if (phone) {
    const bare = await tx
      .update(users)
      .set({ phone: null, status: 'deleted' })
      .where(and(eq(users.phone, phone), ne(users.id, userId), isBare))
      .returning({ id: users.id })
    for (const { id } of bare) await endSessions(books, id, 'number_changed')
    const { phone: former } = await readMe(tx, userId)
    if (former) await queueNotice(books, userId, 'numberChanged', former)
  }
  await tx.update(users).set({ phone, phoneProvedAt: provedAt }).where(eq(users.id, userId))
  await endSessions(books, userId, 'number_changed', eq(sessions.isConfirmed, false))
  // `bookAlert` needs a changed wallet, and this empty update marks it as changed.
  updatePinState(books, userId, {})
  bookAlert(books, { userId, event: phone ? 'number.changed' : 'number.detached', refId: userId })
  tellWatchers(books, userId, [userId])
  tellStanding(books, userId)
}

/** Ends the pending change and its hold. Returns whether there was one. */
export async function dropNumberChange(books: Books, userId: string): Promise<boolean> {
  const dropped = await books.tx
    .delete(numberChanges)
    .where(eq(numberChanges.userId, userId))
    .returning()
  if (dropped.length === 0) return false
  updatePinState(books, userId, { outgoingHeldUntil: null })
  bookAlert(books, { userId, event: 'number.change_cancelled', refId: userId })
  tellStanding(books, userId)
  return true
}

export async function askForNumberChange(
  deps: Deps,
  caller: Caller,
  { phone, code, pin }: Record<'phone' | 'code' | 'pin', string>,
): Promise<NumberChange> {
  const userId = caller.id
  /** Checks the session and the PIN. Returns the pending change if an earlier try already made it. */
  async function check(books: Books): Promise<NumberChange | undefined> {
    await readOwnSession(books.tx, caller)
    requireOpenAccount(books, userId)
    requirePin(books, pinTryOf(caller, pin))
    const made = await findNumberChange(books.tx, userId)
    if (made && books.vault.open(made.sealedPhone) === phone)
      return toNumberChange(books.vault, made)
    const { outgoingHeldUntil: until } = walletOf(books, userId)
    if (until && until > books.now)
      throw refuse('pin_reset_pending', { until: until.toISOString() })
  }

  // The PIN comes first, so that mistyping it does not spend the code.
  const earlier = await writeBooks(deps, [userId], check)
  if (earlier) return earlier
  await redeemCode(deps, { purpose: 'changeNumber', phone }, code)

  return writeBooks(deps, [userId], async (books) => {
    const { tx, now, vault } = books
    const made = await check(books)
    if (made) return made
    if (await isNumberTaken(tx, phone)) throw refuse('number_taken')
    const dueAt = secondsAfter(now, waitSeconds)
    const change = { userId, sealedPhone: vault.seal(phone), askedAt: now, dueAt }
    await tx.insert(numberChanges).values(change)
    updatePinState(books, userId, { outgoingHeldUntil: dueAt })
    bookAlert(books, { userId, event: 'number.change_asked', refId: caller.sessionId })
    tellStanding(books, userId)
    await queueNotice(books, userId, 'numberChangeAsked')
    return toNumberChange(vault, change)
  })
}

export function cancelNumberChange(deps: Deps, caller: Caller): Promise<void> {
  return writeBooks(deps, [caller.id], async (books) => {
    await readOwnSession(books.tx, caller)
    if (!(await dropNumberChange(books, caller.id))) throw refuse('no_number_change')
  })
}

async function finishNumberChange(books: Books, userId: string): Promise<void> {
  const { tx, now, vault } = books
  const change = await findNumberChange(tx, userId)
  if (!change || change.dueAt > now) return
  const phone = vault.open(change.sealedPhone)
  if (await isNumberTaken(tx, phone)) return void (await dropNumberChange(books, userId))
  await tx.delete(numberChanges).where(eq(numberChanges.userId, userId))
  await setNumber(books, userId, { phone, provedAt: change.askedAt })
}

export async function finishDueNumberChanges(deps: Deps): Promise<void> {
  const isDue = lte(numberChanges.dueAt, deps.clock.now())
  for (const { userId } of await deps.db.select().from(numberChanges).where(isDue)) {
    await writeBooks(deps, [userId], (books) => finishNumberChange(books, userId))
  }
}
