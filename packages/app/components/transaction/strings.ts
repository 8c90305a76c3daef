import { defineStrings } from '../../i18n/strings'

export const transactionStrings = defineStrings('transaction', {
  receiptTitle: { en: 'Receipt', fr: 'Reçu' },
  deposit: { en: 'Top up', fr: 'Recharge' },
  withdrawal: { en: 'Withdrawal', fr: 'Retrait' },
  pending: { en: 'Pending', fr: 'En attente' },
  processing: { en: 'Processing', fr: 'En cours' },
  completed: { en: 'Completed', fr: 'Terminé' },
  failed: { en: 'Failed', fr: 'Échec' },
  reversed: { en: 'Reversed', fr: 'Annulé' },
  sentBack: { en: 'Sent back', fr: 'Remboursé' },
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
  operatorCode: { en: 'Code from your operator', fr: 'Code de votre opérateur' },
  submitCode: { en: 'Confirm the top-up', fr: 'Confirmer la recharge' },
  underWay: { en: '{count} payments under way', fr: '{count} paiements en cours' },
})

/** For each situation: a headline, and a `Help` line on where the money is and what comes next. */
export const situationStrings = defineStrings('situation', {
  'send.completed': { en: '{name} has it', fr: '{name} l’a reçu' },
  'send.completedHelp': { en: 'Sent with no fee', fr: 'Envoyé sans frais' },
  'send.reversed': { en: 'Payment reversed', fr: 'Paiement annulé' },
  'send.reversedHelp': {
    en: 'Support reversed it. The money is back in your wallet.',
    fr: 'L’assistance l’a annulé. L’argent est de retour dans votre portefeuille.',
  },
  'receipt.completed': { en: 'From {name}', fr: 'De {name}' },
  'receipt.completedHelp': { en: 'Added to your balance', fr: 'Ajouté à votre solde' },
  'receipt.reversed': { en: 'Payment reversed', fr: 'Paiement annulé' },
  'receipt.reversedHelp': {
    en: 'Support returned the money to {name}.',
    fr: 'L’assistance a retourné l’argent à {name}.',
  },
  approve: { en: 'Approve on your phone', fr: 'Validez sur votre téléphone' },
  approveHelp: {
    en: 'Look for a request on {name}. Nothing is taken until you approve it.',
    fr: 'Une demande arrive sur {name}. Rien n’est prélevé sans votre accord.',
  },
  page: { en: 'Finish on the payment page', fr: 'Terminez sur la page de paiement' },
  pageHelp: {
    en: 'Confirm there to top up from {name}.',
    fr: 'Confirmez-y la recharge depuis {name}.',
  },
  code: { en: 'Enter your operator’s code', fr: 'Saisissez le code de votre opérateur' },
  codeHelp: {
    en: 'Get a payment code from your operator’s menu on {name}.',
    fr: 'Obtenez un code de paiement dans le menu de votre opérateur, sur {name}.',
  },
  'deposit.pending': { en: 'Waiting for the operator', fr: 'En attente de l’opérateur' },
  'deposit.pendingHelp': {
    en: 'It will be added as soon as {name} confirms.',
    fr: 'Le montant sera ajouté dès la confirmation de {name}.',
  },
  'deposit.completed': { en: 'Top-up complete', fr: 'Recharge effectuée' },
  'deposit.completedHelp': { en: 'From {name}', fr: 'Depuis {name}' },
  'deposit.failed': { en: 'Top-up failed', fr: 'La recharge a échoué' },
  'deposit.failedHelp': {
    en: 'Nothing was added to your wallet. If {name} was charged, report a problem.',
    fr: 'Rien n’a été ajouté à votre portefeuille. Si {name} a été débité, signalez un problème.',
  },
  'withdrawal.processing': { en: 'On its way', fr: 'En route' },
  'withdrawal.processingHelp': {
    en: 'It has left your wallet for {name}. If the operator refuses it, it comes back.',
    fr: 'L’argent a quitté votre portefeuille pour {name}. Si l’opérateur le refuse, il revient.',
  },
  stuck: { en: 'Taking longer than usual', fr: 'Plus long que d’habitude' },
  stuckHelp: {
    en: 'The operator has not answered yet. We keep asking, and support can see it. Do not send it again.',
    fr: 'L’opérateur n’a pas encore répondu. Nous continuons de vérifier, et l’assistance le voit. Ne le refaites pas.',
  },
  'withdrawal.completed': { en: 'Withdrawal complete', fr: 'Retrait effectué' },
  'withdrawal.completedHelp': { en: '{name} has it', fr: 'Arrivé sur {name}' },
  'withdrawal.reversed': { en: 'Withdrawal reversed', fr: 'Retrait annulé' },
  'withdrawal.reversedHelp': {
    en: 'The money is back in your wallet.',
    fr: 'L’argent est de retour dans votre portefeuille.',
  },
})

