import { type Api, buildServer, type Deps } from '@snp/api'
import { serveAppLinks } from './app-links'
import type { Settings } from './settings'
import { type readTransport, reloadCertificateOnHangUp } from './transport'

/** What every process of a node serves, so that a reply does not depend on which one gave it. */
export async function buildPublicApi(
  settings: Settings,
  deps: Deps,
  transport: ReturnType<typeof readTransport>,
): Promise<Api> {
  const api = await buildServer(deps, [], transport)
  serveAppLinks(api.app, settings.APP_LINKS)
  reloadCertificateOnHangUp(api, settings.TLS)
  return api
}
