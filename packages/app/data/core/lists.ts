import type { Page } from '@snp/contract'
import {
  hashKey,
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
} from '@tanstack/react-query'
import { useMemo } from 'react'
import { queryClient } from './client'
import { type Entry, useOverlays } from './overlays'
import { hasPresence, isGone } from './presence'
import { afterDrawing, type Loading, type ReadOptions, toQueryOptions } from './reads'
import { markStale, untilIdle } from './stale'
import { useStored } from './tables'
import { useWatch } from './watch'

export interface ListSource<Item, Listed extends Entry> extends ReadOptions {
  read(cursor: string | undefined): Promise<Page<Item>>
  /** Puts the item's members, posts or payments in their tables, and gives what the list keeps. */
  accept(item: Item): Listed
  /** Filters or sorts when the list is drawn. It may read the tables. */
  arrange?(entries: Listed[]): Listed[]
  /** Keeps the rows of the previous key on screen until this one has answered. */
  keepsPrevious?: boolean
}

export interface List<Listed> extends Loading<Listed[]> {
  /** `data`, or before the first answer whatever was added here. */
  items: Listed[]
  isReading: boolean
  more: 'none' | 'ready' | 'reading' | 'failed'
  readMore(): void
}

export type Pages<Listed> = InfiniteData<Page<Listed>, string | undefined>

function optionsOf<Item, Listed extends Entry>(source: ListSource<Item, Listed>) {
  return infiniteQueryOptions({
    ...toQueryOptions(source),
    initialPageParam: undefined as string | undefined,
    async queryFn({ pageParam }): Promise<Page<Listed>> {
      const { items, nextCursor } = await afterDrawing(() => source.read(pageParam))
      return { items: items.map((item) => source.accept(item)), nextCursor }
    },
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    placeholderData: source.keepsPrevious ? keepPreviousData : undefined,
  })
}

function merge<Listed extends Entry>(pages: Page<Listed>[] = [], shown: Entry[] = []): Listed[] {
  const read = new Map(pages.flatMap(({ items }) => items).map((entry) => [entry.id, entry]))
  const added = (shown as Listed[]).filter(({ id }) => !read.has(id))
  for (const entry of shown as Listed[]) if (read.has(entry.id)) read.set(entry.id, entry)
  return [...added, ...read.values()]
}

export function isShown({ needs }: Entry): boolean {
  return !needs.some(isGone)
}

export function useList<Item, Listed extends Entry>(
  source: ListSource<Item, Listed>,
): List<Listed> {
  const query = useInfiniteQuery(optionsOf(source))
  const hash = hashKey(source.key)
  const shown = useOverlays((overlays) => overlays[hash])
  const entries = useMemo(() => merge(query.data?.pages, shown), [query.data, shown])
  const items = useStored(() => {
    const visible = entries.filter(isShown)
    return source.arrange?.(visible) ?? visible
  })
  // A hidden row has no component to watch it, so the list does, in case it becomes visible again.
  const leftOut = useMemo(() => {
    const drawnIds = new Set(items.map(({ id }) => id))
    return entries.flatMap(({ id, needs }) => (drawnIds.has(id) ? [] : needs.filter(hasPresence)))
  }, [entries, items])
  useWatch(...leftOut)

  /**
   * Waits for a read under way and then loads the next page, since `onEndReached` will not fire
   * again.
   */
  async function readMore(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return
    await untilIdle(source.key)
    await query.fetchNextPage({ cancelRefetch: false })
  }

  const moreWhenIdle = query.isFetchNextPageError ? 'failed' : 'ready'
  return {
    items,
    data: query.data && !(query.isPlaceholderData && items.length === 0) ? items : undefined,
    error: query.error,
    // A getter, so that only the screens that ask are drawn again at each read.
    get isReading() {
      return query.isFetching
    },
    more: query.isFetchingNextPage ? 'reading' : query.hasNextPage ? moreWhenIdle : 'none',
    refresh: () => markStale(source.key),
    readMore: () => void readMore(),
  }
}

/** Outside a component: the rows that a list holds now, gone or not. */
export function entriesOf<Item, Listed extends Entry>({ key }: ListSource<Item, Listed>): Listed[] {
  const read = queryClient.getQueryData<Pages<Listed>>(key)
  return merge(read?.pages, useOverlays.getState()[hashKey(key)])
}

/** Replaces all pages with a new first one. If that fails, the old rows stay. */
export async function readFromTop<Item, Listed extends Entry>(
  source: ListSource<Item, Listed>,
): Promise<void> {
  await untilIdle(source.key)
  await queryClient.infiniteQuery({ ...optionsOf(source), pages: 1, staleTime: 0 })
}
