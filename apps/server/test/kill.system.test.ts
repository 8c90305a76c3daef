import { randomInt, randomUUID } from 'node:crypto'
import { createPostgresDatabase } from '@snp/api/testing'
import { createClient, pin, signUp } from '@snp/api/testing/client'
import { connectPostgres } from '@snp/db'
import { expect, onTestFinished, test } from 'vitest'
import { launchDemo, runCommand } from './launch'

const kills = Number(process.env.KILLS ?? 3)
const memberCount = 12
const callers = 24
const opening = 400_000
const pick = (items) => items[randomInt(items.length)]

async function join(url, index) {
  const member = await signUp(url)
  const { id: methodId } = await member.link()
  await member.post('/stand-in/provider', { outcome: 'SUCCESSFUL' })
  await member.pay('/topups', { methodId, amount: opening })
  await expect.poll(member.balance).toBe(opening)
  await member.post('/stand-in/provider', {
    outcome: ['SUCCESSFUL', 'FAILED', undefined][index % 3],
  })
  return { id: member.id, token: member.token, methodId, expected: opening }
}

function randomPayment(members) {
  const [from, to] = [pick(members), pick(members)]
  const path = pick(['/sends', '/sends', '/sends', '/sends', '/topups', '/withdrawals'])
  const body = { recipientId: to.id, methodId: from.methodId, amount: randomInt(100, 500), pin }
  return { from, to, path, body, key: randomUUID() }
}

test(`${kills} kills under load lose no acknowledged payment`, {
  timeout: 120_000 + kills * 60_000,
}, async () => {
  const database = await createPostgresDatabase()
  let server = await launchDemo({ databaseUrl: database.url })
  onTestFinished(() => server.stop().then(database.drop))
  const members = await Promise.all(
    Array.from({ length: memberCount }, (_, index) => join(server.url, index)),
  )
  const as = (member) => createClient(server.url, member.token)
  const advance = (advanceSeconds) => as(members[0]).post('/stand-in/clock', { advanceSeconds })
  const acknowledged = []
  let interrupted = 0

  async function pay(payment) {
    const { status, body } = await as(payment.from).pay(payment.path, payment.body, payment.key)
    if (status === 201) acknowledged.push({ ...payment, id: body.id })
    return status
  }

  /** Pays until the server dies, and gives the payment whose answer never came. */
  async function keepPaying(killAt) {
    for (;;) {
      const payment = randomPayment(members)
      const status = await pay(payment).catch(() => null)
      if (status === null) return payment
      expect([201, 422]).toContain(status)
      if (acknowledged.length >= killAt.count && !killAt.isDone) {
        killAt.isDone = process.kill(server.pid, 'SIGKILL')
      }
    }
  }

  /** As the app does: retry with the same key, or close the key and learn what became of it. */
  async function resolve(payment) {
    if (randomInt(2)) return expect([201, 422]).toContain(await pay(payment))
    const { transaction } = (await as(payment.from).post(`/attempts/${payment.key}/cancel`)).body
    if (transaction) acknowledged.push({ ...payment, id: transaction.id })
  }

  for (let kill = 0; kill < kills; kill++) {
    const killAt = { count: acknowledged.length + randomInt(30, 150), isDone: false }
    const inDoubt = await Promise.all(Array.from({ length: callers }, () => keepPaying(killAt)))
    expect(killAt.isDone).toBe(true)
    await server.stop()
    server = await launchDemo({ databaseUrl: database.url })
    await Promise.all(inDoubt.map(resolve))
    interrupted += inDoubt.length
    // Past the leases that the dead process held.
    await advance(200)
  }
  for (const seconds of [300, 300, 86_400]) await advance(seconds)

  for (const { from, to, key, id } of acknowledged) {
    const { body: found } = await as(from).get(`/attempts/${key}`)
    expect(found).toMatchObject({ id, status: expect.stringMatching(/completed|failed|reversed/) })
    const moved = found.status === 'completed' ? found.amount : 0
    from.expected += found.type === 'deposit' ? moved : -moved
    if (found.type === 'send') to.expected += moved
  }
  for (const member of members)
    expect((await as(member).get('/wallet')).body.balance).toBe(member.expected)

  const audit = () => runCommand(['audit'], { DATABASE_URL: database.url })
  const clean = await audit()
  expect(clean).toMatchObject({ code: 0, output: expect.stringContaining('The books are clean.') })
  if (process.env.KILLS)
    console.log({ kills, acknowledged: acknowledged.length, interrupted }, clean.output)

  const db = connectPostgres(database.url)
  const tamper = { name: '', text: 'update wallets set balance = balance + 1 where user_id = $1' }
  await db.run(tamper, [members[0].id]).finally(db.close)
  expect(await audit()).toMatchObject({
    code: 1,
    output: expect.stringContaining(`FAULT balances: 1, such as ${members[0].id}`),
  })
})
