import type { Page } from '@snp/contract'
import { useInfiniteQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { messageOf } from '../api'
import { t } from '../words/language'

export function Problem({ text }: { text?: string | null }): ReactNode {
  return (
    text && (
      <p role='alert' className='danger'>
        {text}
      </p>
    )
  )
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown }
  children(data: Data): ReactNode
}

/** A failed refresh is shown above the older data, which an operator must not take for current. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const hasFailed = Boolean(query.error)
  if (query.data === undefined && !hasFailed) {
    return <div role='progressbar' aria-label={t('loading')} className='skeleton' />
  }
  return (
    <>
      {hasFailed && (
        <div className='buttons'>
          <Problem text={messageOf(query.error)} />
          <button type='button' onClick={() => query.refetch()}>
            {t('retry')}
          </button>
        </div>
      )}
      {query.data !== undefined && children(query.data)}
    </>
  )
}

interface PagedProps<Item> {
  /** Tells this list from the others in the cache. */
  name: string
  read(cursor: string | undefined): Promise<Page<Item>>
  empty?: string
  children(items: Item[]): ReactNode
}

export function Paged<Item>({ name, read, empty, children }: PagedProps<Item>): ReactNode {
  const query = useInfiniteQuery({
    queryKey: ['list', name],
    queryFn: ({ pageParam }) => read(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  })
  return (
    <>
      <Loaded query={query}>
        {({ pages }) => {
          const items = pages.flatMap((page) => page.items)
          return items.length > 0 ? children(items) : <p className='empty'>{empty ?? t('empty')}</p>
        }}
      </Loaded>
      {query.hasNextPage && (
        <button type='button' disabled={query.isFetching} onClick={() => query.fetchNextPage()}>
          {t('more')}
        </button>
      )}
    </>
  )
}
