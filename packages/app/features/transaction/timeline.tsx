import type { Mark, TimelineLine, Transaction } from '@snp/contract'
import { Column, Icon, Pulse, Row, Text } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import Undo from 'lucide-react-native/icons/undo-2'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { transactionStrings } from '../../components/transaction/strings'
import { formatTime } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { useConnection, useIsOffline } from '../../stores/connection'
import { useServerNow } from '../../stores/server'

const dot = {
  width: 20,
  height: 20,
  borderRadius: 10,
  alignItems: 'center',
  justifyContent: 'center',
} as const

const markers: Record<Mark, ReactNode> = {
  done: (
    <Column {...dot} backgroundColor='$lime'>
      <Icon of={Check} size={13} tone='onAccent' />
    </Column>
  ),
  past: (
    <Column {...dot}>
      <Column width={10} height={10} borderRadius={5} backgroundColor='$muted' />
    </Column>
  ),
  undone: (
    <Column {...dot} borderWidth={2} borderColor='$color'>
      <Icon of={Undo} size={12} />
    </Column>
  ),
  failed: (
    <Column {...dot} borderWidth={2} borderColor='$danger'>
      <Icon of={X} size={13} tone='danger' />
    </Column>
  ),
  current: (
    <Pulse>
      <Column {...dot} borderWidth={6} borderColor='$accent' />
    </Pulse>
  ),
  ahead: <Column {...dot} borderWidth={2} borderColor='$outline' />,
}

interface StepProps {
  marker: Mark
  label: string
  time?: string
  isLast?: boolean
  children?: ReactNode
}

function Step({ marker, label, time, isLast, children }: StepProps): ReactNode {
  return (
    <Row role='listitem' alignItems='stretch' gap={12}>
      <Column alignItems='center'>
        {markers[marker]}
        {!isLast && (
          <Column flex={1} width={2} backgroundColor={marker === 'done' ? '$lime' : '$outline'} />
        )}
      </Column>
      <Column flex={1} paddingBottom={isLast ? 0 : 14}>
        <Text kind='captionStrong' fontSize={15} tone={marker === 'ahead' ? 'muted' : 'color'}>
          {label}
        </Text>
        {children}
      </Column>
      <Text kind='caption' tone='muted'>
        {time}
      </Text>
    </Row>
  )
}

/** Says whether the member can trust the screen to change by itself. */
function Liveness({ checkedAt }: { checkedAt: string | null }): ReactNode {
  const t = useStrings(transactionStrings)
  const isOffline = useIsOffline()
  const isLive = useConnection((connection) => connection.isLive)
  const count = Math.max(0, Math.round((useServerNow(1000) - Date.parse(checkedAt ?? '')) / 1000))
  const link = isOffline ? t('notLive') : t(isLive ? 'live' : 'polling')
  const checked =
    checkedAt &&
    (count < 60
      ? t('checkedSeconds', { count })
      : t('checkedAt', { time: formatTime(checkedAt, 'clock') }))
  return (
    <Text kind='caption' tone='muted'>
      {checked ? `${link} · ${checked}` : link}
    </Text>
  )
}

export function Timeline({
  transaction: { checkedAt, createdAt },
  lines,
}: {
  transaction: Transaction
  lines: TimelineLine[]
}): ReactNode {
  const timeOf = (at: string): string =>
    formatTime(at, 'day') === formatTime(createdAt, 'day')
      ? formatTime(at, 'seconds')
      : `${formatTime(at, 'day')}, ${formatTime(at, 'clock')}`

  return (
    <Column role='list' paddingVertical={4}>
      {lines.map(({ mark, label, at }, index) => (
        <Step
          key={`${label} ${at}`}
          marker={mark}
          label={label}
          time={at ? timeOf(at) : undefined}
          isLast={index === lines.length - 1}
        >
          {mark === 'current' && <Liveness checkedAt={checkedAt} />}
        </Step>
      ))}
    </Column>
  )
}
