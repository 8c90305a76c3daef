import { chartDays, dayOf, type Transaction, walletRoutes } from '@snp/contract'
import { transactions, type WalletRow, wallets } from '@snp/db'
import { eq } from 'drizzle-orm'
import { day, secondsAfter } from '../../platform/clock'
import type { Api } from '../../platform/domain'
import { onlyPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import { closeAttempt } from '../ledger/cancel'
import { hasStateWhere } from '../ledger/read'
import { toWallet } from '../ledger/views'
import { readHistory, readTransactions } from './history'
import { sendStatement } from './statement'
import { readTotals } from './totals'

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

  route(walletRoutes.totals, ({ caller, query }) => readTotals(deps, caller.id, query))

  route(walletRoutes.statement, async (call) => sendStatement(deps, call.caller.id, call))

  route(walletRoutes.underWay, async ({ caller }) =>
    onlyPage(
      await readTransactions(
        deps,
        caller.id,
        hasStateWhere(({ awaits }) => awaits !== undefined),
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
    await closeAttempt(deps, { userId, key })
    return { transaction: await findByKey(userId, key) }
  })
}
