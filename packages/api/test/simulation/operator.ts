import { createDice } from './dice'
import { day, hear } from './model'

const silence = { state: 'unknown', cause: 'timeout' }
const delays = [
  0,
  0,
  0,
  0,
  0,
  5,
  5,
  40,
  40,
  600,
  600,
  day,
  2 * day,
  20 * day,
  Number.POSITIVE_INFINITY,
]

/** Reading it throws, so the step dies with its lease held, as if its process had been killed. */
const fatalAnswer = {
  get echo() {
    throw new Error('simulated crash')
  },
}

/**
 * A mobile money operator on a bad day. It keeps the truth in `transfer.order`, and tells the model
 * which answers reached the server. Unless it `refusesRepeats`, it pays every submission it gets.
 */
export function createOperator(world, kind: string, refusesRepeats: boolean) {
  function take(transfer, order) {
    const dice = createDice(world.seed, transfer.name, 'fate')
    transfer.order ??= {
      takenAt: world.now,
      endsAt: world.now + dice.pick(delays),
      fate: dice.chance(0.75) ? 'succeeded' : 'failed',
      amount: order.direction === 'collect' ? order.amount : -order.amount,
      times: 0,
    }
    transfer.order.times = refusesRepeats ? 1 : transfer.order.times + 1
  }

  function truthOf({ order }, { reference, amount }) {
    if (!order) return silence
    const state = world.now >= order.endsAt ? order.fate : 'pending'
    return { state, reason: 'declined', echo: { reference, amount, currency: 'XOF' } }
  }

  function lie({ reference, amount }, dice) {
    const wrong = dice.pick([{ amount: amount + 1 }, { currency: 'EUR' }, { reference: 'other' }])
    const echo = { reference, amount, currency: 'XOF', ...wrong }
    return { state: dice.pick(['succeeded', 'failed']), reason: 'declined', echo }
  }

  function deliver(transfer, order, answer, dice) {
    const report = world.isHeldBack(transfer) ? silence : answer
    const weights = { intact: 80, lost: 7, thrown: 3, mixedUp: 5, crash: 5 }
    const delivery = world.isCalm ? 'intact' : dice.weighted(weights)
    world.count(`answer ${delivery}`, `${transfer.name} ${world.now}`)
    transfer.askedAt = world.now
    if (delivery === 'crash') {
      transfer.crashedAt = world.now
      return fatalAnswer
    }
    const isFinal = delivery === 'intact' && ['succeeded', 'failed'].includes(report.state)
    hear(transfer, isFinal && !report.isAboutRepeat ? report.state : null, world.now)
    if (delivery === 'thrown') throw new Error('socket hang up')
    return { intact: report, lost: silence, mixedUp: lie(order, dice) }[delivery]
  }

  return {
    id: kind,
    kind,
    countries: ['CI'],
    nextStep: 'approve',
    canPayOut: true,
    refusesRepeats,
    async submit(order) {
      const transfer = world.transfers.get(order.reference)
      const dice = createDice(world.seed, transfer.name, world.now, 'submit')
      const isAboutRepeat = transfer.wasSubmitted === true
      transfer.wasSubmitted = true
      const arrival = dice.weighted({ arrives: 80, lost: 15, refused: isAboutRepeat ? 150 : 5 })
      if (arrival === 'arrives') take(transfer, order)
      const report = {
        arrives: isAboutRepeat ? { state: 'pending' } : truthOf(transfer, order),
        lost: silence,
        refused: { state: 'failed', reason: 'provider_error', isAboutRepeat },
      }[arrival]
      return deliver(transfer, order, report, dice)
    },
    async check(order) {
      const transfer = world.transfers.get(order.reference)
      const dice = createDice(world.seed, transfer.name, world.now, 'check')
      // Its status service lags, which also keeps a race with the submission replayable.
      const isKnown = transfer.order?.takenAt < world.now && (world.isCalm || dice.chance(0.8))
      return deliver(transfer, order, isKnown ? truthOf(transfer, order) : silence, dice)
    },
  }
}
