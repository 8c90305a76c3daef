import { balanceChangeOf } from '@snp/contract'
import { afterEach, expect, test } from 'vitest'
import { addSampleOperators } from '../src/demo/operators'
import { endOrder } from '../src/demo/stand-in-records'
import { auditBooks } from '../src/money/audit/audit'
import { pin, startServer } from './support'
import { signInOperator } from './support/operator'
import { payer } from './support/payer'

const server = await startServer()
await addSampleOperators(server.deps)
const reason = 'Checked with the provider'
const first = await signInOperator(server.url, 'sample_first')
const second = await signInOperator(server.url, 'sample_second')

afterEach(async () => expect((await auditBooks(server.db)).faults).toEqual([]))

const caseOf = async ({ id }) => (await first.get(`/support/transactions/${id}`)).body
const propose = ({ id }, action, by = first) =>
  by.post(`/support/transactions/${id}/proposals`, { action, reason })
const approve = (proposal, by = second) =>
  by.post(`/support/proposals/${proposal.body.id}/approval`)
const queue = async (name) =>
  (await first.get(`/support/queues/${name}`)).body.items.map(({ id }) => id)

async function stuckWithdrawal() {
  const awa = await payer(server, { outcome: 'PENDING' }, 8000)
  const { body: withdrawal } = await awa.withdraw(3000)
  await server.advance(1)
  expect((await propose(withdrawal, 'fail')).body.code).toBe('action_unavailable')
  expect(await queue('stuck')).not.toContain(withdrawal.id)
  await server.advance(15 * 60)
  expect(await queue('stuck')).toContain(withdrawal.id)
  return { awa, withdrawal }
}

test('a stuck withdrawal is refunded only on a second operator’s approval, and once', async () => {
  const { awa, withdrawal } = await stuckWithdrawal()
  const socket = await awa.listen()
  const [proposal, repeat] = await Promise.all([
    propose(withdrawal, 'fail'),
    propose(withdrawal, 'fail'),
  ])
  expect(repeat.body.id).toBe(proposal.body.id)
  expect((await propose(withdrawal, 'complete', second)).body.code).toBe('proposal_pending')
  expect((await approve(proposal, first)).body.code).toBe('second_operator_needed')
  expect(await awa.balance()).toBe(5000)
  expect((await first.get('/support/overview')).body.waiting).toMatchObject({
    approvals: 1,
    stuck: 1,
  })

  const clicks = await Promise.all(Array.from({ length: 6 }, () => approve(proposal)))
  expect(clicks.map(({ status }) => status)).toEqual(Array(6).fill(204))
  expect(await awa.balance()).toBe(8000)
  await expect.poll(() => socket.ofType('txn.status').at(-1)?.transaction.status).toBe('reversed')
  await caseOf(withdrawal)
  expect((await caseOf(withdrawal)).log).toMatchObject([
    { action: 'case.viewed', operatorName: 'sample_first' },
    { action: 'proposal.approved', operatorName: 'sample_second' },
    { action: 'proposal.fail', operatorName: 'sample_first', reason },
  ])
})

/** She withdrew 3,000, was refunded by hand, spent down to `left`, and the provider paid after all. */
async function paidTwice(left: number) {
  const { awa, withdrawal } = await stuckWithdrawal()
  const issa = await server.member({ balance: 10_000 })
  await approve(await propose(withdrawal, 'fail'))
  if (left < 8000) await awa.send(issa, 8000 - left)
  await awa.settle(withdrawal, 'SUCCESSFUL')
  const debt = async () => (await awa.read(withdrawal)).debt
  return { awa, issa, withdrawal, debt }
}

const eventsOf = async (member, count) =>
  (await member.get('/notifications')).body.items.slice(0, count).map(({ event }) => event)

test('a withdrawal that was paid after all is recovered at once, and its member is told', async () => {
  const { awa, withdrawal, debt } = await paidTwice(8000)
  expect(await awa.wallet()).toMatchObject({ balance: 5000, owed: 0 })
  expect(await debt()).toEqual({ owed: 0, recovered: 3000, writtenOff: 0 })
  expect(await eventsOf(awa, 2)).toEqual(['recovery.completed', 'withdrawal.paidTwice'])
  expect((await awa.get('/transactions')).body.items[0]).toMatchObject({
    type: 'recovery',
    amount: 3000,
    refundOfId: withdrawal.id,
    balanceAfter: 5000,
  })
  expect([await queue('suspense'), (await caseOf(withdrawal)).actions]).toEqual([[], ['give_back']])
})

