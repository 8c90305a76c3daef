import { useEffect, useRef } from 'react'
import type { List } from '../../data/core/lists'
import { useTransaction } from '../../data/transactions'
import { playChime } from '../../services/av/chime'

/** Sounds when a newer payment comes to the top of a list that has been read, however late. */
export function useChime({ items, data, isReading }: List<{ id: string }>): void {
  const newestAt = useTransaction(items[0]?.id ?? '')?.createdAt ?? ''
  const isCurrent = data !== undefined && !isReading
  const heardUpTo = useRef<string>(undefined)
  useEffect(() => {
    if (isCurrent) heardUpTo.current ??= newestAt
    if (newestAt <= (heardUpTo.current ?? newestAt)) return
    heardUpTo.current = newestAt
    // A browser refuses sound until the page has been touched, and a phone does during a call.
    playChime().catch(() => undefined)
  }, [newestAt, isCurrent])
}
