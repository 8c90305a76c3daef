import { type QueryKey, type QueryObserverOptions, useQuery } from '@tanstack/react-query'
import { CanceledError } from 'axios'
import { useSession } from '../../stores/session'
import { queryClient } from './client'
import { markStale } from './stale'

export interface ReadOptions {
  key: QueryKey
  /** Saved on the phone, for offline and a quick start. */
  isKeptOffline?: boolean
  /** A screen that opens within this time of the last read does not read again. */
  freshMs?: number
  /** Dropped as soon as no screen shows it, where an old answer would mislead. */
  isFleeting?: boolean
  isEnabled?: boolean
  pollMs?: number | false
  /** Not read again after a gap in the socket. */
  skipsCatchUp?: boolean
}

export interface Read<Data> extends Omit<ReadOptions, 'pollMs'> {
  read(): Promise<Data>
  pollMs?: ReadOptions['pollMs'] | ((data: Data | undefined) => number | false)
}

/** Something of the server's as a screen draws it. Data that is held outranks a failed read. */
export interface Loading<Data> {
  data: Data | undefined
  error: unknown
  /** It was deleted, blocked or hidden. */
  isGone?: boolean
  /** Never rejects: a failure shows in `error`. */
  refresh(): Promise<void>
}

type SharedOptions = Pick<QueryObserverOptions, 'queryKey' | 'meta' | 'gcTime'> & {
  staleTime: number
  enabled?: boolean
  refetchInterval?: number | false
}

const defaultFreshMs = 30_000

export function toQueryOptions(options: ReadOptions): SharedOptions {
  const { key, isKeptOffline, freshMs = defaultFreshMs, skipsCatchUp } = options
  return {
    queryKey: key,
    staleTime: freshMs,
    enabled: options.isEnabled,
    refetchInterval: options.pollMs,
    meta: { isKeptOffline, skipsCatchUp },
    ...(options.isFleeting && { gcTime: 0 }),
    ...(isKeptOffline && { gcTime: Number.POSITIVE_INFINITY }),
  }
}

/** Starting a request costs a slow phone a frame or two, so the screen that asks is drawn first. */
export async function afterDrawing<Data>(read: () => Promise<Data>): Promise<Data> {
  const { session } = useSession.getState()
  await new Promise((resolve) => setTimeout(resolve, 0))
  if (useSession.getState().session !== session) throw new CanceledError()
  return read()
}

export function useRead<Data>({ pollMs, ...source }: Read<Data>): Loading<Data> {
  const { data, error } = useQuery({
    ...toQueryOptions(source),
    queryFn: () => afterDrawing(source.read),
    refetchInterval: ({ state }) => (typeof pollMs === 'function' ? pollMs(state.data) : pollMs),
  })
  return { data, error, refresh: () => markStale(source.key) }
}

/** Outside a component. It gives the last reply while that is fresh. */
export function readOnce<Data>(source: Omit<Read<Data>, 'pollMs'>): Promise<Data> {
  return queryClient.fetchQuery({ ...toQueryOptions(source), queryFn: () => source.read() })
}
