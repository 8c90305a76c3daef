import type { ErrorCatalog } from './definition'

export const accountErrors = {
  pin_reset_pending: {
    status: 423,
    en: 'Your PIN was reset, so this must wait 24 hours.',
    fr: 'Votre code PIN a été réinitialisé : il faut attendre 24 heures.',
  },
  cannot_cancel_reset: {
    status: 403,
    en: 'Only a device that signed in before the one that asked can cancel this reset.',
    fr: 'Seul un appareil connecté avant celui qui l’a demandée peut annuler cette réinitialisation.',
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
    en: 'A top-up or withdrawal is still under way. Wait for it to end.',
    fr: 'Une recharge ou un retrait est encore en cours. Attendez qu’il se termine.',
  },
} satisfies ErrorCatalog
