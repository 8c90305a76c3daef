import { replaceEqualDeep } from '@tanstack/react-query'
import { useRef, useSyncExternalStore } from 'react'

export interface Row {
  id: string
  version: number
}

/** Things of one kind, each stored once by its id. */
export interface Table<Stored extends Row> {
  /** Stores a row from a reply or a frame. The highest version wins, and on a tie the later copy. */
  accept(row: Stored): void
  get(id: string): Stored | undefined
  all(): Stored[]
}

/** By name, so that saved rows can be loaded before the module of their table is. */
const tables = new Map<string, Map<string, Row>>()
const listeners = new Set<() => void>()
let isAnnouncing = false

/** A page of rows is announced once. */
function announce(): void {
  if (isAnnouncing) return
  isAnnouncing = true
  queueMicrotask(() => {
    isAnnouncing = false
    for (const listener of listeners) listener()
  })
}

export function tableNamed<Stored extends Row>(name: string): Table<Stored> {
  const rows = (tables.get(name) ?? new Map()) as Map<string, Stored>
  tables.set(name, rows)
  return {
    accept(row) {
      const kept = rows.get(row.id)
      const newest = kept && kept.version > row.version ? kept : replaceEqualDeep(kept, row)
      if (newest === kept) return
      rows.set(row.id, newest)
      announce()
    },
    get: (id) => rows.get(id),
    all: () => [...rows.values()],
  }
}

export function tableNames(): string[] {
  return [...tables.keys()]
}

export function clearTables(): void {
  for (const rows of tables.values()) rows.clear()
  announce()
}

export function onStoredChange(listener: () => void): () => void {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

/** Whatever `read` makes of the tables. The component draws again only when that differs. */
export function useStored<Value>(read: () => Value): Value {
  const last = useRef<Value>(undefined)
  return useSyncExternalStore(onStoredChange, () => {
    last.current = replaceEqualDeep(last.current, read())
    return last.current
  })
}
