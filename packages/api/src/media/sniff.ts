import type { MediaType, UploadQuery } from '@snp/contract'
import { fileTypeFromBuffer } from 'file-type'
import { refuse } from '../platform/refusal'

/** Enough for every signature below. */
export const sniffBytes = 4100

const pictures = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif']
const containers = ['mp4', 'm4v', 'mov', '3gp', '3g2', 'webm', 'mkv', 'avi']
const soundContainers = [...containers, 'm4a', 'ogg', 'oga', 'opus']

/** Tells the type from the first bytes. The file's name and declared type count for nothing. */
export async function sniffType(head: Uint8Array, as: UploadQuery['as']): Promise<MediaType> {
  if (head.length === 0) throw refuse('media_empty')
  if (as === 'file') return as
  const format = (await fileTypeFromBuffer(head).catch(() => undefined))?.ext ?? ''
  if (as === 'voice') {
    if (soundContainers.includes(format)) return as
    throw refuse('voice_unsupported')
  }
  if (pictures.includes(format)) return 'image'
  if (containers.includes(format)) return 'video'
  throw refuse(format === 'heic' ? 'media_heic' : 'media_unsupported')
}
