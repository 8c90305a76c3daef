import type { AlertCatalog } from './definition'

const settings = { kind: 'security', path: 'settings' } as const
const notice = { kind: 'security', path: 'notifications' } as const
const receipt = { kind: 'txn', path: 'transactions/{id}' } as const

export const supportAlerts = {
  'member.suspended': {
    ...settings,
    en: 'Support suspended your account. Your balance is kept',
    fr: 'L’assistance a suspendu votre compte. Votre solde est conservé',
  },
  'member.active': {
    ...settings,
    en: 'Your suspension is lifted',
    fr: 'Votre suspension est levée',
  },
  'post.hidden': {
    ...notice,
    en: 'Support hid something that you posted, after a report',
    fr: 'L’assistance a masqué une de vos publications après un signalement',
  },
  'comment.hidden': {
    ...notice,
    en: 'Support hid one of your comments, after a report',
    fr: 'L’assistance a masqué un de vos commentaires après un signalement',
  },
  'content.restored': {
    ...notice,
    en: 'Support looked again, and what it hid is back',
    fr: 'Après réexamen, l’assistance a rétabli ce qu’elle avait masqué',
  },
  'dispute.resolved': {
    ...receipt,
    en: 'Support resolved the problem that you reported',
    fr: 'L’assistance a résolu le problème que vous avez signalé',
  },
  'dispute.dismissed': {
    ...receipt,
    en: 'Support looked into your report and made no change',
    fr: 'L’assistance a examiné votre signalement, sans rien modifier',
  },
} satisfies AlertCatalog
