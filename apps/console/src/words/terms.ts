import {
  type DisputeReason,
  type DisputeState,
  type HelpTopic,
  lookUp,
  type ReportState,
  type ReportTargetType,
  refundableOf,
  say,
  type TimelineStep,
  type TransactionStatus,
  type TransactionType,
  type Wording,
} from '@snp/contract'
import type {
  CaseFile,
  LoggedAction,
  MemberFile,
  MoneyAction,
  Safeguard,
} from '@snp/contract/support'
import { formatAmount, language } from './language'

type Term =
  | TransactionType
  | TransactionStatus
  | TimelineStep
  | DisputeReason
  | DisputeState
  | ReportTargetType
  | LoggedAction
  | HelpTopic
  | ReportState
  | Safeguard
  | MemberFile['status']
  | 'succeeded'

const terms: Record<Term, Wording> = {
  deposit: { en: 'Top-up', fr: 'Recharge' },
  send: { en: 'Send', fr: 'Envoi' },
  receipt: { en: 'Receipt', fr: 'Réception' },
  withdrawal: { en: 'Withdrawal', fr: 'Retrait' },
  recovery: { en: 'Recovery', fr: 'Reprise' },

  pending: { en: 'Pending', fr: 'En attente' },
  processing: { en: 'Processing', fr: 'En cours' },
  completed: { en: 'Completed', fr: 'Terminé' },
  failed: { en: 'Failed', fr: 'Échec' },
  reversed: { en: 'Reversed', fr: 'Annulé' },
  requested: { en: 'Requested', fr: 'Demandé' },
  debited: { en: 'Taken from the wallet', fr: 'Débité du portefeuille' },
  submitted: { en: 'Sent to the provider', fr: 'Transmis au prestataire' },
  accepted: { en: 'Received by the provider', fr: 'Reçu par le prestataire' },
  claimed: { en: 'Accepted by the recipient', fr: 'Accepté par le destinataire' },
  cancelled: { en: 'Cancelled by the sender', fr: 'Annulé par l’expéditeur' },
  declined: { en: 'Declined', fr: 'Refusé' },
  expired: { en: 'Expired', fr: 'Expiré' },
  partly_reversed: { en: 'Partly reversed', fr: 'Annulé en partie' },
  sent_back: { en: 'Sent back', fr: 'Remboursé' },
  return_reversed: { en: 'The send-back was reversed', fr: 'Remboursement annulé' },
  contradicted: { en: 'Contradicted by the provider', fr: 'Contredit par le prestataire' },
  confirmed: {
    en: 'Confirmed by the provider after all',
    fr: 'Finalement confirmé par le prestataire',
  },
  written_off: { en: 'Debt written off', fr: 'Dette passée en perte' },
  succeeded: { en: 'Succeeded', fr: 'Réussite' },

  wrong_recipient: { en: 'Wrong recipient', fr: 'Mauvais destinataire' },
  wrong_amount: { en: 'Wrong amount', fr: 'Mauvais montant' },
  not_received: { en: 'Money not received', fr: 'Argent non reçu' },
  not_me: { en: 'Not made by the member', fr: 'Non effectué par le membre' },
  other: { en: 'Something else', fr: 'Autre chose' },
  open: { en: 'Open', fr: 'Ouvert' },
  resolved: { en: 'Resolved', fr: 'Résolu' },
  dismissed: { en: 'Dismissed', fr: 'Classé sans suite' },
  actioned: { en: 'Upheld', fr: 'Retenu' },

  active: { en: 'Active', fr: 'Actif' },
  suspended: { en: 'Suspended', fr: 'Suspendu' },
  deleted: { en: 'Deleted', fr: 'Supprimé' },
  not_my_account: { en: '“This is not my account”', fr: '« Ce n’est pas mon compte »' },
  locked_out: { en: '“I cannot get into my account”', fr: '« Je n’accède plus à mon compte »' },
  sign_out: { en: 'Sign out everywhere', fr: 'Déconnecter partout' },
  cancel_reset: { en: 'Cancel the PIN reset', fr: 'Annuler la réinitialisation du PIN' },
  cancel_number_change: {
    en: 'Cancel the change of number',
    fr: 'Annuler le changement de numéro',
  },
  close_help: { en: 'Close the help requests', fr: 'Clore les demandes d’aide' },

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
  'member.searched': { en: 'Searched', fr: 'Recherche' },
  'member.viewed': { en: 'Opened a member', fr: 'Membre consulté' },
  'member.exported': { en: 'Exported a statement', fr: 'Relevé exporté' },
  'member.sign_out': { en: 'Signed a member out', fr: 'Membre déconnecté' },
  'member.cancel_reset': { en: 'Cancelled a PIN reset', fr: 'Réinitialisation annulée' },
  'member.cancel_number_change': {
    en: 'Cancelled a change of number',
    fr: 'Changement de numéro annulé',
  },
  'member.close_help': { en: 'Closed help requests', fr: 'Demandes d’aide closes' },
  'account.reset_pin': { en: 'Proposed a PIN reset', fr: 'Réinitialisation proposée' },
  'account.change_number': { en: 'Proposed a new number', fr: 'Nouveau numéro proposé' },
  'account.detach_number': { en: 'Proposed to detach a number', fr: 'Retrait du numéro proposé' },
  'account.unseal': { en: 'Proposed to unseal', fr: 'Levée des scellés proposée' },
  'account.approved': { en: 'Approved an account action', fr: 'Action sur un compte approuvée' },
  'account.rejected': { en: 'Rejected an account action', fr: 'Action sur un compte rejetée' },
  'case.viewed': { en: 'Opened a transaction', fr: 'Transaction consultée' },
  'case.rechecked': { en: 'Asked the provider again', fr: 'Prestataire réinterrogé' },
  'dispute.resolved': { en: 'Resolved a dispute', fr: 'Litige résolu' },
  'dispute.dismissed': { en: 'Dismissed a dispute', fr: 'Litige classé' },
  'proposal.complete': { en: 'Proposed to complete', fr: 'Validation proposée' },
  'proposal.fail': { en: 'Proposed to fail', fr: 'Mise en échec proposée' },
  'proposal.reverse': { en: 'Proposed to reverse', fr: 'Annulation proposée' },
  'proposal.credit': { en: 'Proposed to credit', fr: 'Crédit proposé' },
  'proposal.adjust': { en: 'Proposed an adjustment', fr: 'Régularisation proposée' },
  'proposal.recover': { en: 'Proposed to recover', fr: 'Reprise proposée' },
  'proposal.give_back': { en: 'Proposed to give back', fr: 'Restitution proposée' },
  'proposal.write_off': { en: 'Proposed to write off', fr: 'Passage en perte proposé' },
  'proposal.approved': { en: 'Approved a proposal', fr: 'Proposition approuvée' },
  'booking.proposed': { en: 'Proposed a booking', fr: 'Écriture proposée' },
  'booking.approved': { en: 'Approved a booking', fr: 'Écriture approuvée' },
  'booking.rejected': { en: 'Rejected a booking', fr: 'Écriture rejetée' },
  'books.reconciled': { en: 'Matched a statement', fr: 'Relevé rapproché' },
  'money.paused': { en: 'Paused payments', fr: 'Paiements suspendus' },
  'money.reopened': { en: 'Reopened payments', fr: 'Paiements rouverts' },
  'proposal.rejected': { en: 'Rejected a proposal', fr: 'Proposition rejetée' },
}

