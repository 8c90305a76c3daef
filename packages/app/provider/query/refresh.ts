import type { QueryFilters, QueryKey } from '@tanstack/react-query'
import { queryClient } from './client'

/** Invalidating alone would join a query's first read, which may predate the change. */
async function readAgain(filters: QueryFilters): Promise<void> {
  await queryClient.cancelQueries(filters)
  await queryClient.invalidateQueries(filters)
}

/** Reads again what is on screen, and the rest when it next is. A read under way is dropped. */
export function refresh(queryKey: QueryKey): Promise<void> {
  return readAgain({ queryKey })
}

/** `refresh` for everything, except the queries marked `skipsCatchUp`. */
export function refreshAll(): void {
  void readAgain({ predicate: ({ meta }) => meta?.skipsCatchUp !== true })
}

/** Leaves what is on screen as it is, to be read again at its next visit. */
export function expire(queryKey: QueryKey): void {
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' })
}
