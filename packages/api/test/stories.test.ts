import { sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { idsOf, readAll, startServer } from './support'
import { uploadPhoto } from './support/media'
import { canvasWith, publish } from './support/posts'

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
  expect(await readAll(reader, '/stories?perAuthor=2')).toEqual(row)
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

test('a canvas comes back as it was made, and its texts are the story’s caption', async () => {
  const [awa, ami] = await Promise.all([server.member(), server.member()])
  const canvas = canvasWith({ text: `avec @${ami.handle}`, y: 700 }, 'Au marché')
  const story = await tell(awa, { canvas })
  expect(story).toMatchObject({ canvas, caption: `Au marché\navec @${ami.handle}` })
  expect(await readAll(ami, '/notifications')).toMatchObject([
    { event: 'story.mentioned', excerpt: expect.stringContaining('Au marché') },
  ])

  const blocked = await server.member()
  await awa.put(`/users/${blocked.id}/block`)
  expect(await readAll(blocked, `/stories?authorId=${awa.id}`)).toEqual([])

  await ami.patch('/me/profile', { handle: 'ami_renamed' })
  const [{ stories }] = await readAll(ami, `/stories?authorId=${awa.id}`)
  expect(stories[0].canvas.texts[0].text).toBe('avec @ami_renamed')
  expect((await awa.patch(`/posts/${story.id}`, { caption: 'Autre' })).status).toBe(404)

  await awa.delete(`/posts/${story.id}`)
  const [kept] = await server.db.rows(sql`select * from posts where id = ${story.id}`)
  expect(JSON.stringify(kept)).not.toMatch(/marché|ami_renamed|@m/)
})

test.each([
  ['no words and no picture', canvasWith(), 'post_empty'],
  ['a text off the canvas', canvasWith({ text: 'a', x: 541 }), 'invalid_request'],
  ['eleven texts', canvasWith(...'abcdefghijk'), 'invalid_request'],
  ['too many words in all', canvasWith('a'.repeat(1_100), 'b'.repeat(1_100)), 'invalid_request'],
])('a canvas with %s is refused', async (_, canvas, code) => {
  const awa = await server.member()
  expect((await awa.post('/posts', { kind: 'story', canvas })).body.code).toBe(code)
})

describe('however many stories authors have', () => {
  async function readPages(reader, path) {
    const pages = []
    for (let cursor = ''; cursor !== null; cursor = pages.at(-1).body.nextCursor) {
      pages.push(await reader.get(`${path}&cursor=${cursor}`))
    }
    expect(Math.max(...pages.map(({ bytes }) => bytes.length))).toBeLessThan(150_000)
    return pages.flatMap(({ body }) => body.items)
  }
  const storyIdsOf = (groups) => idsOf(groups.flatMap(({ stories }) => stories))

  test('each page is small, and the cursors reach every story once', async () => {
    const authors = await Promise.all([1, 2, 3].map(() => server.member()))
    const reader = await readerOf(...authors)
    const told = []
    for (const [author, count, caption] of [
      [authors[0], 70, 'é'.repeat(2_200)],
      [authors[1], 1, 'Seule'],
      [authors[2], 100, 'Courte'],
    ]) {
      const stories = []
      while (stories.length < count) stories.push((await tell(author, { caption })).id)
      told.unshift(stories)
    }
    for (const limit of [1, 100]) {
      expect(storyIdsOf(await readPages(reader, `/stories?limit=${limit}`))).toEqual(told.flat())
    }
    expect(storyIdsOf(await readPages(reader, `/stories?authorId=${authors[0].id}`))).toEqual(
      told[2],
    )

    for (const id of told[0].slice(0, 4)) await reader.put(`/stories/${id}/view`)
    const row = await readPages(reader, '/stories?perAuthor=3&limit=2')
    expect(row.map(({ storyCount }) => storyCount)).toEqual([100, 1, 70])
    expect(storyIdsOf(row)).toEqual([...told[0].slice(4, 7), ...told[1], ...told[2].slice(0, 3)])
  })

  test('the heaviest story that the limits allow fits a page', async () => {
    const awa = await server.member()
    const mediaKeys = await Promise.all(Array.from({ length: 10 }, () => uploadPhoto(awa)))
    const longest = '👨🏻‍❤️‍💋‍👨🏿'
    const heavy = {
      caption: longest.repeat(2_200),
      altTexts: mediaKeys.map(() => longest.repeat(300)),
    }
    const stories = [await tell(awa), await tell(awa, { ...heavy, mediaKeys }), await tell(awa)]
    expect(storyIdsOf(await readPages(awa, '/stories?limit=100'))).toEqual(idsOf(stories))
  })
})
