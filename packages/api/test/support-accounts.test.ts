import { describe, expect, test } from 'vitest'
import { addSampleOperators } from '../src/demo/operators'
import { pin, randomPhone, signIn, signInByCode, startServer } from './support'
import {
  changeNumber,
  codeOf,
  createInbox,
  guessWrong,
  newDevice,
  resetPin,
  standingOf,
} from './support/devices'
import { supportDesk } from './support/operator'
import { payer } from './support/payer'

const inbox = createInbox()
const server = await startServer({ sms: inbox })
await addSampleOperators(server.deps)
const desk = supportDesk(server)
const issa = await server.member()
const day = 86_400
const get = async (path) => (await (await desk.first()).get(`/support/${path}`)).body
const search = async (text) => (await (await desk.first()).post('/support/search', { text })).body
const actionsIn = ({ log }) => log.map(({ action }) => action)

describe('the console', () => {
  test('finds by number, handle or reference, and logs who was found but not the number', async () => {
    const awa = await payer(server, { outcome: 'SUCCESSFUL' })
    const { body } = await awa.topUp(1_000)
    await server.advance(1)
    const { providerRef, reference } = await awa.read(body)
    const spoken = awa.phone.slice(4).replace(/../g, '$& ')
    for (const text of [awa.phone, spoken, `@${awa.handle.toUpperCase()}`]) {
      expect(await search(text), text).toMatchObject({ members: [{ id: awa.id }], cases: [] })
    }
    const { transfer } = await get(`transactions/${body.id}`)
    for (const text of [providerRef.toLowerCase(), transfer.reference, reference]) {
      expect(await search(text), text).toMatchObject({ members: [], cases: [{ id: body.id }] })
    }
    expect(await search(awa.handle.slice(0, -1))).toEqual({ members: [], cases: [] })
    const file = await desk.read(awa)
    expect(actionsIn(file)).toEqual(['member.viewed', ...Array(6).fill('member.searched')])
    expect(JSON.stringify({ ...file, member: null })).not.toContain(awa.phone.slice(4))
  })

  test('shows a member’s money, devices, reports and disputes, and exports with a reason', async () => {
    const [cheat, awa] = [await server.member(), await server.member({ balance: 900 })]
    const { body: send } = await awa.send(cheat, 700, { note: 'Pagne' })
    await awa.post(`/transactions/${send.id}/dispute`, { reason: 'other' })
    await awa.post('/reports', { targetType: 'user', targetId: cheat.id, reason: 'scam' })
    await newDevice(server, cheat)
    expect(await desk.read(cheat)).toMatchObject({
      balance: 700,
      lastDigits: cheat.phone.slice(-2),
      devices: [{ isConfirmed: false }, { isConfirmed: true }],
      reports: [{ reporter: { id: awa.id } }],
      disputes: [{ id: send.pairId }],
    })
    const history = await get(`members/${cheat.id}/transactions`)
    expect(history.items).toMatchObject([{ amount: 700 }])
    expect(JSON.stringify(history)).not.toContain('Pagne')
    expect(String((await desk.post(cheat, 'statement')).bytes)).toContain('Pagne')
    expect(actionsIn(await desk.read(cheat))[0]).toBe('member.exported')
  })

  test('signs a member out everywhere, and each device learns why', async () => {
    const awa = await server.member()
    await desk.safeguard(awa, 'sign_out')
    expect((await awa.get('/me')).body.details.reason).toBe('by_support')
  })

  test('leaves nothing under way that a device it signed out had asked for', async () => {
    const [resetting, moving] = [await server.member(), await server.member()]
    await resetPin(resetting)
    await changeNumber(moving, randomPhone())
    for (const thief of [resetting, moving]) {
      await desk.safeguard(thief, 'sign_out')
      const standing = await standingOf(await newDevice(server, thief))
      expect(standing).toMatchObject({ reset: null, numberChange: null })
    }
  })
})

