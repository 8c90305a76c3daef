import type { SessionEnding, Wording } from '@snp/contract'

/** One's own sign-out needs no explaining. */
export const endings: Record<Exclude<SessionEnding, 'signed_out'>, Wording> = {
  by_other_device: {
    en: 'Another device on your account signed this one out. Not you? Sign in and change your PIN.',
    fr: 'Un autre appareil de votre compte a déconnecté celui-ci. Pas vous ? Reconnectez-vous et changez de code PIN.',
  },
  by_support: {
    en: 'Support signed this device out to protect the account.',
    fr: 'L’assistance a déconnecté cet appareil pour protéger le compte.',
  },
  wrong_pins: {
    en: 'This device was signed out after too many wrong PINs.',
    fr: 'Cet appareil a été déconnecté après trop de codes PIN erronés.',
  },
  number_changed: {
    en: 'This number no longer belongs to that account. You can sign in with it afresh.',
    fr: 'Ce numéro n’est plus lié à ce compte. Vous pouvez l’utiliser pour vous connecter à nouveau.',
  },
  account_deleted: { en: 'That account has been deleted.', fr: 'Ce compte a été supprimé.' },
  restored: {
    en: 'The service was restored after a breakdown. Sign in and check your latest payments. If you changed your PIN lately, the earlier one may be back.',
    fr: 'Le service a été restauré après une panne. Reconnectez-vous et vérifiez vos derniers paiements. Si vous venez de changer de code PIN, l’ancien peut être revenu.',
  },
  too_many_devices: {
    en: 'This device was signed out because too many others signed in.',
    fr: 'Cet appareil a été déconnecté, car trop d’autres se sont connectés.',
  },
}
