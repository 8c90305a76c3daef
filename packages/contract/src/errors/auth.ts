import type { ErrorCatalog } from './definition'

export const authErrors = {
  wrong_code: {
    status: 400,
    en: 'That code is not right. Check the SMS and try again.',
    fr: 'Ce code est incorrect. Vérifiez le SMS et réessayez.',
  },
  code_expired: {
    status: 400,
    en: 'That code no longer works. Ask for a new one.',
    fr: 'Ce code n’est plus valable. Demandez-en un nouveau.',
  },
  sms_unavailable: {
    status: 503,
    en: 'We could not send the SMS. Please try again.',
    fr: 'Nous n’avons pas pu envoyer le SMS. Veuillez réessayer.',
  },
  sms_budget_spent: {
    status: 429,
    en: 'We cannot send any more codes today. Try again tomorrow, or contact support.',
    fr: 'Nous ne pouvons plus envoyer de codes aujourd’hui. Réessayez demain ou contactez l’assistance.',
  },
  country_not_served: {
    status: 422,
    en: 'This service is not available for numbers of that country.',
    fr: 'Ce service n’est pas disponible pour les numéros de ce pays.',
  },
  confirmation_required: {
    status: 403,
    en: 'Enter your PIN to confirm this device.',
    fr: 'Saisissez votre code PIN pour confirmer cet appareil.',
  },
  profile_required: {
    status: 403,
    en: 'Finish your profile first.',
    fr: 'Complétez d’abord votre profil.',
  },
  account_suspended: {
    status: 403,
    en: 'Your account is suspended.',
    fr: 'Votre compte est suspendu.',
  },
  handle_taken: { status: 409, en: 'This handle is taken.', fr: 'Ce pseudo est déjà pris.' },
  too_many_handles: {
    status: 422,
    en: 'You have changed your handle {max} times in 180 days. You can only go back to an earlier one.',
    fr: 'Vous avez changé de pseudo {max} fois en 180 jours. Vous pouvez seulement en reprendre un ancien.',
  },
  pin_required: {
    status: 403,
    en: 'Set your wallet PIN first.',
    fr: 'Choisissez d’abord votre code PIN.',
  },
  pin_needed: {
    status: 403,
    en: 'Enter your PIN to sign this device out.',
    fr: 'Saisissez votre code PIN pour déconnecter cet appareil.',
  },
  pin_already_set: {
    status: 409,
    en: 'You already have a PIN. You can change it in Settings.',
    fr: 'Vous avez déjà un code PIN. Vous pouvez le changer dans les réglages.',
  },
  pin_too_common: {
    status: 422,
    en: 'This PIN is too easy to guess. Choose another.',
    fr: 'Ce code PIN est trop facile à deviner. Choisissez-en un autre.',
  },
  pin_unchanged: {
    status: 422,
    en: 'This is your current PIN. Choose another.',
    fr: 'C’est votre code PIN actuel. Choisissez-en un autre.',
  },
  pin_tries_used_up: {
    status: 423,
    en: 'Too many wrong PINs were tried on new devices. Reset the PIN to confirm this one.',
    fr: 'Trop de codes PIN erronés sur de nouveaux appareils. Réinitialisez le code PIN pour confirmer celui-ci.',
  },
  wrong_pin: {
    status: 403,
    en: 'Wrong PIN. Tries left: {triesLeft}.',
    fr: 'Code PIN incorrect. Essais restants : {triesLeft}.',
  },
  pin_locked: {
    status: 423,
    en: 'Too many wrong PINs. Sending is locked for 30 minutes.',
    fr: 'Trop de codes PIN erronés. Les envois sont bloqués pendant 30 minutes.',
  },
  outgoing_on_hold: {
    status: 423,
    en: 'No money leaves your wallet for 24 hours after a PIN reset or a change of number.',
    fr: 'Aucune sortie d’argent pendant les 24 heures qui suivent un changement de code PIN ou de numéro.',
  },
} satisfies ErrorCatalog
