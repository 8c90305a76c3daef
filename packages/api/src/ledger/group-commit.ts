import { isUnavailable } from '@snp/db'
import { isRefusal, type Refusal, refuse } from '../core/refusal'

const maxBatchSize = 500
const maxWaiting = 10_000

interface Waiter<Request, Result> {
  request: Request
  resolve(result: Result): void
  reject(error: unknown): void
}

/**
 * Requests that arrive while a batch is in flight form the next batch. There is no timer, so a
 * lone request waits for nothing. `commit` must be safe to repeat, and answers in order.
 */
export function createGroupCommit<Request, Result>(
  commit: (requests: Request[]) => Promise<(Result | Refusal)[]>,
): (request: Request) => Promise<Result> {
  const waiting: Waiter<Request, Result>[] = []
  let isDraining = false

  async function settle(batch: Waiter<Request, Result>[]): Promise<void> {
    try {
      const outcomes = await commit(batch.map(({ request }) => request))
      for (const [index, outcome] of outcomes.entries()) {
        if (isRefusal(outcome)) batch[index]?.reject(outcome)
        else batch[index]?.resolve(outcome)
      }
    } catch (error) {
      if (batch.length === 1 || isUnavailable(error)) {
        for (const waiter of batch) waiter.reject(error)
        return
      }
      // Halving finds the one bad request, so that its neighbours still go through.
      const half = Math.ceil(batch.length / 2)
      await settle(batch.slice(0, half))
      await settle(batch.slice(half))
    }
  }

  async function drain(): Promise<void> {
    isDraining = true
    while (waiting.length > 0) await settle(waiting.splice(0, maxBatchSize))
    isDraining = false
  }

  return (request) =>
    new Promise((resolve, reject) => {
      if (waiting.length >= maxWaiting) return reject(refuse('busy'))
      waiting.push({ request, resolve, reject })
      if (!isDraining) void drain()
    })
}
