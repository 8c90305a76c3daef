import { type Person, peopleLimits, peopleLists } from '@snp/contract'
import { Button, ChipChoice, ChipStrip, EmptyState, IconButton, Row, SearchField } from '@snp/ui'
import UserMinus from 'lucide-react-native/icons/user-minus'
import Users from 'lucide-react-native/icons/users'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { Loaded } from '../../components/loaded'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { askToRemoveFollower } from '../../components/people/actions'
import { FollowButton } from '../../components/people/follow-button'
import { Locked } from '../../components/people/locked'
import { PersonRow } from '../../components/people/person-row'
import { NoMatch, useSettledText } from '../../components/people/search'
import { peopleStrings } from '../../components/people/strings'
import { usePeopleList, useProfile } from '../../data/people'
import { useIsLocked } from '../../data/relations'
import { useStrings } from '../../i18n/strings'
import { goToTab } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { useMemberId } from '../../stores/session'

/** A member's followers, following and friends. */
export function PeopleListScreen({ route, navigation }: RouteProps<'PeopleList'>): ReactNode {
  const t = useStrings(peopleStrings)
  const { list } = route.params
  const profile = useProfile(route.params.id)
  const owner = profile.data
  // A link can name the member by `@handle`, which the profile turns into her id.
  const id = owner?.id ?? route.params.id
  const isMine = useMemberId() === id
  const isLocked = useIsLocked(id) && list !== 'mutual-friends'
  const canRemove = isMine && list === 'followers'
  const isTight = useWindowDimensions().width < (canRemove ? 400 : 340)
  const [typed, setTyped] = useState('')
  const text = useSettledText(typed)
  const people = usePeopleList(id.startsWith('@') || isLocked ? undefined : id, list, text)

  function renderActions(person: Person): ReactElement {
    return (
      <Row>
        <FollowButton person={person} shape={isTight ? 'icon' : undefined} />
        {canRemove && (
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
        {...(isLocked && {
          items: [],
          ListEmptyComponent: <Locked id={id} />,
          ListFooterComponent: null,
        })}
        {...(id.startsWith('@') && { skeleton: <Loaded of={profile}>{() => null}</Loaded> })}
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
