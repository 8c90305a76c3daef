import { nameOf, type Person, peopleRoutes } from '@snp/contract'
import { Button, EmptyState, ListRow } from '@snp/ui'
import { useInfiniteQuery, useMutation } from '@tanstack/react-query'
import Ban from 'lucide-react-native/icons/ban'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { PersonAvatar } from '../../components/person-avatar'
import { showFailure } from '../../components/toasts'
import { useLanguage, useStrings } from '../../i18n/strings'
import { byCursor } from '../../provider/query/pages'
import { call } from '../../services/http'
import { unblockMember } from '../people/actions'
import { settingsStrings } from './strings'

function BlockedRow({ person }: { person: Person }): ReactNode {
  const t = useStrings(settingsStrings)
  const name = nameOf(person, useLanguage())
  const unblock = useMutation({ mutationFn: () => unblockMember(person.id), onError: showFailure })
  return (
    <ListRow
      title={name}
      detail={person.handle ? `@${person.handle}` : undefined}
      leading={<PersonAvatar person={person} />}
      action={
        <Button
          label={t('unblock')}
          spokenLabel={t('unblockName', { name })}
          kind='secondary'
          isSmall
          isLoading={unblock.isPending}
          onPress={unblock.mutate}
        />
      }
    />
  )
}

export function BlockedScreen(): ReactNode {
  const t = useStrings(settingsStrings)
  const blocked = useInfiniteQuery({
    queryKey: ['blocked'],
    queryFn: ({ pageParam: cursor }) => call(peopleRoutes.blocked, { query: { cursor } }),
    ...byCursor,
  })
  return (
    <Page title={t('blocked')} layout='list'>
      <PagedList
        query={blocked}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BlockedRow key={item.id} person={item} />}
        empty={<EmptyState icon={Ban} title={t('noneBlocked')} body={t('noneBlockedHelp')} />}
      />
    </Page>
  )
}
