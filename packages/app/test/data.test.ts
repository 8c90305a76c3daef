import { randomUUID } from 'node:crypto'
import { befriend, pin } from '@snp/api/testing'
import { sendMessage } from '@snp/api/testing/chat'
import { publish } from '@snp/api/testing/posts'
import { describe, expect, test } from 'vitest'
import { create } from 'zustand'
import { submitPayment } from '../components/payment/payment'
import { addComment } from '../data/comments'
import { conversationsList } from '../data/conversations'
import { queryClient } from '../data/core/client'
import { untilIdle } from '../data/core/stale'
import { isFeedOutdated, refreshFeed, showOwnPost } from '../data/feed'
import { useClaims } from '../data/held'
import { useHistory } from '../data/history'
import { alertSwitches, editProfile, useMeLoading } from '../data/me'
import { useMember } from '../data/members'
import { useNumberLookup } from '../data/payees'
import { useProfile } from '../data/people'
import { usePost, usePostLoading } from '../data/posts'
import { block, setFollowing } from '../data/relations'
import { markSeen, refreshStories, useStories } from '../data/stories'
import { useThread } from '../data/threads'
import { useWallet, useWalletAtMidnight } from '../data/wallet'
import { keepSocketOpen } from '../services/socket'
import { syncClock } from '../stores/server'
import {
  closeApp,
  draw,
  drawRows,
  network,
  server,
  signIn,
  storage,
  untilHeld,
  untilLive,
} from './support'
import {
  drawAlerts,
  drawChats,
  drawComments,
  drawFeed,
  drawHistory,
  drawPeople,
  drawSuggestions,
} from './support/views'

const pair = () =>
  Promise.all(['Awa', 'Bintou'].map((displayName) => server.member({ displayName })))
const countOf = (name) => network.requests.filter((each) => each === name).length
const drawMe = () => draw(() => useMeLoading().data)

/** Suggestions rank everyone on the shared server, so each pair has interests of its own. */
const interestsOf = {
  block: ['art', 'books', 'crafts'],
  deletion: ['faith', 'farming', 'film'],
  offline: ['news', 'nature', 'motors'],
}

test('a new name reaches every row that shows its member', async () => {
  const [awa, me] = await pair()
  await befriend(awa, me)
  await sendMessage(await awa.listen(), me, { text: 'Hello' })
  await signIn(me)
  const [feed, chats, stories] = [
    drawFeed(),
    drawChats(),
    draw(() => useStories().groups[0]?.author.displayName),
  ]
  await expect.poll(chats).toEqual(['Awa: Hello (1)'])
  showOwnPost(await publish(me, { caption: 'Mine' }))
  showOwnPost(await publish(me, { kind: 'story' }))

  await editProfile({ displayName: 'Bintou Sow' })
  await awa.patch('/me/profile', { displayName: 'Awa Koné' })
  await expect
    .poll(() => [feed()[0], stories(), chats()])
    .toEqual(['Bintou Sow: Mine, 0 false, 0', 'Bintou Sow', ['Awa Koné: Hello (1)']])
})

test('waiting money and a comment that a block hid come back when it is lifted', async () => {
  const [awa, me, author] = await Promise.all([1, 2, 3].map(() => server.member({ balance: 900 })))
  await awa.pay('/sends', { phone: me.phone, amount: 900, pin })
  const post = await publish(author)
  await awa.post(`/posts/${post.id}/comments`, { id: crypto.randomUUID(), text: 'Bravo' })
  await signIn(me)
  const claims = draw(() => useClaims().items.map(({ amount }) => amount))
  const comments = drawComments(post.id)
  const authorName = draw(() => useMember(author.id)?.displayName)
  draw(() => useMember(awa.id))
  const both = () => [...claims(), ...comments()]
  await expect.poll(both).toEqual([900, 'Bravo'])

  // Slow reads leave the hidden rows in their lists, which then ask the server about them.
  network.holds = /^GET .*(claims|comments)/
  await me.put(`/users/${awa.id}/block`)
  await expect.poll(both).toEqual([])
  // Once a later question is answered, so are theirs.
  await author.patch('/me/profile', { displayName: 'Fatou' })
  await expect.poll(authorName).toBe('Fatou')
  network.heal()
  await me.delete(`/users/${awa.id}/block`)
  await expect.poll(both).toEqual([900, 'Bravo'])
})

