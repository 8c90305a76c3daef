import { blocks, devices } from '@snp/db'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { eraseAlertsOf } from '../src/alerts/erase'
import { readAll, signIn, startServer, uploadPhoto } from './support'
import { sendMessage } from './support/chat'
import { publish } from './support/posts'

const server = await startServer()
const pair = () => Promise.all([server.member({ balance: 5_000 }), server.member()])
const alertsOf = async (member) => (await member.get('/notifications')).body.items
const kindsOf = async (member) => (await alertsOf(member)).map(({ kind }) => kind)
const unreadOf = async (member) => (await member.get('/notifications/unread')).body.count
const holdersOf = async (token) =>
  (await server.db.select().from(devices).where(eq(devices.token, token))).map((d) => d.sessionId)

test('marking alerts as read spares newer ones, and other members’', async () => {
  const [awa, bob] = await pair()
  for (const amount of [100, 200, 300, 400]) await awa.send(bob, amount)
  const [newest, third, second] = await alertsOf(bob)
  await awa.put(`/notifications/${newest.id}/read`)
  await awa.put('/notifications/read', { upToId: newest.id })
  expect(await unreadOf(bob)).toBe(4)
  await bob.put(`/notifications/${third.id}/read`)
  expect(await unreadOf(bob)).toBe(3)
  await bob.put('/notifications/read', { upToId: second.id })
  expect((await alertsOf(bob)).map(({ read }) => read)).toEqual([false, true, true, true])
})

test('a block hides a member’s alerts, but never a payment', async () => {
  const [awa, bob] = await pair()
  await awa.send(bob, 100)
  await sendMessage(await awa.listen(), bob, { text: 'hi' })
  expect(await kindsOf(bob)).toEqual(['message', 'txn'])
  await server.db
    .insert(blocks)
    .values({ blockerId: awa.id, blockedId: bob.id, createdAt: server.deps.clock.now() })
  expect([await kindsOf(bob), await unreadOf(bob)]).toEqual([['txn'], 1])
})

test('a muted kind raises no alert, and its messages still arrive', async () => {
  const [awa, bob] = await pair()
  await bob.put('/notifications/settings', { mutedKinds: ['message', 'like', 'like'] })
  expect((await bob.get('/notifications/settings')).body.mutedKinds).toEqual(['message', 'like'])
  await sendMessage(await awa.listen(), bob, { text: 'hi' })
  expect(await kindsOf(bob)).toEqual([])
  expect((await bob.get('/conversations/unread')).body.count).toBe(1)
})

test.each(['txn', 'security'])('%s alerts cannot be muted', async (kind) => {
  const awa = await server.member()
  const { status, body } = await awa.put('/notifications/settings', { mutedKinds: ['like', kind] })
  expect([status, body.code]).toEqual([422, 'alert_required'])
  expect((await awa.get('/notifications/settings')).body.mutedKinds).toEqual([])
})

test('a device token belongs to the last session that gave it, until sign-out', async () => {
  const [first, second] = await Promise.all([signIn(server.url), signIn(server.url)])
  const register = (member, token) => member.post('/devices', { platform: 'android', token })
  await register(first, 'shared-phone')
  await register(second, 'older-token')
  await register(second, 'shared-phone')
  const { status, body } = await register(second, 'shared-phone')
  expect(status).toBe(201)
  expect([await holdersOf('shared-phone'), await holdersOf('older-token')]).toEqual([
    [body.endpointId],
    [],
  ])
  await second.post('/auth/sign-out')
  expect(await holdersOf('shared-phone')).toEqual([])
  expect((await register(first, 'nul\u0000token')).status).toBe(400)
})

test('erasing a member removes their alerts and devices only', async () => {
  const [awa, bob] = await pair()
  await awa.send(bob, 100)
  await awa.post('/devices', { platform: 'ios', token: 'erased-phone' })
  await eraseAlertsOf(server.db, awa.id)
  expect([await kindsOf(awa), await kindsOf(bob)]).toEqual([[], ['txn']])
  expect(await holdersOf('erased-phone')).toEqual([])
})

test('eleven likes are one alert with the picture, which stays true', async () => {
  const [payer, awa] = await pair()
  const post = await publish(awa, { mediaKeys: [await uploadPhoto(awa)] })
  const fans = await Promise.all(
    Array.from({ length: 11 }, (_, n) => server.member({ displayName: `Fan ${n}` })),
  )
  const like = (fan, method = 'PUT') => fan.call(method, `/posts/${post.id}/like`)
  const live = await awa.listen()
  await payer.send(awa, 100)
  for (const fan of [...fans, awa]) await like(fan)
  const [group, payment, ...others] = await alertsOf(awa)
  expect(group).toMatchObject({
    body: 'Fan 10 and 10 others liked your post',
    otherCount: 10,
    picture: post.media[0],
  })
  expect([payment.kind, others, await unreadOf(awa)]).toEqual(['txn', [], 2])

  await awa.put(`/notifications/${group.id}/read`)
  for (const method of ['DELETE', 'PUT']) await like(fans[10], method)
  expect(await unreadOf(awa)).toBe(1)
  for (const fan of fans.slice(2)) await like(fan, 'DELETE')
  const inFrench = await awa.get('/notifications', { 'accept-language': 'fr' })
  expect(inFrench.body.items[0].body).toBe('Fan 1 et 1 autre personne ont aimé votre publication')
  await expect.poll(() => live.ofType('notification.changed').length).toBe(11)
  for (const fan of fans.slice(0, 2)) await like(fan, 'DELETE')
  expect(await kindsOf(awa)).toEqual(['txn'])
})

test('a comment’s alert shows its words, and goes with the comment or the post', async () => {
  const [bob, awa] = await pair()
  const post = await publish(awa, { caption: 'Pagnes' })
  const comment = async (text) => (await bob.post(`/posts/${post.id}/comments`, { text })).body
  const excerpts = async () => (await alertsOf(awa)).map(({ excerpt }) => excerpt)
  await bob.put(`/posts/${post.id}/like`)
  const first = await comment('Combien ?')
  await comment(`Très\n\nbeau ${'👩🏿‍🌾'.repeat(200)}`)
  expect(await excerpts()).toEqual([`Très beau ${'👩🏿‍🌾'.repeat(90)}…`, 'Combien ?', 'Pagnes'])
  await bob.delete(`/comments/${first.id}`)
  expect(await excerpts()).toHaveLength(2)
  await awa.delete(`/posts/${post.id}`)
  expect([await excerpts(), await unreadOf(awa)]).toEqual([[], 0])
})

test('money has its own filter, and outlasts the pruning of social alerts', async () => {
  const [awa, bob] = await pair()
  const filtered = async (filter) =>
    (await readAll(bob, `/notifications?limit=1&filter=${filter}`)).map(({ kind }) => kind)
  await awa.send(bob, 100)
  await awa.put(`/users/${bob.id}/follow`)
  await server.advance(89 * 86_400)
  await sendMessage(await awa.listen(), bob, { text: 'hi' })
  expect([await filtered('money'), await filtered('social')]).toEqual([
    ['txn'],
    ['message', 'follow'],
  ])
  expect((await alertsOf(bob))[1].ties).toMatchObject({ followsYou: true, isFollowing: false })
  await server.advance(2 * 86_400)
  expect(await kindsOf(bob)).toEqual(['message', 'txn'])
})
