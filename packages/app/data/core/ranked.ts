import { useEffect } from 'react'
import { isRefusedWith } from '../../services/http'
import { type List, type ListSource, useList } from './lists'
import type { Entry } from './overlays'

/** A list whose order the server keeps for a while. Once that has lapsed, it is ranked afresh. */
export function useRankedList<Item, Listed extends Entry>(
  source: ListSource<Item, Listed>,
): List<Listed> {
  const list = useList(source)
  const hasExpired = isRefusedWith(list.error, 'suggestions_expired')
  useEffect(() => {
    if (hasExpired) void list.refresh()
  }, [hasExpired])
  return list
}