test('a number is looked up afresh for each send, so a member who has blocked since is not named', async () => {
  const [awa, me] = await pair()
  await awa.put('/me/privacy', { isFoundByNumber: true })
  await signIn(me)
  const useTyped = create(() => ({ items: [{ id: awa.phone }] }))
  const seen = new Set()
  const rows = drawRows(useTyped, ({ id }) => {
    const name = useNumberLookup(id).data?.payee?.displayName
    seen.add(name)
    return name
  })
  await expect.poll(rows).toEqual(['Awa'])
  useTyped.setState({ items: [] })
  await expect.poll(() => queryClient.getQueryData(['numbers', awa.phone])).toBeUndefined()
  await awa.put(`/users/${me.id}/block`)
  seen.clear()
  useTyped.setState(useTyped.getInitialState())
  await expect.poll(() => countOf('POST /payees/lookup')).toBe(2)
  expect([...seen]).toEqual([undefined])
})

test('the daily limit starts again at midnight, whichever screen is open', async () => {
  const [awa, me] = [await server.member(), await server.member({ balance: 900 })]
  server.startNewDay()
  await me.send(awa, 900)
  await signIn(me)
  draw(useWalletAtMidnight)
  const left = draw(() => useWallet().data?.remainingToday)
  await expect.poll(left).toBe(999_100)
  server.startNewDay()
  syncClock(server.deps.clock.now().toISOString())
  await expect.poll(left).toBe(1_000_000)
})

describe('a member who is gone leaves every screen', () => {
  const ways = {
    block: (awa, me) => awa.put(`/users/${me.id}/block`),
    deletion: (awa) => awa.delete('/me', { pin }),
    async offline(awa, me) {
      keepSocketOpen(null)
      await ways.block(awa, me)
      keepSocketOpen(me.token)
    },
  }
  test.each(Object.keys(ways))('%s', async (way) => {
    const interests = interestsOf[way]
    const [awa, me, stranger] = await Promise.all([1, 2, 3].map(() => server.member({ interests })))
    await befriend(awa, me)
    await publish(awa, { audience: 'friends' })
    await publish(stranger)
    await sendMessage(await awa.listen(), me, { text: 'Hello' })
    await signIn(me)
    const account = drawMe()
    await expect.poll(account).toBeDefined()
    const [feed, chats, suggested] = [drawFeed(), drawChats(), drawSuggestions()]
    const [profile, thread] = [
      draw(() => useProfile(awa.id).data),
      draw(() => useThread(awa.id).data),
    ]
    const shown = () => [
      feed().length,
      chats().length,
      suggested().includes(stranger.id),
      Boolean(profile()),
      Boolean(thread()),
    ]
    await expect.poll(shown).toEqual([2, 1, true, true, true])

    for (const member of [awa, stranger]) await ways[way](member, me)
    await expect.poll(shown).toEqual([0, 0, false, false, false])
    await expect.poll(() => storage.get(`member/${me.id}/data`)).not.toContain('Hello')
  })
})

test('one’s own new post counts its likes and comments', async () => {
  const [awa, me] = await pair()
  await signIn(me)
  const feed = drawFeed()
  await refreshFeed()
  const post = await publish(me, { caption: 'Wax' })
  showOwnPost(post)
  await awa.put(`/posts/${post.id}/like`)
  await awa.post(`/posts/${post.id}/comments`, { text: 'Joli' })
  await expect.poll(feed).toEqual(['Bintou: Wax, 1 false, 1'])
})

test('an open list of friends gains whoever follows back, and keeps a row that was just unfollowed', async () => {
  const [awa, me] = await pair()
  await me.put(`/users/${awa.id}/follow`)
  await signIn(me)
  const [friends, following] = [drawPeople(me.id, 'friends'), drawPeople(me.id, 'following')]
  await expect.poll(following).toEqual(['Awa true'])
  await awa.put(`/users/${me.id}/follow`)
  await expect.poll(friends).toEqual(['Awa true'])

  const reads = network.requests.length
  await setFollowing(awa.id, false)
  await expect.poll(following).toEqual(['Awa false'])
  expect(network.requests.slice(reads)).toEqual([`DELETE /users/${awa.id}/follow`])
})