describe('a suspension', () => {
  test('cancels what a thief had under way, and he cannot reset', async () => {
    const [resetting, moving] = [await server.member(), await server.member()]
    await resetPin(resetting)
    await changeNumber(moving, randomPhone())
    for (const thief of [resetting, moving]) {
      await desk.setStatus(thief, 'suspended')
      expect(await standingOf(thief)).toMatchObject({ reset: null, numberChange: null })
      expect(await codeOf(resetPin(thief))).toBe('reset_needs_support')
    }
  })
})

describe('support’s reset', () => {
  test('takes two operators, voids the PIN and every session at once, and works while suspended', async () => {
    const thief = await server.member({ balance: 1_000 })
    await changeNumber(thief, randomPhone())
    const { body: proposal } = await desk.propose(thief, 'reset_pin')
    expect((await desk.propose(thief, 'reset_pin')).body).toEqual(proposal)
    const alone = (await desk.first()).post(`/support/proposals/${proposal.id}/approval`)
    expect(await codeOf(alone)).toBe('second_operator_needed')
    expect((await get('members')).items).toMatchObject([{ id: thief.id }])
    await guessWrong(thief, 5)

    await Promise.all([desk.approve(proposal), desk.approve(proposal)])
    expect((await thief.get('/me')).status).toBe(401)
    const [owner, stranger] = [await newDevice(server, thief), await newDevice(server, thief)]
    expect(await standingOf(owner)).toMatchObject({
      resetCause: 'voided_by_support',
      numberChange: null,
    })
    expect(await codeOf(stranger.confirm(pin))).toBe('wrong_pin')
    expect(await codeOf(stranger.post('/me/pin', { pin }))).toBe('pin_already_set')

    await desk.setStatus(thief, 'suspended')
    expect((await resetPin(owner)).body.canCancel).toBe(false)
    expect(await codeOf(stranger.delete('/me/pin-reset'))).toBe('cannot_cancel_reset')
    expect(await codeOf(resetPin(stranger, '8888'))).toBe('pin_reset_pending')
    await server.advance(day + 1)
    await desk.setStatus(thief, 'active')
    expect((await owner.send(issa, 100, { pin: '9999' })).status).toBe(201)
    expect(inbox.noticesTo(thief).join()).toContain('support reset your PIN')
  })

  test.each([
    ['is cancelled by support', (member) => desk.safeguard(member, 'cancel_reset')],
    ['lapses after 7 days', () => server.advance(7 * day + 1)],
  ])('that %s leaves the account shut', async (_, end) => {
    const awa = await server.member()
    await desk.together(awa, 'reset_pin')
    await end(awa)
    const device = await newDevice(server, awa)
    expect(await codeOf(resetPin(device))).toBe('reset_needs_support')
    expect(await codeOf(device.confirm())).toBe('wrong_pin')
  })
})

describe('support’s change of number', () => {
  test('shuts the old number out at once, and lets money leave a day later, with the PIN', async () => {
    const [awa, phone] = [await server.member({ balance: 1_000 }), randomPhone()]
    const finder = await newDevice(server, awa)
    await resetPin(finder)
    expect(await codeOf(desk.propose(awa, 'change_number', issa.phone))).toBe('number_taken')
    const { body: proposal } = await desk.propose(awa, 'change_number', phone)
    expect(await codeOf(desk.propose(awa, 'change_number', randomPhone()))).toBe('proposal_pending')
    expect((await desk.read(awa)).proposals).toMatchObject([{ phone }])
    await desk.approve(proposal)

    expect((await finder.get('/me')).status).toBe(401)
    const owner = await newDevice(server, { phone })
    expect(await codeOf(owner.get('/wallet'))).toBe('confirmation_required')
    expect(await codeOf(owner.send(issa, 100))).toBe('outgoing_on_hold')
    // Neither way of cancelling lifts that hold.
    await resetPin(owner)
    await owner.delete('/me/pin-reset')
    expect(await codeOf(changeNumber(owner, randomPhone()))).toBe('pin_reset_pending')
    expect(await codeOf(owner.send(issa, 100))).toBe('outgoing_on_hold')
    await server.advance(day + 1)
    expect((await owner.send(issa, 100)).status).toBe(201)
  })

  test('drops a PIN that the old number chose after support’s reset', async () => {
    const [awa, phone] = [await server.member(), randomPhone()]
    await desk.together(awa, 'reset_pin')
    await resetPin(await newDevice(server, awa), '6666')
    await desk.together(awa, 'change_number', phone)
    const owner = await newDevice(server, { phone })
    await resetPin(owner)
    await server.advance(day + 1)
    expect((await owner.confirm('9999')).status).toBe(204)
  })
})

