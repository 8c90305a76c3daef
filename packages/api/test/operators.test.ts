import { caseRoutes, moderationRoutes, operatorRoutes } from '@snp/contract/support'
import { operatorLog, operators } from '@snp/db'
import { expect, test, vi } from 'vitest'
import { addSampleOperators } from '../src/demo/operators'
import {
  addOperator,
  disableOperator,
  makeCredentials,
  resetOperator,
} from '../src/support/operators'
import { createClient, startServer } from './support'

// Without the demo's fixed code, as under `serve`.
const server = await startServer({ isRateLimited: true, isSampleOperatorCode: undefined })
const { deps } = server

function signInWith(name, { password, totp }, extra = {}) {
  const code = totp.generate({ timestamp: deps.clock.now().getTime() })
  return server.anonymous.post('/support/sign-in', { name, password, code, ...extra })
}

async function operator(name: string) {
  const credentials = makeCredentials(name)
  await addOperator(deps, name, credentials)
  const signIn = (extra = {}) => signInWith(name, credentials, extra)
  const enter = async () => createClient(server.url, (await signIn()).body.token)
  return { credentials, signIn, enter }
}

test('signing in takes the password and the authenticator’s code', async () => {
  const { signIn, credentials } = await operator('needs_both')
  const lateCode = credentials.totp.generate({ timestamp: deps.clock.now().getTime() - 120_000 })
  for (const wrong of [{ password: 'guess' }, { code: lateCode }, { name: 'nobody' }]) {
    expect((await signIn(wrong)).body.code).toBe('wrong_sign_in')
  }
  const { body } = await signIn({ name: ' Needs_Both ' })
  const overview = await createClient(server.url, body.token).get('/support/overview')
  expect(overview.body.operatorName).toBe('needs_both')

  const stored = JSON.stringify(await server.db.select().from(operators))
  expect(stored).toContain('$argon2id$')
  expect(stored).not.toContain(credentials.password)
  expect(stored).not.toContain(credentials.totp.secret.base32)
})

test('a code works once, also when tried twice at the same moment', async () => {
  const { signIn, credentials } = await operator('replayed')
  const code = credentials.totp.generate({ timestamp: deps.clock.now().getTime() })
  const replies = await Promise.all([signIn({ code }), signIn({ code })])
  expect(replies.map(({ body }) => body.code).sort()).toEqual(['code_used', undefined])
  deps.clock.advance(30)
  expect((await signIn()).status).toBe(200)
})

test('the sample operators’ fixed code is the demo’s alone', async () => {
  await addSampleOperators(deps)
  const sample = { name: 'sample_first', password: 'play-money', code: '123456' }
  expect((await server.anonymous.post('/support/sign-in', sample)).body.code).toBe('wrong_sign_in')
})

test('a session ends after 8 hours, at sign-out, at a reset and when disabled', async () => {
  const { enter } = await operator('leaving')
  const endings = [
    () => deps.clock.advance(8 * 3600),
    (client) => client.post('/support/sign-out'),
    () => disableOperator(deps, 'leaving'),
  ]
  for (const end of endings) {
    deps.clock.advance(30)
    const client = await enter()
    expect((await client.get('/support/log')).status).toBe(200)
    await end(client)
    expect((await client.get('/support/log')).status).toBe(401)
  }

  const fresh = makeCredentials('leaving')
  await resetOperator(deps, 'leaving', fresh)
  const client = createClient(server.url, (await signInWith('leaving', fresh)).body.token)
  expect((await client.get('/support/log')).status).toBe(200)
  await resetOperator(deps, 'leaving', makeCredentials('leaving'))
  expect((await client.get('/support/log')).status).toBe(401)
})

test('a sign-in that a reset overtakes gets no session', async () => {
  const { signIn } = await operator('overtaken')
  vi.spyOn(deps.db, 'atomically').mockImplementationOnce(async (work) => {
    await resetOperator(deps, 'overtaken', makeCredentials('overtaken'))
    return deps.db.atomically(work)
  })
  expect((await signIn()).body.code).toBe('wrong_sign_in')
})

test('a member’s token opens no support route, and an operator’s no member route', async () => {
  const member = await server.member()
  const routes = [operatorRoutes, moderationRoutes, caseRoutes].flatMap(Object.values)
  for (const { method, path } of routes.filter((route) => route !== operatorRoutes.signIn)) {
    expect((await member.call(method, path.replace(/:\w+/, member.id))).status, path).toBe(401)
  }
  const client = await (await operator('no_member')).enter()
  expect((await client.get('/wallet')).status).toBe(401)
})

test('the log cannot be edited', async () => {
  await expect(server.db.delete(operatorLog)).rejects.toThrow()
  await expect(server.db.update(operatorLog).set({ targetId: null })).rejects.toThrow()
})

test('ten wrong codes stop the guessing, and wrong passwords lock nobody out', async () => {
  const { signIn } = await operator('guessed')
  for (let tries = 0; tries < 11; tries++) await signIn({ password: 'guess' })
  expect((await signIn()).status).toBe(200)
  for (let tries = 0; tries < 9; tries++) await signIn({ code: '000000' })
  deps.clock.advance(30)
  expect((await signIn()).body.code).toBe('rate_limited')
})

test('one address gets 60 tries in 15 minutes', async () => {
  deps.clock.advance(900)
  const guess = { name: 'nobody', password: 'guess', code: '000000' }
  const replies = await Promise.all(
    Array.from({ length: 61 }, () => server.anonymous.post('/support/sign-in', guess)),
  )
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1)
})
