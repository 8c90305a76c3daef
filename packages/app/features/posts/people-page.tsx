import type { Page as ListPage, Person } from '@snp/contract'
import { ListRow } from '@snp/ui'
import { useInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { PersonAvatar } from '../../components/person-avatar'
import { go } from '../../navigation/go'
import { byCursor } from '../../provider/query/pages'

interface PeoplePageProps<Item> {
  title: string
  queryKey: string[]
  read(cursor: string | undefined): Promise<ListPage<Item>>
  empty: ReactElement
  trailing?(person: Item): ReactNode
}

/** Who liked a post, or who saw a story. */
export function PeoplePage<Item extends Person>({
  title,
  queryKey,
  read,
  empty,
  trailing,
}: PeoplePageProps<Item>): ReactNode {
  const query = useInfiniteQuery({
    ...byCursor,
    queryKey,
    queryFn: ({ pageParam }) => read(pageParam),
    staleTime: 0,
  })
  return (
    <Page title={title} layout='list'>
      <PagedList<Item>
        query={query}
        keyExtractor={({ id }) => id}
        empty={empty}
        renderItem={({ item }) => (
          <ListRow
            title={item.displayName}
            detail={`@${item.handle}`}
            leading={<PersonAvatar person={item} />}
            trailing={trailing?.(item)}
            onPress={() => go('Profile', { id: item.id })}
          />
        )}
      />
    </Page>
  )
}
