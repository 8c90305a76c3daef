import { describe, expect, it, vi } from 'vitest'
import { befriend, pin, startServer, uploadPhoto } from './support'
import { drain, sendMessage } from './support/chat'
import { publish } from './support/posts'

const server = await startServer()

const witness = await server.member()
const meetingPoint = await publish(witness)
const question = (await witness.post(`/posts/${meetingPoint.id}/comments`, { text: 'Alors ?' }))
  .body

/** A member with something of every kind that another member could see. */
async function busyMember(handle) {
  const member = await server.member({ balance: 10_000 })
  const profile = { handle, displayName: handle, interests: ['music', 'football', 'cooking'] }
  const avatarKey = await uploadPhoto(member)
  await member.put('/me/profile', { ...profile, avatarKey })
  await befriend(member, witness)
  const photoKey = await uploadPhoto(member)
  const post = await publish(member, { mediaKeys: [photoKey] })
  const story = await publish(member, { kind: 'story', mediaKeys: [await uploadPhoto(member)] })
  await member.put(`/posts/${meetingPoint.id}/like`)
  const comment = (
    await member.post(`/posts/${meetingPoint.id}/comments`, {
      text: 'Bravo',
      answerToId: question.id,
    })
  ).body
  return {
    ...member,
    handle,
    avatarKey,
    photoKey,
    ownPost: post,
    story,
    comment,
    live: await member.listen(),
  }
}

const blocker = await busyMember('the_blocker')
const blocked = await busyMember('zz_unwelcome')
await befriend(blocker, blocked)
const sides = [
  ['blocker', blocker, blocked],
  ['blocked', blocked, blocker],
]
for (const [, me, other] of sides) {
  await me.put(`/posts/${other.ownPost.id}/like`)
  await me.post(`/posts/${other.ownPost.id}/comments`, { text: 'Joli' })
  await me.put(`/posts/${other.ownPost.id}/save`)
  await me.put(`/stories/${other.story.id}/view`)
  const id = crypto.randomUUID()
  me.live.send({ type: 'message.send', id, recipientId: other.id, text: 'Salut' })
  await vi.waitUntil(() => other.live.frames.some(({ message }) => message?.id === id), 30_000)
  me.request = (await me.pay('/requests', { payerId: other.id, amount: 500 })).body
  await me.pay('/sends', { phone: other.phone, amount: 300, pin })
}
await server.advance(1)

/** For each route of the API that can show a member: the addresses at which it shows `other`. */
const reads = {
  '/discover': (_, other) =>
    [`?q=${other.handle}`, `?q=${other.handle.slice(0, -1)}x`].map((q) => `/discover${q}`),
  '/users/{id}': (_, other) => [`/users/${other.id}`],
  '/handles/{handle}': (_, other) => [`/handles/${other.handle}`],
  '/users/{id}/{list}': (me, other) => [
    ...['followers', 'following', 'friends'].flatMap((list) =>
      [me, other, witness].map(({ id }) => `/users/${id}/${list}`),
    ),
    `/users/${witness.id}/mutual-friends`,
    `/users/${witness.id}/followers?q=${other.handle}`,
  ],
  '/users/{id}/posts': (_, other) => [`/users/${other.id}/posts`],
  '/users/{id}/messages': (_, other) => [`/users/${other.id}/messages`],
  '/conversations': () => ['/conversations'],
  '/explore': () => ['', '?q=bonjour', '?interest=music'].map((query) => `/explore${query}`),
  '/me/saved': () => ['/me/saved'],
  '/feed': () => ['/feed'],
  '/stories': () => ['/stories', '/stories?perAuthor=1'],
  '/comments/{id}': (_, other) => [question, other.comment].map(({ id }) => `/comments/${id}`),
  '/comments/{id}/answers': () => [`/comments/${question.id}/answers`],
  '/stories/{id}/viewers': (me) => [`/stories/${me.story.id}/viewers`],
  '/posts/{id}': (_, other) => [`/posts/${other.ownPost.id}`, `/posts/${other.story.id}`],
  '/posts/{id}/likes': (me) => [me.ownPost, meetingPoint].map(({ id }) => `/posts/${id}/likes`),
  '/posts/{id}/comments': (me) =>
    [me.ownPost, meetingPoint].map(({ id }) => `/posts/${id}/comments`),
  '/media/{key}': (_, other) => [`/media/${other.photoKey}`, `/media/${other.avatarKey}`],
  '/media/{key}/address': (_, other) => [`/media/${other.photoKey}/address`],
  '/notifications': () => ['/notifications'],
  '/notifications/away': () => ['/notifications/away'],
  '/claims': () => ['/claims'],
  '/payees': () => ['/payees'],
  '/payees/{id}': (_, other) => [`/payees/${other.id}`],
  '/requests': () => ['/requests'],
  '/requests/{id}': (me, other) => [me, other].map(({ request }) => `/requests/${request.id}`),
}

