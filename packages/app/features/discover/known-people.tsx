import {
  Button,
  Column,
  confirm,
  Icon,
  IconDisc,
  List,
  ListRow,
  Meta,
  SectionLabel,
  Spinner,
} from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import BookUser from 'lucide-react-native/icons/book-user'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { FollowButton } from '../../components/people/follow-button'
import { PersonRow } from '../../components/people/person-row'
import { findKnownPeople, type KnownEntry, useKnownPeople } from '../../data/known-people'
import { useMe } from '../../data/me'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { hasAddressBook } from '../../services/contacts'
import { showFailure } from '../../services/toasts'
import { Invitation } from './invitation'
import { discoverStrings } from './strings'

const shownOnDiscover = 3

function KnownRow({ entry }: { entry: KnownEntry }): ReactNode {
  return (
    <PersonRow
      entry={entry}
      detail={entry.bookName ? <Meta icon={BookUser} text={entry.bookName} /> : undefined}
      action={(person) => <FollowButton person={person} />}
    />
  )
}

/** Looks the address book up. The first time, it says what will be sent and waits for a yes. */
function CheckRow(): ReactNode {
  const t = useStrings(discoverStrings)
  const { phone } = useMe()
  const known = useKnownPeople()
  const check = useMutation({ mutationFn: findKnownPeople, onError: showFailure })

  async function start(): Promise<void> {
    const question = { title: t('known'), body: t('consent'), action: t('consentAction') }
    if (!check.isPending && (known || (await confirm(question)))) check.mutate(phone)
  }

  const help = known?.length === 0 ? 'noneKnown' : known ? 'checkAgainHelp' : 'checkHelp'
  return (
    <ListRow
      title={t(known ? 'checkAgain' : 'check')}
      titleLines={2}
      detail={<Meta lines={3} text={t(hasAddressBook ? help : 'noBook')} />}
      leading={<IconDisc of={BookUser} tone={hasAddressBook ? 'accent' : 'muted'} />}
      trailing={
        check.isPending ? (
          <Spinner />
        ) : (
          hasAddressBook && <Icon of={ChevronRight} size={18} tone='muted' />
        )
      }
      onPress={hasAddressBook ? start : undefined}
    />
  )
}

export function KnownPeople(): ReactNode {
  const t = useStrings(discoverStrings)
  const known = useKnownPeople() ?? []
  const seeAll = (
    <Button label={t('seeAll')} kind='link' isSmall onPress={() => go('KnownPeople')} />
  )
  return (
    <Column>
      <SectionLabel label={t('known')} action={known.length > 0 && seeAll} />
      {known.length === 0 && <CheckRow />}
      {known.slice(0, shownOnDiscover).map((entry) => (
        <KnownRow key={entry.id} entry={entry} />
      ))}
    </Column>
  )
}

export function KnownPeopleScreen(): ReactNode {
  const t = useStrings(discoverStrings)
  return (
    <Page title={t('known')} layout='list'>
      <List
        data={useKnownPeople() ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <KnownRow entry={item} />}
        ListHeaderComponent={CheckRow}
        ListFooterComponent={Invitation}
      />
    </Page>
  )
}
