import { shareEqually } from '@snp/contract'
import { moneyRequests, splits } from '@snp/db'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { befriend, pin, readAll, startServer } from './support'

const server = await startServer()

async function openRequest(balance = 10_000) {
  const [asker, payer] = await Promise.all([server.member(), server.member({ balance })])
  await befriend(asker, payer)
  const ask = (body = {}, key = undefined) =>
    asker.pay('/requests', { payerId: payer.id, amount: 2_500, note: 'Loyer', ...body }, key)
  const path = `/requests/${(await ask()).body.id}`
  const pay = (key = undefined, body = { pin }) => payer.pay(`${path}/pay`, body, key)
  const status = async () => (await asker.get(path)).body.status
  return { asker, payer, ask, path, pay, status }
}

const members = (count) =>
  Promise.all(Array.from({ length: count }, () => server.member({ balance: 100_000 })))

async function requestAlertsOf(member) {
  const { items } = (await member.get('/notifications')).body
  return items.map(({ event }) => event).filter((event) => event.startsWith('request.'))
}

describe('a money request', () => {
  it('is paid as a send that both members follow live', async () => {
    const { asker, payer, pay } = await openRequest()
    const [askerLive, payerLive] = await Promise.all([asker.listen(), payer.listen()])
    const { body: send } = await pay()

    expect(send).toMatchObject({ type: 'send', amount: 2_500, note: 'Loyer', status: 'completed' })
    expect([await asker.balance(), await payer.balance()]).toEqual([2_500, 7_500])
    await expect
      .poll(() => [askerLive, payerLive].map((live) => live.ofType('request.status')[0]?.request))
      .toMatchObject([
        { status: 'paid', direction: 'outgoing', transactionId: send.pairId },
        { status: 'paid', direction: 'incoming', transactionId: send.id },
      ])
    expect(JSON.stringify(await server.db.select().from(moneyRequests))).not.toContain('Loyer')
  })

  it('is paid once, however many keys race for it', async () => {
    const { payer, pay } = await openRequest()
    const replies = await Promise.all([pay(), pay(), pay(), pay()])
    expect(replies.map(({ body }) => body.code).filter(Boolean)).toEqual(
      Array(3).fill('request_closed'),
    )
    expect(await payer.balance()).toBe(7_500)
  })

  it('replays its payment, also after a block', async () => {
    const { asker, payer, pay } = await openRequest()
    const key = crypto.randomUUID()
    const first = await pay(key)
    await asker.put(`/users/${payer.id}/block`)
    expect((await pay(key)).body.id).toBe(first.body.id)
  })

  it('does not pass off another payment’s key as its own', async () => {
    const { asker, payer, pay, status } = await openRequest()
    const key = crypto.randomUUID()
    await payer.send(asker, 2_500, { note: 'Loyer' }, key)
    expect([(await pay(key)).body.code, await status()]).toEqual(['idempotency_key_reused', 'open'])
  })

  it('moves money only if paying beats cancelling', async () => {
    const { asker, path, pay, status } = await openRequest()
    const replies = await Promise.all([pay(), asker.post(`${path}/cancel`)])
    expect(replies.filter((reply) => reply.status === 422)).toHaveLength(1)
    expect(await asker.balance()).toBe((await status()) === 'paid' ? 2_500 : 0)
  })

  it('stays open after a wrong PIN or a low balance', async () => {
    const { pay, status } = await openRequest(1_000)
    expect((await pay(undefined, { pin: '0000' })).body.code).toBe('wrong_pin')
    expect((await pay()).body.code).toBe('insufficient_balance')
    expect(await status()).toBe('open')
  })

  it('can be declined by its payer alone, which alerts the asker once', async () => {
    const { asker, payer, path, pay } = await openRequest()
    const stranger = await server.member({ balance: 5_000 })
    for (const other of [asker, stranger]) {
      expect((await other.post(`${path}/decline`)).status).toBe(404)
      expect((await other.pay(`${path}/pay`, { pin })).status).toBe(404)
    }
    await payer.post(`${path}/decline`)
    expect((await payer.post(`${path}/decline`)).body.status).toBe('declined')
    expect((await pay()).body.code).toBe('request_closed')
    const alerts = (await asker.get('/notifications')).body.items
    expect(alerts.filter(({ event }) => event === 'request.declined')).toHaveLength(1)
  })

  it('expires after 14 days', async () => {
    const { payer, pay, status } = await openRequest()
    await server.advance(14 * 86_400)
    expect([await status(), (await pay()).body.code]).toEqual(['expired', 'request_closed'])
    expect((await payer.get('/requests?status=open')).body.items).toEqual([])
  })

  it('is made once per key, within limits, and not of someone who stopped following', async () => {
    const { asker, payer, ask } = await openRequest()
    const key = crypto.randomUUID()
    const [one, again] = await Promise.all([ask({}, key), ask({}, key)])
    expect(again.body.id).toBe(one.body.id)
    expect((await ask({ amount: 900 }, key)).body.code).toBe('idempotency_key_reused')
    expect((await ask({ amount: 50 })).body.code).toBe('amount_too_small')
    await ask()
    expect((await ask()).body.code).toBe('too_many_requests_open')
    expect(await readAll(payer, '/requests?limit=2')).toHaveLength(3)
    await payer.delete(`/users/${asker.id}/follow`)
    expect((await ask()).body.code).toBe('not_friends')
  })

  it('can be made of a follower, or of someone whose payment was kept, and of nobody else', async () => {
    const [seller, follower, buyer, refunded, followed, paid] = await members(6)
    await follower.put(`/users/${seller.id}/follow`)
    await seller.put(`/users/${followed.id}/follow`)
    await buyer.send(seller, 500)
    const { pairId } = (await refunded.send(seller, 500)).body
    await seller.pay(`/transactions/${pairId}/send-back`, { pin })
    // Returning a stranger's money must not let that stranger ask for more.
    const bait = (await seller.send(paid, 100)).body
    await paid.pay(`/transactions/${bait.pairId}/send-back`, { pin })

    const answers = []
    for (const { id } of [follower, buyer, refunded, followed, paid]) {
      const { body } = await seller.pay('/requests', { payerId: id, amount: 500 })
      answers.push([body.code ?? body.status, (await seller.get(`/payers/${id}`)).body.mayBeAsked])
    }
    expect(answers).toEqual([
      ...Array(2).fill(['open', true]),
      ...Array(3).fill(['not_friends', false]),
    ])
    expect((await seller.get('/payers')).body.items).toMatchObject([{ id: buyer.id }])
    await buyer.put(`/users/${seller.id}/block`)
    expect((await seller.get('/payers')).body.items).toEqual([])
  })

  it('is listed with the others between the same two, in both directions', async () => {
    const { asker, payer } = await openRequest()
    const other = await server.member()
    await befriend(asker, other)
    await asker.pay('/requests', { payerId: other.id, amount: 300 })
    await payer.pay('/requests', { payerId: asker.id, amount: 700 })
    expect(await readAll(asker, `/requests?limit=1&counterpartyId=${payer.id}`)).toMatchObject([
      { amount: 700, direction: 'incoming' },
      { amount: 2_500, direction: 'outgoing' },
    ])
  })

  it('takes one reminder a day, from its asker, which replaces its alert', async () => {
    const { asker, payer, path, pay } = await openRequest()
    const remind = async () => (await asker.post(`${path}/remind`)).body.code
    expect((await payer.post(`${path}/remind`)).status).toBe(404)
    expect((await Promise.all([remind(), remind()])).sort()).toEqual([
      'already_reminded',
      undefined,
    ])
    await server.advance(86_000)
    expect(await remind()).toBe('already_reminded')
    await server.advance(400)
    expect(await remind()).toBeUndefined()
    expect(await requestAlertsOf(payer)).toEqual(['request.reminded'])
    await pay()
    expect(await remind()).toBe('request_closed')
    expect(await requestAlertsOf(payer)).toEqual(['request.received.paid'])
  })

  it('names the request that a reused key made', async () => {
    const { ask } = await openRequest()
    const key = crypto.randomUUID()
    const { body: made } = await ask({}, key)
    expect((await ask({ amount: 3_000 }, key)).body).toMatchObject({
      code: 'idempotency_key_reused',
      details: { requestId: made.id },
    })
  })

  it.each([
    ['cancelled', ({ asker, path }) => asker.post(`${path}/cancel`)],
    ['declined', ({ payer, path }) => payer.post(`${path}/decline`)],
    ['paid', ({ pay }) => pay()],
    ['expired', () => server.advance(14 * 86_400)],
  ])('stops asking in its payer’s alert once %s', async (status, close) => {
    const request = await openRequest()
    const live = await request.payer.listen()
    await close(request)
    await expect.poll(() => live.ofType('request.status')[0]?.request.status).toBe(status)
    const { items } = (await request.payer.get('/notifications')).body
    const alerts = items.filter(({ path }) => `/${path}` === request.path)
    expect(alerts).toMatchObject([{ event: `request.received.${status}` }])
    expect(alerts[0].body).not.toContain('asks you')
  })
})

