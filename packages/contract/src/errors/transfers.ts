import type { ErrorCatalog } from './definition'

export const transfersErrors = {
  wrong_operator: {
    status: 422,
    en: 'This number belongs to {operator}, not {chosen}.',
    fr: 'Ce numéro appartient à {operator}, pas à {chosen}.',
  },
  unknown_operator: {
    status: 422,
    en: 'This number does not belong to {chosen}. Check its first digits.',
    fr: 'Ce numéro n’appartient pas à {chosen}. Vérifiez les premiers chiffres.',
  },
  operator_not_served: {
    status: 422,
    en: 'This number is not with MTN, Orange or Moov. Link another account.',
    fr: 'Ce numéro n’est ni chez MTN, ni chez Orange, ni chez Moov. Associez un autre compte.',
  },
  method_unavailable: {
    status: 422,
    en: 'This payment method is not offered here. Choose another.',
    fr: 'Ce moyen de paiement n’est pas proposé ici. Choisissez-en un autre.',
  },
  payout_unavailable: {
    status: 422,
    en: 'This method cannot receive withdrawals. Choose another.',
    fr: 'Ce moyen de paiement ne peut pas recevoir de retrait. Choisissez-en un autre.',
  },
  holder_not_found: {
    status: 422,
    en: 'The operator has no active mobile money account for this number.',
    fr: 'L’opérateur n’a aucun compte mobile money actif pour ce numéro.',
  },
  holder_name_required: {
    status: 422,
    en: 'Enter the account holder’s name.',
    fr: 'Saisissez le nom du titulaire du compte.',
  },
  lookup_expired: {
    status: 422,
    en: 'This check has expired. Enter the number again.',
    fr: 'Cette vérification a expiré. Saisissez de nouveau le numéro.',
  },
  too_many_methods: {
    status: 422,
    en: 'You can link up to {max} methods. Remove one first.',
    fr: 'Vous pouvez associer {max} moyens de paiement au plus. Retirez-en un d’abord.',
  },
  too_many_pending: {
    status: 422,
    en: '{max} top-ups are already waiting for you or for this number. Finish one, or wait 15 minutes.',
    fr: '{max} recharges sont déjà en attente pour vous ou pour ce numéro. Terminez-en une, ou attendez 15 minutes.',
  },
  provider_unreachable: {
    status: 503,
    en: 'The provider is not answering. Please try again in a moment.',
    fr: 'Le prestataire ne répond pas. Réessayez dans un instant.',
  },
  already_settled: {
    status: 422,
    en: 'This transfer has already ended, so nothing was moved.',
    fr: 'Cette opération est déjà terminée : rien n’a été déplacé.',
  },
  reversal_not_covered: {
    status: 422,
    en: 'The recipient’s wallet is empty, so nothing can be taken back yet.',
    fr: 'Le portefeuille du destinataire est vide : rien ne peut encore être repris.',
  },
  reversal_not_receivable: {
    status: 422,
    en: 'The sender’s wallet is closed or has no room for this amount.',
    fr: 'Le portefeuille de l’expéditeur est fermé ou ne peut pas recevoir ce montant.',
  },
} satisfies ErrorCatalog
