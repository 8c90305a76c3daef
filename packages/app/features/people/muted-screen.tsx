import { Button, EmptyState, Meta, showMenu } from '@snp/ui'
import VolumeX from 'lucide-react-native/icons/volume-x'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { muteItem } from '../../components/people/actions'
import { PersonRow } from '../../components/people/person-row'
import { peopleStrings } from '../../components/people/strings'
import { type CardEntry, useMuted } from '../../data/people'
import { useRelation } from '../../data/relations'
import { useStrings } from '../../i18n/strings'
import { privacyStrings } from './strings'

const kinds = ['mutesPosts', 'mutesStories'] as const

function MutedRow({ entry }: { entry: CardEntry }): ReactNode {
  const t = useStrings(privacyStrings)
  const people = useStrings(peopleStrings)
  const relation = useRelation(entry.id)
  const muted = kinds.filter((kind) => relation[kind]).map((kind) => t(kind))
  return (
    <PersonRow
      entry={entry}
      detail={muted.length > 0 ? <Meta icon={VolumeX} text={muted.join(', ')} /> : undefined}
      action={(person) => (
        <Button
          label={t('change')}
          spokenLabel={people('withName', { action: t('change'), name: person.displayName })}
          kind='secondary'
          isSmall
          onPress={() =>
            showMenu(
              person.displayName,
              kinds.map((kind) => muteItem(person, kind)),
            )
          }
        />
      )}
    />
  )
}

export function MutedScreen(): ReactNode {
  const t = useStrings(privacyStrings)
  return (
    <Page title={t('muted')} layout='list'>
      <PagedList
        list={useMuted()}
        renderItem={({ item }) => <MutedRow entry={item} />}
        empty={<EmptyState icon={VolumeX} title={t('noneMuted')} body={t('noneMutedHelp')} />}
      />
    </Page>
  )
}
