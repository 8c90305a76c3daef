import { defineStrings } from '../../i18n/strings'

export const transactionStrings = defineStrings('transaction', {
  receiptTitle: { en: 'Receipt', fr: 'Reçu' },
  deposit: { en: 'Top up', fr: 'Recharge' },
  withdrawal: { en: 'Withdrawal', fr: 'Retrait' },
  to: { en: 'To', fr: 'À' },
  from: { en: 'From', fr: 'De' },
  note: { en: 'Note', fr: 'Note' },
  fee: { en: 'Fee', fr: 'Frais' },
  date: { en: 'Date', fr: 'Date' },
  status: { en: 'Status', fr: 'Statut' },
  balanceAfter: { en: 'Balance after', fr: 'Solde après' },
  reference: { en: 'Reference', fr: 'Référence' },
  providerRef: { en: 'Operator’s reference', fr: 'Référence opérateur' },
  share: { en: 'Share the receipt', fr: 'Partager le reçu' },
  sendAgain: { en: 'Send again', fr: 'Envoyer à nouveau' },
  sendBack: { en: 'Send back', fr: 'Rembourser' },
  firstPayment: { en: 'First payment', fr: 'Paiement d’origine' },
  // Short enough in French to share a line on the narrowest phone.
  reportChip: { en: 'Report a problem', fr: 'Signaler' },
  report: { en: 'Report a problem', fr: 'Signaler un problème' },
  canLeave: {
    en: 'You can leave. We will tell you when it is done.',
    fr: 'Vous pouvez quitter. Nous vous préviendrons à la fin.',
  },
  toWallet: { en: 'Back to wallet', fr: 'Retour au portefeuille' },
  live: { en: 'Live', fr: 'En direct' },
  polling: { en: 'Checking every few seconds', fr: 'Vérification toutes les quelques secondes' },
  notLive: { en: 'Not live while offline', fr: 'Pas de suivi hors ligne' },
  checkedSeconds: { en: 'checked {count} s ago', fr: 'vérifié il y a {count} s' },
  checkedAt: { en: 'checked at {time}', fr: 'vérifié à {time}' },
  openPage: { en: 'Open the payment page', fr: 'Ouvrir la page de paiement' },
  openApp: { en: 'Open your operator’s app', fr: 'Ouvrir l’application de l’opérateur' },
  operatorCode: { en: 'Code from your operator', fr: 'Code de votre opérateur' },
  submitCode: { en: 'Confirm the top-up', fr: 'Confirmer la recharge' },
  underWay: { en: '{count} payments under way', fr: '{count} paiements en cours' },
})

export const disputeStrings = defineStrings('dispute', {
  question: { en: 'What went wrong?', fr: 'Quel est le problème ?' },
  wrong_recipient: { en: 'Wrong person', fr: 'Mauvais destinataire' },
  wrong_amount: { en: 'Wrong amount', fr: 'Mauvais montant' },
  not_received: { en: 'The money did not arrive', fr: 'L’argent n’est pas arrivé' },
  not_me: { en: 'I did not do this', fr: 'Ce n’était pas moi' },
  other: { en: 'Something else', fr: 'Autre chose' },
  message: { en: 'What happened? (optional)', fr: 'Que s’est-il passé ? (facultatif)' },
  submit: { en: 'Send to support', fr: 'Envoyer à l’assistance' },
})
