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
    en: 'You can request money only from someone who follows you or has paid you.',
    fr: 'Vous ne pouvez demander de l’argent qu’à une personne qui vous suit ou qui vous a déjà payé.',
  },
  too_many_requests_open: {
    status: 422,
    en: 'This person already has {max} of your requests to answer. Cancel one first.',
    fr: 'Cette personne a déjà {max} de vos demandes en attente. Annulez-en une d’abord.',
  },
  already_reminded: {
    status: 422,
    en: 'A reminder has already gone. You can send one a day.',
    fr: 'Un rappel est déjà parti. Vous pouvez en envoyer un par jour.',
  },
  shares_do_not_add_up: {
    status: 422,
    en: 'The shares must add up to the bill exactly.',
    fr: 'La somme des parts doit être exactement égale à l’addition.',
  },
  payer_repeated: {
    status: 422,
    en: 'Each person has one share of a bill.',
    fr: 'Chaque personne a une seule part de l’addition.',
  },
  request_closed: {
    status: 422,
    en: 'This request is no longer open.',
    fr: 'Cette demande n’est plus en attente.',
  },
} satisfies ErrorCatalog
