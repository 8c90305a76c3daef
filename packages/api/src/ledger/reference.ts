/** Crockford's alphabet leaves out the letters that are misread as digits. */
const alphabet = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'

/** Eight characters from the random end of an id, such as `7KQ4-M2XD`. Short, so not unique. */
export function referenceOf(id: string): string {
  const digits = Number.parseInt(id.slice(-10), 16).toString(32).padStart(8, '0')
  const letters = digits.replace(/./g, (digit) => alphabet.charAt(Number.parseInt(digit, 32)))
  return `${letters.slice(0, 4)}-${letters.slice(4)}`
}
