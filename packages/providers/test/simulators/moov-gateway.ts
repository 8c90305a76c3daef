import { z } from 'zod'
import { basic, hasAccount, holder, startOperator } from './operator'

const statuses = { pending: '15', succeeded: '0', declined: '12', expired: '12', 'no-funds': '12' }
const login = basic('merchant', 'merchant-secret')

const countries = {
  BF: {
    base: '/gateway/3pp/transaction/process',
    authorization: login,
    destination: z.string().regex(/^226\d{8}$/),
    amount: z.int().positive(),
    unknownRequest: '11',
    unknownSubscriber: '11',
  },
  ML: {
    base: '/apiaccess',
    paths: {
      'mror-transaction-ussd': '/CustomerPayOnlineMerchant',
      'transfer-api-transaction': '/OnlineMerchantTransferMoneytoCustomer',
      'process-check-transaction': '/SearchTransactionByExtID',
      'process-check-subscriber': '/QueryCustomerStatus',
    },
    authorization: login.replace('Basic', 'Bearer'),
    destination: z.string().regex(/^\d{8}$/),
    amount: z
      .string()
      .regex(/^[1-9]\d*$/)
      .transform(Number),
    unknownRequest: '15',
    unknownSubscriber: '12',
  },
}

export function startMoovGateway(country: keyof typeof countries) {
  const { base, paths, authorization, unknownRequest, unknownSubscriber, ...fields } =
    countries[country]
  const querySchema = z.strictObject({ 'request-id': z.string().min(1) })
  const subscriberSchema = querySchema.extend({
    destination: fields.destination,
    ...(country === 'ML' && { 'extended-data': z.strictObject({}) }),
  })
  const payoutSchema = querySchema.extend({
    ...fields,
    remarks: z.string(),
    'extended-data': z.strictObject({}),
  })
  const pushSchema = payoutSchema.extend({ message: z.string() })

  return startOperator((books) => {
    function accept(direction, { 'request-id': reference, destination, amount }) {
      if (!hasAccount(destination)) return { status: unknownSubscriber }
      const { id, outcome } = books.accept({ direction, reference, msisdn: destination, amount })
      // A push is answered "0" as soon as the prompt is sent.
      return { 'trans-id': id, status: direction === 'collect' ? '0' : statuses[outcome] }
    }

    function status(query) {
      const outcome = books.find(query['request-id'])?.outcome
      return { 'trans-id': 'CHKTRANS.1', status: statuses[outcome] ?? unknownRequest }
    }

    function subscriber({ destination }) {
      if (!hasAccount(destination)) return { status: unknownSubscriber }
      const details = {
        msisdn: destination,
        status: 'ACTIVE',
        firstname: holder.firstName,
        lastname: holder.lastName,
      }
      return {
        status: '0',
        'extended-data': { data: { 'subscriber-details': JSON.stringify(details) } },
      }
    }

    const commands = {
      'mror-transaction-ussd': ['order', pushSchema, (push) => accept('collect', push)],
      'transfer-api-transaction': ['order', payoutSchema, (payout) => accept('payout', payout)],
      'process-check-transaction': ['status', querySchema, status],
      'process-check-subscriber': ['holder', subscriberSchema, subscriber],
    }

    function route(request) {
      const command = request.headers['command-id']
      z.literal(`POST ${base}${paths?.[command] ?? ''}`).parse(request.line)
      const [kind, schema, run] = commands[command]
      return {
        kind,
        answer() {
          if (request.headers.authorization !== authorization) return { status: 401 }
          const body = schema.parse(request.json())
          return { status: 200, body: { 'request-id': body['request-id'], ...run(body) } }
        },
      }
    }

    return {
      route,
      settings: (url) => ({ URL: url + base, USERNAME: 'merchant', PASSWORD: 'merchant-secret' }),
    }
  })
}
