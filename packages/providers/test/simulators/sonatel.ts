import { constants, generateKeyPairSync, privateDecrypt } from 'node:crypto'
import { z } from 'zod'
import { hasAccount, holder, type Payment, startOperator } from './operator'

const wallet = '/api/eWallet'
const distributor = '771234567'
const statuses = {
  pending: 'PENDING',
  confirming: 'ACCEPTED',
  succeeded: 'SUCCESS',
  declined: 'REJECTED',
  expired: 'CANCELLED',
}

const number = z.string().regex(/^\d{9}$/)
const party = z.strictObject({ idType: z.literal('MSISDN'), id: number })
const common = {
  amount: z.strictObject({ value: z.number().min(1), unit: z.literal('XOF') }),
  reference: z.string().max(50),
}
const linkSchema = z.strictObject({
  ...common,
  code: z.literal('123456'),
  name: z.string(),
  validity: z.int().max(86_400),
  callbackSuccessUrl: z.url(),
  callbackCancelUrl: z.url(),
  restrictions: z.strictObject({ isSingleUse: z.literal(true), payerMsisdn: number }),
})
const cashInSchema = z.strictObject({
  ...common,
  customer: party,
  partner: party.extend({ id: z.literal(distributor), encryptedPinCode: z.base64().length(344) }),
  receiveNotification: z.boolean(),
})

export const sonatelProblem = (status, code, detail = '') => ({
  status,
  body: { type: 'about:blank', title: 'Error', instance: '/', status: `${status}`, code, detail },
})
const noAccount = sonatelProblem(400, '2000', 'Customer account does not exist')
const summarize = ({ id, reference, outcome }: Payment) => ({
  reference,
  transactionId: id,
  status: statuses[outcome],
})

/** After Sonatel's OpenAPI 1.1.0. A link that nobody has tried to pay is no transaction. */
export async function startSonatel() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const controls = {
    pin: '2468',
    /** The third blocks the distributor's account. */
    wrongPins: 0,
    /** The search then shows every transaction as pending. */
    isSearchBehind: false,
    standing: { barred: 'No', suspended: 'No' },
  }

  /** Node no longer strips PKCS#1 v1.5 padding: 0, 2, bytes that are not 0, then 0. */
  function decrypt(base64) {
    const key = { key: privateKey, padding: constants.RSA_NO_PADDING }
    const block = privateDecrypt(key, Buffer.from(base64, 'base64'))
    return block.readUInt16BE() === 2 && block.subarray(block.indexOf(0, 2) + 1).toString()
  }

  const operator = await startOperator((books) => {
    const transactions = () =>
      books.payments.filter(
        ({ direction, outcome }) => direction === 'payout' || outcome !== 'pending',
      )

    function token(request) {
      const { grant_type, client_id, client_secret } = request.form()
      z.literal('client_credentials').parse(grant_type)
      if (client_id !== 'client' || client_secret !== 'client-secret') return { status: 401 }
      return { status: 200, body: { access_token: books.issueToken(), expires_in: 299 } }
    }

    function makeLink(request) {
      const { reference, amount, restrictions, validity } = linkSchema.parse(request.json())
      const { id } = books.accept({
        reference,
        direction: 'collect',
        msisdn: restrictions.payerMsisdn,
        amount: amount.value,
        callbackUrl: z.url().parse(request.headers['x-callback-url']),
      })
      return { status: 200, body: { deepLink: `https://orange.invalid/pay/${id}`, validity } }
    }

    function cashIn(request) {
      const { partner, customer, amount, reference } = cashInSchema.parse(request.json())
      if (controls.wrongPins >= 3 || decrypt(partner.encryptedPinCode) !== controls.pin) {
        return sonatelProblem(
          400,
          `${2010 + Math.min(++controls.wrongPins, 3)}`,
          'Invalid PIN code',
        )
      }
      if (!hasAccount(customer.id)) return noAccount
      if (books.isShortOf('payout', amount.value)) {
        return sonatelProblem(400, '2021', 'Balance insufficient for payer')
      }
      const order = { reference, msisdn: customer.id, amount: amount.value }
      return { status: 200, body: summarize(books.accept({ ...order, direction: 'payout' })) }
    }

    function search({ query }) {
      const { reference } = z.strictObject({ reference: z.string() }).parse(query)
      const body = transactions()
        .filter((payment) => payment.reference === reference)
        .map((payment) => ({
          ...summarize(payment),
          ...(controls.isSearchBehind && { status: 'PENDING' }),
          amount: { value: payment.amount, unit: 'XOF' },
        }))
      return { status: 200, body }
    }

    function status({ line }) {
      const payment = transactions().find(({ id }) => id === line.split('/').at(-2))
      if (!payment) return sonatelProblem(404, '60', 'Resource not found')
      return { status: 200, body: { status: statuses[payment.outcome] } }
    }

    function account({ query }) {
      const type = query.msisdn === distributor ? 'retailer' : 'customer'
      const { msisdn } = z.strictObject({ msisdn: number, type: z.literal(type) }).parse(query)
      const balance = { value: type === 'retailer' ? books.float : 1, unit: 'XOF' }
      const body = { ...holder, ...controls.standing, msisdn, type, balance }
      return hasAccount(msisdn) ? { status: 200, body } : noAccount
    }

    const key = publicKey.export({ format: 'der', type: 'spki' }).toString('base64')
    const keyBody = { key, keyId: '1', keySize: 2048, keyType: 'RSA' }
    const routes = {
      'POST /oauth/v1/token': ['token', token],
      'GET /api/account/v1/publicKeys': ['holder', () => ({ status: 200, body: keyBody })],
      [`POST ${wallet}/v4/qrcode`]: ['order', makeLink],
      [`POST ${wallet}/v1/cashins`]: ['order', cashIn],
      [`GET ${wallet}/v1/transactions`]: ['status', search],
      [`GET ${wallet}/v1/transactions/{id}/status`]: ['status', status],
      [`GET ${wallet}/v1/account`]: ['holder', account],
    }

    function guard(request, answer) {
      if (request.headers['content-type'] !== 'application/json') return { status: 415 }
      return books.isAuthorized(request.headers) ? answer(request) : sonatelProblem(401, '10')
    }

    return {
      route(request) {
        const [kind, answer] = routes[request.line.replace(/\/[\w.]{20}\/status$/, '/{id}/status')]
        return { kind, answer: () => (kind === 'token' ? answer(request) : guard(request, answer)) }
      },
      callback: (payment) => ({ method: 'POST', body: summarize(payment) }),
      settings: (url) => ({
        URL: url,
        CLIENT_ID: 'client',
        CLIENT_SECRET: 'client-secret',
        MERCHANT_CODE: '123456',
        DISTRIBUTOR_NUMBER: distributor,
        DISTRIBUTOR_PIN: controls.pin,
      }),
    }
  })
  return Object.assign(operator, { controls })
}
