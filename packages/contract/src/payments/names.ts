import { nameOf } from '../alerts/routes'
import { type Language, say, type Wording } from '../core/language'
import { lookUp } from '../core/look-up'
import { formatPhone } from '../rules/phones'
import { methodNames, type PaidNumber, type Transaction } from '../transaction'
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

const unnamedOperator = { en: 'your provider', fr: 'votre prestataire' }

/** Fills in a wording that may name the `{operator}` of a method, even as its first word. */
export function sayOf(
  { method }: Transaction,
  wording: Wording,
  language: Language,
  values: Record<string, unknown>,
): string {
  const named = method && method.kind !== 'card' && lookUp<Wording>(methodNames, method.kind)
  const text = say(wording, language, { ...values, operator: (named || unnamedOperator)[language] })
  const isFirst = wording[language].startsWith('{operator}')
  return isFirst ? text.charAt(0).toUpperCase() + text.slice(1) : text
}

/** What a label shows of a number. With two digits, a member's own numbers often end alike. */
export function endingOf(msisdn: string): string {
  return msisdn.slice(-4)
}

/** "MTN MoMo ··4207" */
export function labelOfMethod(
  method: { kind: string; lastDigits: string },
  language: Language,
): string {
  const name = lookUp<Wording>(methodNames, method.kind) ?? { en: 'Account', fr: 'Compte' }
  return method.lastDigits ? `${name[language]} ··${method.lastDigits}` : name[language]
}

/** The number that was paid, or its holder. It stays the same when someone accepts the payment. */
export function labelOfNumber({ phone, holderName }: PaidNumber): string {
  return holderName ?? formatPhone(phone)
}

/** The person, the number or the method on the other side. */
export function partyOf(transaction: Transaction, language: Language): string {
  const { method, counterparty, counterpartyUserId, toNumber } = transaction
  if (toNumber && !counterpartyUserId) return labelOfNumber(toNumber)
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
