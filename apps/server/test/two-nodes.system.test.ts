import { copyFile, readFile, stat } from 'node:fs/promises'
import { join } from 'node:path'
import {
  createClient,
  openSocket,
  uncommonPin as pin,
  startObjectStore,
  uploadPhoto,
} from '@snp/api/testing'
import { connectPostgres } from '@snp/db'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { launch, runCommand } from './launch'
import { makeCertificate } from './support/certificate'
import { startCluster } from './support/cluster'

const store = await startObjectStore()
afterAll(store.stop)
const bucket = {
  S3_URL: store.settings.endpoint,
  S3_BUCKET: store.settings.bucket,
  S3_ACCESS_KEY_ID: store.settings.accessKeyId,
  S3_SECRET_ACCESS_KEY: store.settings.secretAccessKey,
}
const { urls, nodes, env, folder, db, sql, postgres, signUp } = await startCluster(bucket)
const send = (from, to, amount, note?) =>
  from.pay('/sends', { recipientId: to.id, amount, note, pin })

test('a member signs in, tops up and sends on one node, and is seen live on the other', async () => {
  const [awa, kofi] = await Promise.all([signUp(10_000), signUp()])
  const { ofType } = await openSocket(urls[1], kofi.token)
  expect((await send(awa.on[0], kofi, 2_500, 'Loyer')).body.status).toBe('completed')
  await expect
    .poll(() => ofType('txn.status').at(-1))
    .toMatchObject({ transaction: { type: 'receipt', note: 'Loyer' }, wallet: { balance: 2_500 } })

  const key = await uploadPhoto(awa.on[0])
  const { url } = (await awa.on[0].get(`/media/${key}/address`)).body
  expect((await createClient(urls[1]).get(url)).status).toBe(200)
  expect((await store.list()).join()).toContain(key)

  const { headers } = await awa.on[1].get('/wallet')
  expect(headers.get('strict-transport-security')).toBe('max-age=31536000')
  await expect.poll(nodes[1].output).toContain(`"reqId":"${headers.get('x-request-id')}"`)
  const log = nodes.map((node) => node.output()).join('')
  for (const secret of [awa.token, awa.phone.slice(4), 'Loyer', url.split('=')[1]]) {
    expect(log).not.toContain(secret)
  }
})

test('plain HTTP gets no answer, and serve does not start without TLS or a proxy', async () => {
  await expect(fetch(`${urls[0].replace('https', 'http')}/health`)).rejects.toThrow()
  expect(await runCommand(['serve'], { ...env, TLS_CERT_FILE: '', TLS_KEY_FILE: '' })).toEqual({
    code: 1,
    output: expect.stringContaining('never travels over plain HTTP'),
  })
})

test('signing out on one node closes the socket on the other', async () => {
  const { token, on } = await signUp()
  const { closed } = await openSocket(urls[1], token)
  await on[0].post('/auth/sign-out')
  expect(await closed).toBe(4401)
})

test('limits on PINs and codes count both nodes together', async () => {
  const [awa, kofi] = await Promise.all([signUp(1_000), signUp()])
  const both = (count, call) =>
    Promise.all(Array.from({ length: count }, (_, n) => call(awa.on[n % 2])))
  const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length

  const guess = { recipientId: kofi.id, amount: 100, pin: '0000' }
  const guesses = await both(12, (node) => node.pay('/sends', guess))
  expect([countOf(guesses, 403), countOf(guesses, 423)]).toEqual([4, 8])
  const codes = await both(12, (node) => node.post('/auth/otp', { phone: awa.phone }))
  expect(countOf(codes, 429)).toBe(3)
})

test('metrics are on their own port, and each node hears the other', async () => {
  const [, address] = /Metrics at (\S+)/.exec(nodes[0].output())
  const read = async () => (await fetch(address)).text()
  await expect.poll(read).toMatch(/^snp_ledger_audit_timestamp_seconds [1-9]/m)
  expect(await read()).toContain('\nsnp_live_peers 1\n')
  expect((await createClient(urls[0]).get('/metrics')).status).toBe(404)
})

test('the console and its routes are on loopback, and not on the public port', async () => {
  expect(nodes[0].consoleUrl).toMatch(/^http:\/\/127\.0\.0\.1:/)
  const [outside, inside] = [urls[0], nodes[0].consoleUrl].map((url) => createClient(url))
  const credentials = { name: 'nobody', password: 'wrong', code: '123456' }
  expect((await inside.post('/support/sign-in', credentials)).body.code).toBe('wrong_sign_in')
  expect((await inside.get('/')).headers.get('content-type')).toContain('text/html')
  expect((await inside.get('/interests')).status).toBe(404)
  expect((await outside.post('/support/sign-in', credentials)).status).toBe(404)
  expect((await outside.get('/console/')).status).toBe(404)
  expect(String((await outside.get('/openapi.json')).bytes)).not.toContain('/support/')
})

