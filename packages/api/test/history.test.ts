import { randomUUID } from 'node:crypto'
import { historyLimits } from '@snp/contract'
import { media, posts, postThumbnails, runningTotals } from '@snp/db'
import { eq, inArray, sql } from 'drizzle-orm'
import { expect, test, vi } from 'vitest'
import { addSampleOperators } from '../src/demo/operators'
import { createSender } from '../src/money/sends/sender'
import { runningTotalStride } from '../src/money/wallet/running-totals'
import { createDice } from './simulation/dice'
import { idsOf, pin, readAll, startServer, uploadPhoto } from './support'
import { supportDesk } from './support/operator'
import { payer } from './support/payer'
import { publish } from './support/posts'

const server = await startServer()
await addSampleOperators(server.deps)
const desk = supportDesk(server)

const queryOf = (search) => new URLSearchParams(JSON.parse(JSON.stringify(search)))
const totalsOf = async (member, search = {}) =>
  (await member.get(`/transactions/totals?${queryOf(search)}`)).body
const listOf = (member, search) => readAll(member, `/transactions?${queryOf(search)}`)

async function reverse({ id }) {
  const proposal = { action: 'reverse', reason: 'Checked at the counter' }
  const { body } = await (await desk.first()).post(
    `/support/transactions/${id}/proposals`,
    proposal,
  )
  if (body.id) await desk.approve(body)
}

function sendMany(from, to, count, at = server.deps.clock.now()) {
  const send = createSender({ ...server.deps, clock: { now: () => at } })
  const request = { userId: from.id, recipientId: to.id, amount: 100, note: null, pin }
  return Promise.all(Array.from({ length: count }, () => send({ ...request, key: randomUUID() })))
}

test('a search finds a person, an amount, a reference or a note, as people type them', async () => {
  const awa = await server.member({ balance: 50_000 })
  const koffi = await server.member({
    displayName: 'Koffi N’Guessan',
    handle: 'le_tailleur',
    balance: 20_000,
  })
  const aicha = await server.member({ displayName: 'Aïcha Traoré', balance: 30_000 })
  const rent = (await awa.send(koffi, 12_500, { note: 'Loyer d’août, villa 300 🙏' })).body
  const gift = (await awa.send(aicha, 300, { note: 'Pour Koffi, 100% coton' })).body
  const both = (await awa.send(koffi, 300, { note: 'Koffi 300' })).body
  const { pairId, reference } = (await aicha.send(awa, 12_500)).body
  const others = (await aicha.send(koffi, 12_500, { note: 'Loyer' })).body
  const sale = { id: pairId }

  for (const [q, found] of [
    ['KOFFI', [both, gift, rent]],
    ['nguessan kof', [both, rent]],
    ['@le_tailleur', [both, rent]],
    ['aicha', [sale, gift]],
    ['12 500 F', [sale, rent]],
    ['−12,500', [sale, rent]],
    ['300', [both, gift, rent]],
    [reference.toLowerCase().replace('-', ' ').replaceAll('0', 'o'), [sale]],
    [others.reference, []],
    ['aout loyer', [rent]],
    ['🙏', [rent]],
    ['%', [gift]],
    ['k_ffi', []],
    ['999999999999', []],
  ]) {
    expect(idsOf(await listOf(awa, { q, limit: 2 })), q).toEqual(idsOf(found))
    expect((await totalsOf(awa, { q })).count, q).toBe(found.length)
  }
  expect(await totalsOf(awa, { q: '12500', counterpartyId: aicha.id })).toEqual({
    count: 1,
    moneyIn: 12_500,
    moneyOut: 0,
    sentBack: 0,
  })
})

