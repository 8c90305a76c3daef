import { defineStrings } from '../../i18n/strings'

export const sendStrings = defineStrings('send', {
  sendTo: { en: 'Send to', fr: 'Envoyer à' },
  review: { en: 'Review', fr: 'Vérification' },
  search: { en: 'Name or @handle', fr: 'Nom ou @pseudo' },
  contacts: { en: 'Contacts', fr: 'Contacts' },
  others: { en: 'Other members', fr: 'Autres membres' },
  scan: { en: 'Scan a pay code', fr: 'Scanner un code' },
  noContacts: { en: 'Who do you want to pay?', fr: 'Qui voulez-vous payer ?' },
  noContactsHelp: {
    en: 'Search by name or handle. People you pay or follow will be listed here.',
    fr: 'Cherchez par nom ou pseudo. Les personnes que vous payez ou suivez apparaîtront ici.',
  },
  nobody: { en: 'Nobody has that name or handle', fr: 'Personne ne porte ce nom ou ce pseudo' },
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
  requestClosed: { en: 'There is nothing for you to pay.', fr: 'Vous n’avez rien à payer.' },
  leftToday: { en: 'Daily limit left', fr: 'Plafond du jour restant' },
  confirm: { en: 'Send {amount} XOF', fr: 'Envoyer {amount} XOF' },
  sending: { en: '{amount} XOF to {name}', fr: '{amount} XOF à {name}' },
  repeatTitle: { en: 'Send it again?', fr: 'Envoyer à nouveau ?' },
  repeatBody: {
    en: 'You sent {amount} XOF to {name} less than two minutes ago.',
    fr: 'Vous avez envoyé {amount} XOF à {name} il y a moins de deux minutes.',
  },
  repeatAction: { en: 'Yes, send again', fr: 'Oui, envoyer à nouveau' },
})
