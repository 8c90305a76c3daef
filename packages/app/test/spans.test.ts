import fc from 'fast-check'
import { expect, test } from 'vitest'
import { labelOf, toSpans } from '../components/posts/spans'

const linksIn = (text) =>
  toSpans(text, []).flatMap((span) => (span.kind === 'link' ? [[span.url, labelOf(span)]] : []))

test.each([
  ['Voir wave.com/pay.', 'https://wave.com/pay', 'wave.com/pay'],
  ['(HTTP://WWW.Orange.CI)', 'http://www.orange.ci', 'orange.ci'],
  [
    'wa.me/2250701020304?text=Bonjour',
    'https://wa.me/2250701020304?text=Bonjour',
    'wa.me/2250701020304?tex…',
  ],
  [
    'https://wave.com.paiement-securise.example.net/',
    'https://wave.com.paiement-securise.example.net/',
    'wave.com.paiement-securise.example.net',
  ],
])('%s leads to %s, and reads %s', (text, url, label) => {
  expect(linksIn(text)).toEqual([[url, label]])
})

test.each([
  'merci.je viens, c’est bon.et toi ? 12.500',
  'awa@exemple.com',
  'javascript:alert(1) ftp://a.com snp://send //a.com',
  'https://wаve.com',
])('%s leads nowhere', (text) => {
  expect(linksIn(text)).toEqual([])
})

test('whatever is written, spans give the text back, and a link opens the host that it shows', () => {
  const pieces = [
    'https://',
    'wave.com',
    'evil.net',
    '@',
    '@awa',
    '#wax',
    '/',
    '\\',
    ':',
    '?',
    '.',
    ' ',
    'é',
    '%2f',
  ]
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...pieces) }), (text) => {
      const spans = toSpans(text, [{ id: 'awa', handle: 'awa' }])
      expect(spans.map((span) => span.text).join('')).toBe(text)
      for (const span of spans)
        if (span.kind === 'link') expect(new URL(span.url).hostname).toBe(span.host)
    }),
    { seed: 19, numRuns: 2_000 },
  )
})
