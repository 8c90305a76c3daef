import { randomUUID } from 'node:crypto'
import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { disputes, reports, transfers } from '@snp/db'
import { eq, sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { endOrder } from '../src/demo/stand-in-records'
import { auditBooks } from '../src/money/audit/audit'
import { listFiles, pin, startServer, upload, uploadPhoto } from './support'
import { payer } from './support/payer'
import { publish } from './support/posts'

const server = await startServer()
const day = 86_400

/** Everything stored, by table or file, with sealed values opened. */
async function readEverything() {
  const tables = await server.db.rows(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  )
  const stored = {}
  for (const { tablename } of tables) {
    const rows = await server.db.rows(sql`select t::text from ${sql.identifier(tablename)} t`)
    stored[tablename] = JSON.stringify(rows).replace(/demo\.[\w-]{38,}/g, server.deps.vault.open)
  }
  for (const entry of await readdir(server.dataDir, { recursive: true, withFileTypes: true })) {
    if (entry.isFile())
      stored[entry.name] = await readFile(join(entry.parentPath, entry.name), 'utf8')
  }
  // The stand-in's records are those of the mobile money operator, not ours.
  return Object.entries(stored).filter(([place]) => place !== 'stand_in_orders')
}

async function placesWith(pattern: RegExp) {
  return (await readEverything()).filter(([, text]) => pattern.test(text)).map(([place]) => place)
}

async function runErasure(seconds = 60) {
  await server.advance(seconds)
  // The files that it released go at the next sweep.
  await server.advance(60)
}

async function chat(from, to, fields) {
  const socket = await from.listen()
  socket.send({ type: 'message.send', id: randomUUID(), recipientId: to.id, ...fields })
  await expect.poll(() => socket.ofType('message.new')).toHaveLength(1)
}

test('no table and no file keeps a deleted member’s name, handle or number', async () => {
  const name = 'Zalika Yaméogo'
  const zalika = await payer(server, { outcome: 'SUCCESSFUL' })
  const issa = await server.member()
  const said = `${name} ${zalika.phone}`
  await zalika.put('/me/profile', {
    handle: 'zalika_y',
    displayName: name,
    bio: said,
    interests: ['music', 'football', 'tech'],
    avatarKey: await uploadPhoto(zalika),
  })
  await zalika.put(`/users/${issa.id}/follow`)
  await issa.put(`/users/${zalika.id}/follow`)
  const own = await publish(zalika, { caption: said, mediaKeys: [await uploadPhoto(zalika)] })
  await publish(zalika, { kind: 'story', caption: said, mediaKeys: [await uploadPhoto(zalika)] })
  await issa.post(`/posts/${own.id}/comments`, { text: `Bravo ${name}` })
  const theirs = await publish(issa)
  await zalika.put(`/posts/${theirs.id}/like`)
  await zalika.post(`/posts/${theirs.id}/comments`, { text: said })
  const file = await upload(zalika, Buffer.from(said), '?as=file', `${name}.txt`)
  await chat(zalika, issa, { mediaKey: file.body.key })
  await chat(issa, zalika, { text: `Salut ${name}` })
  await zalika.pay('/requests', { payerId: issa.id, amount: 100, note: said })
  await zalika.post('/reports', { targetType: 'user', targetId: issa.id, reason: said })
  await issa.post('/reports', { targetType: 'user', targetId: zalika.id, reason: name })
  await zalika.topUp(1000)
  await server.advance(5)
  const { body: send } = await zalika.send(issa, 1000, { note: said })
  await zalika.post(`/transactions/${send.id}/dispute`, { reason: 'other', message: said })

  const traces = new RegExp(`zalika|yam.ogo|${zalika.phone.slice(4)}`, 'i')
  expect(await placesWith(traces)).toEqual(
    expect.arrayContaining([
      ...['users', 'posts', 'comments', 'media', 'messages', 'reports', 'money_requests'],
      ...['transactions', 'transfers', 'disputes', 'linked_methods'],
    ]),
  )

  expect((await zalika.delete('/me', { pin })).status).toBe(204)
  await runErasure()

  expect((await placesWith(traces)).sort()).toEqual(['erasures', 'reports'])
  // Nothing is open about her any more, so those go too when the 30 days are over.
  await server.db.update(reports).set({ state: 'dismissed', closedAt: server.deps.clock.now() })
  await server.db.update(disputes).set({ state: 'dismissed' })
  await runErasure(30 * day)
  expect(await placesWith(traces)).toEqual([])
  expect(await listFiles(server.dataDir)).toEqual([])
  expect((await issa.get(`/users/${issa.id}`)).body).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  })
  expect((await issa.get(`/posts/${theirs.id}`)).body).toMatchObject({
    likeCount: 0,
    commentCount: 0,
  })
  expect((await issa.get('/transactions')).body.items).toMatchObject([{ amount: 1000, note: null }])
  expect((await auditBooks(server.db)).isClean).toBe(true)
})

test('a top-up blocks deletion while pending, and still settles late afterwards', async () => {
  const awa = await payer(server, { outcome: 'PENDING' })
  const [{ body: late }, { body: never }] = [await awa.topUp(1000), await awa.topUp(500)]
  await server.advance(1)
  expect((await awa.delete('/me', { pin })).body.code).toBe('payment_under_way')
  await server.advance(day)
  expect((await awa.delete('/me', { pin })).status).toBe(204)
  await runErasure()

  const jobOf = async ({ id }) =>
    (await server.db.select().from(transfers).where(eq(transfers.transactionId, id)))[0]
  await endOrder(server.deps, (await jobOf(late)).reference, { state: 'succeeded' })
  await server.advance(day)
  expect(await jobOf(late)).toMatchObject({ verdict: 'succeeded', suspense: 1000 })
  expect((await jobOf(never)).verdict).toBeNull()

  await runErasure(29 * day)
  expect(await placesWith(new RegExp(awa.phone.slice(4)))).toEqual([])
  expect((await auditBooks(server.db)).isClean).toBe(true)
})
