import { type Interest, interestIds, interestLabels, peopleLimits } from '@snp/contract'
import { ChipChoice, ChipStrip, Column, IconButton, Row, SearchField } from '@snp/ui'
import Tag from 'lucide-react-native/icons/tag'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { Keyboard } from 'react-native'
import { useSettledText } from '../../components/people/search'
import { peopleStrings } from '../../components/people/strings'
import { TabPage } from '../../components/tab-page'
import { useMe } from '../../data/me'
import { useLanguage, useStrings } from '../../i18n/strings'
import { RecentSearches, rememberSearch } from './recent'
import { SearchResults } from './results'
import { discoverStrings } from './strings'
import { Suggestions } from './suggestions'

interface InterestStripProps {
  chosen?: Interest
  onChoose(interest?: Interest): void
}

/** Every interest, one's own first. */
function InterestStrip({ chosen, onChoose }: InterestStripProps): ReactNode {
  const t = useStrings(discoverStrings)
  const language = useLanguage()
  const interests = [...new Set([...useMe().interests, ...interestIds])]
  return (
    <ChipStrip>
      <ChipChoice
        label={t('filter')}
        options={[
          { value: undefined, label: t('forYou') },
          ...interests.map((value) => ({
            value,
            label: interestLabels[value][language],
            icon: Tag,
          })),
        ]}
        chosen={chosen}
        onChoose={onChoose}
      />
    </ChipStrip>
  )
}

export function DiscoverScreen(): ReactNode {
  const t = useStrings(discoverStrings)
  const people = useStrings(peopleStrings)
  const [interest, setInterest] = useState<Interest>()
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
                label={people('search')}
                value={typed}
                maxLength={peopleLimits.searchLength}
                onChangeText={setTyped}
                onFocus={() => setIsSearching(true)}
                onSubmitEditing={() => rememberSearch(typed.trim())}
              />
            </Column>
            {isSearching && <IconButton icon={X} label={t('closeSearch')} onPress={closeSearch} />}
          </Row>
          {!text && <InterestStrip chosen={interest} onChoose={setInterest} />}
        </>
      }
    >
      {text ? (
        <SearchResults text={text} />
      ) : (
        <Suggestions
          key={interest}
          interest={interest}
          above={isSearching && <RecentSearches onPick={setTyped} />}
        />
      )}
    </TabPage>
  )
}
