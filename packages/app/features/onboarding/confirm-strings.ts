import { defineStrings } from '../../i18n/strings'

export const confirmStrings = defineStrings('confirm', {
  confirmTitle: { en: 'Confirm it is you', fr: 'Confirmez votre identité' },
  confirmDetail: {
    en: 'To open @{handle} on this device',
    fr: 'Pour ouvrir @{handle} sur cet appareil',
  },
  disown: { en: 'Not my account', fr: 'Pas mon compte' },
  signOutBody: {
    en: 'Signing in again takes a new SMS code.',
    fr: 'Il faudra un nouveau code SMS pour vous reconnecter.',
  },
  tries_used_up: {
    en: 'Too many wrong PINs on new devices',
    fr: 'Trop de codes erronés sur de nouveaux appareils',
  },
  voided_by_support: {
    en: 'Support reset your PIN',
    fr: 'L’assistance a réinitialisé votre code PIN',
  },
  chooseAgain: {
    en: 'Only a new PIN can open your account here. It works 24 hours after you choose it.',
    fr: 'Seul un nouveau code PIN peut ouvrir votre compte ici. Il sera actif 24 heures après votre choix.',
  },
  chooseNew: { en: 'Choose a new PIN', fr: 'Choisir un nouveau code PIN' },
  askSupport: { en: 'Contact support', fr: 'Contacter l’assistance' },
})
