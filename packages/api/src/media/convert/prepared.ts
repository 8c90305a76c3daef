import type { MediaRow, MediaVariant } from '@snp/db'

/** What an upload became, before it is stored. */
export type Prepared = Partial<
  Pick<MediaRow, 'width' | 'height' | 'durationSec' | 'placeholder' | 'fileName'>
> & {
  paths: Partial<Record<MediaVariant, string>>
  wantsCompactCopy?: boolean
}
