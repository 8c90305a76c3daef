import { describe, expect, test, vi } from 'vitest'
import { grantPlayMoney } from '../src/demo/members'
import { pin, signInByCode, startServer, uncommonPin } from './support'
import {
  codeOf,
  createInbox,
  eventsOf,
  guessWrong,
  newDevice,
  resetPin,
  sessionsOf,
  standingOf,
} from './support/devices'

const inbox = createInbox()
const server = await startServer({ sms: inbox, isRateLimited: true })
const day = 86_400
const issa = await server.member()

describe('a forgotten PIN', () => {
  test('is replaced after 24 hours, which also confirms the phone that asked', async () => {
    const awa = await server.member({ balance: 1_000 })
    const [phone, onlooker] = [await newDevice(server, awa), await newDevice(server, awa)]
    const socket = await onlooker.listen()
    expect((await resetPin(phone)).body).toMatchObject({ isOwn: true, canCancel: true })
    await expect.poll(() => socket.ofType('standing.changed')).toHaveLength(1)
    expect((await standingOf(onlooker)).reset).toMatchObject({ isOwn: false })
    expect((await eventsOf(awa))[0]).toBe('pin.reset')

    await server.advance(day - 600)
    for (const device of [phone, awa]) {
      expect(await codeOf(device.send(issa, 100, { pin: '9999' }))).toBe('outgoing_on_hold')
      expect(await codeOf(device.delete('/me', { pin: '9999' }))).toBe('outgoing_on_hold')
    }
    expect(await codeOf(phone.get('/wallet'))).toBe('confirmation_required')

    await server.advance(601)
    expect(await standingOf(phone)).toMatchObject({ isConfirmed: true, reset: null })
    expect((await standingOf(onlooker)).isConfirmed).toBe(false)
    expect(await codeOf(phone.send(issa, 100))).toBe('wrong_pin')
    expect((await phone.send(issa, 100, { pin: '9999' })).status).toBe(201)
    expect(inbox.noticesTo(awa)).toHaveLength(1)
  })

  test('needs a code of its own, which a stranger’s sign-in codes cannot use up', async () => {
    const awa = await server.member()
    const body = { code: '123456', pin: '9999' }
    for (let count = 0; count < 11; count++)
      await server.anonymous.post('/auth/otp', { phone: awa.phone })
    expect(await codeOf(awa.post('/me/pin-reset', body))).toBe('code_expired')
    await awa.post('/me/pin-reset/code')
    expect(await codeOf(awa.post('/me/pin-reset', { ...body, code: '000000' }))).toBe('wrong_code')
    expect((await awa.post('/me/pin-reset', body)).status).toBe(200)
    expect(await codeOf(awa.post('/me/pin-reset', body))).toBe('code_expired')
  })

  test('asked for on the oldest phone is cancelled from a new one, and then takes support', async () => {
    const thief = await server.member({ balance: 1_000 })
    await resetPin(thief)
    const owner = await newDevice(server, thief)
    expect(await codeOf(resetPin(owner, '8888'))).toBe('pin_reset_pending')
    expect((await owner.delete('/me/pin-reset')).status).toBe(204)
    expect(await codeOf(owner.delete('/me/pin-reset'))).toBe('no_pin_reset')
    for (const device of [thief, owner]) {
      expect(await codeOf(resetPin(device))).toBe('reset_needs_support')
    }
    await server.advance(2 * day)
    expect(await codeOf(thief.send(issa, 100, { pin: '9999' }))).toBe('wrong_pin')

    expect((await owner.send(issa, 100)).status).toBe(201)
    expect((await resetPin(owner)).status).toBe(200)
  })

  test('ends when the owner signs out the stranger who asked for it', async () => {
    const awa = await server.member({ balance: 1_000 })
    await resetPin(await newDevice(server, awa))
    const stranger = (await sessionsOf(awa)).find(({ isCurrent }) => !isCurrent)
    await awa.delete(`/me/sessions/${stranger.id}`)
    await server.advance(day + 1)

    const again = await newDevice(server, awa)
    expect(await codeOf(again.send(issa, 100, { pin: '9999' }))).toBe('wrong_pin')
    expect(await codeOf(resetPin(again))).toBe('reset_needs_support')
    expect((await awa.send(issa, 100)).status).toBe(201)
  })

  test('can be asked for again after its own cancel', async () => {
    const awa = await server.member()
    await resetPin(awa)
    await awa.delete('/me/pin-reset')
    expect((await awa.wallet()).outgoingHeldUntil).toBeNull()
    expect((await resetPin(awa)).status).toBe(200)
  })

  test('is cancelled by a payment with the old PIN, which goes through', async () => {
    const awa = await server.member({ balance: 1_000 })
    const thief = await newDevice(server, awa)
    await resetPin(thief)
    expect((await awa.send(issa, 100)).status).toBe(201)
    expect(await eventsOf(awa)).toContain('pin.reset_cancelled')
    await server.advance(day + 1)
    expect(await codeOf(thief.confirm('9999'))).toBe('wrong_pin')
  })

  test('is no free way to test a guess', async () => {
    const thief = await newDevice(server, await server.member())
    await resetPin(thief, pin)
    expect(await codeOf(thief.confirm(pin))).toBe('outgoing_on_hold')
  })

  test('does not stop its asker from signing a newer stranger out', async () => {
    const awa = await server.member()
    await resetPin(awa)
    const stranger = await newDevice(server, awa)
    await awa.delete(`/me/sessions/${(await sessionsOf(awa))[0].id}`)
    expect((await stranger.get('/me')).status).toBe(401)
    expect((await standingOf(awa)).reset.isOwn).toBe(true)
  })

  test('never lifts a lock, and gives new devices their tries back', async () => {
    const awa = await server.member()
    for (let round = 0; round < 2; round++) {
      await guessWrong(await newDevice(server, awa), 5)
      await server.advance(1_801)
    }
    await resetPin(awa)
    await server.advance(day - 60)
    await guessWrong(awa, 5)
    await server.advance(61)
    expect(await codeOf(awa.send(issa, 100, { pin: '9999' }))).toBe('pin_locked')
    expect((await (await newDevice(server, awa)).confirm('9999')).status).toBe(204)
  })

  test('takes support after 60 days with no confirmed use, whoever else signed in', async () => {
    const [idle, used] = [await server.member(), await server.member()]
    await server.advance(59 * day)
    await (await newDevice(server, idle)).get('/me')
    const before = (await sessionsOf(used))[0].createdAt
    await expect.poll(async () => (await sessionsOf(used))[0].usedAt > before).toBe(true)
    await used.post('/auth/sign-out')
    await server.advance(2 * day)
    expect(await codeOf(resetPin(await newDevice(server, idle)))).toBe('reset_needs_support')
    expect((await resetPin(await newDevice(server, used))).status).toBe(200)
  })

  test('is told by SMS once the gateway is back', async () => {
    const awa = await server.member()
    await resetPin(awa)
    inbox.isDown = true
    await server.advance(1)
    inbox.isDown = false
    expect(inbox.noticesTo(awa)).toEqual([])
    await server.advance(61)
    await server.advance(61)
    expect(inbox.noticesTo(awa)).toEqual([expect.stringContaining('SNP: a new PIN')])
  })
})

