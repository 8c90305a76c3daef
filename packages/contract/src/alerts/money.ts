import type { AlertCatalog } from './definition'

const receipt = { kind: 'txn', path: 'transactions/{id}' } as const

/** Named after outcomes: `alertOf` says which one a change raises. */
export const moneyAlerts = {
  'send.completed': {
    ...receipt,
    en: 'You sent {amount} XOF to {name}',
    fr: 'Vous avez envoyé {amount} F CFA à {name}',
  },
  'send.pending': {
    ...receipt,
    en: 'The {amount} XOF you sent to a number is waiting to be accepted',
    fr: 'Les {amount} F CFA envoyés à un numéro attendent d’être acceptés',
  },
  'send.accepted': {
    ...receipt,
    en: '{name} accepted your {amount} XOF',
    fr: '{name} a accepté vos {amount} F CFA',
  },
  'send.cancelled': {
    ...receipt,
    en: 'You cancelled a payment. {amount} XOF is back in your wallet',
    fr: 'Vous avez annulé un envoi. {amount} F CFA sont de retour dans votre portefeuille',
  },
  'send.declined': {
    ...receipt,
    en: 'Your payment was declined. {amount} XOF is back in your wallet',
    fr: 'Votre envoi a été refusé. {amount} F CFA sont de retour dans votre portefeuille',
  },
  'send.expired': {
    ...receipt,
    en: 'Nobody accepted your payment. {amount} XOF is back in your wallet',
    fr: 'Personne n’a accepté votre envoi. {amount} F CFA sont de retour dans votre portefeuille',
  },
  'send.reversed': {
    ...receipt,
    en: 'The {amount} XOF you sent to {name} is back in your wallet',
    fr: 'Les {amount} F CFA envoyés à {name} sont de retour dans votre portefeuille',
  },
  'send.partlyReversed': {
    ...receipt,
    en: 'Support returned {amount} XOF of what you sent to {name}',
    fr: 'L’assistance vous a retourné {amount} F CFA de votre envoi à {name}',
  },
  'send.return': {
    ...receipt,
    en: 'You sent {amount} XOF back to {name}',
    fr: 'Vous avez remboursé {amount} F CFA à {name}',
  },
  'send.returnReversed': {
    ...receipt,
    en: 'The {amount} XOF you sent back to {name} is in your wallet again',
    fr: 'Les {amount} F CFA remboursés à {name} sont de retour dans votre portefeuille',
  },
  'receipt.completed': {
    ...receipt,
    en: '{name} sent you {amount} XOF',
    fr: '{name} vous a envoyé {amount} F CFA',
  },
  'receipt.reversed': {
    ...receipt,
    en: 'Support returned {amount} XOF to {name}',
    fr: 'L’assistance a retourné {amount} F CFA à {name}',
  },
  'receipt.partlyReversed': {
    ...receipt,
    en: 'Support returned {amount} XOF of a payment to {name}',
    fr: 'L’assistance a retourné à {name} {amount} F CFA d’un paiement',
  },
  'receipt.return': {
    ...receipt,
    en: '{name} sent back your {amount} XOF',
    fr: '{name} vous a remboursé {amount} F CFA',
  },
  'receipt.returnReversed': {
    ...receipt,
    en: 'Support reversed the {amount} XOF that {name} sent back to you',
    fr: 'L’assistance a annulé le remboursement de {amount} F CFA de {name}',
  },
  'deposit.pending': {
    ...receipt,
    en: 'Your top-up of {amount} XOF has started',
    fr: 'Votre recharge de {amount} F CFA est en cours',
  },
  'deposit.completed': {
    ...receipt,
    en: '{amount} XOF was added to your wallet',
    fr: '{amount} F CFA ont été ajoutés à votre portefeuille',
  },
  'deposit.failed': {
    ...receipt,
    en: 'Your top-up of {amount} XOF did not go through',
    fr: 'Votre recharge de {amount} F CFA n’a pas abouti',
  },
  'deposit.unpaid': {
    ...receipt,
    en: 'Your operator never paid your top-up of {amount} XOF. It comes out of your balance, and you owe any rest',
    fr: 'Votre opérateur n’a jamais payé votre recharge de {amount} F CFA. Elle est reprise sur votre solde, et tout reste est dû',
  },
  'withdrawal.processing': {
    ...receipt,
    en: 'Your withdrawal of {amount} XOF is on its way',
    fr: 'Votre retrait de {amount} F CFA est en cours',
  },
  'withdrawal.completed': {
    ...receipt,
    en: 'Your withdrawal of {amount} XOF has arrived',
    fr: 'Votre retrait de {amount} F CFA est arrivé',
  },
  'withdrawal.reversed': {
    ...receipt,
    en: 'Your withdrawal failed. {amount} XOF is back in your wallet',
    fr: 'Votre retrait a échoué. {amount} F CFA sont de retour dans votre portefeuille',
  },
  'withdrawal.paidTwice': {
    ...receipt,
    en: 'Your withdrawal of {amount} XOF was paid after all. Its refund comes out of your balance, and you owe any rest',
    fr: 'Votre retrait de {amount} F CFA a finalement été versé. Son remboursement est repris sur votre solde, et tout reste est dû',
  },
  'payout.processing': {
    ...receipt,
    en: 'The {amount} XOF you sent to a mobile money account is on its way',
    fr: 'Les {amount} F CFA envoyés sur un compte mobile money sont en route',
  },
  'payout.completed': {
    ...receipt,
    en: 'The {amount} XOF you sent to a mobile money account has arrived',
    fr: 'Les {amount} F CFA envoyés sur un compte mobile money sont arrivés',
  },
  'payout.reversed': {
    ...receipt,
    en: 'Your payment to a mobile money account failed. {amount} XOF is back in your wallet',
    fr: 'Votre envoi sur un compte mobile money a échoué. {amount} F CFA sont de retour dans votre portefeuille',
  },
  'payout.paidTwice': {
    ...receipt,
    en: 'Your payment of {amount} XOF arrived after all. Its refund comes out of your balance, and you owe any rest',
    fr: 'Votre envoi de {amount} F CFA a finalement été versé. Son remboursement est repris sur votre solde, et tout reste est dû',
  },
  'recovery.completed': {
    ...receipt,
    en: '{amount} XOF was taken from your balance to repay what you owed',
    fr: '{amount} F CFA ont été repris sur votre solde pour régler votre dette',
  },
  'recovery.reversed': {
    ...receipt,
    en: 'A repayment of {amount} XOF was undone',
    fr: 'Une reprise de {amount} F CFA a été annulée',
  },
  'debt.reopened': {
    ...receipt,
    en: 'A payment that repaid your debt was reversed. You owe {amount} XOF',
    fr: 'Un paiement qui réglait votre dette a été annulé. Vous devez {amount} F CFA',
  },
  'debt.cleared': {
    ...receipt,
    en: 'You owe nothing more for the transfer of {amount} XOF',
    fr: 'Vous ne devez plus rien pour l’opération de {amount} F CFA',
  },
} satisfies AlertCatalog