test('the rest is owed: nothing goes out, the account stays, and money in repays it', async () => {
  const { awa, issa, withdrawal, debt } = await paidTwice(1000)
  expect(await awa.wallet()).toMatchObject({ balance: 0, owed: 2000 })
  expect(await queue('debts')).toContain(withdrawal.id)
  const refusals = [
    await awa.withdraw(100),
    await awa.send(issa, 100),
    await awa.delete('/me', { pin }),
  ]
  expect(refusals.map(({ body }) => body.code)).toEqual(Array(3).fill('money_owed'))

  await Promise.all([300, 300, 300, 300].map((amount) => issa.send(awa, amount)))
  expect(await debt()).toEqual({ owed: 800, recovered: 2200, writtenOff: 0 })
  await awa.settle((await awa.topUp(1000)).body, 'SUCCESSFUL')
  expect(await awa.wallet()).toMatchObject({ balance: 200, owed: 0 })
  expect(await queue('debts')).not.toContain(withdrawal.id)
  const { items } = (await awa.get('/transactions?limit=100')).body
  expect(items.reduce((sum, row) => sum + balanceChangeOf(row), 0)).toBe(200)
  expect((await awa.send(issa, 200)).status).toBe(201)
})

test('two operators write a debt off, or give back what was recovered', async () => {
  const { awa, withdrawal, debt } = await paidTwice(1000)
  await approve(await propose(withdrawal, 'write_off'))
  expect(await debt()).toEqual({ owed: 0, recovered: 1000, writtenOff: 2000 })
  expect(await awa.wallet()).toMatchObject({ balance: 0, owed: 0 })
  expect(await eventsOf(awa, 1)).toEqual(['debt.cleared'])

  const proposal = await propose(withdrawal, 'give_back')
  await Promise.all([approve(proposal), approve(proposal)])
  expect(await debt()).toEqual({ owed: 0, recovered: 0, writtenOff: 3000 })
  expect([await awa.balance(), (await caseOf(withdrawal)).actions]).toEqual([1000, []])
})

test('reversing a send that repaid a debt reopens the debt', async () => {
  const { awa, issa, debt } = await paidTwice(0)
  const before = await issa.balance()
  const { body: send } = await issa.send(awa, 2000)
  expect((await caseOf(send)).reversible).toBe(2000)
  await approve(await propose(send, 'reverse'))
  expect([await issa.balance(), await debt()]).toEqual([
    before,
    { owed: 3000, recovered: 0, writtenOff: 0 },
  ])
  expect(await awa.wallet()).toMatchObject({ balance: 0, owed: 3000 })
  expect(await eventsOf(awa, 3)).toContain('debt.reopened')
})

test('a member whom the operators left short is credited at once', async () => {
  const { awa, withdrawal } = await stuckWithdrawal()
  await approve(await propose(withdrawal, 'complete'))
  await awa.settle(withdrawal, 'FAILED')
  expect((await awa.get('/wallet')).body).toMatchObject({ balance: 8000, spentToday: 0 })
  expect(await eventsOf(awa, 1)).toEqual(['withdrawal.reversed'])
  expect([await queue('suspense'), (await caseOf(withdrawal)).actions]).toEqual([[], []])
})

test('the provider is asked before an approval, so a lost callback refunds nothing', async () => {
  const { awa, withdrawal } = await stuckWithdrawal()
  const proposal = await propose(withdrawal, 'fail')
  await endOrder(server.deps, (await caseOf(withdrawal)).transfer.reference, { state: 'succeeded' })
  expect((await approve(proposal)).body.code).toBe('already_settled')
  expect([(await awa.read(withdrawal)).status, await awa.balance()]).toEqual(['completed', 5000])
  await second.post(`/support/proposals/${proposal.body.id}/rejection`, { reason })
})

