import type { Wording } from '@snp/contract'

export const memberSentences = {
  accounts: { en: 'Accounts', fr: 'Comptes' },
  accountsHelp: {
    en: 'Members who asked for help, and account actions that wait for a second operator.',
    fr: 'Les membres qui ont demandé de l’aide, et les actions sur un compte qui attendent un second opérateur.',
  },
  searchFor: {
    en: 'Number, handle, receipt or operator’s reference',
    fr: 'Numéro, pseudo, reçu ou référence de l’opérateur',
  },
  searchHelp: {
    en: 'Only whole matches are shown, and each search is logged.',
    fr: 'Seules les correspondances exactes s’affichent, et chaque recherche est inscrite au journal.',
  },
  nothingFound: { en: 'Nothing matches.', fr: 'Aucun résultat.' },
  balance: { en: 'Balance', fr: 'Solde' },
  number: { en: 'Number', fr: 'Numéro' },
  endsIn: { en: 'Ends in {lastDigits}', fr: 'Se termine par {lastDigits}' },
  noNumber: { en: 'None', fr: 'Aucun' },
  joined: { en: 'Joined', fr: 'Inscription' },
  pin: { en: 'PIN', fr: 'Code PIN' },
  memberResets: {
    en: 'A new one, asked for by code, takes effect on {time}',
    fr: 'Un nouveau, demandé par SMS, prend effet le {time}',
  },
  supportResets: {
    en: 'Reset by support. The new one takes effect on {time}',
    fr: 'Réinitialisé par l’assistance. Le nouveau prend effet le {time}',
  },
  voided_by_support: {
    en: 'Reset by support. The member has not chosen a new one yet',
    fr: 'Réinitialisé par l’assistance. Le membre n’en a pas encore choisi un nouveau',
  },
  tries_used_up: {
    en: 'New devices have used up their ten tries',
    fr: 'Les nouveaux appareils ont épuisé leurs dix essais',
  },
  resetByCode: { en: 'Reset by code', fr: 'Réinitialisation par SMS' },
  needsSupport: { en: 'Refused: it takes support', fr: 'Refusée : il faut l’assistance' },
  numberChange: { en: 'Change of number', fr: 'Changement de numéro' },
  movesTo: {
    en: 'To one that ends in {lastDigits}, on {time}',
    fr: 'Vers un numéro qui se termine par {lastDigits}, le {time}',
  },
  fromConfirmed: {
    en: 'From a device that had given the PIN',
    fr: 'D’un appareil ayant donné le PIN',
  },
  fromUnconfirmed: {
    en: 'From a device with only an SMS code',
    fr: 'D’un appareil avec un simple code SMS',
  },
  closed: { en: 'Closed', fr: 'Close' },
  devices: { en: 'Devices', fr: 'Appareils' },
  device: { en: 'Device', fr: 'Appareil' },
  signedIn: { en: 'Signed in', fr: 'Connexion' },
  lastUsed: { en: 'Last used', fr: 'Dernière utilisation' },
  gavePin: { en: 'Gave the PIN', fr: 'A donné le PIN' },
  yes: { en: 'Yes', fr: 'Oui' },
  no: { en: 'No', fr: 'Non' },
  history: { en: 'History', fr: 'Historique' },
  noHistory: { en: 'No transactions.', fr: 'Aucune transaction.' },
  exportStatement: { en: 'Export the statement', fr: 'Exporter le relevé' },
  shownAs: { en: 'Shown as', fr: 'Affiché comme' },
  newNumber: {
    en: 'New number, with its country code, for a change of number',
    fr: 'Nouveau numéro, avec son indicatif, pour un changement de numéro',
  },
  checkIdentity: {
    en: 'Check who is asking before you hand an account over. If a thief has the SIM card, change the number before you reset the PIN.',
    fr: 'Vérifiez qui le demande avant de remettre un compte. Si un voleur a la carte SIM, changez le numéro avant de réinitialiser le PIN.',
  },
  reset_pin: {
    en: 'void the PIN, and let the number’s holder choose a new one',
    fr: 'annuler le PIN, et laisser le titulaire du numéro en choisir un autre',
  },
  change_number: { en: 'move the account to {phone}', fr: 'transférer le compte vers {phone}' },
  theNewNumber: { en: 'the new number', fr: 'le nouveau numéro' },
  detach_number: {
    en: 'detach the number, so that its new holder can sign up',
    fr: 'retirer le numéro, pour que son nouveau titulaire puisse s’inscrire',
  },
  unseal: {
    en: 'show both operators the number and payout accounts for a day',
    fr: 'montrer aux deux opérateurs le numéro et les comptes de retrait pendant un jour',
  },
  unsealed: { en: 'Before the deletion', fr: 'Avant la suppression' },
  payoutAccounts: { en: 'Payout accounts', fr: 'Comptes de retrait' },
} satisfies Record<string, Wording>
