import type { Mood } from '@snp/contract'
import {
  Column,
  type Glyph,
  Gradient,
  Icon,
  IconDisc,
  Pop,
  Pulse,
  Text,
  useIsShortScreen,
} from '@snp/ui'
import { type ReactNode, useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { Amount } from '../amount'

interface HeroProps {
  icon: Glyph
  mood: Mood
  amount: string
  over?: string
  headline: string
  detail: string
}

/** The top of a payment's screen. A new headline is read out. */
export function Hero({ icon, mood, amount, over, headline, detail }: HeroProps): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(headline), [headline])
  const isShort = useIsShortScreen()
  const discSize = isShort ? 48 : 76
  const isLit = mood === 'waiting' || mood === 'done'
  const haloSize = discSize * 1.25
  const halo = (
    <Column width={haloSize} height={haloSize} borderRadius={haloSize} backgroundColor='$halo' />
  )
  return (
    <Column alignItems='center' gap={4}>
      <Column
        width={haloSize}
        height={haloSize}
        alignItems='center'
        justifyContent='center'
        marginBottom={6}
      >
        <Column position='absolute'>
          {mood === 'waiting' ? <Pulse>{halo}</Pulse> : mood === 'done' && halo}
        </Column>
        {!isLit ? (
          <IconDisc of={icon} size={discSize} tone={mood === 'undone' ? 'danger' : 'color'} />
        ) : (
          <Pop key={mood}>
            <Gradient
              style={{
                width: discSize,
                height: discSize,
                borderRadius: discSize,
                alignItems: 'center',
                justifyContent: 'center',
              }}
            >
              <Icon of={icon} size={discSize / 2} tone='onAccent' />
            </Gradient>
          </Pop>
        )}
      </Column>
      {over && (
        <Text kind='strong' textAlign='center'>
          {over}
        </Text>
      )}
      <Amount text={amount} tone={isLit ? 'color' : 'muted'} isStruck={mood === 'undone'} />
      <Text aria-live='polite' kind={isShort ? 'strong' : 'heading'} textAlign='center'>
        {headline}
      </Text>
      <Text kind='caption' tone='muted' textAlign='center'>
        {detail}
      </Text>
    </Column>
  )
}
