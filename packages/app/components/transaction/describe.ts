import { isOutgoing, isUnderWay, nameOf, type Transaction, transferLimits } from '@snp/contract'
import { formatCount } from '../../i18n/format'
import { currentLanguage, translate } from '../../i18n/strings'
import { serverNow } from '../../stores/server'
import { labelOfMethod } from '../methods/method-row'
import { situationStrings } from './strings'

type Situation = Exclude<keyof typeof situationStrings.table, `${string}Help`>

/** The person or the method on the other side. */
export function otherSideOf({ method, counterparty }: Transaction): string {
  return method ? labelOfMethod(method) : nameOf(counterparty, currentLanguage())
}

export function signedAmountOf(transaction: Transaction): string {
  return `${isOutgoing(transaction) ? '−' : '+'}${formatCount(transaction.amount)}`
}

/** It ended with the money where it started. */
export function isUndone({ status }: Transaction): boolean {
  return status === 'failed' || status === 'reversed'
}

function situationOf(transaction: Transaction): Situation {
  const { type, status, nextStep, createdAt } = transaction
  if (isUnderWay(transaction)) {
    if (nextStep) return nextStep.kind
    if (serverNow() - Date.parse(createdAt) > transferLimits.stuckAfterSeconds * 1000)
      return 'stuck'
  }
  return `${type}.${status}` as Situation
}

/** Answers "where is my money?" in a headline and one line more. */
export function describeSituation(transaction: Transaction): { headline: string; detail: string } {
  const situation = situationOf(transaction)
  const values = { name: otherSideOf(transaction) }
  return {
    headline: translate(situationStrings, situation, values),
    detail: translate(situationStrings, `${situation}Help`, values),
  }
}

/** "2,500 XOF · Awa has it" */
export function summaryOf(transaction: Transaction): string {
  return `${formatCount(transaction.amount)} XOF · ${describeSituation(transaction).headline}`
}
