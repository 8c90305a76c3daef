import { buildServer } from '@snp/api'
import { addSampleOperators } from '@snp/api/demo'
import { createClient, pin } from '@snp/api/testing'
import { signInOperator } from '@snp/api/testing/operator'
import { expect, onTestFinished, test } from 'vitest'
import { startConformanceServer, topUp, withdrawal } from './support/conformance'

const { url, deps, simulators, advance, begin, customerOf } = await startConformanceServer()
await addSampleOperators(deps)
const support = await signInOperator(url, 'sample_first')
const mtn = simulators['mtn-ci']
const minute = 60

async function channelOf(scope: string) {
  const { channels } = (await support.get('/support/providers')).body
  return channels.find((channel) => channel.scope === scope)
}
const causesOf = async (scope: string) => (await channelOf(scope)).pauses.map(({ cause }) => cause)
const order = (member, { path }) =>
  member.pay(path, { methodId: member.method.id, amount: 3_000, pin })

test('an MTN that is down is paused after one top-up, and reopens once it answers', async () => {
  const [first, second] = [await customerOf('mtn-ci'), await customerOf('mtn-ci')]
  const socket = await second.listen()
  await advance()
  mtn.outage = 'http-500'
  await order(first, topUp)
  await advance()
  await expect
    .poll(() => socket.ofType('pauses.changed').at(-1)?.pauses.transfers)
    .toContainEqual({ kind: 'mtn', countries: ['CI'], direction: 'collect' })
  expect((await order(second, topUp)).body.code).toBe('top_ups_paused')
  expect((await channelOf('mtn-ci:collect')).lastFailure.cause).toContain('HTTP 500')
  expect(await causesOf('mtn-bj:collect')).toEqual([])

  await advance(6 * minute)
  expect(await causesOf('mtn-ci:collect')).toEqual(['failing'])
  mtn.outage = undefined
  await advance(minute)
  expect((await order(second, topUp)).status).toBe(201)
})

test('an outage is noticed with no member’s order, and its end lifts no pause by hand', async () => {
  const scope = 'mtn-ci:payout'
  mtn.outage = 'hang-up'
  await advance(5 * minute)
  await support.put(`/support/pauses/${scope}`, { isPaused: true, reason: 'Until MTN explains' })
  expect(await causesOf(scope)).toEqual(['failing', 'support'])
  mtn.outage = undefined
  await advance(3 * minute)
  expect(await causesOf(scope)).toEqual(['support'])
})

test('an operator that takes orders but gives no status is paused until it does', async () => {
  const { end, standing } = await begin('orange-bf', withdrawal)
  simulators['orange-bf'].statusMishap = 'http-500'
  await end('succeeded', minute)
  expect(await causesOf('orange-bf:payout')).toEqual(['failing'])
  simulators['orange-bf'].statusMishap = undefined
  await advance(3 * minute)
  expect([await causesOf('orange-bf:payout'), await standing()]).toEqual([[], withdrawal.done])
})

test('three members’ failures in a row pause a provider, and one member’s do not', async () => {
  const [moov, scope] = [simulators['moov-bf'], 'moov-bf:payout']
  moov.firstOutcome = 'declined'
  const stubborn = await customerOf('moov-bf')
  for (let tries = 0; tries < 3; tries++) await order(stubborn, withdrawal).then(() => advance())
  await begin('moov-bf', withdrawal)
  expect(await channelOf(scope)).toMatchObject({ pauses: [], failuresInARow: 2 })
  moov.firstOutcome = 'succeeded'
  await begin('moov-bf', withdrawal)
  expect((await channelOf(scope)).failuresInARow).toBe(0)

  moov.firstOutcome = 'declined'
  for (let members = 0; members < 3; members++) await begin('moov-bf', withdrawal)
  expect([await causesOf(scope), await causesOf('moov-bf:collect')]).toEqual([['failing'], []])
})

test('members who decline their prompts pause nothing', async () => {
  simulators['moov-bj'].firstOutcome = 'declined'
  for (let members = 0; members < 3; members++) await begin('moov-bj', topUp)
  expect(await channelOf('moov-bj:collect')).toMatchObject({ pauses: [], failuresInARow: 0 })
})

test.each([
  ['mtn-ci', 'NOT_ENOUGH_FUNDS'],
  ['orange-sn', 'code 2021 Balance insufficient for payer'],
  ['moov-bj', 'status 10'],
])('a dry float at %s shows with its real reason, until it is funded', async (id, cause) => {
  const scope = `${id}:payout`
  simulators[id].float = 1_200
  const { member, read, standing } = await begin(id, withdrawal)
  await advance(10)
  expect(await standing()).toEqual(withdrawal.undone)
  const transaction = await read()
  expect(transaction.failureReason).toBe('provider_error')
  expect(JSON.stringify(transaction)).not.toContain(cause)
  const { transfer } = (await support.get(`/support/transactions/${transaction.id}`)).body
  expect(transfer.failureCause).toBe(cause)
  expect(await channelOf(scope)).toMatchObject({
    pauses: [{ cause: 'float' }],
    lastFailure: { cause, isFloat: true },
    balance: { amount: 1_200 },
  })
  expect((await order(member, withdrawal)).body.code).toBe('withdrawals_paused')

  simulators[id].float = 900_000
  await advance(minute)
  expect(await channelOf(scope)).toMatchObject({ pauses: [], balance: { amount: 900_000 } })
})

test('a PIN that Sonatel refuses is tried once, however many withdraw on however many nodes', async () => {
  const sonatel = simulators['orange-sn']
  const other = await buildServer({
    ...deps,
    providers: deps.providers.map((each) => ({ ...each })),
  })
  const otherUrl = await other.app.listen({ host: '127.0.0.1', port: 0 })
  onTestFinished(() => other.app.close())
  const members = await Promise.all(Array.from({ length: 6 }, () => customerOf('orange-sn')))
  const { pin: rightPin } = sonatel.controls
  sonatel.controls.pin = '9999'

  await Promise.all(
    members.map((member, index) =>
      order({ ...member, ...createClient(index % 2 ? otherUrl : url, member.token) }, withdrawal),
    ),
  )
  await Promise.all([advance(), other.scheduler.runDue()])
  await advance(60 * minute)
  expect(sonatel.controls.wrongPins).toBe(1)
  expect(await Promise.all(members.map((member) => member.balance()))).toEqual(
    Array(6).fill(10_000),
  )
  expect(await channelOf('orange-sn:payout')).toMatchObject({
    pauses: [{ cause: 'pin' }],
    lastFailure: { cause: 'code 2011 Invalid PIN code' },
  })

  Object.assign(sonatel, { firstOutcome: 'succeeded' }).controls.pin = rightPin
  await support.put('/support/pauses/orange-sn:payout', {
    isPaused: false,
    reason: 'PIN corrected',
  })
  await Promise.all(members.map((member) => order(member, withdrawal)))
  await advance()
  expect(await Promise.all(members.map((member) => member.balance()))).toEqual(Array(6).fill(7_000))
})
