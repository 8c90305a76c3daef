import { Readable } from 'node:stream'
import { setTimeout } from 'node:timers/promises'
import type { FastifyReply } from 'fastify'
import { inTurn, type Queue } from '../turns'

/** Making a chunk holds the event loop, so all downloads together make one at a time. */
const chunksQueue: Queue = { name: 'downloads', atOnce: 1 }
/** Long enough for a payment to finish between two chunks. */
const restMs = 5

async function* inTurns(chunks: AsyncIterator<string>): AsyncGenerator<string> {
  for (;;) {
    const next = await inTurn(chunksQueue, () => setTimeout(restMs).then(() => chunks.next()))
    if (next.done) return
    yield next.value
  }
}

/** Fastify sends a stream as it is, and the caller reads it as the text that the contract names. */
export function asDownload(
  reply: FastifyReply,
  name: string,
  type: string,
  chunks: AsyncIterable<string>,
): string {
  reply
    .type(`${type}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${name}"`)
  const text = Readable.from(inTurns(chunks[Symbol.asyncIterator]()), { objectMode: false })
  return text as unknown as string
}
