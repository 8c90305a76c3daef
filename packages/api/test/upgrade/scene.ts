import { pin, signIn } from '../support/client'
import { storePayments, storeTransfers, storeTransfersOfThePast } from './scene-money'
import { storeChats, storePosts } from './scene-social'
import { ok, openStage, reason } from './stage'

const day = 86_400

async function storeAccounts(stage, { awa, fatou }, support) {
  const { url, tokens, member } = stage
  await ok(awa.put('/me/preferences', { theme: 'dark', language: 'fr' }))
  await ok(awa.post('/devices', { platform: 'android', token: 'sample-device' }))
  tokens.awaElsewhere = (await signIn(url, awa.phone)).token
  await ok(fatou.put('/notifications/settings', { mutedKinds: ['like', 'follow'] }))
  const { items: alerts } = await ok(awa.get('/notifications'))
  await ok(awa.put(`/notifications/${alerts[1].id}/read`))

  tokens.unfinished = (await signIn(url)).token
  const signedOut = await signIn(url, fatou.phone)
  await ok(signedOut.post('/auth/sign-out'))
  tokens.signedOut = signedOut.token

  const suspended = await member('suspended', 'Sample Suspendu', 1_000)
  await ok(support.put(`/support/members/${suspended.id}/status`, { status: 'suspended', reason }))

  const forgetful = await member('forgetful', 'Sample Oublieux', 1_000)
  const newPhone = await signIn(url, forgetful.phone)
  await ok(newPhone.post('/me/pin-reset/code'))
  await ok(newPhone.post('/me/pin-reset', { pin: '8642', code: '123456' }))
  tokens.forgetfulNewPhone = newPhone.token

  for (const [name, wrongTries] of [['locked', 5] as const, ['clumsy', 4] as const]) {
    const guesser = await member(name, 'Sample Maladroit', 1_000)
    for (let tries = 0; tries < wrongTries; tries++) await guesser.send(awa, 100, { pin: '0000' })
  }

  const leaver = await member('leaver', 'Sample Partant', 500)
  await ok(leaver.post('/posts', { kind: 'post', caption: 'Au revoir' }))
  await ok(leaver.send(awa, 500, { note: 'Solde' }))
  await ok(leaver.delete('/me', { pin }))
}

/** Fills an empty demo server, through its API alone, over some weeks of its clock. */
export async function storeOneOfEverything(url: string) {
  const stage = await openStage(url)
  const { member, advance } = stage
  const awa = await member('awa', 'Sample Awa Koné', 200_000)
  const moussa = await member('moussa', 'Sample Moussa Ouédraogo', 50_000)
  const fatou = await member('fatou', 'Sample Fatou 🌍 Koné')
  const koffi = await member('koffi', 'Sample Koffi', 2_000)
  const cast = { awa, moussa, fatou, koffi }
  for (const [follower, followed] of [
    [awa, moussa],
    [moussa, awa],
    [fatou, awa],
    [koffi, awa],
  ]) {
    await ok(follower.put(`/users/${followed.id}/follow`))
  }
  await ok(awa.pay('/requests', { payerId: moussa.id, amount: 900, note: 'Expirée' }))
  await ok(awa.send(moussa, 12_500, { note: 'Loyer de janvier' }))
  await storeTransfersOfThePast(stage)

  // The last day starts at 01:00 UTC, so that nothing that follows meets midnight.
  const { now } = await advance(15 * day)
  await advance(day + 3_600 - ((Date.parse(now) / 1000) % day))
  const support = await stage.signInSupport()
  await storePosts(stage, cast, support)
  await storeChats(stage, cast)
  await storePayments(stage, cast, support)
  await storeTransfers(stage, support)
  await ok(awa.put(`/users/${koffi.id}/block`))
  await ok(fatou.put(`/users/${koffi.id}/dismissal`))
  await storeAccounts(stage, cast, support)
  // Open transfers are now polled only every five minutes, so none changes during the recording.
  await advance(330)
  for (const path of ['', '/followers', '/following', '/friends', '/posts']) {
    for (const reader of Object.keys(cast)) stage.views.push([reader, `/users/${awa.id}${path}`])
  }
  return stage
}
