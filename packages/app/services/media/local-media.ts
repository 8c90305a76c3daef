import { bytesPerMegabyte } from '@snp/contract'
import { refuseHere } from '../http/refuse'

/** A photo or video on this phone, ready for `uploadMedia`. */
export interface LocalMedia {
  uri: string
  type: 'image' | 'video'
  /** Both are 0 for a file that only the server can read. */
  width: number
  height: number
  durationSec: number | null
  /** A GIF or its like, which editing would freeze. */
  isMoving?: true
}

export function checkSize(bytes: number, megabytes: number): void {
  if (bytes > megabytes * bytesPerMegabyte) throw refuseHere('media_too_large', { megabytes })
}
