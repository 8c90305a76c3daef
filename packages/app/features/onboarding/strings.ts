import { defineStrings } from '../../i18n/strings'

export const onboardingStrings = defineStrings('onboarding', {
  welcome: { en: 'Welcome', fr: 'Bienvenue' },
  headline: {
    en: 'Your people and your money, together.',
    fr: 'Vos proches et votre argent, au même endroit.',
  },
  noFee: { en: 'Send XOF with no fee', fr: 'Envoyez des F CFA sans frais' },
  live: { en: 'Follow each payment live', fr: 'Suivez chaque envoi en direct' },
  people: { en: 'Meet people with your interests', fr: 'Partagez vos passions' },
  otherLanguage: { en: 'Français', fr: 'English' },
  smsHint: {
    en: 'We will text you a 6-digit code.',
    fr: 'Vous recevrez un code à 6 chiffres par SMS.',
  },
  agreement: {
    en: 'By continuing, you accept:',
    fr: 'En continuant, vous acceptez :',
  },
  terms: { en: 'Terms', fr: 'Conditions' },
  privacyNotice: { en: 'Privacy notice', fr: 'Confidentialité' },
  newTerms: { en: '{service} has new terms', fr: '{service} a de nouvelles conditions' },
  newTermsHelp: {
    en: 'Please read them and the privacy notice.',
    fr: 'Merci de les lire, ainsi que la politique de confidentialité.',
  },
  accept: { en: 'I accept', fr: 'J’accepte' },
  codeTitle: { en: 'Your code', fr: 'Votre code' },
  leaveSetup: {
    en: 'What you have filled in will be lost, and you will need a new code.',
    fr: 'Ce que vous avez rempli sera perdu, et il vous faudra un nouveau code.',
  },
  profileTitle: { en: 'Your profile', fr: 'Votre profil' },
  pinTitle: { en: 'Wallet PIN', fr: 'Code PIN' },
  pinHelp: {
    en: 'You will need it for every send and withdrawal. Never share it.',
    fr: 'Il sera demandé à chaque envoi et retrait. Ne le partagez jamais.',
  },
})
