import type { HistorySearch } from '@snp/contract'
import { Bone, Column, Meta, SectionLabel, Skeleton, Text } from '@snp/ui'
import Radio from 'lucide-react-native/icons/radio'
import type { ReactNode } from 'react'
import { useTotals } from '../../data/history'
import { formatCount } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { useConnection, useIsOffline } from '../../stores/connection'
import { Amount } from '../amount'
import { transactionStrings } from './strings'

/** The total of some receipts as they come in, less what the member has sent back. */
export function Takings({ label, search }: { label: string; search: HistorySearch }): ReactNode {
  const t = useStrings(transactionStrings)
  const { data, error } = useTotals(search, { isAwaited: true })
  const isLive = useConnection((connection) => connection.isLive)
  const whenOnline = isLive ? 'live' : 'polling'
  const state = useIsOffline() ? 'notLive' : whenOnline
  return (
    <Column role='group' aria-label={label} paddingBottom={8}>
      <SectionLabel
        label={label}
        action={state === 'live' && !error && <Meta icon={Radio} tone='accent' text={t('live')} />}
      />
      {data ? (
        <Column aria-live='polite'>
          <Amount
            text={formatCount(data.moneyIn - data.sentBack)}
            tone={data.count > 0 ? 'positive' : 'muted'}
          />
          <Text kind='caption' tone='muted'>
            {t('payments', { count: data.count })}
            {data.sentBack > 0 && ` · ${t('lessSentBack', { amount: data.sentBack })}`}
          </Text>
        </Column>
      ) : (
        !error && (
          <Skeleton>
            <Bone height={71} width='60%' />
          </Skeleton>
        )
      )}
      {state !== 'live' && <Meta tone='accent' text={t(state)} />}
    </Column>
  )
}
