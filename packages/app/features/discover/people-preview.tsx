import { Button, Column, SectionLabel } from '@snp/ui'
import type { ReactNode } from 'react'
import type { CardEntry } from '../../data/people'
import { useStrings } from '../../i18n/strings'
import { discoverStrings } from './strings'

const shownCount = 3

interface PeoplePreviewProps<Listed> {
  people: Listed[]
  renderRow(entry: Listed): ReactNode
  onSeeAll(): void
}

/** The first few people, over a grid of posts. */
export function PeoplePreview<Listed extends CardEntry>({
  people,
  renderRow,
  onSeeAll,
}: PeoplePreviewProps<Listed>): ReactNode {
  const t = useStrings(discoverStrings)
  if (people.length === 0) return null
  const seeAll = <Button label={t('seeAll')} kind='link' isSmall onPress={onSeeAll} />
  return (
    <Column>
      <SectionLabel label={t('people')} action={people.length > shownCount && seeAll} />
      {people.slice(0, shownCount).map((entry) => (
        <Column key={entry.id}>{renderRow(entry)}</Column>
      ))}
    </Column>
  )
}

/** Heads the whole list of people, once `PeoplePreview` has opened it. */
export function AllPeopleLabel({ onPress }: { onPress(): void }): ReactNode {
  const t = useStrings(discoverStrings)
  return (
    <SectionLabel
      label={t('people')}
      action={<Button label={t('seePosts')} kind='link' isSmall onPress={onPress} />}
    />
  )
}
