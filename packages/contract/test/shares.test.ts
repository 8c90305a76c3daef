import fc from 'fast-check'
import { expect, it } from 'vitest'
import { checkBill, maxSplitPayers, moneyLimits, shareEqually } from '../src'

it('makes equal shares in whole francs that add up to the bill and differ by one at most', () => {
  const amounts = fc.oneof(fc.nat(3_000), fc.nat(moneyLimits.maxAmount))
  const counts = fc.integer({ min: 1, max: maxSplitPayers })
  fc.assert(
    fc.property(amounts, counts, fc.boolean(), (amount, count, hasOwnShare) => {
      const payerIds = Array.from({ length: count }, (_, index) => `payer ${index}`)
      const bill = shareEqually(amount, payerIds, hasOwnShare)
      const asked = bill.shares.map((share) => share.amount)
      const parts = hasOwnShare ? [bill.ownShare, ...asked] : asked

      expect(parts.every(Number.isInteger)).toBe(true)
      expect(parts.reduce((sum, part) => sum + part)).toBe(amount)
      expect(Math.max(...parts) - Math.min(...parts)).toBeLessThanOrEqual(1)
      expect(bill.ownShare).toBe(hasOwnShare ? Math.max(...parts) : 0)
      expect(checkBill(bill)?.code).toBe(
        amount < 100 * parts.length ? 'amount_too_small' : undefined,
      )
    }),
    { seed: 18, numRuns: 1_000 },
  )
})
