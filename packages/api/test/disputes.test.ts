import { disputes } from '@snp/db'
import { eq } from 'drizzle-orm'
import { afterAll, beforeEach, expect, test } from 'vitest'
import { grantPlayMoney } from '../src/demo/members'
import { auditBooks } from '../src/money/audit/audit'
import { closeDispute } from '../src/money/disputes/disputes'
import { partiesOf } from '../src/money/ledger/read'
import { writeBooks } from '../src/money/ledger/write'
import { reverseSend } from '../src/money/refunds/reverse-send'
import { befriend, pin, startServer } from './support'

const server = await startServer()
beforeEach(server.startNewDay)
afterAll(async () => expect((await auditBooks(server.db)).faults).toEqual([]))

async function paid() {
  const [a, b] = [await server.member({ balance: 10_000 }), await server.member({ balance: 5_000 })]
  const { body: sent } = await a.send(b, 2_500)
  const asSupport = async (act) => writeBooks(server.deps, await partiesOf(server.db, sent.id), act)
  const reverse = ({ id } = sent) =>
    asSupport((books) => reverseSend(books, id)).catch(({ refusal }) => ({ code: refusal }))
  const sendBack = async (extra = {}, key = undefined) =>
    (await b.pay(`/transactions/${sent.pairId}/send-back`, { pin, ...extra }, key)).body
  const read = async (member, id) => (await member.get(`/transactions/${id}`)).body
  return { a, b, sent, asSupport, reverse, sendBack, read }
}

test('a dispute opens once, shows live on its receipt, and stays private', async () => {
  const { a, b, sent, asSupport } = await paid()
  const socket = await a.listen()
  const report = (who) =>
    who.post(`/transactions/${sent.id}/dispute`, {
      reason: 'wrong_recipient',
      message: 'Pas le bon',
    })
  expect((await report(b)).status).toBe(404)
  const replies = await Promise.all([report(a), report(a)])
  expect(replies.map(({ body }) => body)).toMatchObject(
    Array(2).fill({ disputeState: 'open', counterparty: { id: b.id } }),
  )
  const stored = await server.db.select().from(disputes).where(eq(disputes.transactionId, sent.id))
  expect(stored).toHaveLength(1)
  expect(JSON.stringify(stored)).not.toContain('Pas le bon')
  expect((await b.get(`/transactions/${sent.pairId}`)).body.disputeState).toBeNull()

  await asSupport((books) => closeDispute(books, sent.id, 'dismissed'))
  await expect
    .poll(() => socket.ofType('txn.status').map(({ transaction }) => transaction.disputeState))
    .toEqual(['open', 'dismissed'])
})

test('a reversal returns the money and the day’s allowance, once', async () => {
  const { a, b, sent, reverse } = await paid()
  expect(await reverse()).toMatchObject({ status: 'reversed', failureReason: 'support_decision' })
  expect(await reverse()).toEqual({ code: 'already_refunded' })
  expect((await b.pay(`/transactions/${sent.pairId}/send-back`, { pin })).body.code).toBe(
    'already_refunded',
  )
  expect(await a.wallet()).toMatchObject({ balance: 10_000, spentToday: 0 })
  expect(await b.balance()).toBe(5_000)
})

test('a reversal and a send-back at the same moment refund once', async () => {
  const { a, b, sent, reverse } = await paid()
  const [reversed, { body }] = await Promise.all([
    reverse(),
    b.pay(`/transactions/${sent.pairId}/send-back`, { pin }),
  ])
  expect([reversed.code, body.code].filter(Boolean)).toEqual(['already_refunded'])
  expect([await a.balance(), await b.balance()]).toEqual([10_000, 5_000])
})

test('a reversal needs something in the recipient’s wallet, and the sender’s room', async () => {
  const { a, b, reverse } = await paid()
  await grantPlayMoney(server.deps, a.id, 1_990_001)
  expect(await reverse()).toEqual({ code: 'reversal_not_receivable' })
  await b.send(await server.member(), 7_500)
  expect(await reverse()).toEqual({ code: 'reversal_not_covered' })
})

test('a return is marked on both sides, is no payment to its payee, and cannot be sent back', async () => {
  const { a, b, sent, sendBack, read } = await paid()
  const back = await sendBack()
  expect(await read(a, back.pairId)).toMatchObject({ type: 'receipt', refundOfId: sent.id })
  expect(await read(a, sent.id)).toMatchObject({ returnedAmount: 2_500, isRefunded: true })
  expect((await a.get('/notifications')).body.items[0].body).toMatch(/sent back your 2,500/)
  expect((await a.pay(`/transactions/${back.pairId}/send-back`, { pin })).body.code).toBe(
    'return_not_returnable',
  )
  for (const [payer, payee] of [
    [a, b],
    [b, a],
  ]) {
    expect((await payer.get(`/payees/${payee.id}`)).body.timesPaid).toBe(0)
  }
})

test('when support reverses a return, the first payment stands again', async () => {
  const { a, b, sent, reverse, sendBack, read } = await paid()
  await reverse(await sendBack())
  for (const half of [await read(a, sent.id), await read(b, sent.pairId)]) {
    expect(half).toMatchObject({ status: 'completed', returnedAmount: 0, isRefunded: false })
  }
  expect(await sendBack()).toMatchObject({ amount: 2_500 })
  expect([await a.balance(), await b.balance()]).toEqual([10_000, 5_000])
})

test('after a partial reversal only the rest goes back, and only if that is what was shown', async () => {
  const { a, b, reverse, sendBack } = await paid()
  await b.send(a, 6_500)
  expect(await reverse()).toMatchObject({ status: 'completed', reversedAmount: 1_000 })
  await a.send(b, 6_500)
  expect(await sendBack({ amount: 2_500 })).toMatchObject({
    code: 'refund_changed',
    details: { amount: 1_500 },
  })
  const key = crypto.randomUUID()
  const back = await sendBack({ amount: 1_500 }, key)
  expect([(await sendBack({}, key)).id, await reverse()]).toEqual([
    back.id,
    { code: 'already_refunded' },
  ])
  expect([await a.balance(), await b.balance()]).toEqual([10_000, 5_000])
})

test('a request follows what comes back of its payment', async () => {
  const { a, b, reverse } = await paid()
  await befriend(a, b)
  const path = `/requests/${(await b.pay('/requests', { payerId: a.id, amount: 700 })).body.id}`
  const { body: payment } = await a.pay(`${path}/pay`, { pin })
  const socket = await b.listen()
  const { body: back } = await b.pay(`/transactions/${payment.pairId}/send-back`, { pin })
  await reverse(back)
  await reverse(payment)
  await expect
    .poll(() => socket.ofType('request.status').map(({ request }) => request.status))
    .toEqual(['refunded', 'paid', 'refunded'])
  expect((await b.get(path)).body).toMatchObject({ status: 'refunded', refundedAmount: 700 })
})