test('a long history says how far back its notes were read, and its totals stay exact', async () => {
  const [awa, koffi] = [await server.member({ balance: 900_000 }), await server.member()]
  const start = server.deps.clock.now()
  const { body: old } = await awa.send(koffi, 700, { note: 'Bazin' })
  await server.advance(60)
  const [early] = await sendMany(awa, koffi, runningTotalStride)
  await server.advance(60)
  const [late] = await sendMany(awa, koffi, historyLimits.notesSearched)

  expect((await awa.get('/transactions?q=bazin')).body).toMatchObject({
    items: [],
    notesSearchedFrom: late.createdAt,
  })
  expect(idsOf(await listOf(awa, { q: 'bazin', to: old.createdAt }))).toEqual([old.id])
  for (const q of ['700', old.reference]) expect(idsOf(await listOf(awa, { q }))).toEqual([old.id])

  const all = 1 + runningTotalStride + historyLimits.notesSearched
  expect(await totalsOf(koffi)).toMatchObject({ count: all, moneyIn: 600 + 100 * all })
  expect(await server.db.$count(runningTotals)).toBe(1)
  const countOf = async (search) => (await totalsOf(koffi, search)).count
  expect(await countOf({ from: early.createdAt })).toBe(all - 1)
  expect(await countOf({ to: early.createdAt })).toBe(1 + runningTotalStride)
  expect(await countOf({ from: late.createdAt })).toBe(historyLimits.notesSearched)
  expect(await countOf({ from: late.createdAt, to: old.createdAt })).toBe(0)

  await reverse(old)
  expect(await totalsOf(koffi)).toMatchObject({ count: all - 1, moneyIn: 100 * (all - 1) })
  // As a node whose clock is behind would.
  await sendMany(awa, koffi, 3, start)
  expect(await countOf({})).toBe(all + 2)
})

/** Awa's money over a few days, in steps that often cross midnight in one zone and not the other. */
async function live(dice, awa, others) {
  const amount = () => 100 * dice.between(1, 8)
  const anyOf = async (member, type) => dice.pick(await listOf(member, { type, limit: 100 }))
  const ending = () => dice.pick(['SUCCESSFUL', 'FAILED', 'PENDING'])
  const steps = {
    pay: () => awa.send(dice.pick(others), amount()),
    bePaid: () => dice.pick(others).send(awa, amount()),
    async sendBack() {
      const member = dice.pick([awa, awa, ...others])
      const receipt = await anyOf(member, 'receipt')
      if (receipt) await member.pay(`/transactions/${receipt.id}/send-back`, { pin })
    },
    async reverse() {
      const half = await anyOf(awa, dice.pick(['send', 'receipt']))
      if (half) await reverse(half)
    },
    async reversePart() {
      const spender = await server.member()
      const { body } = await awa.send(spender, 500)
      await spender.send(others[0], 200)
      await reverse(body)
    },
    async hold() {
      const other = dice.pick(others)
      const { body } = await awa.pay('/sends', { phone: other.phone, amount: amount(), pin })
      const end = dice.pick(['accept', 'accept', 'decline', 'cancel', 'wait', 'wait'])
      if (end === 'cancel') await awa.post(`/transactions/${body.id}/cancel`)
      else if (end !== 'wait') {
        const [claim] = (await other.get('/claims')).body.items
        await other.post(`/claims/${claim.id}/${end}`)
      }
    },
    async transfer() {
      const { body } = await dice.pick([awa.topUp, awa.withdraw])(amount())
      await server.advance(0)
      await awa.settle(body, ending())
    },
    async nearMidnight() {
      server.startNewDay()
      await server.advance(21.5 * 3_600)
    },
  }
  const weights = {
    pay: 4,
    bePaid: 5,
    sendBack: 3,
    reverse: 2,
    reversePart: 1,
    hold: 4,
    transfer: 4,
  }
  for (let step = 0; step < 60; step++) {
    await steps[step % 15 === 0 ? 'nearMidnight' : dice.weighted(weights)]()
    server.deps.clock.advance(60 * dice.between(0, 20))
  }
  await server.advance(0)
}

