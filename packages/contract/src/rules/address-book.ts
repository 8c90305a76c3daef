import { type Country, countries, readPhone } from './phones'

/** A person as the phone's address book holds them. */
export interface BookEntry {
  name: string
  numbers: string[]
}

export interface BookNumber {
  e164: string
  /** Saved in its 8-digit Ivorian form, and converted. Show it before paying it. */
  isRenumbered: boolean
}

export interface Contact {
  name: string
  /** Each once. Empty if the book has only landlines, short codes or foreign numbers for them. */
  mobiles: BookNumber[]
}

const maxSavedLength = 100

/**
 * In January 2021 each Ivorian mobile gained its operator's prefix. The second digit of the old
 * number tells the operator, and landlines began with 2 or 3.
 */
function renumber(saved: string, home: Country): string | undefined {
  const digits = saved.replace(/\D/g, '')
  const { dialCode } = countries.CI
  const [, code, old] = new RegExp(`^((?:00)?${dialCode})?([04-9]\\d{7})$`).exec(digits) ?? []
  if (!old || (!code && (home !== 'CI' || saved.includes('+')))) return undefined
  const second = Number(old[1])
  return `+${dialCode}${second <= 3 ? '01' : second <= 6 ? '05' : '07'}${old}`
}

function readOne(saved: string, home: Country): BookNumber | undefined {
  const { e164 } = readPhone(saved, home)
  if (e164) return { e164, isRenumbered: false }
  const renumbered = renumber(saved, home)
  return renumbered ? { e164: renumbered, isRenumbered: true } : undefined
}

/** One field can hold two numbers, or a number and then a pause and an extension. */
function readField(saved: string, home: Country): BookNumber[] {
  if (saved.length > maxSavedLength) return []
  const whole = readOne(saved, home)
  if (whole) return [whole]
  return saved.split(/[/,;]/).flatMap((part) => readOne(part, home) ?? [])
}

/** A contact's mobile numbers in the XOF zone. One with no dial code is from `home`. */
export function readContact({ name, numbers }: BookEntry, home: Country): Contact {
  const byNumber = new Map<string, BookNumber>()
  for (const number of numbers.flatMap((saved) => readField(saved, home))) {
    if (byNumber.get(number.e164)?.isRenumbered !== false) byNumber.set(number.e164, number)
  }
  return { name: name.trim(), mobiles: [...byNumber.values()] }
}

/** What a recipient field holds. With a `problem`, any number is a guess from an old 8-digit one. */
export interface TypedNumbers {
  numbers: BookNumber[]
  problem: string | null
}

const onlyNumber = /^[+(]*\d[\d\s.()/,;+-]*$/
/** As in "Maman : 07 07 12 34 56". Digits that touch a letter belong to a handle. */
const numberAmongWords = /(?:^|[\s:])([+(]*\d[\d\s.()-]{6,}\d)(?!\w)/

/** Null when the text is a name or a handle rather than a phone number. */
export function readTypedNumbers(typed: string, home: Country): TypedNumbers | null {
  const text = typed
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .trim()
  const written = onlyNumber.test(text) ? text : numberAmongWords.exec(text)?.[1]
  if (!written) return null
  const numbers = readContact({ name: '', numbers: [written] }, home).mobiles
  const reading = readPhone(written, home)
  const isSure = reading.e164 !== null || numbers.some(({ isRenumbered }) => !isRenumbered)
  return { numbers, problem: isSure ? null : reading.problem }
}
