import { Column, Row, Text } from '@snp/ui'
import { isSameDay } from 'date-fns/isSameDay'
import type { ReactNode } from 'react'
import { formatWhen } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { serverNow } from '../../stores/server'
import { chatStrings } from './strings'

export function DayLabel({ time }: { time: string }): ReactNode {
  const t = useStrings(chatStrings)
  return (
    <Text kind='label' tone='muted' textAlign='center' paddingVertical={10}>
      {isSameDay(time, serverNow()) ? t('today') : formatWhen(time)}
    </Text>
  )
}

export function NewMessagesLine(): ReactNode {
  const t = useStrings(chatStrings)
  const rule = <Column flex={1} height={1} backgroundColor='$accent' />
  return (
    <Row gap={10} paddingVertical={8}>
      {rule}
      <Text kind='label' tone='accent'>
        {t('newMessages')}
      </Text>
      {rule}
    </Row>
  )
}
