import { randomUUID } from 'node:crypto'
import { formatPhone } from '@snp/contract'
import { sql } from 'drizzle-orm'
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest'
import { addSampleOperators } from '../src/demo'
import { auditBooks } from '../src/money/audit/audit'
import { stepDueHeld } from '../src/money/held/worker'
import { pin, randomPhone, signIn, startServer } from './support'
import { supportDesk } from './support/operator'
import { stepsOf } from './support/payer'

const server = await startServer()
await addSampleOperators(server.deps)
const day = 86_400

beforeEach(() => server.startNewDay())
afterEach(async () => expect((await auditBooks(server.db)).faults).toEqual([]))

const newSender = (balance = 20_000) => server.member({ balance, displayName: 'Yao Kouassi' })
const tryHold = (from, phone, amount = 5_000, extra = {}, key?) =>
  from.pay('/sends', { phone, amount, pin, ...extra }, key)
const hold = async (...order: Parameters<typeof tryHold>) => (await tryHold(...order)).body
const read = async (member, { id }) => (await member.get(`/transactions/${id}`)).body
const claimsOf = async (member) => (await member.get('/claims')).body.items
const accept = (member, { id }) => member.post(`/claims/${id}/accept`)
const decline = (member, { id }) => member.post(`/claims/${id}/decline`)
const cancel = (member, { id }) => member.post(`/transactions/${id}/cancel`)
const alertsOf = async (member) =>
  (await member.get('/notifications?filter=money')).body.items.map(({ body }) => body)
const pageOf = async ({ toNumber }, headers?) =>
  String((await server.anonymous.get(toNumber.linkPath, headers)).bytes)

async function invitationsTo(phone, reader) {
  await server.advance(0)
  const { body } = await reader.get(`/stand-in/sms?phone=${encodeURIComponent(phone)}`)
  return body.items.map(({ text }) => text).filter((text) => /accept/.test(text))
}

