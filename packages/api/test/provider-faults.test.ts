import { transactions, transfers, users } from '@snp/db'
import { and, eq, inArray } from 'drizzle-orm'
import fc from 'fast-check'
import { afterAll, describe, expect, test } from 'vitest'
import { grantPlayMoney } from '../src/demo/members'
import { auditBooks } from '../src/money/audit/audit'
import { giveBack, writeOff } from '../src/money/ledger/debts'
import { readTransactionRow } from '../src/money/ledger/read'
import { writeBooks } from '../src/money/ledger/write'
import { readTransfer } from '../src/money/transfers/read'
import { settle } from '../src/money/transfers/settle'
import { askForStatus } from '../src/money/transfers/step'
import { isStuck, recheckTransfer, settleByHand } from '../src/money/transfers/support'
import { pin, randomPhone, startServer } from './support'
import { payer } from './support/payer'

const day = 86_400
const silence = { state: 'unknown', cause: 'timeout' }

/** By number: what the operator answers, and the calls that it got. */
const accounts = new Map()

function scripted(kind) {
  const call = (name) => async (order) => {
    const account = accounts.get(order.account)
    account.calls.push(name)
    return account[name] ?? account.answer
  }
  return {
    id: kind,
    kind,
    countries: ['CI'],
    nextStep: 'approve',
    canPayOut: true,
    refusesRepeats: kind === 'moov',
    lookUpHolder: async () => ({ state: 'found', name: 'Test Holder' }),
    submit: call('submit'),
    check: call('check'),
    readCallback: ({ body }) => body?.id ?? /<id>(.+)<\/id>/.exec(body)?.[1] ?? null,
  }
}

let now = Date.UTC(2030, 0, 1)
const clock = { now: () => new Date(now), advance: (seconds) => (now += seconds * 1000) }
const server = await startServer({ clock, providers: ['mtn', 'orange', 'moov'].map(scripted) })
afterAll(async () => expect((await auditBooks(server.db)).faults).toEqual([]))

/** A transfer of 3,000 whose first call has been answered. */
async function started(act, answer, balance = 8_000) {
  const member = await payer(server, {}, balance)
  const account = { answer, calls: [] }
  accounts.set(member.phone, account)
  const { body } = await member[act](3_000)
  await server.advance(0)
  return {
    member,
    account,
    id: body.id,
    reference: (await readTransfer(server.db, body.id)).job.reference,
    status: async () => (await member.read(body)).status,
    byHand: (outcome) =>
      writeBooks(server.deps, [member.id], (books) => settleByHand(books, body.id, outcome)),
    remedy: (remedy) =>
      writeBooks(server.deps, [member.id], (books) =>
        settle(books, body.id, { from: 'suspense', remedy }),
      ),
    job: async () => (await readTransfer(server.db, body.id)).job,
  }
}

test('a top-up is polled every 10 s for 5 minutes, every 5 minutes for a day, then daily for 30', async () => {
  const { account, status } = await started('topUp', { state: 'pending' })
  const checksAfter = async (seconds, times = 1) => {
    const before = account.calls.length
    for (let turn = 0; turn < times; turn++) await server.advance(seconds)
    return account.calls.length - before
  }
  expect([await checksAfter(9), await checksAfter(1), await checksAfter(10, 29)]).toEqual([
    0, 1, 29,
  ])
  expect([await checksAfter(299), await checksAfter(1), await checksAfter(day - 601)]).toEqual([
    0, 1, 1,
  ])
  expect(await status()).toBe('pending')
  expect([await checksAfter(1), await status()]).toEqual([1, 'failed'])
  expect([await checksAfter(day - 1), await checksAfter(1), await checksAfter(day, 32)]).toEqual([
    0, 1, 29,
  ])
})

