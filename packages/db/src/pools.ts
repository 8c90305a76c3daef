/**
 * How a process divides its connections, so that no kind of work can take another's. A query that
 * gets no connection within its wait fails as `isUnavailable`.
 */
export const poolRules = {
  /** Token look-ups, which every request needs. */
  sessions: { shares: 1, waitSeconds: 5, keepsPlans: false, givesWay: false },
  /** Whatever changes a balance. */
  payments: { shares: 3, waitSeconds: 5, keepsPlans: false, givesWay: false },
  /** People, posts, stories and statements. */
  social: { shares: 2, waitSeconds: 5, keepsPlans: true, givesWay: true },
  /** Work that nobody is watching. */
  background: { shares: 1, waitSeconds: 60, keepsPlans: false, givesWay: true },
  general: { shares: 2, waitSeconds: 5, keepsPlans: false, givesWay: false },
}

export type PoolName = keyof typeof poolRules

export const minConnections = Object.values(poolRules).reduce((sum, { shares }) => sum + shares, 0)

export function forEachPool<Value>(make: (name: PoolName) => Value): Record<PoolName, Value> {
  const names = Object.keys(poolRules) as PoolName[]
  return Object.fromEntries(names.map((name) => [name, make(name)])) as Record<PoolName, Value>
}
