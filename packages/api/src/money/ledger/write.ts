import { allMoney } from '@snp/contract/support'
import {
  alerts,
  arrayAt,
  bulk,
  type Db,
  ledgerEntries,
  type Statement,
  transactions,
  type WalletRow,
  type Write,
  wallets,
} from '@snp/db'
import { inCommit } from '../../platform/commit'
import { type Deps, onPool } from '../../platform/deps'
import { isRefusal, keepRefusal, type Refusal } from '../../platform/refusal'
import { rememberSealed } from '../../platform/vault'
import { type Books, type Changes, noChanges, type Owner } from './books'
import { collectDebts } from './debts'

const walletRows = bulk(wallets)
const transactionRows = bulk(transactions)
const entryRows = bulk(ledgerEntries)
const alertRows = bulk(alerts)

/** In sorted order, so that two writers never wait for each other in a circle. */
const lockWallets: Statement = {
  name: 'lock_wallets',
  text: `select ${walletRows.fields} from wallets where user_id = any(${arrayAt(1, 'uuid')})
         order by user_id for no key update`,
}

/**
 * A separate statement from the lock, so that it sees what the lock's last holder committed. It
 * also reads the pause of all money, which then costs no extra query and is never stale.
 */
const readOwners: Statement = {
  name: 'read_owners',
  text: `select id, handle, display_name as "displayName", avatar_key as "avatarKey", version,
           status, language, exists (select from pauses where scope = '${allMoney}') as "isPaused"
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

const savepoint: Statement = { name: 'savepoint_books', text: 'savepoint books' }
const rollBack: Statement = { name: 'roll_back_books', text: 'rollback to savepoint books' }
/**
 * Released before the write, since PostgreSQL is slower to update a locked row from inside a
 * savepoint.
 */
const release: Statement = { name: 'release_books', text: 'release savepoint books' }

/** Forgets all that was decided, except what `keepIfRefused` was given. */
function undo(books: Books): void {
  books.changes = noChanges()
  books.events.length = 0
  books.lastWrites.splice(0, books.lastWrites.length, [rollBack, []])
  for (const change of books.lasting) change(books)
}

/**
 * The only way that a balance changes: locks these members' wallets, lets `decide` fill the books,
 * collects what is owed, commits, and only then tells anyone. A refusal undoes everything except
 * what was to be kept, such as the count of wrong PINs, and a fault undoes all. The statements of
 * `readFacts` go out right behind the lock's, so they run under it with no round trip of their own.
 */
export async function writeBooks<Result, Facts = undefined>(
  deps: Deps,
  memberIds: string[],
  decide: (books: Books, facts: Facts) => Result | Promise<Result>,
  readFacts?: (tx: Db) => Promise<Facts>,
): Promise<Result> {
  const outcome = await inCommit(onPool(deps, 'payments'), async (commit) => {
    const { tx, vault, events, lastWrites } = commit
    const [locked, owners, , facts] = await Promise.all([
      tx.run<WalletRow>(lockWallets, [memberIds]),
      tx.run<Owner & Pick<Books, 'isPaused'>>(readOwners, [memberIds]),
      tx.run(savepoint, []),
      readFacts?.(tx),
    ])
    const books: Books = {
      tx,
      events,
      lastWrites,
      // Read under the locks, so that a wallet's entries are in the order of their times.
      now: deps.clock.now(),
      vault: rememberSealed(vault),
      locked: new Map(locked.map((wallet) => [wallet.userId, wallet])),
      owners: new Map(owners.map((owner) => [owner.id, owner])),
      isPaused: owners[0]?.isPaused ?? false,
      changes: noChanges(),
      legs: null,
      lasting: [],
    }
    let decided: Result | Refusal
    try {
      decided = await decide(books, facts as Facts)
      await collectDebts(books)
    } catch (error) {
      decided = keepRefusal(error)
      undo(books)
    }
    lastWrites.push([release, []], ...writesOf(books.changes))
    return decided
  })
  if (isRefusal(outcome)) throw outcome
  return outcome
}
