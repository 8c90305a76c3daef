import { disputes } from '@snp/db'
import { eq } from 'drizzle-orm'
import { afterAll, beforeEach, expect, test } from 'vitest'
import { grantPlayMoney } from '../src/demo/members'
import { auditBooks } from '../src/money/audit/audit'
import { closeDispute } from '../src/money/disputes/disputes'
import { reverseSend } from '../src/money/disputes/reverse-send'
import { partiesOf } from '../src/money/ledger/read'
import { writeBooks } from '../src/money/ledger/write'
import { pin, startServer } from './support'

const server = await startServer()
beforeEach(server.startNewDay)
afterAll(async () => expect((await auditBooks(server.db)).faults).toEqual([]))

async function paid() {
  const [a, b] = [await server.member({ balance: 10_000 }), await server.member({ balance: 5_000 })]
  const { body: sent } = await a.send(b, 2_500)
  const asSupport = async (act) => writeBooks(server.deps, await partiesOf(server.db, sent.id), act)
  const reverse = () =>
    asSupport((books) => reverseSend(books, sent.id)).catch(({ refusal }) => ({ code: refusal }))
  return { a, b, sent, asSupport, reverse }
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

test('a reversal needs the recipient’s balance and the sender’s room', async () => {
  const { a, b, reverse } = await paid()
  await grantPlayMoney(server.deps, a.id, 1_990_001)
  expect(await reverse()).toEqual({ code: 'reversal_not_receivable' })
  await b.send(await server.member(), 5_001)
  expect(await reverse()).toEqual({ code: 'reversal_not_covered' })
})
