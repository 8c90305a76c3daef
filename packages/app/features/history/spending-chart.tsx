import { Bone, Column, Row, SectionLabel, Skeleton, Text, usePalette } from '@snp/ui'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { BarChart } from 'react-native-chart-kit'
import { useSpending } from '../../data/wallet'
import { formatCount, formatMoney, formatTime, inLedgerDays } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { historyStrings } from './strings'

interface Day {
  day: string
  total: number
}

interface ChartProps {
  chosen: string | undefined
  onChoose(day: string): void
}

const barsHeight = 72
/** The library leaves this much above its bars, and keeps a quarter of its height for labels. */
const libraryPadding = 16
const libraryHeight = (barsHeight * 4) / 3
const scaleLineHeight = 16

/** The next round figure, such as 50,000 for 43,200. */
function roundUp(amount: number): number {
  const step = 10 ** (String(amount).length - 1)
  return Math.ceil(amount / step) * step
}

/** A bar is narrower than a thumb, so a tap goes to the nearest day that has one. */
function dayNearest(days: Day[], place: number): string | undefined {
  return days
    .map((day, index) => ({ ...day, distance: Math.abs(index + 0.5 - place * days.length) }))
    .filter(({ total }) => total > 0)
    .sort((one, other) => one.distance - other.distance)[0]?.day
}

function Bars({
  days,
  top,
  chosen,
  onChoose,
}: ChartProps & { days: Day[]; top: number }): ReactNode {
  const t = useStrings(historyStrings)
  const { accent, line } = usePalette()
  const [width, setWidth] = useState(0)
  const dayWidth = width / days.length
  const chosenIndex = days.findIndex(({ day }) => day === chosen)
  return (
    <Column
      height={barsHeight + 1}
      overflow='hidden'
      borderBottomWidth={1}
      borderColor='$outline'
      position='relative'
    >
      {chosenIndex >= 0 && (
        <Column
          position='absolute'
          left={(chosenIndex + 1 / 6) * dayWidth}
          width={dayWidth}
          height='100%'
          backgroundColor='$outline'
        />
      )}
      {width > 0 && (
        <View aria-hidden style={{ marginTop: -libraryPadding }}>
          <BarChart
            data={{ labels: [], datasets: [{ data: days.map(({ total }) => total) }] }}
            width={width}
            height={libraryHeight}
            yAxisLabel=''
            yAxisSuffix=''
            fromZero
            fromNumber={top}
            showBarTops={false}
            withHorizontalLabels={false}
            withVerticalLabels={false}
            style={{ paddingRight: 0 }}
            segments={2}
            chartConfig={{
              color: () => accent,
              barPercentage: dayWidth / 48,
              backgroundGradientFromOpacity: 0,
              backgroundGradientToOpacity: 0,
              fillShadowGradientFromOpacity: 1,
              fillShadowGradientToOpacity: 1,
              propsForBackgroundLines: { stroke: line },
            }}
          />
        </View>
      )}
      <View
        accessible
        role='img'
        aria-label={t('chart')}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => {
          const day = dayNearest(days, nativeEvent.locationX / width)
          if (day) onChoose(day)
        }}
      />
    </Column>
  )
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <Text kind='small' tone='muted' maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  )
}

export function SpendingChart(props: ChartProps): ReactNode {
  const t = useStrings(historyStrings)
  const { data, error } = useSpending()
  if (!data)
    return (
      !error && (
        <Skeleton>
          <Bone height={160} />
        </Skeleton>
      )
    )

  const days = data.items
  const spent = days.reduce((sum, { total }) => sum + total, 0)
  const top = roundUp(Math.max(...days.map(({ total }) => total)))
  const chosen = days.find(({ day }) => day === props.chosen)
  return (
    <Column paddingBottom={8}>
      <SectionLabel
        label={inLedgerDays(t('spending'))}
        action={
          <Text kind='captionStrong' flexShrink={0}>
            {formatMoney(spent)}
          </Text>
        }
      />
      {spent > 0 && (
        <>
          <Row gap={6} alignItems='flex-start'>
            <Column
              height={barsHeight + scaleLineHeight}
              justifyContent='space-between'
              alignItems='flex-end'
            >
              {[top, top / 2, 0].map((amount) => (
                <AxisLabel key={amount} text={formatCount(amount)} />
              ))}
            </Column>
            <Column flex={1} paddingTop={scaleLineHeight / 2}>
              <Bars {...props} days={days} top={top} />
              <Row justifyContent='space-between' paddingVertical={4}>
                {days
                  .filter((_, index) => [0, 15, days.length - 1].includes(index))
                  .map(({ day }) => (
                    <AxisLabel key={day} text={formatTime(day, 'ledgerDay')} />
                  ))}
              </Row>
            </Column>
          </Row>
          <Text aria-live='polite' kind='caption' tone={chosen ? 'accent' : 'muted'}>
            {chosen
              ? t('spentOn', { amount: chosen.total, day: formatTime(chosen.day, 'ledgerDay') })
              : t('chartHelp')}
          </Text>
        </>
      )}
    </Column>
  )
}
