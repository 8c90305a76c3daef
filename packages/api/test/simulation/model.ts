// The rules of money, restated from the product's documentation. It imports nothing on purpose.
// Each `try` function gives the refusal that it expects, or applies the payment and gives its record.

export const day = 86_400
const dayOf = (seconds: number) => Math.floor(seconds / day)

export function newMember(id: string, balance: number) {
  return { id, balance, wrongPins: 0, lockedUntil: 0, out: new Map(), underWay: new Set() }
}

export const reservedOf = (member) =>
  [...member.underWay].reduce((sum, { amount }) => sum + amount, 0)
export const roomOf = (member) => 2_000_000 - member.balance - reservedOf(member)
export const outOn = (member, time: number) => member.out.get(dayOf(time)) ?? 0

function payOut(member, amount: number, madeAt: number) {
  member.balance -= amount
  member.out.set(dayOf(madeAt), outOn(member, madeAt) + amount)
}

function sizeRefusal(amount: number) {
  if (amount < 100) return 'amount_too_small'
  if (amount > 500_000) return 'amount_too_large'
}

function pinRefusal(member, isPinRight: boolean, now: number) {
  if (now < member.lockedUntil) return 'pin_locked'
  member.wrongPins = isPinRight ? 0 : member.wrongPins + 1
  if (member.wrongPins < 5) return isPinRight ? undefined : 'wrong_pin'
  Object.assign(member, { wrongPins: 0, lockedUntil: now + 1_800 })
  return 'pin_locked'
}

function outgoingRefusal(member, amount: number, isPinRight: boolean, now: number) {
  const refusal = sizeRefusal(amount) ?? pinRefusal(member, isPinRight, now)
  if (refusal) return refusal
  if (amount > member.balance) return 'insufficient_balance'
  if (outOn(member, now) + amount > 1_000_000) return 'daily_limit'
}

export function trySend(from, to, amount: number, isPinRight: boolean, now: number) {
  const refusal = outgoingRefusal(from, amount, isPinRight, now)
  if (refusal) return refusal
  if (from === to || amount > roomOf(to)) return 'recipient_unavailable'
  payOut(from, amount, now)
  to.balance += amount
  return { type: 'send', from, to, amount, madeAt: now, isRefunded: false }
}

export function trySendBack(send, now: number) {
  if (send.isRefunded) return 'already_refunded'
  const refund = trySend(send.to, send.from, send.amount, true, now)
  send.isRefunded = typeof refund !== 'string'
  return refund
}

export function tryReverse(send) {
  if (send.isRefunded) return 'already_refunded'
  if (send.to.balance < send.amount) return 'reversal_not_covered'
  if (roomOf(send.from) < send.amount) return 'reversal_not_receivable'
  send.to.balance -= send.amount
  payOut(send.from, -send.amount, send.madeAt)
  send.isRefunded = true
  return send
}

function start(member, type: string, status: string, amount: number, now: number) {
  const transfer = { member, type, status, amount, madeAt: now, verdict: null, closedAt: null }
  member.underWay.add(transfer)
  return transfer
}

export function tryTopUp(member, amount: number, now: number) {
  const refusal = sizeRefusal(amount)
  if (refusal) return refusal
  if (amount > roomOf(member)) return 'balance_limit'
  const pending = [...member.underWay].filter(({ type }) => type === 'deposit')
  if (pending.length >= 3) return 'too_many_pending'
  return start(member, 'deposit', 'pending', amount, now)
}

export function tryWithdraw(member, amount: number, isPinRight: boolean, now: number) {
  const refusal = outgoingRefusal(member, amount, isPinRight, now)
  if (refusal) return refusal
  payOut(member, amount, now)
  return start(member, 'withdrawal', 'processing', amount, now)
}

export const isUnderWay = (transfer) => transfer.member.underWay.has(transfer)

function end(transfer, isPaid: boolean) {
  const { member, type, amount, madeAt } = transfer
  member.underWay.delete(transfer)
  if (type === 'deposit' && isPaid) member.balance += amount
  if (type === 'withdrawal' && !isPaid) payOut(member, -amount, madeAt)
  transfer.status = isPaid ? 'completed' : { deposit: 'failed', withdrawal: 'reversed' }[type]
}

export function trySettleByHand(transfer, isPaid: boolean, now: number) {
  if (!isUnderWay(transfer)) return 'already_settled'
  end(transfer, isPaid)
  return Object.assign(transfer, { closedAt: now, isByHand: true })
}

/** The server heard from the provider: a true and final `verdict`, or nothing of use. */
export function hear(transfer, verdict: string | null, now: number) {
  if (verdict && !transfer.verdict) {
    transfer.verdict = verdict
    const isPaid = verdict === 'succeeded'
    if (isUnderWay(transfer) || (isPaid && !transfer.isByHand)) end(transfer, isPaid)
  }
  if (transfer.status === 'pending' && now >= transfer.madeAt + day) {
    end(transfer, false)
    transfer.closedAt = now
  }
}

/** What the transfer adds to the suspense account. */
export function suspenseOf({ verdict, status, type, amount }) {
  const inward = type === 'deposit' ? amount : -amount
  if (verdict === 'succeeded' && status !== 'completed') return inward
  return verdict === 'failed' && status === 'completed' ? -inward : 0
}

/** The longest that the server may leave the provider unasked, or null when it may stop. */
export function patienceFor(transfer, now: number) {
  if (isUnderWay(transfer)) return now - transfer.madeAt < 300 ? 10 : 300
  const isWatched = !transfer.verdict && transfer.askedAt && now < transfer.closedAt + 30 * day
  return isWatched ? day : null
}
