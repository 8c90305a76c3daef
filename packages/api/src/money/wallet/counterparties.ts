import { wordsOf } from '@snp/contract'
import type { Db } from '@snp/db'
import { and, type SQL, sql } from 'drizzle-orm'
import { readNameQuery, startsWith } from '../../people/search-terms'

const fewCounterparties = 300
const fewNamesakes = 5_000

/** Everyone whom the member has paid or been paid by, at one index look-up for each person. */
function counterpartiesOf(userId: string): SQL {
  const first = (isNext: SQL): SQL => sql`(select counterparty_id from transactions
    where user_id = ${userId} and counterparty_id ${isNext} order by counterparty_id limit 1)`
  return sql`with recursive met(id) as (
      select ${first(sql`is not null`)}
      union all select ${first(sql`> met.id`)} from met where id is not null)
    select id from met`
}

/** An array of the ids, or null when there are more. */
function ifAtMost(max: number, ids: SQL): SQL {
  return sql`(select ids from (select array(${ids} limit ${max + 1}) as ids offset 0) found
    where cardinality(ids) <= ${max})`
}

/**
 * Those whom the member has paid or been paid by, and whose name or handle has the typed words. It
 * starts from whichever is short: her counterparties, or everyone with such a name.
 */
export async function findCounterparties(db: Db, userId: string, typed: string): Promise<string[]> {
  const { text, signs } = readNameQuery(typed)
  const words = wordsOf(typed).sort((one, other) => other.length - one.length)
  if (!words[0]) return []
  const namesakes = sql`select user_id from search_terms where ${startsWith(sql`term`, words[0])} order by term`
  const hasWords = and(
    ...words.map(
      (word) =>
        sql`strpos(' ' || folded_name || ' ' || replace(handle, '_', ' '), ${` ${word}`}) > 0`,
    ),
    ...signs.map((sign) => sql`strpos(display_name || handle, ${sign}) > 0`),
  )
  const rows = await db.rows<{ id: string }>(sql`
    select id from (
      select id from users
      where id = any(coalesce(${ifAtMost(fewCounterparties, counterpartiesOf(userId))},
          ${ifAtMost(fewNamesakes, namesakes)}, array(${counterpartiesOf(userId)})))
        and (starts_with(handle, ${text}) or ${hasWords}) offset 0) named
    where (select true from transactions where user_id = ${userId} and counterparty_id = named.id
           order by counterparty_id, type limit 1)`)
  return rows.map(({ id }) => id)
}
