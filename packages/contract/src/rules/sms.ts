/** Characters of the GSM alphabet that take one place each. Any other turns a text into UCS-2. */
const outsideGsm = /[^\n A-Za-z0-9!"#$%&'()*+,\-./:;<=>?@_àäèéìñòöùüÉÇ]/gu

/** The parts of a long text each give up some room to the header that joins them. */
const room = { gsm: { alone: 160, part: 153 }, ucs2: { alone: 70, part: 67 } }

export function isGsmText(text: string): boolean {
  return text.search(outsideGsm) < 0
}

/** One curly apostrophe or "ô" would more than double a text's price, so they become plain. */
export function toCheapText(text: string): string {
  return text
    .replaceAll('’', "'")
    .replace(outsideGsm, (character) => character.normalize('NFKD').replace(/\p{M}/gu, ''))
}

/** How many SMS an operator charges for this text. */
export function countSmsParts(text: string): number {
  const { alone, part } = isGsmText(text) ? room.gsm : room.ucs2
  return text.length <= alone ? 1 : Math.ceil(text.length / part)
}
