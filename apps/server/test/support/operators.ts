import {
  startMoovBenin,
  startMoovBurkina,
  startMtn,
  startOrangeWebPayment,
  startSonatel,
} from '@snp/providers/testing'
import { afterAll } from 'vitest'

/** A simulator for every operator and country, by provider id, and the settings that reach them. */
export async function startOperators() {
  const simulators = {
    'mtn-ci': await startMtn('CI'),
    'mtn-bj': await startMtn('BJ'),
    'orange-ci': await startOrangeWebPayment(),
    'orange-ml': await startOrangeWebPayment(),
    'orange-sn': await startSonatel(),
    'moov-bj': await startMoovBenin(),
    'moov-bf': await startMoovBurkina(),
  }
  afterAll(() => Promise.all(Object.values(simulators).map(({ close }) => close())))
  const environments = Object.entries(simulators).map(([id, simulator]) =>
    simulator.environment(id.replace('-', '_').toUpperCase()),
  )
  return { simulators, environment: Object.assign({}, ...environments) }
}