describe('a first PIN', () => {
  async function withoutPin(balance) {
    const first = await signInByCode(server.url)
    const profile = { handle: `n${first.phone.slice(4)}`, displayName: 'Awa' }
    const { body } = await first.put('/me/profile', {
      ...profile,
      interests: ['music', 'tech', 'art'],
    })
    if (balance) await grantPlayMoney(server.deps, body.id, balance)
    return [first, await newDevice(server, first)]
  }

  test('can be set from any session, and confirms it', async () => {
    const [, second] = await withoutPin(0)
    expect((await second.post('/me/pin', { pin })).status).toBe(204)
    expect((await second.get('/wallet')).status).toBe(200)
  })

  test('waits like a reset when there is money', async () => {
    const [first, second] = await withoutPin(1_000)
    expect((await second.post('/me/pin', { pin })).status).toBe(204)
    expect(await codeOf(second.send(issa, 100))).toBe('outgoing_on_hold')
    expect((await standingOf(first)).reset).toMatchObject({ canCancel: true })
    await server.advance(day + 1)
    expect((await second.send(issa, 100)).status).toBe(201)
  })
})

describe('a new PIN', () => {
  test('must differ from the old one, and alerts the member', async () => {
    const awa = await server.member()
    expect(await codeOf(awa.put('/me/pin', { currentPin: pin, pin }))).toBe('pin_unchanged')
    await awa.put('/me/pin', { currentPin: pin, pin: '0000' })
    expect(await eventsOf(awa)).toEqual(['pin.changed'])
  })

  test('is refused by `serve` if it is a common one, however it is set', async ({
    onTestFinished,
  }) => {
    const [awa, newcomer] = [await server.member(), await signInByCode(server.url)]
    const rule = vi.spyOn(server.deps, 'takesCommonPins', 'get').mockReturnValue(false)
    onTestFinished(() => rule.mockRestore())
    for (const common of ['0000', '1234', '4321', '1212', '1990', '2580']) {
      const replies = [
        newcomer.post('/me/pin', { pin: common }),
        awa.put('/me/pin', { currentPin: pin, pin: common }),
        awa.post('/me/pin-reset', { code: '123456', pin: common }),
      ]
      expect(await Promise.all(replies.map(codeOf))).toEqual(Array(3).fill('pin_too_common'))
    }
    expect((await awa.put('/me/pin', { currentPin: pin, pin: uncommonPin })).status).toBe(204)
  })
})
