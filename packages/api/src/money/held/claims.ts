import {
  type Claim,
  heldLimits,
  heldUntil,
  type Page,
  type PageQuery,
  type Transaction,
} from '@snp/contract'
import { type Db, heldPayments, type TransactionRow, transactions, users, wallets } from '@snp/db'
import { and, desc, eq, gt, ne, type SQL } from 'drizzle-orm'
import { personColumns, toPerson } from '../../members/person'
import { isVisibleTo } from '../../members/visibility'
import { day, secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { isPast, toPage } from '../../platform/paging'
import { found, refuse } from '../../platform/refusal'
import type { Vault } from '../../platform/vault'
import { type Books, viewTransaction, walletOf } from '../ledger/books'
import { requireOpenAccount, requireUnpaused } from '../ledger/limits'
import { readTransactionRow } from '../ledger/read'
import { toWallet } from '../ledger/views'
import { writeBooks } from '../ledger/write'
import { deliver, returnToSender } from './end'
import { digestOfNumber, type Held, hasProvedNumber, isWaiting, readHeld } from './read'

interface Claimant {
  id: string
  phoneDigest: string
  isProved: boolean
  room: number
}

async function readClaimant(db: Db, vault: Vault, now: Date, id: string): Promise<Claimant> {
  const [row] = await db
    .select({ user: users, wallet: wallets })
    .from(users)
    .innerJoin(wallets, eq(wallets.userId, users.id))
    .where(eq(users.id, id))
  const { user, wallet } = found(row)
  return {
    id,
    phoneDigest: digestOfNumber(vault, user.phone ?? ''),
    isProved: hasProvedNumber(user, now),
    room: toWallet(wallet, now).room,
  }
}

/**
 * For a query of `users`: senders whose held money she may accept. Blocked and suspended ones are
 * out.
 */
function mayPay({ id }: Claimant): SQL | undefined {
  return and(ne(users.id, id), isVisibleTo(id))
}

function obstacleOf(
  claimant: Claimant,
  send: TransactionRow,
  senderOwes: number,
): Claim['obstacle'] {
  if (!claimant.isProved) return 'number_unproved'
  if (senderOwes > 0) return 'claim_on_hold'
  return send.amount > claimant.room ? 'claim_over_cap' : null
}

export async function listClaims(
  { db, vault, clock }: Deps,
  memberId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Claim>> {
  const now = clock.now()
  const claimant = await readClaimant(db, vault, now, memberId)
  const { createdAt, transactionId, senderId } = heldPayments
  const rows = await db
    .select({ send: transactions, sender: personColumns, owed: wallets.owed })
    .from(heldPayments)
    .innerJoin(transactions, eq(transactions.id, transactionId))
    .innerJoin(users, eq(users.id, senderId))
    .innerJoin(wallets, eq(wallets.userId, senderId))
    .where(
      and(
        eq(heldPayments.phoneDigest, claimant.phoneDigest),
        gt(createdAt, secondsAfter(now, -heldLimits.waitDays * day)),
        eq(transactions.status, 'pending'),
        mayPay(claimant),
        isPast(cursor, createdAt, transactionId),
      ),
    )
    .orderBy(desc(createdAt), desc(transactionId))
    .limit(limit + 1)
  return toPage(
    rows,
    limit,
    ({ send }) => [send.createdAt, send.id],
    ({ send, sender, owed }) => ({
      id: send.id,
      amount: send.amount,
      sender: claimant.isProved ? toPerson(sender) : null,
      note: claimant.isProved && send.sealedNote ? vault.open(send.sealedNote) : null,
      obstacle: obstacleOf(claimant, send, owed),
      createdAt: send.createdAt.toISOString(),
      expiresAt: heldUntil(send.createdAt).toISOString(),
    }),
  )
}

/**
 * Locks both wallets, so that an answer cannot race with a cancel, the expiry or a change of
 * number.
 */
async function answer<Result>(
  deps: Deps,
  memberId: string,
  id: string,
  decide: (books: Books, held: Held, claimant: Claimant) => Promise<Result>,
): Promise<Result> {
  const { senderId } = (await readHeld(deps.db, id)).job
  return writeBooks(deps, [memberId, senderId], async (books) => {
    const { tx, vault, now } = books
    const [held, claimant] = await Promise.all([
      readHeld(tx, id),
      readClaimant(tx, vault, now, memberId),
    ])
    const { counterpartyId } = held.send
    const isHers = counterpartyId
      ? counterpartyId === memberId
      : held.job.phoneDigest === claimant.phoneDigest &&
        (await tx.$count(users, and(eq(users.id, senderId), mayPay(claimant)))) > 0
    if (!isHers) throw refuse('not_found')
    requireOpenAccount(books, memberId)
    return decide(books, held, claimant)
  })
}

export function acceptClaim(deps: Deps, memberId: string, id: string): Promise<Transaction> {
  return answer(deps, memberId, id, async (books, held, claimant) => {
    const { send } = held
    if (send.pairId) return viewTransaction(books, await readTransactionRow(books.tx, send.pairId))
    if (!isWaiting(send, books.now)) throw refuse('claim_closed')
    requireUnpaused(books)
    const obstacle = obstacleOf(claimant, send, walletOf(books, send.userId).owed)
    if (obstacle) throw refuse(obstacle)
    return deliver(books, held, memberId)
  })
}

export function declineClaim(deps: Deps, memberId: string, id: string): Promise<void> {
  return answer(deps, memberId, id, async (books, held, claimant) => {
    if (held.send.pairId) throw refuse('already_accepted')
    if (!isWaiting(held.send, books.now)) return
    requireUnpaused(books)
    if (!claimant.isProved) throw refuse('number_unproved')
    await returnToSender(books, held, 'declined')
  })
}
