import type { Wording } from '../core/language'

/**
 * `done`: it went through, and stands. `undone`: it moved nothing in the end. `changed`: it went
 * through, and then some of it came back or was taken back. `plain` claims nothing.
 */
export type Mood = 'waiting' | 'done' | 'changed' | 'undone' | 'plain'

export type PaymentAction =
  | 'sendAgain'
  | 'sendBack'
  | 'retry'
  | 'enterCode'
  | 'openPage'
  | 'shareLink'
  | 'cancel'
  | 'payNumberAgain'

/**
 * How one situation is told. Wordings can use `{name}` (the person or method), `{operator}`,
 * `{amount}`, `{reversed}` and `{returned}`.
 */
export interface Story {
  mood: Mood
  /** A word or two, for a row. */
  status: Wording
  /** Answers "where is my money?". */
  headline: Wording
  detail: Wording
  offers?: PaymentAction[]
  /** What the timeline waits for. */
  awaiting?: Wording
}

export const statusWords = {
  pending: { en: 'Pending', fr: 'En attente' },
  processing: { en: 'Processing', fr: 'En cours' },
  completed: { en: 'Completed', fr: 'Terminé' },
  failed: { en: 'Failed', fr: 'Échec' },
  reversed: { en: 'Reversed', fr: 'Annulé' },
}
