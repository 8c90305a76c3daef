import { findTags, wordsOf } from '@snp/contract'
import { type Db, posts, postTerms } from '@snp/db'
import { and, eq, sql } from 'drizzle-orm'

/** "pagnes" and "pagne" are one term, and "wax" stays as it is. */
function toSingular(word: string): string {
  return word.replace(/(?<=.{3})[sx]$/, '')
}

function toWordTerms(text: string): string[] {
  return wordsOf(text)
    .filter((word) => word.length > 1)
    .map(toSingular)
}

/** The terms that a search asks for. An apostrophe parts words here, so "l’attiéké" is "attieke". */
export function termsOfSearch(text: string): string[] {
  return toWordTerms(text.replace(/['’‘ʼ`]/g, ' '))
}

export function termOfTag(tag: string): string {
  return `#${tag}`
}

/** "N’Guessan" is found with its apostrophe or without, and a tag also as a word. */
export function termsOfCaption(caption: string): string[] {
  const tags = findTags(caption).flatMap(({ tag }) => [termOfTag(tag), toSingular(tag)])
  return [...new Set([...termsOfSearch(caption), ...toWordTerms(caption), ...tags])]
}

/** Makes search find these posts by their captions as they now are. Stories are not searched. */
export async function indexPosts(tx: Db, ids: string[]): Promise<void> {
  const given = sql`any(${sql.param(ids)}::uuid[])`
  const rows = await tx
    .select({ id: posts.id, caption: posts.caption })
    .from(posts)
    .where(and(sql`${posts.id} = ${given}`, eq(posts.kind, 'post')))
    .orderBy(posts.id)
    .for('no key update')
  const pairs = rows.flatMap(({ id, caption }) =>
    termsOfCaption(caption).map((term) => ({ id, term })),
  )
  await tx.delete(postTerms).where(sql`${postTerms.postId} = ${given}`)
  await tx.rows(sql`insert into ${postTerms} (term, created_at, post_id, author_id)
    select term, created_at, id, author_id
    from unnest(${sql.param(pairs.map(({ id }) => id))}::uuid[],
      ${sql.param(pairs.map(({ term }) => term))}::text[]) as pair(id, term)
    join ${posts} using (id)`)
}
