import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { clientFrameSchema } from '@snp/contract'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { WebSocket } from 'ws'
import { z } from 'zod'
import { addSampleOperators } from '../src/demo'
import { createClient, startServer } from './support'
import { drain, sendMessage } from './support/chat'
import { newDevice } from './support/devices'
import { createHousehold, secret } from './walk/household'
import { listOperations, perform } from './walk/operations'
import { badBodies, badCursors, badTexts, badValues, sampleOf } from './walk/samples'

const server = await startServer()
const operations = listOperations((await server.anonymous.get('/openapi.json')).body)
const frameSchemas = clientFrameSchema.options.map((frame) =>
  z.toJSONSchema(frame, { io: 'input' }),
)
const call = (token, operation, request) => perform(server.url, token, operation, request)
const isForOperators = ({ path, isPublic }) => path.startsWith('/support') && !isPublic
/** These may end or change the account that calls them, so each gets a new one. */
const isOnOneself = ({ path, method }) => method !== 'GET' && /^\/(me|auth)\b/.test(path)

async function signInOperator() {
  const credentials = { name: 'sample_first', password: 'play-money', code: '123456' }
  return (await createClient(server.url).post('/support/sign-in', credentials)).body
}
await addSampleOperators(server.deps)

function leaksOf({ owner, friend }) {
  const phones = [owner, friend].map(({ phone }) => phone.slice(4))
  return new RegExp(
    [secret, ...phones, owner.token, 'pinHash', 'sealed[A-Z]', 'providerToken'].join('|'),
  )
}

describe('every route', () => {
  test('refuses nobody, except the few that are public', async () => {
    const open = []
    for (const operation of operations) {
      const request = operation.sample(randomUUID())
      const replies = [
        await call(undefined, operation, request),
        await call('forged', operation, request),
      ]
      if (operation.isPublic || replies.some(({ status }) => status !== 401))
        open.push(operation.name)
    }
    expect(open.sort()).toEqual([
      'GET /health',
      'GET /interests',
      'GET /pay-links/{id}',
      'GET /service',
      'GET /stand-in/samples',
      'POST /auth/otp',
      'POST /auth/verify',
      'POST /stand-in/samples/{id}/session',
      'POST /support/sign-in',
    ])
  })

  test('of the console refuses members, and every other refuses operators', async () => {
    const [member, operator] = await Promise.all([server.member(), signInOperator()])
    for (const operation of operations.filter(({ isPublic }) => !isPublic)) {
      const { token } = isForOperators(operation) ? member : operator
      const { status } = await call(token, operation, operation.sample(member.id))
      expect.soft(status, operation.name).toBe(401)
    }
  })

  test('treats another member’s things as if they did not exist', async () => {
    // Time stands still, or the household's pending top-up would be polled during the walk.
    const stopped = vi.spyOn(server.deps.clock, 'now').mockReturnValue(server.deps.clock.now())
    onTestFinished(() => stopped.mockRestore())
    const household = await createHousehold(server)
    const before = await household.snapshot()
    const newStranger = () => server.member({ balance: 50_000 })
    const usual = await newStranger()
    const forMembers = operations.filter((each) => !each.isPublic && !isForOperators(each))

    async function walk(targets, check) {
      for (const operation of forMembers) {
        const { token } = isOnOneself(operation) ? await newStranger() : usual
        const unknown = await call(token, operation, operation.sample(randomUUID()))
        expect
          .soft(unknown.text, `${operation.name} needs a sample`)
          .not.toContain('invalid_request')
        expect.soft(unknown.text, operation.name).not.toMatch(leaksOf(household))
        for (const [name, id] of operation.takesId ? Object.entries(targets) : []) {
          const reply = await call(token, operation, operation.sample(id))
          const label = `${operation.name} with ${name}`
          expect.soft(reply.text, label).not.toMatch(leaksOf(household))
          expect.soft(reply.status, label).toBeLessThan(500)
          check?.(reply, unknown, label)
        }
      }
    }

    await walk(household.ids, (reply, unknown, label) =>
      expect.soft(reply.status, label).toBe(unknown.status),
    )
    expect(await household.snapshot()).toEqual(before)
    // A member can be seen, followed and paid by anyone, so here only the leaks count.
    await walk({ member: household.owner.id })
  })

  test('refuses a session with a code and no PIN, except the few that it needs', async () => {
    const stopped = vi.spyOn(server.deps.clock, 'now').mockReturnValue(server.deps.clock.now())
    onTestFinished(() => stopped.mockRestore())
    const household = await createHousehold(server)
    const { owner, friend, ids } = household
    const { token } = await newDevice(server, owner)
    const before = await household.snapshot()
    const open = new Set()
    for (const operation of operations.filter((each) => !each.isPublic && !isForOperators(each))) {
      const { name, takesId, sample } = operation
      const takesPin = sample(owner.id).body?.pin
      if (takesPin || isOnOneself(operation)) {
        // A guess counts, and the others change the account, so each has a member of its own.
        const device = await newDevice(server, await server.member())
        const request = sample(friend.id)
        if (takesPin) request.body = { ...request.body, pin: '0000', currentPin: '0000' }
        const { text } = await call(device.token, operation, request)
        if (!text.includes(takesPin ? 'wrong_pin' : 'confirmation_required')) open.add(name)
        continue
      }
      for (const id of takesId ? [owner.id, friend.id, ...Object.values(ids)] : [owner.id]) {
        const { status, text } = await call(token, operation, sample(id))
        if (status !== 403 || !text.includes('confirmation_required')) open.add(name)
        expect.soft(status, name).toBeLessThan(500)
        expect.soft(text.replace(owner.phone, ''), name).not.toMatch(leaksOf(household))
      }
    }
    expect(await household.snapshot()).toEqual(before)
    expect([...open].sort()).toEqual([
      'DELETE /me/number-change',
      'DELETE /me/pin-reset',
      'GET /discover',
      'GET /explore',
      'GET /feed',
      'GET /handles/{handle}',
      'GET /me',
      'GET /me/pin-reset',
      'GET /me/standing',
      'GET /media/{key}',
      'GET /posts/{id}',
      'GET /posts/{id}/comments',
      'GET /stories',
      'GET /users/{id}',
      'GET /users/{id}/posts',
      'GET /users/{id}/{list}',
      'POST /auth/sign-out',
      'POST /me/help',
      'POST /me/pin',
      'POST /me/pin-reset',
      'POST /me/pin-reset/code',
      'POST /stand-in/clock',
    ])
  })

  test('answers malformed input without a fault', { timeout: 300_000 }, async () => {
    const { owner, friend, ids } = await createHousehold(server)
    const spoil = (part, names, values) =>
      names.flatMap((name) => values(name).map((value) => ({ ...part, [name]: value })))

    for (const operation of operations) {
      const caller = isForOperators(operation)
        ? signInOperator()
        : isOnOneself(operation)
          ? server.member()
          : owner
      const { token } = await caller
      // Pointed at something real, a bad value gets as far as the database.
      let good = operation.sample(randomUUID())
      for (const id of operation.takesId ? [friend.id, ...Object.values(ids)] : []) {
        good = operation.sample(id)
        if ((await call(token, operation, good)).status < 400) break
      }
      const { params, query, body } = good
      const changes = [
        ...spoil(params, Object.keys(params), () => badTexts).map((params) => ({ params })),
        ...spoil(query, operation.queryNames, (name) =>
          name === 'cursor' ? badCursors : badTexts,
        ).map((query) => ({ query })),
        ...spoil(body, Object.keys(body ?? {}), () => badValues).map((body) => ({ body })),
        ...(operation.method === 'GET' ? [] : badBodies).map((rawBody) => ({ rawBody })),
      ]
      const replies = await Promise.all(
        changes.map((change) => call(token, operation, { ...good, ...change })),
      )
      const faults = changes.filter((_, index) => replies[index].status >= 500)
      expect
        .soft(
          faults.map((change) => JSON.stringify(change).slice(0, 200)),
          operation.name,
        )
        .toEqual([])
    }
  })
})