test('a payout that times out stays processing, shows as stuck, and is never sent twice', async () => {
  const { member, account, status, job, id } = await started('withdraw', silence)
  await server.advance(899)
  const countStuck = () =>
    server.db.$count(transactions, and(eq(transactions.id, id), isStuck(clock.now())))
  expect(await countStuck()).toBe(0)
  await server.advance(2 * day)
  expect([await countStuck(), (await job()).doubt]).toEqual([1, 'timeout'])
  expect([await status(), await member.balance()]).toEqual(['processing', 5_000])

  account.answer = { state: 'succeeded' }
  expect(await recheckTransfer(server.deps, id)).toMatchObject({ status: 'completed' })
  expect(account.calls.filter((call) => call === 'submit')).toHaveLength(1)
})

test('a payout that the operator never received waits while its member is suspended', async () => {
  const member = await server.member({ balance: 8_000 })
  const msisdn = randomPhone().replace('+22505', '+22501')
  const account = { answer: silence, calls: [] }
  accounts.set(msisdn, account)
  const { id: methodId } = await member.link(msisdn, 'moov')
  const { body } = await member.pay('/withdrawals', { methodId, amount: 3_000, pin })
  await server.advance(0)
  const setStatus = (status) =>
    server.db.update(users).set({ status }).where(eq(users.id, member.id))
  await setStatus('suspended')
  account.submit = { state: 'succeeded' }
  for (const seconds of [11, 11, 600]) await server.advance(seconds)
  expect(account.calls).toEqual(['submit', 'check', 'check', 'check'])

  await setStatus('active')
  await server.advance(600)
  expect((await member.get(`/transactions/${body.id}`)).body.status).toBe('completed')
})

test('a payout is repeated where that is safe, and a refused repeat refunds nothing', async () => {
  const member = await payer(server, {}, 8_000)
  const moov = await member.link(randomPhone().replace('+22505', '+22501'), 'moov')
  const account = { answer: silence, calls: [] }
  accounts.set(moov.msisdn, account)
  const { body } = await member.withdraw(3_000, { methodId: moov.id })
  await server.advance(0)
  account.submit = { state: 'failed', reason: 'provider_error' }
  await server.advance(10)
  expect(account.calls).toEqual(['submit', 'check', 'submit'])
  expect(await member.read(body)).toMatchObject({ status: 'processing' })

  account.answer = { state: 'succeeded' }
  await server.advance(10)
  expect(await member.wallet()).toMatchObject({ balance: 5_000, spentToday: 3_000 })
})

test.each([{ amount: 2_999 }, { currency: 'EUR' }, { reference: 'another' }])(
  'a success about %o books nothing',
  async (echo) => {
    const { member, status } = await started('topUp', { state: 'succeeded', echo })
    expect([await status(), await member.balance()]).toEqual(['pending', 8_000])
  },
)

describe('a callback', () => {
  const post = (body, type, method = 'POST', providerId = 'mtn') =>
    fetch(`${server.url}/callbacks/${providerId}`, {
      method,
      body,
      headers: { 'content-type': type },
    })

  test.each([
    ['PUT', 'application/json', (id) => JSON.stringify({ id })],
    ['POST', 'application/x-www-form-urlencoded', (id) => `id=${id}`],
    ['POST', 'text/xml; charset=utf-8', (id) => `<done><id>${id}</id></done>`],
    ['POST', 'application/json', () => JSON.stringify({ id: 'token-7' })],
  ])('by %s in %s, with no status, has the provider asked', async (method, type, bodyOf) => {
    const callbackAlias = bodyOf('').includes('token-7') ? 'token-7' : undefined
    const { member, account, reference } = await started('topUp', {
      state: 'pending',
      callbackAlias,
    })
    account.answer = { state: 'succeeded' }
    expect((await post(bodyOf(reference), type, method)).status).toBe(200)
    await expect.poll(member.balance).toBe(11_000)
  })

  test('is not believed, and one from another provider is ignored', async () => {
    const { account, reference, status } = await started('topUp', { state: 'pending' })
    const claim = JSON.stringify({ id: reference, status: 'SUCCESSFUL' })
    await post(claim, 'application/json', 'POST', 'orange')
    await server.advance(0)
    expect(account.calls).toEqual(['submit'])
    await post(claim, 'application/json')
    await server.advance(0)
    expect([account.calls, await status()]).toEqual([['submit', 'check'], 'pending'])
    expect((await post(claim, 'application/json', 'POST', 'nobody')).status).toBe(404)
    expect((await post('x'.repeat(70_000), 'text/xml')).status).toBe(413)
  })

  test('that comes while a slow check is under way is not lost', async () => {
    const { member, account, reference } = await started('topUp', { state: 'pending' })
    const claim = () => post(JSON.stringify({ id: reference }), 'application/json')
    let answerSlowly: (report: unknown) => void
    account.answer = new Promise((resolve) => {
      answerSlowly = resolve
    })
    await claim()
    await expect.poll(() => account.calls).toHaveLength(2)
    account.answer = { state: 'succeeded' }
    await claim()
    answerSlowly({ state: 'pending' })
    await expect.poll(member.balance).toBe(11_000)
  })
})

