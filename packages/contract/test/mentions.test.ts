import fc from 'fast-check'
import { expect, test } from 'vitest'
import { findMentionAt, findMentions, handlesIn, maxMentions, renameMentions } from '../src'

test.each([
  ['Merci @Aminata !', ['aminata']],
  ['(@awa_1),@koffi.', ['awa_1', 'koffi']],
  ['d’@awa et 🎉@koffi\n@awa', ['awa', 'koffi']],
  ['awa@exemple.ci', []],
  ['https://tiktok.com/@awa?de=@koffi', []],
  ['@aminatá @ab @abcdefghijklmnopqrstu @awa@mastodon', []],
])('%s names %j', (text, handles) => {
  expect(handlesIn(text)).toEqual(handles)
})

test('only the first handles count', () => {
  const handles = Array.from({ length: 30 }, (_, index) => `awa${index}`)
  expect(handlesIn(`@${handles.join(' @')}`)).toEqual(handles.slice(0, maxMentions))
})

test.each([
  ['Salut @|', { handle: '', start: 6, end: 7 }],
  ['Salut @Aï|', { handle: 'aï', start: 6, end: 9 }],
  ['@am|inata oui', { handle: 'am', start: 0, end: 8 }],
  ['@awa |', undefined],
  ['awa@ex|', undefined],
])('with the caret in %s, completion has %j', (typed, span) => {
  expect(findMentionAt(typed.replace('|', ''), typed.indexOf('|'))).toEqual(span)
})

test('a rename changes its mentions and nothing else', () => {
  const pieces = fc.constantFrom('@awa', '@awa2', '@', 'awa', ' ', '/', 'é', '🎉', '\n', '$&')
  fc.assert(
    fc.property(fc.string({ unit: pieces }), (text) => {
      const renamed = renameMentions(text, new Map([['awa', 'koffi']]))
      expect(findMentions(renamed).map(({ handle }) => handle)).toEqual(
        findMentions(text).map(({ handle }) => (handle === 'awa' ? 'koffi' : handle)),
      )
      expect(renameMentions(renamed, new Map([['koffi', 'awa']]))).toBe(text)
    }),
    { seed: 19 },
  )
})
