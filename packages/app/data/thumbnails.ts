import { paidPostRoutes } from '@snp/contract'
import { call } from '../services/http'
import { useRead } from './core/reads'

/** The picture of the post that a transaction paid for. */
export function useThumbnail(id: string): string | null | undefined {
  return useRead({
    key: ['transactions', 'thumbnail', id],
    read: () => call(paidPostRoutes.thumbnail, { params: { id } }),
  }).data?.picture
}
