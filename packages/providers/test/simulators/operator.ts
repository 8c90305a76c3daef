import { randomUUID } from 'node:crypto'
import { EventEmitter, once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'

/** On a page or link, `pending` is unpaid and `confirming` is paid but not yet final. */
export type Outcome = 'pending' | 'confirming' | 'succeeded' | 'declined' | 'expired' | 'no-funds'

export interface Payment {
  /** The operator's own id. */
  id: string
  /** As the caller gave it. */
  reference: string
  direction: 'collect' | 'payout'
  msisdn: string
  amount: number
  outcome: Outcome
  callbackUrl?: string
}

/** `silence` holds the reply back, `hang-up` drops the connection. */
export type Mishap = 'silence' | 'hang-up' | 'http-500' | 'html-page'

export const holder = { firstName: 'Aïcha', lastName: 'N’Guessan' }

/** Numbers that end in 00 have no mobile money account. */
export const hasAccount = (msisdn: string) => !msisdn.endsWith('00')

export const basic = (user: string, password: string) =>
  `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`

const brokenReplies = {
  'http-500': { status: 500, body: { code: 'INTERNAL_PROCESSING_ERROR', message: 'Error' } },
  'html-page': {
    status: 200,
    type: 'text/html',
    body: '<html><body>Request Rejected</body></html>',
  },
}

/** How an operator behaves until a test says otherwise. */
const goodDay = {
  /** How payments stand when they are accepted. */
  firstOutcome: 'pending' as Outcome,
  /** Happens to the reply to the next order, after or instead of its acceptance. */
  nextMishap: undefined as { kind: Mishap; isAccepted: boolean } | undefined,
  /** Happens to every status reply while it is set. */
  statusMishap: undefined as Mishap | undefined,
  /** Happens to every call while it is set, and nothing is accepted. */
  outage: undefined as Mishap | undefined,
  /** The service's balance. A larger payout is refused; a smaller one does not lower it. */
  float: 5_000_000,
  /** Runs between accepting an order and answering it. */
  beforeReply: undefined as ((payment: Payment) => Promise<unknown>) | undefined,
}

/** What an operator knows, and the controls that a test has over it. */
function createBooks() {
  const tokens = new Map<string, string>()
  const payments: Payment[] = []
  return {
    ...goodDay,
    payments,
    /** Requests that broke the wire format. */
    violations: [] as string[],
    counts: { token: 0, order: 0, status: 0, holder: 0, balance: 0 },
    events: new EventEmitter(),
    issueToken(scope = '') {
      const token = randomUUID()
      tokens.set(`Bearer ${token}`, scope)
      return token
    },
    isAuthorized: (headers, scope = '') => tokens.get(headers.authorization) === scope,
    expireTokens: () => tokens.clear(),
    find: (reference: string) => payments.find((payment) => payment.reference === reference),
    isShortOf(direction: Payment['direction'], amount: number) {
      return direction === 'payout' && amount > this.float
    },
    accept(order: Omit<Payment, 'id' | 'outcome'>) {
      // With no 2 it holds no dial code, so a search of the log never takes it for a phone number.
      const id = `00${randomUUID().replace(/[\D2]/g, '')}`.padEnd(20, '0').slice(0, 20)
      const isShort = this.isShortOf(order.direction, order.amount)
      const payment: Payment = { ...order, id, outcome: isShort ? 'no-funds' : this.firstOutcome }
      payments.push(payment)
      return payment
    },
  }
}
export type Books = ReturnType<typeof createBooks>

interface Dialect {
  /** The settings that reach it, without their operator's prefix. */
  settings(url: string): Record<string, string>
  /** Throws on a request that breaks the format. `answer` runs unless a mishap prevents it. */
  route(request): { kind: keyof Books['counts']; answer(): { status: number; type?; body? } }
  callback?(payment: Payment): { method: string; body: object; headers?: object; path?: string }
}

/** Serves one operator's wire format on loopback. */
export async function startOperator(createDialect: (books: Books) => Dialect) {
  const books = createBooks()
  const dialect = createDialect(books)

  async function handle(request) {
    const { kind, answer } = dialect.route(request)
    books.counts[kind]++
    if (books.outage) return books.outage
    if (kind === 'status' && books.statusMishap) return books.statusMishap
    if (kind !== 'order') return answer()

    const mishap = books.nextMishap
    if (mishap && !mishap.isAccepted) {
      books.nextMishap = undefined
      return mishap.kind
    }
    const known = books.payments.length
    const reply = answer()
    const accepted = books.payments[known]
    if (!accepted) return reply
    books.nextMishap = undefined
    await books.beforeReply?.(accepted)
    return mishap?.kind ?? reply
  }

  const server = createServer(async (incoming, response) => {
    const { pathname, searchParams } = new URL(incoming.url, 'http://127.0.0.1')
    const body = await text(incoming).catch(() => '')
    const request = {
      line: `${incoming.method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      headers: incoming.headers,
      body,
      json() {
        if (incoming.headers['content-type'] !== 'application/json') throw new Error('not JSON')
        return JSON.parse(body)
      },
      form() {
        const type = incoming.headers['content-type']
        if (!type.startsWith('application/x-www-form-urlencoded')) throw new Error('not a form')
        return Object.fromEntries(new URLSearchParams(body))
      },
    }
    const result = await handle(request).catch((error) => {
      books.violations.push(`${request.line}: ${error.message}`)
      return { status: 400 }
    })
    if (result === 'silence') return void books.events.emit('silence')
    if (result === 'hang-up') return void response.destroy()
    const reply = typeof result === 'string' ? brokenReplies[result] : result
    response.writeHead(reply.status, { 'content-type': reply.type ?? 'application/json' })
    response.end(reply.type ? reply.body : JSON.stringify(reply.body))
  })
  // Under load, closing an idle connection can race with its next request.
  server.keepAliveTimeout = 0
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`

  return Object.assign(books, {
    url,
    recover: () => void Object.assign(books, goodDay),
    /** Environment variables for `serve`, under a prefix such as `MTN_CI`. */
    environment: (prefix: string) =>
      Object.fromEntries(
        Object.entries({ ...dialect.settings(url), REAL_MONEY_HOST: '127.0.0.1' }).map(
          ([name, value]) => [`${prefix}_${name}`, value],
        ),
      ),
    /** Tells the server about a payment, truly or not. Returns the HTTP status. */
    async callBack(payment: Payment, address = payment.callbackUrl) {
      if (new URL(address).hostname !== '127.0.0.1') throw new Error('Callbacks stay on loopback')
      const {
        method,
        body,
        headers,
        path = '',
      } = dialect.callback?.(payment) ?? {
        method: 'POST',
        body: payment,
      }
      const reply = await fetch(address + path, {
        method,
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(body),
      })
      await reply.arrayBuffer()
      return reply.status
    },
    async close() {
      server.close()
      server.closeAllConnections()
      await once(server, 'close')
    },
  })
}
