import { currencyLabels } from '@snp/contract'
import { Row, Text, type Tone, useAppWidth } from '@snp/ui'
import type { ReactNode } from 'react'
import { useLanguage } from '../i18n/strings'

interface AmountProps {
  /** Already formatted, with its sign. */
  text: string
  tone?: Tone
  isStruck?: boolean
}

/** The one large figure of a money screen. */
export function Amount({ text, tone, isStruck }: AmountProps): ReactNode {
  const language = useLanguage()
  return (
    <Row alignItems='baseline' columnGap={8} flexWrap='wrap'>
      <Text
        kind='display'
        fontSize={useAppWidth() < 360 ? 38 : 44}
        tone={tone}
        maxFontSizeMultiplier={1.15}
        textDecorationLine={isStruck ? 'line-through' : 'none'}
      >
        {text}
      </Text>
      <Text kind='strong' tone='muted' fontSize={18}>
        {currencyLabels[language]}
      </Text>
    </Row>
  )
}
