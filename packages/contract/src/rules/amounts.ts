/** In whole XOF. */
export const moneyLimits = {
  minAmount: 100,
  maxAmount: 500_000,
  maxDailyOutgoing: 1_000_000,
  maxBalance: 2_000_000,
} as const

const currency =
  /^(?:xof|f ?cfa|cfa|francs?|frs?|f) ?| ?(?:xof|f ?cfa|cfa|francs?(?: cfa)?|frs?|f)$/i
const wholeNumber = /^(?:\d{1,12}|[1-9]\d{0,2}([ ,.])\d{3}(?:\1\d{3}){0,2})$/

/** Reads an amount as people type or paste it. Anything that needs rounding or a guess is null. */
export function parseAmount(typed: string): number | null {
  const text = typed
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(currency, '')
  const [, whole = '', decimalMark] = /^(.*?)(?:([,.])00?)?$/.exec(text) ?? []
  // "2,500,00" uses one mark for both jobs, so it is a slip rather than zero decimals.
  if (decimalMark && whole.includes(decimalMark)) return null
  return wholeNumber.test(whole) ? Number(whole.replace(/\D/g, '')) : null
}

export function checkAmount(amount: number): 'amount_too_small' | 'amount_too_large' | null {
  if (amount < moneyLimits.minAmount) return 'amount_too_small'
  if (amount > moneyLimits.maxAmount) return 'amount_too_large'
  return null
}

/** Why this amount cannot leave a wallet, or null when it can. */
export function checkOutgoing(
  amount: number,
  wallet: { balance: number; owed: number; remainingToday: number },
): ReturnType<typeof checkAmount> | 'money_owed' | 'insufficient_balance' | 'daily_limit' {
  const sizeRefusal = checkAmount(amount)
  if (sizeRefusal) return sizeRefusal
  if (wallet.owed > 0) return 'money_owed'
  if (amount > wallet.balance) return 'insufficient_balance'
  if (amount > wallet.remainingToday) return 'daily_limit'
  return null
}

/** What a payment lacks, and the top-up that covers it. Null if that would not let the payment go. */
export function shortfallOf(
  amount: number,
  wallet: Parameters<typeof checkOutgoing>[1] & { room: number },
): { missing: number; topUp: number } | null {
  const missing = amount - wallet.balance
  const topUp = Math.max(missing, moneyLimits.minAmount)
  const wouldGo = topUp <= wallet.room && !checkOutgoing(amount, { ...wallet, balance: amount })
  return missing > 0 && wouldGo ? { missing, topUp } : null
}
