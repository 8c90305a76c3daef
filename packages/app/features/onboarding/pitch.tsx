import {
  Cloth,
  Column,
  Gradient,
  Icon,
  IconDisc,
  OnInk,
  Row,
  Text,
  useIsShortScreen,
} from '@snp/ui'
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
      <OnInk>
        <Column
          gap={28}
          padding={isShort ? 12 : 22}
          borderRadius={isShort ? 20 : 30}
          overflow='hidden'
          backgroundColor='$background'
        >
          <Cloth seed='' opacity={0.05} />
          {!isShort && (
            <Gradient
              style={{
                width: 48,
                height: 48,
                borderRadius: 16,
                alignItems: 'center',
                justifyContent: 'center',
              }}
            >
              <Icon of={ArrowUpRight} size={28} tone='onAccent' />
            </Gradient>
          )}
          <Text kind={isShort ? 'heading' : 'title'}>{t('headline')}</Text>
        </Column>
      </OnInk>
      <Column gap={isShort ? 6 : 14}>
        {promises.slice(0, isShort ? 2 : undefined).map(({ key, icon }) => (
          <Row key={key} gap={12}>
            <IconDisc of={icon} size={isShort ? 28 : 40} tone='accent' />
            <Text flex={1}>{t(key)}</Text>
          </Row>
        ))}
      </Column>
    </Column>
  )
}
