import {
  isOutgoing,
  isUnderWay,
  methodNames,
  type TimelineStep,
  type Transaction,
} from '@snp/contract'
import { Column, Icon, Pulse, Row, Text } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { stepStrings, transactionStrings } from '../../components/transaction/strings'
import { formatTime } from '../../i18n/format'
import { useLanguage, useStrings } from '../../i18n/strings'
import { useConnection, useIsOffline } from '../../stores/connection'
import { useServerNow } from '../../stores/server'

type StepWord = keyof typeof stepStrings.table

/** The same step reads differently from each side of a payment. */
function wordFor(step: TimelineStep, transaction: Transaction): StepWord {
  const isReceipt = transaction.type === 'receipt'
  if (step === 'debited') return isReceipt ? 'senderDebited' : 'debited'
  if (step === 'reversed') return isReceipt ? 'returnedToSender' : 'returned'
  if (step === 'completed') return isOutgoing(transaction) ? 'delivered' : 'credited'
  return step as StepWord
}

const dot = {
  width: 20,
  height: 20,
  borderRadius: 10,
  alignItems: 'center',
  justifyContent: 'center',
} as const

const markers = {
  done: (
    <Column {...dot} backgroundColor='$lime'>
      <Icon of={Check} size={13} tone='onAccent' />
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
  marker: keyof typeof markers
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

/** The steps that the server recorded, then, while under way, what is awaited and what is left. */
export function Timeline({ transaction }: { transaction: Transaction }): ReactNode {
  const t = useStrings(stepStrings)
  const language = useLanguage()
  const { timeline, method, nextStep, checkedAt, createdAt } = transaction
  const name = method ? methodNames[method.kind][language] : ''
  const isOpen = isUnderWay(transaction)
  const timeOf = (at: string): string =>
    formatTime(at, 'day') === formatTime(createdAt, 'day')
      ? formatTime(at, 'seconds')
      : `${formatTime(at, 'day')}, ${formatTime(at, 'clock')}`

  return (
    <Column role='list' paddingVertical={4}>
      {timeline.map(({ step, at }, index) => (
        <Step
          key={step + at}
          marker={step === 'failed' ? 'failed' : 'done'}
          label={t(wordFor(step, transaction), { name })}
          time={timeOf(at)}
          isLast={!isOpen && index === timeline.length - 1}
        />
      ))}
      {isOpen && (
        <>
          <Step
            marker='current'
            label={t(nextStep ? 'awaitingMember' : 'awaitingOperator', { name })}
          >
            <Liveness checkedAt={checkedAt} />
          </Step>
          <Step marker='ahead' label={t(wordFor('completed', transaction))} isLast />
        </>
      )}
    </Column>
  )
}
