import type { NumberSituation, Situation } from './situation'
import { type Story, statusWords } from './story'

const { completed, reversed } = statusWords
const partlyReversed = { en: 'Partly reversed', fr: 'Annulé en partie' }
const sentBack = { en: 'Sent back', fr: 'Remboursé' }
const partlySentBack = { en: 'Partly sent back', fr: 'Remboursé en partie' }
const paymentReversed = { en: 'Payment reversed', fr: 'Paiement annulé' }
const refund = { en: 'Refund', fr: 'Remboursement' }
const refundReversed = { en: 'Refund reversed', fr: 'Remboursement annulé' }

type SendSituation = Extract<Exclude<Situation, NumberSituation>, `${'send' | 'receipt'}.${string}`>

export const sendStories: Record<SendSituation, Story> = {
  'send.completed': {
    mood: 'done',
    status: completed,
    headline: { en: '{name} has it', fr: '{name} l’a reçu' },
    detail: { en: 'Sent with no fee', fr: 'Envoyé sans frais' },
    offers: ['sendAgain'],
  },
  'send.partlyReversed': {
    mood: 'changed',
    status: partlyReversed,
    headline: partlyReversed,
    detail: {
      en: 'Support returned {reversed} of the {amount} XOF to your wallet. The rest stays with {name}.',
      fr: 'L’assistance vous a retourné {reversed} des {amount} F CFA. Le reste est chez {name}.',
    },
  },
  'send.reversed': {
    mood: 'undone',
    status: reversed,
    headline: paymentReversed,
    detail: {
      en: 'Support reversed it. The money is back in your wallet.',
      fr: 'L’assistance l’a annulé. L’argent est de retour dans votre portefeuille.',
    },
  },
  'send.returned': {
    mood: 'changed',
    status: sentBack,
    headline: { en: '{name} sent it back', fr: '{name} vous l’a remboursé' },
    detail: {
      en: 'The money is back in your wallet.',
      fr: 'L’argent est de retour dans votre portefeuille.',
    },
  },
  'send.partlyReturned': {
    mood: 'changed',
    status: partlySentBack,
    headline: partlySentBack,
    detail: {
      en: '{returned} XOF came back from {name}, who still has the rest.',
      fr: '{name} vous a remboursé {returned} F CFA, et a toujours le reste.',
    },
  },
  'send.return': {
    mood: 'done',
    status: refund,
    headline: { en: 'Sent back to {name}', fr: 'Remboursé à {name}' },
    detail: {
      en: 'It refunds a payment that you received.',
      fr: 'Cet envoi rembourse un paiement reçu.',
    },
  },
  'send.returnReversed': {
    mood: 'undone',
    status: refundReversed,
    headline: refundReversed,
    detail: {
      en: 'Support reversed it. The money is back in your wallet.',
      fr: 'L’assistance l’a annulé. L’argent est de retour dans votre portefeuille.',
    },
  },
  'receipt.completed': {
    mood: 'done',
    status: completed,
    headline: { en: 'From {name}', fr: 'De {name}' },
    detail: { en: 'Added to your balance', fr: 'Ajouté à votre solde' },
    offers: ['sendBack'],
  },
  'receipt.partlyReversed': {
    mood: 'changed',
    status: partlyReversed,
    headline: partlyReversed,
    detail: {
      en: 'Support returned {reversed} of the {amount} XOF to {name}.',
      fr: 'L’assistance a retourné {reversed} des {amount} F CFA à {name}.',
    },
    offers: ['sendBack'],
  },
  'receipt.reversed': {
    mood: 'undone',
    status: reversed,
    headline: paymentReversed,
    detail: {
      en: 'Support returned the money to {name}.',
      fr: 'L’assistance a retourné l’argent à {name}.',
    },
  },
  'receipt.returned': {
    mood: 'changed',
    status: sentBack,
    headline: { en: 'You sent it back', fr: 'Vous l’avez remboursé' },
    detail: { en: 'The money went back to {name}.', fr: 'L’argent est retourné à {name}.' },
  },
  'receipt.partlyReturned': {
    mood: 'changed',
    status: partlySentBack,
    headline: partlySentBack,
    detail: {
      en: '{returned} XOF went back to {name}. You still have the rest.',
      fr: '{returned} F CFA sont retournés à {name}. Vous avez toujours le reste.',
    },
  },
  'receipt.return': {
    mood: 'done',
    status: refund,
    headline: { en: '{name} sent your payment back', fr: '{name} vous a remboursé' },
    detail: { en: 'Added to your balance', fr: 'Ajouté à votre solde' },
  },
  'receipt.returnReversed': {
    mood: 'undone',
    status: refundReversed,
    headline: refundReversed,
    detail: {
      en: 'Support returned this refund to {name}.',
      fr: 'L’assistance a retourné ce remboursement à {name}.',
    },
  },
}
