import { expect, test } from 'vitest'
import { simulate } from './simulation/simulate'
import { startServer } from './support'

const seed = process.env.SIMULATION_SEED ?? '1'
const operations = Number(process.env.SIMULATION_OPERATIONS ?? 2_000)
const isVerbose = 'SIMULATION_OPERATIONS' in process.env
const { deps } = await startServer()

test(`${operations} operations with seed ${seed} agree with the model`, {
  timeout: operations * 150,
}, async () => {
  const print = (line: unknown) => isVerbose && process.stdout.write(`${JSON.stringify(line)}\n`)
  const result = await simulate(deps, seed, operations, (done) => print({ done, at: new Date() }))
  print(result)

  // A run that met no trouble would prove nothing.
  expect(Object.keys(result.counts)).toEqual(
    expect.arrayContaining([
      'request doubled',
      'request replyLost',
      'request requestLost',
      'answer lost',
      'answer mixedUp',
      'answer crash',
      'callback',
      'insufficient_balance',
      'money_owed',
      'held accepted',
      'held expired',
      'claim_closed',
      'already_accepted',
      'partial reversal',
      'debt on a withdrawal',
      'debt on a deposit',
    ]),
  )
})
