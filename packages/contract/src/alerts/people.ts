import type { AlertCatalog } from './definition'

const profile = { kind: 'follow', path: 'people/{id}' } as const

export const peopleAlerts = {
  'follow.started': { ...profile, en: '{name} now follows you', fr: '{name} vous suit désormais' },
  'follow.requested': {
    ...profile,
    en: '{name} asks to follow you',
    fr: '{name} demande à vous suivre',
  },
  'follow.accepted': {
    ...profile,
    en: '{name} accepted your request to follow',
    fr: '{name} a accepté votre demande d’abonnement',
  },
  'follow.friends': {
    ...profile,
    en: 'You and {name} are now friends',
    fr: '{name} et vous êtes maintenant amis',
  },
} satisfies AlertCatalog
