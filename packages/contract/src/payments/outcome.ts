import type { Transaction } from '../transaction'
import { findRule, refundableOf, type TransactionState } from '../transaction-states'

/** What a stored row and a reply have in common, so that the server can ask too. */
export type PaymentFacts = Pick<
  Transaction,
  | 'type'
  | 'status'
  | 'amount'
  | 'refundOfId'
  | 'reversedAmount'
  | 'returnedAmount'
  | 'debt'
  | 'failureReason'
>

type Half = 'send' | 'receipt'
type Refund = 'partlyReversed' | 'returned' | 'partlyReturned' | 'return' | 'returnReversed'

/** Why a held send came back. It is that send's `failureReason`, and a step of its timeline. */
const heldEndings = ['cancelled', 'declined', 'expired'] as const
export type HeldEnding = (typeof heldEndings)[number]

/** Where the money is. It refines `type.status` with all that happened to a payment afterwards. */
export type Outcome =
  | TransactionState
  | `${Half}.${Refund}`
  | `send.${HeldEnding}`
  | 'deposit.unpaid'
  | 'withdrawal.paidTwice'
  | 'unknown'

function refundOf(half: PaymentFacts): Refund | null {
  if (half.returnedAmount > 0) return refundableOf(half) > 0 ? 'partlyReturned' : 'returned'
  if (half.status === 'reversed') return half.refundOfId ? 'returnReversed' : null
  if (half.reversedAmount > 0) return 'partlyReversed'
  return half.refundOfId ? 'return' : null
}

export function isHalfOfSend(type: string): type is Half {
  return type === 'send' || type === 'receipt'
}

export function outcomeOf(facts: PaymentFacts): Outcome {
  const { type, status, debt } = facts
  if (!findRule(facts)) return 'unknown'
  if (debt) return type === 'deposit' ? 'deposit.unpaid' : 'withdrawal.paidTwice'
  const ending = type === 'send' && heldEndings.find((each) => each === facts.failureReason)
  if (ending) return `send.${ending}`
  return `${type}.${(isHalfOfSend(type) && refundOf(facts)) || status}` as Outcome
}

/** A returned payment has no event of its own, since the send-back raises the alert. */
export type PaymentEvent =
  | Exclude<Outcome, `${Half}.${'returned' | 'partlyReturned'}` | 'unknown'>
  | 'send.accepted'
  | `payout.${'processing' | 'completed' | 'reversed' | 'paidTwice'}`
  | 'debt.reopened'
  | 'debt.cleared'

/** The alert that a new or changed transaction raises, if it raises one. */
export function alertOf(
  before: PaymentFacts | null,
  after: PaymentFacts,
  isToNumber = false,
): { event: PaymentEvent; amount: number } | null {
  const { type, status, amount, debt } = after
  const reversed = after.reversedAmount - (before?.reversedAmount ?? 0)
  if (isHalfOfSend(type) && reversed > 0 && reversed < amount) {
    return { event: `${type}.partlyReversed`, amount: reversed }
  }
  if (type === 'send' && before?.status === 'pending' && status === 'completed') {
    return { event: 'send.accepted', amount }
  }
  if (before?.status !== status || (debt && !before.debt)) {
    const outcome = outcomeOf(after)
    const event = isToNumber ? outcome.replace('withdrawal.', 'payout.') : outcome
    return { event: event as PaymentEvent, amount }
  }
  if (!before.debt) return null
  if (!debt || debt.writtenOff > before.debt.writtenOff) return { event: 'debt.cleared', amount }
  return debt.owed > before.debt.owed ? { event: 'debt.reopened', amount: debt.owed } : null
}
