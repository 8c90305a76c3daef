import { foldText, peopleLimits } from '@snp/contract'
import { Button, EmptyState, SearchField } from '@snp/ui'
import Users from 'lucide-react-native/icons/users'
import { Fragment, type ReactNode, useState } from 'react'
import { Loaded } from '../../components/loaded'
import { MoreButton } from '../../components/paged-list'
import { NoMatch, useSettledText } from '../../components/people/search'
import { peopleStrings } from '../../components/people/strings'
import { requestStrings } from '../../components/requests/strings'
import { useNamed } from '../../data/payees'
import { useRecentPayers } from '../../data/payers'
import { usePeopleList } from '../../data/people'
import { useStrings } from '../../i18n/strings'
import { goToTab } from '../../navigation/go'
import { useMemberId } from '../../stores/session'

/** More are found by searching. */
const payersShown = 10

interface PayerPickerProps {
  /** Listed even when no loaded page holds them, as after a search. */
  chosenIds?: string[]
  renderRow(id: string): ReactNode
}

/** Those who can be asked for money: friends, then recent payers, then other followers. */
export function PayerPicker({ chosenIds = [], renderRow }: PayerPickerProps): ReactNode {
  const t = useStrings(requestStrings)
  const people = useStrings(peopleStrings)
  const [typed, setTyped] = useState('')
  const text = useSettledText(typed)
  const memberId = useMemberId()
  const friends = usePeopleList(memberId, 'friends', text)
  const followers = usePeopleList(memberId, 'followers', text)
  const words = foldText(text).replace(/^@/, '').split(' ')
  const payers = useNamed(useRecentPayers())
    .filter(({ handle, displayName }) =>
      words.every((word) => `${handle} ${foldText(displayName)}`.includes(word)),
    )
    .slice(0, payersShown)
  const listed = [...friends.items, ...payers, ...followers.items].map(({ id }) => id)
  const ids = [...new Set([...listed, ...(text ? [] : chosenIds)])]

  function renderRows(): ReactNode {
    if (ids.length > 0) return ids.map((id) => <Fragment key={id}>{renderRow(id)}</Fragment>)
    if (text) return <NoMatch text={text} />
    return (
      <EmptyState icon={Users} title={t('noPayers')} body={t('noPayersHelp')}>
        <Button label={people('findPeople')} isSmall onPress={() => goToTab('Discover')} />
      </EmptyState>
    )
  }

  return (
    <>
      <SearchField
        label={people('search')}
        value={typed}
        onChangeText={setTyped}
        maxLength={peopleLimits.searchLength}
      />
      {/* Friends come first, so rows drawn before they arrive would move under a finger. */}
      <Loaded of={friends}>{() => <Loaded of={followers}>{renderRows}</Loaded>}</Loaded>
      <MoreButton list={friends.more === 'none' ? followers : friends} />
    </>
  )
}
