import { z } from 'zod'
import { basic, hasAccount, holder, startOperator } from './operator'

const path = '/gateway/3pp/transaction/process'
const statuses = { pending: '15', succeeded: '0', declined: '12', expired: '12' }

const querySchema = z.strictObject({ 'request-id': z.string().min(1) })
const subscriberSchema = querySchema.extend({ destination: z.string().regex(/^226\d{8}$/) })
const payoutSchema = subscriberSchema.extend({
  amount: z.int().positive(),
  remarks: z.string(),
  'extended-data': z.strictObject({}),
})
const pushSchema = payoutSchema.extend({ message: z.string() })

export function startMoovBurkina() {
  return startOperator((books) => {
    function accept(direction, { 'request-id': reference, destination, amount }) {
      if (!hasAccount(destination)) return { status: '12' }
      const { id, outcome } = books.accept({ direction, reference, msisdn: destination, amount })
      // A push is answered "0" as soon as the prompt is sent.
      return { 'trans-id': id, status: direction === 'collect' ? '0' : statuses[outcome] }
    }

    function status(query) {
      const outcome = books.find(query['request-id'])?.outcome ?? 'pending'
      return { 'trans-id': 'CHKTRANS.1', status: statuses[outcome] }
    }

    function subscriber({ destination }) {
      if (!hasAccount(destination)) return { status: '12' }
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
      z.literal(`POST ${path}`).parse(request.line)
      const [kind, schema, run] = commands[request.headers['command-id']]
      return {
        kind,
        answer() {
          if (request.headers.authorization !== basic('merchant', 'merchant-secret'))
            return { status: 401 }
          const body = schema.parse(request.json())
          return { status: 200, body: { 'request-id': body['request-id'], ...run(body) } }
        },
      }
    }

    return {
      route,
      settings: (url) => ({ URL: url + path, USERNAME: 'merchant', PASSWORD: 'merchant-secret' }),
    }
  })
}
