import { defineStrings } from '../../i18n/strings'

export const peopleStrings = defineStrings('people', {
  follow: { en: 'Follow', fr: 'Suivre' },
  followBack: { en: 'Follow back', fr: 'Suivre aussi' },
  isFollowing: { en: 'Following', fr: 'Suivi' },
  friends: { en: 'Friends', fr: 'Amis' },
  withName: { en: '{action}: {name}', fr: '{action} : {name}' },
  friend: { en: 'Friend', fr: 'Ami' },
  followsYou: { en: 'Follows you', fr: 'Vous suit' },
  mutual_one: { en: '{count} mutual friend', fr: '{count} ami en commun' },
  mutual_other: { en: '{count} mutual friends', fr: '{count} amis en commun' },
  followers: { en: 'Followers', fr: 'Abonnés' },
  following: { en: 'Following', fr: 'Abonnements' },
  'mutual-friends': { en: 'Mutual friends', fr: 'Amis en commun' },
  search: { en: 'Name or @handle', fr: 'Nom ou @pseudo' },
  noMatch: { en: 'Nobody matches “{text}”', fr: 'Aucun résultat pour « {text} »' },
  noMatchHelp: {
    en: 'Check the spelling, or try their @handle.',
    fr: 'Vérifiez l’orthographe, ou essayez son @pseudo.',
  },
  nobody: { en: 'Nobody here yet', fr: 'Personne pour l’instant' },
  nobodyHelp: {
    en: 'When two people follow each other, they become friends.',
    fr: 'Quand deux personnes se suivent, elles deviennent amies.',
  },
  findPeople: { en: 'Find people', fr: 'Trouver des personnes' },
  moreAbout: { en: 'More about {name}', fr: 'Plus d’actions pour {name}' },
  removeFollower: { en: 'Remove follower', fr: 'Retirer de mes abonnés' },
  removeFollowerBody: {
    en: '{name} will stop following you, and will not be told.',
    fr: '{name} ne vous suivra plus, et n’en recevra pas d’alerte.',
  },
  block: { en: 'Block', fr: 'Bloquer' },
  blockBody: {
    en: 'You and {name} will no longer see, follow, message or pay each other. They will not be told. You can undo this in Settings.',
    fr: '{name} et vous ne pourrez plus vous voir, vous suivre, vous écrire ni vous payer. Cette personne n’en sera pas avertie. Vous pourrez la débloquer dans les Réglages.',
  },
  blocked: { en: 'You blocked {name}', fr: 'Vous avez bloqué {name}' },
  report: { en: 'Report', fr: 'Signaler' },
  lists: { en: 'Lists', fr: 'Listes' },
  reportHelp: {
    en: 'What is wrong? Only support sees your report.',
    fr: 'Quel est le problème ? Seule l’assistance voit votre signalement.',
  },
  reportDetails: { en: 'Details (optional)', fr: 'Précisions (facultatif)' },
  reportSend: { en: 'Send report', fr: 'Envoyer le signalement' },
  reported: { en: 'Thank you. Support will review it.', fr: 'Merci. L’assistance va l’examiner.' },
})
