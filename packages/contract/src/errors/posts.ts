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
  feed_expired: {
    status: 410,
    en: 'Your feed has moved on. Refresh it to see more.',
    fr: 'Votre fil a changé. Actualisez-le pour voir la suite.',
  },
} satisfies ErrorCatalog
