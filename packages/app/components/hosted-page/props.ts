import { serverUrl } from '../../services/http'

export interface HostedPageProps {
  /** A provider's page. It may be relative to the server. */
  url: string
  title: string
  /** The page has sent the member back, whatever the outcome. */
  onReturn(): void
}

export function absoluteUrl(url: string): string {
  return url.startsWith('/') ? serverUrl + url : url
}