describe('a split bill', () => {
  async function gather() {
    const [asker, ...payers] = await members(4)
    for (const payer of payers) await payer.put(`/users/${asker.id}/follow`)
    const ids = payers.map(({ id }) => id)
    const bill = { ...shareEqually(10_001, ids, true), note: 'Maquis' }
    const split = async (change = {}, key = undefined) =>
      (await asker.pay('/splits', { ...bill, ...change }, key)).body
    const statuses = async ({ id }) =>
      (await asker.get(`/splits/${id}`)).body.requests.map(({ status }) => status)
    return { asker, payers, ids, bill, split, statuses }
  }

  it('brings in the bill less one’s own share, to the franc, or asks nobody', async () => {
    const { asker, payers, ids, split } = await gather()
    const equal = fc
      .tuple(fc.integer({ min: 400, max: 5_000 }), fc.subarray(ids, { minLength: 1 }), fc.boolean())
      .map(([amount, payerIds, hasOwnShare]) => shareEqually(amount, payerIds, hasOwnShare))
    const chosen = fc
      .tuple(
        fc.nat(2_000),
        fc.array(fc.integer({ min: 100, max: 2_000 }), { minLength: 1, maxLength: 3 }),
      )
      .map(([ownShare, amounts]) => ({
        amount: amounts.reduce((sum, amount) => sum + amount, ownShare),
        ownShare,
        shares: amounts.map((amount, index) => ({ payerId: ids[index], amount })),
      }))
    const slips = fc.constantFrom(0, 0, 0, 1, -1)
    await fc.assert(
      fc.asyncProperty(fc.oneof(equal, chosen), slips, async (bill, slip) => {
        const before = await asker.balance()
        const made = await split({ ...bill, amount: bill.amount + slip })
        expect(made.code).toBe(slip ? 'shares_do_not_add_up' : undefined)
        for (const payer of payers) {
          for (const { id } of (await payer.get('/requests?status=open')).body.items)
            await payer.pay(`/requests/${id}/pay`, { pin })
        }
        expect((await asker.balance()) - before).toBe(slip ? 0 : bill.amount - bill.ownShare)
      }),
      { seed: 18, numRuns: 16 },
    )
  })

  it('is followed live by its asker, while each payer sees only their own share', async () => {
    const { asker, payers, split, statuses } = await gather()
    const made = await split()
    expect([made.ownShare, ...made.requests.map(({ amount }) => amount)]).toEqual([
      2_501, 2_500, 2_500, 2_500,
    ])
    const live = await asker.listen()
    await payers[1].pay(`/requests/${made.requests[1].id}/pay`, { pin })
    await expect
      .poll(() => live.ofType('request.status')[0]?.request)
      .toMatchObject({ splitId: made.id, status: 'paid' })
    expect(await statuses(made)).toEqual(['open', 'paid', 'open'])
    expect((await payers[0].get(`/splits/${made.id}`)).status).toBe(404)
    expect((await payers[0].get('/requests')).body.items).toMatchObject([
      { amount: 2_500, note: 'Maquis' },
    ])
    expect(JSON.stringify(await server.db.select().from(splits))).not.toContain('Maquis')
  })

  it('is made once per key', async () => {
    const { asker, bill, split } = await gather()
    const key = crypto.randomUUID()
    const [one, again] = await Promise.all([split({}, key), split({}, key)])
    expect(again.id).toBe(one.id)
    const shares = bill.shares.map((share, index) => ({ ...share, amount: 2_499 + index }))
    expect(await split({ shares }, key)).toMatchObject({
      code: 'idempotency_key_reused',
      details: { splitId: one.id },
    })
    expect(await readAll(asker, '/splits?limit=1')).toHaveLength(1)
  })

  it('asks nobody when one share is refused, and names that share', async () => {
    const { asker, payers, ids, bill, split } = await gather()
    const stranger = await server.member()
    for (const [payerId, amount, code] of [
      [stranger.id, 100, 'not_friends'],
      [stranger.id, 99, 'amount_too_small'],
      [ids[0], 100, 'payer_repeated'],
    ]) {
      const change = { amount: bill.amount + amount, shares: [...bill.shares, { payerId, amount }] }
      expect(await split(change)).toMatchObject({ code, details: { payerId } })
    }
    expect((await split({ amount: 7_499, ownShare: -1 })).code).toBe('shares_do_not_add_up')
    expect((await asker.get('/splits')).body.items).toEqual([])
    expect(await requestAlertsOf(payers[0])).toEqual([])
  })

  it('reminds, then cancels, only the shares that are open', async () => {
    const { asker, payers, split, statuses } = await gather()
    const made = await split()
    await payers[0].pay(`/requests/${made.requests[0].id}/pay`, { pin })
    await payers[1].put(`/users/${asker.id}/block`)
    await asker.post(`/splits/${made.id}/remind`)
    expect((await asker.post(`/splits/${made.id}/remind`)).body.code).toBe('already_reminded')
    const alerts = await Promise.all(payers.map(requestAlertsOf))
    expect(alerts.map((events) => events.includes('request.reminded'))).toEqual([
      false,
      false,
      true,
    ])
    await asker.post(`/splits/${made.id}/cancel`)
    expect(await statuses(made)).toEqual(['paid', 'cancelled', 'cancelled'])
  })

  it('keeps the share of a payer who has left, with no name', async () => {
    const { asker, split } = await gather()
    const leaver = await server.member()
    await leaver.put(`/users/${asker.id}/follow`)
    const { id } = await split(shareEqually(1_000, [leaver.id], true))
    await leaver.delete('/me', { pin })
    await server.advance(3_600)
    const { body } = await asker.get(`/splits/${id}`)
    expect(body.requests).toMatchObject([{ amount: 500, status: 'cancelled' }])
    expect(JSON.stringify(body)).not.toContain(leaver.handle)
  })
})
