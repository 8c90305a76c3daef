import { interestIds, toInterestMask } from '@snp/contract'
import { users } from '@snp/db'
import { eq, sql } from 'drizzle-orm'
import fc from 'fast-check'
import { beforeEach, describe, expect, it } from 'vitest'
import { block } from '../src/people/blocks'
import { follow } from '../src/people/follows'
import { removeMarksBetween } from '../src/posts/counts'
import { idsOf, readAll, startServer } from './support'

const server = await startServer()

/** Suggestions and search range over everyone, so each test starts from an empty network. */
const hideEveryone = () => server.db.update(users).set({ status: 'suspended' })
beforeEach(async () => void (await hideEveryone()))

async function addMembers(rows) {
  const members = rows.map((row) => {
    const id = crypto.randomUUID()
    return {
      id,
      handle: `u${id.slice(0, 8)}`,
      interestMask: 7,
      createdAt: server.deps.clock.now(),
      ...row,
    }
  })
  await server.db.insert(users).values(members)
  return members.map(({ id }) => id)
}

describe('suggestions', () => {
  const size = 10
  const interests = fc.shuffledSubarray(interestIds.slice(0, 5), { minLength: 3 })
  const person = fc.record({
    interests,
    status: fc.constantFrom(...Array(7).fill('active'), 'suspended'),
    hoursIdle: fc.nat(3),
    tie: fc.constantFrom(
      ...['none', 'none', 'none', 'none', 'fan', 'fan', 'friend', 'friend', 'friend'],
      ...['followed', 'dismissed', 'blocked', 'blocker'],
    ),
  })
  const network = fc.record({
    mine: interests,
    people: fc.array(person, { minLength: size, maxLength: size }),
    friendships: fc.array(fc.uniqueArray(fc.nat(size - 1), { minLength: 2, maxLength: 2 }), {
      minLength: 12,
      maxLength: 16,
    }),
    topic: fc.constantFrom('', '', 'tech'),
  })

  /** The rule as the docs state it, with no knowledge of how the server finds candidates. */
  function model({ mine, people, friendships, topic }, ids) {
    const areFriends = (a, b) => friendships.some((pair) => pair.includes(a) && pair.includes(b))
    const scored = people.map((each, index) => ({
      ...each,
      id: ids[index],
      shared: each.interests.filter((interest) => mine.includes(interest)).length,
      mutuals: people.filter(
        ({ tie, status }, other) =>
          tie === 'friend' && status === 'active' && other !== index && areFriends(index, other),
      ).length,
    }))
    return scored
      .filter(({ tie, status }) => status === 'active' && ['none', 'fan'].includes(tie))
      .filter((each) => !topic || each.interests.includes(topic))
      .sort(
        (a, b) =>
          b.shared - a.shared ||
          Number(b.tie === 'fan') - Number(a.tie === 'fan') ||
          b.mutuals - a.mutuals ||
          a.hoursIdle - b.hoursIdle ||
          (a.id < b.id ? 1 : -1),
      )
      .map(({ id, shared, mutuals, tie }) => [id, shared, tie === 'fan', mutuals])
  }

  async function build({ mine, people, friendships }) {
    await hideEveryone()
    const viewer = await server.member({ interests: mine })
    const ids = await addMembers(
      people.map((each) => ({
        interestMask: toInterestMask(each.interests),
        activeAt: new Date(Date.UTC(2026, 0, 1, 12 - each.hoursIdle)),
      })),
    )
    for (const [a, b] of friendships) {
      await follow(server.deps, ids[a], ids[b])
      await follow(server.deps, ids[b], ids[a])
    }
    for (const [index, { tie, status }] of people.entries()) {
      const id = ids[index]
      if (['fan', 'friend'].includes(tie)) await follow(server.deps, id, viewer.id)
      if (['followed', 'friend'].includes(tie)) await viewer.put(`/users/${id}/follow`)
      if (tie === 'dismissed') await viewer.put(`/users/${id}/dismissal`)
      if (tie === 'blocked') await viewer.put(`/users/${id}/block`)
      if (tie === 'blocker') await block(server.deps, id, viewer.id, [removeMarksBetween])
      await server.db.update(users).set({ status }).where(eq(users.id, id))
    }
    return { viewer, ids }
  }

  it('match an independent model of the ranking', { timeout: 120_000 }, async () => {
    await fc.assert(
      fc.asyncProperty(network, async (given) => {
        const { viewer, ids } = await build(given)
        const cards = await readAll(viewer, `/discover?interest=${given.topic}&limit=3`)
        expect(
          cards.map((card) => [
            card.id,
            card.sharedInterests.length,
            card.followsYou,
            card.mutualFriendCount,
          ]),
        ).toEqual(model(given, ids))
      }),
      { seed: 4, numRuns: 20, endOnFailure: true },
    )
  })

  it('page to the end with no repeat or gap while the ranking changes', async () => {
    const viewer = await server.member()
    const ids = await addMembers(Array.from({ length: 300 }, (_, n) => ({ interestMask: n + 1 })))
    const first = (await viewer.get('/discover?limit=50')).body
    await server.db.rows(sql`update users set interest_mask = 301 - interest_mask
      where status = 'active' and id <> ${viewer.id}`)
    const rest = await readAll(viewer, '/discover?limit=50', { cursor: first.nextCursor })
    expect(idsOf([...first.items, ...rest]).sort()).toEqual(ids.sort())

    const stranger = await server.member()
    const borrowed = await stranger.get(`/discover?cursor=${first.nextCursor}`)
    expect(borrowed.body.code).toBe('suggestions_expired')
  })

  it('change with one’s interests at once', async () => {
    const [cook, farmer] = await addMembers(
      ['cooking', 'farming'].map((interest) => ({ interestMask: toInterestMask([interest]) })),
    )
    const viewer = await server.member()
    expect(idsOf(await readAll(viewer, '/discover?limit=5'))).toEqual([cook, farmer])
    const { handle, displayName } = viewer
    await viewer.put('/me/profile', { handle, displayName, interests: ['farming', 'art', 'books'] })
    expect(idsOf(await readAll(viewer, '/discover?limit=5'))).toEqual([farmer, cook])
  })
})

