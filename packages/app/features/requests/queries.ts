import { type MoneyRequest, type Page, requestRoutes } from '@snp/contract'
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query'
import { queryClient } from '../../provider/query/client'
import { byCursor } from '../../provider/query/pages'
import { refresh } from '../../provider/query/refresh'
import { call } from '../../services/http'
import { useFrame } from '../../services/socket'
import { useConnection } from '../../stores/connection'

const listsKey = ['requests', 'list']
const pollMs = 5_000

function keyOf(id: string): string[] {
  return ['requests', 'one', id]
}

/** A request closes once, so a closed copy outranks an open one that arrives late. */
function newestOf(request: MoneyRequest): MoneyRequest {
  const known = queryClient.getQueryData<MoneyRequest>(keyOf(request.id))
  return known && request.status === 'open' && known.status !== 'open' ? known : request
}

export function hearRequest(request: MoneyRequest): void {
  queryClient.setQueryData(keyOf(request.id), newestOf(request))
  void refresh(listsKey)
}

export function useLiveRequests(): void {
  useFrame('request.status', ({ request }) => hearRequest(request))
}

/** Polls an open request while the socket is down. */
export function useRequest(id: string): UseQueryResult<MoneyRequest> {
  const isLive = useConnection((connection) => connection.isLive)
  return useQuery({
    queryKey: keyOf(id),
    queryFn: async () => newestOf(await call(requestRoutes.read, { params: { id } })),
    staleTime: 0,
    refetchInterval: ({ state }) => (!isLive && state.data?.status === 'open' ? pollMs : false),
  })
}

export function useRequests(
  status?: 'open',
): UseInfiniteQueryResult<InfiniteData<Page<MoneyRequest>>> {
  return useInfiniteQuery({
    queryKey: [...listsKey, status],
    queryFn: ({ pageParam: cursor, signal }) =>
      call(requestRoutes.list, { query: { status, cursor } }, { signal }),
    ...byCursor,
  })
}
