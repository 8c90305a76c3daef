import type { ReactElement, ReactNode } from 'react'
import type { List } from '../../data/core/lists'
import type { Entry } from '../../data/core/overlays'
import { Page } from '../page'
import { PagedList } from '../paged-list'
import { PersonRow } from './person-row'

interface PeoplePageProps<Listed> {
  title: string
  list: List<Listed>
  empty: ReactElement
  trailing?(entry: Listed): ReactNode
}

/** Who liked a post, or who saw a story. */
export function PeoplePage<Listed extends Entry>({
  title,
  list,
  empty,
  trailing,
}: PeoplePageProps<Listed>): ReactNode {
  return (
    <Page title={title} layout='list'>
      <PagedList
        list={list}
        empty={empty}
        renderItem={({ item }) => <PersonRow entry={item} action={() => trailing?.(item)} />}
      />
    </Page>
  )
}
