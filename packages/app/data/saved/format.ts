import type { QueryKey } from '@tanstack/react-query'
import type { Row } from '../core/tables'

/** Raise it when a saved row or entry changes shape, and add the step that upgrades the old one. */
export const savedFormat = 2

export interface SavedRead {
  key: QueryKey
  data: unknown
  updatedAt: number
}

/** What the phone keeps of the server's data, for offline and a quick start. */
export interface Saved {
  format: number
  reads: SavedRead[]
  tables: Record<string, Row[]>
}
