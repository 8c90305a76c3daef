import type { PaidNumber } from '@snp/contract'
import type { TransactionRow } from '@snp/db'
import type { Vault } from '../../platform/vault'

export function sealPaidNumber(vault: Vault, paid: PaidNumber): string {
  return vault.seal(JSON.stringify(paid))
}

export function paidNumberOf(
  vault: Vault,
  { sealedPayee }: Pick<TransactionRow, 'sealedPayee'>,
): PaidNumber | null {
  return sealedPayee ? JSON.parse(vault.open(sealedPayee)) : null
}
