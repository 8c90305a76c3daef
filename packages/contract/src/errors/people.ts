import type { ErrorCatalog } from './definition'

export const peopleErrors = {
  not_yourself: {
    status: 422,
    en: 'You cannot do this to your own account.',
    fr: 'Cette action est impossible sur votre propre compte.',
  },
  following_limit: {
    status: 422,
    en: 'You can follow at most {max} people. Unfollow someone first.',
    fr: 'Vous pouvez suivre {max} personnes au plus. Désabonnez-vous d’abord de quelqu’un.',
  },
  follow_request_gone: {
    status: 422,
    en: 'This member no longer asks to follow you.',
    fr: 'Ce membre ne demande plus à vous suivre.',
  },
  messages_restricted: {
    status: 422,
    en: 'This member takes messages only from people they know.',
    fr: 'Ce membre n’accepte les messages que des personnes qu’il connaît.',
  },
  comments_restricted: {
    status: 422,
    en: 'This member takes comments only from people they know.',
    fr: 'Ce membre n’accepte les commentaires que des personnes qu’il connaît.',
  },
  suggestions_expired: {
    status: 422,
    en: 'These suggestions are out of date. Refresh the list.',
    fr: 'Ces suggestions ne sont plus à jour. Actualisez la liste.',
  },
  not_friends: {
    status: 422,
    en: 'You can request money only from a friend: someone you follow who follows you.',
    fr: 'Vous ne pouvez demander de l’argent qu’à un ami : une personne que vous suivez et qui vous suit.',
  },
  too_many_requests_open: {
    status: 422,
    en: 'This friend already has {max} of your requests to answer. Cancel one first.',
    fr: 'Cet ami a déjà {max} de vos demandes en attente. Annulez-en une d’abord.',
  },
  request_closed: {
    status: 422,
    en: 'This request is no longer open.',
    fr: 'Cette demande n’est plus en attente.',
  },
} satisfies ErrorCatalog
