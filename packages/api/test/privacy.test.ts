import { followRequests, follows, users } from '@snp/db'
import { eq, sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { befriend, idsOf, readAll, startServer, uploadPhoto } from './support'
import { drain, sendMessage } from './support/chat'
import { publish } from './support/posts'

const server = await startServer()
const members = (count) => Promise.all(Array.from({ length: count }, () => server.member()))
const follow = async (from, to) => (await from.put(`/users/${to.id}/follow`)).body
const eventsOf = async (member) =>
  (await readAll(member, '/notifications')).map(({ event }) => event)
const askersOf = async (member) => idsOf(await readAll(member, '/me/follow-requests'))
const goPrivate = (member, isPrivate = true) => member.put('/me/privacy', { isPrivate })

/** Where a viewer can meet one author's post, story, picture and lists. */
async function publishEverywhere(author) {
  const word = `w${author.handle}`
  const key = await uploadPhoto(author)
  const post = await publish(author, { caption: `${word} #t${word} #wax`, mediaKeys: [key] })
  await publish(author, { kind: 'story' })
  const lists = {
    feed: '/feed',
    grid: `/users/${author.id}/posts`,
    search: `/explore?q=${word}`,
    tag: `/explore?tag=t${word}`,
    interest: '/explore?interest=fashion',
    stories: '/stories',
  }
  const pages = {
    post: `/posts/${post.id}`,
    media: `/media/${key}`,
    followers: `/users/${author.id}/followers`,
  }
  async function placesFor(viewer) {
    const places = []
    for (const [name, path] of Object.entries(lists)) {
      if ((await readAll(viewer, path)).some((item) => item.author.id === author.id))
        places.push(name)
    }
    for (const [name, path] of Object.entries(pages)) {
      if ((await viewer.get(path)).status === 200) places.push(name)
    }
    return places
  }
  return { post, placesFor, everywhere: [...Object.keys(lists), ...Object.keys(pages)] }
}

describe('a private account', () => {
  test('is off by default, and each setting changes alone', async () => {
    const [awa] = await members(1)
    expect((await awa.get('/me')).body).toMatchObject({ isPrivate: false, isFoundByNumber: null })
    await goPrivate(awa)
    await awa.put('/me/privacy', {})
    const { body } = await awa.put('/me/privacy', { isFoundByNumber: false })
    expect(body).toMatchObject({
      isPrivate: true,
      isFoundByNumber: false,
      whoMayMessage: 'everyone',
    })
  })

  test('vanishes at once for all but its followers, and can still be found and paid', async () => {
    const [awa, fan, other] = await members(3)
    const stranger = await server.member({ balance: 500 })
    await Promise.all([follow(fan, awa), follow(stranger, other)])
    const { post, placesFor, everywhere } = await publishEverywhere(awa)
    const picturesSeen = async () =>
      (await readAll(stranger, '/discover')).find(({ id }) => id === awa.id).pictures.length
    expect(await placesFor(stranger)).toEqual(everywhere.filter((place) => place !== 'stories'))
    expect(await picturesSeen()).toBe(1)
    const live = await stranger.listen()
    const held = [{ id: post.id, version: post.version }]
    live.send({ type: 'watch', held: [{ id: awa.id, version: post.author.version }] })
    await drain(live)

    await goPrivate(awa)
    await expect
      .poll(() => live.ofType('watch.changed'))
      .toEqual([{ type: 'watch.changed', id: awa.id }])
    live.send({ type: 'watch', held })
    await expect.poll(() => live.ofType('watch.news').at(-1)?.gone).toEqual(held)
    expect([await placesFor(stranger), await picturesSeen()]).toEqual([[], 0])
    expect(await placesFor(fan)).toEqual(everywhere)
    expect((await stranger.get(`/users/${awa.id}`)).body).toMatchObject({
      isPrivate: true,
      followerCount: 1,
    })
    expect((await stranger.send(awa, 100)).status).toBe(201)

    await awa.delete(`/me/followers/${fan.id}`)
    expect(await follow(fan, awa)).toMatchObject({ isFollowing: false, isRequested: true })
    expect(await placesFor(fan)).toEqual([])
  })

  test('answers a request, and both hear it live', async () => {
    const [awa, koffi] = await members(2)
    await goPrivate(awa)
    const [awaLive, koffiLive] = await Promise.all([awa.listen(), koffi.listen()])
    const heard = (live) => () => live.ofType('relation.changed').at(-1)
    await Promise.all([follow(koffi, awa), follow(koffi, awa)])
    await expect.poll(heard(awaLive)).toMatchObject({ userId: koffi.id, asksYou: true })
    expect([await askersOf(awa), await eventsOf(awa)]).toEqual([[koffi.id], ['follow.requested']])
    expect(idsOf(await readAll(koffi, '/discover'))).not.toContain(awa.id)

    const accept = () => awa.put(`/me/follow-requests/${koffi.id}`)
    for (const { body } of await Promise.all([accept(), accept()])) {
      expect(body).toMatchObject({ followsYou: true, asksYou: false })
    }
    await expect.poll(heard(koffiLive)).toMatchObject({ isFollowing: true, isRequested: false })
    await awa.delete(`/me/follow-requests/${koffi.id}`)
    expect([await askersOf(awa), await eventsOf(awa), await eventsOf(koffi)]).toEqual([
      [],
      ['follow.started'],
      ['follow.accepted'],
    ])
    expect((await awa.get('/notifications/unread')).body.count).toBe(0)
    expect((await awa.get(`/users/${awa.id}`)).body.followerCount).toBe(1)
  })

  test.each([
    ['declined', (awa, koffi) => awa.delete(`/me/follow-requests/${koffi.id}`)],
    ['taken back', (awa, koffi) => koffi.delete(`/users/${awa.id}/follow`)],
    [
      'ended by a block',
      async (awa, koffi) => {
        await awa.put(`/users/${koffi.id}/block`)
        await awa.delete(`/users/${koffi.id}/block`)
      },
    ],
  ])('cannot accept a request that was %s', async (_, end) => {
    const [awa, koffi] = await members(2)
    await goPrivate(awa)
    await follow(koffi, awa)
    await end(awa, koffi)
    expect((await awa.put(`/me/follow-requests/${koffi.id}`)).body.code).toBe('follow_request_gone')
    expect([await askersOf(awa), await eventsOf(awa), await eventsOf(koffi)]).toEqual([[], [], []])
  })

  test('that goes public accepts all who were waiting, until it goes private again', async () => {
    const [awa] = await members(1)
    const ids = Array.from({ length: 110 }, () => crypto.randomUUID())
    const createdAt = server.deps.clock.now()
    await goPrivate(awa)
    await server.db
      .insert(users)
      .values(ids.map((id) => ({ id, handle: `u${id.slice(0, 8)}`, createdAt })))
    await server.db
      .insert(followRequests)
      .values(ids.map((followerId) => ({ followerId, followeeId: awa.id, createdAt })))
    const followers = () => server.db.$count(follows, eq(follows.followeeId, awa.id))
    await goPrivate(awa, false)
    await goPrivate(awa)
    await server.advance(5)
    expect(await followers()).toBe(50)
    await goPrivate(awa, false)
    await server.advance(5)
    expect([await followers(), await askersOf(awa)]).toEqual([110, []])
  })
})

test('muting takes posts or stories away, keeps the follow, and tells only oneself', async () => {
  const [awa, koffi] = await members(2)
  await follow(koffi, awa)
  const { placesFor, everywhere } = await publishEverywhere(awa)
  const [awaLive, koffiLive] = await Promise.all([awa.listen(), koffi.listen()])
  const before = (await koffi.get(`/users/${awa.id}`)).body
  const mute = async (muting) => (await koffi.put(`/users/${awa.id}/mute`, muting)).body
  const lost = async () => {
    const places = await placesFor(koffi)
    return everywhere.filter((place) => !places.includes(place))
  }

  const muted = await mute({ mutesPosts: true })
  expect(muted).toMatchObject({ isFollowing: true, mutesPosts: true, mutesStories: false })
  expect(muted.version).toBeGreaterThan(before.version)
  await expect.poll(() => koffiLive.ofType('relation.changed')).toMatchObject([muted])
  expect(await lost()).toEqual(['feed', 'tag', 'interest'])
  await mute({ mutesStories: true })
  expect(idsOf(await readAll(koffi, '/me/mutes?limit=1'))).toEqual([awa.id])
  await mute({ mutesPosts: false })
  expect(await lost()).toEqual(['stories'])
  await drain(awaLive)
  expect(awaLive.ofType('relation.changed')).toEqual([])
})

test.each([
  ['everyone', [true, true, true, true]],
  ['following', [false, false, true, true]],
  ['friends', [false, false, false, true]],
])('open to %s, a stranger, fan, idol and friend may write: %j', async (circle, expected) => {
  const [awa, ...writers] = await members(5)
  const [, fan, idol, friend] = writers
  await Promise.all([follow(fan, awa), follow(awa, idol), befriend(awa, friend)])
  await awa.put('/me/privacy', { whoMayMessage: circle, whoMayComment: circle })
  const post = await publish(awa)
  const awaLive = await awa.listen()
  for (const [index, writer] of writers.entries()) {
    const isOpen = expected[index]
    const live = await writer.listen()
    live.send({ type: 'typing', recipientId: awa.id })
    expect([
      (await writer.get(`/users/${awa.id}`)).body.canMessage,
      (await writer.get(`/posts/${post.id}`)).body.canComment,
      (await sendMessage(live, awa, { text: 'Salut' })).code,
      (await writer.post(`/posts/${post.id}/comments`, { text: 'Salut' })).body.code,
    ]).toEqual(
      isOpen
        ? [true, true, undefined, undefined]
        : [false, false, 'messages_restricted', 'comments_restricted'],
    )
  }
  await drain(awaLive)
  expect(awaLive.ofType('typing')).toHaveLength(expected.filter(Boolean).length)
  expect((await awa.post(`/posts/${post.id}/comments`, { text: 'Merci' })).status).toBe(201)

  const [stranger] = writers
  await sendMessage(awaLive, stranger, { text: 'C’est combien ?' })
  expect((await sendMessage(await stranger.listen(), awa, { text: '500' })).type).toBe(
    'message.new',
  )
})

test.each([0, 250])('counts agree with their lists, with %i more friends', async (extra) => {
  const [awa, viewer, suspended, blocked, plain] = await members(5)
  for (const friend of [suspended, blocked, plain]) await befriend(awa, friend)
  await server.db.rows(sql`
    with added as (insert into users (id, handle, created_at)
      select gen_random_uuid(), 'crowd' || n, now() from generate_series(1, ${extra}::int) n returning id),
    linked as (insert into follows (follower_id, followee_id, is_mutual, created_at)
      select one, other, true, now() from added,
        lateral (values (id, ${awa.id}::uuid), (${awa.id}::uuid, id)) as side(one, other))
    update users set follower_count = follower_count + ${extra}, following_count = following_count + ${extra},
      friend_count = friend_count + ${extra} where id = ${awa.id}`)
  await server.db.update(users).set({ status: 'suspended' }).where(eq(users.id, suspended.id))
  await blocked.put(`/users/${viewer.id}/block`)
  await viewer.put(`/users/${suspended.id}/block`)

  for (const [reader, count] of [
    [awa, extra + 2],
    [viewer, extra + 1],
  ]) {
    const { followerCount, followingCount, friendCount } = (await reader.get(`/users/${awa.id}`))
      .body
    expect([followerCount, followingCount, friendCount]).toEqual([count, count, count])
    for (const list of ['followers', 'following', 'friends']) {
      expect(await readAll(reader, `/users/${awa.id}/${list}?limit=100`)).toHaveLength(count)
    }
  }
})