test('a reassigned number is detached: its holder signs up, and the owner keeps her money', async () => {
  const awa = await server.member({ balance: 1_000 })
  const holder = await newDevice(server, awa)
  await holder.post('/me/help', { topic: 'not_my_account', message: 'Puce achetée hier' })
  expect((await standingOf(holder)).hasAskedForHelp).toBe(true)
  expect((await get('overview')).waiting.accounts).toBe(1)
  expect((await desk.read(awa)).helpRequests).toMatchObject([
    { message: 'Puce achetée hier', wasConfirmed: false, isOpen: true },
  ])
  await desk.together(awa, 'detach_number')
  await desk.safeguard(awa, 'close_help')
  expect((await get('overview')).waiting.accounts).toBe(0)

  expect((await holder.get('/me')).body.details.reason).toBe('number_changed')
  expect((await signInByCode(server.url, awa.phone)).isNew).toBe(true)
  const phone = randomPhone()
  await changeNumber(awa, phone)
  await server.advance(day + 1)
  expect((await (await signIn(server.url, phone)).get('/wallet')).body.balance).toBe(1_000)
})

test('a scammer who withdraws and leaves can be traced by two operators, while a case is open', async () => {
  const cheat = await payer(server, { outcome: 'SUCCESSFUL' })
  const [awa, mule] = [await server.member({ balance: 5_000 }), randomPhone()]
  const { body: send } = await awa.send(cheat, 5_000)
  await awa.post(`/transactions/${send.id}/dispute`, { reason: 'other' })
  await awa.post('/reports', { targetType: 'user', targetId: cheat.id, reason: 'scam' })
  const method = await cheat.link(mule)
  await cheat.withdraw(5_000, { methodId: method.id })
  await server.advance(1)
  await cheat.delete(`/methods/${method.id}`)
  expect((await cheat.delete('/me', { pin })).status).toBe(204)

  await server.advance(40 * day)
  const sealed = await desk.read(cheat)
  expect(sealed).toMatchObject({
    unsealed: null,
    actions: ['unseal'],
    reports: [{ state: 'open' }],
  })
  expect(JSON.stringify(sealed)).not.toContain(mule.slice(4))
  await desk.together(cheat, 'unseal')
  const { unsealed, reports } = await desk.read(cheat)
  expect(unsealed).toMatchObject({ phone: cheat.phone, handle: cheat.handle })
  expect(unsealed.accounts.map(({ number }) => number).sort()).toEqual([cheat.phone, mule].sort())

  const reason = 'Handed to the police'
  await (await desk.first()).post(`/support/reports/${reports[0].id}/decision`, {
    decision: 'dismiss',
    reason,
  })
  await server.advance(day + 1)
  expect(await desk.read(cheat)).toMatchObject({
    unsealed: null,
    actions: ['unseal'],
    reports: [{ content: null }],
  })
  await (await desk.first()).put(`/support/transactions/${send.id}/dispute`, {
    state: 'dismissed',
    reason,
  })
  await server.advance(day + 1)
  expect(await desk.read(cheat)).toMatchObject({ actions: [], reports: [] })
})
