import { type RouteReply, type Wallet, walletRoutes } from '@snp/contract'
import { call } from '../services/http'
import { syncClock } from '../stores/server'
import { type Loading, type ReadOptions, useRead } from './core/reads'
import { type Row, tableNamed, useStored } from './core/tables'

export const walletKey = ['wallet']
export const spendingKey = ['spending']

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

export function useSpending(): Loading<RouteReply<typeof walletRoutes.spending>> {
  return useRead({ key: spendingKey, read: () => call(walletRoutes.spending) })
}
