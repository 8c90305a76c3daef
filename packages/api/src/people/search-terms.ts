import { foldText } from '@snp/contract'
import { type SQL, sql } from 'drizzle-orm'

/** A shorter text is one typo away from too many names. */
const minTypoLength = 4
const maxTypoLength = 24
/** As in `search_terms_of`. It keeps a cursor short, whatever the name's script. */
const maxTermLength = 40

/** A query in the form of `search_terms`: folded, with no leading @ and its words joined. */
export function toSearchText(typed: string): string {
  const joined = foldText(typed).replace(/^@|[ .,-]/g, '')
  return [...joined].slice(0, maxTermLength).join('')
}

/** As a range, so that it uses the index and no character of the text is special. */
export function startsWith(term: SQL, prefix: SQL | string): SQL {
  return sql`(${term} >= ${prefix} and ${term} < ${prefix} || chr(1114111))`
}

/** One member's terms. "offset 0" stops a filter on them from scanning everyone's instead. */
export function termsOf(memberId: SQL): SQL {
  return sql`(select * from search_terms where user_id = ${memberId} offset 0)`
}

/**
 * What the member may have meant, if one letter is missing, extra, wrong or swapped with the
 * next. None is the start of another, so each term falls under at most one. `%` and `_` are never
 * taken for slips, or they would act as wildcards.
 */
export function correctionsOf(text: string): string[] {
  const letters = [...text]
  if (letters.length < minTypoLength || letters.length > maxTypoLength) return []
  const alphabet = [...`abcdefghijklmnopqrstuvwxyz_${/\d/.test(text) ? '0123456789' : ''}`]
  const all = letters.flatMap((letter, index) => {
    const head = letters.slice(0, index).join('')
    const [next = '', ...rest] = letters.slice(index + 1)
    const tail = rest.join('')
    const added = alphabet.map((other) => head + other + letter + next + tail)
    const replaced = ['', ...alphabet].map((other) => head + other + next + tail)
    return [head + next + letter + tail, ...added, ...('%_'.includes(letter) ? [] : replaced)]
  })
  const distinct: string[] = []
  for (const correction of all.sort()) {
    const previous = distinct.at(-1)
    if (previous === undefined || !correction.startsWith(previous)) distinct.push(correction)
  }
  return distinct
}
