import { createDecipheriv } from 'node:crypto'
import { XMLParser } from 'fast-xml-parser'
import { z } from 'zod'
import { hasAccount, holder, startOperator } from './operator'

const key = '0123456789abcdef0123456789abcdef'
const ownNumber = '2290195000001'
const soap = 'http://schemas.xmlsoap.org/soap/envelope/'
const api = 'http://api.merchant.tlc.com/'
const statuses = { pending: 100, succeeded: 0, declined: 92, expired: 92, 'no-funds': 10 }

const parser = new XMLParser({ ignoreAttributes: false, parseTagValue: false })
const msisdn = z.string().regex(/^22901\d{8}$/)
const amount = z
  .string()
  .regex(/^[1-9]\d*$/)
  .transform(Number)
const text = z.string()
const inRequest = (shape) =>
  z.strictObject({ request: z.strictObject(shape) }).transform(({ request }) => request)

function isTokenRight(token) {
  const decipher = createDecipheriv('aes-256-cbc', key, Buffer.alloc(16))
  try {
    return (
      decipher.update(token, 'base64', 'utf8') + decipher.final('utf8') ===
      '0:merchant:merchant-secret'
    )
  } catch {
    return false
  }
}

export function moovBeninReply(operation, wrapper, fields) {
  const children = Object.entries(fields).map(([name, value]) => `<${name}>${value}</${name}>`)
  const response = `<ns2:${operation}Response xmlns:ns2="${api}"><${wrapper}>${children.join('')}</${wrapper}></ns2:${operation}Response>`
  return `<soap:Envelope xmlns:soap="${soap}"><soap:Body>${response}</soap:Body></soap:Envelope>`
}

export function startMoovBenin() {
  return startOperator((books) => {
    // No source shows that a payout can be found by the merchant's reference.
    const namesOf = ({ direction, id, reference }) =>
      direction === 'collect' ? [id, reference] : [id]

    function accept(direction, reference, msisdn, amount) {
      if (!hasAccount(msisdn)) return { status: 555 }
      const payment = books.accept({ direction, reference, msisdn, amount })
      const echo = { [direction === 'payout' ? 'transactionid' : 'transid']: reference }
      return { ...echo, referenceid: payment.id, status: statuses[payment.outcome] }
    }

    const operations = {
      Push: {
        kind: 'order',
        wrapper: 'result',
        schema: z.strictObject({
          msisdn,
          message: text,
          amount,
          externaldata1: text,
          externaldata2: text,
          fee: z.literal('0'),
        }),
        run: (push) => accept('collect', push.externaldata1, push.msisdn, push.amount),
      },
      transferFlooz: {
        kind: 'order',
        wrapper: 'return',
        schema: inRequest({
          destination: msisdn,
          amount,
          referenceid: text.min(1),
          walletid: z.literal('0'),
          extendeddata: text,
        }),
        run: (payout) => accept('payout', payout.referenceid, payout.destination, payout.amount),
      },
      getTransactionStatus: {
        kind: 'status',
        wrapper: 'response',
        schema: inRequest({ transid: text.min(1) }),
        run({ transid }) {
          const payment = books.payments.find((candidate) => namesOf(candidate).includes(transid))
          return payment
            ? {
                description: payment.outcome === 'succeeded' ? 'SUCCESS' : 'OTHER',
                referenceid: payment.id,
                status: statuses[payment.outcome],
              }
            : { status: 94 }
        },
      },
      getBalance: {
        kind: 'balance',
        wrapper: 'return',
        schema: inRequest({ msisdn: z.literal(ownNumber) }),
        run: () => ({ balance: `${books.float}.00`, status: 0 }),
      },
      getMobileAccountStatus: {
        kind: 'holder',
        wrapper: 'return',
        schema: inRequest({ msisdn }),
        run: (query) =>
          hasAccount(query.msisdn)
            ? {
                status: 0,
                firstname: holder.firstName,
                lastname: holder.lastName,
                subscriberstatus: 'ACTIVE',
              }
            : { status: 555 },
      },
    }

    function route({ line, headers, body }) {
      z.literal('POST /com.tlc.merchant.api/UssdPush').parse(line)
      z.string()
        .regex(/^application\/(soap\+)?xml/)
        .parse(headers['content-type'])
      const envelope = parser.parse(body)['soapenv:Envelope']
      z.object({ '@_xmlns:soapenv': z.literal(soap), '@_xmlns:api': z.literal(api) }).parse(
        envelope,
      )
      const [[qualifiedName, element]] = Object.entries(envelope['soapenv:Body'])
      z.literal('token').parse(Object.keys(element)[0])
      const [, name] = qualifiedName.match(/^api:(\w+)$/)
      const { token, ...children } = element
      const { kind, wrapper, schema, run } = operations[name]
      return {
        kind,
        answer() {
          const fields = isTokenRight(token) ? run(schema.parse(children)) : { status: 98 }
          return { status: 200, type: 'text/xml', body: moovBeninReply(name, wrapper, fields) }
        },
      }
    }

    return {
      route,
      settings: (url) => ({
        URL: url,
        USERNAME: 'merchant',
        PASSWORD: 'merchant-secret',
        ENCRYPTION_KEY: key,
        ACCOUNT_NUMBER: ownNumber,
      }),
    }
  })
}
