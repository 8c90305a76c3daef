import type { Db } from '@snp/db'
import { continueAudit, isFullAuditAsked } from '../money/audit/routine'
import { hour } from '../platform/clock'
import type { Api } from '../platform/domain'

/** `db` must have no query time-out, since a full audit can take minutes. */
export function scheduleAudits({ scheduler, deps }: Api, db: Db, everySeconds = hour): void {
  async function run(): Promise<void> {
    const { faults = [] } = (await continueAudit(db, deps.clock.now())) ?? {}
    if (faults.length > 0) deps.log.error({ faults }, 'the books are not clean')
  }
  scheduler.add({ name: 'audit', everySeconds, run })
  scheduler.add({
    name: 'asked-audit',
    everySeconds: 5,
    run: async () => (await isFullAuditAsked(deps.db)) && run(),
  })
}
