import { describeError } from '@snp/contract'
import { Button, Column, EmptyState } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Download from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { Platform } from 'react-native'
import { forgetUnshownReads } from '../data/core/stale'
import { commonStrings } from '../i18n/common'
import { defineStrings, useLanguage, useStrings } from '../i18n/strings'
import { goBack, navigationRef } from '../navigation/go'
import { checkServer } from '../services/http/health'

const strings = defineStrings('fallbacks', {
  broken: { en: 'This screen could not be shown', fr: 'Cet écran n’a pas pu s’afficher' },
  brokenHelp: {
    en: 'Your money and your messages are not affected.',
    fr: 'Votre argent et vos messages ne sont pas touchés.',
  },
  update: { en: 'Update the app', fr: 'Mettez l’application à jour' },
})

export function Centred({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column flex={1} justifyContent='center' padding={16} backgroundColor='$background'>
      {children}
    </Column>
  )
}

function BrokenScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const t = useStrings(strings)
  const common = useStrings(commonStrings)
  return (
    <Centred>
      <EmptyState icon={CircleAlert} title={t('broken')} body={t('brokenHelp')}>
        <Button label={common('retry')} isSmall onPress={() => resetErrorBoundary()} />
        {navigationRef.isReady() && navigationRef.canGoBack() && (
          <Button label={common('back')} kind='secondary' isSmall onPress={goBack} />
        )}
      </EmptyState>
    </Centred>
  )
}

/** Keeps a fault in one screen from closing the app. Trying again also reads the data again. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={BrokenScreen} onReset={forgetUnshownReads}>
      {children}
    </ErrorBoundary>
  )
}

export function UpdateNeeded(): ReactNode {
  const t = useStrings(strings)
  const common = useStrings(commonStrings)
  // A browser gets the new release by loading the page again.
  const retry = Platform.OS === 'web' ? () => window.location.reload() : checkServer
  return (
    <Centred>
      <EmptyState
        icon={Download}
        title={t('update')}
        body={describeError('app_too_old', useLanguage())}
      >
        <Button label={common('retry')} isSmall onPress={retry} />
      </EmptyState>
    </Centred>
  )
}
