import { transferLimits } from '@snp/contract'
import type { Order, Report } from '../provider'
import { failed } from '../shared/adapter'
import type { ConnectionSettings } from '../shared/settings'
import { withToken } from '../shared/token'
import { createWire, type Wire, type WireOptions } from '../shared/wire'

export const orangeLiveUrl = 'https://api.orange.com'

/** Web Payment and the Business API are both behind api.orange.com, and get a token alike. */
export function connectOrange(
  id: string,
  settings: ConnectionSettings & Record<'URL' | 'CLIENT_ID' | 'CLIENT_SECRET', string>,
  options: WireOptions,
): Wire {
  return withToken(createWire(id, options, settings), {
    operation: 'token',
    method: 'POST',
    url: `${settings.URL}/oauth/v3/token`,
    auth: { username: settings.CLIENT_ID, password: settings.CLIENT_SECRET },
    data: new URLSearchParams({ grant_type: 'client_credentials' }),
  })
}

export function isPageOver({ ageSeconds }: Order): boolean {
  return ageSeconds >= transferLimits.pageWaitSeconds
}

/** Orange never ends an abandoned page or link, so we end the top-up and keep polling it. */
export function reportUnpaid(order: Order): Report {
  if (!isPageOver(order)) return { state: 'pending' }
  return { ...failed(order, 'expired', 'never paid'), isProvisional: true }
}
