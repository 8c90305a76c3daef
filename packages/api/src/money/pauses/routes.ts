import { pauseRoutes } from '@snp/contract'
import { minute } from '../../platform/clock'
import type { Api } from '../../platform/domain'
import { refreshBalances, reopenRecovered } from './health'
import { announcePauses, readPauses } from './pauses'

export function registerPauses({ deps, route, scheduler }: Api): void {
  route(pauseRoutes.read, () => readPauses(deps))

  scheduler.add({ name: 'announce-pauses', run: () => announcePauses(deps) })
  scheduler.add({ name: 'reopen-channels', everySeconds: minute, run: () => reopenRecovered(deps) })
  scheduler.add({ name: 'balances', everySeconds: 5 * minute, run: () => refreshBalances(deps) })
}
