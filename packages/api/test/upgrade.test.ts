import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import { pino } from 'pino'
import { afterAll, afterEach, expect, test } from 'vitest'
import { clockStamp, createDemoDeps, demoKeys } from '../src/demo/deps'
import { buildDemoServer } from '../src/demo/server'
import { auditBooks } from '../src/money/audit/audit'
import { holdsRightKeys } from '../src/platform/key-check'
import { writeStamp } from '../src/platform/stamps'
import { createClient, openSocket, pin } from './support'
import { sendMessage } from './support/chat'
import { expectedToday } from './upgrade/changes'
import { loadDatabase, loadFiles, migrationsOf } from './upgrade/load'
import { ask, readRecording } from './upgrade/recording'

// The tests run in order, as one story that starts where the recording stopped.
const recording = await readRecording('1')
const { ids, tokens } = recording
const dataDir = await mkdtemp(join(tmpdir(), 'snp-upgrade-'))
const db = await loadDatabase(recording)
await loadFiles(recording, dataDir)
await db.migrate()
await writeStamp(db, clockStamp, String((Date.parse(recording.at) - Date.now()) / 1000))
const log = pino({ level: 'error' })
const deps = await createDemoDeps({ db, log, dataDir, isRateLimited: false })
const api = await buildDemoServer(deps)
const url = await api.app.listen({ host: '127.0.0.1', port: 0 })

afterEach(async () => expect((await auditBooks(db)).faults).toEqual([]))
afterAll(async () => {
  await api.app.close()
  await db.close()
  await rm(dataDir, { recursive: true })
})

const as = (name: string) => createClient(url, tokens[name])
const balanceOf = async (name: string) => (await as(name).get('/wallet')).body.balance
const read = async (name: string, id: string) => (await as(name).get(`/transactions/${id}`)).body
const send = (name: string, fields = {}, key?: string) =>
  as(name).pay('/sends', { recipientId: ids.fatou, amount: 100, pin, ...fields }, key)
const settle = (name: string, id: string, outcome: string) =>
  as(name).post(`/stand-in/transactions/${id}`, { outcome })
const advance = (advanceSeconds: number) => as('awa').post('/stand-in/clock', { advanceSeconds })

test('no released migration has been edited, and the same keys open the database', async () => {
  const { hashes, files } = migrationsOf(recording)
  expect(files.map(({ hash }) => hash)).toEqual(hashes)
  expect(await holdsRightKeys(db, demoKeys)).toBe(true)
})

test('everything reads as it did, but for what upgrade/changes.ts lists', async () => {
  for (const recorded of recording.replies) {
    const { reader, path } = recorded
    const reply = await ask(url, tokens, reader, path)
    expect.soft(reply, `${path} for ${reader}`).toMatchObject(expectedToday(recorded, ids))
  }
})

test('earlier posts and names are found by today’s search', async () => {
  const found = async (path: string) => (await as('moussa').get(path)).body.items
  for (const query of ['q=marche', 'tag=treichville']) {
    expect(await found(`/explore?${query}`)).toMatchObject([{ authorId: ids.awa }])
  }
  const { displayName } = (await as('awa').get('/me')).body
  const starts = displayName.split(' ').map((word) => word.slice(0, 3))
  expect(await found(`/discover?q=${starts.reverse().join(' ')}`)).toMatchObject([{ id: ids.awa }])
})

test('each earlier entry is in a movement with the other side of its own payment', async () => {
  const earlier = JSON.parse(recording.tables['public.ledger_entries'])
  const movements = await db.rows(sql`
    select count(*)::int as entries, sum(delta)::int as sum,
      count(distinct e.created_at)::int as times,
      count(distinct least(t.id::text, t.pair_id::text))::int as payments
    from ledger_entries e join transactions t on t.id = e.transaction_id
    where e.id <= ${Math.max(...earlier.map(({ id }) => id))} group by movement_id`)
  expect(movements).toEqual(
    Array(earlier.length / 2).fill({ entries: 2, sum: 0, times: 1, payments: 1 }),
  )
})

test('PINs, their counts of wrong tries, locks and resets still hold', async () => {
  expect((await send('awaElsewhere')).body.status).toBe('completed')
  expect((await send('locked')).body.code).toBe('pin_locked')
  expect((await send('clumsy', { pin: '0000' })).body.code).toBe('pin_locked')
  expect((await send('forgetfulNewPhone', { pin: '8642' })).status).toBeGreaterThanOrEqual(400)
  expect(await balanceOf('forgetful')).toBe(1_000)
})

