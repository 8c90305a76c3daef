import { describe, expect, onTestFinished, test } from 'vitest'
import { freshNumber, startConformanceServer, topUp, withdrawal } from './support/conformance'

const { url, simulators, advance, begin, customerOf } = await startConformanceServer()
const sonatel = simulators['orange-sn']
const minute = 60

function setSonatel(controls) {
  const before = { ...sonatel.controls }
  Object.assign(sonatel.controls, controls)
  onTestFinished(() => void Object.assign(sonatel.controls, before))
}

describe.each(['orange-ci', 'orange-sn'])('a page or link of %s', (id) => {
  test('ends after 15 minutes unpaid, and is still credited if it is paid after all', async () => {
    const { read, standing, end } = await begin(id, topUp)
    await advance(9 * minute)
    expect(await standing()).toEqual(topUp.open)
    await advance(6 * minute)
    expect(await read()).toMatchObject({
      status: 'failed',
      failureReason: 'expired',
      nextStep: null,
    })
    await end('succeeded', 5 * minute)
    expect(await standing()).toEqual(topUp.done)
  })

  test('stays open once the member has confirmed it', async () => {
    const { standing, end } = await begin(id, topUp)
    await end('confirming', 20 * minute)
    expect(await standing()).toEqual(topUp.open)
    await end('succeeded', 5 * minute)
    expect(await standing()).toEqual(topUp.done)
  })
})

describe('Orange in Senegal', () => {
  test.each([
    [{ barred: 'Sender', suspended: 'No' }, 200],
    [{ barred: 'Receiver', suspended: 'No' }, 200],
    [{ barred: 'Both', suspended: 'No' }, 422],
    [{ barred: 'No', suspended: 'Yes' }, 422],
  ])('answers the look-up of an account that is %j with %i', async (standing, status) => {
    const member = await customerOf('orange-sn')
    setSonatel({ standing })
    const query = { kind: 'orange', msisdn: freshNumber('orange-sn') }
    expect((await member.post('/methods/lookup', query)).status).toBe(status)
  })

  test('gives a link for Orange’s app, which can be paid after a try that failed', async () => {
    const { read, standing, end } = await begin('orange-sn', topUp)
    expect((await read()).nextStep).toMatchObject({ kind: 'page', opensApp: true })
    await end('declined')
    expect(await standing()).toEqual(topUp.undone)
    await end('succeeded')
    expect(await standing()).toEqual(topUp.done)
  })

  test.each([topUp, withdrawal])('reads a $name’s status by its id', async (flow) => {
    setSonatel({ isSearchBehind: true })
    const { standing, end } = await begin('orange-sn', flow)
    await end('succeeded')
    expect(await standing()).toEqual(flow.done)
  })
})

test('a Moov Benin prompt that was given up and then approved is credited', async () => {
  simulators['moov-bj'].firstOutcome = 'expired'
  const { standing, end } = await begin('moov-bj', topUp)
  expect(await standing()).toEqual(topUp.undone)
  await end('succeeded')
  expect(await standing()).toEqual(topUp.done)
})

describe('Orange’s Business API', () => {
  test('pays out where Orange’s page takes the top-ups', async () => {
    const paidIn = await begin('orange-ml', topUp)
    await paidIn.end('succeeded')
    expect(await paidIn.standing()).toEqual(topUp.done)
    const paidOut = await begin('orange-ml', withdrawal, simulators['orange-business-ml'])
    await paidOut.end('succeeded')
    expect(await paidOut.standing()).toEqual(withdrawal.done)
  })

  test.each(['orangeMoneyProvTest', 'notifications', 'mandates/activation/notifications'])(
    'gets an answer from /%s only with the agreed password',
    async (path) => {
      const { X_CALLBACK_PASSWORD: password } = simulators['orange-bf'].environment('X')
      const right = `Basic ${btoa(`orange:${password}`)}`
      const statuses = []
      for (const headers of [{}, { authorization: `${right}%` }, { authorization: right }]) {
        const address = `${url}/callbacks/orange-bf/${path}`
        const init = { method: 'POST', headers: { 'content-type': 'application/json', ...headers } }
        statuses.push((await fetch(address, init)).status)
      }
      expect(statuses).toEqual([401, 401, 200])
    },
  )
})