/** Routes about oneself or one's own money, whose records outlast a block, and public and operators' routes. */
const showsNobodyElse =
  /^\/(me|health|interests|service|pay-links|pauses|wallet|transactions|splits|payers|attempts|methods|spending|statements?|providers|stand-in|console|operator|support)\b|\/(unread|settings|availability)$/

/** The addresses that answer with something of the other member. */
async function sightings(me, other) {
  const paths = Object.values(reads).flatMap((pathsFor) => pathsFor(me, other))
  const seen = await Promise.all(
    paths.map(async (path) => {
      const { status, bytes } = await me.get(path)
      const isAboutOther = [other.id, other.photoKey, other.avatarKey].some((id) =>
        path.includes(id),
      )
      return status === 200 && (isAboutOther || bytes.includes(other.id))
    }),
  )
  return { seen: paths.filter((_, at) => seen[at]), unseen: paths.filter((_, at) => !seen[at]) }
}

const before = await Promise.all(sides.map(([, me, other]) => sightings(me, other)))
await blocker.put(`/users/${blocked.id}/block`)

it('covers every route that reads', async () => {
  const { paths } = (await server.anonymous.get('/openapi.json')).body
  const readable = Object.keys(paths).filter((path) => paths[path].get)
  expect(readable.filter((path) => !reads[path] && !showsNobodyElse.test(path))).toEqual([])
  expect(before.flatMap(({ unseen }) => unseen)).toEqual([])
})

describe.each(sides)('after a block, the %s', (_, me, other) => {
  it('sees nothing of the other', async () => {
    expect((await sightings(me, other)).seen).toEqual([])
    expect((await me.get(`/payers/${other.id}`)).body).toEqual({ mayBeAsked: false })
    expect((await me.get('/discover')).bytes.includes(other.id)).toBe(false)
    expect((await me.get(`/users/${witness.id}`)).body.mutualFriends).toEqual([])
  })

  it.each([
    ['follow', () => me.put(`/users/${other.id}/follow`), 'not_found'],
    ['like', () => me.put(`/posts/${other.ownPost.id}/like`), 'not_found'],
    ['comment', () => me.post(`/posts/${other.ownPost.id}/comments`, { text: 'Hé' }), 'not_found'],
    ['view a story', () => me.put(`/stories/${other.story.id}/view`), 'not_found'],
    ['send', () => me.send(other, 500), 'recipient_unavailable'],
    ['request', () => me.pay('/requests', { payerId: other.id, amount: 500 }), 'not_friends'],
    ['pay', () => me.pay(`/requests/${other.request.id}/pay`, { pin }), 'recipient_unavailable'],
    ['decline', () => me.post(`/requests/${other.request.id}/decline`), 'not_found'],
  ])('cannot %s', async (_, act, code) => {
    expect((await act()).body.code).toBe(code)
  })

  it('reaches the other by no frame', async () => {
    await drain(other.live)
    const heard = other.live.frames.length
    me.live.send({ type: 'typing', recipientId: other.id })
    expect((await sendMessage(me.live, other, { text: 'Allô' })).type).toBe('message.refused')
    await drain(other.live)
    expect(other.live.frames.slice(heard)).toEqual([{ type: 'pong' }])
  })
})

it('tells only the blocker’s sessions, and restores no follow when lifted', async () => {
  expect(blocker.live.ofType('block.changed')).toMatchObject([{ userId: blocked.id }])
  expect(blocked.live.ofType('block.changed')).toEqual([])
  await blocker.delete(`/users/${blocked.id}/block`)
  const { body } = await blocked.get(`/users/${blocker.id}`)
  expect(body).toMatchObject({ isFollowing: false, followsYou: false })
})
