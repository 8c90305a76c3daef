import { randomInt, randomUUID } from 'node:crypto'
import { setTimeout } from 'node:timers/promises'
import { uncommonPin as pin } from '@snp/api/testing'
import { afterAll, expect, vi } from 'vitest'
import { WebSocket } from 'ws'
import { runCommand } from '../launch'
import { type Cluster, patience } from './cluster'

const memberCount = 8
const callers = 16
const opening = 300_000
const paths = [...Array(10).fill('/sends'), '/topups', '/withdrawals']
const pick = (items) => items[randomInt(items.length)]

/** Follows a wallet as the app does: the socket, and one fetch each time that it connects. */
function watchWallet(urls: string[], member) {
  const phone = { wallet: { version: -1, balance: 0 }, isOn: true }
  function keep(wallet) {
    if (wallet?.version > phone.wallet.version) phone.wallet = wallet
  }
  async function refetch() {
    while (phone.isOn) {
      const reply = await pick(member.on)
        .get('/wallet')
        .catch(() => null)
      if (reply?.status === 200) return keep(reply.body)
      await setTimeout(200)
    }
  }
  function connect() {
    const socket = new WebSocket(`${pick(urls).replace('http', 'ws')}/ws`)
    socket.on('open', () => socket.send(JSON.stringify({ type: 'auth', token: member.token })))
    socket.on('error', () => undefined)
    socket.on('close', () => setTimeout(200).then(() => phone.isOn && connect()))
    socket.on('message', (data) => {
      const frame = JSON.parse(String(data))
      return frame.type === 'ready' ? refetch() : keep(frame.wallet)
    })
  }
  connect()
  afterAll(() => {
    phone.isOn = false
  })
  return phone
}

/** Members who pay each other and MTN through both nodes, and who check the books afterwards. */
export async function gatherCrowd({ urls, sql, mtn, env, signUp }: Cluster) {
  const joined = await Promise.all(Array.from({ length: memberCount }, () => signUp(opening)))
  const members = joined.map((member) => ({ ...member, phone: watchWallet(urls, member) }))
  const acknowledged = []
  const counts = { retries: 0 }

  /** Repeats the same key, on either node, until there is a definite answer. */
  async function payOnce() {
    const [from, to, path, key] = [pick(members), pick(members), pick(paths), randomUUID()]
    const body = { recipientId: to.id, methodId: from.methodId, amount: randomInt(100, 200), pin }
    for (;;) {
      const reply = await pick(from.on)
        .pay(path, body, key)
        .catch(() => null)
      if (reply?.status === 201) return acknowledged.push({ from, to, id: reply.body.id })
      if (reply?.status === 422) return
      expect([undefined, 429, 503]).toContain(reply?.status)
      counts.retries++
      await setTimeout(100)
    }
  }

  function morePayments(count = 40) {
    const target = acknowledged.length + count
    return vi.waitUntil(() => acknowledged.length >= target, patience)
  }

  async function expectTrueBooks() {
    // Stands for the minutes after which a lease lapses and the next poll is due.
    await vi.waitUntil(
      async () => {
        const due = 'update transfers set due_at = now(), leased_until = null where verdict is null'
        return (await sql(`${due} returning 1`)).length === 0
      },
      { ...patience, interval: 2_000 },
    )

    const rows = await sql(
      `select id, type, status, amount from transactions where type <> 'receipt'`,
    )
    expect(rows.filter(({ status }) => status !== 'completed')).toEqual([])
    expect(rows).toHaveLength(acknowledged.length + memberCount)
    const expected = new Map(members.map((member) => [member, opening]))
    const add = (member, amount) => expected.set(member, expected.get(member) + amount)
    const byId = new Map(rows.map((row) => [row.id, row]))
    for (const { from, to, id } of acknowledged) {
      const { type, amount } = byId.get(id)
      add(from, type === 'deposit' ? amount : -amount)
      if (type === 'send') add(to, amount)
    }
    await expect
      .poll(() => members.map(({ phone }) => phone.wallet.balance), patience)
      .toEqual([...expected.values()])

    const total = (amounts) => amounts.reduce((sum, amount) => sum + amount, 0)
    const heldAtMtn = mtn.payments.map(({ direction, amount }) =>
      direction === 'collect' ? amount : -amount,
    )
    expect(total(heldAtMtn)).toBe(total([...expected.values()]))
    expect(await runCommand(['audit'], env)).toMatchObject({ code: 0 })
  }

  /** Runs `fault` in the middle of a stream of payments, then checks everything. */
  async function during(fault: () => Promise<unknown>) {
    let isPaying = true
    counts.retries = 0
    const paying = Array.from({ length: callers }, async () => {
      while (isPaying) await payOnce()
    })
    const script = morePayments()
      .then(fault)
      .then(() => morePayments())
      .finally(() => {
        isPaying = false
      })
    await Promise.all([script, ...paying])
    await expectTrueBooks()
  }

  return { members, counts, during, morePayments }
}
