import type { AlertCatalog } from './definition'

const devices = { kind: 'security', path: 'settings/devices' } as const

export const accountAlerts = {
  'session.started': {
    ...devices,
    en: 'A new device signed in to your account. If it was not you, sign it out',
    fr: 'Un nouvel appareil s’est connecté à votre compte. Si ce n’est pas vous, déconnectez-le',
  },
  'pin.reset': {
    ...devices,
    en: 'Your PIN was reset. No money can leave your wallet for 24 hours',
    fr: 'Votre code PIN a été réinitialisé. Aucune sortie d’argent pendant 24 heures',
  },
  'pin.reset_cancelled': {
    ...devices,
    en: 'The PIN reset was cancelled. Your earlier PIN works again',
    fr: 'La réinitialisation a été annulée. Votre ancien code PIN fonctionne à nouveau',
  },
} satisfies AlertCatalog
