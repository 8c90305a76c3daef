import { z } from 'zod'
import { basic, hasAccount, holder, type Payment, startOperator } from './operator'

const countries = {
  CI: { target: 'mtnivorycoast', msisdn: /^22505\d{8}$/ },
  BJ: { target: 'mtnbenin', msisdn: /^22901\d{8}$/ },
}
const products = {
  collection: { path: 'requesttopay', party: 'payer', direction: 'collect' },
  disbursement: { path: 'transfer', party: 'payee', direction: 'payout' },
}
// The specification gives `reason` as an object and production as a string, so both occur here.
const standings = {
  pending: { status: 'PENDING' },
  succeeded: { status: 'SUCCESSFUL' },
  declined: { status: 'FAILED', reason: { code: 'APPROVAL_REJECTED', message: 'Rejected' } },
  'no-funds': { status: 'FAILED', reason: 'NOT_ENOUGH_FUNDS' },
  expired: { status: 'FAILED', reason: 'EXPIRED' },
}

const error = (status, code) => ({ status, body: { code, message: code } })
const notFound = error(404, 'RESOURCE_NOT_FOUND')

function describe({ id, reference, amount, outcome }: Payment) {
  return {
    externalId: reference,
    amount: String(amount),
    currency: 'XOF',
    ...(outcome === 'succeeded' && { financialTransactionId: id }),
    ...standings[outcome],
  }
}

export function startMtn(country: keyof typeof countries = 'CI') {
  const { target, msisdn } = countries[country]
  const message = z.string().regex(/^[A-Za-z0-9 ]{1,160}$/)
  const party = z.strictObject({
    partyIdType: z.literal('MSISDN'),
    partyId: z.string().regex(msisdn),
  })

  return startOperator((books) => {
    function order(request, product) {
      const reference = z.uuidv4().parse(request.headers['x-reference-id'])
      const body = z
        .strictObject({
          amount: z.string().regex(/^[1-9]\d*$/),
          currency: z.literal('XOF'),
          externalId: z.literal(reference),
          [product.party]: party,
          payerMessage: message,
          payeeNote: message,
        })
        .parse(request.json())
      if (books.find(reference)) return error(409, 'RESOURCE_ALREADY_EXIST')
      const { partyId } = body[product.party]
      if (!hasAccount(partyId)) return error(500, `${product.party.toUpperCase()}_NOT_FOUND`)
      books.accept({
        reference,
        direction: product.direction,
        msisdn: partyId,
        amount: Number(body.amount),
        callbackUrl: z.url().parse(request.headers['x-callback-url']),
      })
      return { status: 202 }
    }

    function status(reference, product) {
      const payment = books.find(reference)
      return payment?.direction === product.direction
        ? { status: 200, body: describe(payment) }
        : notFound
    }

    function token({ headers }, name) {
      if (headers.authorization !== basic(`${name}-user`, `${name}-secret`)) return { status: 401 }
      const body = {
        access_token: books.issueToken(name),
        token_type: 'access_token',
        expires_in: 3600,
      }
      return { status: 200, body }
    }

    function route(request) {
      const [, method, name, path] = request.line.match(/^(\w+) \/(collection|disbursement)\/(.*)$/)
      const product = products[name]
      const { headers } = request
      const guard = (kind, answer) => ({
        kind,
        answer() {
          if (headers['ocp-apim-subscription-key'] !== `${name}-subscription`)
            return { status: 401 }
          if (kind === 'token') return answer()
          if (!books.isAuthorized(headers, name)) return { status: 401 }
          const isTargeted = headers['x-target-environment'] === target
          return isTargeted ? answer() : error(500, 'NOT_ALLOWED_TARGET_ENVIRONMENT')
        },
      })
      const line = `${method} ${path}`
      if (line === 'POST token/') return guard('token', () => token(request, name))
      if (line === `POST v1_0/${product.path}`) return guard('order', () => order(request, product))
      if (line === 'GET v1_0/account/balance') {
        const availableBalance = String(name === 'disbursement' ? books.float : 0)
        return guard('balance', () => ({
          status: 200,
          body: { availableBalance, currency: 'XOF' },
        }))
      }

      const [, reference] = line.match(`^GET v1_0/${product.path}/(.+)$`) ?? []
      if (reference) return guard('status', () => status(reference, product))
      const [, active] = line.match(/^GET v1_0\/accountholder\/msisdn\/(\d+)\/active$/) ?? []
      if (active)
        return guard('holder', () => ({ status: 200, body: { result: hasAccount(active) } }))
      const [, named] = line.match(/^GET v1_0\/accountholder\/MSISDN\/(\d+)\/basicuserinfo$/)
      const body = { given_name: holder.firstName, family_name: holder.lastName }
      return guard('holder', () => (hasAccount(named) ? { status: 200, body } : notFound))
    }

    return {
      route,
      callback: (payment) => ({
        method: payment.direction === 'collect' ? 'PUT' : 'POST',
        body: describe(payment),
      }),
      settings: (url) => ({
        URL: url,
        ...Object.fromEntries(
          Object.keys(products).flatMap((name) => [
            [`${name.toUpperCase()}_SUBSCRIPTION_KEY`, `${name}-subscription`],
            [`${name.toUpperCase()}_API_USER`, `${name}-user`],
            [`${name.toUpperCase()}_API_KEY`, `${name}-secret`],
          ]),
        ),
      }),
    }
  })
}
