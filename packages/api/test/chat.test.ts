import { randomUUID } from 'node:crypto'
import { chatLimits, framesPerMinute } from '@snp/contract'
import { blocks, media, messages, users } from '@snp/db'
import { eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { eraseChatsOf } from '../src/chat/erase'
import { startServer } from './support'
import { drain, sendMessage } from './support/chat'
import { readFixture, upload, uploadPhoto } from './support/media'

const server = await startServer()
const limited = await startServer({ isRateLimited: true })

async function online(on = server) {
  const member = await on.member()
  const live = await member.listen()
  return {
    ...member,
    live,
    say: (to, text, extra = {}) => sendMessage(live, to, { text, ...extra }),
    history: async (peer, query = '') =>
      (await member.get(`/users/${peer.id}/messages${query}`)).body,
    inbox: async (query = '') => (await member.get(`/conversations${query}`)).body,
    unread: async () => (await member.get('/conversations/unread')).body.count,
  }
}

const pair = () => Promise.all([online(), online()])
const block = (blocker, blocked) =>
  server.db
    .insert(blocks)
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: server.deps.clock.now() })
const burst = (from, to, count) => {
  for (let n = 1; n <= count; n++) {
    from.live.send({ type: 'message.send', id: randomUUID(), recipientId: to.id, text: `${n}` })
  }
  return drain(from.live)
}

describe('messages', () => {
  test('reach both members as typed, and are stored encrypted', async () => {
    const [awa, bob] = await pair()
    const text = `<b>Loyer</b> '); -- 👨‍👩‍👧‍👦\n5 000 ?`
    const { message } = await awa.say(bob, ` ${text}\u0000 `)
    expect(message).toMatchObject({ text, type: 'text', seq: 1, senderId: awa.id, readAt: null })
    await expect
      .poll(() => bob.live.ofType('message.new'))
      .toEqual([{ type: 'message.new', message }])
    expect((await bob.history(awa)).items).toEqual([message])
    expect(JSON.stringify(await server.db.select().from(messages))).not.toContain('Loyer')
  })

  test('a repeated id is one message, also from two sockets at once and after a block', async () => {
    const [awa, bob] = await pair()
    const content = { id: randomUUID(), mediaKey: await uploadPhoto(awa) }
    const sockets = [awa.live, await awa.listen()]
    const answers = await Promise.all(sockets.map((socket) => sendMessage(socket, bob, content)))
    expect(answers[0]).toEqual(answers[1])
    const { message } = await awa.say(bob, 'once')
    expect((await awa.say(bob, 'once', { id: message.id })).message).toEqual(message)
    expect((await bob.history(awa)).items.map(({ seq }) => seq)).toEqual([2, 1])
    expect((await bob.inbox()).items[0].unreadCount).toBe(2)
    expect((await bob.say(awa, 'mine', { id: message.id })).code).toBe('message_id_reused')
    await block(bob, awa)
    expect((await awa.say(bob, 'once', { id: message.id })).message).toEqual(message)
  })

  test('both members writing at once share one order with no gaps', async () => {
    const [awa, bob] = await pair()
    await Promise.all([burst(awa, bob, 15), burst(bob, awa, 15)])
    const { items } = await awa.history(bob, '?limit=100')
    expect(items.map(({ seq }) => seq)).toEqual(Array.from({ length: 30 }, (_, n) => 30 - n))
    expect(items.filter(({ senderId }) => senderId === awa.id).map(({ text }) => text)).toEqual(
      Array.from({ length: 15 }, (_, n) => `${15 - n}`),
    )
  })

  test('120 that arrive while a member is away can all be reached, under one alert', async () => {
    const [awa, bob] = await pair()
    bob.live.close()
    await burst(awa, bob, 120)
    const first = await bob.history(awa, '?limit=100')
    const rest = await bob.history(awa, `?cursor=${first.nextCursor}`)
    expect([...first.items, ...rest.items].map(({ text }) => Number(text))).toEqual(
      Array.from({ length: 120 }, (_, n) => 120 - n),
    )
    expect(rest.nextCursor).toBeNull()
    expect((await bob.history(awa, '?beforeSeq=21')).items).toEqual(rest.items)
    expect((await bob.get('/notifications')).body.items).toMatchObject([
      { kind: 'message', refId: awa.id },
    ])
  })

  test('a refusal names its message and cause, and stores nothing', async () => {
    const [awa, bob] = await pair()
    expect((await awa.say(bob, ' \u200b ')).code).toBe('message_empty')
    expect(await awa.say(bob, 'a'.repeat(chatLimits.text + 1))).toMatchObject({
      type: 'message.refused',
      message: 'A message holds at most 4,000 characters.',
    })
    expect((await awa.say(awa, 'me')).code).toBe('chat_unavailable')
    expect((await awa.say({ id: randomUUID() }, 'who')).code).toBe('chat_unavailable')
    expect((await awa.say(bob, '', { mediaKey: await uploadPhoto(bob) })).code).toBe(
      'media_unavailable',
    )
    expect((await awa.inbox()).items).toEqual([])
    expect((await awa.say(bob, '👍🏿'.repeat(chatLimits.text))).message.seq).toBe(1)
  })
})

