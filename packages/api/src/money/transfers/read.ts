import type { Direction } from '@snp/contract'
import { type Db, type TransactionRow, type TransferRow, transactions, transfers } from '@snp/db'
import { eq } from 'drizzle-orm'
import { found } from '../../platform/refusal'
import type { Vault } from '../../platform/vault'

/** A top-up or withdrawal: what its member sees, and where it stands with the provider. */
export interface Transfer {
  transaction: TransactionRow
  job: TransferRow
}

export async function readTransfer(db: Db, transactionId: string): Promise<Transfer> {
  const [transfer] = await db
    .select({ transaction: transactions, job: transfers })
    .from(transfers)
    .innerJoin(transactions, eq(transactions.id, transfers.transactionId))
    .where(eq(transfers.transactionId, transactionId))
  return found(transfer)
}

export function directionOf({ type }: Pick<TransactionRow, 'type'>): Direction {
  return type === 'deposit' ? 'collect' : 'payout'
}

export function memoOf(vault: Vault, { sealedMemo }: TransferRow): Record<string, string> {
  return sealedMemo ? JSON.parse(vault.open(sealedMemo)) : {}
}

export function aliasDigestOf(vault: Vault, providerId: string, alias: string): string {
  return vault.digest('callback-alias', `${providerId} ${alias}`)
}

export function isAccepted({ timeline }: TransactionRow): boolean {
  return timeline.some(({ step }) => step === 'accepted')
}