/** A name that only a newer server knows is shown as it is. */
export function term(name: Term | (string & {})): string {
  return lookUp(terms, name)?.[language] ?? name
}

/** What each proposal does to the money, which names such as "complete" and "fail" do not say. */
const effects = {
  reverse: {
    en: 'take {refundable} back from the recipient and return it to the sender',
    fr: 'reprendre {refundable} au destinataire et les rendre à l’expéditeur',
  },
  reversePart: {
    en: 'return to the sender what the recipient has of {refundable} (now {reversible})',
    fr: 'rendre à l’expéditeur ce que le destinataire a encore de {refundable} (à présent {reversible})',
  },
  recover: {
    en: 'take {amount} from the wallet, and leave the rest owed',
    fr: 'reprendre {amount} sur le portefeuille, le reste étant dû',
  },
  give_back: {
    en: 'give the {recovered} recovered back, and cancel the debt',
    fr: 'rendre les {recovered} repris, et annuler la dette',
  },
  write_off: { en: 'write off the {owed} still owed', fr: 'passer en perte les {owed} encore dus' },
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

export function effectOf(action: MoneyAction, { transaction, reversible }: CaseFile): string {
  const { type, amount, debt } = transaction
  const refundable = refundableOf(transaction)
  const reverse = reversible < refundable ? effects.reversePart : effects.reverse
  const ofTransfer = type === 'deposit' ? effects.deposit : effects.withdrawal
  const amounts = Object.entries({ amount, refundable, reversible, ...debt })
  const values = Object.fromEntries(amounts.map(([name, value]) => [name, formatAmount(value)]))
  return say({ ...effects, ...ofTransfer, reverse }[action], language, values)
}
