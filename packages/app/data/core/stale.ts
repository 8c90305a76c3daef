import { onlineManager, type Query, type QueryKey } from '@tanstack/react-query'
import { queryClient } from './client'

const cache = queryClient.getQueryCache()
const followUps = new WeakMap<Query, Promise<void>>()

/** Also checks the cache: a query that sign-out removed in mid-read says `fetching` for ever. */
function isBeingRead(query: Query): boolean {
  return query.state.fetchStatus !== 'idle' && cache.get(query.queryHash) === query
}

function untilReadEnds(query: Query): Promise<void> {
  return new Promise((resolve) => {
    const stop = cache.subscribe(() => {
      if (isBeingRead(query)) return
      stop()
      resolve()
    })
  })
}

/** A read under way may predate the change. It is left to finish, and one more follows it. */
function readAgain(query: Query): Promise<void> {
  if (!isBeingRead(query)) {
    return queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true })
  }
  const followUp =
    followUps.get(query) ??
    untilReadEnds(query).then(() => {
      followUps.delete(query)
      return readAgain(query)
    })
  followUps.set(query, followUp)
  return followUp
}

/** Reads again whatever starts with these keys: now if it is on screen, else when it next is. */
export async function markStale(...keys: QueryKey[]): Promise<void> {
  await Promise.all(keys.flatMap((queryKey) => cache.findAll({ queryKey })).map(readAgain))
}

/** Leaves what is on screen as it is, to be read again at its next visit. */
export async function markStaleForNextVisit(queryKey: QueryKey): Promise<void> {
  await untilIdle(queryKey)
  await queryClient.invalidateQueries({ queryKey, refetchType: 'none' })
}

/** For when events may have been missed. */
export async function markAllStale(): Promise<void> {
  const predicate = ({ meta }: Query): boolean => meta?.skipsCatchUp !== true
  await Promise.all(cache.findAll({ predicate }).map(readAgain))
}

/** Drops cached reads that no screen shows, in case one crashed a screen. Offline, they are kept. */
export function forgetUnshownReads(): void {
  if (onlineManager.isOnline()) queryClient.removeQueries({ type: 'inactive' })
}

export async function untilIdle(queryKey: QueryKey): Promise<void> {
  const reading = cache.findAll({ queryKey }).filter(isBeingRead)
  if (reading.length === 0) return
  await Promise.all(reading.map(untilReadEnds))
  return untilIdle(queryKey)
}