describe('a send to a number', () => {
  test('waits for a stranger, who signs up and accepts it', async () => {
    const [yao, phone, key] = [await newSender(), randomPhone(), randomUUID()]
    const socket = await yao.listen()
    const sent = await hold(yao, formatPhone(phone), 5_000, { note: 'Loyer' }, key)
    expect(sent).toMatchObject({
      type: 'send',
      status: 'pending',
      counterparty: null,
      toNumber: { phone },
    })
    expect(await yao.wallet()).toMatchObject({
      balance: 15_000,
      spentToday: 0,
      remainingToday: 995_000,
      room: 1_980_000,
    })
    expect(await invitationsTo(phone, yao)).toEqual([
      expect.stringContaining(
        `5,000 XOF is waiting. It is not yours until you accept it: ${sent.toNumber.linkPath}`,
      ),
    ])
    expect(await pageOf(sent)).toMatch(/5,000 XOF.*From Yao,.*not yours until you accept/)
    expect(await pageOf(sent, { 'accept-language': 'fr' })).toContain('De la part de Yao')
    expect(await pageOf(sent)).not.toMatch(new RegExp(`Kouassi|Loyer|${phone.slice(4)}`))
    const statement = String((await yao.get('/transactions/statement')).bytes)
    expect(statement).toContain(formatPhone(phone))

    const awa = await signIn(server.url, phone)
    await awa.put('/me/profile', {
      handle: 'awa_new',
      displayName: 'Awa',
      interests: ['music', 'tech', 'art'],
    })
    await awa.post('/me/pin', { pin })
    expect(await claimsOf(awa)).toMatchObject([
      { id: sent.id, amount: 5_000, note: 'Loyer', sender: { id: yao.id }, obstacle: null },
    ])
    const { body: receipt } = await accept(awa, sent)
    expect(receipt).toMatchObject({
      type: 'receipt',
      reference: sent.reference,
      note: 'Loyer',
      toNumber: null,
      balanceAfter: 5_000,
    })
    expect((await accept(awa, sent)).body).toEqual(receipt)
    await expect
      .poll(() => socket.ofType('txn.status').at(-1))
      .toMatchObject({
        transaction: { status: 'completed', counterparty: { displayName: 'Awa' } },
        wallet: { balance: 15_000, spentToday: 5_000, remainingToday: 995_000, room: 1_985_000 },
      })
    const delivered = await read(yao, sent)
    expect(stepsOf(delivered)).toEqual(['requested', 'debited', 'claimed', 'completed'])
    expect((await alertsOf(yao))[0]).toBe('Awa accepted your 5,000 XOF')
    expect(String((await yao.get('/transactions/statement')).bytes)).toBe(statement)
    expect(await pageOf(sent)).toContain('Nothing is waiting')
    expect((await cancel(yao, sent)).body.code).toBe('already_accepted')
    expect((await decline(awa, sent)).body.code).toBe('already_accepted')

    expect(await hold(yao, phone, 5_000, { note: 'Loyer', pin: '0000' }, key)).toEqual(delivered)
    expect((await hold(yao, randomPhone(), 5_000, { note: 'Loyer' }, key)).code).toBe(
      'idempotency_key_reused',
    )
    expect((await yao.send({ id: receipt.userId }, 5_000, { note: 'Loyer' }, key)).body.code).toBe(
      'idempotency_key_reused',
    )
    await awa.pay(`/transactions/${receipt.id}/send-back`, { pin })
    expect(await yao.balance()).toBe(20_000)
  })

  test('looks the same whether the number is a stranger’s, a member’s or a blocker’s', async () => {
    const [yao, member, blocker] = await Promise.all([
      newSender(),
      server.member(),
      server.member(),
    ])
    await blocker.put('/me/privacy', { isFoundByNumber: true })
    await blocker.put(`/users/${yao.id}/block`)
    const seen = []
    const texted = []
    for (const phone of [randomPhone(), member.phone, blocker.phone]) {
      const lookup = (await yao.post('/payees/lookup', { phone })).body
      const sent = await hold(yao, phone)
      await server.advance(0)
      await server.advance(120)
      texted.push((await invitationsTo(phone, yao)).length)
      expect((await accept(blocker, sent)).status).toBe(404)
      const { status, version, counterparty, timeline } = await read(yao, sent)
      seen.push({
        lookup,
        status,
        version,
        counterparty,
        steps: timeline.length,
        page: (await pageOf(sent)).length,
      })
    }
    expect(seen).toEqual([seen[0], seen[0], seen[0]])
    expect(texted).toEqual([1, 1, 0])
    expect(await alertsOf(member)).toEqual([
      'Yao Kouassi wants to send you 5,000 XOF. It is not yours until you accept it',
    ])
    expect([await alertsOf(blocker), await claimsOf(blocker)]).toEqual([[], []])

    await member.put('/me/privacy', { isFoundByNumber: true })
    expect((await yao.post('/payees/lookup', { phone: member.phone })).body.payee).toMatchObject({
      id: member.id,
      timesPaid: 0,
    })
  })

  test('comes back when it is cancelled, declined, or left for 7 days after one reminder', async () => {
    const [yao, awa] = await Promise.all([newSender(), server.member()])
    const socket = await awa.listen()
    const [cancelled, declined] = [
      await hold(yao, awa.phone, 1_000),
      await hold(yao, awa.phone, 2_000),
    ]
    await server.advance(0)
    expect((await cancel(awa, cancelled)).status).toBe(404)
    const ended = (await cancel(yao, cancelled)).body
    expect((await cancel(yao, cancelled)).body).toEqual(ended)
    expect([(await decline(awa, declined)).status, (await decline(awa, declined)).status]).toEqual([
      204, 204,
    ])
    expect(await yao.wallet()).toMatchObject({ balance: 20_000, remainingToday: 1_000_000 })
    await server.advance(day)
    await expect.poll(() => socket.ofType('claims.changed').length).toBe(4)
    expect(await alertsOf(awa)).toEqual([
      '1,000 XOF went back to its sender before you accepted it',
    ])

    const expired = await hold(yao, awa.phone, 3_000)
    const texts = async () =>
      (await invitationsTo(awa.phone, yao)).filter((text) => text.includes('3,000'))
    expect(await texts()).toHaveLength(1)
    await server.advance(5 * day)
    expect(await texts()).toEqual([expect.stringContaining('goes back soon'), expect.any(String)])
    await server.advance(2 * day - 600)
    expect(await claimsOf(awa)).toHaveLength(1)
    server.deps.clock.advance(600)
    expect((await accept(awa, expired)).body.code).toBe('claim_closed')
    expect(await claimsOf(awa)).toEqual([])
    expect(await texts()).toHaveLength(2)

    for (const [ending, sent] of Object.entries({ cancelled, declined, expired })) {
      const back = await read(yao, sent)
      expect(back).toMatchObject({ status: 'reversed', failureReason: ending, counterparty: null })
      expect(stepsOf(back)).toEqual(['requested', 'debited', ending, 'reversed'])
    }
    expect(await yao.balance()).toBe(20_000)
  })

  test('ends once when accept, decline, cancel and the expiry race', async () => {
    const [yao, awa] = await Promise.all([newSender(), server.member()])
    const sends = await Promise.all(Array.from({ length: 12 }, () => hold(yao, awa.phone, 1_000)))
    let delivered = 0
    for (const [index, sent] of sends.entries()) {
      const calls = [() => accept(awa, sent), () => cancel(yao, sent), () => decline(awa, sent)]
      const racing = Promise.all([calls[index % 3], ...calls].map((call) => call()))
      if (index === 9) server.deps.clock.advance(7 * day)
      const [[, accepted, cancelled]] = await Promise.all([
        racing,
        stepDueHeld(server.deps),
        stepDueHeld(server.deps),
      ])
      expect([accepted.status, cancelled.status].sort()).toEqual([200, 422])
      if (accepted.status === 200) delivered += 1_000
    }
    expect([await yao.balance(), await awa.balance()]).toEqual([20_000 - delivered, delivered])
  })

  test('stays held while it would pass the recipient’s cap, and only she is told', async () => {
    const [yao, awa] = await Promise.all([newSender(), server.member({ balance: 1_997_000 })])
    const [large, small] = [await hold(yao, awa.phone, 5_000), await hold(yao, awa.phone, 3_000)]
    expect((await claimsOf(awa)).map(({ obstacle }) => obstacle)).toEqual([null, 'claim_over_cap'])
    expect((await accept(awa, large)).body.code).toBe('claim_over_cap')
    expect(await read(yao, large)).toEqual(large)
    await accept(awa, small)
    await awa.send(yao, 5_000)
    expect((await accept(awa, large)).body.balanceAfter).toBe(2_000_000)
  })

  test('shows no name or note, and takes no answer, without a code from the last 30 days', async () => {
    const [yao, awa] = await Promise.all([newSender(), server.member()])
    await server.advance(30 * day)
    const sent = await hold(yao, awa.phone, 5_000, { note: 'Loyer' })
    await server.advance(0)
    expect(await claimsOf(awa)).toMatchObject([
      { sender: null, note: null, obstacle: 'number_unproved' },
    ])
    expect(await alertsOf(awa)).toEqual([expect.stringMatching(/^5,000 XOF is waiting/)])
    for (const answer of [accept, decline])
      expect((await answer(awa, sent)).body.code).toBe('number_unproved')
    await awa.post('/auth/otp', { phone: awa.phone })
    expect((await awa.post('/me/number-proof', { code: '654321' })).body.code).toBe('wrong_code')
    await awa.post('/me/number-proof', { code: '123456' })
    expect((await accept(awa, sent)).status).toBe(200)
  })

  test('cannot be accepted from a suspended sender, who cannot leave while it waits', async () => {
    const [yao, awa] = await Promise.all([newSender(5_000), server.member()])
    const sent = await hold(yao, awa.phone)
    expect((await yao.delete('/me', { pin })).body.code).toBe('payment_under_way')
    const desk = supportDesk(server)
    await desk.setStatus(yao, 'suspended')
    expect([await claimsOf(awa), await invitationsTo(awa.phone, awa)]).toEqual([[], []])
    expect((await accept(awa, sent)).status).toBe(404)
    expect(
      (await (await desk.first()).get(`/support/transactions/${sent.id}`)).body.actions,
    ).toEqual([])
    await desk.setStatus(yao, 'active')
    expect((await accept(awa, sent)).status).toBe(200)

    const stored = () =>
      server.db.rows(sql`select t::text, h::text from transactions t
      left join held_payments h on h.transaction_id = t.id where t.id = ${sent.id} and (sealed_payee is not null or sender_id is not null)`)
    expect(JSON.stringify((await stored())[0])).not.toContain(awa.phone.slice(4))
    await server.advance(0)
    expect((await yao.delete('/me', { pin })).status).toBe(204)
    await server.advance(60)
    expect(await stored()).toEqual([])
  })

  test('floods no number, from one sender or from many', async () => {
    const [yao, phone] = [await newSender(), randomPhone()]
    async function pester(sender) {
      for (let times = 0; times < 3; times++) {
        const sent = await hold(sender, phone, 100)
        await invitationsTo(phone, yao)
        await cancel(sender, sent)
      }
      return (await invitationsTo(phone, yao)).length
    }
    for (const total of [2, 4, 6, 6]) {
      expect(await pester(yao)).toBe(total)
      await server.advance(day)
    }
    for (const total of [8, 10, 12, 12]) expect(await pester(await newSender())).toBe(total)
  })

  test('costs ten texts a day at most, however often its recipient accepts', async () => {
    const [yao, awa] = await Promise.all([newSender(), server.member()])
    for (let times = 0; times < 11; times++) {
      const sent = await hold(yao, awa.phone, 100)
      await invitationsTo(awa.phone, yao)
      await accept(awa, sent)
    }
    expect(await invitationsTo(awa.phone, yao)).toHaveLength(10)
    expect(await awa.balance()).toBe(1_100)
  })

  test('is not texted across a block that came while the gateway was down', async () => {
    const [yao, awa] = await Promise.all([newSender(), server.member()])
    const outage = vi.spyOn(server.deps.sms, 'send').mockRejectedValue(new Error('gateway down'))
    await hold(yao, awa.phone)
    await server.advance(0)
    await awa.put(`/users/${yao.id}/block`)
    outage.mockRestore()
    await server.advance(61)
    expect(await invitationsTo(awa.phone, yao)).toEqual([])
  })

  test('goes to five new numbers a day, cancelled ones included', async () => {
    const [yao, awa] = await Promise.all([newSender(), server.member()])
    await accept(awa, await hold(yao, awa.phone, 100))
    server.startNewDay()
    server.deps.isRateLimited = true
    onTestFinished(() => void Object.assign(server.deps, { isRateLimited: false }))
    const tries = await Promise.all(Array.from({ length: 7 }, () => hold(yao, randomPhone(), 100)))
    const made = tries.filter(({ id }) => id)
    expect(made).toHaveLength(5)
    await cancel(yao, made[0])
    expect((await hold(yao, randomPhone(), 100)).code).toBe('too_many_new_numbers')
    for (const phone of [made[0].toNumber.phone, awa.phone])
      expect((await hold(yao, phone, 100)).status).toBe('pending')
    server.startNewDay()
    expect((await hold(yao, randomPhone(), 100)).status).toBe('pending')
  })

  test('is refused as any send is, and for a bad or doubled recipient', async () => {
    const yao = await newSender()
    const refusals = [
      await hold(yao, yao.phone),
      await hold(yao, randomPhone(), 20_001),
      await hold(yao, randomPhone(), 100, { pin: '0000' }),
      await hold(yao, '+2252722445566'),
      await hold(yao, randomPhone(), 100, { recipientId: randomUUID() }),
      await hold(yao, undefined),
    ]
    expect(refusals.map(({ code }) => code)).toEqual([
      'recipient_unavailable',
      'insufficient_balance',
      'wrong_pin',
      ...Array(3).fill('invalid_request'),
    ])
    expect(await yao.balance()).toBe(20_000)
  })
})

