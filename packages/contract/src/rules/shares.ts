import { checkAmount, moneyLimits } from './amounts'

/** A bill, and who owes what of it. */
export interface Bill {
  amount: number
  /** What the member who asks bears herself. */
  ownShare: number
  shares: { payerId: string; amount: number }[]
}

/** Whole francs that add up to `amount`. The first parts take one more each where it does not divide. */
function divideEvenly(amount: number, count: number): number[] {
  const least = Math.floor(amount / count)
  return Array.from({ length: count }, (_, index) => least + Number(index < amount % count))
}

/** Spare francs go first to the member who asks: 10,000 among three is 3,334 for her and 3,333 each. */
export function shareEqually(amount: number, payerIds: string[], hasOwnShare: boolean): Bill {
  const parts = divideEvenly(amount, payerIds.length + Number(hasOwnShare))
  const [ownShare = 0, ...others] = hasOwnShare ? parts : [0, ...parts]
  const shares = payerIds.map((payerId, index) => ({ payerId, amount: others[index] ?? 0 }))
  return { amount, ownShare, shares }
}

/** What nobody has been given yet. Below zero, the shares pass the bill. */
export function unsharedOf({ amount, ownShare, shares }: Bill): number {
  return shares.reduce((left, share) => left - share.amount, amount - ownShare)
}

export interface BillProblem {
  code: NonNullable<ReturnType<typeof checkAmount>> | 'payer_repeated' | 'shares_do_not_add_up'
  payerId?: string
}

/** Why this bill cannot be asked for, or null when it can. Each share is paid as one send. */
export function checkBill(bill: Bill): BillProblem | null {
  const seen = new Set<string>()
  for (const { payerId, amount } of bill.shares) {
    const code = seen.has(payerId) ? 'payer_repeated' : checkAmount(amount)
    if (code) return { code, payerId }
    seen.add(payerId)
  }
  if (bill.ownShare > moneyLimits.maxAmount) return { code: 'amount_too_large' }
  return bill.ownShare < 0 || unsharedOf(bill) !== 0 ? { code: 'shares_do_not_add_up' } : null
}