test('a contradiction whose wallet is gone goes to suspense, and is adjusted there', async () => {
  const { awa, withdrawal } = await stuckWithdrawal()
  await approve(await propose(withdrawal, 'fail'))
  await awa.send(await server.member(), 8000)
  await awa.delete('/me', { pin })
  await endOrder(server.deps, (await caseOf(withdrawal)).transfer.reference, { state: 'succeeded' })
  await server.advance(300)
  expect(await queue('suspense')).toEqual([withdrawal.id])
  expect(await caseOf(withdrawal)).toMatchObject({
    transfer: { suspense: -3000 },
    actions: ['adjust'],
  })
  await approve(await propose(withdrawal, 'adjust'))
  expect((await auditBooks(server.db)).accounts).toMatchObject({ suspense: 0, adjustments: -3000 })
})

test('an approval that comes after the provider’s answer moves nothing', async () => {
  const { awa, withdrawal } = await stuckWithdrawal()
  const proposal = await propose(withdrawal, 'fail')
  await awa.settle(withdrawal, 'SUCCESSFUL')
  await first.post(`/support/transactions/${withdrawal.id}/recheck`, { reason })
  expect((await approve(proposal)).body.code).toBe('already_settled')
  expect(await awa.balance()).toBe(5000)
  expect((await caseOf(withdrawal)).log.map(({ action }) => action)).toContain('case.rechecked')

  await second.post(`/support/proposals/${proposal.body.id}/rejection`, { reason })
  expect(await queue('approvals')).toEqual([])
  expect((await approve(proposal)).body.code).toBe('already_decided')
})

test('a disputed send is found by its reference, and reversed as far as the balance goes', async () => {
  const [awa, issa] = [await server.member({ balance: 5000 }), await server.member()]
  const { body: send } = await awa.send(issa, 2000)
  await awa.post(`/transactions/${send.id}/dispute`, {
    reason: 'wrong_recipient',
    message: 'Pas lui',
  })
  expect(await queue('disputes')).toEqual([send.id])
  const typed = send.reference.toLowerCase().replace('-', ' ').replaceAll('0', 'o')
  const found = await first.get(`/support/transactions?reference=${typed}`)
  expect(found.body.items).toMatchObject([{ id: send.id }])
  expect((await caseOf(send)).disputes).toMatchObject([{ message: 'Pas lui', state: 'open' }])

  const proposal = await propose({ id: send.pairId }, 'reverse')
  expect((await propose(send, 'reverse', second)).body.code).toBe('proposal_pending')
  await issa.send(awa, 1500)
  expect((await caseOf(send)).reversible).toBe(500)
  expect((await approve(proposal)).status).toBe(204)
  expect(await awa.wallet()).toMatchObject({ balance: 5000, spentToday: 1500 })
  expect((await awa.get(`/transactions/${send.id}`)).body).toMatchObject({
    status: 'completed',
    reversedAmount: 500,
    disputeState: 'open',
  })
  expect((await awa.get('/notifications')).body.items[0].body).toMatch(
    /^Support returned 500 XOF of/,
  )

  const rest = await propose(send, 'reverse')
  expect((await approve(rest)).body.code).toBe('reversal_not_covered')
  await awa.send(issa, 1500)
  expect((await approve(rest)).status).toBe(204)

  expect([await awa.balance(), await issa.balance()]).toEqual([5000, 0])
  const { body: receipt } = await awa.get(`/transactions/${send.id}`)
  expect(receipt).toMatchObject({ status: 'reversed', disputeState: 'resolved' })
  expect((await propose(send, 'reverse')).body.code).toBe('action_unavailable')
})

test('a dispute is dismissed with a reason, and the member is told once', async () => {
  const [awa, issa] = [await server.member({ balance: 500 }), await server.member()]
  const { body: send } = await awa.send(issa, 500)
  await awa.post(`/transactions/${send.id}/dispute`, { reason: 'other' })
  const close = (body) => first.put(`/support/transactions/${send.id}/dispute`, body)
  expect((await close({ state: 'dismissed', reason: ' ' })).status).toBe(400)
  await Promise.all([1, 2].map(() => close({ state: 'dismissed', reason })))
  expect((await close({ state: 'resolved', reason })).body.code).toBe('already_decided')
  const { items } = (await awa.get('/notifications')).body
  expect(items.filter(({ event }) => event === 'dispute.dismissed')).toHaveLength(1)
})
