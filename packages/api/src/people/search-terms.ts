import { foldText, toTerm, wordsOf } from '@snp/contract'
import { constant, type Db } from '@snp/db'
import { and, type SQL, sql } from 'drizzle-orm'

/** A shorter search gets no typo matching, since it would match too many names. */
const minTypoLength = 4
const maxTypoLength = 24
/**
 * A search term for two words holds this many letters of the first. It must match
 * `search_terms_of`.
 */
const keyLength = 3
const maxProbedWords = 4

/** What a member typed to find someone. */
export interface NameQuery {
  /** Folded, with its words joined, as in `search_terms`. Empty if it had only signs and emoji. */
  text: string
  /** Longest first. Empty when `text` says it all. */
  words: string[]
  /** The `%` and `_` in it, which a name must then have too. */
  signs: string[]
}

export function readNameQuery(typed: string): NameQuery {
  const text = toTerm(foldText(typed).replace(/[^\p{L}\p{N}%_]/gu, ''))
  const words = [...new Set(wordsOf(typed))].sort((one, other) => other.length - one.length)
  const signs = [...'%_'].filter((sign) => text.includes(sign))
  return { text, words: words[0] === text ? [] : words, signs }
}

/** As a range, so that it uses the index and no character of the text is special. */
export function startsWith(term: SQL, prefix: SQL | string): SQL {
  return sql`(${term} >= ${prefix} and ${term} < ${prefix} || chr(1114111))`
}

/** One member's terms. "offset 0" stops a filter on them from scanning everyone's instead. */
export function termsOf(memberId: SQL): SQL {
  return sql`(select * from search_terms where user_id = ${memberId} offset 0)`
}

/** For a query of `users`: each word of the query starts a word of the name, in any order. */
export function hasWords({ words, signs }: NameQuery): SQL {
  if (words.length === 0) return sql`false`
  return sql`(${and(
    // A word has only letters and digits, so none of it is a wildcard.
    sql`' ' || users.folded_name like all(${sql.param(words.map((word) => `% ${word}%`))}::text[])`,
    ...signs.map((sign) => sql`strpos(users.display_name, ${sign}) > 0`),
  )})`
}

/**
 * An array of at most `max` ids, among which are those who `hasWords`. Any two of the words give
 * a range of terms that holds them all, and the shortest range is taken.
 */
export function wordCandidates({ words }: NameQuery, max: number): SQL {
  const probed = words.slice(0, maxProbedWords)
  const pairs = probed.flatMap((one) => {
    const key = [...one].slice(0, keyLength)
    const others = key.length < keyLength ? [] : probed.filter((other) => other !== one)
    return others.map((other) => toTerm(` ${key.join('')} ${other}`))
  })
  return sql`(select ids from unnest(${sql.param(pairs.length > 0 ? pairs : probed)}::text[]) as probe,
    lateral (select array(select user_id from search_terms where ${startsWith(sql`term`, sql`probe`)}
      order by term, user_id limit ${constant(max)}) as ids offset 0) found
    order by cardinality(ids), probe limit 1)::uuid[]`
}

/** Stores names in the form that search compares today. A trigger then renews their terms. */
export async function refoldNames(tx: Db, ids: string[]): Promise<void> {
  const rows = await tx.rows<{ id: string; name: string }>(sql`
    select id, display_name as name from users where id = any(${sql.param(ids)}::uuid[])
    order by id for no key update`)
  await tx.rows(sql`update users set folded_name = given.name
    from unnest(${sql.param(rows.map(({ id }) => id))}::uuid[],
      ${sql.param(rows.map(({ name }) => wordsOf(name).join(' ')))}::text[]) as given(id, name)
    where users.id = given.id`)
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
