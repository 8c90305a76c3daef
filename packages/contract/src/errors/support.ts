import type { ErrorCatalog } from './definition'

export const supportErrors = {
  wrong_sign_in: {
    status: 403,
    en: 'The name, password or code is not right.',
    fr: 'Le nom, le mot de passe ou le code est incorrect.',
  },
  code_used: {
    status: 403,
    en: 'This code was already used. Wait for the next one.',
    fr: 'Ce code a déjà servi. Attendez le suivant.',
  },
  second_operator_needed: {
    status: 403,
    en: 'Another operator must approve what you proposed.',
    fr: 'Un autre opérateur doit approuver votre proposition.',
  },
  action_unavailable: {
    status: 422,
    en: 'This action does not apply here, or no longer does.',
    fr: 'Cette action ne s’applique pas ici, ou plus maintenant.',
  },
  proposal_pending: {
    status: 409,
    en: 'Another proposal about this already waits.',
    fr: 'Une autre proposition à ce sujet est déjà en attente.',
  },
  already_decided: {
    status: 409,
    en: 'This was already decided otherwise.',
    fr: 'Une autre décision a déjà été prise.',
  },
  already_booked: {
    status: 409,
    en: 'The ledger already has this reference. If it is a transfer, find it and ask its provider again.',
    fr: 'Cette référence est déjà dans les comptes. S’il s’agit d’une opération, réinterrogez son prestataire.',
  },
  transfer_under_way: {
    status: 409,
    en: 'This member has a transfer of that amount under way, which may be the same one. Settle it first.',
    fr: 'Ce membre a une opération en cours de ce montant, peut-être la même. Réglez-la d’abord.',
  },
  not_in_suspense: {
    status: 422,
    en: 'This reference has {amount} XOF in suspense, and no more can be settled.',
    fr: 'Cette référence a {amount} XOF en compte d’attente : on ne peut pas en régler plus.',
  },
  wallet_too_low: {
    status: 422,
    en: 'The wallet holds less than this. Settle a smaller amount.',
    fr: 'Le portefeuille contient moins que cela. Réglez un montant plus faible.',
  },
  wrong_period: {
    status: 422,
    en: 'A statement covers from 1 to {max} days, and its first day comes first.',
    fr: 'Un relevé couvre de 1 à {max} jours, et son premier jour précède le dernier.',
  },
} satisfies ErrorCatalog
