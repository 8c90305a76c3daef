import { randomUUID } from 'node:crypto'
import { transfers } from '@snp/db'
import { eq } from 'drizzle-orm'
import { afterAll, beforeEach, describe, expect, test } from 'vitest'
import { auditBooks } from '../src/money/audit/audit'
import { pin, randomPhone, startServer } from './support'
import { payer, stepsOf } from './support/payer'

const server = await startServer()
beforeEach(server.startNewDay)
afterAll(async () => expect((await auditBooks(server.db)).faults).toEqual([]))

describe('a top-up', () => {
  test('goes from pending to completed at once, live, with its real steps', async () => {
    const a = await payer(server, { outcome: 'SUCCESSFUL' })
    const socket = await a.listen()
    const { status, body } = await a.topUp(5_000)

    expect(status).toBe(201)
    expect(body).toMatchObject({ status: 'pending', nextStep: { kind: 'approve' }, fee: 0 })
    await expect
      .poll(() => socket.ofType('notification.new').at(-1)?.notification.body)
      .toBe('5,000 XOF was added to your wallet')
    const { transaction, wallet } = socket.ofType('txn.status').at(-1)
    expect(transaction).toMatchObject({ status: 'completed', nextStep: null, balanceAfter: 5_000 })
    expect(stepsOf(transaction)).toEqual(['requested', 'submitted', 'accepted', 'completed'])
    expect(wallet).toMatchObject({ balance: 5_000, room: 1_995_000 })
  })

  test('by default succeeds after 3 seconds, and fails for a number that ends in 99', async () => {
    const a = await payer(server)
    const unlucky = await a.link(`${randomPhone().slice(0, -2)}99`)
    const good = (await a.topUp(1_000)).body
    const bad = (await a.topUp(1_000, { methodId: unlucky.id })).body
    await server.advance(0)
    await server.advance(3)
    expect(await a.read(good)).toMatchObject({ status: 'completed' })
    expect(await a.read(bad)).toMatchObject({ status: 'failed', failureReason: 'declined' })
  })

  test('still says "approve" after a minute, and pushes each check', async () => {
    const a = await payer(server, { outcome: 'PENDING' })
    const { body } = await a.topUp(5_000)
    await server.advance(0)
    const first = await a.read(body)
    const socket = await a.listen()
    await server.advance(60)
    await expect.poll(() => socket.ofType('txn.status')).not.toEqual([])
    const { transaction } = socket.ofType('txn.status')[0]
    expect(transaction).toMatchObject({ status: 'pending', nextStep: { kind: 'approve' } })
    expect(transaction.checkedAt > first.checkedAt).toBe(true)
    expect(socket.ofType('notification.new')).toEqual([])
  })

  test('is credited once when callbacks and a poll confirm together', async () => {
    const a = await payer(server, { outcome: 'PENDING' })
    const { body } = await a.topUp(5_000)
    await Promise.all([
      a.settle(body, 'SUCCESSFUL'),
      server.advance(10),
      a.settle(body, 'SUCCESSFUL'),
    ])
    expect(await a.balance()).toBe(5_000)
    expect(stepsOf(await a.read(body)).filter((step) => step === 'completed')).toHaveLength(1)
  })

  test('fails at 24 hours, and a late success is credited above the cap', async () => {
    const a = await payer(server, { outcome: 'PENDING' }, 1_600_000)
    const friend = await server.member({ balance: 400_000 })
    const { body } = await a.topUp(400_000)
    expect((await friend.send(a, 100)).body.code).toBe('recipient_unavailable')
    expect((await a.topUp(100)).body.code).toBe('balance_limit')

    await server.advance(86_400)
    expect(await a.read(body)).toMatchObject({ status: 'failed', failureReason: 'expired' })
    expect((await friend.send(a, 400_000)).status).toBe(201)
    expect((await a.settle(body, 'SUCCESSFUL')).body).toMatchObject({
      status: 'completed',
      failureReason: null,
      balanceAfter: 2_400_000,
    })
  })

  test('is one of at most three pending, for a member and for a number', async () => {
    const a = await payer(server, { outcome: 'PENDING' })
    const b = await payer(server, { outcome: 'PENDING' })
    const shared = { methodId: (await b.link(a.phone)).id }
    const replies = await Promise.all([1, 2, 3].flatMap(() => [a.topUp(100), b.topUp(100, shared)]))
    expect(replies.map(({ body }) => body.code).filter(Boolean)).toEqual(
      Array(3).fill('too_many_pending'),
    )

    const c = await payer(server, { outcome: 'PENDING' })
    const other = { methodId: (await c.link(randomPhone())).id }
    for (const extra of [{}, {}, other]) expect((await c.topUp(100, extra)).status).toBe(201)
    expect((await c.topUp(100, other)).body.code).toBe('too_many_pending')
  })

  test('no longer counts toward the three once it is late, but keeps its room', async () => {
    const a = await payer(server, { outcome: 'PENDING' })
    for (const amount of [100, 200, 300]) await a.topUp(amount)
    await server.advance(14 * 60)
    expect((await a.topUp(400)).body.code).toBe('too_many_pending')
    await server.advance(60)
    expect((await a.topUp(400)).status).toBe(201)
    expect((await a.wallet()).room).toBe(1_999_000)
  })

  test('tells two numbers that end alike apart', async () => {
    const a = await payer(server, { outcome: 'PENDING' })
    const lastDigitsOf = async (number) =>
      (await a.topUp(100, { methodId: (await a.link(number)).id })).body.method.lastDigits
    expect([await lastDigitsOf('+2250501020342'), await lastDigitsOf('+2250501020742')]).toEqual([
      '0342',
      '0742',
    ])
  })

  test('waits for the operator’s code, and takes only the first', async () => {
    const a = await payer(server, { outcome: 'SUCCESSFUL', nextStep: 'code' })
    const [right, wrong, never] = [await a.topUp(500), await a.topUp(600), await a.topUp(700)].map(
      ({ body }) => body,
    )
    await server.advance(60)
    expect(stepsOf(await a.read(right))).toEqual(['requested'])
    const give = (who, { id }, code) => who.post(`/transactions/${id}/code`, { code })

    expect((await give(await server.member(), right, '123456')).status).toBe(404)
    expect((await give(a, right, 'abc')).body.message).toMatch(/4 to 8 digits/)
    await give(a, right, '123 456')
    expect((await give(a, right, '999999')).status).toBe(200)
    await give(a, wrong, '999999')
    await server.advance(900)
    expect(await a.read(right)).toMatchObject({ status: 'completed' })
    expect(await a.read(wrong)).toMatchObject({ status: 'failed', failureReason: 'wrong_code' })
    expect(await a.read(never)).toMatchObject({ status: 'failed', failureReason: 'expired' })
    const [job] = await server.db
      .select()
      .from(transfers)
      .where(eq(transfers.transactionId, never.id))
    expect(job).toMatchObject({ submissions: 0, dueAt: null })
  })
})

