import { channelHealth, pauses, transactions, transfers } from '@snp/db'
import { count, eq, sql } from 'drizzle-orm'
import fastify, { type FastifyInstance } from 'fastify'
import { Counter, Gauge, Registry } from 'prom-client'
import { checks } from '../money/audit/checks'
import { readLastAudit } from '../money/audit/routine'
import { isStuck } from '../money/transfers/support'
import type { Deps } from '../platform/deps'
import type { Api } from '../platform/domain'
import type { SharedBus } from '../platform/live/shared-bus'
import { addUpProcesses, measureProcess } from './process-metrics'
import { type AddGauge, watchTexts } from './text-metrics'

/** Returns what reads the gauges that are the same on every node. */
function watchMoney({ db, clock, providers }: Deps, addGauge: AddGauge): () => Promise<void> {
  const stuck = addGauge('stuck_transfers', 'Transfers under way for too long', [
    'provider',
    'type',
  ])
  const suspense = addGauge('suspense_transfers', 'Transfers with money in suspense')
  const drift = addGauge('ledger_drift_xof', 'Distance of balances from their entries')
  const faults = addGauge('ledger_faults', 'Rows that broke a check of the last audit', ['check'])
  const auditedAt = addGauge('ledger_audit_timestamp_seconds', 'When the last audit ended')

  const paused = addGauge('paused', 'Pauses in force', ['scope', 'cause'])
  const balance = addGauge('provider_balance_xof', 'What the service holds at a provider', [
    'scope',
  ])

  return async () => {
    const [stuckRows, inSuspense, audit, pauseRows, healthRows] = await Promise.all([
      db
        .select({ provider: transfers.providerId, type: transactions.type, total: count() })
        .from(transactions)
        .innerJoin(transfers, eq(transfers.transactionId, transactions.id))
        .where(isStuck(clock.now()))
        .groupBy(transfers.providerId, transactions.type),
      db.$count(transfers, sql`${transfers.suspense} <> 0`),
      readLastAudit(db),
      db.select().from(pauses),
      db.select().from(channelHealth),
    ])
    stuck.reset()
    for (const { id } of providers) {
      for (const type of ['deposit', 'withdrawal']) stuck.set({ provider: id, type }, 0)
    }
    for (const { total, ...labels } of stuckRows) stuck.set(labels, total)
    suspense.set(inSuspense)
    paused.reset()
    for (const { scope, cause } of pauseRows) paused.set({ scope, cause }, 1)
    for (const row of healthRows)
      if (row.balance !== null) balance.set({ scope: row.scope }, row.balance)
    drift.set(audit?.drift ?? 0)
    auditedAt.set(audit ? Date.parse(audit.at) / 1000 : 0)
    for (const check of Object.keys(checks))
      faults.set({ check }, audit?.faults.find((fault) => fault.check === check)?.count ?? 0)
  }
}

/** Measures the API, and returns a second server for Prometheus, so the public port has none of it. */
export function createMonitor(
  { app, deps }: Api,
  live: SharedBus,
  readExtras: () => Promise<object[][]>,
): FastifyInstance {
  const registry = new Registry()
  const registers = [registry]
  const addGauge: AddGauge = (name, help, labelNames = []) =>
    new Gauge({ name: `snp_${name}`, help, labelNames, registers })
  const readOwn = measureProcess(app)

  const gaps = new Counter({
    name: 'snp_live_gaps_total',
    help: 'Times that this node made its sockets catch up',
    registers,
  })
  live.onGap(() => gaps.inc())
  const peers = addGauge('live_peers', 'Other nodes that this one hears')
  const isDatabaseUp = addGauge('database_up', '0 when the money gauges could not be read')
  const readMoney = watchMoney(deps, addGauge)
  const readTexts = watchTexts(deps, addGauge)

  return fastify().get('/metrics', async (_, reply) => {
    peers.set(live.countPeers())
    await Promise.all([readMoney(), readTexts()]).then(
      () => isDatabaseUp.set(1),
      () => isDatabaseUp.set(0),
    )
    const processes = await addUpProcesses([await readOwn(), ...(await readExtras())])
    return reply.type(registry.contentType).send(`${processes}\n${await registry.metrics()}`)
  })
}
