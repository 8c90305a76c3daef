import { dayOf } from '@snp/contract'
import { sql } from 'drizzle-orm'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { addSampleOperators } from '../src/demo/operators'
import { auditBooks } from '../src/money/audit/audit'
import { continueAudit } from '../src/money/audit/routine'
import { freezeMoney } from '../src/money/closing/freeze'
import { liftPauses } from '../src/money/pauses/pauses'
import { beginRestore, noticeRecovery } from '../src/ops/restore'
import { pin, startServer } from './support'
import { newDevice } from './support/devices'
import { supportDesk } from './support/operator'
import { payer } from './support/payer'

const server = await startServer()
const { db, deps } = server
await addSampleOperators(deps)
const desk = supportDesk(server)
const providerId = 'stand-in-mtn'
const today = () => dayOf(deps.clock.now())
const get = async (path, headers?) => (await desk.first()).get(`/support/${path}`, headers)
const post = async (path, body?) => (await desk.first()).post(`/support/${path}`, body)

beforeEach(() => server.startNewDay())
afterEach(async () => {
  expect((await auditBooks(db)).faults).toEqual([])
  expect((await continueAudit(db, deps.clock.now())).faults).toEqual([])
})

const propose = (kind, amount, reference, member?) =>
  post('bookings', {
    providerId,
    kind,
    amount,
    reference,
    day: today(),
    memberId: member?.id,
    reason: 'On the statement',
  })
const book = async (...facts) => desk.approve((await propose(...facts)).body)

async function reconcile(lines, day = today()) {
  const body = {
    from: day,
    to: day,
    columns: { date: 'Date', reference: 'Id', amount: 'Amount' },
    lines: lines.map(([reference, amount, more], row) => ({
      row,
      day,
      reference,
      amount,
      isSigned: true,
      fee: 0,
      number: '',
      ...more,
    })),
  }
  const { differences } = (await post(`providers/${providerId}/reconciliation`, body)).body
  return Object.fromEntries(
    differences.map(({ reference, kind, there, here }) => [reference, [kind, there, here]]),
  )
}

async function finish(member, order, outcome = 'SUCCESSFUL') {
  const { body } = await order
  await server.advance(1)
  await member.settle(body, outcome)
  await server.advance(1)
  return member.read(body)
}

test('a day’s report opens where the last one closed, and never changes afterwards', async () => {
  const awa = await payer(server, { outcome: 'PENDING' })
  const monday = today()
  await book('funding', 100_000, 'F1')
  await finish(awa, awa.topUp(20_000))
  await awa.send(await server.member(), 1_000)
  await continueAudit(db, deps.clock.now())
  await finish(awa, awa.withdraw(2_000))
  await finish(awa, awa.withdraw(700), 'FAILED')
  await book('fee', 150, 'FEE1')
  const [leaving, coming] = [await awa.withdraw(3_000), await awa.topUp(400)]
  server.startNewDay()
  const first = (await get(`days/${monday}`)).body
  expect(first).toMatchObject({ isOver: true, pendingTopUps: { closing: 400 } })
  expect(Object.fromEntries(first.accounts.map(({ id, closing }) => [id, closing]))).toEqual({
    wallets: 15_000,
    held: 0,
    underWay: 3_000,
    suspense: 0,
    owner: 99_850,
  })
  const flows = { topUps: 20_000, withdrawals: -2_000, fees: -150, funding: 100_000, sweeps: 0 }
  expect(first.operators).toEqual([{ id: providerId, opening: 0, flows, closing: 117_850 }])

  await finish(awa, leaving)
  await finish(awa, coming)
  await book('sweep', 50_000, 'S1')
  await continueAudit(db, deps.clock.now())
  expect((await get(`days/${monday}`)).body).toEqual(first)
  expect((await get(`days/${today()}`)).body.operators).toMatchObject([
    {
      opening: 117_850,
      flows: { topUps: 400, withdrawals: -3_000, sweeps: -50_000 },
      closing: 65_250,
    },
  ])
  const csv = String((await get(`days/${monday}/csv`, { 'accept-language': 'fr' })).bytes)
  expect(csv).toContain(`${monday};Dû aux membres;Clôture;15000\r\n`)
  expect(csv).toContain(`${monday};${providerId};Retraits;-2000\r\n`)
})