test('an edit does not save old values over another device’s', async () => {
  const [me] = await pair()
  await signIn(me, { isLive: false })
  const account = drawMe()
  await expect.poll(account).toBeDefined()
  await me.patch('/me/profile', { bio: 'Tailor' })
  await me.put('/notifications/settings/like', { isOn: false })

  await editProfile({ displayName: 'Awa K' })
  await alertSwitches.set('follow', false)
  await expect
    .poll(account)
    .toMatchObject({ displayName: 'Awa K', bio: 'Tailor', mutedKinds: ['like', 'follow'] })
})

test('a refused comment takes its deleted post, and the post’s alerts, off the screen', async () => {
  const [awa, me] = await pair()
  await befriend(awa, me)
  const post = await publish(me, { caption: 'Sold out' })
  await awa.put(`/posts/${post.id}/like`)
  await signIn(me, { isLive: false })
  const [feed, alerts] = [drawFeed(), drawAlerts()]
  await refreshFeed()
  showOwnPost(post)
  const shown = () => [
    feed().some((line) => line?.includes('Sold out')),
    alerts().includes('post.liked Awa'),
  ]
  await expect.poll(shown).toEqual([true, true])

  await me.delete(`/posts/${post.id}`)
  await expect(addComment(post.id, { text: 'Merci' })).rejects.toThrow('404')
  await expect.poll(shown).toEqual([false, false])
})

test('messages that come faster than Chats loads cost one more read, and none is abandoned', async () => {
  const [awa, me] = await pair()
  const socket = await awa.listen()
  await signIn(me)
  network.holds = /^GET \/conversations$/
  const chats = drawChats()
  await untilHeld('GET /conversations')
  for (const text of ['1', '2', '3', '4', '5']) await sendMessage(socket, me, { text })
  expect(countOf('GET /conversations')).toBe(1)

  network.heal()
  await expect.poll(chats).toEqual(['Awa: 5 (5)'])
  expect(countOf('GET /conversations')).toBe(2)
})

test('signing out ends the wait for a read under way', async () => {
  const [me] = await pair()
  await signIn(me, { isLive: false })
  network.holds = /^GET \/conversations$/
  drawChats()
  await untilHeld('GET /conversations')
  const waiting = untilIdle(conversationsList.key)
  await closeApp()
  await expect(waiting).resolves.toBeUndefined()
})

describe('a late reply undoes nothing', () => {
  test('a payment during the first read of the history', async () => {
    const [me, payer] = [
      await server.member(),
      await server.member({ displayName: 'Yao', balance: 5_000 }),
    ]
    await signIn(me, { isLive: false })
    network.holds = /^GET \/transactions$/
    const history = drawHistory()
    await untilHeld('GET /transactions')
    await payer.send(me, 700)
    keepSocketOpen(me.token)
    await untilLive()
    network.heal()
    await expect.poll(history).toEqual(['receipt 700 completed Yao'])
  })

  test('a payment during a refresh of the wallet and the history', async () => {
    const me = await server.member({ balance: 5_000 })
    const payer = await server.member({ displayName: 'Yao', balance: 700 })
    await signIn(me)
    const balance = draw(() => useWallet().data?.balance)
    const history = drawHistory()
    const shown = () => [balance(), history().length]
    await expect.poll(shown).toEqual([5_000, 1])
    await expect.poll(() => queryClient.isFetching()).toBe(0)
    network.holds = /^GET \/(wallet|transactions)$/
    const refreshing = queryClient.refetchQueries({ type: 'active' })
    await Promise.all([untilHeld('GET /wallet'), untilHeld('GET /transactions')])
    await payer.send(me, 700)
    await expect.poll(shown).toEqual([5_700, 2])
    // Later reads stay held, so none of them can repair what these replies undo.
    for (const { deliver } of network.held.splice(0)) deliver()
    await refreshing
    const balanceAfter = draw(() => useWallet().data?.balance)
    const historyAfter = drawHistory()
    await expect.poll(() => [balanceAfter(), historyAfter().length]).toEqual([5_700, 2])
  })

  test('a comment during the first read of the comments', async () => {
    const [awa, me] = await pair()
    const { id } = await publish(awa)
    await signIn(me, { isLive: false })
    network.holds = /^GET .*comments$/
    const comments = drawComments(id)
    await untilHeld(`GET /posts/${id}/comments`)
    await addComment(id, { text: 'Bravo' })
    network.held.shift().deliver()
    await untilHeld(`GET /posts/${id}/comments`)
    await expect.poll(comments).toEqual(['Bravo'])
  })

  test('a follow during a refresh of the feed leaves it to be refreshed again', async () => {
    const [awa, me] = await pair()
    await signIn(me)
    const friends = drawPeople(me.id, 'following')
    network.holds = /^GET \/feed$/
    const refreshing = refreshFeed()
    await untilHeld('GET /feed')
    await me.put(`/users/${awa.id}/follow`)
    await expect.poll(friends).toEqual(['Awa true'])
    network.heal()
    await refreshing
    expect(isFeedOutdated()).toBe(true)
  })

  test('a block, with no socket, during a read of the feed', async () => {
    const [awa, me] = await pair()
    await befriend(awa, me)
    await publish(awa, { caption: 'Par Awa' })
    await signIn(me, { isLive: false })
    const feed = drawFeed()
    const isShown = () => feed().some((line) => line?.includes('Par Awa'))
    await expect.poll(isShown).toBe(true)
    network.holds = /^GET \/feed$/
    const refreshing = refreshFeed()
    await untilHeld('GET /feed')
    await block(awa.id)
    network.heal()
    await refreshing
    await expect.poll(isShown).toBe(false)
  })

  test('a story that is seen while its row is read', async () => {
    const [awa, me] = await pair()
    await befriend(awa, me)
    await publish(awa, { kind: 'story' })
    await signIn(me, { isLive: false })
    const story = draw(() => useStories().groups[0]?.stories[0])
    await expect.poll(story).toBeDefined()
    network.holds = /^GET \/stories$/
    const refreshing = refreshStories()
    await untilHeld('GET /stories')
    markSeen(story())
    network.heal()
    await refreshing
    await expect.poll(story).toMatchObject({ isSeen: true })
  })
})

