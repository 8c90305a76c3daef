import type { QueryKey } from '@tanstack/react-query'
import { memberStorage } from '../../stores/member-store'
import { queryClient } from '../core/client'
import { isShown, type Pages } from '../core/lists'
import { type Entry, useOverlays } from '../core/overlays'
import { isGone } from '../core/presence'
import { toQueryOptions } from '../core/reads'
import { onStoredChange, type Row, tableNamed, tableNames } from '../core/tables'
import { ownAccount } from '../me'
import { type Saved, type SavedRead, savedFormat } from './format'
import { format1Keys, readFormat1 } from './format-1'

const storageKey = 'data'
const saveAfterMs = 1_000
/** Android cannot read back a stored value past 2 MB, so long lists keep their first pages only. */
const pagesKept = 2
const anyId = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g

const holders: (() => unknown)[] = [useOverlays.getState]

/** Also saves the rows whose ids are in this state, such as the recipients of queued messages. */
export function keepRowsOf(getState: () => unknown): void {
  holders.push(getState)
}

function trim(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<Pages<Entry>>
  if (!pages) return data
  return {
    pages: pages
      .slice(0, pagesKept)
      .map((page) => ({ ...page, items: page.items.filter(isShown) })),
    pageParams: pageParams?.slice(0, pagesKept),
  }
}

function isAboutGone(key: QueryKey): boolean {
  return key.some((part) => typeof part === 'string' && isGone(part))
}

/** The rows whose ids appear in `holder`, and those that belong to no list, such as the wallet. */
function rowsNamedIn(holder: unknown): Record<string, Row[]> {
  const ids = new Set(JSON.stringify(holder).match(anyId))
  const isKept = ({ id }: Row): boolean => ids.has(id) || id.search(anyId) < 0
  return Object.fromEntries(
    tableNames().map((name) => [name, tableNamed(name).all().filter(isKept)]),
  )
}

function collect(memberId: string): Saved {
  const reads = queryClient
    .getQueryCache()
    .getAll()
    .filter(
      ({ meta, state, queryKey }) => meta?.isKeptOffline && state.data && !isAboutGone(queryKey),
    )
    .map(({ queryKey, state }) => ({
      key: queryKey,
      data: trim(state.data),
      updatedAt: state.dataUpdatedAt,
    }))
  const roots = [memberId, reads, holders.map((getState) => getState())]
  // Two passes, since a saved payment refers to a member who must be saved too.
  return { format: savedFormat, reads, tables: rowsNamedIn([roots, rowsNamedIn(roots)]) }
}

function restoreRead({ key, data, updatedAt }: SavedRead): void {
  const { meta, gcTime } = toQueryOptions({ key, isKeptOffline: true })
  queryClient.getQueryCache().build(queryClient, { queryKey: key, meta, gcTime })
  queryClient.setQueryData(key, data, { updatedAt })
}

function restore({ format, reads, tables }: Saved): void {
  // An app that was put back to an older release reads everything from the server again.
  if (format !== savedFormat) return
  for (const [name, rows] of Object.entries(tables)) rows.forEach(tableNamed(name).accept)
  reads.forEach(restoreRead)
}

/** Loads a member's saved data, and keeps saving it until the returned function is called. */
export async function keepDataSaved(memberId: string): Promise<() => void> {
  const storage = memberStorage(() => memberId)
  let timer: ReturnType<typeof setTimeout> | undefined
  let savedAccount: unknown

  async function save(): Promise<void> {
    clearTimeout(timer)
    timer = undefined
    savedAccount = ownAccount.get(memberId)
    await storage.setItem(storageKey, JSON.stringify(collect(memberId)))
  }

  function saveSoon(): void {
    // No screen opens offline without the account, so a change of it does not wait.
    const isUrgent = savedAccount !== ownAccount.get(memberId)
    if (isUrgent) clearTimeout(timer)
    if (isUrgent || !timer)
      timer = setTimeout(() => save().catch(() => undefined), isUrgent ? 0 : saveAfterMs)
  }

  async function load(): Promise<void> {
    const text = await storage.getItem(storageKey)
    if (text) {
      restore(JSON.parse(text))
      savedAccount = ownAccount.get(memberId)
      return
    }
    const texts = await Promise.all(format1Keys.map(storage.getItem))
    if (!texts.some(Boolean)) return
    readFormat1(texts).forEach(restoreRead)
    await save()
    await Promise.all(format1Keys.map(storage.removeItem))
  }

  // What cannot be read is dropped: the server has it all, and queues and drafts are kept apart.
  await load().catch(() => undefined)
  const stops = [onStoredChange(saveSoon), queryClient.getQueryCache().subscribe(saveSoon)]
  saveSoon()
  return () => {
    clearTimeout(timer)
    for (const stop of stops) stop()
  }
}