test('a provider that stalls holds no lock, and holds up no other provider', async () => {
  const member = await payer(server, {}, 50_000)
  const orange = await member.link(randomPhone().replace('+22505', '+22507'), 'orange')
  let wakeUp: (report: unknown) => void
  const stalled = {
    calls: [],
    answer: new Promise((resolve) => {
      wakeUp = resolve
    }),
  }
  accounts
    .set(member.phone, stalled)
    .set(orange.msisdn, { calls: [], answer: { state: 'succeeded' } })
  for (let count = 0; count < 70; count++) await member.withdraw(100)
  await expect.poll(() => stalled.calls).toHaveLength(64)

  await member.topUp(7_000, { methodId: orange.id })
  await expect.poll(member.balance).toBe(50_000)
  wakeUp({ state: 'succeeded' })
  await expect.poll(async () => (await member.wallet()).spentToday).toBe(7_000)
})

test('polls that stall hold up no new transfer at the same provider', async () => {
  const member = await payer(server, {}, 50_000)
  const newcomer = await payer(server)
  const account = { calls: [], answer: { state: 'pending' } }
  accounts.set(member.phone, account)
  for (let count = 0; count < 70; count++) await member.withdraw(100)
  await server.advance(0)
  let wakeUp: (report: unknown) => void
  account.check = new Promise((resolve) => {
    wakeUp = resolve
  })
  const polled = server.advance(10)
  await expect.poll(() => account.calls).toContain('check')

  accounts.set(newcomer.phone, { calls: [], answer: { state: 'succeeded' } })
  await newcomer.topUp(7_000)
  await expect.poll(newcomer.balance).toBe(7_000)
  wakeUp({ state: 'succeeded' })
  await polled
  expect((await member.wallet()).spentToday).toBe(7_000)
})

test('a provider that has left the settings has its top-ups expire, and is asked on its return', async () => {
  const [topUp, withdrawal] = [await started('topUp', silence), await started('withdraw', silence)]
  const statuses = async () => [await topUp.status(), await withdrawal.status()]
  const fileUnder = (providerId) =>
    server.db
      .update(transfers)
      .set({ providerId })
      .where(inArray(transfers.transactionId, [topUp.id, withdrawal.id]))
  await fileUnder('removed')
  await server.advance(day - 300)
  expect(await statuses()).toEqual(['pending', 'processing'])
  await server.advance(300)
  expect(await statuses()).toEqual(['failed', 'processing'])
  expect([topUp.account.calls, withdrawal.account.calls]).toEqual([['submit'], ['submit']])

  await fileUnder('mtn')
  for (const { account } of [topUp, withdrawal]) account.answer = { state: 'succeeded' }
  await server.advance(day)
  expect(await statuses()).toEqual(['completed', 'completed'])
})