test('a used key gives its first payment, and a cancelled one stays closed', async () => {
  const before = await balanceOf('awa')
  const replay = await send('awa', { amount: 2_500, note: '=Déjeuner 🍲' }, ids.usedKey)
  expect(replay.body.id).toBe(ids.send)
  expect((await send('awa', {}, ids.cancelledKey)).body.code).toBe('attempt_cancelled')
  expect(await balanceOf('awa')).toBe(before)
})

test('an open request is paid, a payment is sent back, and a conversation goes on', async () => {
  const before = await balanceOf('awa')
  await as('moussa').pay(`/requests/${ids.openRequest}/pay`, { pin })
  const { pairId } = await read('awa', ids.send)
  await as('fatou').pay(`/transactions/${pairId}/send-back`, { pin })
  expect(await balanceOf('awa')).toBe(before + 2_600 + 2_500)

  const socket = await openSocket(url, tokens.moussa)
  const { message } = await sendMessage(socket, { id: ids.awa }, { text: 'Toujours là' })
  socket.close()
  const { items } = (await as('awa').get(`/users/${ids.moussa}/messages`)).body
  expect(items[0]).toMatchObject({ id: message.id, seq: items.length })
})

test('open proposals are carried out by the second operator', async () => {
  const before = [await balanceOf('awa'), await balanceOf('stuck')]
  for (const id of [ids.openReversal, ids.openReturn]) {
    expect((await as('sample_second').post(`/support/proposals/${id}/approval`)).status).toBe(204)
  }
  expect(await read('awa', ids.disputedSend)).toMatchObject({
    status: 'reversed',
    disputeState: 'resolved',
  })
  expect((await read('stuck', ids.stuckWithdrawal)).status).toBe('reversed')
  expect([await balanceOf('awa'), await balanceOf('stuck')]).toEqual([
    before[0] + 1_500,
    before[1] + 5_100,
  ])
})

test('what was left in suspense is recovered or credited on two operators’ word', async () => {
  const { items } = (await as('sample_first').get('/support/queues/suspense')).body
  const before = await balanceOf('stuck')
  for (const [amount, action] of [
    [4_300, 'recover'],
    [4_500, 'credit'],
  ]) {
    const { id } = items.find((line) => line.amount === amount)
    const { body } = await as('sample_first').post(`/support/transactions/${id}/proposals`, {
      action,
      reason: 'Checked',
    })
    await as('sample_second').post(`/support/proposals/${body.id}/approval`)
  }
  expect(await balanceOf('stuck')).toBe(before - 4_300 + 4_500)
})

test('open top-ups and withdrawals end as their provider says', async () => {
  const before = await balanceOf('payer')
  await as('payer').post(`/transactions/${ids.topUpWithCode}/code`, { code: '123456' })
  const { nextStep } = await read('payer', ids.topUpOnPage)
  const approval = new URLSearchParams({ outcome: 'SUCCESSFUL' })
  await fetch(url + nextStep.url, { method: 'POST', body: approval, redirect: 'manual' })
  await settle('payer', ids.withdrawalToFail, 'FAILED')
  for (const id of [ids.withdrawalToPay, ids.topUpToApprove, ids.topUpWithCode]) {
    await settle('payer', id, 'SUCCESSFUL')
  }
  expect((await as('payer').get('/transactions/under-way')).body.items).toEqual([])
  expect(await balanceOf('payer')).toBe(before + 7_200 + 7_300 + 7_400 + 7_500)

  await settle('late', ids.expiredTopUp, 'SUCCESSFUL')
  expect(await balanceOf('late')).toBe(3_100 + 3_200)
})

test('a linked number and a linked card still pay out', async () => {
  await as('payer').post('/stand-in/provider', { outcome: 'SUCCESSFUL' })
  for (const methodId of [ids.method, ids.card]) {
    const { body } = await as('payer').pay('/withdrawals', { methodId, amount: 500, pin })
    await expect.poll(async () => (await read('payer', body.id)).status).toBe('completed')
  }
})

test('a day later the lock has ended and the reset PIN works', async () => {
  await advance(86_400)
  expect((await send('locked')).body.status).toBe('completed')
  expect((await send('forgetfulNewPhone', { pin: '8642' })).body.status).toBe('completed')
  expect((await send('forgetfulNewPhone')).body.code).toBe('wrong_pin')
})
