import { defineStrings } from '../../i18n/strings'

export const walletStrings = defineStrings('wallet', {
  balance: { en: 'Balance', fr: 'Solde' },
  hide: { en: 'Hide the balance', fr: 'Masquer le solde' },
  show: { en: 'Show the balance', fr: 'Afficher le solde' },
  spentToday: { en: 'Spent today {amount} XOF', fr: 'Dépensé aujourd’hui : {amount} F CFA' },
  asOf: { en: 'As of {time}', fr: 'Au {time}' },
  topUp: { en: 'Top up', fr: 'Recharger' },
  send: { en: 'Send', fr: 'Envoyer' },
  withdraw: { en: 'Withdraw', fr: 'Retirer' },
  getPaid: { en: 'Get paid', fr: 'Recevoir' },
  scan: { en: 'Scan', fr: 'Scanner' },
  methods: { en: 'Methods', fr: 'Comptes' },
  latest: { en: 'Latest', fr: 'Dernières opérations' },
  history: { en: 'History', fr: 'Historique' },
  empty: { en: 'No payments yet', fr: 'Aucun paiement pour l’instant' },
  emptyHelp: {
    en: 'Top up from mobile money, then send to anyone with no fee.',
    fr: 'Rechargez par mobile money, puis envoyez à qui vous voulez, sans frais.',
  },
})
