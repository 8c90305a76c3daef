import { heldLimits } from '@snp/contract'
import { defineStrings } from '../../i18n/strings'

export const heldStrings = defineStrings('held', {
  title: { en: 'Money waiting', fr: 'Argent en attente' },
  waiting: { en: '{amount} XOF is waiting for you', fr: '{amount} F CFA vous attendent' },
  waitingMany: {
    en: 'Several payments are waiting for you',
    fr: 'Plusieurs paiements vous attendent',
  },
  notYours: {
    en: 'The money is not yours until you accept it.',
    fr: 'Cet argent n’est à vous qu’une fois accepté.',
  },
  goesBack: {
    en: 'The sender can still cancel, and it goes back on {date}.',
    fr: 'L’expéditeur peut encore annuler, et il lui revient le {date}.',
  },
  accept: { en: 'Accept', fr: 'Accepter' },
  acceptAmount: { en: 'Accept {amount} XOF', fr: 'Accepter {amount} F CFA' },
  decline: { en: 'Decline', fr: 'Refuser' },
  declineAmount: { en: 'Decline {amount} XOF', fr: 'Refuser {amount} F CFA' },
  declineTitle: { en: 'Decline this money?', fr: 'Refuser cet argent ?' },
  declineBody: {
    en: 'The {amount} XOF goes back to its sender, who is told that it was declined.',
    fr: 'Les {amount} F CFA retournent à l’expéditeur, qui est informé du refus.',
  },
  declined: { en: 'It went back to its sender', fr: 'L’argent est retourné à l’expéditeur' },
  unsure: {
    en: 'No answer came, so it may or may not be done. It is safe to try again.',
    fr: 'Aucune réponse : c’est peut-être fait, ou non. Vous pouvez réessayer sans risque.',
  },
  prove: { en: 'Confirm my number', fr: 'Confirmer mon numéro' },
  none: { en: 'No money is waiting', fr: 'Aucun argent en attente' },
  noneHelp: {
    en: `Money sent to {phone} waits here until you accept it, its sender cancels, or ${heldLimits.waitDays} days pass.`,
    fr: `L’argent envoyé au {phone} attend ici jusqu’à votre accord, son annulation, ou pendant ${heldLimits.waitDays} jours.`,
  },
  toWallet: { en: 'Open my wallet', fr: 'Ouvrir mon portefeuille' },
  comesBack: { en: 'Comes back on', fr: 'Vous revient le' },
  number: { en: 'Number', fr: 'Numéro' },
  shareLink: { en: 'Share the link', fr: 'Partager le lien' },
  cancel: { en: 'Cancel payment', fr: 'Annuler l’envoi' },
  cancelTitle: { en: 'Take this money back?', fr: 'Reprendre cet argent ?' },
  cancelBody: {
    en: 'The {amount} XOF returns to your wallet, and can no longer be accepted.',
    fr: 'Les {amount} F CFA reviennent dans votre portefeuille, et ne pourront plus être acceptés.',
  },
  cancelAction: { en: 'Take it back', fr: 'Le reprendre' },
})
