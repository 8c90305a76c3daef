import { defineStrings } from '../../i18n/strings'

export const hostedPageStrings = defineStrings('hosted-page', {
  newTab: { en: 'Open in a new tab', fr: 'Ouvrir dans un nouvel onglet' },
  failed: { en: 'The page did not load', fr: 'La page ne s’est pas chargée' },
  failedHelp: {
    en: 'Check your connection. If you had already confirmed on it, the result will still show in the app.',
    fr: 'Vérifiez votre connexion. Si vous y aviez déjà confirmé, le résultat s’affichera quand même dans l’application.',
  },
  noApp: {
    en: 'That app is not on this phone. Continue on this page.',
    fr: 'Cette application n’est pas sur ce téléphone. Continuez sur cette page.',
  },
})
