import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { inCommit } from '../src/platform/commit'
import { removePostsOfMember, setCommentSight, setPostSight } from '../src/posts/removal'
import { idsOf, readAll, startServer } from './support'
import { readFixture, upload, uploadPhoto } from './support/media'
import { publish } from './support/posts'

const server = await startServer()
const members = (count: number) => Promise.all(Array.from({ length: count }, () => server.member()))

describe('publishing', () => {
  test('keeps ten photos in order with their descriptions, and refuses an eleventh', async () => {
    const [awa] = await members(1)
    const keys = await Promise.all(Array.from({ length: 11 }, () => uploadPhoto(awa)))
    expect((await awa.post('/posts', { kind: 'post', mediaKeys: keys })).status).toBe(400)

    const mediaKeys = keys.slice(1).reverse()
    const post = await publish(awa, { mediaKeys, altTexts: ['', 'Le marché'] })
    expect(post.media.map(({ key }) => key)).toEqual(mediaKeys)
    expect(post.media[1].altText).toBe('Le marché')
    expect(post).toMatchObject({ audience: 'everyone', relation: 'self', expiresAt: null })
  })

  test('a retry never posts twice: at once, later, or after a deletion', async () => {
    const [awa] = await members(1)
    const draft = { clientId: randomUUID(), mediaKeys: [await uploadPhoto(awa)] }
    const copies = await Promise.all([1, 2, 3, 4].map(() => publish(awa, draft)))
    const { id } = await publish(awa, draft)
    expect(idsOf(copies)).toEqual([id, id, id, id])
    expect(idsOf(await readAll(awa, `/users/${awa.id}/posts`))).toEqual([id])

    await awa.delete(`/posts/${id}`)
    expect(await publish(awa, draft)).toMatchObject({ id, status: 'deleted' })
    expect(await readAll(awa, `/users/${awa.id}/posts`)).toEqual([])
  })

  test('a refusal names its cause and leaves the uploads usable', async () => {
    const [awa, other] = await members(2)
    const photo = await uploadPhoto(awa)
    const video = (await upload(awa, await readFixture('clip.mp4'))).body.key
    const codeOf = async (fields) =>
      (await awa.post('/posts', { kind: 'post', ...fields })).body.code

    expect(await codeOf({ caption: ' \n ' })).toBe('post_empty')
    expect(await codeOf({ mediaKeys: [photo, video] })).toBe('video_not_alone')
    expect(await codeOf({ mediaKeys: [photo, photo] })).toBe('invalid_request')
    expect(await codeOf({ mediaKeys: [photo, await uploadPhoto(other)] })).toBe('media_unavailable')
    expect(await codeOf({ mediaKeys: [photo], caption: 'é'.repeat(2_201) })).toBe('invalid_request')

    const post = await publish(awa, { mediaKeys: [video], caption: '👩🏾‍🍳'.repeat(2_200) })
    await publish(awa, { mediaKeys: [photo] })
    expect(post.media[0].type).toBe('video')
    expect(await readAll(awa, `/users/${awa.id}/posts?limit=1`)).toHaveLength(2)
  })

  test('a video that only chat allows cannot be posted', async () => {
    const awa = await server.member()
    const { body: video } = await upload(awa, await readFixture('too-long.mp4'), '?usedIn=chat')
    expect(video.durationSec).toBe(62)
    const { body } = await awa.post('/posts', { kind: 'post', caption: '', mediaKeys: [video.key] })
    expect(body).toMatchObject({ code: 'media_too_long', details: { seconds: 60 } })
  })

  test('only the author edits or deletes', async () => {
    const [awa, other] = await members(2)
    const path = `/posts/${(await publish(awa)).id}`
    expect((await other.put(`${path}/caption`, { caption: 'Mine' })).status).toBe(404)
    expect((await other.delete(path)).status).toBe(404)
    expect((await awa.put(`${path}/caption`, { caption: '' })).body.code).toBe('post_empty')
    expect((await other.get(path)).body).toMatchObject({ caption: 'Bonjour', editedAt: null })

    await awa.put(`${path}/caption`, { caption: 'Bonsoir' })
    expect((await other.get(path)).body).toMatchObject({
      caption: 'Bonsoir',
      editedAt: expect.any(String),
    })
  })
})

