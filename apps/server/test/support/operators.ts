import {
  startMoovBenin,
  startMoovGateway,
  startMtn,
  startOrangeBusiness,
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
    // Mali has both of Orange's interfaces, Côte d'Ivoire only the page, and Burkina Faso no page.
    'orange-business-ml': await startOrangeBusiness('ml'),
    'orange-bf': await startOrangeBusiness('bf'),
    'orange-sn': await startSonatel(),
    'moov-bj': await startMoovBenin(),
    'moov-bf': await startMoovGateway('BF'),
    'moov-ml': await startMoovGateway('ML'),
  }
  afterAll(() => Promise.all(Object.values(simulators).map(({ close }) => close())))
  const environments = Object.entries(simulators).map(([id, simulator]) =>
    simulator.environment(
      id.replace('orange-bf', 'orange-business-bf').replaceAll('-', '_').toUpperCase(),
    ),
  )
  return { simulators, environment: Object.assign({}, ...environments) }
}