describe('search', () => {
  const search = async (viewer, text) =>
    readAll(viewer, `/discover?limit=2&q=${encodeURIComponent(text)}`)

  it('forgives case, accents, apostrophes, word order and one typo', async () => {
    const viewer = await server.member()
    const { id, phone } = await server.member({
      handle: 'la_reine',
      displayName: 'Aïcha Marie-Ɛlise N’Guessan',
    })
    const hits = ['AICHA', "n'guessan", 'nguessan aicha', 'aïcha ngu', 'marie elise', '@La_Reine']
    const typos = ['ngessan', 'nguesssan', 'nguezsan', 'ngeussan', 'reine', 'lareine']
    for (const text of [...hits, ...typos]) {
      expect(idsOf(await search(viewer, text)), text).toEqual([id])
    }
    for (const text of ['ngezsan', '%', '___', 'ai%ha', 'ai_ha', '\\', phone, phone.slice(4)]) {
      expect(idsOf(await search(viewer, text)), text).not.toContain(id)
    }
  })

  it('gives the exact handle, people followed, matches, then typos, each once', async () => {
    const viewer = await server.member()
    const make = async (handle, displayName) => (await server.member({ handle, displayName })).id
    const typo = await make('fatoo', 'Fatoo Fatol')
    const matches = [await make('fatou_b', 'Fatou Ba'), await make('fsow', 'Fatou Fatouma Sow')]
    const followed = await make('zz_fatou', 'Fatoumata Zongo')
    const exact = await make('fatou', 'Zeinab')
    await viewer.put(`/users/${followed}/follow`)
    expect(idsOf(await search(viewer, 'Fatou'))).toEqual([exact, followed, ...matches, typo])
  })

  it.each([
    ['🌸Mariam Cissé🌸', ['Mariam', 'cisse mariam', '🌸Mariam']],
    [
      'Aminata Fatou Diallo',
      ['Diallo Fatou Aminata', 'Ami Diallo', 'dia fat ami', 'A. Diallo', 'am di'],
    ],
    ['Cheikh Ahmadou Bamba Mbacké Ndiaye', ['Cheikh Ndiaye', 'Ndiaye Bamba']],
    ['DJ_Arafat Junior', ['Arafat', 'DJ_Arafat', 'junior dj']],
    ['꧁Ba★Sy꧂ (100% Wax)', ['sy ba', '100%', 'wax']],
  ])('finds %s, also among one’s followers', async (displayName, texts) => {
    const [viewer, member] = [await server.member(), await server.member({ displayName })]
    await member.put(`/users/${viewer.id}/follow`)
    for (const text of texts) {
      expect(idsOf(await search(viewer, text)), text).toEqual([member.id])
      const followers = `/users/${viewer.id}/followers?q=${encodeURIComponent(text)}`
      expect(idsOf(await readAll(viewer, followers)), text).toEqual([member.id])
    }
    for (const text of ['@', '.', '🌸', `${texts[0]} Zongo`])
      expect(await search(viewer, text), text).toEqual([])
  })

  it('finds any name by the starts of its words, in any order, once', async () => {
    const viewer = await server.member()
    const word = fc.stringMatching(/^[abk]{1,6}$/)
    const words = fc
      .uniqueArray(word, { minLength: 1, maxLength: 7 })
      .filter((all) =>
        all.every((one) =>
          all.every((other) => one === other || one[0] !== other[0] || one[1] !== other[1]),
        ),
      )
    const typed = words.chain((all) =>
      fc.tuple(
        fc.constant(all),
        fc.shuffledSubarray(all, { minLength: 1 }),
        fc.integer({ min: 2, max: 6 }),
        fc.boolean(),
      ),
    )
    await fc.assert(
      fc.asyncProperty(typed, async ([all, some, length, isFollowed]) => {
        const [id] = await addMembers([{ foldedName: all.join(' ') }])
        if (isFollowed) await follow(server.deps, viewer.id, id)
        const ids = idsOf(await search(viewer, some.map((each) => each.slice(0, length)).join(' ')))
        expect(ids).toContain(id)
        expect(new Set(ids).size).toBe(ids.length)
      }),
      { seed: 20, numRuns: 25, endOnFailure: true },
    )
  })

  it('lifts someone followed, whose name has more words, above namesakes', async () => {
    const viewer = await server.member()
    const namesakes = await addMembers([1, 2, 3].map(() => ({ foldedName: 'cheikh ndiaye' })))
    const [followed] = await addMembers([{ foldedName: 'cheikh ahmadou bamba mbacke ndiaye' }])
    await follow(server.deps, viewer.id, followed)
    expect(idsOf(await search(viewer, 'Cheikh Ndiaye'))).toEqual([followed, ...namesakes.sort()])
  })

  it('follows a change of name', async () => {
    const [viewer, member] = [await server.member(), await server.member({ displayName: 'Binta' })]
    const interests = ['music', 'art', 'books']
    await member.put('/me/profile', { handle: member.handle, displayName: 'Coumba', interests })
    expect(await search(viewer, 'binta')).toEqual([])
    expect(idsOf(await search(viewer, 'coumba'))).toEqual([member.id])
  })

  it('answers any text', async () => {
    const viewer = await server.member()
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 30 }), async (text) => {
        expect((await viewer.get(`/discover?q=${encodeURIComponent(text)}`)).status).toBe(200)
      }),
      { seed: 4, numRuns: 30, examples: [['\0'], ['{"a,\\'], ['a\u{10ffff}bcd']] },
    )
  })
})

describe('lists', () => {
  it('are searched alike whether few or many members match', async () => {
    const star = await server.member()
    const ids = await addMembers(
      Array.from({ length: 2_010 }, (_, n) => ({ foldedName: n < 3 ? 'koffi yao' : 'koffi' })),
    )
    for (const id of ids.slice(1, 5)) await follow(server.deps, id, star.id)
    const found = async (text) =>
      idsOf(await readAll(star, `/users/${star.id}/followers?limit=1&q=${text}`)).sort()
    expect(await found('kof')).toEqual(ids.slice(1, 5).sort())
    expect(await found('ya kof')).toEqual(ids.slice(1, 3).sort())
    expect(await found('Yao')).toEqual(ids.slice(1, 3).sort())
  })
})
