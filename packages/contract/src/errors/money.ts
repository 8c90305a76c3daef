import { formatNumber, type Wording } from '../core/language'
import { moneyLimits } from '../rules/amounts'
import type { ErrorCatalog } from './definition'

function xof(amount: number): Wording {
  return { en: `${formatNumber(amount, 'en')} XOF`, fr: `${formatNumber(amount, 'fr')} XOF` }
}

const min = xof(moneyLimits.minAmount)
const max = xof(moneyLimits.maxAmount)
const daily = xof(moneyLimits.maxDailyOutgoing)
const cap = xof(moneyLimits.maxBalance)

export const moneyErrors = {
  amount_too_small: { status: 422, en: `Minimum ${min.en}`, fr: `Minimum ${min.fr}` },
  amount_too_large: { status: 422, en: `Maximum ${max.en}`, fr: `Maximum ${max.fr}` },
  insufficient_balance: { status: 422, en: 'Insufficient balance', fr: 'Solde insuffisant' },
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
} satisfies ErrorCatalog
