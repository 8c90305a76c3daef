import { chartDays, dayOf, type Transaction, walletRoutes } from '@snp/contract'
import { cancelledAttempts, transactions, type WalletRow, wallets } from '@snp/db'
import { eq, sql } from 'drizzle-orm'
import { day, secondsAfter } from '../core/clock'
import type { Api } from '../core/domain'
import { onlyPage } from '../core/paging'
import { found } from '../core/refusal'
import { readAttempts } from '../ledger/attempts'
import { toWallet } from '../ledger/views'
import { commitBooks } from '../ledger/write'
import { readHistory, readTransactions } from './history'

export function registerWallet({ deps, route }: Api): void {
  const { db, clock } = deps

  async function readWallet(userId: string): Promise<WalletRow> {
    const [wallet] = await db.select().from(wallets).where(eq(wallets.userId, userId))
    return found(wallet)
  }

  async function findByKey(userId: string, key: string): Promise<Transaction | null> {
    const [transaction] = await readTransactions(deps, userId, eq(transactions.attemptKey, key))
    return transaction ?? null
  }

  route(walletRoutes.wallet, async ({ caller }) =>
    toWallet(await readWallet(caller.id), clock.now()),
  )

  route(walletRoutes.spending, async ({ caller }) => {
    const { spentByDay } = await readWallet(caller.id)
    const now = clock.now()
    const days = Array.from({ length: chartDays }, (_, index) =>
      dayOf(secondsAfter(now, (index + 1 - chartDays) * day)),
    )
    return onlyPage(days.map((date) => ({ day: date, total: spentByDay[date] ?? 0 })))
  })

  route(walletRoutes.history, ({ caller, query }) => readHistory(deps, caller.id, query))

  route(walletRoutes.underWay, async ({ caller }) =>
    onlyPage(
      await readTransactions(
        deps,
        caller.id,
        sql`${transactions.status} in ('pending', 'processing')`,
      ),
    ),
  )

  route(walletRoutes.transaction, async ({ caller, params }) => {
    const [transaction] = await readTransactions(deps, caller.id, eq(transactions.id, params.id))
    return found(transaction)
  })

  route(walletRoutes.attempt, async ({ caller, params }) =>
    found(await findByKey(caller.id, params.key)),
  )

  route(walletRoutes.cancelAttempt, async ({ caller: { id: userId }, params: { key } }) => {
    // Under the wallet's lock, a request with this key has either paid already or never will.
    await commitBooks(deps, [userId], async (books) => {
      const known = await readAttempts(books, [{ userId, key }])
      if (known.size === 0)
        await books.tx.insert(cancelledAttempts).values({ userId, attemptKey: key })
    })
    return { transaction: await findByKey(userId, key) }
  })
}
