import type { Language, Wording } from '../core/language'
import { lookUp } from '../core/look-up'
import type { TimelineStep, Transaction } from '../transaction'
import type { TransactionType } from '../transaction-states'
import { partyOf, sayOf } from './names'
import type { Story } from './story'

/** Only `done` is a green tick. `past` happened too, but is not how the payment stands. */
export type Mark = 'done' | 'past' | 'failed' | 'undone' | 'current' | 'ahead'

export interface TimelineLine {
  mark: Mark
  label: string
  at: string | null
}

/** The same step reads differently from each side of a payment. */
type StepRule = Wording & { mark?: Mark; byType?: Partial<Record<TransactionType, Wording>> }

const delivered = { en: 'Delivered', fr: 'Versé' }
const added = { en: 'Added to your balance', fr: 'Ajouté à votre solde' }
const returned = { en: 'Returned to your wallet', fr: 'Retourné à votre portefeuille' }

const steps: Record<TimelineStep, StepRule> = {
  requested: { en: 'Requested', fr: 'Demandé' },
  debited: {
    en: 'Left your wallet',
    fr: 'Débité de votre portefeuille',
    byType: { receipt: { en: 'Left their wallet', fr: 'Débité de son portefeuille' } },
  },
  submitted: { en: 'Sent to {operator}', fr: 'Transmis à {operator}' },
  accepted: { en: '{operator} has the request', fr: '{operator} a reçu la demande' },
  claimed: {
    en: 'Accepted by {name}',
    fr: 'Accepté par {name}',
    byType: { receipt: { en: 'You accepted it', fr: 'Vous l’avez accepté' } },
  },
  cancelled: { mark: 'undone', en: 'Cancelled by you', fr: 'Annulé par vous' },
  declined: { mark: 'undone', en: 'Declined', fr: 'Refusé' },
  expired: { mark: 'undone', en: 'Nobody accepted it', fr: 'Personne ne l’a accepté' },
  completed: {
    en: 'Completed',
    fr: 'Terminé',
    byType: {
      send: delivered,
      withdrawal: delivered,
      receipt: added,
      deposit: added,
      recovery: { en: 'Taken from your balance', fr: 'Repris sur votre solde' },
    },
  },
  failed: { mark: 'failed', en: 'Failed', fr: 'Échec' },
  reversed: {
    mark: 'undone',
    en: 'Reversed',
    fr: 'Annulé',
    byType: {
      send: returned,
      withdrawal: returned,
      recovery: returned,
      receipt: { en: 'Returned to the sender', fr: 'Retourné à l’expéditeur' },
    },
  },
  partly_reversed: {
    mark: 'undone',
    en: 'Support reversed {amount} XOF',
    fr: 'L’assistance a annulé {amount} F CFA',
  },
  sent_back: { mark: 'undone', en: '{amount} XOF sent back', fr: '{amount} F CFA remboursés' },
  return_reversed: {
    mark: 'undone',
    en: 'Support reversed {amount} XOF of the refund',
    fr: 'L’assistance a annulé {amount} F CFA du remboursement',
  },
  contradicted: {
    mark: 'failed',
    en: '{operator} said that it failed',
    fr: '{operator} a annoncé son échec',
    byType: { withdrawal: { en: '{operator} paid it too', fr: '{operator} l’a aussi versé' } },
  },
  confirmed: { en: '{operator} confirmed it after all', fr: '{operator} l’a finalement confirmée' },
  written_off: {
    mark: 'undone',
    en: 'Support cancelled the debt',
    fr: 'L’assistance a annulé la dette',
  },
}

const unknownStep: StepRule = { mark: 'past', en: 'Updated', fr: 'Mis à jour' }

/** The steps that the server recorded, then, while under way, what is awaited and what is left. */
export function timelineOf(
  transaction: Transaction,
  { mood, awaiting }: Story,
  language: Language,
): TimelineLine[] {
  const { type, timeline } = transaction
  const name = partyOf(transaction, language)
  const usual: Mark = mood === 'done' || mood === 'waiting' ? 'done' : 'past'
  const line = (rule: StepRule, mark: Mark, at: string | null, amount?: number): TimelineLine => {
    const wording = lookUp(rule.byType ?? {}, type) ?? rule
    return { mark, at, label: sayOf(transaction, wording, language, { amount, name }) }
  }
  const recorded = timeline.map(({ step, at, amount }) => {
    const rule = lookUp(steps, step) ?? unknownStep
    // A setback is drawn as `past` when the payment succeeded after all.
    return line(rule, rule.mark ? (mood === 'done' ? 'past' : rule.mark) : usual, at, amount)
  })
  if (!awaiting) return recorded
  return [...recorded, line(awaiting, 'current', null), line(steps.completed, 'ahead', null)]
}
