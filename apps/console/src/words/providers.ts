import { say, type Wording } from '@snp/contract'
import { language } from './language'

const words = {
  allMoney: { en: 'All money', fr: 'Tous les paiements' },
  allMoneyHelp: {
    en: 'A pause stops new sends, top-ups and withdrawals at once. Transfers that a provider already has still settle.',
    fr: 'Une suspension arrête aussitôt les nouveaux envois, recharges et retraits. Les opérations déjà chez un prestataire se terminent.',
  },
  allMoneyPaused: {
    en: 'All money is paused. No member can send, top up or withdraw.',
    fr: 'Tous les paiements sont suspendus. Aucun membre ne peut envoyer, recharger ni retirer.',
  },
  collect: { en: '{provider} · top-ups', fr: '{provider} · recharges' },
  payout: { en: '{provider} · withdrawals', fr: '{provider} · retraits' },
  state: { en: 'State', fr: 'État' },
  open: { en: 'Open', fr: 'Ouvert' },
  paused: { en: 'Paused', fr: 'Suspendu' },
  since: { en: 'Since {time}', fr: 'Depuis le {time}' },
  owner: {
    en: 'Paused by the owner, from the command line.',
    fr: 'Suspendu par le propriétaire, en ligne de commande.',
  },
  restore: {
    en: 'Frozen by a restore. The owner reopens it once each provider is reconciled.',
    fr: 'Gelé par une restauration. Le propriétaire le rouvre une fois chaque prestataire rapproché.',
  },
  support: {
    en: 'Paused by support. The log has the reason.',
    fr: 'Suspendu par l’assistance. Le motif est au journal.',
  },
  failing: {
    en: 'The provider keeps failing. This reopens by itself once it answers.',
    fr: 'Le prestataire échoue sans cesse. La réouverture est automatique dès qu’il répond.',
  },
  float: {
    en: 'Our account there has too little money. This reopens once it is funded, or after 15 minutes.',
    fr: 'Notre compte chez lui manque de fonds. Réouverture dès qu’il est approvisionné, ou après 15 minutes.',
  },
  pin: {
    en: 'The provider refused our PIN. Have the owner correct it before you reopen: the third wrong try blocks our account.',
    fr: 'Le prestataire a refusé notre code. Faites-le corriger avant de rouvrir : le troisième échec bloque notre compte.',
  },
  balance: { en: 'Our balance there', fr: 'Notre solde chez lui' },
  noBalanceCall: { en: 'Not given by this provider', fr: 'Non fourni par ce prestataire' },
  balanceUnread: { en: 'Could not be read yet', fr: 'Pas encore lisible' },
  lowFloat: {
    en: 'Less than the largest withdrawal',
    fr: 'Inférieur au plus gros retrait possible',
  },
  lastFailure: { en: 'Last failure', fr: 'Dernier échec' },
  dryFloat: { en: 'Too little in our account', fr: 'Fonds insuffisants sur notre compte' },
  failuresInARow: { en: 'Failures in a row', fr: 'Échecs consécutifs' },
  pause: { en: 'Pause', fr: 'Suspendre' },
  reopen: { en: 'Reopen', fr: 'Rouvrir' },
  change: { en: 'Pause or reopen', fr: 'Suspendre ou rouvrir' },
} satisfies Record<string, Wording>

export function providerWord(key: keyof typeof words, values?: Record<string, unknown>): string {
  return say(words[key], language, values)
}
