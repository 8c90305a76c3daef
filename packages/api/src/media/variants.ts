import { pictureWidths } from '@snp/contract'
import type { MediaRow, MediaVariant } from '@snp/db'

export const allVariants: MediaVariant[] = [
  'main',
  'compact',
  ...pictureWidths.map((width) => `w${width}` as const),
]

/** What an upload became, before it is stored. */
export type Prepared = Partial<
  Pick<MediaRow, 'width' | 'height' | 'durationSec' | 'placeholder' | 'fileName'>
> & {
  paths: Partial<Record<MediaVariant, string>>
  wantsCompactCopy?: boolean
}

/** Keys are random, so their first digits spread files evenly over folders. */
export function storedName(key: string, variant: MediaVariant): string {
  return `${key.slice(0, 2)}/${key}.${variant}`
}
