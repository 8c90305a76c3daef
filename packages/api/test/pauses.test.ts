import { randomUUID } from 'node:crypto'
import { afterEach, expect, test, vi } from 'vitest'
import { addSampleOperators } from '../src/demo/operators'
import { auditBooks } from '../src/money/audit/audit'
import { addPause, liftPauses } from '../src/money/pauses/pauses'
import { pin, startServer } from './support'
import { signInOperator } from './support/operator'
import { payer } from './support/payer'

const server = await startServer()
await addSampleOperators(server.deps)
const support = await signInOperator(server.url, 'sample_first')
const setPause = (scope: string, isPaused: boolean) =>
  support.put(`/support/pauses/${scope}`, { isPaused, reason: 'Outage' })
const [topUps, withdrawals] = ['stand-in-mtn:collect', 'stand-in-mtn:payout']

afterEach(async () => {
  for (const scope of ['all', topUps, withdrawals]) await liftPauses(server.db, scope)
  expect((await auditBooks(server.db)).faults).toEqual([])
})

test('a pause holds one direction of one provider, and open apps hear of it', async () => {
  const awa = await payer(server, { outcome: 'PENDING' }, 5_000)
  const orange = await awa.link('+2250707000001', 'orange')
  const socket = await awa.listen()
  const heard = () => socket.ofType('pauses.changed').map(({ pauses }) => pauses)
  const { body: earlier } = await awa.topUp(700)
  await server.advance(0)
  await Promise.all([setPause(topUps, true), setPause(topUps, true)])

  const { body: shown } = await awa.get('/pauses')
  expect(shown).toMatchObject({
    isAllPaused: false,
    transfers: [{ kind: 'mtn', countries: ['BJ', 'CI'], direction: 'collect' }],
  })
  await expect.poll(heard).toEqual([shown])
  expect((await awa.topUp(500)).body).toMatchObject({
    code: 'top_ups_paused',
    message: expect.stringContaining('MTN MoMo'),
  })
  expect((await awa.topUp(500, { methodId: orange.id })).status).toBe(201)
  expect((await awa.withdraw(500)).status).toBe(201)
  expect((await awa.settle(earlier, 'SUCCESSFUL')).body.status).toBe('completed')

  await setPause(topUps, false)
  await expect
    .poll(() => heard()[1])
    .toEqual({ ...shown, version: shown.version + 1, transfers: [] })
  expect((await awa.topUp(500)).status).toBe(201)
  const { items } = (await support.get('/support/log?limit=2')).body
  expect(items).toMatchObject([
    { action: 'money.reopened' },
    { action: 'money.paused', reason: `${topUps}: Outage` },
  ])
  expect((await setPause('stand-in-mtn', true)).status).toBe(404)
})

test('a pause of all money stops whatever a member starts, and loses no key', async () => {
  const awa = await payer(server, { outcome: 'PENDING' }, 5_000)
  const issa = await server.member({ balance: 1_000 })
  await awa.put(`/users/${issa.id}/follow`)
  await issa.put(`/users/${awa.id}/follow`)
  const { body: request } = await issa.pay('/requests', { payerId: awa.id, amount: 100 })
  const [usedKey, refusedKey] = [randomUUID(), randomUUID()]
  const { body: send } = await awa.send(issa, 100, {}, usedKey)
  const { body: withdrawal } = await awa.withdraw(900)
  await server.advance(0)
  await setPause('all', true)

  const refusals = await Promise.all([
    awa.send(issa, 200, {}, refusedKey),
    awa.topUp(200),
    awa.withdraw(200),
    awa.pay(`/requests/${request.id}/pay`, { pin }),
    issa.pay(`/transactions/${send.pairId}/send-back`, { pin }),
  ])
  expect(refusals.map(({ status, body }) => [status, body.code])).toEqual(
    Array(5).fill([422, 'money_paused']),
  )
  expect((await awa.get('/pauses')).body.isAllPaused).toBe(true)
  expect((await awa.send(issa, 100, {}, usedKey)).body.id).toBe(send.id)
  expect((await awa.settle(withdrawal, 'FAILED')).body.status).toBe('reversed')
  expect(await awa.balance()).toBe(4_900)

  await setPause('all', false)
  expect((await awa.send(issa, 200, {}, refusedKey)).body.status).toBe('completed')
})

/** A withdrawal that is booked, and whose worker has not come for it yet. */
async function queuedWithdrawal() {
  const awa = await payer(server, { outcome: 'SUCCESSFUL' }, 5_000)
  await server.advance(0)
  const wake = vi.spyOn(server.api.app.transferWorkers.get('stand-in-mtn'), 'wake')
  wake.mockImplementation(() => undefined)
  const { body: withdrawal } = await awa.withdraw(2_000)
  wake.mockRestore()
  return async () => [(await awa.read(withdrawal)).status, await awa.balance()]
}

test('a withdrawal that has not left comes back when its provider is paused', async () => {
  const standing = await queuedWithdrawal()
  await setPause(withdrawals, true)
  await server.advance(0)
  expect(await standing()).toEqual(['reversed', 5_000])
})

test('and is neither sent nor returned while all money is paused', async () => {
  const standing = await queuedWithdrawal()
  await setPause('all', true)
  await setPause(withdrawals, true)
  await server.advance(3_600)
  expect(await standing()).toEqual(['processing', 3_000])
  await setPause(withdrawals, false)
  await setPause('all', false)
  await server.advance(300)
  expect(await standing()).toEqual(['completed', 3_000])
})

test('the owner’s pause needs only the database, is announced, and is not support’s to end', async () => {
  const awa = await server.member({ balance: 500 })
  const socket = await awa.listen()
  await addPause({ tx: server.db, now: server.deps.clock.now() }, 'all', 'owner')
  expect((await awa.send(await server.member(), 100)).body.code).toBe('money_paused')
  await server.advance(0)
  await expect.poll(() => socket.ofType('pauses.changed').at(-1)?.pauses.isAllPaused).toBe(true)
  expect((await setPause('all', false)).body.code).toBe('paused_by_owner')
})
