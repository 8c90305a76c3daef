import { Button, Column, type ListProps, List as Rows, Spinner } from '@snp/ui'
import { type ReactElement, type ReactNode, useState } from 'react'
import type { List } from '../data/core/lists'
import { commonStrings } from '../i18n/common'
import { useStrings } from '../i18n/strings'
import { Loaded } from './loaded'

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'data' | 'onRefresh'> {
  list: List<Item>
  /** In place of the list's own items, when the screen adds to them. */
  items?: Item[]
  empty: ReactElement
  skeleton?: ReactNode
  onRefresh?(): Promise<unknown>
}

/** What follows a list that has another page. */
export function MoreButton({ list }: { list: List<unknown> }): ReactNode {
  const t = useStrings(commonStrings)
  if (list.more === 'none') return null
  return (
    <Column padding={12} alignItems='center'>
      {list.more === 'reading' ? (
        <Spinner />
      ) : (
        <Button
          label={t(list.more === 'failed' ? 'retry' : 'more')}
          kind='link'
          isSmall
          onPress={list.readMore}
        />
      )}
    </Column>
  )
}

/** A list of the API, with its skeleton, empty and failed states, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>({
  list,
  items = list.items,
  empty,
  skeleton,
  onRefresh = list.refresh,
  ...rows
}: PagedListProps<Item>): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refresh(): Promise<void> {
    setIsRefreshing(true)
    await onRefresh().finally(() => setIsRefreshing(false))
  }

  return (
    <Rows
      data={items}
      keyExtractor={({ id }) => id}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onEndReachedThreshold={1}
      onEndReached={list.readMore}
      ListEmptyComponent={
        <Loaded of={list} skeleton={skeleton}>
          {() => empty}
        </Loaded>
      }
      ListFooterComponent={<MoreButton list={list} />}
      {...rows}
    />
  )
}
