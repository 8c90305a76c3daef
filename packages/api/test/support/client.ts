import { randomInt, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { WebSocket } from 'ws'

export const pin = '1234'
/** For `serve`, which refuses the commonest PINs. */
export const uncommonPin = '7391'

/** Calls the API over real HTTP, as an outside client would. */
export function createClient(url: string, token?: string) {
  async function call(method: string, path: string, body?: unknown, headers = {}) {
    const isForm = body instanceof FormData
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isForm ? body : JSON.stringify(body),
    })
    const bytes = Buffer.from(await response.arrayBuffer())
    const isJson = response.headers.get('content-type')?.includes('json') && bytes.length > 0
    const reply = isJson ? JSON.parse(bytes.toString()) : undefined
    return { status: response.status, headers: response.headers, body: reply, bytes }
  }

  return {
    call,
    get: (path: string, headers = {}) => call('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers = {}) => call('POST', path, body, headers),
    put: (path: string, body?: unknown) => call('PUT', path, body),
    patch: (path: string, body?: unknown) => call('PATCH', path, body),
    delete: (path: string, body?: unknown) => call('DELETE', path, body),
    /** A money route, with a fresh idempotency key unless one is given. */
    pay: (path: string, body: unknown, key: string = randomUUID()) =>
      call('POST', path, body, { 'idempotency-key': key }),
  }
}

/** Opens a signed-in socket. `frames` fills as they arrive: wait for one with `expect.poll`. */
export async function openSocket(url: string, token: string, options = {}) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`, options)
  const frames: ReturnType<typeof JSON.parse>[] = []
  socket.on('message', (data) => frames.push(JSON.parse(String(data))))
  const closed = new Promise((resolve) => socket.once('close', resolve))
  await once(socket, 'open')
  const send = (frame: unknown) => socket.send(JSON.stringify(frame))
  send({ type: 'auth', token })
  await once(socket, 'message')
  const ofType = (type: string) => frames.filter((frame) => frame.type === type)
  return { socket, frames, ofType, send, closed, close: () => socket.close() }
}

/** An MTN number in Côte d'Ivoire. It never ends in 99, which the stand-in provider fails. */
export function randomPhone() {
  return `+22505${String(randomInt(10_000_000)).padStart(7, '0')}${randomInt(9)}`
}

/** With an SMS code alone, which leaves a returning member's session unconfirmed. */
export async function signInByCode(url: string, phone = randomPhone()) {
  const anonymous = createClient(url)
  await anonymous.post('/auth/otp', { phone })
  const { body } = await anonymous.post('/auth/verify', {
    phone,
    code: '123456',
    termsVersion: 'demo',
  })
  const { token, isNew, isConfirmed } = body
  return { ...createClient(url, token), phone, token, isNew, isConfirmed }
}

/** As the owner does: a returning member also gives the PIN. */
export async function signIn(url: string, phone = randomPhone()) {
  const client = await signInByCode(url, phone)
  if (client.isConfirmed === false) await client.post('/auth/confirm', { pin })
  return client
}

type Client = Awaited<ReturnType<typeof signIn>>

/** Links the member's own MTN number. Returns the method's id. */
export async function linkOwnNumber(client: Client) {
  const { body: lookup } = await client.post('/methods/lookup', {
    kind: 'mtn',
    msisdn: client.phone,
  })
  return (await client.post('/methods', { lookupId: lookup.lookupId })).body.id
}

/** Tops up through the stand-in, which it leaves set to succeed at once. */
async function topUp(client: Client, amount: number) {
  await client.post('/stand-in/provider', { outcome: 'SUCCESSFUL' })
  let { body } = await client.pay('/topups', { methodId: await linkOwnNumber(client), amount })
  while (body.status === 'pending') ({ body } = await client.get(`/transactions/${body.id}`))
  if (body.status !== 'completed') throw new Error(`No top-up: ${JSON.stringify(body)}`)
}

/** Signs up a member with a profile and a PIN, on any demo server. */
export async function signUp(url: string, { balance = 0, phone = randomPhone(), ...profile } = {}) {
  const client = await signIn(url, phone)
  const { body: me } = await client.put('/me/profile', {
    handle: `m${client.phone.slice(4)}`,
    displayName: 'Test Member',
    interests: ['music', 'football', 'cooking'],
    ...profile,
  })
  await client.post('/me/pin', { pin })
  if (balance > 0) await topUp(client, balance)
  return {
    ...client,
    id: me.id,
    handle: me.handle,
    displayName: me.displayName,
    listen: () => openSocket(url, client.token),
    wallet: async () => (await client.get('/wallet')).body,
    balance: async () => (await client.get('/wallet')).body.balance,
    /** Links a number, by default the member's own, and gives the method. */
    async link(msisdn = client.phone, kind = 'mtn') {
      const { body } = await client.post('/methods/lookup', { kind, msisdn })
      return (await client.post('/methods', { lookupId: body.lookupId })).body
    },
    send: (to: { id: string }, amount: number, extra = {}, key?: string) =>
      client.pay('/sends', { recipientId: to.id, amount, pin, ...extra }, key),
  }
}