test.each([1, 2])('totals agree with the ledger, whatever the filter (seed %i)', async (seed) => {
  const dice = createDice('history', seed)
  const awa = await payer(server, { outcome: 'PENDING' }, 100_000)
  // A search also finds the digits of a paid number, so these hold none of the amounts.
  const others = [
    await server.member({ balance: 50_000, displayName: 'Koffi', phone: `+22505111111${seed}1` }),
    await server.member({ balance: 50_000, displayName: 'Mariam', phone: `+22505111111${seed}2` }),
  ]
  await live(dice, awa, others)
  const booked = await server.db.rows(sql`
    select id, type, status, amount, counterparty_id as other, refund_of_id as returns,
      extract(epoch from created_at)::float8 * 1000 as at,
      (select coalesce(sum(delta), 0)::int from ledger_entries
       where transaction_id = t.id and wallet_id = t.user_id) as moved
    from transactions t where user_id = ${awa.id} order by created_at desc, id desc`)
  const sum = (rows) => rows.reduce((total, { moved }) => total + Math.abs(moved), 0)
  const dayIn = (offset, { at }) => new Date(at + offset * 60_000).toISOString().slice(0, 10)
  expect(booked.map(({ type, status }) => `${type}.${status}`)).toEqual(
    expect.arrayContaining(['send.reversed', 'send.pending']),
  )
  expect(booked.some(({ returns }) => returns)).toBe(true)
  expect(booked.some((row) => dayIn(0, row) !== dayIn(60, row))).toBe(true)

  const { moneyIn, moneyOut } = await totalsOf(awa)
  const leaving = sum(booked.filter(({ status }) => status !== 'completed'))
  expect(moneyIn - moneyOut - leaving).toBe(await awa.balance())

  const maybe = (share, value) => (dice.chance(share) ? value : undefined)
  for (let round = 0; round < 50; round++) {
    const utcOffsetMinutes = dice.pick([0, 60])
    const [from, to] = [0, 1].map(() => maybe(0.5, dayIn(utcOffsetMinutes, dice.pick(booked))))
    const type = maybe(0.3, dice.pick(booked).type)
    const counterpartyId = maybe(0.3, dice.pick(others).id)
    const named = dice.pick(others)
    const q = maybe(0.4, dice.pick([named.displayName, String(dice.pick(booked).amount)]))
    const search = { from, to, utcOffsetMinutes, type, counterpartyId, q }
    const wanted = booked.filter(
      (row) =>
        dayIn(utcOffsetMinutes, row) >= (from ?? '0') &&
        dayIn(utcOffsetMinutes, row) <= (to ?? '9') &&
        row.type === (type ?? row.type) &&
        row.other === (counterpartyId ?? row.other) &&
        (!q || (q === named.displayName ? row.other === named.id : row.amount === Number(q))),
    )
    const completed = wanted.filter(({ status }) => status === 'completed')
    const incoming = completed.filter(({ moved }) => moved > 0)
    const said = JSON.stringify(search)
    expect(idsOf(await listOf(awa, { ...search, limit: 30 })), said).toEqual(idsOf(wanted))
    expect(await totalsOf(awa, search), said).toEqual({
      count: completed.length,
      moneyIn: sum(incoming),
      moneyOut: sum(completed.filter(({ moved }) => moved < 0)),
      sentBack: sum(booked.filter(({ returns }) => idsOf(incoming).includes(returns))),
    })
  }
})

const pictureOn = async (member, id) =>
  (await member.get(`/transactions/${id}/thumbnail`)).body.picture

test('a post is paid only to its author, at its present price, while it is for sale', async () => {
  const [buyer, seller, other] = await Promise.all(
    [90_000, 0, 0].map((balance) => server.member({ balance })),
  )
  const { id: postId } = await publish(seller, { price: 12_500 })
  const forFriends = await publish(seller, { audience: 'friends' })
  const pay = async (amount, key?) => (await buyer.send(seller, amount, { postId }, key)).body
  const key = randomUUID()
  const paid = await pay(12_500, key)

  await seller.patch(`/posts/${postId}`, { price: 14_000 })
  expect(await pay(12_500)).toMatchObject({
    code: 'price_changed',
    message: 'The price is now 14,000 XOF. Nothing was paid.',
  })
  expect((await buyer.send(other, 14_000, { postId })).body.code).toBe('post_unavailable')
  expect((await buyer.send(seller, 500, { postId: forFriends.id })).body.code).toBe(
    'post_unavailable',
  )
  expect(
    (await buyer.pay('/sends', { phone: seller.phone, amount: 500, postId, pin })).status,
  ).toBe(400)
  await seller.patch(`/posts/${postId}`, { isSold: true })
  expect((await pay(14_000)).code).toBe('post_sold')
  expect(await pay(12_500, key)).toEqual(paid)
  expect((await buyer.send(seller, 12_500, {}, key)).body.code).toBe('idempotency_key_reused')
  expect(await buyer.balance()).toBe(77_500)
})

