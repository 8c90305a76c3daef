import { Column, Row, Text } from '@snp/ui'
import type { ReactNode } from 'react'
import { usePhoneToday } from '../../i18n/days'
import { formatDayHeading } from '../../i18n/format'
import { useLanguage, useStrings } from '../../i18n/strings'
import { chatStrings } from './strings'

export function DayLabel({ time }: { time: string }): ReactNode {
  useLanguage()
  const today = usePhoneToday()
  return (
    <Text kind='label' tone='muted' textAlign='center' paddingVertical={10}>
      {formatDayHeading(time, today)}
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