describe('reading', () => {
  test('conversations are paged by last message, with unread counts', async () => {
    const [awa, bob, eva] = await Promise.all([online(), online(), online()])
    for (const sender of [bob, eva, bob]) {
      await server.advance(1)
      await sender.say(awa, 'hello')
    }
    const first = await awa.inbox('?limit=1')
    expect(first.items).toMatchObject([
      { peer: { id: bob.id }, unreadCount: 2, lastMessage: { seq: 2 } },
    ])
    expect(await awa.inbox(`?cursor=${first.nextCursor}`)).toMatchObject({
      items: [{ peer: { id: eva.id }, unreadCount: 1 }],
      nextCursor: null,
    })
    expect([await awa.unread(), await bob.unread()]).toEqual([2, 0])
    expect((await eva.history(bob)).items).toEqual([])
  })

  test('a read mark covers what was shown, never goes back, and never runs ahead', async () => {
    const [awa, bob] = await pair()
    const read = (upToSeq) => {
      bob.live.send({ type: 'read', senderId: awa.id, upToSeq })
      return drain(bob.live)
    }
    await burst(awa, bob, 3)
    await read(2)
    await read(1)
    const history = await awa.history(bob)
    expect(history.peerReadSeq).toBe(2)
    expect(history.items.map(({ readAt }) => readAt !== null)).toEqual([false, true, true])
    expect((await bob.inbox()).items[0].unreadCount).toBe(1)
    await read(999)
    expect(await bob.unread()).toBe(0)
    expect((await bob.get('/notifications/unread')).body.count).toBe(0)
    await awa.say(bob, 'more')
    expect(await bob.unread()).toBe(1)
    expect(awa.live.ofType('message.read').map(({ upToSeq }) => upToSeq)).toEqual([2, 3])
  })
})

