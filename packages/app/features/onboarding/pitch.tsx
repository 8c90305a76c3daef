import { Column, Gradient, Icon, IconDisc, Row, Text, useIsShortScreen } from '@snp/ui'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import Radio from 'lucide-react-native/icons/radio'
import Send from 'lucide-react-native/icons/send'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { useStrings } from '../../i18n/strings'
import { onboardingStrings } from './strings'

const promises = [
  { key: 'noFee', icon: Send },
  { key: 'live', icon: Radio },
  { key: 'people', icon: Users },
] as const

/** What the service promises a newcomer. */
export function Pitch(): ReactNode {
  const t = useStrings(onboardingStrings)
  const isShort = useIsShortScreen()
  return (
    <Column flexGrow={1} justifyContent='center' gap={isShort ? 12 : 24}>
      {!isShort && (
        <Gradient
          style={{
            width: 64,
            height: 64,
            borderRadius: 20,
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          <Icon of={ArrowUpRight} size={36} tone='onAccent' />
        </Gradient>
      )}
      <Text kind='title' fontSize={isShort ? 28 : 36} lineHeight={isShort ? 34 : 42}>
        {t('headline')}
      </Text>
      <Column gap={isShort ? 6 : 14}>
        {promises.map(({ key, icon }) => (
          <Row key={key} gap={12}>
            <IconDisc of={icon} size={isShort ? 28 : 40} tone='accent' />
            <Text flex={1}>{t(key)}</Text>
          </Row>
        ))}
      </Column>
    </Column>
  )
}
