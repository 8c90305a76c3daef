import type { TransactionState } from '../transaction-states'
import type { AlertCatalog } from './definition'

const receipt = { kind: 'txn', path: 'transactions/{id}' } as const

/** Named `type.status`: every change of status tells the owner. */
export const moneyAlerts = {
  'send.completed': {
    ...receipt,
    en: 'You sent {amount} XOF to {name}',
    fr: 'Vous avez envoyé {amount} XOF à {name}',
  },
  'send.reversed': {
    ...receipt,
    en: 'The {amount} XOF you sent to {name} is back in your wallet',
    fr: 'Les {amount} XOF envoyés à {name} sont de retour dans votre portefeuille',
  },
  'receipt.completed': {
    ...receipt,
    en: '{name} sent you {amount} XOF',
    fr: '{name} vous a envoyé {amount} XOF',
  },
  'receipt.reversed': {
    ...receipt,
    en: 'Support returned {amount} XOF to {name}',
    fr: 'L’assistance a retourné {amount} XOF à {name}',
  },
  'deposit.pending': {
    ...receipt,
    en: 'Your top-up of {amount} XOF has started',
    fr: 'Votre recharge de {amount} XOF est en cours',
  },
  'deposit.completed': {
    ...receipt,
    en: '{amount} XOF was added to your wallet',
    fr: '{amount} XOF ont été ajoutés à votre portefeuille',
  },
  'deposit.failed': {
    ...receipt,
    en: 'Your top-up of {amount} XOF did not go through',
    fr: 'Votre recharge de {amount} XOF n’a pas abouti',
  },
  'withdrawal.processing': {
    ...receipt,
    en: 'Your withdrawal of {amount} XOF is on its way',
    fr: 'Votre retrait de {amount} XOF est en cours',
  },
  'withdrawal.completed': {
    ...receipt,
    en: 'Your withdrawal of {amount} XOF has arrived',
    fr: 'Votre retrait de {amount} XOF est arrivé',
  },
  'withdrawal.reversed': {
    ...receipt,
    en: 'Your withdrawal failed. {amount} XOF is back in your wallet',
    fr: 'Votre retrait a échoué. {amount} XOF sont de retour dans votre portefeuille',
  },
} satisfies Record<TransactionState, AlertCatalog[string]>
