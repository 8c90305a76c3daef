import { constants, generateKeyPairSync, privateDecrypt } from 'node:crypto'
import { z } from 'zod'
import { hasAccount, holder, type Payment, startOperator } from './operator'

/** The one-time code that every customer of this simulator is given. */
export const sonatelCode = '654321'

const wallet = '/api/eWallet/v1'
const statuses = {
  pending: 'ACCEPTED',
  succeeded: 'SUCCESS',
  declined: 'REJECTED',
  expired: 'CANCELLED',
}

const number = z.string().regex(/^7\d{8}$/)
const customer = z.strictObject({ idType: z.literal('MSISDN'), id: number })
const common = {
  amount: z.strictObject({ value: z.int().positive(), unit: z.literal('XOF') }),
  reference: z.string().min(1),
}
const paymentSchema = z.strictObject({
  ...common,
  customer: customer.extend({ otp: z.string() }),
  partner: z.strictObject({ idType: z.literal('CODE'), id: z.literal('123456') }),
})
const cashInSchema = z.strictObject({
  ...common,
  customer,
  partner: customer.extend({ id: z.literal('771234567'), encryptedPinCode: z.base64() }),
  receiveNotification: z.boolean(),
})

const problem = (code, detail) => ({
  status: 400,
  body: { title: 'Bad Request', status: '400', code, detail },
})
const noAccount = problem('2000', 'Customer account does not exist')
const summarize = ({ id, reference, outcome }: Payment) => ({
  reference,
  transactionId: id,
  status: statuses[outcome],
})

export function startSonatel() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })

  /** Node no longer strips PKCS#1 v1.5 padding: 0, 2, bytes that are not 0, then 0. */
  function decrypt(base64) {
    const key = { key: privateKey, padding: constants.RSA_NO_PADDING }
    const block = privateDecrypt(key, Buffer.from(base64, 'base64'))
    return block.readUInt16BE() === 2 && block.subarray(block.indexOf(0, 2) + 1).toString()
  }

  return startOperator((books) => {
    function accept(direction, { reference, customer, amount }) {
      if (!hasAccount(customer.id)) return noAccount
      const payment = books.accept({
        reference,
        direction,
        msisdn: customer.id,
        amount: amount.value,
      })
      return { status: 200, body: summarize(payment) }
    }

    function token(request) {
      const { grant_type, client_id, client_secret } = request.form()
      z.literal('client_credentials').parse(grant_type)
      if (client_id !== 'client' || client_secret !== 'client-secret') return { status: 401 }
      return { status: 200, body: { access_token: books.issueToken(), expires_in: 299 } }
    }

    function pay(request) {
      const order = paymentSchema.parse(request.json())
      return order.customer.otp === sonatelCode
        ? accept('collect', order)
        : problem('4004', 'Invalid OTP')
    }

    function cashIn(request) {
      const order = cashInSchema.parse(request.json())
      z.literal('2468').parse(decrypt(order.partner.encryptedPinCode))
      return accept('payout', order)
    }

    function search({ query }) {
      const { reference } = z.strictObject({ reference: z.string() }).parse(query)
      const body = books.payments
        .filter((payment) => payment.reference === reference)
        .map((payment) => ({
          ...summarize(payment),
          amount: { value: payment.amount, unit: 'XOF' },
        }))
      return { status: 200, body }
    }

    function account({ query }) {
      const { msisdn } = z
        .strictObject({ msisdn: number, type: z.literal('customer') })
        .parse(query)
      const body = { ...holder, barred: false, suspended: false }
      return hasAccount(msisdn) ? { status: 200, body } : noAccount
    }

    const key = publicKey.export({ format: 'der', type: 'spki' }).toString('base64')
    const routes = {
      'POST /oauth/v1/token': ['token', token],
      'GET /api/account/v1/publicKeys': [
        'holder',
        () => ({ status: 200, body: { key, keyId: '1' } }),
      ],
      [`POST ${wallet}/payments/onestep`]: ['order', pay],
      [`POST ${wallet}/cashins`]: ['order', cashIn],
      [`GET ${wallet}/transactions`]: ['status', search],
      [`GET ${wallet}/account`]: ['holder', account],
    }

    return {
      route(request) {
        const [kind, answer] = routes[request.line]
        const isAllowed = kind === 'token' || books.isAuthorized(request.headers)
        return { kind, answer: () => (isAllowed ? answer(request) : { status: 401 }) }
      },
      callback: (payment) => ({
        method: 'POST',
        headers: { authorization: 'Basic callback-key' },
        body: summarize(payment),
      }),
      settings: (url) => ({
        URL: url,
        CLIENT_ID: 'client',
        CLIENT_SECRET: 'client-secret',
        MERCHANT_CODE: '123456',
        DISTRIBUTOR_NUMBER: '771234567',
        DISTRIBUTOR_PIN: '2468',
      }),
    }
  })
}
