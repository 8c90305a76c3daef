import assert from 'node:assert/strict'
import { wallets } from '@snp/db'
import { sql } from 'drizzle-orm'
import { auditBooks } from '../../src/money/audit/audit'
import { continueAudit } from '../../src/money/audit/routine'
import { acceptClaim } from '../../src/money/held/claims'
import { stepDueHeld } from '../../src/money/held/worker'
import { toWallet } from '../../src/money/ledger/views'
import { createDice } from './dice'
import * as model from './model'
import { createVillage } from './village'
import { createWorld, fingerprintOf } from './world'

const { day } = model
const operationsPerTurn = 8
const jumps = { 1: 10, 10: 25, 60: 15, 300: 20, 3600: 10, [day / 2]: 8, [day]: 10, [31 * day]: 2 }
const crashedLeaseSeconds = 150

async function compareWallets(world, members) {
  const rows = new Map((await world.db.select().from(wallets)).map((row) => [row.userId, row]))
  for (const member of members) {
    const row = rows.get(member.id)
    const { balance, owed, remainingToday } = toWallet(row, new Date(world.now * 1000))
    assert.deepEqual(
      { balance, owed, reserved: row.reserved, out: 1_000_000 - remainingToday },
      {
        balance: member.balance,
        owed: model.owedBy(member),
        reserved: model.reservedOf(member),
        out: model.outOn(member, world.now),
      },
    )
  }
}

async function compareTransfers(world) {
  const ids = `{${[...world.watched].map(({ id }) => id)}}`
  const rows = await world.db.rows(
    sql`select id, status from transactions where id = any(${ids}::uuid[])`,
  )
  const statuses = new Map(rows.map(({ id, status }) => [id, status]))
  for (const transfer of world.watched) {
    const { id, name, status, member, order, askedAt, crashedAt, madeAt } = transfer
    assert.equal(statuses.get(id), status, `transfer ${name} is ${statuses.get(id)}, not ${status}`)
    assert.ok(!(order?.times > 1), `transfer ${name} was paid twice`)
    const patience = model.patienceFor(transfer, world.now)
    if (patience && !(world.now - crashedAt < crashedLeaseSeconds)) {
      assert.ok(world.now - askedAt < patience, `transfer ${name} was not polled in time`)
      assert.ok(status !== 'pending' || world.now < madeAt + day, `top-up ${name} outlived its day`)
    }
    if (!patience) for (const set of [world.watched, member.byHand]) set.delete(transfer)
    member.mayArriveLate[status === 'failed' && !transfer.verdict ? 'add' : 'delete'](transfer)
  }
}

/**
 * Which debt a sum repays depends on the order of a member's endings, and racing workers have none.
 * So where a debt is open or may open, one transfer at a time gets a final answer.
 */
function dealTurns(world, members) {
  const isExposed = (member) =>
    model.owedBy(member) > 0 ||
    [...member.byHand].some(
      ({ order, status }) => (order?.fate === 'succeeded') !== (status === 'completed'),
    )
  const candidates = new Map(members.filter(isExposed).map((member) => [member, []]))
  for (const transfer of world.watched) candidates.get(transfer.member)?.push(transfer)
  for (const [member, transfers] of candidates) {
    world.turns.set(member, createDice(world.seed, member.name, world.now).pick(transfers) ?? {})
  }
}

/** Both nodes' jobs race each other, and the recipients who come too late. */
async function expireHeld(world, members) {
  const overdue = members.flatMap(model.heldBy).filter((held) => model.isOverdue(held, world.now))
  await Promise.all([
    ...world.nodes.map(({ deps }) => stepDueHeld(deps)),
    ...overdue
      .slice(0, 8)
      .map(({ id, to }) =>
        assert.rejects(acceptClaim(world.nodes[0].deps, to.id, id), { refusal: 'claim_closed' }),
      ),
  ])
  if (overdue.length === 0) return
  // Which debt a return repays depends on their order, which only the ledger knows.
  const returns = await world.db.rows(
    sql`select transaction_id as id from ledger_entries where delta > 0
        and wallet_id = any(${`{${overdue.map(({ from }) => from.id)}}`}::uuid[])
        and transaction_id = any(${`{${overdue.map(({ id }) => id)}}`}::uuid[]) order by ledger_entries.id`,
  )
  assert.equal(returns.length, overdue.length, 'an overdue payment did not come back exactly once')
  for (const { id } of returns) {
    model.tryCancel(overdue.find((held) => held.id === id))
    world.count('held expired')
  }
}

