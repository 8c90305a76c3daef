import {
  type DisputeReason,
  type DisputeState,
  type ReportTargetType,
  say,
  type TimelineStep,
  type Transaction,
  type TransactionStatus,
  type TransactionType,
  type Wording,
} from '@snp/contract'
import type { LoggedAction, MoneyAction } from '@snp/contract/support'
import { formatAmount, language } from './language'

type Term =
  | TransactionType
  | TransactionStatus
  | TimelineStep
  | DisputeReason
  | DisputeState
  | ReportTargetType
  | LoggedAction
  | 'succeeded'

const terms: Record<Term, Wording> = {
  deposit: { en: 'Top-up', fr: 'Recharge' },
  send: { en: 'Send', fr: 'Envoi' },
  receipt: { en: 'Receipt', fr: 'Réception' },
  withdrawal: { en: 'Withdrawal', fr: 'Retrait' },

  pending: { en: 'Pending', fr: 'En attente' },
  processing: { en: 'Processing', fr: 'En cours' },
  completed: { en: 'Completed', fr: 'Terminé' },
  failed: { en: 'Failed', fr: 'Échec' },
  reversed: { en: 'Reversed', fr: 'Annulé' },
  requested: { en: 'Requested', fr: 'Demandé' },
  debited: { en: 'Taken from the wallet', fr: 'Débité du portefeuille' },
  submitted: { en: 'Sent to the provider', fr: 'Transmis au prestataire' },
  accepted: { en: 'Received by the provider', fr: 'Reçu par le prestataire' },
  succeeded: { en: 'Succeeded', fr: 'Réussite' },

  wrong_recipient: { en: 'Wrong recipient', fr: 'Mauvais destinataire' },
  wrong_amount: { en: 'Wrong amount', fr: 'Mauvais montant' },
  not_received: { en: 'Money not received', fr: 'Argent non reçu' },
  not_me: { en: 'Not made by the member', fr: 'Non effectué par le membre' },
  other: { en: 'Something else', fr: 'Autre chose' },
  open: { en: 'Open', fr: 'Ouvert' },
  resolved: { en: 'Resolved', fr: 'Résolu' },
  dismissed: { en: 'Dismissed', fr: 'Classé sans suite' },

  user: { en: 'Profile', fr: 'Profil' },
  post: { en: 'Post', fr: 'Publication' },
  comment: { en: 'Comment', fr: 'Commentaire' },

  'operator.added': { en: 'Account made', fr: 'Compte créé' },
  'operator.reset': { en: 'Credentials replaced', fr: 'Identifiants remplacés' },
  'operator.disabled': { en: 'Account disabled', fr: 'Compte désactivé' },
  signed_in: { en: 'Signed in', fr: 'Connexion' },
  signed_out: { en: 'Signed out', fr: 'Déconnexion' },
  'report.hide': { en: 'Hid reported content', fr: 'Contenu signalé masqué' },
  'report.suspend': { en: 'Closed a report by suspending', fr: 'Signalement clos par suspension' },
  'report.dismiss': { en: 'Dismissed a report', fr: 'Signalement classé' },
  'report.reopened': { en: 'Reopened a report', fr: 'Signalement rouvert' },
  'member.suspended': { en: 'Suspended a member', fr: 'Membre suspendu' },
  'member.active': { en: 'Lifted a suspension', fr: 'Suspension levée' },
  'case.viewed': { en: 'Opened a transaction', fr: 'Transaction consultée' },
  'case.rechecked': { en: 'Asked the provider again', fr: 'Prestataire réinterrogé' },
  'dispute.resolved': { en: 'Resolved a dispute', fr: 'Litige résolu' },
  'dispute.dismissed': { en: 'Dismissed a dispute', fr: 'Litige classé' },
  'proposal.complete': { en: 'Proposed to complete', fr: 'Validation proposée' },
  'proposal.fail': { en: 'Proposed to fail', fr: 'Mise en échec proposée' },
  'proposal.reverse': { en: 'Proposed to reverse', fr: 'Annulation proposée' },
  'proposal.credit': { en: 'Proposed to credit', fr: 'Crédit proposé' },
  'proposal.adjust': { en: 'Proposed an adjustment', fr: 'Régularisation proposée' },
  'proposal.approved': { en: 'Approved a proposal', fr: 'Proposition approuvée' },
  'proposal.rejected': { en: 'Rejected a proposal', fr: 'Proposition rejetée' },
}

export function term(name: Term): string {
  return terms[name][language]
}

/** Each says what happens to the money, since "complete" and "fail" do not. */
const effects = {
  reverse: {
    en: 'take {amount} back from the recipient and return it to the sender',
    fr: 'reprendre {amount} au destinataire et les rendre à l’expéditeur',
  },
  credit: {
    en: 'pay the {amount} in suspense into the wallet',
    fr: 'verser au portefeuille les {amount} en attente',
  },
  adjust: {
    en: 'record {amount} as settled outside the wallet, or written off',
    fr: 'noter {amount} comme réglés hors du portefeuille, ou passés en perte',
  },
  deposit: {
    complete: { en: 'add {amount} to the wallet', fr: 'créditer {amount} au portefeuille' },
    fail: { en: 'mark as failed, adding nothing', fr: 'marquer en échec, sans rien créditer' },
  },
  withdrawal: {
    complete: { en: 'mark {amount} as paid out', fr: 'marquer {amount} comme versés' },
    fail: { en: 'return {amount} to the wallet', fr: 'rendre {amount} au portefeuille' },
  },
}

export function effectOf(action: MoneyAction, { type, amount }: Transaction): string {
  const ofTransfer = type === 'deposit' ? effects.deposit : effects.withdrawal
  const effect = action === 'complete' || action === 'fail' ? ofTransfer[action] : effects[action]
  return say(effect, language, { amount: formatAmount(amount) })
}
