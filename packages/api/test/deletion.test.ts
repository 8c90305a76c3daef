import { expect, test } from 'vitest'
import { pin, signIn, startServer } from './support'

const server = await startServer()

test('an account with money in it stays', async () => {
  const awa = await server.member({ balance: 100 })
  expect((await awa.delete('/me', { pin })).body.code).toBe('balance_not_zero')
  expect((await awa.get('/me')).body.status).toBe('active')
})

test('the member vanishes at once, and their number signs up as a stranger', async () => {
  const awa = await server.member({ balance: 500, displayName: 'Awa Koné' })
  const issa = await server.member()
  await awa.send(issa, 500)
  const socket = await awa.listen()

  expect((await awa.delete('/me', { pin })).status).toBe(204)

  expect(await socket.closed).toBe(4401)
  expect((await awa.get('/me')).status).toBe(401)
  expect((await issa.send(awa, 100)).body.code).toBe('recipient_unavailable')
  const [receipt] = (await issa.get('/transactions')).body.items
  expect(receipt).toMatchObject({ amount: 500, counterparty: { handle: '', displayName: '' } })
  const [alert] = (await issa.get('/notifications')).body.items
  expect(alert.body).toBe('Former member sent you 500 XOF')

  const stranger = await signIn(server.url, awa.phone)
  expect(stranger.isNew).toBe(true)
  expect((await stranger.get('/me')).body.id).not.toBe(awa.id)
  expect((await stranger.get('/transactions')).body.items).toEqual([])
})

test('of a deletion and a payment at the same moment, exactly one happens', async () => {
  const issa = await server.member({ balance: 10_000 })
  for (let round = 0; round < 12; round++) {
    const awa = await server.member()
    const [send, deletion] = await Promise.all([issa.send(awa, 100), awa.delete('/me', { pin })])
    expect([
      [201, 422],
      [422, 204],
    ]).toContainEqual([send.status, deletion.status])
  }
})
