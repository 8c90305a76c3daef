import { defineStrings } from '../../i18n/strings'

export const alertStrings = defineStrings('notifications', {
  title: { en: 'Notifications', fr: 'Notifications' },
  bell_one: { en: 'Notifications, {count} unread', fr: 'Notifications, {count} non lue' },
  bell_other: { en: 'Notifications, {count} unread', fr: 'Notifications, {count} non lues' },
  unread: { en: 'Unread', fr: 'Non lue' },
  markAllRead: { en: 'Mark all as read', fr: 'Tout marquer comme lu' },
  empty: { en: 'Nothing new', fr: 'Rien de nouveau' },
  emptyHelp: {
    en: 'Payments, followers, likes, comments and messages show up here.',
    fr: 'Les paiements, abonnés, mentions J’aime, commentaires et messages s’affichent ici.',
  },
  alwaysOn: { en: 'Always on', fr: 'Toujours activé' },
  txn: { en: 'Payments', fr: 'Paiements' },
  follow: { en: 'New followers', fr: 'Nouveaux abonnés' },
  like: { en: 'Likes', fr: 'Mentions J’aime' },
  comment: { en: 'Comments', fr: 'Commentaires' },
  message: { en: 'Messages', fr: 'Messages' },
  security: { en: 'Security', fr: 'Sécurité' },
})
