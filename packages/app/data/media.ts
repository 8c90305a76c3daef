import { mediaRoutes } from '@snp/contract'
import { call, serverUrl } from '../services/http'
import { readOnce } from './core/reads'

/** The server's addresses last 15 minutes at least. */
const addressFreshMs = 5 * 60_000

/** A short-lived address that needs no token, for a player or a download. */
export async function signedAddress(key: string): Promise<string> {
  const { url } = await readOnce({
    key: ['media-address', key],
    read: () => call(mediaRoutes.address, { params: { key } }),
    freshMs: addressFreshMs,
    skipsCatchUp: true,
  })
  return serverUrl + url
}
