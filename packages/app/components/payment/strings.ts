import { defineStrings } from '../../i18n/strings'

export const paymentStrings = defineStrings('payment', {
  amount: { en: 'Amount', fr: 'Montant' },
  addNote: { en: 'Add a note', fr: 'Ajouter une note' },
  noFee: { en: 'Fee 0', fr: 'Frais : 0' },
  balance: { en: 'Balance {amount} XOF', fr: 'Solde : {amount} F CFA' },
  range: { en: 'From {min} to {max} XOF', fr: 'De {min} à {max} F CFA' },
  leftToday: {
    en: '{amount} XOF left of today’s limit',
    fr: 'Plafond du jour restant : {amount} F CFA',
  },
  heldUntil: {
    en: 'Your PIN or number is changing. Money can leave your wallet again on {time}.',
    fr: 'Votre code PIN ou votre numéro change. Les sorties d’argent reprendront le {time}.',
  },
  readAs: { en: 'That is {amount} XOF', fr: 'Soit {amount} F CFA' },
  locked: { en: 'Your PIN is locked', fr: 'Votre code PIN est bloqué' },
  inDebt: { en: 'Repay what you owe first', fr: 'Réglez d’abord votre dette' },
  topUp: { en: 'Top up', fr: 'Recharger' },
  notSaved: {
    en: 'This phone could not save the payment, so nothing was sent. Free some space and try again.',
    fr: 'Ce téléphone n’a pas pu enregistrer le paiement : rien n’a été envoyé. Libérez de l’espace et réessayez.',
  },
  title: { en: 'Payment', fr: 'Paiement' },
  checking: { en: 'Checking your payment', fr: 'Vérification de votre paiement' },
  checkingHelp: {
    en: 'The answer did not reach this phone, so we are asking what happened. You will not be charged twice.',
    fr: 'La réponse n’est pas arrivée sur ce téléphone : nous vérifions ce qui s’est passé. Vous ne paierez pas deux fois.',
  },
  notReceived: { en: 'We have not received this payment', fr: 'Nous n’avons pas reçu ce paiement' },
  notReceivedHelp: {
    en: 'No money has moved so far. Try again safely, or cancel so that it can never go through.',
    fr: 'Aucun argent n’a bougé pour l’instant. Réessayez sans risque, ou annulez pour qu’il ne parte jamais.',
  },
  cancelPayment: { en: 'Cancel payment', fr: 'Annuler le paiement' },
  cancelled: { en: 'Cancelled. No money moved.', fr: 'Annulé. Aucun argent n’a bougé.' },
  tooLate: {
    en: 'Too late to cancel: we had already received this payment.',
    fr: 'Trop tard pour annuler : nous avions déjà reçu ce paiement.',
  },
  wasRefused: { en: 'Refused. No money moved.', fr: 'Refusé. Aucun argent n’a bougé.' },
  refused: {
    en: '{amount} XOF · {name}: no money moved. {reason}',
    fr: '{amount} F CFA · {name} : aucun argent n’a bougé. {reason}',
  },
  unresolved: {
    en: 'An earlier payment is still being checked. Settle it first, so that you do not pay twice.',
    fr: 'Un paiement précédent est en cours de vérification. Voyez d’abord où il en est, pour ne pas payer deux fois.',
  },
  seeIt: { en: 'See that payment', fr: 'Voir ce paiement' },
})
