import { formatNumber, type Language, type Wording } from '../core/language'
import { lookUp } from '../core/look-up'
import { checkAmount } from '../rules/amounts'
import type { Transaction } from '../transaction'
import { balanceChangeOf, isOutgoing, refundableOf, standingAmountOf } from '../transaction-states'
import { partyOf, sayOf, typeNameOf } from './names'
import { numberStories } from './number-stories'
import { describeDebt, describeDispute, describeFailure } from './remarks'
import { sendStories } from './send-stories'
import { type Situation, situationOf } from './situation'
import { type Mood, type PaymentAction, type Story, statusWords } from './story'
import { type TimelineLine, timelineOf } from './timeline'
import { transferStories } from './transfer-stories'

const stories: Record<Exclude<Situation, 'unknown'>, Story> = {
  ...sendStories,
  ...numberStories,
  ...transferStories,
}

/** All that a row, a receipt, its picture or a card says of one transaction. */
export interface PaymentDescription {
  situation: Situation
  mood: Mood
  /** The person or the method on the other side. */
  party: string
  /** What stands of it, with its sign. An ended one that did not move the balance has no sign. */
  amount: string
  status: string
  headline: string
  detail: string
  /** Why it failed, or what is owed for it. */
  remark: string | null
  dispute: string | null
  timeline: TimelineLine[]
  actions: PaymentAction[]
}

/** The mood of the outcome that an alert is named after. */
export function moodOfAlert(event: string): Mood {
  return lookUp(stories, event.replace('payout.', 'withdrawal.'))?.mood ?? 'plain'
}

/** For a type or a status that a newer server has added. */
function plainStory(transaction: Transaction): Story {
  return {
    mood: 'plain',
    status: lookUp(statusWords, transaction.status) ?? { en: 'Recorded', fr: 'Enregistré' },
    headline: typeNameOf(transaction),
    detail: {
      en: 'Update the app to see more about it.',
      fr: 'Mettez l’application à jour pour en savoir plus.',
    },
  }
}

function amountOf(transaction: Transaction, mood: Mood, language: Language): string {
  const hasMoved = balanceChangeOf(transaction) !== 0
  const isSigned = hasMoved || mood === 'waiting'
  const sign = isOutgoing(transaction) ? '−' : '+'
  const amount = hasMoved ? standingAmountOf(transaction) : transaction.amount
  return (isSigned ? sign : '') + formatNumber(amount, language)
}

function isPossible(action: PaymentAction, transaction: Transaction): boolean {
  // A deleted member has no handle.
  const hasPayee = Boolean(transaction.counterparty?.handle)
  if (action === 'sendAgain') return hasPayee
  if (action === 'sendBack')
    return hasPayee && !transaction.refundOfId && !checkAmount(refundableOf(transaction))
  return action !== 'openPage' || transaction.nextStep?.kind === 'page'
}

function remarkOf(transaction: Transaction, mood: Mood, language: Language): string | null {
  const { debt, method, failureReason } = transaction
  if (debt) return describeDebt(debt, language)
  return mood === 'undone' && method && failureReason
    ? describeFailure(failureReason, language)
    : null
}

/** `now` is the server's time in milliseconds, since a transfer becomes late by time alone. */
export function describePayment(
  transaction: Transaction,
  language: Language,
  now: number,
): PaymentDescription {
  const situation = situationOf(transaction, now)
  const story = situation === 'unknown' ? plainStory(transaction) : stories[situation]
  const { mood, offers = [] } = story
  const party = partyOf(transaction, language)
  const tell = (wording: Wording): string =>
    sayOf(transaction, wording, language, {
      name: party,
      amount: transaction.amount,
      reversed: transaction.reversedAmount,
      returned: transaction.returnedAmount,
    })
  const timeline = timelineOf(transaction, story, language)
  const isAsMade = !timeline.some(({ mark }) => mark === 'past')
  return {
    situation,
    mood,
    party,
    amount: amountOf(transaction, mood, language),
    status: tell(story.status),
    headline: tell(story.headline),
    detail: tell(story.detail),
    remark: remarkOf(transaction, mood, language),
    dispute: describeDispute(transaction, isAsMade, language),
    timeline,
    actions: offers.filter((action) => isPossible(action, transaction)),
  }
}
