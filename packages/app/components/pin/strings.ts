import { defineStrings } from '../../i18n/strings'

export const pinStrings = defineStrings('pin', {
  enter: { en: 'Enter your PIN', fr: 'Saisissez votre code PIN' },
  choose: { en: 'Choose a 4-digit PIN', fr: 'Choisissez un code PIN à 4 chiffres' },
  repeat: { en: 'Enter it again', fr: 'Saisissez-le à nouveau' },
  mismatch: {
    en: 'The two PINs were different. Start again.',
    fr: 'Les deux codes étaient différents. Recommencez.',
  },
  commonInDemo: {
    en: 'Easy to guess: only a demo takes this PIN.',
    fr: 'Facile à deviner : seule une démo accepte ce code.',
  },
  progress: { en: '{count} of 4 digits entered', fr: 'Chiffres saisis : {count} sur 4' },
  forgot: { en: 'Forgot your PIN?', fr: 'Code PIN oublié ?' },
  locked: {
    en: 'Too many wrong PINs. Try again in {time}',
    fr: 'Trop de codes PIN erronés. Réessayez dans {time}',
  },
})
