import { once } from 'node:events'
import { pin } from '@snp/api/testing'
import { holder } from '@snp/providers/testing'
import { describe, expect, test } from 'vitest'
import { freshNumber, startConformanceServer, topUp, withdrawal } from './support/conformance'

const server = await startConformanceServer()
const { simulators, advance, begin, customerOf } = server

const mtn = {
  paysOut: true,
  hasNames: true,
  callsBack: true,
  echoesAmount: true,
  repeats: true,
  tellsExpiry: true,
}
const moov = { paysOut: true, hasNames: true }
const adapters = Object.entries({
  'mtn-ci': mtn,
  'mtn-bj': mtn,
  'orange-ci': { hasPage: true, callsBack: true, tellsExpiry: true },
  'orange-bf': { paysOut: true, callsBack: true, echoesAmount: true, tellsExpiry: true },
  'orange-sn': {
    paysOut: true,
    hasNames: true,
    hasPage: true,
    callsBack: true,
    echoesAmount: true,
  },
  'moov-bj': moov,
  'moov-bf': moov,
  'moov-ml': moov,
})

describe.each(adapters)('%s', (id, traits) => {
  const simulator = simulators[id]
  const [kind] = id.split('-')
  const when = (condition) => (condition ? test : () => undefined)

  test('links a number under its holder’s name, where the operator gives one', async () => {
    const { method } = await customerOf(id)
    expect(method).toMatchObject({
      holderName: traits.hasNames ? `${holder.firstName} ${holder.lastName}` : 'Typed Name',
      isVerified: Boolean(traits.hasNames),
      canPayOut: Boolean(traits.paysOut),
    })
  })

  when(traits.hasNames)('refuses a number that has no account', async () => {
    const member = await customerOf(id)
    const { body } = await member.post('/methods/lookup', { kind, msisdn: freshNumber(id, '00') })
    expect(body.code).toBe('holder_not_found')
  })

  when(!traits.paysOut)('refuses a withdrawal, and debits nothing', async () => {
    const member = await customerOf(id)
    const { status } = await member.pay('/withdrawals', {
      methodId: member.method.id,
      amount: 3_000,
      pin,
    })
    expect([status, await member.balance()]).toEqual([422, 10_000])
  })

  describe.each(traits.paysOut ? [topUp, withdrawal] : [topUp])('$name', (flow) => {
    const { open, done, undone } = flow
    const isTopUp = flow === topUp
    const hasPage = traits.hasPage && isTopUp

    test('succeeds by polling when no callback comes', async () => {
      const { member, read, payments, standing, end } = await begin(id, flow)
      await advance(10)
      expect(await standing()).toEqual(open)
      const [payment] = payments()
      expect(payment).toMatchObject({ amount: 3_000, direction: isTopUp ? 'collect' : 'payout' })
      if (hasPage)
        expect((await read()).nextStep.url).toBe(`https://orange.invalid/pay/${payment.id}`)
      else expect(member.msisdn.slice(-8)).toBe(payment.msisdn.slice(-8))
      await end('succeeded')
      expect(await standing()).toEqual(done)
      expect((await read()).providerRef).toBe(payment.id)
    })

    test('succeeds at once', async () => {
      simulator.firstOutcome = 'succeeded'
      const { standing } = await begin(id, flow)
      await advance(10)
      expect(await standing()).toEqual(done)
    })

    test('is declined', async () => {
      simulator.firstOutcome = 'declined'
      const { read, standing } = await begin(id, flow)
      await advance(10)
      expect(await standing()).toEqual(undone)
      const isUnexplained = ['moov-bf', 'moov-ml', 'orange-bf'].includes(id) && !isTopUp
      expect((await read()).failureReason).toBe(isUnexplained ? 'provider_error' : 'declined')
    })

    when(isTopUp)('expires', async () => {
      const { read, standing, end } = await begin(id, flow)
      await end('expired')
      expect(await standing()).toEqual(undone)
      expect((await read()).failureReason).toBe(traits.tellsExpiry ? 'expired' : 'declined')
    })

    test.each(['silence', 'hang-up', 'http-500', 'html-page'])(
      'is accepted, then answered with %s: it is never made twice',
      async (mishap) => {
        simulator.nextMishap = { kind: mishap, isAccepted: true }
        const { read, payments, standing, end } = await begin(id, flow)
        // A page that nobody was shown cannot be paid.
        expect(await standing()).toEqual(hasPage ? undone : open)
        await advance(10)
        await end(hasPage ? 'expired' : 'succeeded')
        const isUntraceable = id === 'moov-bj' && !isTopUp
        expect(await standing()).toEqual(hasPage ? undone : isUntraceable ? open : done)
        expect((await read()).nextStep?.url).toBeUndefined()
        expect(payments()).toHaveLength(1)
      },
    )

    when(!hasPage)(
      'meets a 500 before it is accepted: sent again only where repeats are refused',
      async () => {
        simulator.firstOutcome = 'succeeded'
        simulator.nextMishap = { kind: 'http-500', isAccepted: false }
        const { payments, standing } = await begin(id, flow)
        await advance(10)
        await advance(10)
        expect(await standing()).toEqual(traits.repeats ? done : open)
        expect(payments()).toHaveLength(traits.repeats ? 1 : 0)
      },
    )

    test('waits out a status service that is down, and its repeats pay nothing twice', async () => {
      if (traits.repeats) simulator.nextMishap = { kind: 'hang-up', isAccepted: true }
      const ordersBefore = simulator.counts.order
      const { payments, standing, end } = await begin(id, flow)
      for (const mishap of ['http-500', 'html-page', 'hang-up']) {
        simulator.statusMishap = mishap
        await end('succeeded')
        expect(await standing()).toEqual(open)
      }
      simulator.statusMishap = undefined
      await advance(10)
      expect(await standing()).toEqual(done)
      // The silence that meets the first repeat pauses the operator, and so the other repeats.
      expect(simulator.counts.order - ordersBefore).toBe(traits.repeats ? 2 : 1)
      expect(payments()).toHaveLength(1)
    })

    when(kind !== 'moov')(
      'outlives its token, before the order and before the status',
      async () => {
        const member = await customerOf(id)
        const known = simulator.payments.length
        simulator.expireTokens()
        const read = await member.order(flow.path)
        await advance()
        expect(simulator.payments.slice(known)).toHaveLength(1)
        simulator.payments[known].outcome = 'succeeded'
        simulator.expireTokens()
        await advance(10)
        expect([(await read()).status, await member.balance()]).toEqual(done)
      },
    )

    // Sonatel's status of a payout, which is asked for by Sonatel's own id, names no amount.
    when(traits.echoesAmount && (id !== 'orange-sn' || isTopUp))(
      'is not booked on a reply with another amount',
      async () => {
        const { payments, standing, end } = await begin(id, flow)
        payments()[0].amount = 300
        await end('succeeded')
        expect(await standing()).toEqual(open)
      },
    )

    test('ignores a forged callback', async () => {
      const { payments, standing, end } = await begin(id, flow)
      for (const outcome of ['succeeded', 'declined']) {
        await simulator.callBack({ ...payments()[0], outcome }, `${server.url}/callbacks/${id}`)
        await advance()
        expect(await standing()).toEqual(open)
      }
      await end('succeeded')
      expect(await standing()).toEqual(done)
    })

    const callBack = (payment) =>
      simulator.callBack(payment, payment.callbackUrl ?? `${server.url}/callbacks/${id}`)

    when(traits.callsBack)('settles once on repeated callbacks, with no poll', async () => {
      const { payments, standing } = await begin(id, flow)
      const payment = Object.assign(payments()[0], { outcome: 'succeeded' })
      expect(await Promise.all([1, 2, 3].map(() => callBack(payment)))).toEqual([200, 200, 200])
      // No job runs by itself here, so only the callback can have led to this.
      await expect.poll(standing).toEqual(done)
      await callBack(payment)
      await advance(10)
      expect(await standing()).toEqual(done)
    })

    when(traits.callsBack)('settles when the callback comes before the order’s reply', async () => {
      simulator.beforeReply = (payment) => {
        simulator.beforeReply = undefined
        return callBack(Object.assign(payment, { outcome: 'succeeded' }))
      }
      const { standing } = await begin(id, flow)
      // Orange's callback names a token that its reply has yet to give us.
      if (id === 'orange-ci') await advance(10)
      expect(await standing()).toEqual(done)
    })
  })
})

