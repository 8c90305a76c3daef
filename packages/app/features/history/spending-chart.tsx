import { Bone, Column, Row, SectionLabel, Skeleton, Text, usePalette } from '@snp/ui'
import { type ReactNode, useState } from 'react'
import { BarChart } from 'react-native-chart-kit'
import { useSpending } from '../../data/wallet'
import { formatCount, formatTime, inLedgerDays } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { historyStrings } from './strings'

const chartHeight = 120
/** The library keeps a quarter of its height for labels, which are drawn outside it here. */
const unusedHeight = chartHeight / 4 - 16

function Bars({ totals }: { totals: number[] }): ReactNode {
  const { accent, line } = usePalette()
  const [width, setWidth] = useState(0)
  return (
    <Column
      aria-hidden
      height={chartHeight - unusedHeight}
      overflow='hidden'
      borderBottomWidth={1}
      borderColor='$outline'
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={{ labels: [], datasets: [{ data: totals }] }}
          width={width}
          height={chartHeight}
          yAxisLabel=''
          yAxisSuffix=''
          fromZero
          showBarTops={false}
          withHorizontalLabels={false}
          withVerticalLabels={false}
          style={{ paddingRight: 0 }}
          segments={2}
          chartConfig={{
            color: () => accent,
            barPercentage: width / totals.length / 48,
            backgroundGradientFromOpacity: 0,
            backgroundGradientToOpacity: 0,
            fillShadowGradientFromOpacity: 1,
            fillShadowGradientToOpacity: 1,
            propsForBackgroundLines: { stroke: line },
          }}
        />
      )}
    </Column>
  )
}

export function SpendingChart(): ReactNode {
  const t = useStrings(historyStrings)
  const { data, error } = useSpending()
  if (!data)
    return (
      !error && (
        <Skeleton>
          <Bone height={190} />
        </Skeleton>
      )
    )

  const days = data.items
  const totals = days.map(({ total }) => total)
  const highest = days.reduce((top, day) => (day.total > top.total ? day : top))
  return (
    <Column>
      <SectionLabel label={inLedgerDays(t('spending'))} />
      <Text kind='title'>{`${formatCount(totals.reduce((sum, total) => sum + total, 0))} XOF`}</Text>
      {highest.total > 0 && (
        <>
          <Text kind='caption' tone='muted'>
            {t('highest', { amount: highest.total, day: formatTime(highest.day, 'ledgerDay') })}
          </Text>
          <Bars totals={totals} />
          <Row justifyContent='space-between' paddingTop={4}>
            {days
              .filter((_, index) => [0, 15, days.length - 1].includes(index))
              .map(({ day }) => (
                <Text key={day} kind='small' tone='muted'>
                  {formatTime(day, 'ledgerDay')}
                </Text>
              ))}
          </Row>
        </>
      )}
    </Column>
  )
}
