import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { samplePin } from '../../src/demo/members'
import { noteNumberProved } from '../../src/members/accounts'
import { acceptClaim, declineClaim } from '../../src/money/held/claims'
import { cancelHeld } from '../../src/money/held/end'
import { holdForNumber } from '../../src/money/held/open'
import { closeAttempt } from '../../src/money/ledger/cancel'
import { writeBooks } from '../../src/money/ledger/write'
import { reverseSend } from '../../src/money/refunds/reverse-send'
import { sendBack } from '../../src/money/refunds/send-back'
import { noteHint } from '../../src/money/transfers/hints'
import { openTransfer } from '../../src/money/transfers/open'
import { readTransfer } from '../../src/money/transfers/read'
import { recheckTransfer } from '../../src/money/transfers/support'
import { keepRefusal } from '../../src/platform/refusal'
import { carryOut, prepare } from '../../src/support/money-actions'
import { createDice } from './dice'
import * as model from './model'

const remembered = 12
const mix = {
  send: 550,
  hold: 70,
  accept: 55,
  cancel: 12,
  decline: 13,
  replay: 40,
  callback: 35,
  topUp: 50,
  withdraw: 45,
  sendBack: 30,
  reverse: 30,
  byHand: 40,
  pardon: 15,
  changeOfMind: 15,
}

/**
 * A few members who pay only each other, one request at a time, so the model can predict every
 * answer exactly. Many villages act at once, and so share batches, workers and connections.
 */
