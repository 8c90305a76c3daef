import { interestIds, peopleLimits } from '@snp/contract'
import { Column, IconButton, Row, SearchField, SectionLabel } from '@snp/ui'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { Keyboard } from 'react-native'
import { InterestLinks } from '../../components/people/interest-links'
import { useSettledText } from '../../components/people/search'
import { TabPage } from '../../components/tab-page'
import { useSuggestions } from '../../data/discovery'
import { useMe } from '../../data/me'
import { useStrings } from '../../i18n/strings'
import { Invitation } from './invitation'
import { KnownPeople } from './known-people'
import { RecentSearches, rememberSearch } from './recent'
import { SearchResults } from './results'
import { Starters } from './starters'
import { discoverStrings } from './strings'
import { Suggestions } from './suggestions'

export function DiscoverScreen(): ReactNode {
  const t = useStrings(discoverStrings)
  const { interests } = useMe()
  const suggestions = useSuggestions()
  const [isSearching, setIsSearching] = useState(false)
  const [typed, setTyped] = useState('')
  const text = useSettledText(typed)

  function closeSearch(): void {
    Keyboard.dismiss()
    setIsSearching(false)
    setTyped('')
  }

  return (
    <TabPage
      tab='Discover'
      layout='list'
      pinned={
        <>
          <Row gap={4}>
            <Column flex={1}>
              <SearchField
                label={t('search')}
                value={typed}
                maxLength={peopleLimits.searchLength}
                onChangeText={setTyped}
                onFocus={() => setIsSearching(true)}
                onSubmitEditing={() => rememberSearch(typed.trim())}
              />
            </Column>
            {isSearching && <IconButton icon={X} label={t('closeSearch')} onPress={closeSearch} />}
          </Row>
          {!text && <InterestLinks shared={interests} others={interestIds} />}
        </>
      }
    >
      {text ? (
        <SearchResults text={text} />
      ) : (
        <Suggestions list={suggestions}>
          {isSearching && <RecentSearches onPick={setTyped} />}
          <KnownPeople />
          <Starters suggestions={suggestions.items} />
          <Invitation />
          <SectionLabel label={t('suggested')} />
        </Suggestions>
      )}
    </TabPage>
  )
}