describe('a withdrawal', () => {
  test('is debited at the start, and comes back when the provider fails it', async () => {
    const a = await payer(server, { outcome: 'FAILED' }, 8_000)
    const { body } = await a.withdraw(3_000)
    expect(body).toMatchObject({ status: 'processing', balanceAfter: 5_000 })
    await expect.poll(async () => (await a.read(body)).status).toBe('reversed')
    expect(await a.wallet()).toMatchObject({
      balance: 8_000,
      spentToday: 0,
      remainingToday: 1_000_000,
    })
    expect((await a.get('/transactions?type=withdrawal')).body.items).toMatchObject([
      { id: body.id },
    ])
  })

  test('counts against the day’s limit while processing, and as spending once complete', async () => {
    const a = await payer(server, { outcome: 'PENDING' }, 1_500_000)
    const { body } = await a.withdraw(500_000)
    await a.withdraw(500_000)
    expect((await a.withdraw(100)).body.code).toBe('daily_limit')
    expect(await a.wallet()).toMatchObject({ spentToday: 0, room: 500_000 })
    await a.settle(body, 'SUCCESSFUL')
    expect(await a.wallet()).toMatchObject({ spentToday: 500_000, room: 1_000_000 })
  })

  test('needs the PIN, the balance, one’s own method and a provider that pays out', async () => {
    const a = await payer(server, {}, 1_000)
    const b = await payer(server, { canPayOut: false }, 1_000)
    expect((await a.withdraw(500, { pin: '0000' })).body.details).toEqual({ triesLeft: 4 })
    expect((await a.withdraw(1_001)).body.code).toBe('insufficient_balance')
    expect((await a.withdraw(500, { methodId: b.method.id })).status).toBe(404)
    expect((await b.withdraw(500)).body.code).toBe('payout_unavailable')
    expect([await a.balance(), await b.balance()]).toEqual([1_000, 1_000])
  })
})

describe.each(['topUp', 'withdraw'])('the key of a %s', (act) => {
  test('pays once, also at the same moment and after the method is removed', async () => {
    const a = await payer(server, { outcome: 'PENDING' }, 10_000)
    const key = randomUUID()
    const replies = await Promise.all([1, 2, 3, 4].map(() => a[act](2_500, { pin }, key)))
    await a.delete(`/methods/${a.method.id}`)
    replies.push(await a[act](2_500, { pin: '0000' }, key))

    expect(new Set(replies.map(({ status, body }) => `${status} ${body.id}`)).size).toBe(1)
    expect((await a[act](2_600, {}, key)).body.code).toBe('idempotency_key_reused')
    expect((await a.settle(replies[0].body, 'SUCCESSFUL')).body.status).toBe('completed')
    expect(await a.balance()).toBe(act === 'topUp' ? 12_500 : 7_500)
  })

  test('never pays once it is cancelled', async () => {
    const a = await payer(server, {}, 10_000)
    const key = randomUUID()
    await a.post(`/attempts/${key}/cancel`)
    expect((await a[act](2_500, {}, key)).body.code).toBe('attempt_cancelled')
  })
})
