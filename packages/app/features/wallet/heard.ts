import type { HistoryFilter, Transaction } from '@snp/contract'
import { createMemberStore } from '../../stores/member-store'

const maxHeard = 200

/** The latest transactions heard of, which a list that was already loading may lack. */
const useHeard = createMemberStore<{ heard: Transaction[] }>({ heard: [] })

/** False when this version, or a newer one, was already heard. */
export function noteHeard(transaction: Transaction): boolean {
  const { heard } = useHeard.getState()
  if (heard.some(({ id, version }) => id === transaction.id && version >= transaction.version))
    return false
  const others = heard.filter(({ id }) => id !== transaction.id)
  useHeard.setState({ heard: [transaction, ...others].slice(0, maxHeard) })
  return true
}

export function matchesFilter({ type, createdAt }: Transaction, filter: HistoryFilter): boolean {
  const day = createdAt.slice(0, 10)
  return type === (filter.type ?? type) && day >= (filter.from ?? day) && day <= (filter.to ?? day)
}

/** The list with each row at its highest version, plus the heard rows that `belongs` in it. */
export function mergeNewer(
  items: Transaction[],
  belongs: (heard: Transaction) => boolean,
): Transaction[] {
  const byId = new Map(items.map((item) => [item.id, item]))
  for (const heard of useHeard.getState().heard) {
    const listed = byId.get(heard.id)
    if (listed ? heard.version > listed.version : belongs(heard)) byId.set(heard.id, heard)
  }
  const sortKey = ({ createdAt, id }: Transaction): string => createdAt + id
  return [...byId.values()].sort((a, b) => (sortKey(a) < sortKey(b) ? 1 : -1))
}
