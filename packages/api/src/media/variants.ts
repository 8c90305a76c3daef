import { largestPictureWidth, pictureWidths } from '@snp/contract'
import type { MediaRow, MediaVariant } from '@snp/db'

export const allVariants: MediaVariant[] = [
  'main',
  'compact',
  ...pictureWidths.map((width) => `w${width}` as const),
]

/** What `GET /media/:key` serves. A recording that had to be encoded again has only its small copy. */
export function wholeVariantOf({ variants }: Pick<MediaRow, 'variants'>): MediaVariant {
  if (variants.main) return 'main'
  return variants.compact ? 'compact' : `w${largestPictureWidth}`
}

/** Keys are random, so their first digits spread files evenly over folders. */
export function storedName(key: string, variant: MediaVariant): string {
  return `${key.slice(0, 2)}/${key}.${variant}`
}
