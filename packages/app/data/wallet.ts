import { dayOf, type RouteReply, type Wallet, walletRoutes } from '@snp/contract'
import { call } from '../services/http'
import { useConnection } from '../stores/connection'
import { syncClock, useHasPassed } from '../stores/server'
import { type Loading, type ReadOptions, useRead } from './core/reads'
import { type Row, tableNamed, useStored } from './core/tables'

export const walletKey = ['wallet']
export const spendingKey = ['spending']

const dayMs = 86_400_000
const midnightPollMs = 2_000

const ownId = 'own'
const wallets = tableNamed<Row & Wallet>('wallets')

export function acceptWallet(wallet: Wallet): string {
  wallets.accept({ ...wallet, id: ownId })
  return ownId
}

export function isWalletOlderThan(time: string): boolean {
  return (wallets.get(ownId)?.updatedAt ?? time) < time
}

export async function readWallet(): Promise<string> {
  const wallet = await call(walletRoutes.wallet)
  syncClock(wallet.asOf)
  return acceptWallet(wallet)
}

export function useWallet({ freshMs }: Pick<ReadOptions, 'freshMs'> = {}): Loading<Wallet> {
  const read = useRead({ key: walletKey, read: readWallet, freshMs })
  return { ...read, data: useStored(() => wallets.get(ownId)) }
}

/** The daily limit starts again at midnight UTC, and no frame says so. */
export function useWalletAtMidnight(): void {
  const asOf = useStored(() => wallets.get(ownId)?.asOf)
  const hasDayEnded = useHasPassed(asOf ? Date.parse(dayOf(new Date(asOf))) + dayMs : null)
  const isEnabled = useConnection(({ isLive }) => isLive) && hasDayEnded
  // It asks until the answer is of the new day, since the phone's clock can be a moment ahead.
  useRead({ key: walletKey, read: readWallet, isEnabled, freshMs: 0, pollMs: midnightPollMs })
}

export function useSpending(): Loading<RouteReply<typeof walletRoutes.spending>> {
  return useRead({ key: spendingKey, read: () => call(walletRoutes.spending) })
}
