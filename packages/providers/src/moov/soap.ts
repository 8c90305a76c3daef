import XMLBuilder from 'fast-xml-builder'
import { XMLParser } from 'fast-xml-parser'
import { SyntaxValidator } from 'fast-xml-validator'
import { z } from 'zod'

const builder = new XMLBuilder({ ignoreAttributes: false })
// Values stay text: an id with leading zeros, or of 20 digits, would not survive as a number.
const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false })

const elementSchema = z.record(z.string(), z.unknown())
const envelopeSchema = z.object({ Envelope: z.object({ Body: elementSchema }) })

function parseXml(xml: string): unknown {
  try {
    // The parser alone is lenient, and would read a status 100 that was cut short as 10.
    SyntaxValidator.validate(xml)
    return parser.parse(xml)
  } catch {
    return undefined
  }
}

export function writeEnvelope(operation: string, children: object): string {
  return builder.build({
    'soapenv:Envelope': {
      '@_xmlns:soapenv': 'http://schemas.xmlsoap.org/soap/envelope/',
      '@_xmlns:api': 'http://api.merchant.tlc.com/',
      'soapenv:Header': '',
      'soapenv:Body': { [`api:${operation}`]: children },
    },
  })
}

/** The fields of the operation's reply, whose wrapper's name varies. Nothing for a SOAP fault. */
export function readEnvelope(operation: string, xml: string): unknown {
  const body = envelopeSchema.safeParse(parseXml(xml)).data?.Envelope.Body
  const response = elementSchema.safeParse(body?.[`${operation}Response`] ?? body?.[operation]).data
  return response?.return ?? response?.result ?? response?.response
}
