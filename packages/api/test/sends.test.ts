import { randomUUID } from 'node:crypto'
import { blocks, follows, transactions, users } from '@snp/db'
import { eq, sql } from 'drizzle-orm'
import { beforeEach, describe, expect, test } from 'vitest'
import { createSender } from '../src/money/sends/sender'
import { befriend, pin, startServer } from './support'

const server = await startServer()
beforeEach(server.startNewDay)

const pair = async (balance) => [await server.member({ balance }), await server.member()]
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)))
const countOf = (replies, code) => replies.filter(({ body }) => body.code === code).length

describe('a send', () => {
  test('moves the money and tells both members live', async () => {
    const a = await server.member({ balance: 10_000, displayName: 'Awa' })
    const b = await server.member()
    const socket = await b.listen()
    const { status, body: sent } = await a.send(b, 2_500, { note: ' Loyer ' })

    expect(status).toBe(201)
    expect(sent).toMatchObject({
      type: 'send',
      status: 'completed',
      fee: 0,
      note: 'Loyer',
      balanceAfter: 7_500,
    })
    expect(await a.wallet()).toMatchObject({ balance: 7_500, spentToday: 2_500 })
    await expect
      .poll(() => socket.frames.slice(1))
      .toMatchObject([
        {
          type: 'txn.status',
          transaction: {
            id: sent.pairId,
            type: 'receipt',
            status: 'completed',
            reference: sent.reference,
          },
          wallet: { balance: 2_500 },
        },
        { type: 'notification.new', notification: { body: 'Awa sent you 2,500 XOF' } },
      ])
    expect((await a.get('/notifications')).body.items[0].refId).toBe(sent.id)
    expect((await a.get(`/transactions/${sent.id}`)).body).toEqual(sent)
    expect((await b.get(`/transactions/${sent.id}`)).status).toBe(404)
    const [stored] = await server.db.select().from(transactions).where(eq(transactions.id, sent.id))
    expect(JSON.stringify(stored)).not.toContain('Loyer')
  })

  test.each([
    [1_500, 'insufficient_balance'],
    [99, 'amount_too_small'],
    [-500, 'amount_too_small'],
    [500_001, 'amount_too_large'],
    [2 ** 40, 'amount_too_large'],
    [100.5, 'invalid_request'],
    ['500', 'invalid_request'],
  ])('of %s out of 1,000 is refused with %s', async (amount, code) => {
    const [a, b] = await pair(1_000)
    expect((await a.send(b, amount)).body.code).toBe(code)
    expect(await a.balance()).toBe(1_000)
    expect((await a.get('/transactions?type=send')).body.items).toEqual([])
  })

  test('stops at the daily limit until the next UTC day', async () => {
    const [a, b] = await pair(1_500_000)
    await times(2, () => a.send(b, 500_000))
    expect((await a.send(b, 100)).body.code).toBe('daily_limit')
    server.startNewDay()
    expect((await a.send(b, 100)).status).toBe(201)
    const { items } = (await a.get('/wallet/spending')).body
    expect(items.map(({ total }) => total)).toEqual([...Array(28).fill(0), 1_000_000, 100])
  })

  test('gives one answer for every recipient who cannot be paid', async () => {
    const [a, blocker] = await pair(10_000)
    const full = await server.member({ balance: 1_999_950 })
    const [blocked, suspended] = await pair(0)
    await server.db.insert(blocks).values([
      { blockerId: blocker.id, blockedId: a.id, createdAt: server.deps.clock.now() },
      { blockerId: a.id, blockedId: blocked.id, createdAt: server.deps.clock.now() },
    ])
    await server.db.update(users).set({ status: 'suspended' }).where(eq(users.id, suspended.id))
    const recipients = [a, blocker, blocked, full, suspended, { id: randomUUID() }]
    const replies = await Promise.all(recipients.map((to) => a.send(to, 100)))
    expect(countOf(replies, 'recipient_unavailable')).toBe(6)
  })

  test('can be sent back once', async () => {
    const [a, b] = await pair(10_000)
    await a.send(b, 5_000)
    const { body: sent } = await a.send(b, 2_500)
    const replies = await times(5, () => b.pay(`/transactions/${sent.pairId}/send-back`, { pin }))
    expect(countOf(replies, 'already_refunded')).toBe(4)
    expect([await a.balance(), await b.balance()]).toEqual([5_000, 5_000])
    expect((await a.get(`/transactions/${sent.id}`)).body.isRefunded).toBe(true)
  })
})

