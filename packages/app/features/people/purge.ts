import { queryClient } from '../../provider/query/client'

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null
}

/** The member themselves, or something of theirs. Payments name them otherwise, and so stay. */
function belongsTo(memberId: string, value: unknown): boolean {
  if (!isRecord(value) || value.kind === 'txn') return false
  const owners = [value, value.author, value.actor, value.peer]
  return owners.some((owner) => isRecord(owner) && owner.id === memberId)
}

/** The same object when nothing in it belongs to the member. */
function without(memberId: string, value: unknown): unknown {
  if (!isRecord(value)) return value
  const isList = Array.isArray(value)
  const all = Object.entries(value)
  const kept = all
    .filter(([, item]) => !(isList && belongsTo(memberId, item)))
    .map(([key, item]) => [key, without(memberId, item)] as const)
  if (kept.length === all.length && kept.every(([key, item]) => item === value[key])) return value
  return isList ? kept.map(([, item]) => item) : Object.fromEntries(kept)
}

/** Takes a member out of every cached query, and so out of what is kept for offline too. */
export async function purgeMember(memberId: string): Promise<void> {
  // A page on its way would put back the pages that it set out from.
  await queryClient.cancelQueries({
    predicate: ({ state: { data } }) => without(memberId, data) !== data,
  })
  for (const query of queryClient.getQueryCache().getAll()) {
    const { data } = query.state
    const purged = without(memberId, data)
    if (belongsTo(memberId, data)) query.setState({ data: undefined, status: 'pending' })
    else if (purged !== data) queryClient.setQueryData(query.queryKey, purged)
  }
}
