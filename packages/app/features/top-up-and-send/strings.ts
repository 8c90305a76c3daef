import { defineStrings } from '../../i18n/strings'

export const topUpAndSendStrings = defineStrings('top-up-and-send', {
  title: { en: 'Top up and send', fr: 'Recharger et envoyer' },
  toSend: { en: 'To send', fr: 'À envoyer' },
  balance: { en: 'In your wallet', fr: 'Votre solde' },
  from: { en: 'Top up from', fr: 'Recharger depuis' },
  smallest: {
    en: 'The smallest top-up is {amount} XOF. The rest stays in your wallet.',
    fr: 'La recharge minimale est de {amount} F CFA. Le reste demeure dans votre portefeuille.',
  },
  topUp: { en: 'Top up {amount} XOF', fr: 'Recharger {amount} F CFA' },
  linkAndTopUp: { en: 'Link and top up {amount} XOF', fr: 'Associer et recharger {amount} F CFA' },
  other: { en: 'Change', fr: 'Changer' },
  enough: {
    en: 'Your balance now covers this send',
    fr: 'Votre solde couvre maintenant cet envoi',
  },
  noHelp: {
    en: 'A top-up would not let this send go',
    fr: 'Une recharge ne permettrait pas cet envoi',
  },
  review: { en: 'Review the send', fr: 'Vérifier l’envoi' },
})
