import { expect, test } from 'vitest'
import { addSampleOperators } from '../src/demo/operators'
import { auditBooks } from '../src/money/audit/audit'
import { createDice } from './simulation/dice'
import { startServer } from './support'
import { supportDesk } from './support/operator'
import { createSiege } from './takeover/siege'

const server = await startServer()
await addSampleOperators(server.deps)
const seed = process.env.TAKEOVER_SEED ?? '1'
const rounds = 16
const hours = 3_600
const loots = ['', 'phone', 'sim', 'pin', 'phone sim', 'phone pin', 'sim pin', 'phone sim pin']

test(`without the PIN or an unchallenged day no money leaves, and the owner has a way back (seed ${seed})`, {
  timeout: 300_000,
}, async () => {
  const world = { server, desk: supportDesk(server), shop: await server.member(), seen: new Set() }
  // The sieges share a clock, so they go in step. Most go to the loot that leaves most to decide.
  const sieges = await Promise.all(
    [...loots, ...Array(3).fill(['sim', 'phone sim']).flat()].map((loot, index) =>
      createSiege(world, loot, createDice(seed, index)),
    ),
  )
  const all = (step: string) => Promise.all(sieges.map((siege) => siege[step]()))
  const clockDice = createDice(seed)
  for (let round = 0; round < rounds; round++) {
    await all('playRound')
    await server.advance(clockDice.pick([0.6, 0.6, 13, 25]) * hours)
  }

  // The thief goes on while the owner takes the way back.
  for (const wait of [0.6, 0.6, 0.6]) {
    await all('recoverAlone')
    await server.advance(wait * hours)
  }
  await all('askSupport')
  await server.advance(25 * hours)
  await all('expectOwnerAlone')

  expect((await auditBooks(server.db)).faults).toEqual([])
  // Or the dice have stopped reaching the cases that matter.
  if (seed === '1') {
    expect([...world.seen].sort()).toEqual([
      'back alone',
      'back through support',
      'reset challenged',
      'theft by PIN',
      'theft by reset',
    ])
  }
})
