import { z } from 'zod'
import { basic, hasAccount, type Payment, startOperator } from './operator'
import { issueOrangeToken } from './orange-web-payment'

const callbackPassword = 'callback-password-of-a-test'
const services = { debit: 'collect', credit: 'payout' }
const standings = {
  pending: { status: 'PENDING' },
  succeeded: { status: 'SUCCESS' },
  declined: { status: 'FAILED', message: 'Opération refusée' },
  expired: { status: 'FAILED', message: 'Le délai de validation est dépassé' },
  'no-funds': { status: 'FAILED', message: 'Solde insuffisant' },
}

const orderSchema = z.strictObject({
  peerId: z.string().regex(/^\d{8}$/),
  peerIdType: z.literal('msisdn'),
  amount: z.int().positive(),
  currency: z.literal('XOF'),
  transactionId: z.string().regex(/^[A-Za-z0-9-]{1,29}$/),
})

const invalid = (description) => ({
  status: 400,
  body: { code: 24, message: 'Invalid body field', description },
})

function describe({ id, reference, amount, msisdn, outcome }: Payment) {
  const details = { transactionId: reference, txnId: id, peerId: msisdn, amount, currency: 'XOF' }
  return { ...standings[outcome], transactionData: details }
}

/** The Orange Money Business API, in a country with numbers of 8 digits. */
export function startOrangeBusiness(country: 'bf' | 'ml') {
  return startOperator((books) => {
    function order(request, direction) {
      const { peerId, amount, transactionId } = orderSchema.parse(request.json())
      if (books.find(transactionId)) return invalid('The transaction id is already used.')
      if (!hasAccount(peerId)) return invalid('The customer account is unknown.')
      books.accept({ reference: transactionId, direction, msisdn: peerId, amount })
      return { status: 202, body: { transactionId, status: 'PENDING' } }
    }

    function status(reference, direction) {
      const payment = books.find(reference)
      return payment?.direction === direction
        ? { status: 200, body: describe(payment) }
        : { status: 404, body: { code: 60, message: 'Resource not found' } }
    }

    function route(request) {
      if (request.line === 'POST /oauth/v3/token') {
        return { kind: 'token', answer: () => issueOrangeToken(books, request) }
      }
      const [, method, service, reference] = request.line.match(
        `^(\\w+) /om_partner_api/v1/${country}/(debit|credit)(?:/transactions/(.+))?$`,
      )
      z.literal(reference ? 'GET' : 'POST').parse(method)
      return {
        kind: reference ? 'status' : 'order',
        answer() {
          if (!books.isAuthorized(request.headers)) return { status: 401, body: { code: 42 } }
          return reference
            ? status(reference, services[service])
            : order(request, services[service])
        },
      }
    }

    return {
      route,
      callback: (payment) => ({
        method: 'POST',
        path: '/notifications',
        headers: { authorization: basic('orange', callbackPassword) },
        body: describe(payment),
      }),
      settings: (url) => ({
        URL: url,
        CLIENT_ID: 'client',
        CLIENT_SECRET: 'client-secret',
        CALLBACK_PASSWORD: callbackPassword,
      }),
    }
  })
}
