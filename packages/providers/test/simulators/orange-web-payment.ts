import { z } from 'zod'
import { basic, startOperator } from './operator'

const base = '/orange-money-webpay/xx/v1'
const statuses = {
  pending: 'INITIATED',
  confirming: 'PENDING',
  succeeded: 'SUCCESS',
  declined: 'FAILED',
  expired: 'EXPIRED',
}

const shortText = z.string().min(1).max(30)
const address = z.url().max(120)
const pageSchema = z.strictObject({
  merchant_key: z.string(),
  currency: z.literal('XOF'),
  order_id: shortText,
  amount: z.int().positive(),
  return_url: address,
  cancel_url: address,
  notif_url: address,
  lang: z.enum(['fr', 'en']),
  reference: shortText,
})
const querySchema = z.strictObject({ order_id: shortText, amount: z.int(), pay_token: z.string() })

/** The token call of api.orange.com. */
export function issueOrangeToken(books, request) {
  z.strictObject({ grant_type: z.literal('client_credentials') }).parse(request.form())
  if (request.headers.authorization !== basic('client', 'client-secret')) return { status: 401 }
  const body = { token_type: 'Bearer', access_token: books.issueToken(), expires_in: '3600' }
  return { status: 200, body }
}

export function startOrangeWebPayment() {
  return startOperator((books) => {
    function order(request) {
      if (!books.isAuthorized(request.headers)) return { status: 401 }
      const { merchant_key, order_id, amount, notif_url } = pageSchema.parse(request.json())
      if (merchant_key !== 'merchant-secret') return { status: 403 }
      const { id } = books.accept({
        reference: order_id,
        direction: 'collect',
        msisdn: '',
        amount,
        callbackUrl: notif_url,
      })
      const tokens = { pay_token: `pay-${id}`, notif_token: `notif-${id}` }
      const payment_url = `https://orange.invalid/pay/${id}`
      return { status: 201, body: { status: 201, message: 'OK', ...tokens, payment_url } }
    }

    function status(request) {
      if (!books.isAuthorized(request.headers)) return { status: 401 }
      const { order_id, amount, pay_token } = querySchema.parse(request.json())
      const payment = books.find(order_id)
      if (pay_token !== `pay-${payment?.id}` || amount !== payment.amount) return { status: 404 }
      const txnid = payment.outcome === 'pending' ? '' : payment.id
      return { status: 201, body: { status: statuses[payment.outcome], order_id, txnid } }
    }

    const routes = {
      'POST /oauth/v3/token': ['token', (request) => issueOrangeToken(books, request)],
      [`POST ${base}/webpayment`]: ['order', order],
      [`POST ${base}/transactionstatus`]: ['status', status],
    }

    return {
      route(request) {
        const [kind, answer] = routes[request.line]
        return { kind, answer: () => answer(request) }
      },
      callback: ({ id, outcome }) => ({
        method: 'POST',
        body: { status: statuses[outcome], notif_token: `notif-${id}`, txnid: id },
      }),
      settings: (url) => ({
        URL: url,
        CLIENT_ID: 'client',
        CLIENT_SECRET: 'client-secret',
        MERCHANT_KEY: 'merchant-secret',
        COUNTRY_PATH: 'xx',
      }),
    }
  })
}
