import { providerReturnPath } from '@snp/contract'
import type { ReactNode } from 'react'
import { WebView } from 'react-native-webview'
import { absoluteUrl, type HostedPageProps } from './props'

/** What the member types here goes to the provider, and never to the app. */
export function HostedPage({ url, title, onReturn }: HostedPageProps): ReactNode {
  return (
    <WebView
      aria-label={title}
      source={{ uri: absoluteUrl(url) }}
      incognito
      startInLoadingState
      onNavigationStateChange={(page) => {
        if (page.url.includes(providerReturnPath) && !page.loading) onReturn()
      }}
    />
  )
}
