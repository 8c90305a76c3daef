import type { Split } from '@snp/contract'
import { translate } from '../../../i18n/strings'
import { splitStrings } from './strings'

interface Progress {
  /** "2 of 3 have paid" */
  headline: string
  detail: string
  fraction: number
}

/** Money that went back to a payer does not count as received. */
export function describeProgress({ amount, ownShare, requests }: Split): Progress {
  const paid = requests.filter(({ status }) => status === 'paid')
  const received = paid.reduce((sum, share) => sum + share.amount - share.refundedAmount, 0)
  const asked = amount - ownShare
  return {
    headline: translate(splitStrings, 'paid', { count: paid.length, total: requests.length }),
    detail: translate(splitStrings, 'received', { received, asked }),
    fraction: received / asked,
  }
}
