import type { AlertCatalog } from './definition'

const profile = { kind: 'follow', path: 'people/{id}' } as const
const request = { kind: 'txn', path: 'requests/{id}' } as const

export const peopleAlerts = {
  'follow.started': { ...profile, en: '{name} now follows you', fr: '{name} vous suit désormais' },
  'follow.friends': {
    ...profile,
    en: 'You and {name} are now friends',
    fr: '{name} et vous êtes maintenant amis',
  },
  'request.received': {
    ...request,
    en: '{name} asks you for {amount} XOF',
    fr: '{name} vous demande {amount} XOF',
  },
  'request.declined': {
    ...request,
    en: '{name} declined your request for {amount} XOF',
    fr: '{name} a refusé votre demande de {amount} XOF',
  },
} satisfies AlertCatalog
