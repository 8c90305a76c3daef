// The rules of money, restated from the product's documentation. It imports nothing on purpose.
// Each `try` function gives the refusal that it expects, or applies the payment and gives its record.

export const day = 86_400
const dayOf = (seconds: number) => Math.floor(seconds / day)

export function newMember(id: string, balance: number) {
  const pin = { wrongPins: 0, lockedUntil: 0 }
  return { id, balance, ...pin, out: new Map(), underWay: new Set(), debts: [], recoveries: [] }
}

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0)

export const owedBy = (member) => sum(member.debts.map(({ debt }) => debt.owed))

export const reservedOf = (member) => sum([...member.underWay].map(({ amount }) => amount))
export const roomOf = (member) => 2_000_000 - member.balance - reservedOf(member)
export const outOn = (member, time: number) => member.out.get(dayOf(time)) ?? 0

function payOut(member, amount: number, madeAt: number) {
  member.balance -= amount
  member.out.set(dayOf(madeAt), outOn(member, madeAt) + amount)
}

/** Repays the oldest debts first, from money that `source` just brought or else from the balance. */
function collect(member, source = null, atMost = member.balance) {
  let left = Math.min(atMost, member.balance)
  for (const transfer of member.debts) {
    const amount = Math.min(left, transfer.debt.owed)
    if (amount === 0) continue
    left -= amount
    member.balance -= amount
    transfer.debt.owed -= amount
    transfer.debt.recovered += amount
    member.recoveries.push({ transfer, source, amount, stands: true })
  }
}

/** Puts some recoveries back in the wallet, and so on their debts. Gives their amounts. */
function undoRecoveries(member, isWanted) {
  const undone = member.recoveries.filter((each) => each.stands && isWanted(each))
  for (const recovery of undone) {
    recovery.stands = false
    member.balance += recovery.amount
    recovery.transfer.debt.owed += recovery.amount
    recovery.transfer.debt.recovered -= recovery.amount
  }
  return undone.map(({ amount }) => amount)
}

function collectEach(member, amounts: number[]) {
  for (const amount of amounts) collect(member, null, amount)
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
  if (owedBy(member) > 0) return 'money_owed'
  if (amount > member.balance) return 'insufficient_balance'
  if (outOn(member, now) + amount > 1_000_000) return 'daily_limit'
}

export function trySend(from, to, amount: number, isPinRight: boolean, now: number) {
  const refusal = outgoingRefusal(from, amount, isPinRight, now)
  if (refusal) return refusal
  if (from === to || amount > roomOf(to)) return 'recipient_unavailable'
  payOut(from, amount, now)
  to.balance += amount
  const send = { type: 'send', from, to, amount, madeAt: now, reversed: 0, returned: 0 }
  collect(to, send, amount)
  return send
}

export function tryHold(from, to, amount: number, isPinRight: boolean, now: number) {
  const refusal = outgoingRefusal(from, amount, isPinRight, now)
  if (refusal) return refusal
  if (from === to) return 'recipient_unavailable'
  if (heldBy(from).length >= 50) return 'too_many_held'
  payOut(from, amount, now)
  const held = { type: 'held', from, to, amount, madeAt: now, reversed: 0, returned: 0 }
  from.underWay.add(held)
  return held
}

export const heldBy = (member) => [...member.underWay].filter(({ type }) => type === 'held')
export const isOverdue = (held, now: number) => now >= held.madeAt + 7 * day
const isProved = (member, now: number) => now < member.provedAt + 30 * day

/** Once accepted, it is a send like any other. */
export function tryAccept(held, now: number) {
  const { from, to, amount } = held
  if (held.type === 'send') return held
  if (!from.underWay.has(held) || isOverdue(held, now)) return 'claim_closed'
  if (!isProved(to, now)) return 'number_unproved'
  if (owedBy(from) > 0) return 'claim_on_hold'
  if (amount > roomOf(to)) return 'claim_over_cap'
  from.underWay.delete(held)
  to.balance += amount
  collect(to, held, amount)
  return Object.assign(held, { type: 'send' })
}

/** Also what the expiry does. */
export function tryCancel(held) {
  if (held.type === 'send') return 'already_accepted'
  if (held.from.underWay.delete(held)) payOut(held.from, -held.amount, held.madeAt)
  collect(held.from)
  return held
}

export function tryDecline(held, now: number) {
  return held.from.underWay.has(held) && !isProved(held.to, now)
    ? 'number_unproved'
    : tryCancel(held)
}

