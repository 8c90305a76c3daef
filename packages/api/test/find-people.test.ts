import { addressBookRate } from '@snp/contract'
import { users } from '@snp/db'
import { eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { findByNumbers } from '../src/people/by-number'
import { idsOf, randomPhone, readAll, signIn, startServer } from './support'

const server = await startServer({ isRateLimited: true })

describe('an address book', () => {
  const match = (member, phones) => member.post('/contacts/match', { phones })

  test('finds only those who said yes, and names no number', async () => {
    const [me, yes, no, unasked, blocker, suspended] = await Promise.all(
      ['me_1', 'yes', 'no_1', 'unasked', 'blocker', 'suspended'].map((handle) =>
        server.member({ handle }),
      ),
    )
    for (const member of [me, yes, blocker, suspended])
      await member.put('/me/privacy', { isFoundByNumber: true })
    await no.put('/me/privacy', { isFoundByNumber: false })
    await blocker.put(`/users/${me.id}/block`)
    await server.db.update(users).set({ status: 'suspended' }).where(eq(users.id, suspended.id))
    const phones = [
      randomPhone(),
      ...[me, no, unasked, yes, blocker, suspended].map(({ phone }) => phone),
    ]
    const { body, bytes } = await match(me, phones)
    expect(body.items).toMatchObject([{ id: yes.id, index: 4, isFollowing: false }])
    expect(String(bytes)).not.toContain(yes.phone.slice(4))

    await yes.put('/me/privacy', { isFoundByNumber: false })
    expect((await match(me, phones)).body.items).toEqual([])
  })

  test('is limited, and leaves room to look up a number to pay', async () => {
    const me = await server.member()
    const book = Array.from({ length: 1_000 }, randomPhone)
    expect((await match(me, [...book, randomPhone()])).status).toBe(400)
    for (let sent = 0; sent < addressBookRate.max; sent += book.length) {
      expect((await match(me, book)).status).toBe(200)
    }
    expect((await match(me, book)).body.code).toBe('rate_limited')
    expect(await findByNumbers(server.deps, me.id, book.slice(0, 500))).toEqual([])
    await expect(findByNumbers(server.deps, me.id, [randomPhone()])).rejects.toThrow('rate_limited')
  })
})

test('a handle is suggested from the name, and is free', async () => {
  const newcomer = await signIn(server.url)
  const suggest = async (name) =>
    (await newcomer.get(`/me/handle-suggestion?name=${encodeURIComponent(name)}`)).body.handle
  const given = []
  for (let count = 0; count < 4; count++) {
    given.push(await suggest('🌸Aïcha Marie N’Guessan'))
    expect((await server.member({ handle: given.at(-1) })).handle).toBe(given.at(-1))
  }
  expect(given).toEqual([
    'aicha_nguessan',
    'aichanguessan',
    'nguessan_aicha',
    expect.stringMatching(/^aicha_nguessan\d\d$/),
  ])
  expect(await suggest('Ba')).toMatch(/^ba\d\d$/)
  expect(await suggest('Nafissatou Ouédraogo-Compaoré')).toBe('nafissatou_compaore')
  expect([await suggest('عائشة'), await suggest('')]).toEqual([null, null])
})

test('a dismissal can be undone', async () => {
  const [me, other] = [await server.member(), await server.member()]
  const isSuggested = async () => idsOf(await readAll(me, '/discover')).includes(other.id)
  await me.put(`/users/${other.id}/dismissal`)
  expect(await isSuggested()).toBe(false)
  await me.delete(`/users/${other.id}/dismissal`)
  expect(await isSuggested()).toBe(true)
})
