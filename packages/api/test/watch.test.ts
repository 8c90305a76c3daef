import { appVersionHeader, watchLimits } from '@snp/contract'
import { alerts } from '@snp/db'
import { describe, expect, test, vi } from 'vitest'
import { addSampleOperators } from '../src/demo'
import { befriend, pin, startServer } from './support'
import { drain } from './support/chat'
import { signInOperator } from './support/operator'

const server = await startServer({ oldestAppVersion: 2 })
await addSampleOperators(server.deps)

/** A reader who holds, and watches, a friend and her Friends-only post. */
async function watching() {
  const [author, reader] = [await server.member(), await server.member()]
  await befriend(author, reader)
  const draft = { kind: 'post', caption: 'Wax', audience: 'friends' }
  const { id } = (await author.post('/posts', draft)).body
  const post = (await reader.get(`/posts/${id}`)).body
  const socket = await reader.listen()
  /** The frames that arrive from here until the server has handled `act`. */
  async function heardAfter(act) {
    const from = socket.frames.length
    await act()
    await drain(socket)
    return socket.frames.slice(from).filter(({ type }) => type.startsWith('watch.'))
  }
  const held = [post, post.author].map(({ id, version }) => ({ id, version }))
  const watch = () => heardAfter(() => socket.send({ type: 'watch', held }))
  expect(await watch()).toEqual([])
  return { author, reader, post, held, socket, watch, heardAfter }
}

test('a change is announced once, and watching again brings it', async () => {
  const { author, post, watch, heardAfter } = await watching()
  const edit = (caption) => author.put(`/posts/${post.id}/caption`, { caption })
  expect(await heardAfter(() => edit('Bazin'))).toEqual([{ type: 'watch.changed', id: post.id }])
  expect(await heardAfter(() => edit('Pagne'))).toEqual([])
  expect(await watch()).toMatchObject([{ posts: [{ caption: 'Pagne' }], members: [], gone: [] }])
})

describe('a member who can no longer be seen is announced in one way', () => {
  const ways = {
    block: ({ author, reader }) => author.put(`/users/${reader.id}/block`),
    deletion: ({ author }) => author.delete('/me', { pin }),
    suspension: async ({ author }) =>
      (await signInOperator(server.url, 'sample_first')).put(
        `/support/members/${author.id}/status`,
        { status: 'suspended', reason: 'Fraud' },
      ),
  }
  test.each(Object.keys(ways))('%s', async (way) => {
    const pair = await watching()
    expect(await pair.heardAfter(() => ways[way](pair))).toEqual([
      { type: 'watch.changed', id: pair.author.id },
    ])
    expect(await pair.watch()).toEqual([
      { type: 'watch.news', members: [], posts: [], gone: pair.held },
    ])
  })
})

test('a blocked member cannot tell when the other changes something', async () => {
  const { author, reader, post, watch, heardAfter } = await watching()
  await author.put(`/users/${reader.id}/block`)
  await watch()
  const heard = await heardAfter(async () => {
    await author.patch('/me/profile', { displayName: 'New Name' })
    await author.put(`/posts/${post.id}/caption`, { caption: 'New' })
  })
  expect(heard).toEqual([])
})

test('a post that can be seen again has a higher version than when it was last seen', async () => {
  const { author, reader, post, watch } = await watching()
  await author.delete(`/users/${reader.id}/follow`)
  expect(await watch()).toMatchObject([
    { gone: [{ id: post.id }], members: [{ followsYou: false }] },
  ])
  await author.put(`/users/${reader.id}/follow`)
  const [{ posts }] = await watch()
  expect(posts[0].version).toBeGreaterThan(post.version)
})

test('a socket watches a limited number of things, and can start afresh', async () => {
  const { author, socket, held, heardAfter } = await watching()
  const rename = () => heardAfter(() => author.patch('/me/profile', { bio: crypto.randomUUID() }))
  socket.send({ type: 'watch', held: [], isAfresh: true })
  await drain(socket)
  expect(await rename()).toEqual([])
  socket.send({ type: 'watch', held: Array(watchLimits.perFrame + 1).fill(held[0]) })
  await expect.poll(() => socket.ofType('error')).toMatchObject([{ code: 'invalid_request' }])
})

test('an edit changes only the fields that it names', async () => {
  const member = await server.member({ bio: 'Tailor' })
  const { body } = await member.patch('/me/profile', { displayName: 'Awa' })
  expect(body).toMatchObject({ displayName: 'Awa', bio: 'Tailor', handle: member.handle })
  await member.put('/notifications/settings/like', { isOn: false })
  await member.put('/notifications/settings/like', { isOn: false })
  const saved = await member.put('/notifications/settings/follow', { isOn: false })
  expect(saved.body.mutedKinds).toEqual(['like', 'follow'])
  expect(saved.body.version).toBeGreaterThan(body.version)
  expect((await member.put('/notifications/settings/txn', { isOn: false })).status).toBe(422)
})

test('an alert that a newer release stored is listed in general words', async () => {
  const member = await server.member()
  const id = crypto.randomUUID()
  await server.db.insert(alerts).values({
    id,
    userId: member.id,
    event: 'tontine.due',
    refId: id,
    isRead: false,
    createdAt: server.deps.clock.now(),
  })
  expect((await member.get('/notifications')).body.items).toMatchObject([
    { event: 'tontine.due', body: 'Something new happened on your account', path: 'notifications' },
  ])
})

test('an app that is too old is told so, and other programs are not', async () => {
  const statusWith = async (headers) => (await server.anonymous.get('/health', headers)).status
  expect(await statusWith({ [appVersionHeader]: '1' })).toBe(426)
  expect(await statusWith({ [appVersionHeader]: '2' })).toBe(200)
  expect(await statusWith({})).toBe(200)
})

test('no event reaches a socket before its ready frame', async () => {
  const member = await server.member()
  const { live } = server.deps
  // As in an extra process, which waits here for the main one.
  vi.spyOn(live, 'setPresent').mockImplementationOnce(async (memberId) =>
    live.publish([{ memberId, frame: { type: 'standing.changed' } }]),
  )
  const { frames } = await member.listen()
  expect(frames).toEqual([{ type: 'ready' }])
})
