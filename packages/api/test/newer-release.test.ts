import { transactions } from '@snp/db'
import { expect, test } from 'vitest'
import { addSampleOperators } from '../src/demo/operators'
import { startServer } from './support'
import { signInOperator } from './support/operator'

const server = await startServer()

test('a transaction that a newer release stored is listed, read, reported and shown to support', async () => {
  const awa = await server.member({ balance: 1_000 })
  const [topUp] = await server.db.select().from(transactions)
  const madeUp = {
    id: crypto.randomUUID(),
    type: 'tontine',
    status: 'frozen',
    nextStep: { kind: 'dance' },
    failureReason: 'storm',
    timeline: [{ step: 'weighed', at: topUp.createdAt.toISOString() }],
  }
  await server.db.insert(transactions).values({ ...topUp, ...madeUp, methodKind: 'pigeon' })
  await addSampleOperators(server.deps)
  const operator = await signInOperator(server.url, 'sample_first')

  expect((await awa.get('/transactions')).body.items).toContainEqual(
    expect.objectContaining(madeUp),
  )
  const reported = await awa.post(`/transactions/${madeUp.id}/dispute`, { reason: 'other' })
  expect(reported.body).toMatchObject({ ...madeUp, disputeState: 'open' })
  expect((await operator.get('/support/queues/disputes')).body.items).toMatchObject([
    { type: 'tontine' },
  ])
  expect((await operator.get(`/support/transactions/${madeUp.id}`)).body.actions).toEqual([])
  expect(await awa.balance()).toBe(1_000)
})
