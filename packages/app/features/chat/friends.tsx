import { peopleLimits } from '@snp/contract'
import { Button, Column, EmptyState, SearchField, SectionLabel } from '@snp/ui'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { PersonRow } from '../../components/people/person-row'
import { NoMatch, useSettledText } from '../../components/people/search'
import { peopleStrings } from '../../components/people/strings'
import { usePeopleList, usePeopleSearch } from '../../data/people'
import { useStrings } from '../../i18n/strings'
import { go, goInstead, goToTab } from '../../navigation/go'
import { useMemberId } from '../../stores/session'
import { chatStrings } from './strings'

const friendsOffered = 5

/** For a member who has no chat yet. */
export function FriendsToGreet(): ReactNode {
  const t = useStrings(chatStrings)
  const friends = usePeopleList(useMemberId(), 'friends', '').items.slice(0, friendsOffered)
  if (friends.length === 0) {
    return (
      <EmptyState icon={MessageCircle} title={t('noChats')} body={t('noChatsHelp')}>
        <Button label={t('findPeople')} isSmall onPress={() => goToTab('Discover')} />
      </EmptyState>
    )
  }
  return (
    <Column>
      <SectionLabel label={t('noMessages')} />
      {friends.map((friend) => (
        <PersonRow
          key={friend.id}
          entry={friend}
          onPress={() => go('Conversation', { userId: friend.id })}
        />
      ))}
    </Column>
  )
}

/** Friends, or whoever is searched for. */
export function NewChatScreen(): ReactNode {
  const t = useStrings(chatStrings)
  const people = useStrings(peopleStrings)
  const [typed, setTyped] = useState('')
  const text = useSettledText(typed)
  const friends = usePeopleList(useMemberId(), 'friends', '')
  const found = usePeopleSearch(text)
  return (
    <Page
      title={t('newChat')}
      layout='list'
      pinned={
        <SearchField
          label={people('search')}
          value={typed}
          onChangeText={setTyped}
          maxLength={peopleLimits.searchLength}
        />
      }
    >
      <PagedList
        list={text ? found : friends}
        renderItem={({ item }) => (
          <PersonRow entry={item} onPress={() => goInstead('Conversation', { userId: item.id })} />
        )}
        empty={
          text ? (
            <NoMatch text={text} />
          ) : (
            <EmptyState icon={Users} title={t('noFriends')} body={t('noFriendsHelp')}>
              <Button label={t('findPeople')} isSmall onPress={() => goToTab('Discover')} />
            </EmptyState>
          )
        }
      />
    </Page>
  )
}
