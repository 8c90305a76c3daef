import { Button, EmptyState, RowsSkeleton } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import SearchX from 'lucide-react-native/icons/search-x'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { commonStrings } from '../i18n/common'
import { useStrings } from '../i18n/strings'
import { isRefusedWith, isUnreachable, messageOf } from '../services/http'

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const t = useStrings(commonStrings)
  if (isGone(error)) return <EmptyState icon={SearchX} title={t('gone')} />
  const isOffline = isUnreachable(error)
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      title={t('loadFailed')}
      body={isOffline ? t('offlineHelp') : messageOf(error)}
    >
      <Button label={t('retry')} kind='secondary' isSmall onPress={onRetry} />
    </EmptyState>
  )
}

/** A mistyped link is refused as a bad request, which to the member is the same as not found. */
export function isGone(error: unknown): boolean {
  return isRefusedWith(error, 'not_found') || isRefusedWith(error, 'invalid_request')
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown }
  skeleton?: ReactNode
  children(data: Data): ReactNode
}

/** A query's data, or its skeleton, or why it failed. Saved data outranks a failed refresh. */
export function Loaded<Data>({
  query,
  skeleton = <RowsSkeleton />,
  children,
}: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined && !isGone(query.error)) return children(query.data)
  return query.error ? (
    <LoadFailure error={query.error} onRetry={() => query.refetch()} />
  ) : (
    skeleton
  )
}
