import { foldText } from './text'

/** Only so much of a word or tag is compared, which keeps index entries and cursors short. */
export const maxTermLength = 40

export function toTerm(folded: string): string {
  return [...folded].slice(0, maxTermLength).join('')
}

/** A text's words as search compares them. Emoji, punctuation and underscores only part them. */
export function wordsOf(text: string): string[] {
  return (foldText(text).match(/[\p{L}\p{N}]+/gu) ?? []).map(toTerm)
}

/** Where a tag stands in a text, from its # to its last letter. */
export interface TagSpan {
  /** As compared, and as `GET /explore?tag=` takes it: "#Attiéké" is "attieke". */
  tag: string
  start: number
  end: number
}

/** "#wax#pagne" is two tags. A # inside a word or a web address starts none. */
const tagRuns = /(?<![\p{L}\p{N}_/&=?#])(?:#[\p{L}\p{N}_](?:[\p{L}\p{N}_]|(?!\ufe0f)\p{M})*)+/gu

/** A tag as typed, with or without its #, in the form that is compared. */
export function toTag(typed: string): string {
  return toTerm(wordsOf(typed).join(''))
}

/** The tags of a caption, in order. A tag has a letter, so "#1" is a number. */
export function findTags(text: string): TagSpan[] {
  return [...text.matchAll(tagRuns)]
    .flatMap((run) =>
      [...run[0].matchAll(/#[^#]+/g)].map(({ 0: written, index }) => ({
        tag: toTag(written),
        start: run.index + index,
        end: run.index + index + written.length,
      })),
    )
    .filter(({ tag }) => /\p{L}/u.test(tag))
}
