import type { AlertCatalog } from './definition'

const devices = { kind: 'security', path: 'settings/devices' } as const

export const accountAlerts = {
  'session.started': {
    ...devices,
    en: 'A new device signed in to your account. If it was not you, sign it out',
    fr: 'Un nouvel appareil s’est connecté à votre compte. Si ce n’est pas vous, déconnectez-le',
  },
  'pin.locked': {
    ...devices,
    en: 'Five wrong PINs locked your wallet for 30 minutes. If it was not you, check your devices',
    fr: 'Cinq codes PIN erronés ont bloqué votre portefeuille 30 minutes. Si ce n’est pas vous, vérifiez vos appareils',
  },
  'pin.locked_on_new_device': {
    ...devices,
    en: 'A new device tried five wrong PINs. If it was not you, sign it out',
    fr: 'Un nouvel appareil a essayé cinq codes PIN erronés. Si ce n’est pas vous, déconnectez-le',
  },
  'pin.changed': {
    ...devices,
    en: 'Your PIN was changed. If it was not you, tell support at once',
    fr: 'Votre code PIN a été changé. Si ce n’est pas vous, prévenez tout de suite l’assistance',
  },
  'pin.reset': {
    ...devices,
    hasOwnText: true,
    en: 'A new PIN was asked for. No money can leave your wallet for 24 hours',
    fr: 'Un nouveau code PIN a été demandé. Aucune sortie d’argent pendant 24 heures',
  },
  'pin.reset_cancelled': {
    ...devices,
    en: 'The PIN reset was cancelled',
    fr: 'La réinitialisation du code PIN a été annulée',
  },
  'pin.reset_done': {
    ...devices,
    en: 'Your new PIN now works. Sign out any device that is not yours',
    fr: 'Votre nouveau code PIN est actif. Déconnectez tout appareil qui n’est pas le vôtre',
  },
  'pin.voided': {
    ...devices,
    hasOwnText: true,
    en: 'Support reset your PIN and signed every device out',
    fr: 'L’assistance a réinitialisé votre code PIN et déconnecté tous les appareils',
  },
  'number.change_asked': {
    ...devices,
    hasOwnText: true,
    en: 'Your account moves to a new number in 24 hours. No money can leave until then',
    fr: 'Votre compte passe à un nouveau numéro dans 24 heures. Aucune sortie d’argent d’ici là',
  },
  'number.change_cancelled': {
    ...devices,
    en: 'The change of number was cancelled',
    fr: 'Le changement de numéro a été annulé',
  },
  'number.changed': {
    ...devices,
    en: 'Your account now uses your new number',
    fr: 'Votre compte utilise maintenant votre nouveau numéro',
  },
  'number.detached': {
    kind: 'security',
    path: 'settings/number',
    en: 'Your number now belongs to someone else. Add your new one, or you cannot sign in again',
    fr: 'Votre numéro appartient désormais à quelqu’un d’autre. Ajoutez le nouveau pour pouvoir vous reconnecter',
  },
} satisfies AlertCatalog
