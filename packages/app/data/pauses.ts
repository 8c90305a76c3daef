import { type Pauses, pauseRoutes } from '@snp/contract'
import { call } from '../services/http'
import { useRead } from './core/reads'
import { type Row, tableNamed, useStored } from './core/tables'

const onlyId = 'now'
const table = tableNamed<Row & Pauses>('pauses')
/** Assumed until the server answers. This is safe, since the server refuses a paused payment anyway. */
const none: Pauses = { version: 0, isAllPaused: false, transfers: [] }

export function acceptPauses(pauses: Pauses): string {
  table.accept({ ...pauses, id: onlyId })
  return onlyId
}

export function usePauses(): Pauses {
  useRead({ key: ['pauses'], read: async () => acceptPauses(await call(pauseRoutes.read)) })
  return useStored(() => table.get(onlyId)) ?? none
}