test('one live payment does not hide those that came while the app was closed', async () => {
  const [me, payer] = [
    await server.member(),
    await server.member({ displayName: 'Yao', balance: 5_000 }),
  ]
  await payer.send(me, 100)
  await signIn(me)
  drawHistory()
  await expect.poll(() => storage.get(`member/${me.id}/data`)).toContain('Yao')
  await closeApp()
  await payer.send(me, 200)

  await signIn(me)
  await payer.send(me, 300)
  await expect
    .poll(drawHistory())
    .toEqual([300, 200, 100].map((amount) => `receipt ${amount} completed Yao`))
})

test('a comment that comes between two watches still shows on the open post', async () => {
  const [awa, me] = await pair()
  const post = await publish(awa)
  const comment = (text) => awa.post(`/posts/${post.id}/comments`, { text })
  await signIn(me)
  network.holds = /watch.news/
  const [comments] = [drawComments(post.id), draw(() => usePost(post.id))]
  await untilHeld('watch.news')
  network.heal()
  await comment('Un')
  await expect.poll(comments, { interval: 5 }).toEqual(['Un'])
  await comment('Deux')
  await expect.poll(comments).toEqual(['Deux', 'Un'])
})

describe('with no socket', () => {
  test('a sale that the stall finds reaches the balance and the latest payments', async () => {
    const [buyer, me] = [await server.member({ balance: 5_000 }), await server.member()]
    await signIn(me, { isLive: false })
    const wallet = draw(() => [useWallet().data?.balance, useHistory().data?.length])
    const stall = draw(() => useHistory({ type: 'receipt' }))
    await expect.poll(wallet).toEqual([0, 0])
    await server.advance(1)
    await buyer.send(me, 1_200)
    await stall().refresh()
    await expect.poll(wallet).toEqual([1_200, 1])
  })

  test('a refusal brings the price that a post has by now', async () => {
    const [seller, me] = [await server.member(), await server.member({ balance: 5_000 })]
    const { id: postId } = await publish(seller, { price: 1_200 })
    await signIn(me, { isLive: false })
    const price = draw(() => usePostLoading(postId).data?.price)
    await expect.poll(price).toBe(1_200)
    await seller.patch(`/posts/${postId}`, { price: 1_500 })
    const payment = { kind: 'send', recipientId: seller.id, postId, amount: 1_200, note: '' }
    await expect(submitPayment(payment, randomUUID(), pin)).rejects.toBeDefined()
    await expect.poll(price).toBe(1_500)
  })
})
