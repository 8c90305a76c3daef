import { type HistorySearch, type HistoryTotals, isOutgoing } from '@snp/contract'
import {
  Bone,
  Button,
  Column,
  groundOf,
  Row,
  Skeleton,
  Text,
  type Tone,
  useAppWidth,
} from '@snp/ui'
import type { ReactNode } from 'react'
import { useTotals } from '../../data/history'
import { formatMoney, formatTime } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { historyStrings } from './strings'

function Sum({ label, amount, tone }: { label: string; amount: number; tone?: Tone }): ReactNode {
  return (
    <Column
      flexGrow={1}
      minWidth='45%'
      gap={2}
      padding={10}
      borderRadius={16}
      backgroundColor={groundOf(tone)}
    >
      <Text kind='label' tone='muted'>
        {label}
      </Text>
      <Text
        kind='heading'
        fontSize={useAppWidth() < 360 ? 15 : 18}
        tone={amount === 0 ? 'muted' : tone}
      >
        {formatMoney(amount)}
      </Text>
    </Column>
  )
}

function Figures({
  totals,
  type,
}: { totals: HistoryTotals } & Pick<HistorySearch, 'type'>): ReactNode {
  const t = useStrings(historyStrings)
  const { count, moneyIn, moneyOut, notesSearchedFrom: reach } = totals
  const isOut = type && isOutgoing({ type })
  return (
    <>
      <Row flexWrap='wrap' gap={8} paddingBottom={4}>
        {isOut !== true && <Sum label={t('moneyIn')} amount={moneyIn} tone='positive' />}
        {isOut !== false && <Sum label={t('moneyOut')} amount={moneyOut} />}
      </Row>
      <Text kind='caption' tone='muted'>
        {t('completed', { count })}
      </Text>
      {reach && (
        <Text kind='caption' tone='accent'>
          {t('noteReach', { date: formatTime(reach, 'date'), time: formatTime(reach, 'clock') })}
        </Text>
      )}
    </>
  )
}

/** The count and sums of whatever the history is narrowed to. */
export function Totals({ search }: { search: HistorySearch }): ReactNode {
  const t = useStrings(historyStrings)
  const { data, error, refresh } = useTotals(search)
  const placeholder = error ? (
    <Button label={t('retryTotals')} kind='link' isSmall onPress={refresh} />
  ) : (
    <Skeleton>
      <Bone height={89} />
    </Skeleton>
  )
  return (
    <Column role='group' aria-label={t('totals')} gap={2} paddingVertical={12}>
      {data ? <Figures totals={data} type={search.type} /> : placeholder}
    </Column>
  )
}
