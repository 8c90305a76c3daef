import type { Situation } from './situation'
import { type Story, statusWords } from './story'

const { pending, processing, completed, failed, reversed } = statusWords
const approve = { en: 'Approve on your phone', fr: 'Validez sur votre téléphone' }
const finishOnPage = { en: 'Finish on the payment page', fr: 'Terminez sur la page de paiement' }
const enterCode = { en: 'Enter your operator’s code', fr: 'Saisissez le code de votre opérateur' }
const late = { en: 'Late', fr: 'En retard' }
const takingLong = { en: 'Taking longer than usual', fr: 'Plus long que d’habitude' }
const forMember = { en: 'Waiting for your approval', fr: 'En attente de votre accord' }
const forOperator = { en: 'Waiting for {operator}', fr: 'Nous attendons {operator}' }

type TransferSituation = Extract<Situation, `${'deposit' | 'withdrawal' | 'recovery'}.${string}`>

export const transferStories: Record<TransferSituation, Story> = {
  'deposit.starting': {
    mood: 'waiting',
    status: pending,
    headline: { en: 'Contacting {operator}', fr: 'Nous contactons {operator}' },
    detail: {
      en: 'The request for {name} has not gone out yet.',
      fr: 'La demande pour {name} n’est pas encore partie.',
    },
    awaiting: { en: 'Sending the request', fr: 'Envoi de la demande' },
  },
  'deposit.approve': {
    mood: 'waiting',
    status: approve,
    headline: approve,
    detail: {
      en: 'Look for a request on {name}. Already approved? It is added as soon as {operator} confirms.',
      fr: 'Une demande arrive sur {name}. Déjà validée ? Le montant sera ajouté une fois confirmé par {operator}.',
    },
    awaiting: forMember,
  },
  'deposit.page': {
    mood: 'waiting',
    status: finishOnPage,
    headline: finishOnPage,
    detail: {
      en: 'Confirm there to top up from {name}. Already done? It is added once the payment is confirmed.',
      fr: 'Confirmez-y la recharge depuis {name}. Déjà fait ? Le montant sera ajouté dès la confirmation.',
    },
    offers: ['openPage'],
    awaiting: forMember,
  },
  'deposit.code': {
    mood: 'waiting',
    status: enterCode,
    headline: enterCode,
    detail: {
      en: 'Get a payment code from your operator’s menu on {name}.',
      fr: 'Obtenez un code de paiement dans le menu de votre opérateur, sur {name}.',
    },
    offers: ['enterCode'],
    awaiting: forMember,
  },
  'deposit.unheard': {
    mood: 'waiting',
    status: pending,
    headline: { en: 'No answer from {operator} yet', fr: '{operator} n’a pas encore répondu' },
    detail: {
      en: 'We cannot tell whether it got the request. If one reaches your phone, approve it once. We keep checking.',
      fr: 'Nous ignorons si la demande est arrivée. Si elle s’affiche sur votre téléphone, validez-la une seule fois. Nous continuons de vérifier.',
    },
    awaiting: forOperator,
  },
  'deposit.pending': {
    mood: 'waiting',
    status: pending,
    headline: { en: 'Waiting for the operator', fr: 'En attente de l’opérateur' },
    detail: {
      en: 'It will be added as soon as {operator} confirms.',
      fr: 'Le montant sera ajouté une fois confirmé par {operator}.',
    },
    awaiting: forOperator,
  },
  'deposit.late': {
    mood: 'waiting',
    status: late,
    headline: takingLong,
    detail: {
      en: '{operator} has the request but has not confirmed it. If you approved it or were charged, do not pay again: we keep checking, and support can see it.',
      fr: '{operator} a la demande mais ne l’a pas confirmée. Si vous avez validé ou été débité, ne payez pas à nouveau : nous continuons de vérifier, et l’assistance le voit.',
    },
    offers: ['openPage'],
    awaiting: forOperator,
  },
  'deposit.lateUnheard': {
    mood: 'waiting',
    status: late,
    headline: takingLong,
    detail: {
      en: '{operator} never said that it got the request. If you were charged, do not pay again: we keep checking, and support can see it.',
      fr: '{operator} n’a jamais confirmé avoir reçu la demande. Si vous avez été débité, ne payez pas à nouveau : nous continuons de vérifier, et l’assistance le voit.',
    },
    awaiting: forOperator,
  },
  'deposit.completed': {
    mood: 'done',
    status: completed,
    headline: { en: 'Top-up complete', fr: 'Recharge effectuée' },
    detail: { en: 'From {name}', fr: 'Depuis {name}' },
  },
  'deposit.failed': {
    mood: 'undone',
    status: failed,
    headline: { en: 'Top-up failed', fr: 'La recharge a échoué' },
    detail: {
      en: 'Nothing was added to your wallet. If {name} was charged, do not pay again: report a problem.',
      fr: 'Rien n’a été ajouté à votre portefeuille. Si {name} a été débité, ne payez pas à nouveau : signalez un problème.',
    },
    offers: ['retry'],
  },
  'deposit.unpaid': {
    mood: 'changed',
    status: { en: 'Never paid', fr: 'Jamais payée' },
    headline: { en: 'This top-up was never paid', fr: 'Cette recharge n’a jamais été payée' },
    detail: {
      en: 'Support added it to your wallet, but {operator} then said that it failed.',
      fr: 'L’assistance l’avait créditée, mais {operator} a ensuite annoncé son échec.',
    },
  },
  'withdrawal.processing': {
    mood: 'waiting',
    status: processing,
    headline: { en: 'On its way', fr: 'En route' },
    detail: {
      en: 'It has left your wallet for {name}. If the operator refuses it, it comes back.',
      fr: 'L’argent a quitté votre portefeuille pour {name}. Si l’opérateur le refuse, il revient.',
    },
    awaiting: forOperator,
  },
  'withdrawal.late': {
    mood: 'waiting',
    status: late,
    headline: takingLong,
    detail: {
      en: 'It has not been confirmed yet. We keep checking, and support can see it. Do not send it again.',
      fr: 'Il n’est pas encore confirmé. Nous continuons de vérifier, et l’assistance le voit. Ne le refaites pas.',
    },
    awaiting: forOperator,
  },
  'withdrawal.completed': {
    mood: 'done',
    status: completed,
    headline: { en: 'Withdrawal complete', fr: 'Retrait effectué' },
    detail: { en: '{name} has it', fr: 'Arrivé sur {name}' },
  },
  'withdrawal.reversed': {
    mood: 'undone',
    status: reversed,
    headline: { en: 'Withdrawal reversed', fr: 'Retrait annulé' },
    detail: {
      en: 'The money is back in your wallet.',
      fr: 'L’argent est de retour dans votre portefeuille.',
    },
    offers: ['retry'],
  },
  'withdrawal.paidTwice': {
    mood: 'changed',
    status: { en: 'Paid after all', fr: 'Finalement versé' },
    headline: { en: 'Paid after all', fr: 'Finalement versé' },
    detail: {
      en: 'It was refunded to your wallet, and then paid to {name} too.',
      fr: 'Il a été remboursé sur votre portefeuille, puis aussi versé sur {name}.',
    },
  },
  'recovery.completed': {
    mood: 'changed',
    status: { en: 'Taken back', fr: 'Repris' },
    headline: { en: 'Taken back', fr: 'Somme reprise' },
    detail: {
      en: 'It repays a transfer with {name} that reached you twice, or was never paid.',
      fr: 'Elle règle une opération avec {name} reçue en double, ou jamais payée.',
    },
  },
  'recovery.reversed': {
    mood: 'undone',
    status: reversed,
    headline: { en: 'Repayment undone', fr: 'Reprise annulée' },
    detail: {
      en: 'It was put back in your wallet.',
      fr: 'Elle a été remise dans votre portefeuille.',
    },
  },
}
