import {
  describeError,
  describeProblem,
  type ErrorCode,
  type ErrorDetails,
  type Language,
  type RefusalBody,
  statusOf,
} from '@snp/contract'
import { isUnavailable } from '@snp/db'
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import { isRefusal, refuse } from '../refusal'
import { languageOf } from './router'

const noRoomCodes = ['ENOSPC', 'EDQUOT', 'EFBIG']

/** What the caller is told about any error. A fault's own text never leaves the server. */
export function toRefusalBody(error: unknown, language: Language): RefusalBody {
  const body = (code: ErrorCode, details?: ErrorDetails): RefusalBody => ({
    code,
    message: describeError(code, language, details),
    details,
  })
  if (isRefusal(error)) return body(error.refusal, error.details)

  const { validation: [issue] = [], statusCode = 500, code } = error as FastifyError
  // A phone that drops its request has the same error code as a database that drops ours.
  if (statusCode >= 500 && isUnavailable(error)) return body('busy')
  if (issue) {
    return {
      code: 'invalid_request',
      message: describeProblem(issue.message ?? '', language),
      details: { field: issue.instancePath.slice(1).replaceAll('/', '.') },
    }
  }
  if (noRoomCodes.includes(code)) return body('storage_full')
  if (statusCode === 413) return body('too_large')
  if (statusCode === 404) return body('not_found')
  return body(statusCode < 500 ? 'invalid_request' : 'internal')
}

export function replyWithError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const body = toRefusalBody(error, languageOf(request))
  const status = statusOf(body.code)
  if (status >= 500 && !isRefusal(error)) request.log.error({ err: error }, 'request failed')
  reply.code(status).type('application/json').send(JSON.stringify(body))
}

export function handleErrors(app: FastifyInstance): void {
  app.setErrorHandler(replyWithError)
  app.setNotFoundHandler((request, reply) => replyWithError(refuse('not_found'), request, reply))
}
