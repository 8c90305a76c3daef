import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { befriend, idsOf, pin, readAll, startServer } from './support'
import { drain, sendMessage } from './support/chat'
import { publish } from './support/posts'

const server = await startServer()
const members = (count) => Promise.all(Array.from({ length: count }, () => server.member()))
const alertsOf = async (member) =>
  (await readAll(member, '/notifications')).filter(({ kind }) => kind === 'comment')
const eventsOf = async (member) => (await alertsOf(member)).map(({ event }) => event)
const comment = async (writer, post, text, answered?) =>
  (await writer.post(`/posts/${post.id}/comments`, { text, answerToId: answered?.id })).body
const read = async (reader, post) => (await reader.get(`/posts/${post.id}`)).body

describe('a mention', () => {
  test('alerts its member once, and follows her through a rename', async () => {
    const [awa, ami, reader] = await members(3)
    const post = await publish(awa, {
      caption: `Merci @${ami.handle.toUpperCase()}, @${ami.handle} ! @nobody_here awa@${reader.handle}`,
    })
    await comment(awa, post, `Pour @${ami.handle}.`)
    expect(post.mentions).toEqual([{ id: ami.id, handle: ami.handle }])
    expect(await eventsOf(ami)).toEqual(['comment.mentioned', 'post.mentioned'])
    expect(await eventsOf(reader)).toEqual([])

    await ami.patch('/me/profile', { handle: 'aminata' })
    const mentions = [{ id: ami.id, handle: 'aminata' }]
    expect(await read(reader, post)).toMatchObject({
      caption: `Merci @aminata, @aminata ! @nobody_here awa@${reader.handle}`,
      mentions,
    })
    expect(await readAll(reader, `/posts/${post.id}/comments`)).toMatchObject([
      { text: 'Pour @aminata.', mentions },
    ])
    // From a phone that still held the old caption.
    const edited = await awa.patch(`/posts/${post.id}`, { caption: `Bravo @${ami.handle}` })
    expect(edited.body).toMatchObject({ caption: 'Bravo @aminata', mentions })
  })

  test('that an edit adds alerts once, and one that it removes leaves the list', async () => {
    const [awa, ami] = await members(2)
    const post = await publish(awa)
    const edit = (caption) => awa.put(`/posts/${post.id}/caption`, { caption })
    await edit(`@${ami.handle}`)
    await edit('Personne')
    expect(await eventsOf(ami)).toEqual([])
    const socket = await ami.listen()
    await edit(`Encore @${ami.handle}`)
    await drain(socket)
    expect(await eventsOf(ami)).toEqual(['post.mentioned'])
    expect(socket.ofType('notification.new')).toEqual([])
  })

  test('respects the audience and blocks', async () => {
    const [awa, friend, stranger, blocker] = await members(4)
    await befriend(awa, friend)
    await blocker.put(`/users/${awa.id}/block`)
    const sockets = await Promise.all([stranger.listen(), blocker.listen()])
    const caption = [friend, stranger, blocker].map(({ handle }) => `@${handle}`).join(' ')
    const post = await publish(awa, { caption, audience: 'friends' })
    await comment(friend, post, caption)
    await Promise.all(sockets.map(drain))
    expect(sockets.flatMap((socket) => socket.ofType('notification.new'))).toEqual([])
    expect(await eventsOf(friend)).toEqual(['post.mentioned'])
    expect(idsOf(post.mentions).sort()).toEqual(idsOf([friend, stranger]).sort())

    await stranger.put(`/users/${friend.id}/block`)
    await stranger.patch('/me/profile', { handle: 'in_hiding' })
    expect(await read(friend, post)).toMatchObject({ caption, mentions: [{ id: friend.id }] })
  })
})

describe('an answer', () => {
  test('alerts whom it answers, and stays one level deep', async () => {
    const [seller, customer, other] = await members(3)
    const post = await publish(seller)
    const question = await comment(customer, post, 'C’est combien ?')
    const answer = await comment(seller, post, `@${customer.handle} 12 500`, question)
    const more = await comment(other, post, 'Et en bleu ?', answer)
    const last = await comment(seller, post, 'Aussi', more)

    expect(await alertsOf(customer)).toMatchObject([
      { event: 'comment.answered', path: `posts/${post.id}?commentId=${answer.id}` },
    ])
    expect(await eventsOf(seller)).toEqual(['comment.answered', 'post.commented'])
    expect([more.parentId, last.commentCount]).toEqual([question.id, 4])

    const [thread, ...others] = await readAll(other, `/posts/${post.id}/comments`)
    expect([thread.id, idsOf(thread.answers.items), others]).toEqual([
      question.id,
      [last.id, more.id],
      [],
    ])
    const rest = await other.get(
      `/comments/${thread.id}/answers?cursor=${thread.answers.nextCursor}`,
    )
    expect(idsOf(rest.body.items)).toEqual([answer.id])
    expect((await other.get(`/comments/${answer.id}`)).body).toEqual(thread)
  })

  test('is deleted with its comment, and stands alone if that goes in another way', async () => {
    const [seller, customer, leaver, blocker] = await members(4)
    const post = await publish(seller)
    const asked = []
    for (const writer of [customer, leaver, blocker]) {
      asked.push(await comment(writer, post, 'Combien ?'))
      await comment(seller, post, `Réponse ${asked.length}`, asked.at(-1))
    }

    expect((await customer.delete(`/comments/${asked[0].id}`)).body.commentCount).toBe(4)
    await leaver.delete('/me', { pin })
    await server.advance(3_600)
    await blocker.put(`/users/${customer.id}/block`)
    const listed = await readAll(customer, `/posts/${post.id}/comments`)
    expect(listed.map(({ text }) => text)).toEqual(['Réponse 3', 'Réponse 2'])
    expect((await read(seller, post)).commentCount).toBe(3)
    expect(await eventsOf(customer)).toEqual([])
  })

  test('is refused for a comment that is gone, on another post, or behind a block', async () => {
    const [seller, customer, writer] = await members(3)
    const [post, elsewhere] = [await publish(seller), await publish(seller)]
    const blocked = await comment(customer, post, 'Bonjour')
    await customer.put(`/users/${writer.id}/block`)
    const targets = [{ id: randomUUID() }, await comment(seller, elsewhere, 'Ici'), blocked]
    for (const target of targets) {
      expect((await comment(writer, post, 'Oui', target)).code).toBe('comment_unavailable')
    }
    expect((await writer.get(`/comments/${blocked.id}/answers`)).status).toBe(404)
    expect((await read(seller, post)).commentCount).toBe(1)
  })
})

