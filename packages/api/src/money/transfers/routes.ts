import { type Transaction, transferRoutes } from '@snp/contract'
import { minute } from '../../platform/clock'
import type { Api } from '../../platform/domain'
import { pinTryOf } from '../ledger/pin'
import { serveCallbacks } from './callbacks'
import { giveCode, openTransfer, type Started } from './open'
import { expireOrphans } from './orphans'
import { createWorker, type Worker } from './worker'

declare module 'fastify' {
  interface FastifyInstance {
    /** By provider id. */
    transferWorkers: Map<string, Worker>
  }
}

export async function registerTransfers({ app, deps, route, scheduler }: Api): Promise<void> {
  const workers = new Map(deps.providers.map((each) => [each.id, createWorker(deps, each)]))
  app.decorate('transferWorkers', workers)
  for (const [id, worker] of workers) scheduler.add({ name: `transfers:${id}`, run: worker.drain })
  scheduler.add({ name: 'orphans', everySeconds: 5 * minute, run: () => expireOrphans(deps) })
  // Closing hooks run last to first, so this one ends the jobs that the scheduler then waits for.
  app.addHook('onClose', async () => {
    await Promise.all([...workers.values()].map((worker) => worker.stop()))
  })

  function wake(providerId: string | null): void {
    if (providerId) workers.get(providerId)?.wake()
  }

  function follow({ transaction, providerId }: Started): Transaction {
    wake(providerId)
    return transaction
  }

  route(transferRoutes.topUp, async ({ caller, key, body }) =>
    follow(await openTransfer(deps, { ...body, type: 'deposit', userId: caller.id, key })),
  )

  route(transferRoutes.withdraw, async ({ caller, key, body }) =>
    follow(
      await openTransfer(deps, { ...body, ...pinTryOf(caller, body.pin), type: 'withdrawal', key }),
    ),
  )

  route(transferRoutes.submitCode, async ({ caller, params, body }) =>
    follow(await giveCode(deps, caller.id, params.id, body.code)),
  )

  await serveCallbacks(app, deps, wake)
}
