import {
  checkAmount,
  describeError,
  describeProblem,
  digitsOf,
  formatNumber,
  type Language,
  parseAmount,
  problem,
} from '@snp/contract'

const maxDigits = 9

function grouped(digits: string, language: Language): string {
  return digits === '' ? '' : formatNumber(Number(digits.slice(0, maxDigits)), language)
}

/** What an edit put in: `after`, less the start and the end that it shares with `before`. */
function insertedBy(before: string, after: string): string {
  const shortest = Math.min(before.length, after.length)
  let start = 0
  while (start < shortest && before[start] === after[start]) start++
  let end = 0
  while (start + end < shortest && before.at(-1 - end) === after.at(-1 - end)) end++
  return after.slice(start, after.length - end)
}

/**
 * The amount field's text after an edit. Digits typed or erased anywhere are regrouped, since the
 * separators are ours and not decimal marks. A paste is rewritten as the amount that it means.
 * Anything else stays as typed, for `parseAmount` to read or refuse.
 */
export function editAmountText(before: string, after: string, language: Language): string {
  const inserted = insertedBy(before, after)
  const wasGrouped = before === grouped(digitsOf(before), language)
  const isDigitsOnly = (wasGrouped && /^\d{0,3}$/.test(inserted)) || /^\d{1,9}$/.test(after)
  if (isDigitsOnly) return grouped(digitsOf(after), language)
  return (inserted.length > 1 && amountTextOf(after, language)) || after
}

/** A link's amount, or nothing if it is not one. */
export function amountTextOf(given: string | undefined, language: Language): string {
  const amount = parseAmount(given ?? '')
  return amount ? formatNumber(amount, language) : ''
}

/** Why a text is not an amount that can be paid. An empty field has no error. */
export function amountErrorOf(text: string, language: Language): string | undefined {
  if (text.trim() === '') return undefined
  const amount = parseAmount(text)
  if (amount === null) return describeProblem(problem('amount_format'), language)
  const refusal = checkAmount(amount)
  return refusal ? describeError(refusal, language) : undefined
}
