import { type Person, peopleLimits, peopleLists } from '@snp/contract'
import { Button, ChipChoice, ChipStrip, EmptyState, IconButton, Row, SearchField } from '@snp/ui'
import UserMinus from 'lucide-react-native/icons/user-minus'
import Users from 'lucide-react-native/icons/users'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { askToRemoveFollower } from '../../components/people/actions'
import { FollowButton } from '../../components/people/follow-button'
import { PersonRow } from '../../components/people/person-row'
import { NoMatch, useSettledText } from '../../components/people/search'
import { peopleStrings } from '../../components/people/strings'
import { usePeopleList, useProfile } from '../../data/people'
import { useStrings } from '../../i18n/strings'
import { goToTab } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { useMemberId } from '../../stores/session'

/** A member's followers, following and friends. */
export function PeopleListScreen({ route, navigation }: RouteProps<'PeopleList'>): ReactNode {
  const t = useStrings(peopleStrings)
  const { id, list } = route.params
  const isMine = useMemberId() === id
  // On a narrow phone the name needs the room, and the follower's profile offers the same.
  const hasRoomToRemove = useWindowDimensions().width >= 360
  const [typed, setTyped] = useState('')
  const text = useSettledText(typed)
  const people = usePeopleList(id, list, text)
  const owner = useProfile(id).data

  function renderActions(person: Person): ReactElement {
    return (
      <Row>
        <FollowButton person={person} />
        {isMine && list === 'followers' && hasRoomToRemove && (
          <IconButton
            icon={UserMinus}
            tone='muted'
            label={t('withName', { action: t('removeFollower'), name: person.displayName })}
            onPress={() => askToRemoveFollower(person)}
          />
        )}
      </Row>
    )
  }

  return (
    <Page
      title={owner?.displayName ?? t('followers')}
      layout='list'
      pinned={
        <>
          <SearchField
            label={t('search')}
            value={typed}
            onChangeText={setTyped}
            maxLength={peopleLimits.searchLength}
          />
          <ChipStrip>
            <ChipChoice
              label={t('lists')}
              options={peopleLists
                .filter((each) => !isMine || each !== 'mutual-friends')
                .map((value) => ({ value, label: t(value) }))}
              chosen={list}
              onChoose={(list) => navigation.setParams({ list })}
            />
          </ChipStrip>
        </>
      }
    >
      <PagedList
        key={`${list} ${text}`}
        list={people}
        renderItem={({ item }) => <PersonRow entry={item} action={renderActions} />}
        empty={
          text ? (
            <NoMatch text={text} />
          ) : (
            <EmptyState icon={Users} title={t('nobody')} body={t('nobodyHelp')}>
              <Button label={t('findPeople')} isSmall onPress={() => goToTab('Discover')} />
            </EmptyState>
          )
        }
      />
    </Page>
  )
}
