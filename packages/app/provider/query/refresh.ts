import type { QueryKey } from '@tanstack/react-query'
import { queryClient } from './client'

/** Reads again after a live event. A read already under way may predate it, so that one is dropped. */
export async function refresh(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey })
  await queryClient.invalidateQueries({ queryKey })
}

/** Reads again all that is on screen, except the queries marked `skipsCatchUp`. */
export function refreshAll(): void {
  void queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.skipsCatchUp !== true })
}
