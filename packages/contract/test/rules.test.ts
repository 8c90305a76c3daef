import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import {
  captionSchema,
  cleanText,
  describeProblem,
  foldText,
  formatNumber,
  formatPhone,
  fromInterestMask,
  handleSchema,
  interestIds,
  noteSchema,
  parseAmount,
  readPhone,
  toInterestMask,
} from '../src'
import amounts from './cases/amounts.json'
import phones from './cases/phones.json'

const seed = 20270106

describe('amounts', () => {
  test.each([
    ...amounts,
    { input: '1 200', amount: 1200 },
    { input: '2,500,00', amount: null },
    { input: '0.500', amount: null },
    { input: '1,000.000', amount: null },
  ])('$input reads as $amount', ({ input, amount }) => {
    expect(parseAmount(input)).toBe(amount)
  })

  test('every printed amount reads back as itself', () => {
    const printed = fc.property(
      fc.nat(99_999_999),
      fc.constantFrom('en', 'fr'),
      (amount, language) => {
        expect(parseAmount(`${formatNumber(amount, language)} XOF`)).toBe(amount)
        expect(parseAmount(amount.toLocaleString(language))).toBe(amount)
      },
    )
    fc.assert(printed, { seed })
  })

  test('a fraction is never rounded or scaled', () => {
    const cents = fc.integer({ min: 1, max: 99 })
    const fraction = fc.property(
      fc.nat(500_000),
      fc.constantFrom(',', '.'),
      cents,
      (whole, mark, part) => {
        expect(parseAmount(`${whole}${mark}${part}`)).toBeNull()
      },
    )
    fc.assert(fraction, { seed })
  })
})

describe('phone numbers', () => {
  test.each(phones)('$country $input: $why', ({ input, country, e164 }) => {
    expect(readPhone(input, country).e164).toBe(e164)
  })

  test('a refusal names the cause', () => {
    expect(describeProblem(readPhone('07 12 34 56', 'CI').problem, 'fr')).toBe(
      'Dans ce pays, les numéros mobiles ont 10 chiffres.',
    )
  })
})

describe('text', () => {
  test('a family emoji counts as one character', () => {
    expect(noteSchema.safeParse('👨‍👩‍👧‍👦'.repeat(100)).success).toBe(true)
    expect(noteSchema.safeParse('👨‍👩‍👧‍👦'.repeat(101)).success).toBe(false)
  })

  test('one letter under thousands of accents is refused', () => {
    expect(noteSchema.safeParse(`a${'\u0301'.repeat(3000)}`).success).toBe(false)
  })

  test.each([
    ['one run', `a${'\u0301'.repeat(43_999)}${'\u0316'.repeat(43_999)}`],
    ['a run that forms once controls are dropped', `a${'\u0301\0\u0316\0'.repeat(20_000)}`],
    ['a run that forms when a name is folded', `a${'\u0301\uff9e'.repeat(20_000)}`],
  ])('more than 30 marks in %s are refused before they are sorted', (_, text) => {
    const [issue] = captionSchema.safeParse(text).error.issues
    expect(describeProblem(issue.message, 'en')).toMatch(/too many accents/)
    expect(cleanText(text).length).toBeLessThanOrEqual(31)
  })

  test('names with several marks on a letter are kept', () => {
    expect(captionSchema.parse('Ọ̀ṣun Ɛ̃́ 1️⃣')).toBe('Ọ̀ṣun Ɛ̃́ 1️⃣'.normalize('NFC'))
  })

  test('whatever is accepted can be stored as UTF-8 text', () => {
    const unit = fc.nat(0xffff).map((code) => String.fromCharCode(code))
    const storable = fc.property(fc.string({ unit }), (typed) => {
      const note = noteSchema.parse(`${typed}\u0000\ud800`)
      expect(note.isWellFormed() && !note.includes('\u0000')).toBe(true)
    })
    fc.assert(storable, { seed })
  })

  test('handles and names are compared as people mean them', () => {
    expect(handleSchema.parse(' @Awa_01 ')).toBe('awa_01')
    expect(foldText(' N’Guessan  Aïcha ')).toBe('nguessan aicha')
  })
})

test('interests survive the trip through their mask', () => {
  const roundTrip = fc.property(fc.subarray(interestIds), (interests) => {
    expect(fromInterestMask(toInterestMask(interests))).toEqual(interests)
  })
  fc.assert(roundTrip, { seed })
})

test('a number is shown as it is written in its country', () => {
  expect(formatPhone('+2250507038124')).toBe('+225 05 07 03 81 24')
  expect(formatPhone('+221770000002')).toBe('+221 77 000 00 02')
})
