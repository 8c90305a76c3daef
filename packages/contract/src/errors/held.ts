import { heldLimits } from '../held'
import type { ErrorCatalog } from './definition'

const { newNumbersPerDay, maxWaitingPerSender } = heldLimits

export const heldErrors = {
  too_many_new_numbers: {
    status: 429,
    en: `You can pay ${newNumbersPerDay} new numbers a day. Try this one tomorrow.`,
    fr: `Vous pouvez payer ${newNumbersPerDay} nouveaux numéros par jour. Réessayez demain pour celui-ci.`,
  },
  too_many_held: {
    status: 422,
    en: `${maxWaitingPerSender} of your payments are waiting to be accepted. Cancel one first.`,
    fr: `${maxWaitingPerSender} de vos envois attendent d’être acceptés. Annulez-en un d’abord.`,
  },
  number_unproved: {
    status: 403,
    en: 'First confirm with an SMS code that this number is still yours.',
    fr: 'Confirmez d’abord par un code SMS que ce numéro est toujours le vôtre.',
  },
  claim_on_hold: {
    status: 422,
    en: 'This payment cannot be accepted for now. It is not yours yet.',
    fr: 'Ce paiement ne peut pas être accepté pour le moment. Il n’est pas encore à vous.',
  },
  claim_over_cap: {
    status: 422,
    en: 'This would pass the most that your wallet can hold. It keeps waiting: send or withdraw some money, then accept it.',
    fr: 'Cela dépasserait le plafond de votre portefeuille. L’argent attend : faites un envoi ou un retrait, puis acceptez-le.',
  },
  claim_closed: {
    status: 422,
    en: 'This money is no longer waiting. It went back to its sender.',
    fr: 'Cet argent ne vous attend plus. Il est retourné à son expéditeur.',
  },
  already_accepted: {
    status: 422,
    en: 'Too late: this payment has already been delivered.',
    fr: 'Trop tard : ce paiement a déjà été versé.',
  },
} satisfies ErrorCatalog
