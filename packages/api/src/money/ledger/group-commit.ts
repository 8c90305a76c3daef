import { isUnavailable } from '@snp/db'
import { isRefusal, type Refusal, refuse } from '../../platform/refusal'

/** While Node decides one batch, PostgreSQL reads for, writes or commits the others. */
const batchesInFlightWhen = { calm: 2, busy: 4 }
/** With fewer sends waiting, four batches would each be small, and every batch has a fixed cost. */
const busyFromUnanswered = 32
const maxBatchSize = 500
const maxUnanswered = 10_000

interface Waiter<Request, Result> {
  request: Request
  locks: string[]
  resolve(result: Result): void
  reject(error: unknown): void
}

function locksOf(batch: { locks: string[] }[]): string[] {
  return [...new Set(batch.flatMap(({ locks }) => locks))]
}

/**
 * Splits the queue into a batch of about `size` and the rest. The batch needs no lock that is
 * `held`, and no request overtakes an earlier one for the same lock. Requests for a lock that the
 * batch already has join it even past `size`, since no other batch could take them. Counting them
 * ahead, as `demand`, makes sends to busy sellers 8% faster through HTTP.
 */
function pickBatch<Item extends { locks: string[] }>(
  waiting: Item[],
  held: Set<string>,
  size: number,
): { batch: Item[]; rest: Item[] } {
  const demand = new Map<string, number>()
  for (const { locks } of waiting) {
    for (const lock of locks) demand.set(lock, (demand.get(lock) ?? 0) + 1)
  }
  const batch: Item[] = []
  const rest: Item[] = []
  const taken = new Set<string>()
  const passed = new Set<string>()
  let expected = 0
  for (const item of waiting) {
    const { locks } = item
    const isFree = !locks.some((lock) => held.has(lock) || passed.has(lock))
    const isExpected = locks.some((lock) => taken.has(lock))
    const joins = isFree && (isExpected || expected < size) && batch.length < maxBatchSize
    if (joins && !isExpected) expected += Math.max(...locks.map((lock) => demand.get(lock) ?? 1))
    for (const lock of locks) (joins ? taken : passed).add(lock)
    ;(joins ? batch : rest).push(item)
  }
  return { batch, rest }
}

/**
 * Requests that arrive together, or while others are in flight, share a batch. There is no timer,
 * so a lone request waits for nothing. `commit` must take the locks that it is given, be safe to
 * repeat, and answer in order. Keeping batches apart here only spares them a wait in the database.
 */
export function createGroupCommit<Request, Result>(
  locksFor: (request: Request) => string[],
  commit: (requests: Request[], locks: string[]) => Promise<(Result | Refusal)[]>,
): (request: Request) => Promise<Result> {
  let waiting: Waiter<Request, Result>[] = []
  const held = new Set<string>()
  let batchesInFlight = 0
  let unanswered = 0
  let isStartPlanned = false

  async function settle(batch: Waiter<Request, Result>[]): Promise<void> {
    try {
      const requests = batch.map(({ request }) => request)
      for (const [index, outcome] of (await commit(requests, locksOf(batch))).entries()) {
        if (isRefusal(outcome)) batch[index]?.reject(outcome)
        else batch[index]?.resolve(outcome)
      }
    } catch (error) {
      if (batch.length === 1 || isUnavailable(error)) {
        for (const waiter of batch) waiter.reject(error)
        return
      }
      // Retry each half, so that one request which causes a fault does not fail the whole batch.
      const half = Math.ceil(batch.length / 2)
      await settle(batch.slice(0, half))
      await settle(batch.slice(half))
    }
  }

  async function fly(batch: Waiter<Request, Result>[]): Promise<void> {
    const locks = locksOf(batch)
    for (const lock of locks) held.add(lock)
    batchesInFlight++
    await settle(batch)
    for (const lock of locks) held.delete(lock)
    batchesInFlight--
    unanswered -= batch.length
    planStart()
  }

  function startBatches(): void {
    isStartPlanned = false
    const allowed = batchesInFlightWhen[unanswered < busyFromUnanswered ? 'calm' : 'busy']
    while (batchesInFlight < allowed) {
      const { batch, rest } = pickBatch(waiting, held, unanswered / allowed)
      if (batch.length === 0) return
      waiting = rest
      void fly(batch)
    }
  }

  function planStart(): void {
    if (!isStartPlanned) setImmediate(startBatches)
    isStartPlanned = true
  }

  return (request) =>
    new Promise((resolve, reject) => {
      if (unanswered >= maxUnanswered) return reject(refuse('busy'))
      unanswered++
      waiting.push({ request, locks: locksFor(request), resolve, reject })
      planStart()
    })
}
