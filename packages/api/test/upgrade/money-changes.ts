import { expect } from 'vitest'

function refunds(recorded, ids) {
  if (!recorded.pairId) return
  const isReturned = recorded.isRefunded && recorded.status === 'completed'
  const isRestored = [recorded.id, recorded.pairId].includes(ids.returnedThenRestored)
  // In the scene, only the two send-backs reach Awa with these amounts.
  const isReturn =
    recorded.type === 'receipt' &&
    recorded.userId === ids.awa &&
    [1_100, 1_200].includes(recorded.amount)
  if (isReturn) recorded.refundOfId = expect.any(String)
  if (isRestored) recorded.isRefunded = false
  else if (isReturned) recorded.timeline.push({ step: 'sent_back', amount: recorded.amount })
  recorded.version += Number(isReturn) + Number(isReturned || recorded.status === 'reversed')
}

function requests(recorded) {
  if (recorded.direction && recorded.note === 'Payée puis annulée') recorded.status = 'refunded'
  const status = { 2100: 'paid', 2200: 'refunded', 2300: 'declined', 2400: 'cancelled' }[
    recorded.amount
  ]
  if (recorded.event === 'request.received' && status) recorded.event += `.${status}`
}

/** Send-backs, and payments that came back, no longer count as payments to that person. */
function payees(recorded, ids) {
  if (recorded.timesPaid === 6 && recorded.id === ids.moussa) recorded.timesPaid = 4
  else if (recorded.timesPaid === 4 && recorded.id === ids.awa) {
    Object.assign(recorded, { timesPaid: 1, lastPaidAt: expect.any(String) })
  }
}

export const moneyChanges = [refunds, requests, payees]
