import { defineStrings } from '../../i18n/strings'

export const requestStrings = defineStrings('requests', {
  requests: { en: 'Requests', fr: 'Demandes' },
  request: { en: 'Request', fr: 'Demande' },
  new: { en: 'Request money', fr: 'Demander de l’argent' },
  from: { en: 'Request from', fr: 'Demander à' },
  send: { en: 'Send request', fr: 'Envoyer la demande' },
  noFriends: { en: 'No friends to ask yet', fr: 'Pas encore d’ami à qui demander' },
  none: { en: 'No requests yet', fr: 'Aucune demande pour l’instant' },
  noneHelp: {
    en: 'Ask a friend for an amount, and they pay it with their PIN.',
    fr: 'Demandez un montant à un ami : il le paie avec son code PIN.',
  },
  incoming: { en: 'Asks you to pay', fr: 'À payer' },
  outgoing: { en: 'Waiting for their answer', fr: 'En attente de sa réponse' },
  'paid.incoming': { en: 'You paid it', fr: 'Vous l’avez payée' },
  'paid.outgoing': { en: 'Paid to you', fr: 'Vous a été payée' },
  declined: { en: 'Declined', fr: 'Refusée' },
  refunded: { en: 'Paid, then returned', fr: 'Payée, puis remboursée' },
  partlyRefunded: {
    en: 'Paid, then {amount} XOF returned',
    fr: 'Payée, puis {amount} XOF remboursés',
  },
  notOpen: { en: 'No longer open', fr: 'N’est plus en attente' },
  tooLate: {
    en: 'Too late: this request had already ended.',
    fr: 'Trop tard : cette demande était déjà close.',
  },
  unconfirmed: {
    en: 'No answer came, so it may have been made. Send it again: it will not be asked twice.',
    fr: 'Sans réponse, elle a peut-être été faite. Renvoyez-la : elle ne partira pas deux fois.',
  },
  alreadyMade: {
    en: 'Your request had already been made, as you first typed it.',
    fr: 'Votre demande avait déjà été faite, telle que saisie au départ.',
  },
  cancelled: { en: 'Cancelled', fr: 'Annulée' },
  expired: { en: 'Expired', fr: 'Expirée' },
  note: { en: 'Note', fr: 'Note' },
  made: { en: 'Requested', fr: 'Demandée le' },
  expires: { en: 'Expires', fr: 'Expire le' },
  pay: { en: 'Review and pay', fr: 'Vérifier et payer' },
  receipt: { en: 'See the receipt', fr: 'Voir le reçu' },
  decline: { en: 'Decline', fr: 'Refuser' },
  declineBody: {
    en: '{name} will be told that you declined. No money moves.',
    fr: '{name} saura que vous avez refusé. Aucun argent ne bouge.',
  },
  cancel: { en: 'Cancel request', fr: 'Annuler la demande' },
  cancelBody: {
    en: '{name} will no longer be able to pay this request.',
    fr: '{name} ne pourra plus payer cette demande.',
  },
})
