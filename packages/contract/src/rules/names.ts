import { remove as toLatin } from 'confusables'
import type { ProblemName } from '../core/problems'
import { foldText } from './text'

const invisible = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]/gu
/** An emoji is held together by characters that are invisible anywhere else. */
const emojiGlue = /(?<=\p{Extended_Pictographic}[\ufe0f\p{Emoji_Modifier}]?)[\ufe0f\u200d]/uy

/** A display name with only what shows. */
export function cleanName(name: string): string {
  function keepGlue(character: string, at: number): string {
    emojiGlue.lastIndex = at
    return emojiGlue.test(name) ? character : ''
  }
  return name.replace(invisible, keepGlue).normalize('NFC').replace(/\s+/g, ' ').trim()
}

const letterOfDigit: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't' }

/** Replaces letters that look alike with one form: Cyrillic "а" and "a", "l" and "I", "rn" and "m". */
function shapesOf(text: string): string[] {
  const plain = foldText(toLatin(cleanName(text).replace(/^l['’]/i, '')))
  return (
    plain
      .replace(/l/g, 'i')
      .replace(/rn/g, 'm')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  )
}

function readDigitsAsLetters(word: string): string {
  return word.replace(/\d/g, (digit) => letterOfDigit[digit] ?? digit)
}

/** The same for two names that could be taken for each other, in any order of their words. */
export function lookOf(name: string): string {
  return shapesOf(name).map(readDigitsAsLetters).sort().join('')
}

function anyOf(words: string): string {
  return shapesOf(words).join('|')
}

/** Refused as a word of any name. */
const ours = anyOf(`snp support admin administrator administrateur administration moderator
  moderateur moderation mtn moov flooz`)
/** Refused when a name holds nothing else. "Momo" is also a common first name, so it is not here. */
const roles = anyOf(`assistance aide help service services client clients customer security
  securite system systeme staff team equipe official officiel officielle wallet verified root`)
const fillers = anyOf(
  'the my le la de du desk care centre center app orange momo money ci sn bj bf tg',
)
const onlySuchWords = new RegExp(`^(?:${ours}|${roles}|${fillers})+$`)
const hasOurs = new RegExp(ours)
const hasRole = new RegExp(`${ours}|${roles}`)
const phrases = new RegExp(
  `${anyOf(`formermember ancienmembre orangemoney mobilemoney mtnmomo moovmoney
  socialnetworkpayments serviceclient customerservice customercare`)}|^(?:orange|wave)(?:money|ci|sn|bf|mi)?$`,
)

/** Whether a name or handle reads as the service, its support or an operator. */
export function isPosing(text: string): boolean {
  const shapes = shapesOf(text)
  const readings = [shapes.map((word) => word.replace(/\d/g, '')), shapes.map(readDigitsAsLetters)]
  return readings.some((words) => {
    const whole = words.join('')
    return (
      phrases.test(whole) ||
      (onlySuchWords.test(whole) && hasRole.test(whole)) ||
      words.some((word) => onlySuchWords.test(word) && hasOurs.test(word))
    )
  })
}

/** Whether it holds the owner's name for the service, and nothing else but words such as "official". */
export function isPosingAs(serviceName: string, text: string): boolean {
  const [name, whole] = [serviceName, text].map((each) =>
    readDigitsAsLetters(shapesOf(each).join('')),
  )
  const bare = shapesOf(text).join('').replace(/\d/g, '')
  return [whole, bare].some(
    (reading = '') =>
      name && reading.includes(name) && onlySuchWords.test(reading.replace(name, 'snp')),
  )
}

const badge = /[✅✓✔☑🗸🗹√⍻🛡🔒🔐🔏🔰🆗Ⓜ]/u
const moneyTalk = new RegExp(
  ` (?:\\d*(?:xof|f?cfa)|\\d+ ?(?:f|frs?|francs?)|${[
    'sent you',
    'paid you',
    'vous a',
    't’a envoyé',
    'francs',
  ]
    .map((phrase) => shapesOf(phrase).join(' '))
    .join('|')}) `,
)

/** Why a cleaned display name does not read as a name, if it does not. */
export function checkName(name: string): ProblemName | null {
  if (!/[\p{L}\p{N}]/u.test(name)) return 'name_unreadable'
  if (badge.test(name)) return 'name_badge'
  if (moneyTalk.test(` ${shapesOf(name).join(' ')} `)) return 'name_money'
  return isPosing(name) ? 'name_reserved' : null
}

const multiplier = '(?:mille|millions?|thousand|hundred)'
/** 100 or more, however it is grouped or its zeros are drawn, a round "50k", or one in words. */
const figure = new RegExp(
  [
    String.raw`\p{N}(?:[^\p{L}\p{N}]{0,4}[\p{N}o\u043e\u03bf]){2,}\p{M}*`,
    String.raw`\p{N}+\s?(?:k|${multiplier})\b`,
    String.raw`(?<=[\s-])${multiplier}\b`,
  ].join('|'),
  'giu',
)

/** Removes amounts from a name, so that "Awa sent 50,000" as a name cannot fake a payment alert. */
export function withoutFigures(name: string): string {
  return name.replace(figure, '…')
}
