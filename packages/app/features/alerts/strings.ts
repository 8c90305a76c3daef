import { defineStrings } from '../../i18n/strings'

export const alertStrings = defineStrings('notifications', {
  title: { en: 'Notifications', fr: 'Notifications' },
  filter: { en: 'Show', fr: 'Afficher' },
  all: { en: 'All', fr: 'Tout' },
  money: { en: 'Money', fr: 'Argent' },
  social: { en: 'People', fr: 'Personnes' },
  quote: { en: '“{excerpt}”', fr: '« {excerpt} »' },
  unread: { en: 'Unread', fr: 'Non lue' },
  markAllRead: { en: 'Mark all as read', fr: 'Tout marquer comme lu' },
  empty: { en: 'Nothing new', fr: 'Rien de nouveau' },
  emptyHelp: {
    en: 'Payments, followers, likes, comments and messages show up here.',
    fr: 'Les paiements, abonnés, mentions J’aime, commentaires et messages s’affichent ici.',
  },
})
