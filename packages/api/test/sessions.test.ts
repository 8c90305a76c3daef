import { randomUUID } from 'node:crypto'
import { sessions, users } from '@snp/db'
import { eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { openSocket, pin, signInByCode, startServer, uploadPhoto } from './support'
import { drain } from './support/chat'
import {
  codeOf,
  confirmedDevice,
  eventsOf,
  guessWrong,
  newDevice,
  sessionsOf,
  standingOf,
} from './support/devices'
import { publish } from './support/posts'

const server = await startServer()
const fourWrong = Array(4).fill('wrong_pin')
const lockSeconds = 1_801
const reasonOf = async (device) => (await device.get('/me')).body.details?.reason

describe('a session opened by a code alone', () => {
  test('is shut out of what is private until it gives the PIN, on the socket too', async () => {
    const [awa, issa] = [await server.member(), await server.member({ balance: 1_000 })]
    const device = await newDevice(server, awa)
    const socket = await device.listen()
    expect(device).toMatchObject({ isNew: false, isConfirmed: false })
    const { status, body } = await device.get('/wallet')
    expect([status, body.code]).toEqual([403, 'confirmation_required'])
    await issa.send(awa, 100)
    await drain(socket)
    expect(socket.frames.map(({ type }) => type)).toEqual(['ready', 'pong'])

    expect((await device.confirm()).status).toBe(204)
    await issa.send(awa, 200)
    await expect
      .poll(() => socket.ofType('txn.status'))
      .toMatchObject([{ wallet: { balance: 300 } }])
    expect((await device.get('/wallet')).status).toBe(200)
  })

  test('reads what any member could, and nothing that is for friends', async () => {
    const [awa, issa] = [await server.member(), await server.member()]
    await awa.put(`/users/${issa.id}/follow`)
    await issa.put(`/users/${awa.id}/follow`)
    const open = await publish(issa, { mediaKeys: [await uploadPhoto(issa)] })
    const closed = [
      await publish(issa, { audience: 'friends', mediaKeys: [await uploadPhoto(issa)] }),
      await publish(awa, { audience: 'friends' }),
    ]
    const device = await newDevice(server, awa)
    expect((await device.get(`/posts/${open.id}`)).status).toBe(200)
    expect((await device.get(`/users/${issa.id}`)).body.isFriend).toBe(false)
    expect((await device.get(open.media[0].url)).status).toBe(200)
    expect((await device.get(closed[0].media[0].url)).status).toBe(404)
    const feed = await device.get('/feed')
    expect(feed.status).toBe(200)
    for (const { id } of closed) {
      expect((await device.get(`/posts/${id}`)).status).toBe(404)
      expect(JSON.stringify(feed.body)).not.toContain(id)
    }
  })

  test('is confirmed by any route that takes the PIN, which checks it first', async () => {
    const [awa, issa] = [await server.member({ balance: 500 }), await server.member()]
    const device = await newDevice(server, awa)
    expect(await codeOf(device.send({ id: randomUUID() }, 9_000, { pin: '0000' }))).toBe(
      'wrong_pin',
    )
    expect(await codeOf(device.get('/wallet'))).toBe('confirmation_required')
    expect((await device.send(issa, 100)).status).toBe(201)
    expect((await device.get('/wallet')).body.balance).toBe(400)
  })

  test('changes neither the language nor the proof of the number, until it is confirmed', async () => {
    const awa = await server.member()
    await awa.put('/me/preferences', { theme: 'dark', language: 'fr' })
    const read = async () => (await server.db.select().from(users).where(eq(users.id, awa.id)))[0]
    const { phoneProvedAt } = await read()
    server.deps.clock.advance(60)
    const device = await newDevice(server, awa)
    expect(await read()).toMatchObject({ language: 'fr', phoneProvedAt })
    await device.confirm()
    expect((await read()).phoneProvedAt - phoneProvedAt).toBeGreaterThanOrEqual(60_000)
  })

  test('cannot push the owner’s sessions or sockets out', async () => {
    const awa = await server.member()
    const socket = await awa.listen()
    const now = server.deps.clock.now()
    const session = { userId: awa.id, device: '', createdAt: now, usedAt: now }
    await server.db.insert(sessions).values(
      Array.from({ length: 99 }, () => ({
        ...session,
        id: randomUUID(),
        tokenHash: randomUUID(),
      })),
    )
    const stranger = await newDevice(server, awa)
    for (let count = 0; count < 11; count++) await stranger.listen()
    await drain(socket)
    expect(await sessionsOf(awa)).toHaveLength(100)
  })
})

describe('wrong PINs', () => {
  test('on every route share one count, and the lock alerts the member', async () => {
    const [awa, issa] = [await server.member({ balance: 500 }), await server.member()]
    const wrong = { pin: '0000' }
    const path = `/me/sessions/${(await sessionsOf(awa))[0].id}`
    await awa.delete(path, wrong)
    await awa.delete('/me', wrong)
    await awa.put('/me/pin', { currentPin: '0000', pin: '1111' })
    await awa.post('/auth/confirm', wrong)
    expect(await codeOf(awa.send(issa, 100, wrong))).toBe('pin_locked')
    expect(await codeOf(awa.delete(path, { pin }))).toBe('pin_locked')
    expect((await eventsOf(awa))[0]).toBe('pin.locked')
  })

  test('end the session that causes a second lock in a row, even by sends', async () => {
    const [thief, issa] = [await server.member({ balance: 500 }), await server.member()]
    const owner = await confirmedDevice(server, thief)
    const socket = await thief.listen()
    await guessWrong(thief, 5)
    await server.advance(lockSeconds)
    await owner.confirm()
    await Promise.all(Array.from({ length: 8 }, () => thief.send(issa, 100, { pin: '0000' })))
    expect(await socket.closed).toBe(4401)
    expect(await reasonOf(thief)).toBe('wrong_pins')
    await server.advance(lockSeconds)
    expect((await owner.send(issa, 100)).status).toBe(201)
  })

  test('end a session that stops short of each lock while the owner clears the count', async () => {
    const thief = await server.member()
    const owner = await confirmedDevice(server, thief)
    for (const times of [4, 4, 2]) {
      expect(await guessWrong(thief, times)).toEqual(Array(times).fill('wrong_pin'))
      await owner.confirm()
    }
    expect(await reasonOf(thief)).toBe('wrong_pins')
  })

  test('are forgiven by the same session’s right PIN', async () => {
    const awa = await server.member()
    for (let round = 0; round < 3; round++) {
      expect(await guessWrong(awa, 5)).toEqual([...fourWrong, 'pin_locked'])
      await server.advance(lockSeconds)
      expect((await awa.post('/auth/confirm', { pin })).status).toBe(204)
    }
  })

  test('of a thief with the old phone do not keep a new phone from being confirmed', async () => {
    const thief = await server.member()
    await guessWrong(thief, 5)
    expect((await (await newDevice(server, thief)).confirm()).status).toBe(204)
  })

  test('of strangers stop at ten in all, and never lock the owner’s own phone', async () => {
    const [awa, issa] = [await server.member({ balance: 500 }), await server.member()]
    const devices = [await newDevice(server, awa), await newDevice(server, awa)]
    const raced = await Promise.all([...devices, ...devices].map((each) => guessWrong(each, 3)))
    expect(raced.flat().filter((code) => code === 'wrong_pin')).toHaveLength(4)
    expect(await codeOf(devices[0].confirm())).toBe('pin_locked')
    expect((await awa.send(issa, 100)).status).toBe(201)
    expect(await eventsOf(awa)).toContain('pin.locked_on_new_device')

    await server.advance(lockSeconds)
    const third = await newDevice(server, awa)
    expect(await guessWrong(third, 5)).toEqual([...fourWrong, 'pin_tries_used_up'])
    await server.advance(86_400)
    expect((await awa.send(issa, 100)).status).toBe(201)
    expect(await codeOf(third.confirm())).toBe('pin_tries_used_up')
    expect((await standingOf(third)).resetCause).toBe('tries_used_up')
  })
})

describe('devices', () => {
  test('a new sign-in alerts the others, and a first one alerts nobody', async () => {
    const awa = await server.member()
    expect(await eventsOf(awa)).toEqual([])
    const device = await newDevice(server, awa)
    expect(await eventsOf(awa)).toEqual(['session.started'])
    expect(await sessionsOf(awa)).toMatchObject([
      { isCurrent: false, isConfirmed: false },
      { isCurrent: true, isConfirmed: true },
    ])
    await device.confirm()
    expect(await eventsOf(device)).toEqual([])
    expect((await device.get('/notifications/unread')).body.count).toBe(0)
  })

  test('signing a confirmed one out takes the PIN, closes its socket and tells it why', async () => {
    const awa = await server.member()
    const other = await confirmedDevice(server, awa)
    const socket = await other.listen()
    const path = `/me/sessions/${(await sessionsOf(awa))[0].id}`
    expect(await codeOf(awa.delete(path))).toBe('pin_needed')
    expect(await codeOf(awa.delete(path, { pin: '0000' }))).toBe('wrong_pin')
    expect((await other.get('/me')).status).toBe(200)

    expect((await awa.delete(path, { pin })).status).toBe(204)
    expect(await socket.closed).toBe(4401)
    expect(await reasonOf(other)).toBe('by_other_device')
    expect((await openSocket(server.url, other.token)).frames).toMatchObject([
      { code: 'unauthenticated', details: { reason: 'by_other_device' } },
    ])
    expect((await awa.delete(path, { pin })).status).toBe(204)
  })

  test('an unconfirmed one is signed out without the PIN, even during a lock', async () => {
    const awa = await server.member()
    const stranger = await newDevice(server, awa)
    await guessWrong(awa, 5)
    expect((await awa.delete(`/me/sessions/${(await sessionsOf(awa))[0].id}`)).status).toBe(204)
    expect((await stranger.get('/me')).status).toBe(401)
  })

  test('another member’s cannot be signed out', async () => {
    const [awa, issa] = [await server.member(), await server.member()]
    await issa.delete(`/me/sessions/${(await sessionsOf(awa))[0].id}`, { pin })
    expect((await awa.get('/me')).status).toBe(200)
  })

  test('one that was let in before there was a PIN must give it afterwards', async () => {
    const early = await signInByCode(server.url)
    const socket = await openSocket(server.url, early.token)
    const owner = await newDevice(server, early)
    await owner.post('/me/pin', { pin })
    expect(await codeOf(early.get('/wallet'))).toBe('confirmation_required')
    await newDevice(server, early)
    await drain(socket)
    expect(socket.ofType('notification.new')).toHaveLength(1)
    expect((await owner.get('/wallet')).status).toBe(200)
  })
})
