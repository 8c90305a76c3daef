import type { ErrorCatalog } from './definition'

export const accountErrors = {
  pin_reset_pending: {
    status: 423,
    en: 'A PIN reset or a change of number is under way. This must wait for its 24 hours.',
    fr: 'Un changement de code PIN ou de numéro est en cours. Il faut attendre la fin des 24 heures.',
  },
  reset_needs_support: {
    status: 403,
    en: 'To keep this account safe, only support can reset its PIN now.',
    fr: 'Pour protéger ce compte, seule l’assistance peut maintenant réinitialiser son code PIN.',
  },
  cannot_cancel_reset: {
    status: 403,
    en: 'Support made this reset, and only support can cancel it.',
    fr: 'L’assistance a fait cette réinitialisation. Elle seule peut l’annuler.',
  },
  poses_as_service: {
    status: 422,
    en: 'This name or handle could be taken for {service}. Choose another.',
    fr: 'Ce nom ou cet identifiant pourrait passer pour {service}. Choisissez autre chose.',
  },
  number_unchanged: {
    status: 422,
    en: 'This is already the account’s number.',
    fr: 'C’est déjà le numéro du compte.',
  },
  number_taken: {
    status: 409,
    en: 'Another account uses this number.',
    fr: 'Un autre compte utilise ce numéro.',
  },
  no_number_change: {
    status: 409,
    en: 'There is no change of number left to cancel.',
    fr: 'Il n’y a plus de changement de numéro à annuler.',
  },
  no_pin_reset: {
    status: 409,
    en: 'There is no PIN reset left to cancel.',
    fr: 'Il n’y a plus de réinitialisation à annuler.',
  },
  balance_not_zero: {
    status: 422,
    en: 'Send or withdraw all your money before you delete your account.',
    fr: 'Envoyez ou retirez tout votre argent avant de supprimer votre compte.',
  },
  payment_under_way: {
    status: 422,
    en: 'A top-up, a withdrawal or a send to a number is still under way. Wait for it to end.',
    fr: 'Une recharge, un retrait ou un envoi à un numéro est encore en cours. Attendez qu’il se termine.',
  },
  terms_changed: {
    status: 409,
    en: 'The terms have just changed. Read them again before you accept.',
    fr: 'Les conditions viennent de changer. Relisez-les avant d’accepter.',
  },
} satisfies ErrorCatalog
