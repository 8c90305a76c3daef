import { defineStrings } from '../../i18n/strings'

export const historyStrings = defineStrings('history', {
  title: { en: 'History', fr: 'Historique' },
  type: { en: 'Type', fr: 'Type' },
  all: { en: 'All', fr: 'Tout' },
  deposit: { en: 'Deposits', fr: 'Dépôts' },
  send: { en: 'Sends', fr: 'Envois' },
  receipt: { en: 'Receipts', fr: 'Réceptions' },
  withdrawal: { en: 'Withdrawals', fr: 'Retraits' },
  from: { en: 'From', fr: 'Du' },
  to: { en: 'To', fr: 'Au' },
  clearDates: { en: 'Clear the dates', fr: 'Effacer les dates' },
  statement: { en: 'Export a statement (CSV)', fr: 'Exporter un relevé (CSV)' },
  statementFile: { en: 'statement', fr: 'releve' },
  empty: { en: 'Nothing here', fr: 'Rien à afficher' },
  emptyHelp: {
    en: 'Try another filter or other dates.',
    fr: 'Essayez un autre filtre ou d’autres dates.',
  },
  spending: { en: 'Spent in the last 30 days', fr: 'Dépenses des 30 derniers jours' },
  highest: { en: 'Highest: {amount} XOF on {day}', fr: 'Maximum : {amount} XOF le {day}' },
})
