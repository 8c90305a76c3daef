import { defineStrings } from '../../i18n/strings'

export const methodStrings = defineStrings('methods', {
  title: { en: 'Linked methods', fr: 'Moyens de paiement' },
  linked: { en: 'Linked', fr: 'Associés' },
  add: { en: 'Add', fr: 'Ajouter' },
  addNumber: { en: 'Link mobile money', fr: 'Associer un compte mobile money' },
  addCard: { en: 'Link a bank card', fr: 'Associer une carte bancaire' },
  empty: { en: 'No linked method yet', fr: 'Aucun moyen de paiement' },
  emptyHelp: {
    en: 'Link one to top up and withdraw.',
    fr: 'Associez-en un pour recharger et retirer.',
  },
  'none.canTopUp': {
    en: 'None of your methods is available now',
    fr: 'Aucun de vos moyens n’est disponible',
  },
  'none.canPayOut': {
    en: 'None of your methods takes withdrawals',
    fr: 'Aucun de vos moyens n’accepte les retraits',
  },
  linkAnother: { en: 'Link another one below.', fr: 'Associez-en un autre ci-dessous.' },
  noneOffered: {
    en: 'No operator is available on this service yet.',
    fr: 'Aucun opérateur n’est encore disponible sur ce service.',
  },
  unverified: { en: 'Unverified', fr: 'Non vérifié' },
  topUpOnly: { en: 'Top-ups only', fr: 'Recharges uniquement' },
  unavailable: { en: 'Not available now', fr: 'Indisponible' },
  remove: { en: 'Remove', fr: 'Dissocier' },
  removeNamed: { en: 'Remove {name}', fr: 'Dissocier {name}' },
  removeHelp: {
    en: 'Transfers under way will finish, and your receipts stay.',
    fr: 'Les opérations en cours iront à leur terme, et vos reçus seront conservés.',
  },
  numberTitle: { en: 'Mobile money', fr: 'Mobile money' },
  operator: { en: 'Operator', fr: 'Opérateur' },
  noOperator: {
    en: 'No operator is available in this country yet.',
    fr: 'Aucun opérateur n’est encore disponible dans ce pays.',
  },
  chooseOperator: { en: 'Choose your operator.', fr: 'Choisissez votre opérateur.' },
  noPayout: {
    en: 'You can top up from this method, but not withdraw to it.',
    fr: 'Ce moyen permet de recharger, mais pas de retirer.',
  },
  holderIs: { en: 'This account belongs to', fr: 'Ce compte appartient à' },
  holderName: { en: 'Account holder’s name', fr: 'Nom du titulaire' },
  noLookup: {
    en: 'This operator cannot confirm names, so the method will show as unverified. Check the number with care.',
    fr: 'Cet opérateur ne confirme pas les noms : le moyen sera marqué non vérifié. Vérifiez bien le numéro.',
  },
  confirm: { en: 'Link this account', fr: 'Associer ce compte' },
  changeNumber: { en: 'Change the number', fr: 'Changer de numéro' },
  done: { en: '{name} is linked', fr: '{name} est associé' },
  cardTitle: { en: 'Bank card', fr: 'Carte bancaire' },
  cardExpired: { en: 'The card form has expired', fr: 'Le formulaire de carte a expiré' },
  cardExpiredHelp: {
    en: 'It stays open for an hour. No card was linked.',
    fr: 'Il reste ouvert une heure. Aucune carte n’a été associée.',
  },
  cardFailed: { en: 'The card was not linked', fr: 'La carte n’a pas été associée' },
})