test('an operator that stalls holds up neither another operator nor sends', async () => {
  const [stalled, other] = [await customerOf('moov-bf'), await customerOf('mtn-ci')]
  simulators['moov-bf'].nextMishap = { kind: 'silence', isAccepted: true }
  const silence = once(simulators['moov-bf'].events, 'silence')
  const readStalled = await stalled.order('/withdrawals')
  await silence

  simulators['mtn-ci'].firstOutcome = 'succeeded'
  simulators['mtn-ci'].beforeReply = simulators['mtn-ci'].callBack
  await other.order('/topups')
  await expect.poll(other.balance).toBe(13_000)
  expect((await stalled.send(other, 500)).body.status).toBe('completed')
  expect((await readStalled()).status).toBe('processing')
  server.timeOutCalls()
  await advance()
})

test('logs name failed calls, and hold no credential, number or name', async () => {
  simulators['orange-sn'].nextMishap = { kind: 'hang-up', isAccepted: true }
  const { member } = await begin('orange-sn', withdrawal)
  const log = server.logLines.join('')
  expect(log).toContain('"peer":"orange-sn","operation":"cashins","code":"ECONNRESET"')
  expect(log).not.toMatch(
    new RegExp(`secret|Bearer|Basic|${holder.firstName}|${member.msisdn.slice(4)}`),
  )
})
