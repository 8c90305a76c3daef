import { Column, IconDisc, Text } from '@snp/ui'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import type { ReactNode } from 'react'
import { defineStrings, useStrings } from '../../i18n/strings'
import { pathsOfLinksIn, useWaitingLink } from '../../navigation/links'

const strings = defineStrings('claim-intro', {
  title: { en: 'Accept a payment', fr: 'Accepter un paiement' },
  how: {
    en: 'Enter the number that the money was sent to. An SMS code proves that the number is yours.',
    fr: 'Saisissez le numéro auquel l’argent a été envoyé. Un code SMS prouve que ce numéro est le vôtre.',
  },
})

/** Says which number to give, when the link of a held payment led here. Otherwise `children`. */
export function ClaimIntro({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings(strings)
  if (!pathsOfLinksIn(useWaitingLink() ?? '').includes('claims')) return children
  return (
    <Column flexGrow={1} justifyContent='center' gap={12}>
      <IconDisc of={HandCoins} size={56} tone='accent' />
      <Text kind='title'>{t('title')}</Text>
      <Text tone='muted'>{t('how')}</Text>
    </Column>
  )
}
