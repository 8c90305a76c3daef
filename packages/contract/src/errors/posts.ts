import type { ErrorCatalog } from './definition'

export const postsErrors = {
  post_empty: {
    status: 422,
    en: 'Add a photo, a video or a few words.',
    fr: 'Ajoutez une photo, une vidéo ou quelques mots.',
  },
  video_not_alone: {
    status: 422,
    en: 'A video goes on its own. Remove the other photos or videos.',
    fr: 'Une vidéo se publie seule. Retirez les autres photos ou vidéos.',
  },
  comment_unavailable: {
    status: 422,
    en: 'The comment that you are answering is no longer there.',
    fr: 'Le commentaire auquel vous répondez n’est plus là.',
  },
  post_unavailable: {
    status: 422,
    en: 'This post is no longer available.',
    fr: 'Cette publication n’est plus disponible.',
  },
  post_sold: {
    status: 422,
    en: 'This has been sold. Nothing was paid.',
    fr: 'Cet article a été vendu. Rien n’a été payé.',
  },
  price_changed: {
    status: 422,
    en: 'The price is now {amount} XOF. Nothing was paid.',
    fr: 'Le prix est maintenant de {amount} F CFA. Rien n’a été payé.',
  },
  too_many_saved: {
    status: 422,
    en: 'You can save up to {max} posts. Remove some first.',
    fr: 'Vous pouvez enregistrer jusqu’à {max} publications. Retirez-en d’abord.',
  },
  feed_expired: {
    status: 410,
    en: 'Your feed has moved on. Refresh it to see more.',
    fr: 'Votre fil a changé. Actualisez-le pour voir la suite.',
  },
} satisfies ErrorCatalog
