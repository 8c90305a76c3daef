import { providerReturnPath } from '@snp/contract'
import { Button } from '@snp/ui'
import type { ReactNode } from 'react'
import { useStrings } from '../../i18n/strings'
import { absoluteUrl, type HostedPageProps } from './props'
import { hostedPageStrings } from './strings'

export function HostedPage({ url, title, onReturn }: HostedPageProps): ReactNode {
  const t = useStrings(hostedPageStrings)
  return (
    <>
      <iframe
        title={title}
        src={absoluteUrl(url)}
        style={{ flex: 1, minHeight: 420, border: 0 }}
        // The document is readable only once the frame is back on our own origin.
        onLoad={({ currentTarget }) => {
          if (currentTarget.contentDocument?.URL.includes(providerReturnPath)) onReturn()
        }}
      />
      {/* Some providers refuse to be shown in a frame. */}
      <Button
        label={t('newTab')}
        kind='link'
        isSmall
        onPress={() => window.open(absoluteUrl(url), '_blank', 'noopener')}
      />
    </>
  )
}
