import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import {
  createClient,
  createPostgresDatabase,
  uncommonPin as pin,
  randomPhone,
} from '@snp/api/testing'
import { connectPostgres } from '@snp/db'
import { createKannel } from '@snp/providers/real'
import { freePorts, startKannel } from '@snp/providers/testing'
import { pino } from 'pino'
import { afterAll, describe, expect, inject, onTestFinished, test } from 'vitest'
import { prepareFor } from '../src/database'
import { generateKeys, launch, runCommand } from './launch'
import { startOperators } from './support/operators'
import { serviceSettings } from './support/service'

const kannel = await startKannel()
afterAll(kannel.close)
const { simulators, environment } = await startOperators()
const database = await createPostgresDatabase()
const dataDir = await mkdtemp(join(tmpdir(), 'snp-serve-'))
const [port] = await freePorts(1)
const url = `https://127.0.0.1:${port}`
const fingerprints = ['ab', '0C'].map((byte) => Array(32).fill(byte).join(':'))
const env = {
  DATABASE_URL: database.url,
  PUBLIC_URL: url,
  LOG_LEVEL: 'debug',
  APP_LINKS_ANDROID_ID: 'example.wallet.app',
  APP_LINKS_ANDROID_FINGERPRINTS: fingerprints.join(', '),
  APP_LINKS_IOS_ID: 'ABCDE12345.example.wallet.app',
  ...serviceSettings,
  ...(await generateKeys()),
  ...inject('tls'),
  ...kannel.environment,
  ...environment,
}
const anyPort = ['--port', '0', '--data-dir', dataDir]
const server = await launch(['serve', '--port', String(port), '--data-dir', dataDir], env)
afterAll(async () => {
  await server.stop()
  await database.drop()
  await rm(dataDir, { recursive: true })
})
const anonymous = createClient(url)

async function smsTo(phone) {
  const find = () => kannel.messages.findLast(({ to }) => to === phone)
  await expect.poll(find).toBeDefined()
  return find()
}

async function signIn(phone) {
  const [code] = (await smsTo(phone)).text.match(/\d{6}/)
  const { body } = await anonymous.post('/auth/verify', { phone, code })
  return createClient(url, body.token)
}

test('a phone finds the owner’s apps in the two files that vouch for them', async () => {
  async function read(name) {
    const reply = await fetch(`${url}/.well-known/${name}`, { redirect: 'error' })
    expect(reply.headers.get('content-type')).toMatch(/^application\/json/)
    return reply.json()
  }
  expect(await read('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'example.wallet.app',
        sha256_cert_fingerprints: fingerprints.map((each) => each.toUpperCase()),
      },
    },
  ])
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: [env.APP_LINKS_IOS_ID], components: [{ '/': '/app/*' }, { '/': '/c/*' }] },
  ])
})

describe('sign-in codes through Kannel', () => {
  test('a member signs in with the code that the SMS centre received, in their language', async () => {
    const phone = randomPhone()
    await anonymous.post('/auth/otp', { phone }, { 'accept-language': 'fr' })
    const { from, text } = await smsTo(phone)
    expect(from).toBe('SNP')
    expect(text).toMatch(/^Code de connexion Wallet Sénégal : \d{6}\. Ne le partagez jamais\.$/)
    const [code] = text.match(/\d{6}/)
    const wrong = code === '123456' ? '654321' : '123456'
    expect((await anonymous.post('/auth/verify', { phone, code: wrong })).body.code).toBe(
      'wrong_code',
    )
    expect((await (await signIn(phone)).get('/me')).status).toBe(200)
  })

  test('a gateway that is down gives a clear error, and the next try works', async () => {
    const phone = randomPhone()
    const { status, body } = await kannel.whileDown(() => anonymous.post('/auth/otp', { phone }))
    expect([status, body.message]).toEqual([503, 'We could not send the SMS. Please try again.'])
    await anonymous.post('/auth/otp', { phone })
    expect((await (await signIn(phone)).get('/me')).status).toBe(200)
    expect(server.output()).toContain('SMS not sent')
    expect(server.output()).not.toMatch(new RegExp(`secret|${phone.slice(1)}`))
  })

  test.each(['Réinitialisé à 9h & 100% sûr + l’accès', 'Réinitialisé à 9h & 100% + dès'])(
    '"%s" arrives unchanged',
    async (text) => {
      const { KANNEL_URL: URL, KANNEL_USERNAME: USERNAME, KANNEL_PASSWORD: PASSWORD } = env
      const options = {
        log: pino({ enabled: false }),
        startDeadline: () => AbortSignal.timeout(60_000),
      }
      const phone = randomPhone()
      await createKannel({ URL, USERNAME, PASSWORD, SENDER: 'SNP' }, options).send(phone, text)
      expect((await smsTo(phone)).text).toBe(text)
    },
  )
})

