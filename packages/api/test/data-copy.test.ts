import { comments } from '@snp/db'
import { v7 as uuid } from 'uuid'
import { expect, test } from 'vitest'
import { startServer } from './support'
import { createHousehold, secret } from './walk/household'

const server = await startServer({ isRateLimited: true })

test('a member downloads all that is hers, however long its lists, five times a day', async () => {
  const { owner, friend, ids } = await createHousehold(server)
  const comment = {
    postId: ids.post,
    authorId: owner.id,
    text: 'Encore',
    createdAt: server.deps.clock.now(),
  }
  await server.db
    .insert(comments)
    .values(Array.from({ length: 399 }, () => ({ ...comment, id: uuid() })))

  const { body, bytes, headers } = await owner.get('/me/data')
  expect(headers.get('content-disposition')).toContain('.json')
  expect(body).toMatchObject({
    profile: { phone: owner.phone },
    wallet: { balance: await owner.balance() },
    linkedMethods: [{ msisdn: owner.phone }],
    messages: [{ text: secret, attachment: { key: ids.chatPhoto } }],
    moneyRequests: [{ note: secret }, { note: secret }],
    splits: [{ id: ids.split, note: secret }],
    following: [{ handle: friend.handle }],
    followers: [{ handle: friend.handle }],
    blocked: [],
  })
  expect(body.transactions.find(({ id }) => id === ids.send).note).toBe(secret)
  expect(body.posts.find(({ id }) => id === ids.post).media).toMatchObject([{ key: ids.postPhoto }])
  expect(new Set(body.comments.map(({ id }) => id)).size).toBe(400)
  expect(String(bytes)).not.toMatch(/sealed|Hash/)
  // Her friend's number stands only where she typed it herself.
  expect(body.transactions.find(({ id }) => id === ids.heldSend).toNumber.phone).toBe(friend.phone)
  expect(String(bytes).match(new RegExp(friend.phone.slice(4), 'g'))).toHaveLength(1)

  const statuses = []
  while (statuses.length < 5) statuses.push((await owner.get('/me/data')).status)
  expect(statuses).toEqual([200, 200, 200, 200, 429])
})
