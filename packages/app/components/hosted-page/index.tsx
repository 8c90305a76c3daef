import { providerReturnPath } from '@snp/contract'
import { Button, Column, EmptyState } from '@snp/ui'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { type ReactNode, useState } from 'react'
import { WebView } from 'react-native-webview'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { followAddress } from './other-apps'
import { absoluteUrl, type HostedPageProps } from './props'
import { hostedPageStrings } from './strings'

const everyOrigin = ['*']

/** What the member types here goes to the provider, and never to the app. */
export function HostedPage({ url, title, onReturn }: HostedPageProps): ReactNode {
  const t = useStrings(hostedPageStrings)
  const common = useStrings(commonStrings)
  const [hasFailed, setHasFailed] = useState(false)
  const fail = (): void => setHasFailed(true)

  // A retry gets a new view. A killed one cannot load again, and a reload could post a form twice.
  if (hasFailed) {
    return (
      <Column flex={1} justifyContent='center'>
        <EmptyState icon={WifiOff} title={t('failed')} body={t('failedHelp')}>
          <Button label={common('retry')} isSmall onPress={() => setHasFailed(false)} />
        </EmptyState>
      </Column>
    )
  }
  return (
    <WebView
      aria-label={title}
      source={{ uri: absoluteUrl(url) }}
      incognito
      startInLoadingState
      originWhitelist={everyOrigin}
      onShouldStartLoadWithRequest={followAddress}
      onError={fail}
      onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= 500 && fail()}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
      onNavigationStateChange={(page) => {
        if (page.url.includes(providerReturnPath) && !page.loading) onReturn()
      }}
    />
  )
}
