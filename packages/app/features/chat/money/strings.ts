import { defineStrings } from '../../../i18n/strings'

export const cardStrings = defineStrings('money-cards', {
  sent: { en: 'Payment sent', fr: 'Paiement envoyé' },
  received: { en: 'Payment received', fr: 'Paiement reçu' },
  incoming: { en: 'Request to you', fr: 'Demande reçue' },
  outgoing: { en: 'Your request', fr: 'Votre demande' },
  share: { en: 'Share of a bill', fr: 'Part d’une addition' },
  note: { en: '“{note}”', fr: '« {note} »' },
  pay: { en: 'Pay {amount} XOF', fr: 'Payer {amount} F CFA' },
  request: { en: 'Request', fr: 'Demander' },
})
