import type { Page } from '@snp/contract'
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query'

export type Pages<Item> = InfiniteData<Page<Item>, string | undefined>

/** Spread into `infiniteQueryOptions` for any list of the API. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | undefined =>
    page.nextCursor ?? undefined,
}

/** By default a next page cancels a refresh under way, which would leave the old items in place. */
export function readNextPage(query: UseInfiniteQueryResult): Promise<unknown> {
  return query.fetchNextPage({ cancelRefetch: false })
}

export function itemsOf<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? []
}

/** A cached list with each page's items rewritten. */
export function mapPages<Item>(
  data: Pages<Item> | undefined,
  change: (items: Item[], pageIndex: number) => Item[],
): Pages<Item> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, items: change(page.items, index) })),
    }
  )
}