test('a statement is matched by either reference, and bookings explain what is left', async () => {
  const awa = await payer(server, { outcome: 'PENDING' })
  const [a, b] = [await finish(awa, awa.topUp(10_000)), await finish(awa, awa.topUp(5_000))]
  const [c, failed] = [
    await finish(awa, awa.withdraw(2_000)),
    await finish(awa, awa.withdraw(900), 'FAILED'),
  ]
  const ours = (await get(`transactions/${a.id}`)).body.transfer.reference
  const lines = [
    [ours, 10_000, { fee: 100 }],
    [b.providerRef, 4_950],
    ['00777', 75_000],
  ]
  expect(await reconcile([...lines, [failed.providerRef, -900]])).toEqual({
    [b.providerRef]: ['different', 4_950, 5_000],
    [failed.providerRef]: ['different', -900, 0],
    [c.providerRef]: ['only_here', 0, -2_000],
    '00777': ['only_there', 75_000, 0],
    [`FEES-${today()}`]: ['only_there', -100, 0],
  })
  await book('fee', 50, b.providerRef)
  await book('fee', 100, `FEES-${today()}`)
  await book('top_up', 75_000, '777', awa)
  const paid = [c.providerRef, -2_000]
  expect(await reconcile([...lines, paid])).toEqual({})
  expect(
    await reconcile([...lines, [c.providerRef.toLowerCase(), 2_000, { isSigned: false }]]),
  ).toEqual({})
  expect(await reconcile([...lines, paid, paid])).toEqual({
    [c.providerRef]: ['different', -4_000, -2_000],
  })

  // The operator's midnight is not ours: once the next statement has it, this day does not miss it.
  const day = today()
  server.startNewDay()
  expect(await reconcile([paid])).toEqual({})
  expect(await reconcile(lines, day)).toEqual({})
})

test('a missing top-up takes two operators, and is credited once', async () => {
  const awa = await payer(server, { outcome: 'PENDING' })
  const [proposal, repeat] = await Promise.all(
    [1, 2].map(() => propose('top_up', 75_000, 'T1', awa)),
  )
  expect(repeat.body.id).toBe(proposal.body.id)
  expect((await propose('top_up', 7_500, 'T1', awa)).body.code).toBe('proposal_pending')
  expect((await post(`proposals/${proposal.body.id}/approval`)).body.code).toBe(
    'second_operator_needed',
  )
  expect([await awa.balance(), (await get('overview')).body.waiting.bookings]).toEqual([0, 1])
  await Promise.all([1, 2, 3].map(() => desk.approve(proposal.body)))
  expect(await awa.balance()).toBe(75_000)
  expect((await propose('top_up', 75_000, 't1', await server.member())).body.code).toBe(
    'already_booked',
  )

  const order = await awa.topUp(600)
  expect((await propose('top_up', 600, 'T2', awa)).body.code).toBe('transfer_under_way')
  const { providerRef } = await finish(awa, order)
  expect((await propose('top_up', 600, providerRef, awa)).body.code).toBe('already_booked')
})

test('what a wallet cannot cover of a missing payout goes to suspense, until it is settled', async () => {
  const [awa, kofi] = await Promise.all(
    [1_200_000, 50_000].map((balance) => server.member({ balance })),
  )
  for (const reference of ['W1', 'W2', 'W3']) await book('withdrawal', 500_000, reference, awa)
  expect((await awa.get('/wallet')).body).toMatchObject({ balance: 0, owed: 0 })
  expect((await awa.get('/transactions')).body.items[0]).toMatchObject({
    amount: 200_000,
    note: expect.stringContaining('by support for 500,000 XOF'),
  })
  await kofi.send(awa, 50_000)
  expect(await awa.balance()).toBe(50_000)
  const open = async () => (await get('bookings?list=open')).body.items
  expect(await open()).toMatchObject([{ reference: 'W3', suspense: -300_000 }])

  expect((await propose('settlement', 300_001, 'W3')).body.code).toBe('not_in_suspense')
  await book('settlement', 20_000, 'W3', awa)
  await book('settlement', 280_000, 'W3')
  expect([await awa.balance(), await open()]).toEqual([30_000, []])
  expect((await auditBooks(db)).accounts).toMatchObject({ suspense: 0, adjustments: -280_000 })
})