describe('the provider’s last word', () => {
  test.each([
    ['topUp', 'completed', 'failed', 8_000],
    ['topUp', 'failed', 'succeeded', 11_000],
    ['withdraw', 'completed', 'failed', 8_000],
    ['withdraw', 'failed', 'succeeded', 5_000],
    ['withdraw', 'completed', 'succeeded', 5_000],
  ])('wins after a %s is %s by hand and it says %s', async (act, outcome, state, balance) => {
    const { member, account, byHand, job, id } = await started(act, silence)
    await byHand(outcome)
    await expect(byHand(outcome)).rejects.toMatchObject({ refusal: 'already_settled' })
    account.answer = { state, reason: 'declined' }
    await server.advance(0)
    expect(await member.balance()).toBe(balance)
    await recheckTransfer(server.deps, id)
    expect([await member.balance(), (await job()).suspense]).toEqual([balance, 0])
  })

  test('is asked for before an approval without the order being sent again', async () => {
    const member = await payer(server, {}, 8_000)
    const moov = await member.link(randomPhone().replace('+22505', '+22501'), 'moov')
    const account = { answer: silence, calls: [] }
    accounts.set(moov.msisdn, account)
    const { body } = await member.withdraw(3_000, { methodId: moov.id })
    await server.advance(0)
    await askForStatus(server.deps, body.id)
    expect(account.calls).toEqual(['submit', 'check'])
  })

  test('leaves a member with what it says, in any order of answers, spending and pardons', async () => {
    const shop = await server.member()
    const stories = fc.tuple(
      fc.constantFrom('topUp', 'withdraw'),
      fc.constantFrom('completed', 'failed'),
      fc.array(fc.constantFrom('succeeded', 'failed', 'spend', 'earn', 'writeOff', 'giveBack'), {
        minLength: 4,
      }),
    )
    const property = fc.asyncProperty(stories, async ([act, outcome, steps]) => {
      const { member, account, byHand, job, id } = await started(act, silence)
      await byHand(outcome)
      let [rest, verdict] = [8_000, null]

      for (const step of steps) {
        const [balance, { debt }] = [await member.balance(), await member.read({ id })]
        if (step === 'succeeded' || step === 'failed') {
          account.answer = { state: step, reason: 'declined' }
          await recheckTransfer(server.deps, id)
          if (verdict !== 'succeeded') verdict = step
        } else if (step === 'spend' && balance > 1_000) {
          await member.send(shop, balance - 900)
          rest -= balance - 900
        } else if (step === 'earn') {
          await grantPlayMoney(server.deps, member.id, 700)
          rest += 700
        } else if (debt && step !== 'spend') {
          await writeBooks(server.deps, [member.id], async (books) =>
            ({ writeOff, giveBack })[step](books, await readTransactionRow(books.tx, id)),
          )
        }
        const hasMoved = verdict ? verdict === 'succeeded' : outcome === 'completed'
        const pardoned = (await member.read({ id })).debt?.writtenOff ?? 0
        const worth = rest + (act === 'topUp' ? 3_000 : -3_000) * Number(hasMoved) + pardoned
        expect(await member.wallet()).toMatchObject({
          balance: Math.max(worth, 0),
          owed: Math.max(-worth, 0),
        })
        expect((await job()).suspense).toBe(0)
      }
    })
    await fc.assert(property, {
      seed: 1,
      numRuns: 20,
      examples: [
        [['topUp', 'completed', ['spend', 'failed', 'earn', 'writeOff', 'succeeded']]],
        [['topUp', 'completed', ['spend', 'failed', 'giveBack', 'succeeded']]],
        [['withdraw', 'completed', ['failed', 'spend', 'succeeded', 'earn', 'giveBack']]],
      ],
    })
  })

  test('goes to suspense when its wallet is gone', async () => {
    const { member, account, remedy, id } = await started('topUp', silence, 0)
    await server.advance(day)
    await server.db.update(users).set({ status: 'deleted' }).where(eq(users.id, member.id))
    account.answer = { state: 'succeeded' }
    await server.advance(day)
    expect(await readTransfer(server.db, id)).toMatchObject({
      job: { suspense: 3_000 },
      transaction: { status: 'failed' },
    })
    await expect(remedy('credit')).rejects.toMatchObject({ refusal: 'action_unavailable' })
  })
})
