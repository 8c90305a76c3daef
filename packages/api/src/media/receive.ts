import { createWriteStream } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import { bytesPerMegabyte, type MediaType, mediaLimits, type UploadQuery } from '@snp/contract'
import { refuse } from '../platform/refusal'
import { sniffBytes, sniffType } from './sniff'

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>

export interface Received {
  type: MediaType
  sizeBytes: number
}

export function checkSize(type: MediaType, sizeBytes: number): void {
  const megabytes = mediaLimits.megabytes[type]
  if (sizeBytes > megabytes * bytesPerMegabyte) throw refuse('media_too_large', { megabytes })
}

/** Streams to `path`, and stops at the first byte that shows the wrong type or too large a size. */
export async function receive(
  chunks: Chunks,
  path: string,
  as: UploadQuery['as'],
): Promise<Received> {
  let head = Buffer.alloc(0)
  let type: MediaType | undefined
  let sizeBytes = 0

  async function* checked(): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      sizeBytes += chunk.length
      if (!type) head = Buffer.concat([head, chunk.subarray(0, sniffBytes)])
      if (head.length >= sniffBytes) type ??= await sniffType(head, as)
      if (type) checkSize(type, sizeBytes)
      yield chunk
    }
  }

  await pipeline(checked, createWriteStream(path))
  return { type: type ?? (await sniffType(head, as)), sizeBytes }
}
