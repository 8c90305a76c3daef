import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { type InfiniteData, QueryClient } from '@tanstack/react-query'
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client'
import { isDefiniteRefusal } from '../../services/http'
import { isOffline, useConnection } from '../../stores/connection'
import { memberStorage } from '../../stores/member-store'

/** Spread into a query's options to keep its data on the phone, for offline and a quick start. */
export const keptOffline = { meta: { isKeptOffline: true }, gcTime: Number.POSITIVE_INFINITY }

const pagesKeptOffline = 2

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always": offline, a call fails and says so, rather than waiting unseen to run later.
    queries: {
      networkMode: 'always',
      staleTime: 30_000,
      retry: (failures, error) =>
        failures < 2 &&
        !isDefiniteRefusal(error) &&
        !(failures > 0 && isOffline(useConnection.getState())),
    },
    mutations: { networkMode: 'always' },
  },
})

/** Android cannot read back a stored value past 2 MB, so long lists keep their first pages only. */
function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => {
    const list = query.state.data as Partial<InfiniteData<unknown>>
    if (!list.pages) return query
    const data = {
      pages: list.pages.slice(0, pagesKeptOffline),
      pageParams: list.pageParams?.slice(0, pagesKeptOffline),
    }
    return { ...query, state: { ...query.state, data } }
  })
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } })
}

/** Loads a member's saved queries, and keeps saving them until the returned function is called. */
export async function restoreQueries(memberId: string): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    storage: memberStorage(() => memberId),
    key: 'queries',
    serialize,
  })
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Number.POSITIVE_INFINITY,
    hydrateOptions: { defaultOptions: { queries: keptOffline } },
  }).catch(() => undefined) // An unreadable cache is dropped; the server has it all.
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isKeptOffline === true && state.data != null,
    },
  })
}
