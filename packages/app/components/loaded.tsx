import { Button, EmptyState, RowsSkeleton } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import SearchX from 'lucide-react-native/icons/search-x'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import type { Loading } from '../data/core/reads'
import { commonStrings } from '../i18n/common'
import { useStrings } from '../i18n/strings'
import { isOutage, isRefusedWith, isUnreachable, messageOf } from '../services/http'

/** A mistyped link gets a 400, which the app shows in the same way as a 404. */
export function hasGone({ isGone, error }: Loading<unknown>): boolean {
  return isGone || isRefusedWith(error, 'not_found') || isRefusedWith(error, 'invalid_request')
}

export function LoadFailure({ of }: { of: Loading<unknown> }): ReactNode {
  const t = useStrings(commonStrings)
  if (hasGone(of)) return <EmptyState icon={SearchX} title={t('gone')} />
  const isOffline = isUnreachable(of.error) && !isOutage(of.error)
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      title={t('loadFailed')}
      body={isOffline ? t('offlineHelp') : messageOf(of.error)}
    >
      <Button label={t('retry')} kind='secondary' isSmall onPress={of.refresh} />
    </EmptyState>
  )
}

interface LoadedProps<Data> {
  of: Loading<Data>
  skeleton?: ReactNode
  children(data: Data): ReactNode
}

/** Shows the data, its skeleton, or its error. Saved data is still shown when a refresh fails. */
export function Loaded<Data>({
  of,
  skeleton = <RowsSkeleton />,
  children,
}: LoadedProps<Data>): ReactNode {
  if (of.data !== undefined && !hasGone(of)) return children(of.data)
  return of.error || of.isGone ? <LoadFailure of={of} /> : skeleton
}
