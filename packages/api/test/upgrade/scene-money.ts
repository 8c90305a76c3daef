import { randomUUID } from 'node:crypto'
import { pin } from '../support/client'
import { ok, reason } from './stage'

const minute = 60

export async function storePayments({ ids, views }, { awa, moussa, fatou, koffi }, support) {
  const sendBack = (recipient, send) =>
    ok(recipient.pay(`/transactions/${send.pairId}/send-back`, { pin }))
  const request = (amount, note) => ok(awa.pay('/requests', { payerId: moussa.id, amount, note }))
  const payRequest = async (amount, note) =>
    ok(moussa.pay(`/requests/${(await request(amount, note)).id}/pay`, { pin }))
  const dispute = ({ id }) =>
    ok(awa.post(`/transactions/${id}/dispute`, { reason: 'wrong_recipient', message: 'Pas lui' }))

  ids.usedKey = randomUUID()
  ids.send = (await ok(awa.send(fatou, 2_500, { note: '=Déjeuner 🍲' }, ids.usedKey))).id
  ids.cancelledKey = randomUUID()
  await ok(awa.post(`/attempts/${ids.cancelledKey}/cancel`))
  views.push(['awa', `/attempts/${ids.usedKey}`], ['awa', `/payees/${moussa.id}`])
  await ok(koffi.send(awa, 300))

  await sendBack(moussa, await ok(awa.send(moussa, 1_100, { note: 'Renvoyé' })))
  ids.returnedThenRestored = (await ok(awa.send(moussa, 1_200, { note: 'Retour annulé' }))).id
  const undone = await sendBack(
    moussa,
    await ok(awa.get(`/transactions/${ids.returnedThenRestored}`)),
  )
  await support.carryOut(undone, 'reverse')

  const reversed = await ok(awa.send(moussa, 1_300))
  await dispute(reversed)
  await support.carryOut(reversed, 'reverse')
  const upheld = await ok(awa.send(moussa, 1_400))
  await dispute(upheld)
  const rejected = await support.propose(upheld, 'reverse')
  await ok(support.post(`/support/proposals/${rejected.id}/rejection`, { reason }))
  await ok(
    support.put(`/support/transactions/${upheld.id}/dispute`, { state: 'dismissed', reason }),
  )
  const disputed = await ok(awa.send(moussa, 1_500))
  await dispute(disputed)
  ids.disputedSend = disputed.id
  ids.openReversal = (await support.propose(disputed, 'reverse')).id

  await payRequest(2_100, 'Payée')
  await support.carryOut(await payRequest(2_200, 'Payée puis annulée'), 'reverse')
  await ok(moussa.post(`/requests/${(await request(2_300, 'Refusée')).id}/decline`))
  await ok(awa.post(`/requests/${(await request(2_400)).id}/cancel`))
  ids.openRequest = (await request(2_600, 'Tontine')).id
}

/** A member whose transfers stay open until the scene settles them. */
async function openPayer(stage, name: string, balance = 0) {
  const member = await stage.member(name, 'Sample Payeur', balance)
  const method = await member.link()
  const script = (fields) =>
    ok(member.post('/stand-in/provider', { outcome: 'PENDING', ...fields }))
  const order =
    (path) =>
    (amount, methodId = method.id) =>
      ok(member.pay(path, { methodId, amount, pin }))
  await script({})
  return {
    ...member,
    method,
    script,
    topUp: order('/topups'),
    withdraw: order('/withdrawals'),
    settle: ({ id }, outcome) => ok(member.post(`/stand-in/transactions/${id}`, { outcome })),
  }
}

/** Top-ups that ran out of time: one paid late, one paid after its member left, one still watched. */
export async function storeTransfersOfThePast(stage) {
  const late = await openPayer(stage, 'late')
  const gone = await openPayer(stage, 'gone')
  const [paidLate, watched] = [await late.topUp(3_100), await late.topUp(3_200)]
  // On a page, since its member will have no session left by the time that it is paid.
  await gone.script({ nextStep: 'page' })
  const page = await gone.topUp(3_400)
  await stage.advance(1)
  const { nextStep } = await ok(gone.get(`/transactions/${page.id}`))
  await stage.advance(25 * 60 * minute)
  await late.settle(paidLate, 'SUCCESSFUL')
  await ok(gone.delete('/me', { pin }))
  await submitPage(stage.url + nextStep.url, { outcome: 'SUCCESSFUL' })
  stage.ids.expiredTopUp = watched.id
  stage.caseIds.push(page.id)
}

function submitPage(url: string, fields: Record<string, string>) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' })
}

async function storeHandSettlements(stage, support) {
  const stuck = await openPayer(stage, 'stuck', 100_000)
  // What support decided, what the provider said later, and how support cleared the difference.
  const stories = [
    ['withdraw', 'fail'],
    ['withdraw', 'complete', 'SUCCESSFUL'],
    ['withdraw', 'fail', 'SUCCESSFUL'],
    ['withdraw', 'fail', 'SUCCESSFUL', 'adjust'],
    ['withdraw', 'complete', 'FAILED'],
    ['withdraw', 'complete', 'FAILED', 'credit'],
    ['topUp', 'complete'],
    ['topUp', 'complete', 'FAILED'],
    ['topUp', 'fail', 'SUCCESSFUL', 'credit'],
  ]
  const transfers = []
  for (const [kind] of stories) transfers.push(await stuck[kind](4_100 + 100 * transfers.length))
  const undecided = await stuck.withdraw(5_100)
  await stage.advance(1)
  await stage.advance(16 * minute)
  for (const [index, [, decision, outcome, remedy]] of stories.entries()) {
    await support.carryOut(transfers[index], decision)
    if (outcome) await stuck.settle(transfers[index], outcome)
    if (remedy) await support.carryOut(transfers[index], remedy)
  }
  stage.ids.stuckWithdrawal = undecided.id
  stage.ids.openReturn = (await support.propose(undecided, 'fail')).id
}

export async function storeTransfers(stage, support) {
  const { ids, url } = stage
  await storeHandSettlements(stage, support)

  const payer = await openPayer(stage, 'payer', 60_000)
  const form = await ok(payer.post('/methods/card-links'))
  await submitPage(url + form.url, { brand: 'Visa', last4: '4242', holderName: 'Sample Payeur' })
  const { method: card } = await ok(payer.get(`/methods/card-links/${form.id}`))
  const orange = await payer.link('+221771234501', 'orange')
  await payer.script({ hasLookup: false })
  const { lookupId } = await ok(
    payer.post('/methods/lookup', { kind: 'moov', msisdn: '+2290195123401' }),
  )
  const moov = await ok(payer.post('/methods', { lookupId, holderName: 'Sample Payeur' }))

  await payer.settle(await payer.topUp(6_100, card.id), 'SUCCESSFUL')
  await payer.settle(await payer.topUp(6_200), 'FAILED')
  await payer.settle(await payer.withdraw(6_300, orange.id), 'SUCCESSFUL')
  await payer.settle(await payer.withdraw(6_400, moov.id), 'FAILED')

  ids.method = payer.method.id
  ids.card = card.id
  ids.withdrawalToPay = (await payer.withdraw(7_100, orange.id)).id
  ids.withdrawalToFail = (await payer.withdraw(7_200)).id
  ids.topUpToApprove = (await payer.topUp(7_300)).id
  ids.topUpOnPage = (await payer.topUp(7_400, card.id)).id
  await payer.script({ nextStep: 'code' })
  ids.topUpWithCode = (await payer.topUp(7_500, moov.id)).id
  await ok(payer.delete(`/methods/${orange.id}`))
}
