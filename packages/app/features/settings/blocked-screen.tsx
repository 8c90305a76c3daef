import { zodResolver } from '@hookform/resolvers/zod'
import { handleSchema, nameOf } from '@snp/contract'
import { Button, Column, EmptyState, IconButton, ListRow, Row, Sheet, Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Ban from 'lucide-react-native/icons/ban'
import Flag from 'lucide-react-native/icons/flag'
import { type ReactNode, useState } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { FormField } from '../../components/form-field'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { PersonAvatar } from '../../components/people/person-avatar'
import { useName } from '../../data/members'
import { useBlocked } from '../../data/people'
import { unblock } from '../../data/relations'
import { commonStrings } from '../../i18n/common'
import { useLanguage, useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { showFailure } from '../../services/toasts'
import { settingsStrings } from './strings'

const report = (targetId: string): void => go('Report', { targetType: 'user', targetId })

function BlockedRow({ id }: { id: string }): ReactNode {
  const t = useStrings(settingsStrings)
  const person = useName(id)
  const name = nameOf(person, useLanguage())
  const lifting = useMutation({ mutationFn: () => unblock(id), onError: showFailure })
  if (!person) return null
  return (
    <ListRow
      title={name}
      titleLines={3}
      detail={person.handle ? `@${person.handle}` : undefined}
      leading={<PersonAvatar person={person} />}
      action={
        <Row>
          <IconButton
            icon={Flag}
            tone='muted'
            label={t('reportName', { name })}
            onPress={() => report(id)}
          />
          <Button
            label={t('unblock')}
            spokenLabel={t('unblockName', { name })}
            kind='secondary'
            isSmall
            isLoading={lifting.isPending}
            onPress={lifting.mutate}
          />
        </Row>
      }
    />
  )
}

function HandleForm({ onHandle }: { onHandle(handle: string): void }): ReactNode {
  const t = useStrings(settingsStrings)
  const common = useStrings(commonStrings)
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ handle: handleSchema })),
    defaultValues: { handle: '' },
  })
  const submit = handleSubmit(({ handle }) => onHandle(handle))
  return (
    <Column gap={12}>
      <Text>{t('reportByHandleHelp')}</Text>
      <FormField
        control={control}
        name='handle'
        label={t('handle')}
        autoCapitalize='none'
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button label={common('continue')} onPress={submit} />
    </Column>
  )
}

export function BlockedScreen(): ReactNode {
  const t = useStrings(settingsStrings)
  const [isNaming, setIsNaming] = useState(false)
  return (
    <Page
      title={t('blocked')}
      layout='list'
      footer={
        <Button label={t('reportByHandle')} kind='link' isSmall onPress={() => setIsNaming(true)} />
      }
    >
      {isNaming && (
        <Sheet label={t('reportByHandle')} onClose={() => setIsNaming(false)}>
          <HandleForm
            onHandle={(handle) => {
              setIsNaming(false)
              report(`@${handle}`)
            }}
          />
        </Sheet>
      )}
      <PagedList
        list={useBlocked()}
        renderItem={({ item }) => <BlockedRow key={item.id} id={item.id} />}
        empty={<EmptyState icon={Ban} title={t('noneBlocked')} body={t('noneBlockedHelp')} />}
      />
    </Page>
  )
}
