/** A text names at most this many members. Later handles stay plain words. */
export const maxMentions = 20

/** Where a handle stands in a text, from its @ to its last letter. */
export interface MentionSpan {
  /** In lower case, without the @. */
  handle: string
  start: number
  end: number
}

/** An @ inside a word, an e-mail address or a web address starts none. */
const mentionStart = String.raw`(?<![\p{L}\p{N}\p{M}_/=@])@`
const wholeMentions = new RegExp(
  String.raw`${mentionStart}([a-zA-Z0-9_]{3,20})(?![\p{L}\p{N}\p{M}_@])`,
  'gu',
)
const mentionBeingTyped = new RegExp(String.raw`${mentionStart}([\p{L}\p{N}_]{0,20})$`, 'u')

export function findMentions(text: string): MentionSpan[] {
  return [...text.matchAll(wholeMentions)].map(({ 0: written, index }) => ({
    handle: written.slice(1).toLowerCase(),
    start: index,
    end: index + written.length,
  }))
}

/** The handles that count as mentions, each once. */
export function handlesIn(text: string): string[] {
  return [...new Set(findMentions(text).map(({ handle }) => handle))].slice(0, maxMentions)
}

/** The start of a handle or a name that is being typed at this place, with the rest of its word. */
export function findMentionAt(text: string, caret: number): MentionSpan | undefined {
  const match = mentionBeingTyped.exec(text.slice(0, caret))
  if (!match) return undefined
  const rest = /^\w*/.exec(text.slice(caret))?.[0] ?? ''
  return { handle: match[0].slice(1).toLowerCase(), start: match.index, end: caret + rest.length }
}

/** Puts each member's present handle where an earlier one was written. */
export function renameMentions(text: string, present: Map<string, string>): string {
  return text.replace(wholeMentions, (written, typed: string) => {
    const handle = present.get(typed.toLowerCase())
    return handle && handle !== typed.toLowerCase() ? `@${handle}` : written
  })
}
