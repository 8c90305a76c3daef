/** Crockford's alphabet leaves out the letters that are misread as digits. */
const alphabet = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'

/** Five hex digits as four characters. */
function spell(hex: string): string {
  const bits = Number.parseInt(hex, 16)
  return [15, 10, 5, 0].map((shift) => alphabet.charAt((bits >> shift) & 31)).join('')
}

/** Eight characters from the random end of an id, such as `7KQ4-M2XD`. Short, so not unique. */
export function referenceOf(id: string): string {
  return `${spell(id.slice(-10, -5))}-${spell(id.slice(-5))}`
}

/** Spreadsheets drop a reference's leading zeros. */
export function matchKeyOf(reference: string): string {
  return reference.toUpperCase().replace(/^0+/, '')
}