export function createVillage(world, name: number, members) {
  const dice = createDice(world.seed, 'village', name)
  const recent = { requests: [], sends: [], held: [], transfers: [] }
  let serial = 0

  function remember(list: unknown[], item: unknown) {
    if (list.push(item) > remembered) list.shift()
  }

  function pickAmount(member) {
    const edge = [
      99,
      100,
      500_000,
      500_001,
      member.balance,
      member.balance + 1,
      model.roomOf(member),
    ]
    return dice.chance(0.15)
      ? dice.pick(edge)
      : dice.between(100, dice.pick([2_000, 30_000, 400_000]))
  }

  async function expectAnswer(expected, call: Promise<unknown>) {
    const answer = await call.catch(keepRefusal)
    const refusal = typeof expected === 'string' ? expected : undefined
    assert.equal(
      answer.refusal,
      refusal,
      `village ${name}, operation ${serial}: ${answer.refusal} for ${refusal}`,
    )
    world.count(refusal ?? 'accepted')
    return answer
  }

  /** Gets one request through a bad network as the app would, and checks what it comes to. */
  async function pay(member, isPinRight: boolean, predict, call) {
    const attempt = { userId: member.id, key: randomUUID(), pin: isPinRight ? samplePin : '0000' }
    const weights = { plain: 960, doubled: 20, replyLost: 10, requestLost: 10 }
    const trouble = isPinRight ? dice.weighted(weights) : 'plain'
    world.count(`request ${trouble}`)
    let isCancelled = false
    if (trouble.endsWith('Lost')) {
      await assert.rejects(call(world.brokenNodes[trouble], attempt))
      const cancels = dice.chance(0.5)
      if (cancels) await closeAttempt(world.nodes[0].deps, attempt)
      isCancelled = cancels && trouble === 'requestLost'
      if (cancels && !isCancelled) return cancelAfterCommit(predict(), attempt, call)
    }
    const expected = isCancelled ? 'attempt_cancelled' : predict()
    const nodes = trouble === 'doubled' ? world.nodes : [dice.pick(world.nodes)]
    const answers = await Promise.all(
      nodes.map((node) => expectAnswer(expected, call(node, attempt))),
    )
    assert.equal(answers[0].id, answers.at(-1).id, 'one key made two transactions')
    await keep(expected, answers[0], attempt, call)
  }

  async function cancelAfterCommit(made, attempt, call) {
    const expected = typeof made === 'string' ? 'attempt_cancelled' : made
    await keep(expected, await expectAnswer(expected, call(world.nodes[0], attempt)), attempt, call)
  }

  async function keep(made, { id, pairId }, attempt, call) {
    if (typeof made === 'string') return
    Object.assign(made, { id, pairId, serial, name: `${name}.${serial}` })
    world.transactionCount += made.type === 'send' ? 2 : 1
    remember(recent.requests, { id, again: (node) => call(node, { ...attempt, pin: '0000' }) })
    if (made.type === 'held') return remember(recent.held, made)
    remember(made.type === 'send' ? recent.sends : recent.transfers, made)
    if (made.type === 'send') return
    made.reference = (await readTransfer(world.db, id)).job.reference
    world.transfers.set(made.reference, made)
    world.watched.add(made)
  }

  function transfer(member, type: string, amount: number, isPinRight: boolean, predict) {
    const { methodId } = member
    return pay(member, isPinRight, predict, async ({ deps }, attempt) => {
      return (await openTransfer(deps, { ...attempt, type, methodId, amount })).transaction
    })
  }

  function send(from, to, amount: number, isPinRight: boolean) {
    const predict = () => model.trySend(from, to, amount, isPinRight, world.now)
    return pay(from, isPinRight, predict, (node, attempt) =>
      node.send({ ...attempt, recipientId: to.id, amount, note: null }),
    )
  }

  /** Each ending is asked of both nodes at once, sometimes after a try whose connection dropped. */
  async function endHeld(expected, call) {
    if (dice.chance(0.1))
      await assert.rejects(call(dice.pick(Object.values(world.brokenNodes)).deps))
    const answers = await Promise.all(
      world.nodes.map(({ deps }) => expectAnswer(expected, call(deps))),
    )
    assert.equal(answers[0].id, answers[1].id, 'one held payment ended twice')
    return answers[0]
  }

  const survive = (call: Promise<unknown>) =>
    call.catch((error) => assert.equal(error.message, 'simulated crash'))

  /** An approval: the provider is asked first, and what it says may change what is expected. */
  async function approve({ deps }, action: string, moved, predict) {
    await survive(prepare(deps, action, moved.id))
    const done = writeBooks(deps, [moved.member.id], (books) => carryOut(books, action, moved.id))
    await expectAnswer(predict(), done)
  }

  const actions = {
    send: ({ member, amount, isPinRight }) => send(member, dice.pick(members), amount, isPinRight),
    hold({ member, amount, isPinRight }) {
      const to = dice.pick(members)
      const predict = () => model.tryHold(member, to, amount, isPinRight, world.now)
      return pay(member, isPinRight, predict, ({ deps }, attempt) =>
        holdForNumber(deps, { ...attempt, phone: to.phone, amount, note: null }),
      )
    },
    async accept({ held, held: { id, to, type } }) {
      if (dice.chance(0.3)) {
        await noteNumberProved(world.db, to.id, new Date(world.now * 1000))
        to.provedAt = world.now
      }
      const receipt = await endHeld(model.tryAccept(held, world.now), (deps) =>
        acceptClaim(deps, to.id, id),
      )
      if (held.type === type) return
      world.count('held accepted')
      world.transactionCount += 1
      remember(recent.sends, Object.assign(held, { pairId: receipt.id }))
    },
    cancel: ({ held }) =>
      endHeld(model.tryCancel(held), (deps) => cancelHeld(deps, held.from.id, held.id)),
    decline: ({ held }) =>
      endHeld(model.tryDecline(held, world.now), (deps) =>
        declineClaim(deps, held.to.id, held.id).then(() => ({})),
      ),
    topUp: ({ member, amount }) =>
      transfer(member, 'deposit', amount, true, () => model.tryTopUp(member, amount, world.now)),
    withdraw: ({ member, amount, isPinRight }) =>
      transfer(member, 'withdrawal', amount, isPinRight, () =>
        model.tryWithdraw(member, amount, isPinRight, world.now),
      ),
    sendBack: ({ sent }) =>
      pay(
        sent.to,
        true,
        () => model.trySendBack(sent, world.now),
        ({ deps }, attempt) => sendBack(deps, { ...attempt, receiptId: sent.pairId }),
      ),
    async reverse({ sent, node }) {
      const expected = model.tryReverse(sent)
      if (expected.isPartial) world.count('partial reversal')
      if (expected.hasReopened) world.count('debt reopened')
      const answer = await expectAnswer(
        expected,
        writeBooks(node.deps, [sent.from.id, sent.to.id], (books) => reverseSend(books, sent.id)),
      )
      if (!answer.refusal) assert.equal(answer.reversedAmount, sent.reversed)
    },
    async replay({ node }) {
      const { id, again } = dice.pick(recent.requests)
      assert.equal((await again(node)).id, id, 'a replay made a new transaction')
    },
    callback: ({ moved, node }) =>
      noteHint(node.deps, dice.chance(0.1) ? randomUUID() : moved.reference),
    async byHand({ moved, node }) {
      const sentOff = members.flatMap(({ underWay }) =>
        [...underWay].filter(({ askedAt }) => askedAt),
      )
      const stuck = dice.pick(sentOff) ?? moved
      // Mostly in the member's favour, and she then spends: that is what makes debts.
      const isPaid = dice.chance(stuck.type === 'deposit' ? 0.75 : 0.25)
      if (stuck.order?.endsAt > world.now && dice.chance(0.5)) {
        const fate = isPaid ? 'failed' : 'succeeded'
        Object.assign(stuck.order, { fate, endsAt: world.now + dice.pick([1, 300]) })
      }
      await approve(node, isPaid ? 'complete' : 'fail', stuck, () => {
        if (model.isUnderWay(stuck)) stuck.member.byHand.add(stuck)
        return model.trySettleByHand(stuck, isPaid, world.now)
      })
      const { member } = stuck
      await send(member, dice.pick(members), Math.min(member.balance, 500_000), true)
    },
    async pardon({ node }) {
      const owing = dice.pick(members.flatMap(({ debts }) => debts.slice(-2)))
      const givesBack = dice.chance(0.5)
      if (!owing) return
      await approve(node, givesBack ? 'give_back' : 'write_off', owing, () =>
        owing.debt ? model.tryPardon(owing, givesBack) : 'action_unavailable',
      )
    },
    /** The operator takes back its own refusal, and support asks it again. */
    async changeOfMind({ member, node }) {
      const refused = [...recent.transfers, ...member.debts.slice(-2)].filter(
        ({ verdict, order }) => verdict === 'failed' && order,
      )
      const moved = dice.pick(refused)
      if (!moved) return
      const before = { ...moved.order }
      Object.assign(moved.order, { fate: 'succeeded', endsAt: 0 })
      await survive(recheckTransfer(node.deps, moved.id))
      // Unheard, it would come out at a time that the model cannot tell.
      if (moved.verdict === 'failed') Object.assign(moved.order, before)
      else world.count('refusal taken back')
    },
  }

  return {
    members,
    async act() {
      serial += 1
      const member = dice.pick(members)
      const refunded =
        dice.chance(0.3) && recent.sends.findLast((sent) => sent.reversed + sent.returned > 0)
      const [sent, moved] = [refunded || dice.pick(recent.sends), dice.pick(recent.transfers)]
      const held = dice.pick(recent.held)
      const action =
        (!sent && 'send') || (!moved && 'topUp') || (!held && 'hold') || dice.weighted(mix)
      // The first member is forgetful, so that the PIN lock is met too.
      const isPinRight = !dice.chance(member === members[0] ? 0.4 : 0.01)
      world.count(action)
      await actions[action]({
        member,
        sent,
        moved,
        held,
        isPinRight,
        amount: pickAmount(member),
        node: dice.pick(world.nodes),
      })
    },
    /** What races the workers: re-checks, duplicate callbacks, and a send that no settlement can change. */
    async interfere() {
      const moved = dice.pick(recent.transfers)
      const [from, to] = [dice.pick(members), dice.pick(members)]
      const late = [...to.mayArriveLate].reduce((sum, { amount }) => sum + amount, 0)
      const isSure =
        !world.turns.has(from) &&
        !world.turns.has(to) &&
        from.balance >= 100 &&
        model.outOn(from, world.now) <= 999_900 &&
        model.roomOf(to) - late >= 100
      // Racing a first call to an operator that takes repeats would make the run depend on timing.
      const races = moved && dice.chance(0.3) && (moved.askedAt || moved.member.kind === 'orange')
      const race = async ({ deps }) => {
        await noteHint(deps, moved.reference)
        await survive(recheckTransfer(deps, moved.id))
      }
      await Promise.all([
        isSure && send(from, to, 100, true),
        ...(races ? world.nodes.map(race) : []),
      ])
    },
  }
}
