import { formatNumber, type Wording } from '../core/language'
import { moneyLimits } from '../rules/amounts'
import type { ErrorCatalog } from './definition'

function xof(amount: number): Wording {
  return { en: `${formatNumber(amount, 'en')} XOF`, fr: `${formatNumber(amount, 'fr')} F CFA` }
}

const min = xof(moneyLimits.minAmount)
const max = xof(moneyLimits.maxAmount)
const daily = xof(moneyLimits.maxDailyOutgoing)
const cap = xof(moneyLimits.maxBalance)

export const moneyErrors = {
  // The specification fixes this sentence, which reads the same in French.
  amount_too_small: { status: 422, en: `Minimum ${min.en}`, fr: `Minimum ${min.en}` },
  amount_too_large: { status: 422, en: `Maximum ${max.en}`, fr: `Maximum ${max.fr}` },
  insufficient_balance: { status: 422, en: 'Insufficient balance', fr: 'Solde insuffisant' },
  money_owed: {
    status: 422,
    en: 'You still owe money that you were paid twice. Top up to repay it first.',
    fr: 'Vous devez encore une somme reçue en double. Rechargez d’abord pour la rembourser.',
  },
  daily_limit: {
    status: 422,
    en: `This would pass your daily limit of ${daily.en}.`,
    fr: `Cela dépasserait votre plafond quotidien de ${daily.fr}.`,
  },
  balance_limit: {
    status: 422,
    en: `A wallet holds at most ${cap.en}, counting transfers under way.`,
    fr: `Un portefeuille contient au plus ${cap.fr}, opérations en cours comprises.`,
  },
  recipient_unavailable: {
    status: 422,
    en: 'This person cannot receive this amount.',
    fr: 'Cette personne ne peut pas recevoir ce montant.',
  },
  idempotency_key_reused: {
    status: 422,
    en: 'This key was already used for a different payment.',
    fr: 'Cette clé a déjà servi pour un autre paiement.',
  },
  attempt_cancelled: {
    status: 422,
    en: 'This payment was cancelled. No money moved.',
    fr: 'Ce paiement a été annulé. Aucun argent n’a bougé.',
  },
  already_refunded: {
    status: 422,
    en: 'This payment has already been returned.',
    fr: 'Ce paiement a déjà été remboursé.',
  },
  refund_changed: {
    status: 422,
    en: 'Support has reversed part of this payment. {amount} XOF is left to send back.',
    fr: 'L’assistance a annulé une partie de ce paiement. Il reste {amount} F CFA à rembourser.',
  },
  return_not_returnable: {
    status: 422,
    en: 'This money was sent back to you, so it cannot be sent back again. Send a new payment.',
    fr: 'Cet argent vous a été remboursé : il ne se rembourse pas à son tour. Faites un nouvel envoi.',
  },
} satisfies ErrorCatalog