test('behind a proxy, a console off loopback refuses plain HTTP, and a reload ends nothing', async () => {
  const proxied = { TLS_CERT_FILE: '', TLS_KEY_FILE: '', TRUSTED_PROXIES: '127.0.0.1' }
  const settings = { ...env, ...proxied, CONSOLE_HOST: '0.0.0.0' }
  const node = await launch(['serve', '--port', '0', '--data-dir', folder], settings)
  const support = createClient(`http://127.0.0.1:${new URL(node.consoleUrl).port}`)
  onTestFinished(async () => void (await node.stop()))
  expect((await support.get('/support/log')).body.code).toBe('tls_required')
  process.kill(node.pid, 'SIGHUP')
  await expect.poll(node.output).toContain('no certificate to reload')
  expect((await support.get('/support/log', { 'x-forwarded-proto': 'https' })).status).toBe(401)
})

test('a renewed certificate is taken without a restart', async () => {
  const files = makeCertificate(folder)
  const node = await launch(['serve', '--port', '0', '--data-dir', folder], { ...env, ...files })
  onTestFinished(async () => void (await node.stop()))
  const readHealth = async () => (await fetch(`${node.url}/health`)).status
  await expect(readHealth()).rejects.toMatchObject({
    cause: { code: 'DEPTH_ZERO_SELF_SIGNED_CERT' },
  })
  for (const [name, path] of Object.entries(files)) await copyFile(env[name], path)
  process.kill(node.pid, 'SIGHUP')
  await expect.poll(readHealth).toBe(200)
})

test('a backup brings back money, notes, PINs and photos, and pays no withdrawal again', async () => {
  const [awa, kofi] = await Promise.all([signUp(10_000), signUp()])
  const sent = (await send(awa.on[0], kofi, 1_000, 'Loyer')).body
  const key = await uploadPhoto(awa.on[0])
  const photo = (await awa.on[0].get(`/media/${key}`)).bytes
  // A withdrawal that no worker takes before the dump.
  await sql('alter table transfers alter leased_until set default now() + interval $$1 hour$$')
  const payout = (await awa.on[0].pay('/withdrawals', { methodId: awa.methodId, amount: 500, pin }))
    .body
  await sql('alter table transfers alter leased_until drop default')

  const [backup, keys, dataDir] = ['backup', 'keys.env', 'restored'].map((name) =>
    join(folder, name),
  )
  const saved = await runCommand(['backup', backup, '--keys', keys, '--data-dir', folder], env)
  expect(saved).toMatchObject({ code: 0 })
  expect((await stat(keys)).mode & 0o777).toBe(0o600)
  expect(await readFile(keys, 'utf8')).toContain(`HASHING_KEY=${env.HASHING_KEY}\n`)

  await sql('create database restored')
  const DATABASE_URL = postgres.urlOf('restored')
  const restore = () =>
    runCommand(['restore', backup, '--keys', keys, '--data-dir', dataDir], { DATABASE_URL })
  expect(await restore()).toEqual({ code: 0, output: expect.stringContaining('books are clean') })
  expect(await restore()).toEqual({
    code: 1,
    output: expect.stringContaining('already has tables'),
  })

  const noBucket = Object.fromEntries(Object.keys(bucket).map((name) => [name, '']))
  const restored = await launch(['serve', '--port', '0', '--data-dir', dataDir], {
    ...env,
    ...noBucket,
    DATABASE_URL,
  })
  onTestFinished(async () => void (await restored.stop()))
  const again = createClient(restored.url, awa.token)
  expect((await again.get(`/transactions/${sent.id}`)).body.note).toBe('Loyer')
  expect((await again.get(`/media/${key}`)).bytes).toEqual(photo)
  expect((await send(again, kofi, 100)).status).toBe(201)
  expect((await again.get('/wallet')).body.balance).toBe(8_400)

  const copy = connectPostgres(DATABASE_URL)
  const marks = { name: '', text: 'select submissions from transfers where transaction_id = $1' }
  expect(await sql(marks.text, [payout.id])).toEqual([{ submissions: 0 }])
  expect(await copy.run(marks, [payout.id]).finally(copy.close)).toEqual([{ submissions: 1 }])
})

test('a node told to stop finishes the send under way, and the other node hears of it', async () => {
  const [awa, kofi] = await Promise.all([signUp(1_000), signUp()])
  const { ofType } = await openSocket(urls[0], kofi.token)
  const leaving = await openSocket(urls[1], awa.token)
  const { reply, exit } = await db.atomically(async (tx) => {
    await tx.run({ name: '', text: 'select from wallets where user_id = $1 for update' }, [awa.id])
    const reply = send(awa.on[1], kofi, 400)
    await expect.poll(() => sql('select from pg_locks where not granted')).toHaveLength(1)
    const exit = nodes[1].stop()
    await leaving.closed
    return { reply, exit }
  })
  expect((await reply).status).toBe(201)
  expect(await exit).toEqual([0, null])
  await expect.poll(() => ofType('txn.status').at(-1)?.wallet.balance).toBe(400)
})