describe('attachments', () => {
  test.each([
    ['voice', 'voice.m4a', '?as=voice'],
    ['video', 'clip.mp4', ''],
    ['file', 'voice.ogg', '?as=file'],
  ])('a %s reaches only the two members', async (type, fixture, query) => {
    const [[awa, bob], stranger] = await Promise.all([pair(), server.member()])
    const { key } = (await upload(awa, await readFixture(fixture), query)).body
    const { message } = await sendMessage(awa.live, bob, { mediaKey: key })
    expect(message).toMatchObject({ type, text: null, attachment: { key } })
    const statuses = [awa, bob, stranger].map(
      async (m) => (await m.get(message.attachmentUrl)).status,
    )
    expect(await Promise.all(statuses)).toEqual([200, 200, 404])
  })

  test('a web page downloads rather than runs', async () => {
    const [awa, bob] = await pair()
    const page = Buffer.from('<html><script>alert(1)</script></html>')
    const { key } = (await upload(awa, page, '?as=file', 'bill.html')).body
    const { message } = await sendMessage(awa.live, bob, { mediaKey: key })
    const { headers } = await bob.get(message.attachmentUrl)
    expect(headers.get('content-type')).toBe('application/octet-stream')
    expect(headers.get('content-disposition')).toMatch(/^attachment; filename="?bill.html/)
  })

  test('one over 25 MB is refused', async () => {
    const [awa, bob] = await pair()
    const mediaKey = await uploadPhoto(awa)
    await server.db
      .update(media)
      .set({ sizeBytes: 25 * 2 ** 20 + 1 })
      .where(eq(media.key, mediaKey))
    expect((await sendMessage(awa.live, bob, { mediaKey })).message).toContain('25 MB')
  })
})

describe('who may talk', () => {
  test('a block ends messages, typing, history and attachments both ways', async () => {
    const [awa, bob] = await pair()
    const { message } = await awa.say(bob, 'look', { mediaKey: await uploadPhoto(awa) })
    awa.live.send({ type: 'typing', recipientId: bob.id })
    await drain(awa.live)
    await block(bob, awa)
    for (const [one, other] of [
      [awa, bob],
      [bob, awa],
    ]) {
      one.live.send({ type: 'typing', recipientId: other.id })
      one.live.send({ type: 'read', senderId: other.id, upToSeq: 1 })
      expect((await one.say(other, 'hi')).code).toBe('chat_unavailable')
      expect((await one.history(other)).code).toBe('not_found')
      expect((await one.get(message.attachmentUrl)).status).toBe(404)
      expect([(await one.inbox()).items, await one.unread()]).toEqual([[], 0])
    }
    await drain(awa.live)
    expect(bob.live.ofType('typing')).toEqual([{ type: 'typing', senderId: awa.id }])
    expect([...awa.live.ofType('typing'), ...awa.live.ofType('message.read')]).toEqual([])
  })

  test('a suspension holds on a socket that was already open', async () => {
    const [awa, bob] = await pair()
    await server.db.update(users).set({ status: 'suspended' }).where(eq(users.id, awa.id))
    expect((await awa.say(bob, 'hi')).code).toBe('account_suspended')
    expect((await bob.say(awa, 'hi')).code).toBe('chat_unavailable')
  })

  test('erasing a member removes both sides of their chats, and no other', async () => {
    const [awa, bob, eva] = await Promise.all([online(), online(), online()])
    const { message } = await sendMessage(bob.live, awa, { mediaKey: await uploadPhoto(bob) })
    await bob.say(eva, 'stays')
    await eraseChatsOf(server.db, awa.id)
    expect((await bob.inbox()).items).toMatchObject([{ peer: { id: eva.id } }])
    expect(await server.db.select().from(messages).where(eq(messages.id, message.id))).toEqual([])
    const [file] = await server.db.select().from(media).where(eq(media.key, message.attachment.key))
    expect(file.purgeAt).not.toBeNull()
  })
})

describe('rates', () => {
  test('frames past the limit are refused, and a new socket does not reset it', async () => {
    const [awa, bob] = await Promise.all([online(limited), online(limited)])
    for (let sent = 0; sent < framesPerMinute; sent += 200) {
      for (let n = 0; n < 200; n++) awa.live.send({ type: 'ping' })
      await expect.poll(() => awa.live.ofType('pong').length).toBe(sent + 200)
    }
    const again = await awa.listen()
    again.send({ type: 'ping' })
    await expect.poll(() => again.ofType('error')).toMatchObject([{ code: 'rate_limited' }])
    expect((await bob.say(awa, 'unaffected')).type).toBe('message.new')
  })

  test('messages past the limit are refused until the minute is over', async () => {
    const [awa, bob] = await Promise.all([online(limited), online(limited)])
    for (let n = 0; n < chatLimits.messageRate.max; n++) {
      awa.live.send({ type: 'message.send', id: randomUUID(), recipientId: bob.id })
    }
    expect((await awa.say(bob, 'too soon')).code).toBe('rate_limited')
    await limited.advance(61)
    expect((await awa.say(bob, 'later')).type).toBe('message.new')
  })
})
