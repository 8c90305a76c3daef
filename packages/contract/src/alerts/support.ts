import type { AlertCatalog } from './definition'

const settings = { kind: 'security', path: 'settings' } as const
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
