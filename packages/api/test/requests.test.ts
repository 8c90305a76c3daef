import { moneyRequests } from '@snp/db'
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

  it('is made once per key, within limits, and only of a friend', async () => {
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
