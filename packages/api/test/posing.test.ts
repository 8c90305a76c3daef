import { describe, expect, test } from 'vitest'
import { pin, startServer } from './support'
import { codeOf } from './support/devices'

const server = await startServer()
const day = 86_400
const rename = (member, edit) => member.patch('/me/profile', edit)
const isFreeFor = async (member, handle) =>
  (await member.get(`/handles/${handle}/availability`)).body.isAvailable

describe('a handle that was given up', () => {
  test('is kept for its last owner for 180 days', async () => {
    const [shop, stranger] = [await server.member({ handle: 'boutique' }), await server.member()]
    const [, grab] = await Promise.all([
      rename(shop, { handle: 'boutique_awa' }),
      rename(stranger, { handle: 'boutique' }),
    ])
    expect(grab.body.code).toBe('handle_taken')
    expect([await isFreeFor(stranger, 'boutique'), await isFreeFor(shop, 'boutique')]).toEqual([
      false,
      true,
    ])
    expect((await rename(shop, { handle: 'boutique' })).status).toBe(200)

    await server.advance(179 * day)
    expect(await codeOf(rename(stranger, { handle: 'boutique_awa' }))).toBe('handle_taken')
    await server.advance(day + 1)
    expect((await rename(stranger, { handle: 'boutique_awa' })).status).toBe(200)
  })

  test('is kept after a deletion too', async () => {
    await (await server.member({ handle: 'couture' })).delete('/me', { pin })
    await server.advance(31 * day)
    expect(await codeOf(rename(await server.member(), { handle: 'couture' }))).toBe('handle_taken')
  })

  test('counts toward five, so that nobody hoards them', async () => {
    const hoarder = await server.member()
    for (const handle of ['riz', 'mil', 'wax', 'eau', 'sel']) await rename(hoarder, { handle })
    expect(await codeOf(rename(hoarder, { handle: 'ail' }))).toBe('too_many_handles')
    expect((await rename(hoarder, { handle: 'riz' })).status).toBe(200)
  })
})

test('the server refuses a name or handle that poses, and says why', async () => {
  const member = await server.member()
  for (const edit of [{ handle: 'mtn_momo' }, { displayName: 'Support SNP' }]) {
    expect((await rename(member, edit)).body).toMatchObject({
      message: expect.stringContaining('could be taken for'),
      details: { field: Object.keys(edit)[0] },
    })
  }
  expect(await isFreeFor(member, 'support')).toBe(false)
})

test('a payer is told of a new account, a new name, and a namesake of someone she knows', async () => {
  const awa = await server.member({ balance: 1_000 })
  const [tailor, other] = [await server.member({ displayName: 'Koffi Yao' }), await server.member()]
  const cautionsOf = async ({ id }) => (await awa.get(`/payees/${id}`)).body.cautions
  const none = { isNew: false, wasRenamed: false, namesake: null }
  expect(await cautionsOf(tailor)).toEqual({ ...none, isNew: true })
  await awa.send(tailor, 100)
  await server.advance(8 * day)
  await rename(other, { bio: 'Tailleur', displayName: other.displayName })
  expect([await cautionsOf(tailor), await cautionsOf(other)]).toEqual([none, none])

  await rename(other, { displayName: 'Yао Kоffi' })
  expect(await cautionsOf(other)).toEqual({ ...none, wasRenamed: true, namesake: tailor.handle })
  await server.advance(8 * day)
  expect(await cautionsOf(other)).toEqual({ ...none, namesake: tailor.handle })
})
