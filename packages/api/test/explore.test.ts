import { interestTags, toTag } from '@snp/contract'
import { posts, postTerms, users } from '@snp/db'
import { eq } from 'drizzle-orm'
import fc from 'fast-check'
import { beforeEach, describe, expect, test } from 'vitest'
import { indexPosts } from '../src/posts/terms'
import { befriend, idsOf, readAll, startServer, uploadPhoto } from './support'
import { publish } from './support/posts'

const server = await startServer()
/** Explore ranges over everyone, so each test starts from an empty network. */
beforeEach(async () => void (await server.db.update(users).set({ status: 'suspended' })))

const explore = async (viewer, query) =>
  idsOf(await readAll(viewer, `/explore?${new URLSearchParams(query)}`))

/** Many posts at once, a second apart, the last of them now. */
async function addPosts(author, count, caption) {
  const now = server.deps.clock.now().getTime()
  const rows = Array.from({ length: count }, (_, n) => ({
    id: crypto.randomUUID(),
    authorId: author.id,
    kind: 'post',
    caption,
    createdAt: new Date(now - n * 1000),
  }))
  await server.db.insert(posts).values(rows)
  await indexPosts(server.db, idsOf(rows))
  return idsOf(rows)
}

describe('a search of posts', () => {
  test('finds words and tags as people type them', async () => {
    const awa = await server.member()
    const { id } = await publish(awa, {
      caption: 'Les PAGNES de N’Guessan🔥 et l’attiéké #Wax #bazin_riche',
    })
    const untagged = await publish(awa, { caption: 'Car wax' })
    await publish(awa, { kind: 'story', caption: 'pagne #wax' })
    for (const q of [
      'pagne',
      'Pagnes',
      'attieke',
      "l'attiéké",
      'nguessan',
      'N’Guessan',
      '🔥 wax pagne',
      'bazin',
      '#bazinriche',
    ]) {
      expect(await explore(awa, { q }), q).toEqual([id])
    }
    expect(await explore(awa, { q: '#wax' })).toEqual([untagged.id, id])
    for (const tag of ['wax', '#WAX', 'bazin_riche'])
      expect(await explore(awa, { tag }), tag).toEqual([id])
    for (const query of [
      { q: '#' },
      { q: '%' },
      { q: 'pagne car' },
      { tag: 'pagne' },
      { tag: '#' },
      { q: 'car', tag: 'wax' },
    ]) {
      expect(await explore(awa, query), JSON.stringify(query)).toEqual([])
    }
    expect(await explore(awa, { q: 'wax', interest: 'fashion' })).toEqual([id])
  })

  test('follows an edit, and keeps nothing of a deleted post', async () => {
    const awa = await server.member()
    const { id } = await publish(awa, { caption: 'mangue' })
    await awa.put(`/posts/${id}/caption`, { caption: '#papaye' })
    expect([await explore(awa, { q: 'mangue' }), await explore(awa, { tag: 'papaye' })]).toEqual([
      [],
      [id],
    ])
    await awa.delete(`/posts/${id}`)
    expect(await server.db.$count(postTerms, eq(postTerms.postId, id))).toBe(0)
  })

  test('obeys audiences and blocks', async () => {
    const [awa, friend, stranger, foe] = await Promise.all([1, 2, 3, 4].map(() => server.member()))
    await befriend(awa, friend)
    await awa.put(`/users/${foe.id}/block`)
    const open = await publish(awa, { caption: '#tontine' })
    const closed = await publish(awa, { caption: '#tontine', audience: 'friends' })
    for (const query of [{ q: 'tontine' }, { tag: 'tontine' }, { interest: 'savings' }]) {
      expect(
        await Promise.all([friend, stranger, foe].map((viewer) => explore(viewer, query))),
      ).toEqual([[closed.id, open.id], [open.id], []])
    }
  })

  test('finds an old post by its rare word, under many with its common one', async () => {
    const awa = await server.member()
    const { id } = await publish(awa, { caption: 'Bonjour Korhogo' })
    server.deps.clock.advance(2_000)
    await addPosts(awa, 1_050, 'bonjour')
    expect(await explore(awa, { q: 'bonjour korhogo' })).toEqual([id])
  })

  test('answers any text', async () => {
    const awa = await server.member()
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 30 }), async (text) => {
        await publish(awa, { caption: `a ${text}` })
        expect(
          (await awa.get(`/explore?${new URLSearchParams({ q: text, tag: text })}`)).status,
        ).toBe(200)
      }),
      { seed: 20, numRuns: 20, examples: [['NULL {"a,\\']] },
    )
  })
})

