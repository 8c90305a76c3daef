import {
  arrayAt,
  bulk,
  type Db,
  ledgerEntries,
  notifications,
  type Statement,
  transactions,
  type WalletRow,
  type Write,
  wallets,
} from '@snp/db'
import { printedOnce } from '../core/clock'
import type { Deps } from '../core/deps'
import { isRefusal, keepRefusal } from '../core/refusal'
import { rememberSealed } from '../core/vault'
import { type Books, type Changes, noChanges, type Owner } from './books'
import { onlyPinAttempts } from './pin'

const walletRows = bulk(wallets)
const transactionRows = bulk(transactions)
const entryRows = bulk(ledgerEntries)
const alertRows = bulk(notifications)

/** In sorted order, so that two writers never wait for each other in a circle. */
const lockWallets: Statement = {
  name: 'lock_wallets',
  text: `select ${walletRows.fields} from wallets where user_id = any(${arrayAt(1, 'uuid')})
         order by user_id for no key update`,
}

/** Apart from the lock, so that it sees what the lock's last holder committed. */
const readOwners: Statement = {
  name: 'read_owners',
  text: `select id, handle, display_name as "displayName", avatar_key as "avatarKey", status, language
         from users where id = any(${arrayAt(1, 'uuid')})`,
}

const writeChanges: Statement = {
  name: 'write_changes',
  text: `with balances as (${walletRows.update(0, 'userId')}),
           made as (${transactionRows.insert(walletRows.width)}),
           entries as (${entryRows.insert(walletRows.width + transactionRows.width)})
         ${alertRows.insert(walletRows.width + transactionRows.width + entryRows.width)}`,
}

const updateTransactions: Statement = {
  name: 'update_transactions',
  text: transactionRows.update(0, 'id'),
}

function writesOf(changes: Changes): Write[] {
  const writes: Write[] = []
  if (changes.changedTransactions.size > 0) {
    writes.push([updateTransactions, transactionRows.values(changes.changedTransactions.values())])
  }
  if (changes.wallets.size === 0 && changes.entries.length === 0) return writes
  const values = [
    ...walletRows.values(changes.wallets.values()),
    ...transactionRows.values(changes.newTransactions.values()),
    ...entryRows.values(changes.entries),
    ...alertRows.values(changes.alerts),
  ]
  return [...writes, [writeChanges, values]]
}

/**
 * The only way that a balance changes: locks these members' wallets, lets `decide` fill the
 * books, commits, and only then tells anyone. If `decide` throws, nothing is written.
 * The statements of `readFacts` go out right behind the lock's, so they run under it with no
 * round trip of their own.
 */
export async function commitBooksWith<Facts, Result>(
  { db, clock, vault, live }: Deps,
  memberIds: string[],
  readFacts: (tx: Db) => Promise<Facts>,
  decide: (books: Books, facts: Facts) => Result | Promise<Result>,
): Promise<Result> {
  const { result, events } = await db.commitWith(async (tx) => {
    const [locked, owners, facts] = await Promise.all([
      tx.run<WalletRow>(lockWallets, [memberIds]),
      tx.run<Owner>(readOwners, [memberIds]),
      readFacts(tx),
    ])
    const books: Books = {
      now: printedOnce(clock.now()),
      vault: rememberSealed(vault),
      tx,
      locked: new Map(locked.map((wallet) => [wallet.userId, wallet])),
      owners: new Map(owners.map((owner) => [owner.id, owner])),
      changes: noChanges(),
    }
    const decided = await decide(books, facts)
    return [{ result: decided, events: books.changes.events }, writesOf(books.changes)]
  })
  live.publish(events)
  return result
}

/** `commitBooksWith` for a decision that reads what it needs by itself. */
export function commitBooks<Result>(
  deps: Deps,
  memberIds: string[],
  decide: (books: Books) => Result | Promise<Result>,
): Promise<Result> {
  return commitBooksWith(deps, memberIds, async () => null, decide)
}

/** `commitBooks` for one request: a refusal undoes everything except the count of PIN attempts. */
export async function writeBooks<Result>(
  deps: Deps,
  memberIds: string[],
  decide: (books: Books) => Result | Promise<Result>,
): Promise<Result> {
  const outcome = await commitBooks(deps, memberIds, (books) =>
    books.tx
      .atomically(async () => decide(books))
      .catch((error: unknown) => {
        books.changes = onlyPinAttempts(books)
        return keepRefusal(error)
      }),
  )
  if (isRefusal(outcome)) throw outcome
  return outcome
}
