import { copyFile, readFile, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { setTimeout } from 'node:timers/promises'
import {
  createClient,
  openSocket,
  uncommonPin as pin,
  randomPhone,
  startObjectStore,
  uploadPhoto,
} from '@snp/api/testing'
import { dayOf } from '@snp/contract'
import { connectPostgres } from '@snp/db'
import { afterAll, describe, expect, onTestFinished, test } from 'vitest'
import { launch, runCommand } from './launch'
import { makeCertificate } from './support/certificate'
import { patience, startCluster } from './support/cluster'
import { issueOperator } from './support/desk'

// These tests read a day's totals, and the clock of `serve` cannot be moved away from midnight.
const untilMidnightMs = 86_400_000 - (Date.now() % 86_400_000)
if (untilMidnightMs < 240_000) await setTimeout(untilMidnightMs)

const store = await startObjectStore()
afterAll(store.stop)
const bucket = {
  S3_URL: store.settings.endpoint,
  S3_BUCKET: store.settings.bucket,
  S3_ACCESS_KEY_ID: store.settings.accessKeyId,
  S3_SECRET_ACCESS_KEY: store.settings.secretAccessKey,
}
const { urls, nodes, env, folder, db, sql, postgres, mtn, startNode, signIn, kannel, signUp } =
  await startCluster(bucket, { isArchived: true })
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

test('an alert that no app showed and an invitation each go through Kannel once', async () => {
  const [awa, kofi] = await Promise.all([signUp(10_000), signUp()])
  const textsTo = (phone) =>
    kannel.messages
      .filter(({ to, text }) => to === phone && !text.includes('sign-in code'))
      .map(({ text }) => text)
  await kofi.on[0].put('/me/preferences', { language: 'fr', theme: 'system' })
  await Promise.all(awa.on.map((node) => send(node, kofi, 2_500)))
  // The clock of `serve` cannot be moved, so the minute passes in the database.
  await sql(
    "update notifications set text_due_at = text_due_at - interval '1 minute' where user_id = $1",
    [kofi.id],
  )
  const folded = ['Wallet Sénégal : Vous avez recu 5 000 F CFA en 2 paiements.']
  await expect.poll(() => textsTo(kofi.phone)).toEqual(folded)

  const phone = randomPhone()
  await awa.on[1].pay('/sends', { phone, amount: 1_000, pin })
  await expect.poll(() => textsTo(phone)).toEqual([expect.stringContaining(`${env.PUBLIC_URL}/c/`)])
  expect(textsTo(kofi.phone)).toEqual(folded)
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
  expect(await read()).toContain('\nsnp_sms_today{share="invitations",outcome="sent"} 1\n')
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

describe('a day with an outage, a dry float and a restore', () => {
  const [backup, keys, statement] = ['backup', 'keys.env', 'relevé.csv'].map((name) =>
    join(folder, name),
  )
  const snp = (...args) => runCommand(args, env)
  const order = ({ on, methodId }, path, amount) => on[1].pay(path, { methodId, amount, pin })
  const read = async ({ on }, path) => (await on[0].get(path)).body
  const stopNodes = () => Promise.all(nodes.map((node) => node.stop('SIGKILL')))
  async function transfer(member, path, amount, status = 'completed') {
    const { id } = (await order(member, path, amount)).body
    await expect.poll(() => read(member, `/transactions/${id}`), patience).toMatchObject({ status })
  }
  async function comeBack(member) {
    Object.assign(member, await signIn(member.phone))
    await member.on[0].post('/auth/confirm', { pin })
  }
  /** All that moved at MTN: the simulator's payments, the owner's funding and MTN's fee. */
  const movedAtMtn = () => [
    { id: 'APPRO-1', amount: 5_000_000, msisdn: '' },
    { id: 'FRAIS-1', amount: -1_250, msisdn: '' },
    ...mtn.payments
      .filter(({ outcome }) => outcome === 'succeeded')
      .map((paid) => ({
        ...paid,
        amount: paid.direction === 'payout' ? -paid.amount : paid.amount,
      })),
  ]
  const firstDay = dayOf(new Date())

  test('is explained to the franc, and pays nobody twice', { timeout: 300_000 }, async () => {
    const [signInAsBefore] = await Promise.all([issueOperator('add', 'adjoa', env), startNode(1)])
    const [awa, kofi, yao] = await Promise.all([signUp(500_000), signUp(), signUp()])
    const sent = (await send(awa.on[0], kofi, 1_000, 'Loyer')).body
    const key = await uploadPhoto(awa.on[0])
    const photo = (await awa.on[0].get(`/media/${key}`)).bytes
    const paused = async () => (await read(awa, '/pauses')).transfers.map((each) => each.direction)

    mtn.outage = 'http-500'
    const caught = `/transactions/${(await order(yao, '/topups', 2_000)).body.id}`
    await expect.poll(paused, patience).toContain('collect')
    expect((await order(awa, '/topups', 100)).body.code).toBe('top_ups_paused')
    Object.assign(mtn, { outage: undefined, float: 0 })
    await snp('resume', 'mtn-ci')
    await sql('update transfers set due_at = now() where due_at is not null')
    // It failed if its node had no token yet, and is sent again otherwise. The statement checks both.
    await expect
      .poll(async () => (await read(yao, caught)).status, patience)
      .toMatch(/failed|completed/)

    await transfer(awa, '/withdrawals', 40_000, 'reversed')
    await expect.poll(paused, patience).toEqual(['payout'])
    mtn.float = 5_000_000
    await snp('resume', 'mtn-ci')

    // A withdrawal that the dump shows as unsent, and that is paid right after it.
    await sql('alter table transfers alter leased_until set default now() + interval $$1 hour$$')
    const open = `/transactions/${(await order(awa, '/withdrawals', 500)).body.id}`
    await sql('alter table transfers alter leased_until drop default')
    expect(await snp('backup', backup, '--keys', keys, '--data-dir', folder)).toMatchObject({
      code: 0,
    })
    expect((await stat(keys)).mode & 0o777).toBe(0o600)
    expect(await readFile(keys, 'utf8')).toContain(`HASHING_KEY=${env.HASHING_KEY}\n`)
    await sql('update transfers set leased_until = null')
    await expect.poll(() => read(awa, open), patience).toMatchObject({ status: 'completed' })
    await transfer(awa, '/withdrawals', 300_000)
    await transfer(awa, '/topups', 75_000)
    await send(awa.on[1], kofi, 100_000)
    await transfer(kofi, '/withdrawals', 90_000)

    await stopNodes()
    const ordersBefore = mtn.counts.order
    await sql('create database restored')
    env.DATABASE_URL = postgres.urlOf('restored')
    for (const name of Object.keys(bucket)) delete env[name]
    const restore = () =>
      runCommand(['restore', backup, '--keys', keys, '--data-dir', join(folder, 'data')], {
        DATABASE_URL: env.DATABASE_URL,
      })
    expect(await restore()).toEqual({ code: 0, output: expect.stringContaining('money is frozen') })
    expect(await restore()).toEqual({
      code: 1,
      output: expect.stringContaining('already has tables'),
    })
    await Promise.all([startNode(0), startNode(1)])

    expect((await order(awa, '/withdrawals', 300_000)).body.details).toEqual({ reason: 'restored' })
    expect((await signInAsBefore(nodes[0])).refusal).toBe('wrong_sign_in')
    await Promise.all([awa, kofi].map(comeBack))
    expect((await read(awa, `/transactions/${sent.id}`)).note).toBe('Loyer')
    expect((await awa.on[1].get(`/media/${key}`)).bytes).toEqual(photo)
    expect((await order(awa, '/withdrawals', 300_000)).body.code).toBe('money_paused')
    await expect.poll(() => read(awa, open), patience).toMatchObject({ status: 'completed' })

    const today = dayOf(new Date())
    const rows = movedAtMtn().map(({ id, amount, msisdn }) =>
      [today.split('-').reverse().join('/'), id, amount.toLocaleString('fr'), msisdn].join(';'),
    )
    await writeFile(
      statement,
      ['Relevé MTN', '', 'Date;Référence;Montant;Numéro', ...rows].join('\r\n'),
    )
    const reconcile = (...flags) =>
      snp('reconcile', 'mtn-ci', statement, '--from', firstDay, '--to', today, ...flags)
    const { code, output } = await reconcile(
      ...'--date Date --reference Référence --amount Montant --number Numéro'.split(' '),
    )
    expect([code, output.match(/^Only there/gm)?.length], output).toEqual([2, 5])
    expect(await snp('resume')).toEqual({ code: 1, output: expect.stringContaining('for: mtn-ci') })

    const [first, second] = await Promise.all([
      issueOperator('reset', 'adjoa', env).then((signInAt) => signInAt(nodes[0])),
      issueOperator('add', 'sekou', env).then((signInAt) => signInAt(nodes[1])),
    ])
    const reason = 'On the statement'
    expect((await first.put('/support/pauses/all', { isPaused: false, reason })).body.code).toBe(
      'paused_by_owner',
    )
    for (const [kind, amount, member] of [
      ['funding', 5_000_000],
      ['fee', 1_250],
      ['top_up', 75_000, awa],
      ['withdrawal', 300_000, awa],
      ['withdrawal', 90_000, kofi],
    ]) {
      const reference = movedAtMtn().find((moved) => Math.abs(moved.amount) === amount).id
      expect(output).toContain(reference)
      const booking = { providerId: 'mtn-ci', kind, amount, reference, day: today, reason }
      const { id } = (await first.post('/support/bookings', { ...booking, memberId: member?.id }))
        .body
      await second.post(`/support/proposals/${id}/approval`)
    }
    expect(await reconcile()).toEqual({
      code: 0,
      output: expect.stringContaining(`${rows.length} matched, 0 to explain`),
    })
    expect((await snp('resume')).code).toBe(0)
    expect(await read(awa, '/wallet')).toMatchObject({ balance: 273_500 })
    expect(await read(kofi, '/wallet')).toMatchObject({ balance: 0, owed: 0 })
    expect((await order(awa, '/withdrawals', 300_000)).body.code).toBe('insufficient_balance')
    expect(mtn.counts.order).toBe(ordersBefore)
    await transfer(awa, '/withdrawals', 3_500)

    const report = (await snp('report', '--day', dayOf(new Date()), '--csv')).output
    const atMtn = movedAtMtn().reduce((sum, { amount }) => sum + amount, 0)
    expect(report.match(/(?<=,(?:mtn-ci|Total),Closing,)\d+/g)).toEqual(Array(3).fill(`${atMtn}`))
    expect(report).toContain(',Suspense,Closing,-89000\r\n')
  })

  test('ends with a lost disk, and the log archive brings back the last archived send', {
    timeout: 300_000,
  }, async () => {
    const restored = connectPostgres(env.DATABASE_URL)
    onTestFinished(restored.close)
    const ask = async (query) =>
      (await restored.run({ name: '', text: `select (${query}) as it` }, []))[0].it
    const [awa, kofi, signInAt] = await Promise.all([
      signUp(10_000),
      signUp(),
      issueOperator('add', 'ama', env),
    ])
    const operator = await signInAt(nodes[0])
    const isUnprotected = async () => (await operator.get('/support/books')).body.isUnprotected
    expect(await isUnprotected()).toBe(true)
    await postgres.copyInFull()
    await expect.poll(isUnprotected, patience).toBe(false)

    await send(awa.on[0], kofi, 1_234)
    const segment = await ask('pg_walfile_name(pg_switch_wal())')
    await expect
      .poll(
        () =>
          ask(`select count(*)::int from pg_ls_archive_statusdir() where name = '${segment}.done'`),
        patience,
      )
      .toBe(1)
    // The nodes are left running, as an owner in a hurry would leave them.
    await postgres.recoverFromArchive()
    await expect.poll(() => ask('pg_is_in_recovery()'), patience).toBe(false)
    expect((await read(kofi, '/wallet')).details).toEqual({ reason: 'restored' })
    await comeBack(kofi)
    expect((await read(kofi, '/wallet')).balance).toBe(1_234)
    expect((await send(kofi.on[0], awa, 100)).body.code).toBe('money_paused')
    const output = nodes.map((node) => node.output()).join('')
    expect(output.match(/All money is frozen/g)).toHaveLength(1)
  })

  test('a freeze by hand waits for the nodes to stop, and can be lifted without a statement', async () => {
    await expect.poll(() => nodes[0].output()).toContain('the live channel is back')
    expect(await snp('freeze')).toEqual({
      code: 1,
      output: expect.stringContaining('Stop every node'),
    })
    await Promise.all(nodes.map((node) => node.stop()))
    expect((await snp('freeze', '--since', '2026-01-05')).code).toBe(0)
    expect((await snp('pause', 'mtn-ci', '--top-ups')).output).toContain('Still paused: all money.')
    expect(await snp('resume')).toEqual({
      code: 1,
      output: expect.stringContaining('from 2026-01-05'),
    })
    expect(await snp('resume', '--unreconciled', 'mtn-ci')).toEqual({
      code: 0,
      output: 'Reopened: all money.\nStill paused: mtn-ci top-ups.\n',
    })
  })
})
