import {
  bulk,
  type Db,
  ledgerEntries,
  notifications,
  type Statement,
  transactions,
  type WalletRow,
  wallets,
} from '@snp/db'
import type { Deps } from '../core/deps'
import { isRefusal, keepRefusal } from '../core/refusal'
import { type Books, type Changes, noChanges, type Owner } from './books'
import { onlyPinAttempts } from './pin'

/** In sorted order, so that two writers never wait for each other in a circle. */
const lockWallets: Statement = {
  name: 'lock_wallets',
  text: `select ${bulk(wallets).fields} from wallets where user_id = any($1::uuid[])
         order by user_id for no key update`,
}

/** Apart from the lock, so that it sees what the lock's last holder committed. */
const readOwners: Statement = {
  name: 'read_owners',
  text: `select id, handle, display_name as "displayName", avatar_key as "avatarKey", status, language
         from users where id = any($1::uuid[])`,
}

const writeChanges: Statement = {
  name: 'write_changes',
  text: `with balances as (${bulk(wallets).update('$1', 'userId')}),
           made as (${bulk(transactions).insert('$2')}),
           entries as (${bulk(ledgerEntries).insert('$3')})
         ${bulk(notifications).insert('$4')}`,
}

const updateTransactions: Statement = {
  name: 'update_transactions',
  text: bulk(transactions).update('$1', 'id'),
}

async function save(tx: Db, changes: Changes): Promise<void> {
  const json = (rows: Iterable<unknown>): string => JSON.stringify([...rows])
  if (changes.changedTransactions.size > 0) {
    await tx.run(updateTransactions, [json(changes.changedTransactions.values())])
  }
  if (changes.wallets.size === 0 && changes.entries.length === 0) return
  await tx.run(writeChanges, [
    json(changes.wallets.values()),
    json(changes.newTransactions.values()),
    json(changes.entries),
    json(changes.alerts),
  ])
}

/**
 * The only way that a balance changes: locks these members' wallets, lets `decide` fill the
 * books, commits, and only then tells anyone. If `decide` throws, nothing is written.
 */
export async function commitBooks<Result>(
  { db, clock, vault, live }: Deps,
  memberIds: string[],
  decide: (books: Books) => Result | Promise<Result>,
): Promise<Result> {
  const { result, events } = await db.atomically(async (tx) => {
    const [locked, owners] = await Promise.all([
      tx.run<WalletRow>(lockWallets, [memberIds]),
      tx.run<Owner>(readOwners, [memberIds]),
    ])
    const books: Books = {
      now: clock.now(),
      vault,
      tx,
      locked: new Map(locked.map((wallet) => [wallet.userId, wallet])),
      owners: new Map(owners.map((owner) => [owner.id, owner])),
      changes: noChanges(),
    }
    const decided = await decide(books)
    await save(tx, books.changes)
    return { result: decided, events: books.changes.events }
  })
  live.publish(events)
  return result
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
