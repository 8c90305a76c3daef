import type { FastifyInstance } from 'fastify'
import { type DestinationStream, type Level, type Logger, pino } from 'pino'

/**
 * Libraries quote values in errors, so a message is cut at its first quote. Addresses, tokens and
 * long numbers are masked anywhere.
 */
const sensitiveText = /["'].*|\w+:\/\/\S+|\?\S+|[\w-]{32,}|\+?\d[\d ]{4,}\d/g
const safeErrorFields = ['code', 'constraint', 'table', 'column', 'syscall', 'refusal']
const maxCauses = 3

function mask(text: unknown): string {
  const [firstLine = ''] = String(text).split('\n')
  return firstLine.replace(sensitiveText, '…')
}

/** Keeps only what is known to be safe: errors also carry SQL parameters, rows and requests. */
function describeFault(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error }
  const { name, message, stack = '', cause } = error
  const frames = stack.slice(stack.indexOf(message) + message.length).match(/(?<=^ {4}at ).+/gm)
  return {
    type: name,
    message: mask(message),
    ...Object.fromEntries(Object.entries(error).filter(([key]) => safeErrorFields.includes(key))),
    stack: frames,
    ...(cause !== undefined && depth < maxCauses && { cause: describeFault(cause, depth + 1) }),
  }
}

/** JSON lines that hold no secret, phone number, signed address or member's text. */
export function createLogger(level: Level, destination?: DestinationStream): Logger {
  const serializers = { msg: mask, err: describeFault, req: () => undefined, res: () => undefined }
  return pino({ level, serializers, timestamp: pino.stdTimeFunctions.isoTime }, destination)
}

/** Names the route's pattern and never the address, whose query may be a search or a signature. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id)
    done()
  })
  app.addHook('onResponse', ({ log, method, routeOptions, caller }, reply, done) => {
    const { statusCode: status, elapsedTime } = reply
    const ms = Math.round(elapsedTime)
    log.info({ method, route: routeOptions.url, status, ms, memberId: caller?.id }, 'request')
    done()
  })
}