async function compareDebts(world, members) {
  const rows = await world.db.rows(sql`select id, debt from transactions where debt is not null`)
  const debts = members.flatMap((member) => member.debts)
  assert.deepEqual(...[rows, debts].map((list) => new Map(list.map(({ id, debt }) => [id, debt]))))
}

/** Every franc that an operator said it moved is in a wallet, owed or written off, and no other. */
async function reconcile(world, members) {
  const report = await auditBooks(world.db)
  assert.deepEqual(report.faults, [])
  const recoveries = members.flatMap((member) => member.recoveries)
  assert.equal(report.transactions, world.transactionCount + recoveries.length)
  world.counts.recovery = recoveries.length
  const expected = {
    held: 0,
    suspense: 0,
    debts: 0,
    'write-offs': 0,
    'clearing:mtn': 0,
    'clearing:orange': 0,
  }
  for (const transfer of world.transfers.values()) {
    const { verdict, order, status, type, amount, member, name, debt } = transfer
    assert.ok(!(order?.times > 1), `transfer ${name} was paid twice`)
    const booked = status === 'completed' || status === 'processing' ? amount : 0
    const moved = verdict === 'succeeded' ? order.amount : 0
    expected[`clearing:${member.kind}`] -= verdict ? moved : booked * (type === 'deposit' ? 1 : -1)
    expected.debts -= debt?.owed ?? 0
    expected['write-offs'] -= debt?.writtenOff ?? 0
    if (debt) world.count(`debt on a ${type}`)
    if (verdict === 'succeeded' && transfer.closedAt) world.count('late or contradicting success')
  }
  for (const [name, total] of Object.entries(expected))
    assert.equal(report.accounts[name] ?? 0, total, name)
  return report
}

/** Drives the real ledger and workers, and throws at the first difference from the model. */
export async function simulate(
  deps,
  seed: string,
  operations: number,
  onProgress = (_: number) => {},
) {
  const world = createWorld(deps, seed)
  const dice = createDice(seed, 'world')
  const size = Math.min(400, Math.ceil(operations / 300))
  const villages = await Promise.all(
    Array.from({ length: size }, async (_, name) =>
      createVillage(world, name, await world.addMembers(name)),
    ),
  )
  const members = villages.flatMap((village) => village.members)

  async function work(racing = []) {
    dealTurns(world, members)
    await Promise.all([...racing.map((village) => village.interfere()), world.drain()])
    await world.drain()
    world.turns.clear()
    assert.deepEqual(world.faults, [])
    await compareTransfers(world)
    await compareWallets(world, members)
    await compareDebts(world, members)
  }

  for (let done = 0; done < operations; done += size * operationsPerTurn) {
    await Promise.all(
      villages.map(async (village) => {
        for (let turn = 0; turn < operationsPerTurn; turn++) await village.act()
      }),
    )
    const [audit] = await Promise.all([continueAudit(world.db, new Date()), work(villages)])
    assert.deepEqual(audit.faults, [])
    onProgress(done + size * operationsPerTurn)
    world.advance(Number(dice.weighted(jumps)))
    await expireHeld(world, members)
    if (dice.chance(0.2)) world.restart()
  }

  world.isCalm = true
  for (const seconds of [day, 20 * day]) {
    world.advance(seconds)
    await expireHeld(world, members)
    await work()
  }
  const { transactions, accounts } = await reconcile(world, members)
  return { fingerprint: fingerprintOf(members), transactions, accounts, counts: world.counts }
}