describe('serve', () => {
  test('moves money in and out through an operator, given only settings', async () => {
    const mtn = simulators['mtn-ci']
    mtn.beforeReply = (payment) => mtn.callBack(Object.assign(payment, { outcome: 'succeeded' }))
    const phone = `${randomPhone().slice(0, -1)}1`
    await anonymous.post('/auth/otp', { phone })
    const member = await signIn(phone)
    const interests = ['music', 'tech', 'art']
    await member.put('/me/profile', { handle: 'awa', displayName: 'Awa', interests })
    await member.post('/me/pin', { pin })
    const { lookupId } = (await member.post('/methods/lookup', { kind: 'mtn', msisdn: phone })).body
    const methodId = (await member.post('/methods', { lookupId })).body.id

    for (const [path, amount] of [
      ['/topups', 5_000],
      ['/withdrawals', 2_000],
    ]) {
      const { id } = (await member.pay(path, { methodId, amount, pin })).body
      await expect
        .poll(async () => (await member.get(`/transactions/${id}`)).body.status)
        .toBe('completed')
    }
    expect((await member.get('/wallet')).body.balance).toBe(3_000)
    expect(mtn.payments.splice(0).map(({ direction, amount }) => [direction, amount])).toEqual([
      ['collect', 5_000],
      ['payout', 2_000],
    ])
  })

  test('is paused and reopened from the command line, with no restart', async () => {
    const phone = randomPhone()
    await anonymous.post('/auth/otp', { phone })
    const member = await signIn(phone)
    const run = async (line: string) => (await runCommand(line.split(' '), env)).output
    expect(await run('pause')).toBe('Paused: all money.\n')
    expect(await run('pause mtn-ci --withdrawals')).toBe(
      'Paused: mtn-ci withdrawals.\nStill paused: all money.\n',
    )
    expect(await run('pause mtn')).toContain('These are: mtn-ci top-ups, mtn-ci withdrawals')
    expect((await member.get('/pauses')).body).toMatchObject({
      isAllPaused: true,
      transfers: [{ kind: 'mtn', countries: ['CI'], direction: 'payout' }],
    })
    expect(await run('resume')).toBe('Reopened: all money.\nStill paused: mtn-ci withdrawals.\n')
    expect(await run('resume mtn-ci')).toBe(
      'Was not paused: mtn-ci top-ups.\nReopened: mtn-ci withdrawals.\n',
    )
    expect((await member.get('/pauses')).body).toMatchObject({ isAllPaused: false, transfers: [] })
  })

  test('has no stand-in controls', async () => {
    const { body } = await anonymous.get('/openapi.json')
    expect(Object.keys(body.paths).filter((path) => path.includes('stand-in'))).toEqual([])
    expect((await anonymous.post('/stand-in/clock', { advanceSeconds: 1 })).status).toBe(404)
    expect((await anonymous.get('/health')).body.mode).toBe('serve')
  })

  test('and demo refuse each other’s database', async () => {
    const play = await createPostgresDatabase()
    onTestFinished(play.drop)
    const db = connectPostgres(play.url)
    await prepareFor(db, 'demo').finally(db.close)
    const refusal = {
      code: 1,
      output: expect.stringContaining('Play money and real money never mix'),
    }
    expect(await runCommand(['serve', ...anyPort], { ...env, DATABASE_URL: play.url })).toEqual(
      refusal,
    )
    expect(await runCommand(['demo', ...anyPort], env)).toEqual(refusal)
  })

  test('refuses keys other than the database’s, and takes a new one in front of the old', async () => {
    const { ENCRYPTION_KEYS, HASHING_KEY } = await generateKeys()
    const refusal = { code: 1, output: expect.stringContaining('used with other keys') }
    expect(await runCommand(['serve', ...anyPort], { ...env, HASHING_KEY })).toEqual(refusal)
    expect(await runCommand(['serve', ...anyPort], { ...env, ENCRYPTION_KEYS })).toEqual(refusal)
    const rotated = await launch(['serve', ...anyPort], {
      ...env,
      ENCRYPTION_KEYS: `${ENCRYPTION_KEYS},${env.ENCRYPTION_KEYS}`,
    })
    expect(await rotated.stop()).toEqual([0, null])
  })
})

test('migrate needs only the database, and can be repeated', async () => {
  expect(await runCommand(['migrate'], { DATABASE_URL: database.url })).toEqual({
    code: 0,
    output: 'The database is up to date.\n',
  })
})

describe('providers check', () => {
  const linesOf = ({ output }) =>
    output
      .trim()
      .split('\n')
      .filter((line) => !/ account |^WARNING/.test(line))
      .map((line) => line.split(/ +/, 2).join(' '))
  const subjects = `mtn-ci mtn-ci mtn-bj mtn-bj orange-ci orange-ml orange-ml orange-bf orange-sn
    orange-sn moov-bj moov-bf moov-ml kannel`.split(/\s+/)

  test('passes right credentials, and asks no account for money', async () => {
    const result = await runCommand(['providers', 'check'], env)
    expect(linesOf(result)).toEqual(subjects.map((subject) => `ok ${subject}`))
    expect(result.code).toBe(0)
    const charged = Object.values(simulators).flatMap(({ payments }) =>
      payments.filter(({ msisdn }) => msisdn),
    )
    expect(charged).toEqual([])
  })

  test('warns of an operator that nobody can withdraw to, and of a float that is low', async () => {
    simulators['orange-sn'].float = 12_000
    const kept = Object.entries(env).filter(([name]) => !name.startsWith('MTN_BJ_DISBURSEMENT'))
    const { output } = await runCommand(['providers', 'check'], Object.fromEntries(kept))
    expect(output).toContain('ok      mtn-ci withdrawal account holds 5,000,000 XOF')
    expect(output.match(/^WARNING.*/gm)).toEqual([
      'WARNING mtn-bj takes top-ups, but nobody can withdraw to it: set the three MTN_BJ_DISBURSEMENT keys',
      'WARNING orange-ci takes top-ups, but nobody can withdraw to it: set the ORANGE_BUSINESS_CI settings',
      'WARNING orange-sn withdrawal account holds 12,000 XOF, less than the largest withdrawal',
    ])
  })

  test('names every wrong credential', async () => {
    const spoiled = Object.entries(env).map(([name, value]) => [
      name,
      value.replace('secret', 'wrong'),
    ])
    const result = await runCommand(['providers', 'check'], Object.fromEntries(spoiled))
    expect(linesOf(result)).toEqual(subjects.map((subject) => `FAILED ${subject}`))
    expect(result.output).toContain('FAILED  kannel user name and password: sendsms: HTTP 403')
    expect(result.code).toBe(1)
  })
})
