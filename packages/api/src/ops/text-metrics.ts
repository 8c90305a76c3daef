import { queuedTexts } from '@snp/db'
import type { Gauge } from 'prom-client'
import type { Deps } from '../platform/deps'
import { readTodaysBudget } from '../texts/budget'

export type AddGauge = (name: string, help: string, labelNames?: string[]) => Gauge

/** Returns what reads the gauges of the SMS budget, which are the same on every node. */
export function watchTexts(deps: Deps, addGauge: AddGauge): () => Promise<void> {
  const today = addGauge('sms_today', 'SMS since midnight UTC', ['share', 'outcome'])
  const left = addGauge('sms_budget_left', 'SMS that a share can still send today', ['share'])
  const queued = addGauge('sms_queued', 'Texts that the gateway has not taken yet')

  return async () => {
    for (const { share, sent, overBudget, failed, allowance } of await readTodaysBudget(deps)) {
      today.set({ share, outcome: 'sent' }, sent)
      today.set({ share, outcome: 'over_budget' }, overBudget)
      today.set({ share, outcome: 'failed' }, failed)
      if (allowance !== null) left.set({ share }, Math.max(0, allowance - sent))
    }
    queued.set(await deps.db.$count(queuedTexts))
  }
}