export const stepStrings = defineStrings('step', {
  requested: { en: 'Requested', fr: 'Demandé' },
  debited: { en: 'Left your wallet', fr: 'Débité de votre portefeuille' },
  senderDebited: { en: 'Left their wallet', fr: 'Débité de son portefeuille' },
  submitted: { en: 'Sent to {name}', fr: 'Transmis à {name}' },
  accepted: { en: '{name} received it', fr: 'Reçu par {name}' },
  awaitingMember: { en: 'Waiting for your approval', fr: 'En attente de votre accord' },
  awaitingOperator: { en: 'Waiting for {name}', fr: 'En attente de {name}' },
  credited: { en: 'Added to your balance', fr: 'Ajouté à votre solde' },
  delivered: { en: 'Delivered', fr: 'Versé' },
  failed: { en: 'Failed', fr: 'Échec' },
  returned: { en: 'Returned to your wallet', fr: 'Retourné à votre portefeuille' },
  returnedToSender: { en: 'Returned to the sender', fr: 'Retourné à l’expéditeur' },
})

/** Why it failed, and what to do about it. */
export const failureStrings = defineStrings('failure', {
  declined: {
    en: 'It was declined. Check with your operator or bank, then try again.',
    fr: 'L’opération a été refusée. Vérifiez auprès de votre opérateur ou banque, puis réessayez.',
  },
  expired: {
    en: 'It was not confirmed in time. If the operator confirms late, we still credit you.',
    fr: 'Elle n’a pas été confirmée à temps. Si l’opérateur confirme plus tard, vous serez crédité.',
  },
  low_funds: {
    en: 'There was not enough money in that account. Try a smaller amount.',
    fr: 'Le solde de ce compte était insuffisant. Essayez un montant plus petit.',
  },
  operator_limit: {
    en: 'That account has reached its operator’s limit. Try less, or another method.',
    fr: 'Ce compte a atteint le plafond de l’opérateur. Essayez moins, ou un autre moyen.',
  },
  account_unavailable: {
    en: 'That account is closed or blocked. Use another method.',
    fr: 'Ce compte est fermé ou bloqué. Utilisez un autre moyen.',
  },
  wrong_code: {
    en: 'The code was wrong or too old. Get a new one and try again.',
    fr: 'Le code était incorrect ou périmé. Obtenez-en un nouveau et réessayez.',
  },
  provider_error: {
    en: 'The operator could not do it. Try again later.',
    fr: 'L’opérateur n’a pas pu l’effectuer. Réessayez plus tard.',
  },
  support_decision: {
    en: 'Support closed it after checking.',
    fr: 'L’assistance l’a clôturée après vérification.',
  },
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
  open: {
    en: 'Problem reported. Support is looking into it.',
    fr: 'Problème signalé. L’assistance l’examine.',
  },
  resolved: {
    en: 'Support has resolved your report.',
    fr: 'L’assistance a résolu votre signalement.',
  },
  dismissed: {
    en: 'Support checked your report and made no change.',
    fr: 'L’assistance a examiné votre signalement, sans rien modifier.',
  },
})
