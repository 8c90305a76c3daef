import { countGraphemes } from 'unicode-segmenter/grapheme'
import { z } from 'zod'
import { problem } from '../core/problems'

/** The longest emoji is 35 bytes; the ceiling stops one letter under a thousand accents. */
const maxBytesPerCharacter = 40

/** Counts what a person sees as one character. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return countGraphemes(text)
}

/**
 * Normalising takes time that grows with the square of a run of marks, so a run stops at the 30 of
 * Unicode's stream-safe format. The two halfwidth letters become marks when names are folded.
 */
const overlongMarks = /(?<![\p{M}\uff9e\uff9f])([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu

/** Drops what no keyboard means to type: controls, half surrogates and direction overrides. */
function dropControls(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, '')
}

/** The form in which text is stored. It takes time in proportion to its length, whatever it holds. */
export function cleanText(text: string): string {
  return dropControls(text).replace(overlongMarks, '$1').normalize('NFC').trim()
}

function countBytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '.').length
}

/** Text that a member wrote, of at most `max` visible characters. */
export function textSchema(max: number): z.ZodString {
  const maxBytes = max * maxBytesPerCharacter
  return z
    .string()
    .max(maxBytes, { error: problem('too_long', { max }), abort: true })
    .refine((text) => dropControls(text).search(overlongMarks) < 0, {
      error: problem('too_many_marks'),
      abort: true,
    })
    .overwrite(cleanText)
    .refine(
      (text) => countCharacters(text) <= max && countBytes(text) <= maxBytes,
      problem('too_long', { max }),
    )
}

/** Like `textSchema`, with at least one character that shows. */
export function requiredTextSchema(max: number): z.ZodString {
  return textSchema(max).refine(
    (text) => /[^\s\p{Cf}\p{M}\u2800\u3164]/u.test(text),
    problem('required'),
  )
}

/** Letters of West African and French names that most keyboards lack, as people type them. */
const plainLetters: Record<string, string> = {
  ɛ: 'e',
  ǝ: 'e',
  ɔ: 'o',
  ŋ: 'n',
  ɲ: 'n',
  ɓ: 'b',
  ɗ: 'd',
  ɖ: 'd',
  ƙ: 'k',
  ƴ: 'y',
  œ: 'oe',
  æ: 'ae',
}

/** The form in which names are compared: no case, accents or apostrophes. */
export function foldText(text: string): string {
  return cleanText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’‘ʼ`]/gu, '')
    .replace(/[^ -~]/g, (letter) => plainLetters[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim()
}

/** Keeps the digits of a pasted code or PIN, such as "123 456". */
export function digitsOf(text: string): string {
  return text.replace(/\D/g, '')
}
