import { heldLimits } from '../held'
import type { NumberSituation } from './situation'
import { type Story, statusWords } from './story'

const { waitDays } = heldLimits
const isBack = {
  en: 'The money is back in your wallet.',
  fr: 'L’argent est de retour dans votre portefeuille.',
}

/** A send that waits reads the same whoever has the number, so it never claims that a text went. */
export const numberStories: Record<NumberSituation, Story> = {
  'send.pending': {
    mood: 'waiting',
    status: { en: 'Waiting', fr: 'En attente' },
    headline: { en: 'Not accepted yet', fr: 'Pas encore accepté' },
    detail: {
      en: 'It is held for {name}. You can cancel until it is accepted.',
      fr: 'Réservé pour {name}. Vous pouvez annuler tant qu’il n’est pas accepté.',
    },
    awaiting: { en: 'Waiting to be accepted', fr: 'En attente d’acceptation' },
    offers: ['shareLink', 'cancel'],
  },
  'send.accepted': {
    mood: 'done',
    status: statusWords.completed,
    headline: { en: '{name} has it', fr: '{name} l’a reçu' },
    detail: { en: 'Accepted, with no fee', fr: 'Accepté, sans frais' },
    offers: ['sendAgain'],
  },
  'send.cancelled': {
    mood: 'undone',
    status: { en: 'Cancelled', fr: 'Annulé' },
    headline: { en: 'You cancelled it', fr: 'Vous l’avez annulé' },
    detail: isBack,
  },
  'send.declined': {
    mood: 'undone',
    status: { en: 'Declined', fr: 'Refusé' },
    headline: { en: 'It was declined', fr: 'Envoi refusé' },
    detail: isBack,
  },
  'send.expired': {
    mood: 'undone',
    status: { en: 'Returned', fr: 'Retourné' },
    headline: { en: `Not accepted in ${waitDays} days`, fr: `Non accepté en ${waitDays} jours` },
    detail: isBack,
    offers: ['payNumberAgain'],
  },
  'payout.completed': {
    mood: 'done',
    status: statusWords.completed,
    headline: { en: '{name} has it', fr: '{name} l’a reçu' },
    detail: { en: 'Paid to {operator} with no fee', fr: 'Versé sur {operator} sans frais' },
    offers: ['payNumberAgain'],
  },
  'payout.reversed': {
    mood: 'undone',
    status: statusWords.reversed,
    headline: { en: 'It did not reach {name}', fr: '{name} ne l’a pas reçu' },
    detail: isBack,
    offers: ['payNumberAgain'],
  },
}
