import type { Readable } from 'node:stream'
import type { FastifyReply } from 'fastify'

/** Fastify sends a stream as it is, and the caller reads it as the text that the contract names. */
export function asDownload(
  reply: FastifyReply,
  name: string,
  type: string,
  text: Readable,
): string {
  reply
    .type(`${type}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${name}"`)
  return text as unknown as string
}
