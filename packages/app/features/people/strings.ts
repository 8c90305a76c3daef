import { defineStrings } from '../../i18n/strings'

export const privacyStrings = defineStrings('privacy', {
  title: { en: 'Privacy', fr: 'Confidentialité' },
  isPrivate: { en: 'Private account', fr: 'Compte privé' },
  isPrivateHelp: {
    en: 'You approve each new follower. Only followers see your posts, stories and lists. Anyone can still find and pay you.',
    fr: 'Vous acceptez chaque nouvel abonné. Seuls vos abonnés voient vos publications, stories et listes. Tout le monde peut encore vous trouver et vous payer.',
  },
  goPublic: { en: 'Make it public', fr: 'Le rendre public' },
  goPublicBody: {
    en: 'Any member will see your posts for everyone, and all who are waiting will follow you.',
    fr: 'Tous les membres verront vos publications ouvertes à tous, et ceux qui attendent vous suivront.',
  },
  isFoundByNumber: { en: 'Be found by my number', fr: 'Me trouver par mon numéro' },
  isFoundByNumberHelp: {
    en: 'People who have your number see your name and photo, to follow or pay you.',
    fr: 'Ceux qui ont votre numéro voient votre nom et votre photo, pour vous suivre ou vous payer.',
  },
  question: {
    en: 'Let people find you by your number?',
    fr: 'Peut-on vous trouver par votre numéro ?',
  },
  yes: { en: 'Yes', fr: 'Oui' },
  no: { en: 'No', fr: 'Non' },
  answered: {
    en: 'You can change this in Settings',
    fr: 'Vous pourrez changer cela dans les Réglages',
  },
  whoMayMessage: { en: 'Who may message me', fr: 'Qui peut m’écrire' },
  whoMayMessageHelp: {
    en: 'Anyone you have written to can answer.',
    fr: 'Ceux à qui vous avez écrit peuvent toujours répondre.',
  },
  whoMayComment: { en: 'Who may comment', fr: 'Qui peut commenter' },
  everyone: { en: 'Everyone', fr: 'Tout le monde' },
  following: { en: 'People I follow', fr: 'Mes abonnements' },
  friends: { en: 'Friends', fr: 'Mes amis' },
  noRequests: { en: 'Nobody is waiting', fr: 'Personne n’attend' },
  noRequestsHelp: {
    en: 'While your account is private, those who ask to follow you show here.',
    fr: 'Quand votre compte est privé, ceux qui demandent à vous suivre s’affichent ici.',
  },
  muted: { en: 'Muted', fr: 'Comptes masqués' },
  noneMuted: { en: 'Nobody is muted', fr: 'Aucun compte masqué' },
  noneMutedHelp: {
    en: 'From a profile’s menu, mute its posts or stories without unfollowing.',
    fr: 'Dans le menu d’un profil, masquez ses publications ou ses stories sans cesser de le suivre.',
  },
  mutesPosts: { en: 'Posts', fr: 'Publications' },
  mutesStories: { en: 'Stories', fr: 'Stories' },
  change: { en: 'Change', fr: 'Modifier' },
})