describe('who sees a post', () => {
  const endings = {
    deleted: ({ awa, post }) => awa.delete(`/posts/${post.id}`),
    hidden: ({ post }) =>
      inCommit(server.deps, (commit) => setPostSight(commit, post.id, 'hidden')),
    unfriended: ({ awa, friend }) => awa.delete(`/users/${friend.id}/follow`),
    'blocked by its author': ({ awa, friend }) => awa.put(`/users/${friend.id}/block`),
    'blocked by its reader': ({ awa, friend }) => friend.put(`/users/${awa.id}/block`),
  }

  test.each(Object.keys(endings))('once %s, every way in is closed', async (ending) => {
    const [awa, friend] = await members(2)
    await awa.put(`/users/${friend.id}/follow`)
    await friend.put(`/users/${awa.id}/follow`)
    const post = await publish(awa, { audience: 'friends', mediaKeys: [await uploadPhoto(awa)] })
    const path = `/posts/${post.id}`
    const comment = (await awa.post(`${path}/comments`, { text: 'Merci' })).body
    const report = (targetType, targetId) =>
      friend.post('/reports', { targetType, targetId, reason: 'spam' })
    const tryAll = async () =>
      [
        await friend.get(path),
        await friend.get(post.media[0].url),
        await friend.get(`${path}/likes`),
        await friend.get(`${path}/comments`),
        await friend.put(`${path}/like`),
        await friend.post(`${path}/comments`, { text: 'Bravo' }),
        await report('post', post.id),
        await report('comment', comment.id),
      ].map(({ status }) => status)

    expect(await tryAll()).toEqual([200, 200, 200, 200, 200, 201, 201, 201])
    await endings[ending]({ awa, friend, post })
    expect(await tryAll()).toEqual(Array(8).fill(404))
    expect((await friend.get(`/users/${awa.id}/posts`)).body.items ?? []).toEqual([])
    expect(idsOf(await readAll(friend, '/feed'))).not.toContain(post.id)
  })

  test('a blocked member’s likes and comments leave other people’s posts too', async () => {
    const [awa, reader, pest] = await members(3)
    const path = `/posts/${(await publish(awa)).id}`
    await pest.put(`${path}/like`)
    await pest.post(`${path}/comments`, { text: 'Hé' })
    await reader.put(`/users/${pest.id}/block`)
    for (const list of ['likes', 'comments']) {
      expect(await readAll(reader, `${path}/${list}`)).toEqual([])
      expect(await readAll(awa, `${path}/${list}`)).toHaveLength(1)
    }
  })
})

describe('likes and comments', () => {
  test('counts equal the lists after a race', async () => {
    const [awa, ...crowd] = await members(7)
    const path = `/posts/${(await publish(awa)).id}`
    await Promise.all(
      crowd.map(async (member, index) => {
        const like = () => member.put(`${path}/like`)
        const unlike = () => member.delete(`${path}/like`)
        const draft = { text: 'Bravo', clientId: randomUUID() }
        const comment = () => member.post(`${path}/comments`, draft)
        const [first] = await Promise.all([comment(), comment(), like(), unlike(), like()])
        const remove = (who) => who.delete(`/comments/${first.body.id}`)
        await Promise.all(index < 2 ? [unlike(), unlike(), remove(awa), remove(member)] : [like()])
      }),
    )
    expect((await crowd[5].get(path)).body).toMatchObject({
      likeCount: 4,
      commentCount: 4,
      isLiked: true,
    })
    const likers = idsOf(await readAll(awa, `${path}/likes?limit=3`))
    expect(likers.sort()).toEqual(idsOf(crowd.slice(2)).sort())
    expect(new Set(idsOf(await readAll(awa, `${path}/comments?limit=3`))).size).toBe(4)
  })

  test('the author hears once of a toggled like, of each comment, and not of their own', async () => {
    const [awa, fan] = await members(2)
    const socket = await awa.listen()
    const { id } = await publish(awa)
    await awa.put(`/posts/${id}/like`)
    for (const method of ['PUT', 'DELETE', 'PUT']) await fan.call(method, `/posts/${id}/like`)
    await fan.post(`/posts/${id}/comments`, { text: 'Bravo' })

    expect(await readAll(awa, '/notifications')).toMatchObject([
      { kind: 'comment', refId: id, body: 'Test Member commented on your post' },
      { kind: 'like', refId: id },
    ])
    await expect.poll(() => socket.ofType('notification.new')).toHaveLength(2)
  })

  test('a comment has 1 to 500 characters, and a bystander cannot delete it', async () => {
    const [awa, fan, bystander] = await members(3)
    const path = `/posts/${(await publish(awa)).id}/comments`
    for (const text of ['  ', 'a'.repeat(501)]) {
      expect((await fan.post(path, { text })).status).toBe(400)
    }
    const { body } = await fan.post(path, { text: '🇨🇮'.repeat(500) })
    expect((await bystander.delete(`/comments/${body.id}`)).status).toBe(404)
    expect((await awa.delete(`/comments/${body.id}`)).body).toEqual({
      commentCount: 0,
      post: expect.objectContaining({ commentCount: 0 }),
    })
  })

  test('hiding a comment, then removing its writer, takes each thing off the counts once', async () => {
    const [awa, leaver] = await members(2)
    const own = await publish(leaver, { mediaKeys: [await uploadPhoto(leaver)] })
    const path = `/posts/${(await publish(awa)).id}`
    for (const member of [awa, leaver]) {
      await member.put(`${path}/like`)
      await member.post(`${path}/comments`, { text: 'Un' })
    }
    const rude = (await leaver.post(`${path}/comments`, { text: 'Deux' })).body
    for (const _ of [1, 2])
      await inCommit(server.deps, (commit) => setCommentSight(commit, rude.id, 'hidden'))
    expect((await awa.get(path)).body.commentCount).toBe(2)
    expect(idsOf(await readAll(awa, `${path}/comments`))).not.toContain(rude.id)

    await server.db.atomically((tx) => removePostsOfMember(tx, leaver.id))
    expect((await awa.get(path)).body).toMatchObject({ likeCount: 1, commentCount: 1 })
    expect((await awa.get(`/posts/${own.id}`)).status).toBe(404)
    expect((await leaver.get(own.media[0].url)).status).toBe(404)
  })
})