describe('idempotency keys', () => {
  test('twenty copies of one request pay once', async () => {
    const [a, b] = await pair(10_000)
    const key = randomUUID()
    const replies = await times(20, () => a.send(b, 2_500, {}, key))
    expect(new Set(replies.map(({ status, body }) => `${status} ${body.id}`)).size).toBe(1)
    expect(await a.balance()).toBe(7_500)
  })

  test('a replay outranks the balance and the PIN, but not a changed body', async () => {
    const [a, b] = await pair(1_000)
    const key = randomUUID()
    const first = await a.send(b, 1_000, {}, key)
    expect((await a.send(b, 1_000, { pin: '0000' }, key.toUpperCase())).body).toEqual(first.body)
    expect((await a.send(b, 1_000, { note: 'x' }, key)).body.code).toBe('idempotency_key_reused')
    expect((await a.get(`/attempts/${key}`)).body.id).toBe(first.body.id)
    expect((await b.get(`/attempts/${key}`)).status).toBe(404)
  })

  test('a cancel racing its request ends as paid or closed, never both', async () => {
    const [a, b] = await pair(10_000)
    const outcomes = await times(20, async () => {
      const key = randomUUID()
      const [sent, cancel] = await Promise.all([
        a.send(b, 100, {}, key),
        a.post(`/attempts/${key}/cancel`),
      ])
      expect(sent.body.id ?? sent.body.code).toBe(
        cancel.body.transaction?.id ?? 'attempt_cancelled',
      )
      return sent.status === 201
    })
    expect(await b.balance()).toBe(outcomes.filter(Boolean).length * 100)
  })
})

describe('races between nodes', () => {
  const nodes = Array.from({ length: 4 }, () => createSender(server.deps))
  const send = (index, from, to, amount, extra = {}) =>
    nodes[index % 4]({
      userId: from.id,
      sessionId: from.id,
      recipientId: to.id,
      key: randomUUID(),
      amount,
      note: null,
      pin,
      ...extra,
    }).then(
      (body) => ({ body }),
      (error) => ({ body: { code: error.refusal ?? 'fault' } }),
    )

  test('never overdraw', async () => {
    const [a, b] = await pair(10_000)
    expect(countOf(await times(40, (i) => send(i, a, b, 1_000)), 'insufficient_balance')).toBe(30)
    expect([await a.balance(), await b.balance()]).toEqual([0, 10_000])
  })

  test('pay one key once', async () => {
    const [a, b] = await pair(10_000)
    const key = randomUUID()
    expect(countOf(await times(20, (i) => send(i, a, b, 1_000, { key })), undefined)).toBe(20)
    expect(await b.balance()).toBe(1_000)
  })

  test('do not deadlock when two members pay each other', async () => {
    const [a, b] = await times(2, () => server.member({ balance: 10_000 }))
    const replies = await times(80, (i) => (i % 2 ? send(i, a, b, 100) : send(i, b, a, 100)))
    expect(countOf(replies, undefined)).toBe(80)
  })

  test('get five PIN tries, and the lock then holds for 30 minutes', async () => {
    const [a, b] = await pair(10_000)
    const replies = await times(30, (i) => send(i, a, b, 100, { pin: '0000' }))
    expect([countOf(replies, 'wrong_pin'), countOf(replies, 'pin_locked')]).toEqual([4, 26])
    await server.advance(25 * 60)
    const locked = await a.send(b, 100)
    expect([locked.status, locked.body.details.lockedUntil]).toEqual([
      423,
      (await a.wallet()).pinLockedUntil,
    ])
    await server.advance(5 * 60)
    expect((await a.send(b, 100)).status).toBe(201)
  })

  test('one bad row does not fail its neighbours', async () => {
    const [a, b] = await pair(10_000)
    const replies = await times(9, (i) => send(0, a, b, 100, i === 4 ? { key: 'not a uuid' } : {}))
    expect([countOf(replies, undefined), countOf(replies, 'fault')]).toEqual([8, 1])
    expect(await b.balance()).toBe(800)
  })
})

