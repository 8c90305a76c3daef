import type { AlertCatalog } from './definition'

export const postsAlerts = {
  'post.liked': {
    kind: 'like',
    path: 'posts/{id}',
    en: '{name} liked your post',
    fr: '{name} a aimé votre publication',
  },
  'post.commented': {
    kind: 'comment',
    path: 'posts/{id}',
    en: '{name} commented on your post',
    fr: '{name} a commenté votre publication',
  },
} satisfies AlertCatalog
