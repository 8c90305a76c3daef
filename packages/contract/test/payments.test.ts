import { describe, expect, test } from 'vitest'
import { alertOf, balanceChangeOf, describePayment, isKnownAlert, moodOfAlert } from '../src'
import { numberStories } from '../src/payments/number-stories'
import { sendStories } from '../src/payments/send-stories'
import { transferStories } from '../src/payments/transfer-stories'

const at = '2030-01-01T00:00:00.000Z'
const minutesLater = (minutes) => Date.parse(at) + minutes * 60_000
const amount = 10_000

function made(fields, steps: string[]) {
  const defaults = { amount, reversedAmount: 0, returnedAmount: 0, refundOfId: null, debt: null }
  const timeline = steps.map((step) => ({ step, at, amount: 4_000 }))
  return { ...defaults, createdAt: at, nextStep: null, failureReason: null, ...fields, timeline }
}

function* halves() {
  const counterparty = { displayName: 'Awa', handle: 'awa' }
  const refunds = [
    [0, 0],
    [4_000, 0],
    [amount, 0],
    [0, amount],
    [0, 4_000],
    [4_000, 6_000],
    [4_000, 1_000],
  ]
  for (const type of ['send', 'receipt']) {
    for (const refundOfId of [null, 'first']) {
      for (const [reversedAmount, returnedAmount] of refunds) {
        const status = reversedAmount === amount ? 'reversed' : 'completed'
        const later = [
          reversedAmount > 0 && (status === 'reversed' ? 'reversed' : 'partly_reversed'),
          returnedAmount > 0 && 'sent_back',
        ].filter(Boolean)
        const fields = {
          type,
          status,
          refundOfId,
          reversedAmount,
          returnedAmount,
          counterparty,
          counterpartyUserId: 'awa',
        }
        yield made(fields, ['requested', 'debited', 'completed', ...later])
      }
    }
    const restored = ['requested', 'debited', 'completed', 'sent_back', 'return_reversed']
    yield made({ type, status: 'completed', counterparty, counterpartyUserId: 'awa' }, restored)
  }
}

function* transfers() {
  const method = { kind: 'mtn', lastDigits: '4207' }
  const sent = ['requested', 'submitted', 'accepted']
  const of = (type, status, steps, fields = {}) => made({ type, status, method, ...fields }, steps)
  for (const kind of [null, 'approve', 'page', 'code']) {
    for (const [count, checkedAt] of [
      [1, null],
      [2, null],
      [2, at],
      [3, at],
    ]) {
      yield of('deposit', 'pending', sent.slice(0, count), {
        nextStep: kind && { kind },
        checkedAt,
      })
    }
  }
  yield of('deposit', 'failed', [...sent, 'failed'], { failureReason: 'expired' })
  yield of('deposit', 'completed', [...sent, 'completed'])
  yield of('deposit', 'completed', [...sent, 'failed', 'completed'])
  yield of('deposit', 'completed', [...sent, 'completed', 'contradicted', 'confirmed'])
  yield of('withdrawal', 'processing', sent)
  yield of('withdrawal', 'completed', [...sent, 'completed'])
  yield of('withdrawal', 'reversed', [...sent, 'reversed'], { failureReason: 'support_decision' })
  yield of('withdrawal', 'reversed', [...sent, 'completed', 'reversed'], {
    failureReason: 'declined',
  })
  for (const [owed, recovered] of [
    [amount, 0],
    [6_000, 4_000],
    [0, amount],
    [0, 4_000],
    [0, 0],
  ]) {
    const debt = { owed, recovered, writtenOff: amount - owed - recovered }
    yield of('deposit', 'completed', [...sent, 'completed', 'contradicted'], { debt })
    yield of('withdrawal', 'reversed', [...sent, 'reversed', 'contradicted'], { debt })
  }
  yield of('recovery', 'completed', ['completed'], { refundOfId: 'first' })
  yield of('recovery', 'reversed', ['completed', 'reversed'], { refundOfId: 'first' })
}

function* toNumbers() {
  const held = { type: 'send', toNumber: { phone: '+2250501024207', holderName: null } }
  const sent = ['requested', 'debited']
  yield made({ ...held, status: 'pending' }, sent)
  const by = { counterparty: { displayName: 'Awa', handle: 'awa' }, counterpartyUserId: 'awa' }
  yield made({ ...held, ...by, status: 'completed' }, [...sent, 'claimed', 'completed'])
  for (const failureReason of ['cancelled', 'declined', 'expired']) {
    yield made({ ...held, status: 'reversed', reversedAmount: amount, failureReason }, [
      ...sent,
      failureReason,
      'reversed',
    ])
  }
  const payout = {
    type: 'withdrawal',
    method: { kind: 'mtn', lastDigits: '4207' },
    toNumber: { ...held.toNumber, holderName: 'Awa Koné' },
  }
  for (const status of ['completed', 'reversed'])
    yield made({ ...payout, status }, [...sent, status])
}

const states = [...halves(), ...toNumbers(), ...transfers()].flatMap((transaction) =>
  [null, 'dismissed'].flatMap((disputeState) =>
    [0, 15].map((minutes) => ({ transaction: { ...transaction, disputeState }, minutes })),
  ),
)

