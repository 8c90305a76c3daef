import { defineStrings } from './strings'

export const commonStrings = defineStrings('common', {
  back: { en: 'Back', fr: 'Retour' },
  cancel: { en: 'Cancel', fr: 'Annuler' },
  close: { en: 'Close', fr: 'Fermer' },
  continue: { en: 'Continue', fr: 'Continuer' },
  delete: { en: 'Delete', fr: 'Supprimer' },
  done: { en: 'Done', fr: 'Terminé' },
  erase: { en: 'Erase', fr: 'Effacer' },
  loading: { en: 'Loading', fr: 'Chargement' },
  more: { en: 'More', fr: 'Plus' },
  retry: { en: 'Try again', fr: 'Réessayer' },
  save: { en: 'Save', fr: 'Enregistrer' },
  sendMoney: { en: 'Send money', fr: 'Envoyer de l’argent' },
  signOut: { en: 'Sign out', fr: 'Se déconnecter' },
  offline: { en: "You're offline", fr: 'Vous êtes hors ligne' },
  outage: {
    en: 'Our service is down. Your network is fine.',
    fr: 'Notre service est en panne. Votre réseau fonctionne.',
  },
  unanswered: {
    en: 'No answer came, so it may or may not be done.',
    fr: 'Aucune réponse : c’est peut-être fait, ou non.',
  },
  offlineHelp: {
    en: 'This will load when the network is back.',
    fr: 'Le contenu s’affichera au retour du réseau.',
  },
  loadFailed: { en: 'This did not load', fr: 'Le chargement a échoué' },
  gone: { en: 'This is no longer available', fr: 'Ce contenu n’est plus disponible' },
  demo: { en: 'Demo: the money is not real', fr: 'Démo : l’argent est fictif' },
  justNow: { en: 'now', fr: 'à l’instant' },
  minutes: { en: '{count} min', fr: '{count} min' },
  hours: { en: '{count} h', fr: '{count} h' },
  days: { en: '{count} d', fr: '{count} j' },
  today: { en: 'Today', fr: 'Aujourd’hui' },
  yesterday: { en: 'Yesterday', fr: 'Hier' },
})
