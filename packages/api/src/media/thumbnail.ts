import { buffer } from 'node:stream/consumers'
import { pictureWidths } from '@snp/contract'
import type { FileStore } from '../platform/files/file-store'
import { storedName } from './variants'

/** The smallest copy of a picture or of a video's poster, as a `data:` address. */
export async function readThumbnail(files: FileStore, key: string): Promise<string | null> {
  const stream = await files.read(storedName(key, `w${pictureWidths[0]}`))
  return stream && `data:image/webp;base64,${(await buffer(stream)).toString('base64')}`
}
