import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { idsOf, readAll, startServer } from './support'
import { uploadPhoto } from './support/media'
import { publish } from './support/posts'

const server = await startServer()
const hour = 3_600
const tell = (author, fields = {}) => publish(author, { kind: 'story', ...fields })
const authorsOf = (groups) => groups.map(({ author }) => author.id)

async function readerOf(...authors) {
  const reader = await server.member()
  for (const { id } of authors) await reader.put(`/users/${id}/follow`)
  return reader
}

test('a story ends after 24 hours although no job runs, and its files go later', async () => {
  const awa = await server.member()
  const reader = await readerOf(awa)
  const story = await tell(awa, { mediaKeys: [await uploadPhoto(awa)] })
  expect(Date.parse(story.expiresAt) - Date.parse(story.createdAt)).toBe(24 * hour * 1000)

  server.deps.clock.advance(23 * hour)
  expect(authorsOf(await readAll(reader, '/stories'))).toEqual([awa.id])
  expect((await reader.get(story.media[0].url)).status).toBe(200)

  server.deps.clock.advance(2 * hour)
  for (const member of [reader, awa]) {
    expect(await readAll(member, '/stories')).toEqual([])
    expect((await member.get(`/posts/${story.id}`)).status).toBe(404)
    expect((await member.get(story.media[0].url)).status).toBe(404)
  }

  const stored = () => server.db.rows(sql`select key from media where key = ${story.media[0].key}`)
  expect(await stored()).toHaveLength(1)
  await server.advance(72 * hour)
  await server.advance(hour)
  expect(await stored()).toEqual([])
})

test('the row has one’s own, then unseen, then seen, of people followed only', async () => {
  const [early, late, seen, stranger] = await Promise.all([1, 2, 3, 4].map(() => server.member()))
  const reader = await readerOf(early, late, seen)
  await tell(reader)
  const first = await tell(early)
  const second = await tell(early)
  await tell(early, { audience: 'friends' })
  await tell(late)
  await tell(stranger)
  await publish(late)
  for (const { id } of [first, await tell(seen)]) await reader.put(`/stories/${id}/view`)

  const row = await readAll(reader, '/stories')
  expect(authorsOf(row)).toEqual(idsOf([reader, late, early, seen]))
  expect(row[2].stories).toMatchObject([
    { id: first.id, isSeen: true, viewCount: null },
    { id: second.id, isSeen: false },
  ])
  expect(idsOf(await readAll(reader, '/feed'))).not.toContain(first.id)
  expect(await readAll(reader, `/users/${early.id}/posts`)).toEqual([])
})

test('watching stories between pages repeats and skips nobody', async () => {
  const authors = await Promise.all([1, 2, 3].map(() => server.member()))
  const reader = await readerOf(...authors)
  const stories = []
  for (const author of authors) stories.push(await tell(author))
  const row = await readAll(reader, '/stories?limit=1', {
    async between() {
      server.deps.clock.advance(1)
      await reader.put(`/stories/${stories.pop().id}/view`)
    },
  })
  expect(authorsOf(row)).toEqual(idsOf(authors).reverse())
})

test('only the author learns who saw a story, each viewer once', async () => {
  const awa = await server.member()
  const reader = await readerOf(awa)
  const { id } = await tell(awa)
  for (const member of [reader, reader, awa]) await member.put(`/stories/${id}/view`)

  expect(idsOf(await readAll(awa, `/stories/${id}/viewers`))).toEqual([reader.id])
  expect((await readAll(awa, '/stories'))[0].stories[0].viewCount).toBe(1)
  expect((await reader.get(`/stories/${id}/viewers`)).status).toBe(404)

  await awa.delete(`/posts/${id}`)
  expect(await readAll(reader, '/stories')).toEqual([])
})
