import { expect, test } from 'vitest'
import { describeAlert, lookOf, profileFormSchema } from '../src'

const { displayName, handle } = profileFormSchema.shape
const problemOf = (schema, text) => schema.safeParse(text).error?.issues[0].message.split(' ')[0]

test.each([
  ['Support SNP', 'name_reserved'],
  ['Awa (support)', 'name_reserved'],
  ['S U P P O R T', 'name_reserved'],
  ['Ѕuррοrt', 'name_reserved'],
  ['🅢🅤🅟🅟🅞🅡🅣 Awa', 'name_reserved'],
  ['Sup\u200bp0rt', 'name_reserved'],
  ['Former member', 'name_reserved'],
  ['Forrner Mernber', 'name_reserved'],
  ['Ancien membre', 'name_reserved'],
  ['Service Client', 'name_reserved'],
  ['Orange Money CI', 'name_reserved'],
  ['Wave CI', 'name_reserved'],
  ['MTN MoMo', 'name_reserved'],
  ['L’assistance', 'name_reserved'],
  ['\u115f', 'required'],
  ['\u3164\u2800\uffa0\u200d', 'required'],
  ['...', 'name_unreadable'],
  ['Awa ✅', 'name_badge'],
  ['Awa ✔️', 'name_badge'],
  ['Moussa sent you 50,000 XOF. Awa', 'name_money'],
  ['Moussa t’a envoyé 50000. Awa', 'name_money'],
  ['Reçu 50 000F. Awa', 'name_money'],
  ['Moussa vous a envoyé cinquante mille', 'name_money'],
])('the name "%s" is refused: %s', (name, cause) => {
  expect(problemOf(displayName, name)).toBe(cause)
})

test.each([
  'Aïcha Marie-Ɛlise N’Guessan',
  'Momo',
  'Momo Diallo',
  'Supporter des Éléphants',
  'Assistance Auto Koffi',
  'Awa Officiel',
  'Boutique 225',
  'Jus d’orange Fatou',
  'Franck',
  'محمد',
  'Awa 👩🏾‍🍳 ❤️',
])('the name "%s" is taken as it is', (name) => {
  expect(displayName.parse(name)).toBe(name)
})

test('what does not show is dropped from a name', () => {
  expect(displayName.parse('A\u200bw\u200da\u115f \u2060 Kone\u034f\u0301')).toBe('Awa Koné')
})

test('handles that pose are refused, and their look-alikes in ordinary words are not', () => {
  const posing = 'support admin mtn_momo snp_help supp0rt support1 snpsupport orange_money moov_ci'
  for (const each of posing.split(' ')) expect(problemOf(handle, each), each).toBe('name_reserved')
  for (const each of ['momo', 'supporter', 'badminton', 'boutique', 'aminata', 'adama']) {
    expect(problemOf(handle, each), each).toBeUndefined()
  }
})

test('names that the eye takes for each other look the same', () => {
  const looks = ['Awa Koné', 'KONE Awa', 'Аwа K0ne 🌸', 'Awa  Kone.'].map(lookOf)
  expect(new Set(looks).size).toBe(1)
  expect(lookOf('Awa Konaté')).not.toBe(looks[0])
})

test.each([
  'Moussa sent you 50,000 XOF. Awa',
  'Awa ５０ ０００',
  'Awa 5O.OOO',
  'Awa 50k',
  'Awa 5️⃣0️⃣0️⃣0️⃣',
  'Awa 5-0-0-0',
  'Awa 5\u041e\u041e\u041e',
  'Awa 50 mille',
  'Awa fifty thousand',
])('an alert from "%s", a name stored before these rules, holds only the real amount', (name) => {
  const alert = { event: 'receipt.completed', actor: { displayName: name }, amount: 100 }
  expect(describeAlert(alert, 'en').match(/\p{N}+|mille|thousand/gu)).toEqual(['100'])
})

test.each(['Camille 7', 'Mille et une fleurs', 'Awa 22 Koné'])(
  'an alert names "%s" in full',
  (name) => {
    const alert = { event: 'receipt.completed', actor: { displayName: name }, amount: 100 }
    expect(describeAlert(alert, 'en')).toContain(name)
  },
)
