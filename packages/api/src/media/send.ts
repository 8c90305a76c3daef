import { type MediaQuery, type MediaType, pictureWidthFor } from '@snp/contract'
import type { MediaRow, MediaVariant } from '@snp/db'
import { create as contentDisposition } from 'content-disposition'
import type { FastifyReply } from 'fastify'
import parseRange from 'range-parser'
import { day } from '../platform/clock'
import type { Deps } from '../platform/deps'
import type { ByteRange } from '../platform/files/file-store'
import { found } from '../platform/refusal'
import { storedName, wholeVariantOf } from './variants'

const contentTypes: Record<MediaType, string> = {
  image: 'image/webp',
  video: 'video/mp4',
  voice: 'audio/mp4',
  file: 'application/octet-stream',
}

const fixedHeaders = {
  'accept-ranges': 'bytes',
  // The bytes at an address never change, and data is costly.
  'cache-control': `private, max-age=${30 * day}, immutable`,
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
}

function variantOf(row: MediaRow, { width, copy }: MediaQuery): MediaVariant {
  if (width) return `w${pictureWidthFor(width)}`
  return copy && row.type !== 'image' ? copy : wholeVariantOf(row)
}

/** HTTP lets a server ignore a range that is malformed, stale or in several parts. */
function rangeOf(
  { headers }: FastifyReply['request'],
  size: number,
  etag: string,
): ByteRange | 'unsatisfiable' | undefined {
  if (!headers.range?.startsWith('bytes=') || (headers['if-range'] ?? etag) !== etag) {
    return undefined
  }
  const ranges = parseRange(size, headers.range, { combine: true })
  if (ranges === -1) return 'unsatisfiable'
  return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined
}

/** Answers with the bytes. The caller has already checked that this viewer may have them. */
export async function sendMedia(
  { files }: Deps,
  row: MediaRow,
  query: MediaQuery,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const variant = variantOf(row, query)
  const size = found(row.variants[variant])
  const etag = `"${row.key}.${variant}"`
  const vary = [reply.getHeader('vary') ?? [], 'authorization'].flat().join(', ')
  const headers = { ...fixedHeaders, etag, vary }
  if (reply.request.headers['if-none-match'] === etag)
    return reply.code(304).headers(headers).send()

  const range = rangeOf(reply.request, size, etag)
  if (range === 'unsatisfiable') {
    return reply.code(416).header('content-range', `bytes */${size}`).send()
  }
  const bytes = found(await files.read(storedName(row.key, variant), range))
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`)
  if (row.fileName) reply.header('content-disposition', contentDisposition(row.fileName))
  return reply
    .headers(headers)
    .type(contentTypes[query.width ? 'image' : row.type])
    .header('content-length', range ? range.end - range.start + 1 : size)
    .send(bytes)
}
