import type { AlertCatalog } from './definition'

const request = { kind: 'txn', path: 'requests/{id}' } as const

/** When a request closes, the alert that asked its payer becomes `request.received.<status>`. */
export const requestAlerts = {
  'request.received': {
    ...request,
    en: '{name} asks you for {amount} XOF',
    fr: '{name} vous demande {amount} F CFA',
  },
  'request.reminded': {
    ...request,
    en: 'Reminder: {name} asks you for {amount} XOF',
    fr: 'Rappel : {name} vous demande {amount} F CFA',
  },
  'request.received.paid': {
    ...request,
    en: '{name} asked you for {amount} XOF, and you paid',
    fr: '{name} vous a demandé {amount} F CFA, et vous avez payé',
  },
  'request.received.refunded': {
    ...request,
    en: '{name} asked you for {amount} XOF. Your payment came back',
    fr: '{name} vous a demandé {amount} F CFA. Votre paiement vous est revenu',
  },
  'request.received.declined': {
    ...request,
    en: '{name} asked you for {amount} XOF, and you declined',
    fr: '{name} vous a demandé {amount} F CFA, et vous avez refusé',
  },
  'request.received.cancelled': {
    ...request,
    en: '{name} cancelled a request for {amount} XOF',
    fr: '{name} a annulé sa demande de {amount} F CFA',
  },
  'request.received.expired': {
    ...request,
    en: 'A request from {name} for {amount} XOF has expired',
    fr: 'La demande de {amount} F CFA de {name} a expiré',
  },
  'request.declined': {
    ...request,
    en: '{name} declined your request for {amount} XOF',
    fr: '{name} a refusé votre demande de {amount} F CFA',
  },
} satisfies AlertCatalog
