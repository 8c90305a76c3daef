import type { ErrorCatalog } from './definition'

export const pausesErrors = {
  money_paused: {
    status: 422,
    en: 'Payments are paused for now, and nothing was taken. Please try again later.',
    fr: 'Les paiements sont suspendus pour le moment, et rien n’a été prélevé. Réessayez plus tard.',
  },
  top_ups_paused: {
    status: 422,
    en: 'Top-ups from {operator} are paused for now. Use another method, or try again later.',
    fr: 'Les recharges par {operator} sont suspendues pour le moment. Choisissez un autre moyen ou réessayez plus tard.',
  },
  withdrawals_paused: {
    status: 422,
    en: 'Withdrawals to {operator} are paused for now. Use another method, or try again later.',
    fr: 'Les retraits vers {operator} sont suspendus pour le moment. Choisissez un autre moyen ou réessayez plus tard.',
  },
  paused_by_owner: {
    status: 422,
    en: 'The owner paused this from the command line, and only "snp resume" reopens it.',
    fr: 'Le propriétaire l’a suspendu en ligne de commande : seul « snp resume » peut le rouvrir.',
  },
} satisfies ErrorCatalog
