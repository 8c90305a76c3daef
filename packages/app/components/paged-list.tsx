import type { Page } from '@snp/contract'
import { Button, Column, List, type ListProps, Spinner } from '@snp/ui'
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query'
import { type ReactElement, type ReactNode, useMemo, useState } from 'react'
import { commonStrings } from '../i18n/common'
import { useStrings } from '../i18n/strings'
import { itemsOf, readNextPage } from '../provider/query/pages'
import { Loaded } from './loaded'

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'data' | 'onRefresh'> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>, unknown>>
  /** In place of the query's own items, when the screen filters or adds to them. */
  items?: Item[]
  empty: ReactElement
  skeleton?: ReactNode
  onRefresh?(): Promise<unknown>
}

/** A list of the API, with its skeleton, empty and failed states, pull to refresh and paging. */
export function PagedList<Item>({
  query,
  items,
  empty,
  skeleton,
  onRefresh,
  ...list
}: PagedListProps<Item>): ReactNode {
  const t = useStrings(commonStrings)
  const [isRefreshing, setIsRefreshing] = useState(false)
  const fetched = useMemo(() => itemsOf(query.data), [query.data])

  async function refresh(): Promise<void> {
    setIsRefreshing(true)
    await (onRefresh ?? query.refetch)().finally(() => setIsRefreshing(false))
  }

  return (
    <List
      data={items ?? fetched}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) void readNextPage(query)
      }}
      ListEmptyComponent={
        <Loaded query={query} skeleton={skeleton}>
          {() => empty}
        </Loaded>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Column padding={12} alignItems='center'>
            {query.isFetchingNextPage ? (
              <Spinner />
            ) : (
              <Button
                label={t(query.isFetchNextPageError ? 'retry' : 'more')}
                kind='link'
                isSmall
                onPress={() => readNextPage(query)}
              />
            )}
          </Column>
        ) : null
      }
      {...list}
    />
  )
}