test.each(['tag=kora', 'interest=music'])(
  'one author fills no page of %s, and no post is lost',
  async (query) => {
    const [loud, quiet] = [await server.member(), await server.member()]
    const quietIds = await addPosts(quiet, 3, '#kora')
    server.deps.clock.advance(3_600)
    const loudIds = await addPosts(loud, 25, '#kora')
    const first = (await quiet.get(`/explore?${query}`)).body
    expect(idsOf(first.items)).toEqual([...loudIds.slice(0, 4), ...quietIds])
    await loud.put(`/posts/${loudIds.at(-1)}/like`)
    const rest = await readAll(quiet, `/explore?${query}`, { cursor: first.nextCursor })
    expect(idsOf(rest)).toEqual(loudIds.slice(4))
  },
)

describe('an interest', () => {
  const farmer = () => server.member({ interests: ['farming', 'art', 'books'] })

  test('has tags that a caption can carry', () => {
    const tags = Object.values(interestTags).flat()
    expect(tags.map(toTag)).toEqual(tags)
  })

  test('shows recent posts by tag and by author, the well liked first', async () => {
    const [issa, cook] = [await farmer(), await server.member()]
    await publish(issa, { caption: 'Last season' })
    server.deps.clock.advance(31 * 86_400)
    const liked = await publish(issa)
    const tagged = await publish(cook, { caption: '#Cacao' })
    const plain = await publish(issa)
    await publish(cook)
    await server.db.update(posts).set({ likeCount: 5 }).where(eq(posts.id, liked.id))
    expect(await explore(cook, { interest: 'farming' })).toEqual(idsOf([liked, tagged, plain]))
    expect(await explore(issa, {})).toEqual(idsOf([liked, tagged, plain]))
  })

  test('keeps a well-liked post when hundreds have come since', async () => {
    const [issa, cook] = [await farmer(), await server.member()]
    const liked = await publish(issa)
    await cook.put(`/posts/${liked.id}/like`)
    await server.advance(3_600)
    await addPosts(cook, 320, 'Bonjour')
    expect(await explore(cook, { interest: 'farming' })).toEqual([liked.id])
  })
})

test('a suggestion shows a bio and the three newest pictures that one may see', async () => {
  const [awa, viewer] = [await server.member({ bio: 'Couturière' }), await server.member()]
  const made = []
  for (const fields of [{}, {}, {}, {}, { audience: 'friends' }, { kind: 'story' }]) {
    made.push(await publish(awa, { mediaKeys: [await uploadPhoto(awa)], ...fields }))
  }
  await publish(awa)
  const pictures = [3, 2, 1].map((n) => ({ postId: made[n].id, media: made[n].media[0] }))
  expect(await readAll(viewer, '/discover')).toMatchObject([{ bio: 'Couturière', pictures }])

  for (const { id } of made.slice(1)) await awa.delete(`/posts/${id}`)
  const album = [await uploadPhoto(awa), await uploadPhoto(awa)]
  await publish(awa, { mediaKeys: album })
  const [card] = await readAll(viewer, '/discover')
  expect(card.pictures.map(({ media }) => media.key)).toEqual([
    album[0],
    made[0].media[0].key,
    album[1],
  ])
})
