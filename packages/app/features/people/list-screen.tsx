import { type PersonCard, peopleLimits, peopleLists } from '@snp/contract'
import { Button, ChipChoice, ChipStrip, EmptyState, IconButton, Row, SearchField } from '@snp/ui'
import UserMinus from 'lucide-react-native/icons/user-minus'
import Users from 'lucide-react-native/icons/users'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { useStrings } from '../../i18n/strings'
import { goToTab } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { useMemberId } from '../../stores/session'
import { removeFollower } from './actions'
import { FollowButton } from './follow-button'
import { PersonRow } from './person-row'
import { usePeopleList, useProfile } from './queries'
import { NoMatch, useSettledText } from './search'
import { peopleStrings } from './strings'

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

  function renderPerson({ item: person }: { item: PersonCard }): ReactElement {
    const action = (
      <Row>
        <FollowButton person={person} />
        {isMine && list === 'followers' && hasRoomToRemove && (
          <IconButton
            icon={UserMinus}
            tone='muted'
            label={t('withName', { action: t('removeFollower'), name: person.displayName })}
            onPress={() => removeFollower(person)}
          />
        )}
      </Row>
    )
    return <PersonRow person={person} action={action} />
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
        query={people}
        keyExtractor={(person) => person.id}
        renderItem={renderPerson}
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
