import { digitsOf, formatNumber, type Language, parseAmount } from '@snp/contract'

const maxDigits = 9

function grouped(digits: string, language: Language): string {
  return digits === '' ? '' : formatNumber(Number(digits.slice(0, maxDigits)), language)
}

/**
 * The amount field's text after an edit. Digits typed or erased at the end are regrouped;
 * anything else, such as a paste, stays as it is for `parseAmount` to read or refuse.
 */
export function editAmountText(before: string, after: string, language: Language): string {
  const wasGrouped = before === grouped(digitsOf(before), language)
  const isErasure = after === before.slice(0, -1)
  const isAddition = after.startsWith(before) && /^\d{1,3}$/.test(after.slice(before.length))
  if (wasGrouped && (isErasure || isAddition)) return grouped(digitsOf(after), language)
  return /^\d{1,9}$/.test(after) ? grouped(after, language) : after
}

/** A link's amount, or nothing if it is not one. */
export function amountTextOf(given: string | undefined, language: Language): string {
  const amount = parseAmount(given ?? '')
  return amount ? formatNumber(amount, language) : ''
}
