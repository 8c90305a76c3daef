import { randomUUID } from 'node:crypto'
import { feedOrders, posts } from '@snp/db'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { idsOf, readAll, startServer } from './support'
import { publish } from './support/posts'

const server = await startServer()

/** Interests that no other test shares, so that nothing is suggested. */
async function readerWithPosts(count: number) {
  const author = await server.member()
  const reader = await server.member({ interests: ['faith', 'farming', 'travel'] })
  await reader.put(`/users/${author.id}/follow`)
  const made = []
  for (let index = 0; index < count; index++) made.unshift(await publish(author))
  return { author, reader, ids: idsOf(made) }
}

test('a member who follows nobody has an empty feed, whatever could be suggested', async () => {
  await publish(await server.member())
  const newcomer = await server.member()
  expect((await newcomer.get('/feed')).body).toEqual({ items: [], nextCursor: null })
})

test('likes and new posts between pages move nothing, and paging ends', async () => {
  const { author, reader, ids } = await readerWithPosts(7)
  const toLike = [...ids]
  const feed = await readAll(reader, '/feed?limit=2', {
    async between() {
      await reader.put(`/posts/${toLike.pop()}/like`)
      await publish(author)
    },
  })
  expect(idsOf(feed)).toEqual(ids)
  expect(feed.at(-1)).toMatchObject({ likeCount: 1, isLiked: true })
})

test('a block or a deletion after the first page holds on the next', async () => {
  const { author, reader, ids } = await readerWithPosts(3)
  const nextPage = `/feed?cursor=${(await reader.get('/feed?limit=1')).body.nextCursor}`
  await author.delete(`/posts/${ids[1]}`)
  expect(idsOf((await reader.get(nextPage)).body.items)).toEqual([ids[2]])
  await author.put(`/users/${reader.id}/block`)
  expect((await reader.get(nextPage)).body.items).toEqual([])
})

test('a cursor that is old, made up or someone else’s is refused by name', async () => {
  const { author, reader } = await readerWithPosts(2)
  const nextPage = `/feed?cursor=${(await reader.get('/feed?limit=1')).body.nextCursor}`
  expect((await author.get(nextPage)).body.code).toBe('feed_expired')
  expect((await reader.get('/feed?cursor=abc')).body.code).toBe('invalid_request')
  await server.advance(5 * 3_600)
  expect((await reader.get(nextPage)).status).toBe(200)
  await server.advance(2 * 3_600)
  expect((await reader.get(nextPage)).body.code).toBe('feed_expired')
})

async function chatter(count: number) {
  const { id: authorId } = await server.member()
  server.deps.clock.advance(600)
  const post = { authorId, kind: 'post' as const, createdAt: server.deps.clock.now() }
  await server.db
    .insert(posts)
    .values(Array.from({ length: count }, () => ({ ...post, id: randomUUID() })))
}

test('a post is suggested while among the 2,000 newest, and after that if it is popular', async () => {
  const { reader } = await readerWithPosts(0)
  const star = await server.member({ interests: ['faith', 'books', 'art'] })
  const hit = await publish(star)
  await (await server.member()).put(`/posts/${hit.id}/like`)
  const suggestion = { id: hit.id, isSuggested: true, sharedInterests: ['faith'] }
  await chatter(1_999)
  expect(await readAll(reader, '/feed')).toMatchObject([suggestion])
  await chatter(1)
  expect(await readAll(reader, '/feed')).toEqual([])

  await server.advance(0)
  expect(await readAll(reader, '/feed')).toMatchObject([suggestion])
})

test('a refresh stores 125 posts, and a reader who goes further misses and repeats none', async () => {
  const { author, reader } = await readerWithPosts(0)
  server.deps.clock.advance(8 * 86_400)
  const made = Array.from({ length: 375 }, (_, age) => ({
    id: randomUUID(),
    authorId: author.id,
    kind: 'post' as const,
    createdAt: new Date(server.deps.clock.now().getTime() - (age + 1) * 60_000),
  }))
  await server.db.insert(posts).values(made)
  await reader.get('/feed')
  const [stored] = await server.db.select().from(feedOrders).where(eq(feedOrders.userId, reader.id))
  expect(stored.postIds).toHaveLength(125)

  const feed = await readAll(reader, '/feed?limit=100', { between: () => publish(author) })
  expect(idsOf(feed)).toEqual(idsOf(made))
})