function wordsOf({ status, headline, detail, remark, dispute, timeline }) {
  return [status, headline, detail, remark, dispute, ...timeline.map(({ label }) => label)]
    .filter(Boolean)
    .join(' | ')
}

test('the states below reach every story', () => {
  const reached = states.map(
    ({ transaction, minutes }) =>
      describePayment(transaction, 'en', minutesLater(minutes)).situation,
  )
  expect(new Set(reached)).toEqual(
    new Set(Object.keys({ ...sendStories, ...numberStories, ...transferStories })),
  )
})

test('no state contradicts itself or the ledger', () => {
  for (const { transaction, minutes } of states) {
    const { type, status, reversedAmount, returnedAmount, debt, refundOfId } = transaction
    const told = describePayment(transaction, 'en', minutesLater(minutes))
    const words = wordsOf(told)
    const holds = (rule: string, isTrue: boolean) =>
      expect(isTrue, `${rule}: ${told.situation}: ${words}`).toBe(true)
    const isOpen = status === 'pending' || status === 'processing'
    const stands =
      status === 'completed' && !reversedAmount && !returnedAmount && !debt && type !== 'recovery'
    const marks = told.timeline.map(({ mark }) => mark)

    holds('only what stands is done', (told.mood === 'done') === stands)
    holds(
      'only what is open waits',
      (told.mood === 'waiting') === isOpen && marks.includes('current') === isOpen,
    )
    holds('a green tick', marks.includes('done') === (stands || isOpen))
    holds(
      'a mark of trouble',
      !stands || !marks.some((mark) => mark === 'failed' || mark === 'undone'),
    )
    holds('it has arrived', stands || !/has it|Completed|complete /.test(words))
    holds(
      'no change by support',
      !/no change/.test(words) ||
        !/Support (reversed|returned|added|cancelled|closed it)/.test(words),
    )
    holds(
      'back in the wallet',
      !/money is back/.test(words) ||
        (!debt && (status === 'reversed' || reversedAmount + returnedAmount === amount)),
    )
    holds('what is owed', /You owe [\d,]+ XOF/.test(words) === debt?.owed > 0)
    holds('a promise that nothing is taken', !/Nothing is taken/.test(words))
    holds(
      'late',
      /Taking longer.*(do not pay|Do not send it) again/.test(words) ===
        (isOpen && type !== 'send' && minutes === 15 && transaction.nextStep?.kind !== 'code'),
    )
    holds(
      'approve',
      told.headline !== 'Approve on your phone' ||
        transaction.timeline.some(
          ({ step }) => step === 'accepted' || (step === 'submitted' && !transaction.checkedAt),
        ),
    )

    holds(
      'send back',
      told.actions.includes('sendBack') ===
        (type === 'receipt' && status === 'completed' && !refundOfId && !returnedAmount),
    )
    holds(
      'try again',
      told.actions.includes(told.situation === 'payout.reversed' ? 'payNumberAgain' : 'retry') ===
        (/^(deposit|withdrawal)$/.test(type) && !isOpen && !stands && !debt),
    )
    const signed = /^[+−]/.test(told.amount)
      ? Number(told.amount.replace('−', '-').replace(',', ''))
      : 0
    holds('the amount', isOpen || signed === balanceChangeOf(transaction))

    for (const language of ['en', 'fr']) {
      const all = wordsOf(describePayment(transaction, language, minutesLater(minutes)))
      holds(`every blank is filled in "${all}"`, !/[{}]|undefined| {2}| [.,]/.test(all))
    }
    if (reversedAmount % amount > 0 || returnedAmount > 0) continue
    const { event } = alertOf(null, transaction)
    holds('its alert', isKnownAlert(event) && moodOfAlert(event) === told.mood)
  }
})

describe('what a newer server made up', () => {
  const method = { kind: 'pigeon', lastDigits: '4207' }
  const tell = (fields, steps = ['requested']) =>
    describePayment(made(fields, steps), 'en', minutesLater(0))

  test.each([
    [{ type: 'tontine', status: 'completed' }, 'Completed'],
    [{ type: 'send', status: 'frozen' }, 'Recorded'],
    [{ type: 'constructor', status: 'toString' }, 'Recorded'],
  ])('%o claims nothing and offers nothing', (fields, status) => {
    expect(tell(fields)).toMatchObject({
      mood: 'plain',
      amount: '10,000',
      status,
      actions: [],
      timeline: [{ mark: 'past' }],
    })
  })

  test('a step, a next step, a method, a reason and a dispute read plainly', () => {
    const waiting = { type: 'deposit', status: 'pending', method, nextStep: { kind: 'dance' } }
    expect(tell(waiting, ['submitted', 'weighed'])).toMatchObject({
      party: 'Account ··4207',
      headline: 'Waiting for the operator',
      timeline: [{ label: 'Sent to your provider' }, { label: 'Updated' }, {}, {}],
    })
    const failed = {
      type: 'deposit',
      status: 'failed',
      method,
      failureReason: 'storm',
      disputeState: 'appealed',
    }
    expect(tell(failed)).toMatchObject({
      remark: 'It could not be done.',
      dispute: 'You reported a problem.',
    })
  })
})
