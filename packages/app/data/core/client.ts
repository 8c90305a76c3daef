import { QueryClient } from '@tanstack/react-query'
import { isDefiniteRefusal } from '../../services/http'
import { isOffline, useConnection } from '../../stores/connection'

/** Keeps order, paging and loading state. Members, posts and payments are in the tables. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // "always": offline, a call fails and says so, rather than waiting unseen to run later.
    queries: {
      networkMode: 'always',
      retry: (failures, error) =>
        failures < 2 &&
        !isDefiniteRefusal(error) &&
        !(failures > 0 && isOffline(useConnection.getState())),
    },
    mutations: { networkMode: 'always' },
  },
})
