import { befriend, pin } from '@snp/api/testing'
import { sendMessage } from '@snp/api/testing/chat'
import { publish } from '@snp/api/testing/posts'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { markAllStale } from '../data/core/stale'
import { setLiked } from '../data/posts'
import { setFollowing } from '../data/relations'
import { useWallet } from '../data/wallet'
import { keepSocketOpen } from '../services/socket'
import { draw, network, server, signIn, untilLive } from './support'
import {
  drawChats,
  drawFeed,
  drawHistory,
  drawPeople,
  drawRequests,
  paymentLine,
  postLine,
  requestLine,
} from './support/views'

/** A reader with two friends, each with a post for everyone and one for friends. */
async function createCircle() {
  // No author shares her interests, so her feed has no suggestions from other runs.
  const me = await server.member({ balance: 50_000, interests: ['art', 'books', 'crafts'] })
  const friends = []
  for (const displayName of ['Awa', 'Koffi']) {
    const friend = await server.member({ displayName, balance: 50_000 })
    await befriend(me, friend)
    const posts = [await publish(friend), await publish(friend, { audience: 'friends' })]
    friends.push({ ...friend, posts, socket: await friend.listen(), asked: [] })
  }
  return { me, friends }
}

/** What a friend does on the server, and what the reader taps. `n` differs at each step. */
const acts = {
  rename: ({ friend, n }) => friend.patch('/me/profile', { displayName: `Name ${n}` }),
  edit: ({ friend, post, n }) => friend.put(`/posts/${post.id}/caption`, { caption: `Edit ${n}` }),
  like: ({ friend, post }) => friend.put(`/posts/${post.id}/like`),
  comment: ({ friend, post }) => friend.post(`/posts/${post.id}/comments`, { text: 'Hi' }),
  remove: ({ friend, post }) => friend.delete(`/posts/${post.id}`),
  unfollow: ({ friend, me }) => friend.delete(`/users/${me.id}/follow`),
  follow: ({ friend, me }) => friend.put(`/users/${me.id}/follow`),
  async blockAndReturn({ friend, me, n }) {
    await friend.put(`/users/${me.id}/block`)
    if (n % 3 === 0) return
    await friend.delete(`/users/${me.id}/block`)
    await befriend(friend, me)
  },
  pay: ({ friend, me, n }) => friend.send(me, 100 + n),
  async ask({ friend, me, n }) {
    friend.asked.push((await friend.pay('/requests', { payerId: me.id, amount: 100 + n })).body.id)
  },
  cancel: ({ friend }) => friend.post(`/requests/${friend.asked.pop()}/cancel`),
  payElsewhere: ({ friend, me }) => me.pay(`/requests/${friend.asked.pop()}/pay`, { pin }),
  write: ({ friend, me, n }) => sendMessage(friend.socket, me, { text: `Text ${n}` }),
  tapLike: ({ post, n }) => void setLiked(post.id, n % 2 === 0),
  tapFollow: ({ friend, n }) => void setFollowing(friend.id, n % 3 !== 0),
  refresh: () => void markAllStale(),
}

const step = fc.record({
  act: fc.constantFrom(...Object.keys(acts)),
  friend: fc.nat(1),
  post: fc.nat(1),
  /** Which held replies and frames move on after the act, and how. */
  fates: fc.array(fc.tuple(fc.nat(), fc.constantFrom('deliver', 'deliver', 'repeat', 'lose')), {
    maxLength: 6,
  }),
})
const runs = fc.sample(fc.array(step, { minLength: 30, maxLength: 30 }), {
  seed: Number(process.env.DATA_SEED ?? 20270106),
  numRuns: Number(process.env.DATA_RUNS ?? 8),
})

async function serverState(me, feedIds) {
  const list = async (path) => (await me.get(path)).body.items
  const posts = await Promise.all(feedIds.map((id) => me.get(`/posts/${id}`)))
  return {
    feed: posts
      .filter(({ status, body }) => status === 200 && body.relation !== 'none')
      .map(({ body }) => postLine(body)),
    history: (await list('/transactions')).map(paymentLine),
    requests: (await list('/requests')).map(requestLine),
    chats: (await list('/conversations')).map(
      ({ peer, lastMessage, unreadCount }) =>
        `${peer.displayName}: ${lastMessage.text} (${unreadCount})`,
    ),
    followers: (await list(`/users/${me.id}/followers`)).map(
      (card) => `${card.displayName} ${card.isFollowing}`,
    ),
    balance: await me.balance(),
  }
}

test.each(runs.map((steps, run) => [run, steps]))(
  'any order, repetition or loss, then one catch-up, ends in the server’s state (run %i)',
  async (_, steps) => {
    const { me, friends } = await createCircle()
    const feedIds = (await me.get('/feed')).body.items.map(({ id }) => id)
    await signIn(me)
    const views = {
      feed: drawFeed(),
      history: drawHistory(),
      requests: drawRequests(),
      chats: drawChats(),
      followers: drawPeople(me.id, 'followers'),
      balance: draw(() => useWallet().data?.balance),
    }
    const shown = () =>
      Object.fromEntries(Object.entries(views).map(([name, view]) => [name, view()]))
    await expect.poll(shown).toEqual(await serverState(me, feedIds))

    network.holds = /./
    for (const [n, { act, fates, ...picked }] of steps.entries()) {
      const friend = friends[picked.friend]
      await acts[act]({ me, friend, post: friend.posts[picked.post], n })
      for (const [place, fate] of network.held.length > 0 ? fates : []) {
        const index = place % network.held.length
        const [message] = fate === 'repeat' ? [network.held[index]] : network.held.splice(index, 1)
        message?.[fate === 'lose' ? 'lose' : 'deliver']()
      }
    }

    // The socket dies with its frames, and the old replies arrive last to first.
    keepSocketOpen(null)
    network.held.reverse()
    network.heal()
    keepSocketOpen(me.token)
    await untilLive()
    await vi.waitFor(async () => expect(shown()).toEqual(await serverState(me, feedIds)), {
      interval: 150,
      timeout: 20_000,
    })
  },
)
