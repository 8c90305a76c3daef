import { createHash } from 'node:crypto'
import { createSampleMember, grantPlayMoney } from '../../src/demo/members'
import { linkNumber, lookUp } from '../../src/money/methods/mobile-money'
import { createSender } from '../../src/money/sends/sender'
import { createWorker } from '../../src/money/transfers/worker'
import { newMember } from './model'
import { createOperator } from './operator'

const startSeconds = Date.UTC(2030, 0, 1) / 1000
const startingBalances = [0, 20_000, 400_000, 1_200_000, 1_900_000]

function startNode(deps) {
  return {
    deps,
    send: createSender(deps),
    workers: deps.providers.map((each) => createWorker(deps, each)),
  }
}

/** A node whose database connection drops just before, or just after, every commit. */
function startBrokenNode(deps, commits: boolean) {
  const dropped = () => Promise.reject(new Error('Connection terminated'))
  const breaking = (transact) => (work) =>
    commits ? transact(work).then(dropped) : transact((tx) => work(tx).then(dropped))
  const { atomically, commitWith } = deps.db
  const broken = { atomically: breaking(atomically), commitWith: breaking(commitWith) }
  const db = Object.assign(Object.create(deps.db), broken)
  db.pools = Object.fromEntries(Object.keys(db.pools).map((name) => [name, db]))
  return startNode({ ...deps, db })
}

/** Two real nodes on one database, with a clock and two operators that the simulation controls. */
export function createWorld(base, seed: string) {
  const counted = new Set()
  const world = {
    seed,
    db: base.db,
    now: startSeconds,
    isCalm: false,
    transfers: new Map(),
    watched: new Set(),
    transactionCount: 0,
    counts: {},
    faults: [],
    /** While workers race: for each member who may meet a debt, the one transfer that may end. */
    turns: new Map(),
    isHeldBack: (transfer) => (world.turns.get(transfer.member) ?? transfer) !== transfer,
    /** Events with the same `once` count as one, however many racing calls met them. */
    count(event: string, once?: string) {
      if (once && counted.has(event + once)) return
      if (once) counted.add(event + once)
      world.counts[event] = (world.counts[event] ?? 0) + 1
    },
    advance(seconds: number) {
      world.now += seconds
      counted.clear()
    },
    restart() {
      world.nodes = [startNode(deps), startNode(deps)]
    },
    drain: () =>
      Promise.all(world.nodes.flatMap(({ workers }) => workers.map((each) => each.drain()))),
    async addMembers(village: number) {
      const members = []
      for (const [index, balance] of startingBalances.entries()) {
        const kind = (village + index) % 2 ? 'mtn' : 'orange'
        const digits = String(village * 10 + index).padStart(8, '0')
        const phone = `+225${kind === 'mtn' ? '05' : '07'}${digits}`
        const profile = { handle: `m${digits}`, displayName: 'Sample', bio: '', interests: [] }
        const userId = await createSampleMember(deps, { ...profile, phone })
        if (balance > 0) await grantPlayMoney(deps, userId, balance)
        const { lookupId } = await lookUp(deps, userId, { kind, msisdn: phone })
        const method = await linkNumber(deps, { id: lookupId, userId }, 'Sample')
        members.push({
          ...newMember(userId, balance),
          name: digits,
          phone,
          provedAt: world.now,
          kind,
          methodId: method.id,
          mayArriveLate: new Set(),
          byHand: new Set(),
        })
        world.transactionCount += Number(balance > 0)
      }
      return members
    },
  }

  const deps = {
    ...base,
    clock: { now: () => new Date(world.now * 1000) },
    providers: [createOperator(world, 'mtn', true), createOperator(world, 'orange', false)],
    log: {
      info() {},
      warn() {},
      error: ({ err }) => err.message === 'simulated crash' || world.faults.push(err),
    },
  }
  world.brokenNodes = {
    replyLost: startBrokenNode(deps, true),
    requestLost: startBrokenNode(deps, false),
  }
  world.restart()
  return world
}

/** The same for two runs exactly when every member ends with the same balance. */
export function fingerprintOf(members) {
  return createHash('sha256')
    .update(String(members.map(({ balance }) => balance)))
    .digest('hex')
    .slice(0, 16)
}
