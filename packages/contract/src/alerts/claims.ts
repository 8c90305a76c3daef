import type { AlertCatalog } from './definition'

/** `hasOwnText`: the held send texts the number itself, under its own limits. */
const claims = { kind: 'txn', path: 'claims', hasOwnText: true } as const

/** For the member whose number was paid. One that says money waits is rewritten when it no longer does. */
export const claimAlerts = {
  'claim.waiting': {
    ...claims,
    en: '{name} wants to send you {amount} XOF. It is not yours until you accept it',
    fr: '{name} veut vous envoyer {amount} F CFA. Ils ne sont à vous qu’une fois acceptés',
  },
  'claim.unnamed': {
    ...claims,
    en: '{amount} XOF is waiting for your number. It is not yours until you accept it',
    fr: '{amount} F CFA attendent votre numéro. Ils ne sont à vous qu’une fois acceptés',
  },
  'claim.gone': {
    ...claims,
    en: '{amount} XOF went back to its sender before you accepted it',
    fr: '{amount} F CFA sont retournés à l’expéditeur avant que vous ne les acceptiez',
  },
} satisfies AlertCatalog
