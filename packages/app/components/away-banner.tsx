import { useIsFocused } from '@react-navigation/native'
import { type Away, nameOf, withoutFigures } from '@snp/contract'
import { Column, IconButton, IconDisc, Row, Text, Touch } from '@snp/ui'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import Bell from 'lucide-react-native/icons/bell'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useEffect } from 'react'
import { dismissAway, reportShown, useAway, useWalletMark } from '../data/away'
import {
  currentLanguage,
  defineStrings,
  keepTogether,
  translate,
  useStrings,
} from '../i18n/strings'
import { openPath } from '../navigation/links'
import type { TabRoutes } from '../navigation/routes'
import { useIsInFront } from '../services/foreground'

const strings = defineStrings('away', {
  away: { en: 'While you were away: {news}', fr: 'Pendant votre absence : {news}' },
  fromOne: { en: '+{amount} from {first}', fr: '+{amount} de {first}' },
  fromTwo: { en: '+{amount} from {first} and {second}', fr: '+{amount} de {first} et {second}' },
  fromMany: {
    en: '+{amount} from {first} and {others} others',
    fr: '+{amount} de {first} et {others} autres personnes',
  },
  more_one: { en: '1 more update', fr: '{count} autre alerte' },
  more_other: { en: '{count} more updates', fr: '{count} autres alertes' },
  dismiss: { en: 'Hide this summary', fr: 'Masquer ce résumé' },
})

function describeMoneyIn({ moneyIn: amount, payers, payerCount }: Away): string {
  const [first = '', second = ''] = payers.map((payer) =>
    withoutFigures(nameOf(payer, currentLanguage())),
  )
  if (payerCount > 2)
    return translate(strings, 'fromMany', { amount, first, others: payerCount - 1 })
  return translate(strings, second ? 'fromTwo' : 'fromOne', { amount, first, second })
}

function linesOf(away: Away): string[] {
  const { moneyIn, other, otherCount } = away
  return [
    ...(moneyIn > 0 ? [describeMoneyIn(away)] : []),
    ...(other ? [keepTogether(other.body, currentLanguage())] : []),
    ...(otherCount > 1 ? [translate(strings, 'more', { count: otherCount - 1 })] : []),
  ]
}

/** The screen that shows all of it. */
export function pathOfAway({ moneyIn, receiptId, other, otherCount }: Away): string {
  if (!other) return receiptId ? `transactions/${receiptId}` : 'history'
  return moneyIn === 0 && otherCount === 1 ? other.path : 'notifications'
}

function AwayBanner({ away }: { away: Away }): ReactNode {
  const t = useStrings(strings)
  const isInFront = useIsInFront()
  useEffect(() => {
    if (isInFront) reportShown(away)
  }, [isInFront, away])
  // Dismiss the banner on leaving, so that it does not follow her to the next screen.
  useEffect(() => dismissAway, [])

  const [news = '', ...rest] = linesOf(away)
  const isMoneyIn = away.moneyIn > 0
  return (
    <Row borderRadius={16} backgroundColor='$control'>
      <Touch style={{ flex: 1 }} onPress={() => openPath(pathOfAway(away))}>
        <Row gap={10} paddingLeft={10} paddingVertical={8}>
          <IconDisc
            of={isMoneyIn ? ArrowDown : Bell}
            size={36}
            tone={isMoneyIn ? 'positive' : 'accent'}
          />
          <Column flex={1} aria-live='polite'>
            <Text kind='captionStrong'>{t('away', { news })}</Text>
            {rest.length > 0 && <Text kind='caption'>{rest.join(' · ')}</Text>}
          </Column>
        </Row>
      </Touch>
      <IconButton icon={X} label={t('dismiss')} onPress={dismissAway} />
    </Row>
  )
}

/** The "While you were away" banner for the current tab, or null when there is no news. */
export function useAwayBanner(tab: keyof TabRoutes): ReactNode {
  const isFocused = useIsFocused()
  const away = useAway((state) => state.away)
  const isMarkSeen = useWalletMark(({ isMarked }) => isMarked && isFocused && tab === 'Wallet')
  useEffect(() => {
    if (isMarkSeen) useWalletMark.setState({ isMarked: false })
  }, [isMarkSeen])
  return away && isFocused ? <AwayBanner away={away} /> : null
}
