import { randomUUID } from 'node:crypto'
import { expect } from 'vitest'
import { stepDueHeld } from '../../src/money/held/worker'
import { pin, type startServer, startUpload, uploadPhoto } from '../support'
import { sendMessage } from '../support/chat'
import { publish } from '../support/posts'

export const secret = 'Sesame'

/** Two friends, and one private thing of every kind. Each text in them is the secret. */
export async function createHousehold(server: Awaited<ReturnType<typeof startServer>>) {
  // The usual test handle is made of the phone number, which would look like a leak.
  const join = (balance) => server.member({ balance, handle: `h${randomUUID().slice(0, 8)}` })
  const [owner, friend] = await Promise.all([join(50_000), join(0)])
  await owner.put(`/users/${friend.id}/follow`)
  await friend.put(`/users/${owner.id}/follow`)
  await owner.post('/stand-in/provider', { outcome: 'PENDING' })
  const socket = await owner.listen()
  const [attempt, postPhoto, storyPhoto, chatPhoto, looseUpload] = await Promise.all([
    randomUUID(),
    ...Array.from({ length: 4 }, () => uploadPhoto(owner)),
  ])
  const forFriends = { caption: `${secret} #${secret} #music`, audience: 'friends' }
  const send = (await owner.send(friend, 1_000, { note: secret }, attempt)).body
  const post = await publish(owner, { ...forFriends, mediaKeys: [postPhoto] })
  await friend.send(owner, 100, { note: secret, postId: post.id })
  const story = await publish(owner, { ...forFriends, kind: 'story', mediaKeys: [storyPhoto] })
  await owner.put(`/posts/${post.id}/save`)
  const { message } = await sendMessage(socket, friend, {
    text: secret,
    mediaKey: chatPhoto,
    postId: story.id,
  })
  const method = await owner.link()
  const idOf = async (reply) => (await reply).body.id
  const firstOf = async (reply) => (await reply).body.items[0].id

  const held = { amount: 100, note: secret, pin }
  const ids = {
    send: send.id,
    receipt: await firstOf(owner.get('/transactions?type=receipt')),
    topUp: await idOf(owner.pay('/topups', { methodId: method.id, amount: 500 })),
    heldSend: await idOf(owner.pay('/sends', { ...held, phone: friend.phone })),
    claim: await idOf(friend.pay('/sends', { ...held, phone: owner.phone })),
    attempt,
    method: method.id,
    lookup: (await owner.post('/methods/lookup', { kind: 'mtn', msisdn: friend.phone })).body
      .lookupId,
    cardLink: await idOf(owner.post('/methods/card-links')),
    request: await idOf(friend.pay('/requests', { payerId: owner.id, amount: 100, note: secret })),
    split: await idOf(
      owner.pay('/splits', {
        amount: 300,
        ownShare: 200,
        shares: [{ payerId: friend.id, amount: 100 }],
        note: secret,
      }),
    ),
    post: post.id,
    story: story.id,
    comment: await idOf(owner.post(`/posts/${post.id}/comments`, { text: secret })),
    message: message.id,
    conversation: message.conversationId,
    alert: await firstOf(owner.get('/notifications')),
    session: await firstOf(owner.get('/me/sessions')),
    postPhoto,
    chatPhoto,
    looseUpload,
    unfinishedUpload: (await startUpload(owner, 100)).id,
  }
  expect(Object.keys(ids).filter((name) => !ids[name])).toEqual([])
  await stepDueHeld(server.deps)

  const views = [
    '/wallet',
    '/transactions',
    '/methods',
    '/requests',
    '/splits',
    '/claims',
    '/notifications',
    '/conversations',
    '/me/saved',
  ]
    .concat(
      `/users/${owner.id}/posts`,
      `/posts/${post.id}/comments`,
      `/stories/${story.id}/viewers`,
    )
    .concat(`/media/${looseUpload}`)
  /** All that the owner sees of them, to show that nobody else has changed any. */
  const snapshot = () =>
    Promise.all(
      views.map(async (path) => String((await owner.get(path)).bytes).replace(/"asOf":".+?"/, '')),
    )
  return { owner, friend, socket, ids, snapshot }
}
