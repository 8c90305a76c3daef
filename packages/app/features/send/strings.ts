import { defineStrings } from '../../i18n/strings'

export const sendStrings = defineStrings('send', {
  sendTo: { en: 'Send to', fr: 'Envoyer à' },
  review: { en: 'Review', fr: 'Vérification' },
  search: { en: 'Number, name or @handle', fr: 'Numéro, nom, @pseudo' },
  contacts: { en: 'Contacts', fr: 'Contacts' },
  others: { en: 'Other members', fr: 'Autres membres' },
  scan: { en: 'Scan a pay code', fr: 'Scanner un code' },
  noContacts: { en: 'Who do you want to pay?', fr: 'Qui voulez-vous payer ?' },
  noContactsHelp: {
    en: 'Type any phone number, or a member’s name or handle. People you pay or follow will be listed here.',
    fr: 'Saisissez un numéro de téléphone, ou le nom ou le pseudo d’un membre. Les personnes que vous payez ou suivez apparaîtront ici.',
  },
  nobody: { en: 'Nobody has that name or handle', fr: 'Personne ne porte ce nom ou ce pseudo' },
  tryNumber: {
    en: 'You can pay their phone number instead.',
    fr: 'Vous pouvez payer son numéro de téléphone.',
  },
  openBook: { en: 'Choose from your address book', fr: 'Choisir dans votre répertoire' },
  recentNumbers: { en: 'Recent numbers', fr: 'Numéros récents' },
  book: { en: 'Address book', fr: 'Répertoire' },
  emptyBook: {
    en: 'Your address book has no numbers.',
    fr: 'Votre répertoire ne contient aucun numéro.',
  },
  moreInBook: {
    en: 'Type a name to see the others.',
    fr: 'Saisissez un nom pour voir les autres.',
  },
  noMobile: {
    en: 'No mobile number in an XOF country',
    fr: 'Aucun numéro mobile de la zone UEMOA',
  },
  renumbered: {
    en: 'Converted from an old 8-digit number. Check it.',
    fr: 'Converti d’un ancien numéro à 8 chiffres. Vérifiez-le.',
  },
  checkDigits: { en: 'Check every digit', fr: 'Vérifiez chaque chiffre' },
  heldTerms: {
    en: 'Whoever has this number can accept the money. Until then you can cancel. If nobody accepts, it comes back on {date}.',
    fr: 'La personne qui a ce numéro peut accepter l’argent. D’ici là, vous pouvez annuler. Sans réponse, il vous revient le {date}.',
  },
  asPayout: { en: 'Pay into {operator} instead', fr: 'Verser plutôt sur {operator}' },
  asHeld: {
    en: 'Let them accept it in the app instead',
    fr: 'Faire plutôt accepter dans l’application',
  },
  holderIs: { en: '{operator} account of', fr: 'Compte {operator} de' },
  noHolder: {
    en: '{operator} gave no name for this account.',
    fr: '{operator} n’a donné aucun nom pour ce compte.',
  },
  payoutTerms: {
    en: 'Check the name. The money goes straight to this account, and cannot be cancelled.',
    fr: 'Vérifiez le nom. L’argent va directement sur ce compte, sans annulation possible.',
  },
  noNote: { en: 'Your note is not sent with it.', fr: 'Votre note n’est pas transmise.' },
  ownCode: {
    en: 'You cannot send money to yourself',
    fr: 'Vous ne pouvez pas vous envoyer de l’argent',
  },
  firstPayment: {
    en: 'You have never paid @{handle}. Check the name and handle: a payment cannot be undone.',
    fr: 'Vous n’avez jamais payé @{handle}. Vérifiez le nom et le pseudo : un paiement ne s’annule pas.',
  },
  returning: {
    en: 'This sends back the payment that you received from {name}.',
    fr: 'Cet envoi rembourse le paiement reçu de {name}.',
  },
  notReturnable: {
    en: 'There is nothing here that can be sent back.',
    fr: 'Il n’y a ici rien à rembourser.',
  },
  offerEnded: {
    en: 'This post is no longer available. Nothing was paid.',
    fr: 'Cette publication n’est plus disponible. Rien n’a été payé.',
  },
  requestClosed: { en: 'There is nothing for you to pay.', fr: 'Vous n’avez rien à payer.' },
  leftToday: { en: 'Daily limit left', fr: 'Plafond du jour restant' },
  confirm: { en: 'Send {amount} XOF', fr: 'Envoyer {amount} F CFA' },
  sending: { en: '{amount} XOF to {name}', fr: '{amount} F CFA à {name}' },
  repeatTitle: { en: 'Send it again?', fr: 'Envoyer à nouveau ?' },
  repeatBody: {
    en: 'You sent {amount} XOF to {name} less than two minutes ago.',
    fr: 'Vous avez envoyé {amount} F CFA à {name} il y a moins de deux minutes.',
  },
  repeatAction: { en: 'Yes, send again', fr: 'Oui, envoyer à nouveau' },
})
