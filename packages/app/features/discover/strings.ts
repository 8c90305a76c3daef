import { defineStrings } from '../../i18n/strings'

export const discoverStrings = defineStrings('discover', {
  filter: { en: 'Filter by interest', fr: 'Filtrer par centre d’intérêt' },
  forYou: { en: 'For you', fr: 'Pour vous' },
  suggested: { en: 'Suggested by your interests', fr: 'D’après vos centres d’intérêt' },
  byInterest: { en: 'People into: {interest}', fr: 'Ils aiment : {interest}' },
  dismiss: { en: 'Stop suggesting {name}', fr: 'Ne plus suggérer {name}' },
  noneShared: { en: 'Other interests than yours', fr: 'D’autres centres d’intérêt que vous' },
  allSeen: { en: 'Nobody new here', fr: 'Personne de nouveau ici' },
  allSeenHelp: {
    en: 'Try another interest, or search by name.',
    fr: 'Essayez un autre centre d’intérêt, ou cherchez un nom.',
  },
  editInterests: { en: 'Edit my interests', fr: 'Modifier mes centres d’intérêt' },
  recent: { en: 'Recent searches', fr: 'Recherches récentes' },
  clear: { en: 'Clear', fr: 'Effacer' },
  closeSearch: { en: 'Close search', fr: 'Fermer la recherche' },
})