test('lost days can be reconciled one at a time, and a second restore starts the count again', async () => {
  const first = today()
  server.startNewDay()
  const freeze = () => freezeMoney(db, deps.clock.now(), new Date(first))
  const isAwaited = async () => (await get('books')).body.restore.unreconciled.includes(providerId)
  await reconcile([], first)
  await freeze()
  await reconcile([])
  expect(await isAwaited()).toBe(true)
  await reconcile([], first)
  expect(await isAwaited()).toBe(false)
  await reconcile([['LATE', 500]])
  expect(await isAwaited()).toBe(true)
  await reconcile([])
  await freeze()
  expect(await isAwaited()).toBe(true)
  await liftPauses(db, 'all')
})

test('the server’s log names the member behind an operator’s reference', async () => {
  const awa = await payer(server, { outcome: 'PENDING' }, 1_000)
  const info = vi.spyOn(deps.log, 'info').mockReturnValue()
  const { providerRef } = await finish(awa, awa.withdraw(500))
  const references = expect.arrayContaining([providerRef])
  expect(info).toHaveBeenCalledWith(
    { memberId: awa.id, type: 'withdrawal', providerId, references },
    'transfer',
  )
  info.mockRestore()
})

test('a suspension is in the server’s log, which a restore does not undo', async () => {
  const { id } = await server.member()
  const warn = vi.spyOn(deps.log, 'warn').mockReturnValue()
  await (await desk.first()).put(`/support/members/${id}/status`, {
    status: 'suspended',
    reason: 'Fraud',
  })
  expect(warn).toHaveBeenCalledWith(
    { memberId: id, status: 'suspended' },
    'support changed the status of a member',
  )
  warn.mockRestore()
  expect((await post('search', { text: id })).body.members).toMatchObject([{ id }])
})

test('a restored database trusts no session, sends no order again, and makes no debt', async () => {
  const [awa, kofi] = await Promise.all(
    [1, 2].map(() => payer(server, { outcome: 'PENDING' }, 8_000)),
  )
  const { body: returned } = await kofi.withdraw(8_000)
  await server.advance(1)
  await server.advance(16 * 60)
  await desk.approve(
    (await post(`transactions/${returned.id}/proposals`, { action: 'fail', reason: 'No trace' }))
      .body,
  )
  await kofi.send(awa, 5_000)
  const thief = await newDevice(server, kofi)
  await thief.post('/me/pin-reset/code')
  expect(
    (await thief.post('/me/pin-reset', { code: '123456', pin: '4826' })).body.heldUntil,
  ).toBeDefined()
  // A withdrawal that no worker takes before the dump.
  await db.rows(sql`alter table transfers alter leased_until set default '2999-01-01'`)
  const { body: unsent } = await awa.withdraw(500)
  await db.rows(sql`alter table transfers alter leased_until drop default`)

  await beginRestore(db)
  expect([await noticeRecovery(deps), await noticeRecovery(deps)]).toEqual([true, false])
  expect((await awa.get('/wallet')).body.details).toEqual({ reason: 'restored' })
  expect((await get('overview')).status).toBe(401)
  const credentials = { name: 'sample_first', password: 'play-money', code: '123456' }
  expect((await server.anonymous.post('/support/sign-in', credentials)).status).toBe(403)
  const again = await newDevice(server, kofi)
  expect((await again.get('/me/standing')).body.reset).toBeNull()
  expect((await again.pay('/sends', { recipientId: awa.id, amount: 100, pin })).body.code).toBe(
    'money_paused',
  )

  const provider = deps.providers.find(({ id }) => id === providerId)
  const { forMember } = provider
  const submit = vi.fn()
  vi.spyOn(provider, 'forMember').mockImplementation(async (id) => ({
    ...(await forMember(id)),
    submit,
  }))
  await liftPauses(db, 'all')
  await again.post(`/stand-in/transactions/${returned.id}`, { outcome: 'SUCCESSFUL' })
  await server.advance(60)
  const [job] = await db.rows(sql`select doubt from transfers where transaction_id = ${unsent.id}`)
  expect(job.doubt).not.toBeNull()
  expect(submit).not.toHaveBeenCalled()
  expect((await again.get('/wallet')).body).toMatchObject({ balance: 3_000, owed: 0 })
  expect((await auditBooks(db)).accounts.suspense).toBe(-8_000)
})