describe('every socket frame', () => {
  test('from nobody closes the socket', async () => {
    const { id } = await server.member()
    for (const schema of frameSchemas) {
      const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`)
      await once(socket, 'open')
      socket.send(JSON.stringify(sampleOf(schema, id)))
      expect((await once(socket, 'close'))[0]).toBe(4401)
    }
  })

  test('from another member reveals and changes nothing', async () => {
    const household = await createHousehold(server)
    const before = await household.snapshot()
    const [stranger, accomplice] = await Promise.all([server.member(), server.member()])
    const socket = await stranger.listen()
    for (const schema of frameSchemas) {
      for (const id of Object.values(household.ids)) {
        const frame = sampleOf(schema, id)
        const toAccomplice = { ...frame, recipientId: accomplice.id }
        for (const each of [frame, toAccomplice, { ...toAccomplice, mediaKey: undefined }])
          socket.send(each)
      }
      await drain(socket)
    }
    expect(await household.snapshot()).toEqual(before)

    await household.owner.send(household.friend, 100, { note: secret })
    await drain(socket)
    expect(JSON.stringify(socket.frames)).not.toMatch(leaksOf(household))
    expect(socket.frames.filter(({ message }) => message?.attachment)).toEqual([])
  })

  test('from a session with a code and no PIN is refused, and it hears nothing', async () => {
    const household = await createHousehold(server)
    const { owner, friend, ids } = household
    const socket = await (await newDevice(server, owner)).listen()
    const before = await household.snapshot()
    for (const schema of frameSchemas) {
      for (const id of [friend.id, ids.post, ids.message]) socket.send(sampleOf(schema, id))
    }
    await drain(socket)
    await expect.poll(() => socket.ofType('pong')).toHaveLength(4)
    expect(await household.snapshot()).toEqual(before)

    await owner.send(friend, 100, { note: secret })
    await sendMessage(await friend.listen(), owner, { text: secret })
    await drain(socket)
    const heard = new Set(socket.frames.map(({ type, code }) => code ?? type))
    expect([...heard].sort()).toEqual(['confirmation_required', 'pong', 'ready'])
  })

  test('that is malformed gets a refusal, and the socket lives on', async () => {
    const { socket, friend } = await createHousehold(server)
    for (const schema of frameSchemas) {
      for (const name of Object.keys(schema.properties)) {
        for (const value of badValues) {
          socket.send({
            ...sampleOf(schema, friend.id),
            id: randomUUID(),
            mediaKey: undefined,
            [name]: value,
          })
        }
        await drain(socket)
      }
    }
    for (const text of badBodies) socket.socket.send(text)
    await drain(socket)
    const codes = new Set(socket.frames.map(({ code }) => code))
    expect(codes).toContain('invalid_request')
    expect(codes).not.toContain('internal')
  })
})