test('history pages newest first, by type and by day', async () => {
  const [a, b] = await pair(10_000)
  for (const amount of [101, 102, 103]) await a.send(b, amount)
  const firstDay = (await a.wallet()).asOf.slice(0, 10)
  server.startNewDay()
  await b.send(a, 104)
  const amountsOf = ({ body }) => body.items.map(({ amount }) => amount)
  const page = await a.get('/transactions?limit=3')
  expect(amountsOf(page)).toEqual([104, 103, 102])
  const rest = await a.get(`/transactions?limit=3&cursor=${page.body.nextCursor}`)
  expect([amountsOf(rest), rest.body.nextCursor]).toEqual([[101, 10_000], null])
  expect(amountsOf(await a.get('/transactions?type=receipt'))).toEqual([104])
  expect(amountsOf(await a.get(`/transactions?from=${firstDay}&to=${firstDay}`))).toEqual([
    103, 102, 101, 10_000,
  ])
  expect((await a.get('/transactions?cursor=nonsense')).status).toBe(400)
})

test('contacts are recent payees, then friends, then people followed', async () => {
  const [a, followed] = await pair(10_000)
  const [friend, payee] = await pair(0)
  await befriend(a, friend)
  await a.put(`/users/${followed.id}/follow`)
  await a.send(payee, 700)
  expect((await a.get('/payees')).body.items).toMatchObject([
    { id: payee.id, relation: 'none', timesPaid: 1, justPaid: [700] },
    { id: friend.id, relation: 'friend', timesPaid: 0, lastPaidAt: null },
    { id: followed.id, relation: 'following' },
  ])
  await server.advance(121)
  expect((await a.get(`/payees/${payee.id}`)).body.justPaid).toEqual([])
})

test.each([
  ['update ledger_entries set delta = 1', /not allowed/],
  ['delete from transactions', /not allowed/],
  ['update transactions set amount = amount + 1', /not allowed/],
  ['update wallets set balance = -1', /wallets_not_negative/],
  [
    // Together they sum to zero, but each is a movement of its own.
    `insert into ledger_entries (movement_id, transaction_id, wallet_id, delta, created_at)
     select gen_random_uuid(), id, user_id, delta, created_at
     from (select * from transactions limit 1) t, unnest(array[5, -5]) delta`,
    /sum to zero/,
  ],
])('the database itself refuses: %s', async (statement, message) => {
  await server.member({ balance: 100 })
  const error = await server.db.rows(sql.raw(statement)).catch((thrown) => thrown)
  expect(error.cause.message).toMatch(message)
})

test('an old friend is a contact however many were followed since', async () => {
  const [a, friend] = await pair(0)
  await befriend(a, friend)
  const createdAt = new Date(server.deps.clock.now().getTime() + 1_000)
  const stars = Array.from({ length: 1_500 }, (_, n) => ({
    id: crypto.randomUUID(),
    handle: `star_${n}`,
    createdAt,
  }))
  await server.db.insert(users).values(stars)
  await server.db
    .insert(follows)
    .values(stars.map(({ id }) => ({ followerId: a.id, followeeId: id, createdAt })))
  const { items } = (await a.get('/payees')).body
  expect([items.length, items[0].id]).toEqual([100, friend.id])
})
