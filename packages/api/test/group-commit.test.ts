import { setImmediate } from 'node:timers/promises'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createGroupCommit } from '../src/money/ledger/group-commit'
import { newId } from '../src/platform/random'

const lock = fc.integer({ min: 0, max: 12 }).map(String)
const arrival = fc.record({ locks: fc.tuple(lock, lock), turns: fc.nat(3), isLate: fc.boolean() })

test('batches in flight share no lock, and each lock serves its requests in order', async () => {
  let mostInFlight = 0
  const property = fc.asyncProperty(fc.array(arrival, { minLength: 30 }), async (arrivals) => {
    const flying = new Set<string[]>()
    const clashes = []
    const served = []
    const submit = createGroupCommit(
      (at: number) => arrivals[at].locks,
      async (batch, locks) => {
        clashes.push(...[...flying].flat().filter((held) => locks.includes(held)))
        mostInFlight = Math.max(mostInFlight, flying.add(locks).size)
        for (let turn = 0; turn < arrivals[batch[0]].turns; turn++) await setImmediate()
        served.push(...batch)
        flying.delete(locks)
        return batch
      },
    )
    const answers = []
    for (const [at, { isLate }] of arrivals.entries()) {
      if (isLate) await setImmediate()
      answers.push(submit(at))
    }

    expect(await Promise.all(answers)).toEqual([...arrivals.keys()])
    expect(clashes).toEqual([])
    expect(served).toHaveLength(arrivals.length)
    for (const each of new Set(arrivals.flatMap(({ locks }) => locks))) {
      const order = served.filter((at) => arrivals[at].locks.includes(each))
      expect(order).toEqual(order.toSorted((a, b) => a - b))
    }
  })
  await fc.assert(property, { seed: 9, numRuns: 50 })
  expect(mostInFlight).toBeGreaterThan(1)
})

test('ids made in a burst rise, and their random ends differ', () => {
  const ids = Array.from({ length: 2_000 }, newId)
  expect(ids).toEqual(ids.toSorted())
  expect(new Set(ids.map((id) => id.slice(-10))).size).toBeGreaterThan(1_990)
})
