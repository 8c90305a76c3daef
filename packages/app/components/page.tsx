import { IconButton, Notice, Screen, type ScreenProps } from '@snp/ui'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { commonStrings } from '../i18n/common'
import { useStrings } from '../i18n/strings'
import { goBack } from '../navigation/go'
import { useConnection, useIsOffline } from '../stores/connection'
import { useServer } from '../stores/server'

export interface PageProps extends ScreenProps {
  onBack?(): void
  /** Closes with a cross rather than an arrow. */
  isModal?: boolean
  /** Shows money, so a demo says that it is not real. */
  isMoney?: boolean
}

export function OfflineNotice(): ReactNode {
  const t = useStrings(commonStrings)
  const isOutage = useConnection(({ hasNetwork, wasOutage }) => hasNetwork && wasOutage)
  if (!useIsOffline()) return null
  return (
    <Notice icon={isOutage ? CircleAlert : WifiOff} text={t(isOutage ? 'outage' : 'offline')} />
  )
}

/** A screen of the app, with its way back and the offline notice. */
export function Page({
  onBack = goBack,
  isModal,
  isMoney,
  pinned,
  ...screen
}: PageProps): ReactNode {
  const t = useStrings(commonStrings)
  const isDemo = useServer((server) => server.isDemo)
  const isOffline = useIsOffline()
  return (
    <Screen
      left={
        <IconButton
          icon={isModal ? X : ArrowLeft}
          label={t(isModal ? 'close' : 'back')}
          onPress={onBack}
        />
      }
      subtitle={isMoney && isDemo ? t('demo') : undefined}
      pinned={
        (isOffline || pinned) && (
          <>
            <OfflineNotice />
            {pinned}
          </>
        )
      }
      {...screen}
    />
  )
}