export const refundableOf = (send) => send.amount - send.reversed - send.returned

export function trySendBack(send, now: number) {
  if (send.first) return 'return_not_returnable'
  if (send.returned > 0 || refundableOf(send) === 0) return 'already_refunded'
  const refund = trySend(send.to, send.from, refundableOf(send), true, now)
  if (typeof refund === 'string') return refund
  send.returned = refund.amount
  return Object.assign(refund, { first: send })
}

export function tryReverse(send) {
  const { from, to } = send
  if (refundableOf(send) === 0) return 'already_refunded'
  const isFromIt = ({ source }) => source === send
  const repaid = sum(
    to.recoveries.filter((each) => each.stands && isFromIt(each)).map(({ amount }) => amount),
  )
  const amount = Math.min(refundableOf(send), to.balance + repaid)
  if (amount === 0) return 'reversal_not_covered'
  if (roomOf(from) < amount) return 'reversal_not_receivable'
  const reopened = amount > to.balance ? undoRecoveries(to, isFromIt) : []
  to.balance -= amount
  payOut(from, -amount, send.madeAt)
  send.reversed += amount
  if (send.first) send.first.returned -= amount
  collectEach(to, reopened)
  collect(from)
  return { isPartial: refundableOf(send) > 0, hasReopened: reopened.length > 0 }
}

function start(member, type: string, status: string, amount: number, now: number) {
  const transfer = {
    member,
    type,
    status,
    amount,
    madeAt: now,
    verdict: null,
    closedAt: null,
    debt: null,
  }
  member.underWay.add(transfer)
  return transfer
}

export function tryTopUp(member, amount: number, now: number) {
  const refusal = sizeRefusal(amount)
  if (refusal) return refusal
  if (amount > roomOf(member)) return 'balance_limit'
  const pending = [...member.underWay].filter(
    ({ type, madeAt }) => type === 'deposit' && now < madeAt + 900,
  )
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
  collect(member)
}

export function trySettleByHand(transfer, isPaid: boolean, now: number) {
  if (!isUnderWay(transfer)) return 'already_settled'
  end(transfer, isPaid)
  return Object.assign(transfer, { closedAt: now, isByHand: true })
}

function owe(transfer) {
  const { member, amount } = transfer
  transfer.debt = { owed: amount, recovered: 0, writtenOff: 0 }
  member.debts = [...member.debts, transfer].sort((one, other) => one.serial - other.serial)
  collect(member)
}

/** The provider paid after all, so the top-up was never owed. */
function dropDebt(transfer) {
  const { member } = transfer
  const returned = undoRecoveries(member, (recovery) => recovery.transfer === transfer)
  member.debts = member.debts.filter((other) => other !== transfer)
  transfer.debt = null
  collectEach(member, returned)
}

export function tryPardon(transfer, givesBack: boolean) {
  const { member, debt } = transfer
  if (!(givesBack ? debt.recovered : debt.owed)) return 'action_unavailable'
  const returned = undoRecoveries(member, (recovery) => givesBack && recovery.transfer === transfer)
  Object.assign(debt, { owed: 0, writtenOff: debt.writtenOff + debt.owed })
  collectEach(member, returned)
  return transfer
}

/** The server heard from the provider: a true and final `verdict`, or nothing of use. */
export function hear(transfer, verdict: string | null, now: number) {
  if (verdict && verdict !== transfer.verdict && transfer.verdict !== 'succeeded') {
    transfer.verdict = verdict
    const isPaid = verdict === 'succeeded'
    const isContradicted = isPaid !== (transfer.status === 'completed')
    const isInHerFavour = isPaid === (transfer.type === 'withdrawal')
    if (isUnderWay(transfer)) end(transfer, isPaid)
    else if (transfer.debt) dropDebt(transfer)
    else if (isContradicted && isInHerFavour) owe(transfer)
    else if (isContradicted) end(transfer, isPaid)
  }
  if (transfer.status === 'pending' && now >= transfer.madeAt + day) {
    end(transfer, false)
    transfer.closedAt = now
  }
}

/** The longest that the server may leave the provider unasked, or null when it may stop. */
export function patienceFor(transfer, now: number) {
  if (isUnderWay(transfer)) return now - transfer.madeAt < 300 ? 10 : 300
  const isWatched = !transfer.verdict && transfer.askedAt && now < transfer.closedAt + 30 * day
  return isWatched ? day : null
}
