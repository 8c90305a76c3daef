import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { type Language, say, type Wording } from '../core/language'
import type { AlertEvent } from './catalog'

const excerptLength = 100

/** These events make one alert for each thing, however many members act on it. */
const groupWordings: Partial<Record<AlertEvent, Wording>> = {
  'post.liked': {
    en: '{name} and {others} liked your post',
    fr: '{name} et {others} ont aimé votre publication',
  },
}

export function groupWordingOf(event: string): Wording | undefined {
  return groupWordings[event as AlertEvent]
}

export function isGrouped(event: string): boolean {
  return Object.hasOwn(groupWordings, event)
}

export function describeOthers(count: number, language: Language): string {
  const one = { en: '1 other', fr: '1 autre personne' }
  const many = { en: '{count} others', fr: '{count} autres personnes' }
  return say(count === 1 ? one : many, language, { count })
}

/** The start of a comment or caption, on one line. */
export function toExcerpt(text: string): string {
  const shown: string[] = []
  for (const character of splitGraphemes(text.replace(/\s+/g, ' '))) {
    if (shown.length === excerptLength) return `${shown.join('')}…`
    shown.push(character)
  }
  return shown.join('')
}