test.each([
  ['sold', (seller, id) => seller.patch(`/posts/${id}`, { isSold: true })],
  ['dearer', (seller, id) => seller.patch(`/posts/${id}`, { price: 200 })],
  ['deleted', (seller, id) => seller.delete(`/posts/${id}`)],
])('no payment arrives after the seller is told that her post is %s', async (_, withdraw) => {
  const [buyer, seller] = [await server.member({ balance: 500_000 }), await server.member()]
  for (let round = 0; round < 3; round++) {
    const { id: postId } = await publish(seller, { price: 100 })
    async function payUntilRefused() {
      const { status } = await buyer.send(seller, 100, { postId })
      return status === 201 ? 1 + (await payUntilRefused()) : 0
    }
    const paying = Promise.all([1, 2, 3].map(payUntilRefused))
    await withdraw(seller, postId)
    const { count } = await totalsOf(seller, { postId })
    expect((await paying).reduce((sum, paid) => sum + paid)).toBe(count)
  }
})

test('a story is paid until it ends, and only its two receipts keep its picture', async () => {
  const [buyer, seller, other] = await Promise.all(
    [9_000, 0, 0].map((balance) => server.member({ balance })),
  )
  const offer = async (kind) =>
    (await publish(seller, { kind, price: 500, mediaKeys: [await uploadPhoto(seller)] })).id
  const [postId, ...unpaidIds] = [await offer('story'), await offer('story'), await offer('post')]
  const reads = vi.spyOn(server.deps.files, 'read')
  const { body: paid } = await buyer.send(seller, 500, { postId })
  expect(reads).not.toHaveBeenCalled()
  reads.mockRestore()

  await seller.delete(`/posts/${unpaidIds[1]}`)
  await server.advance(86_400)
  expect((await buyer.send(seller, 500, { postId })).body.code).toBe('post_unavailable')
  await server.advance(3 * 86_400)
  await server.advance(60)
  expect(await server.db.$count(media, eq(media.uploaderId, seller.id))).toBe(0)
  expect(await server.db.$count(postThumbnails, inArray(postThumbnails.postId, unpaidIds))).toBe(0)

  await seller.put(`/users/${buyer.id}/block`)
  expect(await pictureOn(buyer, paid.id)).toMatch(/^data:image/)
  expect(await pictureOn(seller, paid.pairId)).toMatch(/^data:image/)
  expect((await other.get(`/transactions/${paid.id}/thumbnail`)).status).toBe(404)
  expect(await listOf(other, { postId })).toEqual([])
  expect(await totalsOf(other, { postId })).toMatchObject({ count: 0, moneyIn: 0 })
})

test('both receipts keep a post’s picture and words, until its author leaves', async () => {
  const [buyer, guest, seller] = await Promise.all(
    [9_000, 9_000, 0].map((balance) => server.member({ balance })),
  )
  const { id: postId } = await publish(seller, {
    caption: 'Mariage d’Aïcha',
    mediaKeys: [await uploadPhoto(seller)],
  })
  const { body: gift } = await buyer.send(seller, 5_000, { postId })
  await seller.patch(`/posts/${postId}`, { caption: 'Merci' })
  const { body: second } = await guest.send(seller, 2_000, { postId })
  await seller.pay(`/transactions/${second.pairId}/send-back`, { pin })
  await guest.send(seller, 700)
  expect(await totalsOf(seller, { postId })).toEqual({
    count: 3,
    moneyIn: 7_000,
    moneyOut: 2_000,
    sentBack: 2_000,
  })
  expect(idsOf(await listOf(buyer, { postId }))).toEqual([gift.id])

  const setStatus = (status) => server.db.update(posts).set({ status }).where(eq(posts.id, postId))
  await setStatus('hidden')
  expect(await pictureOn(buyer, gift.id)).toBeNull()
  await setStatus('visible')
  await seller.delete(`/posts/${postId}`)
  await server.advance(3_600)
  for (const member of [buyer, seller]) {
    const found = await listOf(member, { q: 'mariage' })
    expect(found).toMatchObject([{ postId, postCaption: 'Mariage d’Aïcha' }])
    expect(await pictureOn(member, found[0].id)).toMatch(/^data:image\/webp;base64,UklGR/)
  }

  await seller.send(guest, 5_700)
  await seller.delete('/me', { pin })
  await server.advance(60)
  expect(await listOf(buyer, { postId })).toMatchObject([{ postCaption: null }])
  expect(await pictureOn(buyer, gift.id)).toBeNull()
})
