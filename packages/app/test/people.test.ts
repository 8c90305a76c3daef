import { publish } from '@snp/api/testing/posts'
import { expect, test } from 'vitest'
import { useExplore } from '../data/discovery'
import { refreshFeed } from '../data/feed'
import { useFollowRequests, useProfile } from '../data/people'
import { usePost, usePostsOf } from '../data/posts'
import { requestAnswers, setFollowing, useIsLocked, useRelation } from '../data/relations'
import { draw, drawRows, server, signIn } from './support'
import { drawAlerts, drawFeed } from './support/views'

const pair = () =>
  Promise.all(['Awa', 'Bintou'].map((displayName) => server.member({ displayName })))
const drawCaptions = (useList) => drawRows(useList, ({ id }) => usePost(id)?.caption)

test('going private empties an open app, and accepting its request fills it again', async () => {
  const [awa, me] = await pair()
  const caption = `#${awa.handle}`
  await publish(awa, { caption })
  await signIn(me)
  const [profile, isLocked, relation] = [
    draw(() => useProfile(awa.id).data?.followerCount),
    draw(() => useIsLocked(awa.id)),
    draw(() => useRelation(awa.id)),
  ]
  const lists = [
    drawCaptions(() => usePostsOf(awa.id)),
    drawCaptions(() => useExplore({ tag: caption })),
  ]
  const seen = () => [isLocked(), profile(), ...lists.map((list) => list())]
  await expect.poll(seen).toEqual([false, 0, [caption], [caption]])

  await awa.put('/me/privacy', { isPrivate: true })
  await expect.poll(seen).toEqual([true, 0, [], []])
  await setFollowing(awa.id, true)
  await expect.poll(relation).toMatchObject({ isRequested: true, isFollowing: false })
  await awa.put(`/me/follow-requests/${me.id}`)
  await expect.poll(seen).toEqual([false, 1, [caption], [caption]])
  await awa.delete(`/me/followers/${me.id}`)
  await expect.poll(seen).toEqual([true, 0, [], []])
})

test('a request comes and goes with its alert, as does a follow or a like', async () => {
  const [awa, me] = await pair()
  await me.put('/me/privacy', { isPrivate: true })
  const post = await publish(me)
  await signIn(me)
  const [requests, alerts] = [drawRows(useFollowRequests, ({ id }) => id), drawAlerts()]
  const seen = () => [requests(), alerts()]
  const follow = (method) => awa.call(method, `/users/${me.id}/follow`)
  await follow('PUT')
  await expect.poll(seen).toEqual([[awa.id], ['follow.requested Awa']])
  await follow('DELETE')
  await expect.poll(seen).toEqual([[], []])

  await follow('PUT')
  await requestAnswers.set(awa.id, true)
  await awa.put(`/posts/${post.id}/like`)
  await expect.poll(seen).toEqual([[], ['post.liked Awa', 'follow.started Awa']])
  await awa.delete(`/posts/${post.id}/like`)
  await expect.poll(alerts).toEqual(['follow.started Awa'])
  await follow('DELETE')
  await expect.poll(alerts).toEqual([])
})

test('a mute made on another device leaves the open feed, and comes back', async () => {
  const [awa, me] = await pair()
  await me.put(`/users/${awa.id}/follow`)
  await publish(awa, { caption: 'Bruit' })
  await signIn(me)
  const feed = drawFeed()
  await refreshFeed()
  const hasPost = () => feed().includes('Awa: Bruit, 0 false, 0')
  await expect.poll(hasPost).toBe(true)
  for (const mutesPosts of [true, false]) {
    await me.put(`/users/${awa.id}/mute`, { mutesPosts })
    await expect.poll(hasPost).toBe(!mutesPosts)
  }
})
