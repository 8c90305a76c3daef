import { findTags } from '@snp/contract'
import { EmptyState, IconDisc, ListRow, Row, SectionLabel, useBackButton } from '@snp/ui'
import Hash from 'lucide-react-native/icons/hash'
import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactElement, type ReactNode, useState } from 'react'
import { Keyboard } from 'react-native'
import { Loaded } from '../../components/loaded'
import { PagedList } from '../../components/paged-list'
import { FollowButton } from '../../components/people/follow-button'
import { PersonRow } from '../../components/people/person-row'
import { NoMatch } from '../../components/people/search'
import { PostTiles } from '../../components/posts/tiles'
import { useExplore } from '../../data/discovery'
import { type CardEntry, usePeopleSearch } from '../../data/people'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { SharedInterests } from './card'
import { AllPeopleLabel, PeoplePreview } from './people-preview'
import { rememberSearch } from './recent'
import { discoverStrings } from './strings'

/** The avatar and its gap, so that the chips line up with the name. */
const indent = 56

/** The people, the tag and the posts that match. */
export function SearchResults({ text }: { text: string }): ReactNode {
  const t = useStrings(discoverStrings)
  const people = usePeopleSearch(text, { keepsPrevious: true })
  const posts = useExplore({ q: text })
  const [isOnPeople, setIsOnPeople] = useState(false)
  const [tag] = findTags(text).map(({ tag }) => tag)
  useBackButton(isOnPeople ? () => setIsOnPeople(false) : undefined)

  function renderRow(entry: CardEntry): ReactElement {
    function open(): void {
      rememberSearch(text)
      Keyboard.dismiss()
      go('Profile', { id: entry.id })
    }
    return (
      <>
        <PersonRow
          entry={entry}
          action={(person) => <FollowButton person={person} />}
          onPress={open}
        />
        {entry.sharedInterests.length > 0 && (
          <Row marginLeft={indent} paddingBottom={8}>
            <SharedInterests card={entry} />
          </Row>
        )}
      </>
    )
  }

  const hasOnlyPeople = posts.data?.length === 0 && people.items.length > 0
  if (isOnPeople || hasOnlyPeople) {
    return (
      <PagedList
        list={people}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          hasOnlyPeople ? null : <AllPeopleLabel onPress={() => setIsOnPeople(false)} />
        }
        empty={<NoMatch text={text} />}
      />
    )
  }
  const nothing = (
    <EmptyState icon={SearchX} title={t('nothing', { text })} body={t('nothingHelp')} />
  )
  return (
    <PostTiles
      list={posts}
      onRefresh={people.refresh}
      empty={<Loaded of={people}>{(found) => found.length === 0 && nothing}</Loaded>}
    >
      {tag && posts.items.length > 0 && (
        <ListRow
          title={`#${tag}`}
          detail={t('tagHelp')}
          leading={<IconDisc of={Hash} tone='accent' />}
          onPress={() => {
            rememberSearch(text)
            go('Tag', { tag })
          }}
        />
      )}
      <PeoplePreview
        people={people.items}
        renderRow={renderRow}
        onSeeAll={() => setIsOnPeople(true)}
      />
      {posts.items.length > 0 && <SectionLabel label={t('posts')} />}
    </PostTiles>
  )
}
