import { expect, test } from 'vitest'
import { pin, randomPhone, signIn, signInByCode, startServer } from './support'
import {
  changeNumber,
  codeOf,
  createInbox,
  eventsOf,
  newDevice,
  resetPin,
  standingOf,
} from './support/devices'

const inbox = createInbox()
const server = await startServer({ sms: inbox, isRateLimited: true })
const day = 86_400
const issa = await server.member()

test('a member moves with her money after 24 hours, and the old number opens nothing', async () => {
  const awa = await server.member({ balance: 1_000 })
  const oldNumber = await newDevice(server, awa)
  // She tried signing in with it first.
  const { phone, ...tried } = await signInByCode(server.url)
  expect((await changeNumber(awa, phone)).body.lastDigits).toBe(phone.slice(-2))
  expect(await codeOf(awa.send(issa, 100))).toBe('outgoing_on_hold')
  expect(await codeOf(resetPin(oldNumber))).toBe('pin_reset_pending')
  await server.advance(day - 60)
  expect((await awa.get('/me')).body.phone).toBe(awa.phone)
  expect(inbox.noticesTo(awa)).toEqual([expect.stringContaining('moves to another number')])

  await server.advance(61)
  expect((await awa.get('/me')).body.phone).toBe(phone)
  expect((await awa.send(issa, 100)).status).toBe(201)
  expect((await oldNumber.get('/me')).body.details.reason).toBe('number_changed')
  expect((await tried.get('/me')).status).toBe(401)
  expect((await (await signIn(server.url, phone)).get('/wallet')).body.balance).toBe(900)
  expect((await signInByCode(server.url, awa.phone)).isNew).toBe(true)
  await server.advance(1)
  expect(inbox.noticesTo(awa)[1]).toContain('no longer opens')
})

test('whoever holds the old number can cancel, without the PIN', async () => {
  const thief = await server.member({ balance: 1_000 })
  await changeNumber(thief, randomPhone())
  const owner = await newDevice(server, thief)
  expect((await standingOf(owner)).numberChange).not.toBeNull()
  expect((await owner.delete('/me/number-change')).status).toBe(204)
  expect(await codeOf(owner.delete('/me/number-change'))).toBe('no_number_change')
  expect((await owner.send(issa, 100)).status).toBe(201)
  await server.advance(day + 1)
  expect((await owner.get('/me')).body.phone).toBe(thief.phone)
})

test('it takes the PIN and the new number’s code, and can be repeated after a lost reply', async () => {
  const [awa, phone] = [await server.member(), randomPhone()]
  const ask = (change = {}) =>
    awa.post('/me/number-change', { phone, code: '123456', pin, ...change })
  await server.anonymous.post('/auth/otp', { phone })
  expect(await codeOf(ask())).toBe('code_expired')
  expect(await codeOf(changeNumber(awa, phone, '0000'))).toBe('wrong_pin')
  expect(await codeOf(ask({ code: '000000' }))).toBe('wrong_code')
  const { body } = await ask()
  expect((await ask()).body).toEqual(body)
  expect(await codeOf(changeNumber(awa, randomPhone()))).toBe('pin_reset_pending')
})

test('a number that is in use is refused only once its code is given', async () => {
  const awa = await server.member()
  expect(await codeOf(changeNumber(awa, awa.phone))).toBe('number_unchanged')
  expect((await awa.post('/me/number-change/code', { phone: issa.phone })).status).toBe(204)
  expect(await codeOf(changeNumber(awa, issa.phone))).toBe('number_taken')
})

test('a number that became someone’s meanwhile cancels the move', async () => {
  const [awa, fatou, phone] = [await server.member(), await server.member(), randomPhone()]
  for (const member of [awa, fatou]) await changeNumber(member, phone)
  await server.advance(day + 1)
  const outcomes = [(await eventsOf(awa))[0], (await eventsOf(fatou))[0]]
  expect(outcomes.sort()).toEqual(['number.change_cancelled', 'number.changed'])
})

test('a member can have five codes a day sent to other numbers', async () => {
  const awa = await server.member()
  const statuses = []
  while (statuses.length < 6) {
    statuses.push((await awa.post('/me/number-change/code', { phone: randomPhone() })).status)
  }
  expect(statuses).toEqual([...Array(5).fill(204), 429])
})
