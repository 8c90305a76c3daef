import fc from 'fast-check'
import { expect, test } from 'vitest'
import { findTags, readContact, readTypedNumbers, toTag, wordsOf } from '../src'
import phones from './cases/phones.json'

test.each([
  ['Nouveau #Wax, et #Attiéké!', ['#Wax', '#Attiéké'], ['wax', 'attieke']],
  ['#wax#pagne🔥#bazin_riche', ['#wax', '#pagne', '#bazin_riche'], ['wax', 'pagne', 'bazinriche']],
  ['(#CAN2025) n° #1 #_ # #️⃣', ['#CAN2025'], ['can2025']],
  ['C# https://a.example/b#c a.example/#d ?e=#f', [], []],
  ['#داكار\n#Ɛvɛ', ['#داكار', '#Ɛvɛ'], ['داكار', 'eve']],
])('the tags of %j', (caption, written, tags) => {
  const spans = findTags(caption)
  expect(spans.map(({ start, end }) => caption.slice(start, end))).toEqual(written)
  expect(spans.map(({ tag }) => tag)).toEqual(tags)
})

test('a tag is found again by what was written', () => {
  const piece = fc.oneof(fc.constantFrom('#', ' ', '_', 'é'), fc.string({ unit: 'grapheme' }))
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join('')
      for (const { tag, start, end } of findTags(text)) {
        expect([text[start], toTag(text.slice(start, end))]).toEqual(['#', tag])
      }
    }),
    { seed: 20 },
  )
})

test('words lose their decoration', () => {
  expect(wordsOf('🌸Mariam Cissé🌸')).toEqual(['mariam', 'cisse'])
  expect(wordsOf('꧁DJ_𝓐𝓻𝓪𝓯𝓪𝓽꧂ (N’Guessan)')).toEqual(['dj', 'arafat', 'nguessan'])
})

const mobilesOf = (numbers, home = 'CI') =>
  readContact({ name: 'Maman', numbers }, home).mobiles.map(({ e164, isRenumbered }) =>
    isRenumbered ? `old ${e164}` : e164,
  )

test('an address book gives every number that could be typed', () => {
  for (const { input, country, e164 } of phones.filter(({ e164 }) => e164)) {
    expect(mobilesOf([input], country), input).toEqual([e164])
  }
})

test.each([
  [['48 12 34 56', '+225 02 12 34 56'], 'CI', ['old +2250748123456', 'old +2250102123456']],
  [['00225 55 12 34 56'], 'SN', ['old +2250555123456']],
  [['07 48 12 34 56', '48123456', '+2250748123456'], 'CI', ['+2250748123456']],
  [['07 12 34 56'], 'BF', ['+22607123456']],
  [['48 12 34 56'], 'SN', []],
  [['22 44 12 34', '27 22 44 12 34', '+33 6 39 98 12 34', '+45 123456', '*144#', '111'], 'CI', []],
  [
    ['0707123456 / 0505123456', '0101123456,,12'],
    'CI',
    ['+2250707123456', '+2250505123456', '+2250101123456'],
  ],
])('an address book that holds %j in %s', (numbers, home, mobiles) => {
  expect(mobilesOf(numbers, home)).toEqual(mobiles)
})

test.each([
  '0707123456',
  '07.07.12.34.56',
  '+225 07 07 12 34 56',
  '(+225) 07‑07‑12‑34‑56',
  '002250707123456',
  '2250707123456',
  '\u202a+225\u00a007\u00a007\u00a012\u00a034\u00a056\u202c',
  'tel:+2250707123456',
  'Maman : 07 07 12 34 56. Merci !',
])('a recipient typed as %j is that number', (typed) => {
  expect(readTypedNumbers(typed, 'CI')).toEqual({
    numbers: [{ e164: '+2250707123456', isRenumbered: false }],
    problem: null,
  })
})

test('a recipient that is no whole mobile number is a name, or is told why not', () => {
  for (const typed of ['Awa', 'awa0707123456', '@0707123456', 'Awa 225', '0707123456_ci', '']) {
    expect(readTypedNumbers(typed, 'CI'), typed).toBeNull()
  }
  const problems = {
    '07 07 12': 'phone_length',
    '07 07 12 34 567': 'phone_length',
    '27 22 44 55 66': 'phone_not_mobile',
    '+33 6 12 34 56 78': 'phone_invalid',
  }
  for (const [typed, name] of Object.entries(problems)) {
    expect(readTypedNumbers(typed, 'CI'), typed).toEqual({
      numbers: [],
      problem: expect.stringContaining(name),
    })
  }
  expect(readTypedNumbers('07 12 34 56', 'CI')).toEqual({
    numbers: [{ e164: '+2250707123456', isRenumbered: true }],
    problem: expect.stringContaining('phone_length'),
  })
})
