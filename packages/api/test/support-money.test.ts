import { expect, test } from 'vitest'
import { addSampleOperators } from '../src/demo/operators'
import { auditBooks } from '../src/money/audit/audit'
import { startServer } from './support'
import { signInOperator } from './support/operator'
import { payer } from './support/payer'

const server = await startServer()
await addSampleOperators(server.deps)
const reason = 'Checked with the provider'
const first = await signInOperator(server.url, 'sample_first')
const second = await signInOperator(server.url, 'sample_second')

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

test('a provider that contradicts the operators puts the amount in suspense', async () => {
  const { awa, withdrawal } = await stuckWithdrawal()
  await approve(await propose(withdrawal, 'fail'))
  await awa.settle(withdrawal, 'SUCCESSFUL')
  await server.advance(300)
  expect(await queue('suspense')).toEqual([withdrawal.id])
  expect((await caseOf(withdrawal)).transfer).toMatchObject({
    verdict: 'succeeded',
    suspense: -3000,
  })
  expect((await auditBooks(server.db)).isClean).toBe(true)

  expect((await propose(withdrawal, 'credit')).body.code).toBe('action_unavailable')
  await awa.post(`/transactions/${withdrawal.id}/dispute`, { reason: 'other' })
  await approve(await propose(withdrawal, 'adjust'))
  expect((await awa.read(withdrawal)).disputeState).toBe('open')
  await first.put(`/support/transactions/${withdrawal.id}/dispute`, { state: 'dismissed', reason })
  await first.post(`/support/transactions/${withdrawal.id}/recheck`, { reason })
  expect([await queue('suspense'), await awa.balance()]).toEqual([[], 8000])
  expect(await auditBooks(server.db)).toMatchObject({
    isClean: true,
    accounts: { suspense: 0, adjustments: -3000 },
  })
})

test('money in suspense reaches the member who is owed it, once', async () => {
  const { awa, withdrawal } = await stuckWithdrawal()
  await approve(await propose(withdrawal, 'complete'))
  await awa.settle(withdrawal, 'FAILED')
  await server.advance(300)
  expect((await caseOf(withdrawal)).actions).toEqual(['credit', 'adjust'])

  const proposal = await propose(withdrawal, 'credit')
  expect((await approve(proposal, first)).body.code).toBe('second_operator_needed')
  expect(await awa.balance()).toBe(5000)
  await Promise.all([approve(proposal), approve(proposal)])
  expect((await awa.get('/wallet')).body).toMatchObject({ balance: 8000, spentToday: 0 })
  expect((await awa.get('/notifications')).body.items[0].event).toBe('withdrawal.reversed')
  expect([await queue('suspense'), (await caseOf(withdrawal)).actions]).toEqual([[], []])
  expect((await auditBooks(server.db)).isClean).toBe(true)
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

test('a disputed send is found by its reference, reversed, and its dispute resolved', async () => {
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
  await issa.send(awa, 100)
  expect((await approve(proposal)).body.code).toBe('reversal_not_covered')
  await awa.send(issa, 100)
  expect((await approve(proposal)).status).toBe(204)

  expect([await awa.balance(), await issa.balance()]).toEqual([5000, 0])
  const { body: receipt } = await awa.get(`/transactions/${send.id}`)
  expect(receipt).toMatchObject({ status: 'reversed', disputeState: 'resolved' })
  expect((await propose(send, 'reverse')).body.code).toBe('action_unavailable')
  expect((await auditBooks(server.db)).isClean).toBe(true)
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
