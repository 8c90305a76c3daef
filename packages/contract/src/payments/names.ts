import { nameOf } from '../alerts/routes'
import type { Language, Wording } from '../core/language'
import { lookUp } from '../core/look-up'
import { methodNames, type Transaction } from '../transaction'
import { isOutgoing, type TransactionType } from '../transaction-states'

const typeNames: Record<TransactionType, Wording> = {
  deposit: { en: 'Top-up', fr: 'Recharge' },
  send: { en: 'Sent', fr: 'Envoi' },
  receipt: { en: 'Received', fr: 'Réception' },
  withdrawal: { en: 'Withdrawal', fr: 'Retrait' },
  recovery: { en: 'Taken back', fr: 'Reprise' },
}

const returnNames: Partial<Record<TransactionType, Wording>> = {
  send: { en: 'Sent back', fr: 'Remboursement envoyé' },
  receipt: { en: 'Sent back to you', fr: 'Remboursement reçu' },
}

const plainName = { en: 'Transaction', fr: 'Opération' }

export function typeNameOf({
  type,
  refundOfId,
}: Pick<Transaction, 'type' | 'refundOfId'>): Wording {
  return (refundOfId && lookUp(returnNames, type)) || (lookUp(typeNames, type) ?? plainName)
}

export function operatorNameOf(kind: string, language: Language): string {
  return (lookUp<Wording>(methodNames, kind) ?? { en: 'Account', fr: 'Compte' })[language]
}

export function labelOfMethod(
  method: { kind: string; lastDigits: string },
  language: Language,
): string {
  return `${operatorNameOf(method.kind, language)} ··${method.lastDigits}`
}

/** The person or the method on the other side. */
export function partyOf(transaction: Transaction, language: Language): string {
  const { method, counterparty, counterpartyUserId } = transaction
  if (method) return labelOfMethod(method, language)
  return counterpartyUserId ? nameOf(counterparty, language) : typeNameOf(transaction)[language]
}

const lineStatuses = {
  debited: { en: 'Debited', fr: 'Débité' },
  credited: { en: 'Credited', fr: 'Crédité' },
  reversed: { en: 'Reversed', fr: 'Annulé' },
}

/** Names one change of balance, in words that stay true whatever becomes of its transaction. */
export function lineKindOf(
  transaction: Transaction,
  delta: number,
): Record<'type' | 'status', Wording> {
  const isReversal =
    Object.hasOwn(typeNames, transaction.type) && isOutgoing(transaction) === delta > 0
  const plain = delta > 0 ? lineStatuses.credited : lineStatuses.debited
  return { type: typeNameOf(transaction), status: isReversal ? lineStatuses.reversed : plain }
}
