import { nameOf } from '@snp/contract'
import { Button, EmptyState, ListRow } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Ban from 'lucide-react-native/icons/ban'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { PersonAvatar } from '../../components/people/person-avatar'
import { useName } from '../../data/members'
import { useBlocked } from '../../data/people'
import { unblock } from '../../data/relations'
import { useLanguage, useStrings } from '../../i18n/strings'
import { showFailure } from '../../services/toasts'
import { settingsStrings } from './strings'

function BlockedRow({ id }: { id: string }): ReactNode {
  const t = useStrings(settingsStrings)
  const person = useName(id)
  const name = nameOf(person, useLanguage())
  const lifting = useMutation({ mutationFn: () => unblock(id), onError: showFailure })
  if (!person) return null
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
          isLoading={lifting.isPending}
          onPress={lifting.mutate}
        />
      }
    />
  )
}

export function BlockedScreen(): ReactNode {
  const t = useStrings(settingsStrings)
  return (
    <Page title={t('blocked')} layout='list'>
      <PagedList
        list={useBlocked()}
        renderItem={({ item }) => <BlockedRow key={item.id} id={item.id} />}
        empty={<EmptyState icon={Ban} title={t('noneBlocked')} body={t('noneBlockedHelp')} />}
      />
    </Page>
  )
}
