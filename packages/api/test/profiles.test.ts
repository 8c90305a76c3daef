import { users } from '@snp/db'
import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { befriend, readAll, signIn, startServer } from './support'

const server = await startServer()

const awa = await server.member({ interests: ['music', 'tech', 'art'] })
const koffi = await server.member({ bio: 'Abidjan', interests: ['music', 'tech', 'books'] })
const [mutual, friend, fan] = await Promise.all([1, 2, 3].map(() => server.member()))
await befriend(awa, mutual)
await befriend(koffi, mutual)
await server.advance(1)
await befriend(koffi, friend)
await server.advance(1)
await fan.put(`/users/${koffi.id}/follow`)
await koffi.put(`/users/${awa.id}/follow`)

describe('a profile', () => {
  it('shows counts and what its member has in common with the viewer', async () => {
    const { body } = await awa.get(`/users/${koffi.id}`)
    expect(body).toMatchObject({
      bio: 'Abidjan',
      sharedInterests: ['music', 'tech'],
      followerCount: 3,
      followingCount: 3,
      friendCount: 2,
      isFollowing: false,
      followsYou: true,
      isFriend: false,
      mutualFriendCount: 1,
      mutualFriends: [{ id: mutual.id }],
    })
    expect(body).not.toHaveProperty('phone')
    expect((await awa.get(`/handles/@${koffi.handle.toUpperCase()}`)).body).toEqual(body)
  })

  it.each([
    ['followers', [fan, friend, mutual]],
    ['following', [awa, friend, mutual]],
    ['friends', [friend, mutual]],
    ['mutual-friends', [mutual]],
  ])('pages its %s, newest first', async (list, expected) => {
    const cards = await readAll(awa, `/users/${koffi.id}/${list}?limit=1`)
    expect(cards.map(({ id }) => id)).toEqual(expected.map(({ id }) => id))
  })

  it('is seen by nobody else while suspended', async () => {
    const member = await server.member()
    await server.db.update(users).set({ status: 'suspended' }).where(eq(users.id, member.id))
    expect((await awa.get(`/users/${member.id}`)).status).toBe(404)
    expect((await member.get(`/users/${member.id}`)).status).toBe(200)
  })
})

it('checks a handle, for a newcomer too', async () => {
  const newcomer = await signIn(server.url)
  const check = async (client, handle) =>
    (await client.get(`/handles/${handle}/availability`)).body.isAvailable
  expect(await check(newcomer, awa.handle.toUpperCase())).toBe(false)
  expect(await check(newcomer, 'still_free')).toBe(true)
  expect(await check(awa, awa.handle)).toBe(true)
})
