import { say, type Wording } from '@snp/contract'
import { language } from './language'

const words = {
  faultNotice: {
    en: 'The last audit found a fault in the books. Pause all money, and tell the owner.',
    fr: 'Le dernier audit a trouvé une anomalie dans les comptes. Suspendez tous les paiements et prévenez le propriétaire.',
  },
  unprotectedNotice: {
    en: 'The database has neither a working log archive nor a standby. If its disk fails, every payment since the last backup is lost. Tell the owner.',
    fr: 'La base n’a ni archive du journal en état de marche ni réplique. Si son disque lâche, tout paiement postérieur à la dernière sauvegarde est perdu. Prévenez le propriétaire.',
  },
  restoreNotice: {
    en: 'The database was restored. Reconcile the days from {from} to {to} for: {providers}.',
    fr: 'La base a été restaurée. Rapprochez les jours du {from} au {to} pour : {providers}.',
  },
  reconciledNotice: {
    en: 'The restored database is reconciled. The owner can reopen money with “snp resume”.',
    fr: 'La base restaurée est rapprochée. Le propriétaire peut rouvrir les paiements avec « snp resume ».',
  },

  day: { en: 'Day', fr: 'Jour' },
  reportHelp: {
    en: 'One UTC day, in XOF. The first table says whose the money is, and the second where it is, so their totals are equal.',
    fr: 'Une journée UTC, en XOF. Le premier tableau dit à qui est l’argent, le second où il se trouve : leurs totaux sont égaux.',
  },
  notOver: { en: 'This day is not over.', fr: 'Cette journée n’est pas terminée.' },
  saveCsv: { en: 'Save as CSV', fr: 'Enregistrer en CSV' },
  audit: { en: 'Audit', fr: 'Audit' },
  notAudited: { en: 'No audit has run yet.', fr: 'Aucun audit n’a encore eu lieu.' },
  cleanInFull: {
    en: 'The whole ledger was clean on {time}.',
    fr: 'Tous les comptes étaient justes le {time}.',
  },
  cleanSince: {
    en: 'On {time}, all that was booked since the audit before was clean.',
    fr: 'Le {time}, tout ce qui était inscrit depuis l’audit précédent était juste.',
  },
  faultsFound: {
    en: 'These rules were broken on {time}.',
    fr: 'Ces règles étaient enfreintes le {time}.',
  },
  rule: { en: 'Rule', fr: 'Règle' },
  cases: { en: 'Cases', fr: 'Cas' },
  examples: { en: 'Examples', fr: 'Exemples' },
  auditAll: { en: 'Audit the whole ledger', fr: 'Auditer tous les comptes' },
  auditing: { en: 'Auditing the whole ledger…', fr: 'Audit complet en cours…' },

  reconcileHelp: {
    en: 'Choose the statement of each of our accounts at the provider, as CSV or xlsx. Matching moves no money.',
    fr: 'Choisissez le relevé de chacun de nos comptes chez le prestataire, en CSV ou xlsx. Le rapprochement ne déplace aucun argent.',
  },
  files: { en: 'Statements', fr: 'Relevés' },
  from: { en: 'First day (optional)', fr: 'Premier jour (facultatif)' },
  to: { en: 'Last day (optional)', fr: 'Dernier jour (facultatif)' },
  columns: { en: 'Column headings', fr: 'Intitulés des colonnes' },
  columnsHelp: {
    en: 'Type them as the file has them, once for each provider. Give either the amount, or the credit and the debit.',
    fr: 'Saisissez-les comme dans le fichier, une fois par prestataire. Indiquez soit le montant, soit le crédit et le débit.',
  },
  dateColumn: { en: 'Date', fr: 'Date' },
  referenceColumn: { en: 'Transaction id', fr: 'Identifiant de transaction' },
  amountColumn: { en: 'Amount', fr: 'Montant' },
  creditColumn: { en: 'Credit', fr: 'Crédit' },
  debitColumn: { en: 'Debit', fr: 'Débit' },
  feeColumn: { en: 'Fee (optional)', fr: 'Frais (facultatif)' },
  statusColumn: { en: 'Status (optional)', fr: 'Statut (facultatif)' },
  numberColumn: { en: 'Phone number (optional)', fr: 'Numéro (facultatif)' },
  match: { en: 'Match to the ledger', fr: 'Rapprocher des comptes' },
  outcome: {
    en: '{from} to {to}: {matchedCount} matched, {differenceCount} to explain.',
    fr: 'Du {from} au {to}. Concordances : {matchedCount}. Écarts : {differenceCount}.',
  },
  lastOutcome: { en: 'Last time', fr: 'Dernier rapprochement' },
  firstOnly: { en: 'These are the first {count}.', fr: 'Voici les {count} premiers.' },
  difference: { en: 'Difference', fr: 'Écart' },
  only_there: { en: 'Only on the statement', fr: 'Seulement sur le relevé' },
  only_here: { en: 'Only in the ledger', fr: 'Seulement dans nos comptes' },
  different: { en: 'Different', fr: 'Différent' },
  there: { en: 'Statement', fr: 'Relevé' },
  here: { en: 'Ledger', fr: 'Comptes' },
  book: { en: 'Book…', fr: 'Inscrire…' },

  newBooking: { en: 'Propose a booking', fr: 'Proposer une écriture' },
  kind: { en: 'What it is', fr: 'Nature' },
  top_up: { en: 'Missing top-up', fr: 'Recharge manquante' },
  withdrawal: { en: 'Missing withdrawal', fr: 'Retrait manquant' },
  fee: { en: 'Provider’s fee', fr: 'Frais du prestataire' },
  funding: { en: 'Funding of the float', fr: 'Apport de fonds' },
  sweep: { en: 'Taken out by the owner', fr: 'Prélèvement du propriétaire' },
  settlement: { en: 'Settlement of suspense', fr: 'Règlement du compte d’attente' },
  memberField: { en: 'Member’s handle, number or id', fr: 'Pseudo, numéro ou id du membre' },
  movementHelp: {
    en: 'With no member it goes to suspense, as does what a wallet cannot cover. Book top-ups before withdrawals.',
    fr: 'Sans membre, le montant va au compte d’attente, comme ce qu’un portefeuille ne couvre pas. Inscrivez les recharges avant les retraits.',
  },
  paidNumberHelp: {
    en: 'It was paid to {number}, which may be someone else’s number. The owner can find the id of the member who ordered it in the server’s log, by its reference.',
    fr: 'Il a été versé au {number}, qui peut être le numéro d’un tiers. Le propriétaire trouve l’identifiant du membre qui l’a demandé dans le journal du serveur, par sa référence.',
  },
  settlementHelp: {
    en: 'It pays into or takes from the member’s wallet. With no member, it is recorded as settled outside the wallets.',
    fr: 'Le montant est versé ou repris au portefeuille du membre. Sans membre, il est noté comme réglé hors des portefeuilles.',
  },
  noSuchMember: {
    en: 'No single member has this handle or number.',
    fr: 'Ce pseudo ou ce numéro ne désigne pas un membre unique.',
  },
  proposeBooking: { en: 'Propose', fr: 'Proposer' },
  bookingProposed: {
    en: 'Proposed. Another operator must approve it under Bookings.',
    fr: 'Proposition faite. Un autre opérateur doit l’approuver dans Écritures.',
  },
  bookAmount: { en: 'book {amount}', fr: 'inscrire {amount}' },
  openBookings: { en: 'To approve or in suspense', fr: 'À approuver ou en compte d’attente' },
  booked: { en: 'Booked', fr: 'Inscrites' },
  noneBooked: { en: 'Nothing has been booked by hand.', fr: 'Aucune écriture manuelle.' },
} satisfies Record<string, Wording>

export function booksWord(key: keyof typeof words, values?: Record<string, unknown>): string {
  return say(words[key], language, values)
}
