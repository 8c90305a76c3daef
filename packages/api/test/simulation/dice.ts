import { createHash } from 'node:crypto'

/** Random choices that depend only on `names`, so concurrent actors never disturb each other's. */
export function createDice(...names: unknown[]) {
  let pool = Buffer.alloc(0)
  let refills = 0

  function fraction() {
    if (pool.length === 0) pool = createHash('sha512').update(`${names} ${refills++}`).digest()
    const value = pool.readUInt32LE() / 2 ** 32
    pool = pool.subarray(4)
    return value
  }

  const between = (low: number, high: number) => low + Math.floor(fraction() * (high - low + 1))

  return {
    between,
    chance: (share: number) => fraction() < share,
    pick: <Item>(items: Item[]) => items[between(0, items.length - 1)],
    /** One of the keys, in proportion to its value. */
    weighted(weights: Record<string, number>) {
      let left = fraction() * Object.values(weights).reduce((sum, weight) => sum + weight)
      for (const [name, weight] of Object.entries(weights)) {
        left -= weight
        if (left < 0) return name
      }
    },
  }
}
