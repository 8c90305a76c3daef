import { foldText } from '@snp/contract'
import { Button, Chip, Column, Row, SectionLabel } from '@snp/ui'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { useStrings } from '../../i18n/strings'
import { createMemberStore } from '../../stores/member-store'
import { discoverStrings } from './strings'

const maxRecent = 8

const useRecent = createMemberStore<{ texts: string[] }>({ texts: [] }, 'recent-searches')

export function rememberSearch(text: string): void {
  if (!text) return
  useRecent.setState(({ texts }) => ({
    texts: [text, ...texts.filter((old) => foldText(old) !== foldText(text))].slice(0, maxRecent),
  }))
}

export function RecentSearches({ onPick }: { onPick(text: string): void }): ReactNode {
  const t = useStrings(discoverStrings)
  const { texts } = useRecent()
  if (texts.length === 0) return null
  const clear = (): void => useRecent.setState({ texts: [] })
  return (
    <Column paddingBottom={8}>
      <SectionLabel
        label={t('recent')}
        action={<Button label={t('clear')} kind='link' isSmall onPress={clear} />}
      />
      <Row flexWrap='wrap' columnGap={8}>
        {texts.map((text) => (
          <Column key={text} maxWidth='100%'>
            <Chip icon={Clock} label={text} onPress={() => onPick(text)} />
          </Column>
        ))}
      </Row>
    </Column>
  )
}
