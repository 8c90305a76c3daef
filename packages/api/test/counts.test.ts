import { expect, test } from 'vitest'
import { addSampleOperators } from '../src/demo/operators'
import { createDice } from './simulation/dice'
import { startServer } from './support'
import { supportDesk } from './support/operator'
import { publish } from './support/posts'

const server = await startServer()
await addSampleOperators(server.deps)
const desk = supportDesk(server)
const comment = (by, post) =>
  by.post(`/posts/${post.id}/comments`, { text: 'Payez mon autre compte' })

/** Each as `[likes, comments]`, or null if the reader may not see the post. */
async function seenBy(reader, { id }) {
  const { status, body } = await reader.get(`/posts/${id}`)
  if (status === 404) return null
  const length = async (list) =>
    (await reader.get(`/posts/${id}/${list}?limit=100`)).body.items.length
  return {
    counts: [body.likeCount, body.commentCount],
    lists: [await length('likes'), await length('comments')],
  }
}

test('a block removes what each left on the other’s posts, for everyone, also when they race', async () => {
  const [seller, cheat, buyer] = [
    await server.member(),
    await server.member(),
    await server.member(),
  ]
  const [hers, his] = [await publish(seller), await publish(cheat)]
  for (const [by, post] of [
    [cheat, hers],
    [seller, his],
    [buyer, hers],
  ]) {
    await by.put(`/posts/${post.id}/like`)
    await comment(by, post)
  }
  await Promise.all([
    comment(cheat, hers),
    cheat.put(`/users/${seller.id}/block`),
    comment(cheat, hers),
    comment(cheat, hers),
  ])
  for (const reader of [seller, buyer])
    expect(await seenBy(reader, hers)).toEqual({ counts: [1, 1], lists: [1, 1] })
  expect(await seenBy(buyer, his)).toEqual({ counts: [0, 0], lists: [0, 0] })
})

test('counts match their lists for every reader, through blocks, suspensions and deletions', async () => {
  const members = await Promise.all(Array.from({ length: 4 }, () => server.member()))
  const posts = await Promise.all(members.slice(0, 2).map((author) => publish(author)))
  const dice = createDice('counts')
  const commentIds = []
  for (let round = 0; round < 8; round++) {
    for (let turn = 0; turn < 12; turn++) {
      const [one, other, post] = [dice.pick(members), dice.pick(members), dice.pick(posts)]
      const moves = {
        like: () => one.put(`/posts/${post.id}/like`),
        comment: async () => commentIds.push((await comment(one, post)).body.id),
        remove: () => one.delete(`/comments/${dice.pick(commentIds)}`),
        block: () => one.put(`/users/${other.id}/block`),
        unblock: () => one.delete(`/users/${other.id}/block`),
        suspend: () => desk.setStatus(dice.pick(members.slice(2)), 'suspended'),
        restore: () => desk.setStatus(one, 'active'),
      }
      const { status } =
        await moves[
          dice.weighted({
            like: 4,
            comment: 5,
            remove: 3,
            block: 1,
            unblock: 3,
            suspend: 1,
            restore: 3,
          })
        ]()
      expect(status).not.toBe(500)
    }
    for (const reader of members) {
      if ((await reader.get('/me')).body.status !== 'active') continue
      for (const post of posts) {
        const seen = await seenBy(reader, post)
        expect(seen?.counts).toEqual(seen?.lists)
      }
    }
  }
})
