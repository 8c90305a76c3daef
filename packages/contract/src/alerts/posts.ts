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
  'post.mentioned': {
    kind: 'comment',
    path: 'posts/{id}',
    en: '{name} mentioned you in a post',
    fr: '{name} vous a mentionné dans une publication',
  },
  'story.mentioned': {
    kind: 'comment',
    path: 'posts/{id}',
    en: '{name} mentioned you in a story',
    fr: '{name} vous a mentionné dans une story',
  },
  'comment.mentioned': {
    kind: 'comment',
    path: 'posts/{id}?commentId={commentId}',
    en: '{name} mentioned you in a comment',
    fr: '{name} vous a mentionné dans un commentaire',
  },
  'comment.answered': {
    kind: 'comment',
    path: 'posts/{id}?commentId={commentId}',
    en: '{name} answered your comment',
    fr: '{name} a répondu à votre commentaire',
  },
} satisfies AlertCatalog