describe('a post in a chat', () => {
  test('is only an id, so a reader outside its audience learns nothing of it', async () => {
    const [awa, friend, outsider] = await members(3)
    await befriend(awa, friend)
    const post = await publish(awa, { caption: 'Entre nous', audience: 'friends' })
    const heard = await outsider.listen()
    const { message } = await sendMessage(await friend.listen(), outsider, { postId: post.id })
    expect(message).toMatchObject({ text: null, postId: post.id, postKind: 'post' })
    expect(await readAll(outsider, `/users/${friend.id}/messages`)).toEqual([message])
    expect((await outsider.get(`/posts/${post.id}`)).status).toBe(404)
    expect((await sendMessage(heard, friend, { postId: post.id })).code).toBe('post_unavailable')
    expect(JSON.stringify(heard.frames)).not.toContain('Entre nous')
  })

  test('that answers a story arrives as words alone once the story has ended', async () => {
    const [awa, viewer] = await members(2)
    const story = await publish(awa, { kind: 'story' })
    const socket = await viewer.listen()
    const answer = async () =>
      (await sendMessage(socket, awa, { text: '😍', postId: story.id })).message
    expect(await answer()).toMatchObject({ text: '😍', postId: story.id, postKind: 'story' })
    server.deps.clock.advance(25 * 3_600)
    expect(await answer()).toMatchObject({ text: '😍', postId: null })
  })
})

test('saved posts are one member’s own, last saved first, while she may see them', async () => {
  const [awa, fatou, me] = await members(3)
  const posts = [await publish(awa), await publish(awa), await publish(fatou), await publish(awa)]
  for (const index of [1, 0, 2, 3, 1]) {
    server.deps.clock.advance(1)
    const { body } = await me.put(`/posts/${posts[index].id}/save`)
    expect(body.isSaved && body.version > posts[index].version).toBe(true)
  }
  const saved = async () => idsOf(await readAll(me, '/me/saved?limit=1'))
  expect(await saved()).toEqual(idsOf([posts[3], posts[2], posts[0], posts[1]]))
  expect([(await read(awa, posts[0])).isSaved, await readAll(awa, '/me/saved')]).toEqual([
    false,
    [],
  ])

  await me.delete(`/posts/${posts[3].id}/save`)
  await fatou.put(`/users/${me.id}/block`)
  await awa.delete(`/posts/${posts[0].id}`)
  expect(await saved()).toEqual([posts[1].id])
})

test.each(['post', 'story'])('only its author changes the price of a %s', async (kind) => {
  const [seller, buyer] = await members(2)
  const post = await publish(seller, { kind, price: 12_500 })
  const edit = async (change, member = seller) =>
    (await member.patch(`/posts/${post.id}`, change)).body
  expect(await read(buyer, post)).toMatchObject({ price: 12_500, isSold: false })
  const socket = await buyer.listen()
  socket.send({ type: 'watch', held: [{ id: post.id, version: post.version }] })
  await drain(socket)

  expect((await edit({ price: 100 }, buyer)).code).toBe('not_found')
  expect((await edit({ price: 99 })).code).toBe('amount_too_small')
  expect((await edit({ price: 500_001 })).code).toBe('amount_too_large')
  expect((await edit({ price: 100.5 })).code).toBe('invalid_request')
  expect((await seller.post('/posts', { kind, caption: 'Don', price: 0 })).body.code).toBe(
    'amount_too_small',
  )
  expect(await edit({ isSold: true })).toMatchObject({ price: 12_500, isSold: true })
  await expect.poll(() => socket.ofType('watch.changed')).toHaveLength(1)
  expect(await edit({ price: 9_000 })).toMatchObject({ price: 9_000, isSold: true, editedAt: null })
  expect(await edit({ price: null })).toMatchObject({
    price: null,
    isSold: false,
    caption: 'Bonjour',
  })
})