describe('a payout to a named number', () => {
  const lookUp = async (member, msisdn) =>
    (await member.post('/methods/lookup', { kind: 'mtn', msisdn })).body

  test('links nothing, names the holder, and is replayed after its look-up lapses', async () => {
    const [yao, phone, key] = [await newSender(), randomPhone(), randomUUID()]
    await yao.post('/stand-in/provider', { outcome: 'SUCCESSFUL' })
    expect((await yao.post('/payees/lookup', { phone })).body).toEqual({
      payee: null,
      payoutKind: 'mtn',
    })
    const { lookupId, holderName } = await lookUp(yao, phone)
    const order = { lookupId, amount: 5_000, pin }
    const { body: payout } = await yao.pay('/withdrawals', order, key)
    await expect
      .poll(() => read(yao, payout))
      .toMatchObject({ type: 'withdrawal', status: 'completed', toNumber: { phone, holderName } })
    expect((await yao.get('/methods')).body.items).toEqual([])
    for (const news of ['is on its way', 'has arrived']) {
      expect(await alertsOf(yao)).toContain(
        `The 5,000 XOF you sent to a mobile money account ${news}`,
      )
    }
    const other = { ...order, lookupId: (await lookUp(yao, randomPhone())).lookupId }
    expect((await yao.pay('/withdrawals', other, key)).body.code).toBe('idempotency_key_reused')
    expect((await (await newSender()).pay('/withdrawals', order)).body.code).toBe('lookup_expired')

    await server.advance(3_600)
    expect((await yao.pay('/withdrawals', order, key)).body.id).toBe(payout.id)
    expect((await yao.pay('/withdrawals', order)).body.code).toBe('lookup_expired')
    expect(await yao.balance()).toBe(15_000)
  })

  test.each([
    [{ hasLookup: false }, 'method_unavailable'],
    [{ canPayOut: false }, 'payout_unavailable'],
  ])('is neither offered nor made with an operator like %o', async (script, code) => {
    const [yao, phone] = [await newSender(), randomPhone()]
    await yao.post('/stand-in/provider', script)
    expect((await yao.post('/payees/lookup', { phone })).body.payoutKind).toBeNull()
    const { lookupId } = await lookUp(yao, phone)
    expect((await yao.pay('/withdrawals', { lookupId, amount: 5_000, pin })).body.code).toBe(code)
  })
})
