import { defineStrings } from '../../i18n/strings'

export const storyStrings = defineStrings('stories', {
  yours: { en: 'Your story', fr: 'Votre story' },
  add: { en: 'Add', fr: 'Ajouter' },
  addStory: { en: 'Add to your story', fr: 'Ajouter à votre story' },
  watchYours: { en: 'Watch your story', fr: 'Voir votre story' },
  unseenOf: { en: 'New story from {name}', fr: 'Nouvelle story de {name}' },
  seenOf: { en: 'Seen story from {name}', fr: 'Story déjà vue de {name}' },
  position: { en: 'Story {position} of {total}', fr: 'Story {position} sur {total}' },
  previous: { en: 'Previous', fr: 'Précédente' },
  next: { en: 'Next', fr: 'Suivante' },
  pause: { en: 'Pause', fr: 'Mettre en pause' },
  resume: { en: 'Resume', fr: 'Reprendre' },
  viewCount_one: { en: '{count} view', fr: '{count} vue' },
  viewCount_other: { en: '{count} views', fr: '{count} vues' },
  viewers: { en: 'Seen by', fr: 'Vue par' },
  noViewers: { en: 'Nobody has seen it yet', fr: 'Personne ne l’a encore vue' },
  delete: { en: 'Delete story', fr: 'Supprimer la story' },
  deleteBody: {
    en: 'It goes now, with all its photos, for everyone.',
    fr: 'Elle disparaît tout de suite pour tout le monde, avec toutes ses photos.',
  },
  ended: { en: 'This story has ended', fr: 'Cette story est terminée' },
})
