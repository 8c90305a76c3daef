import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { readFixture, upload, uploadPhoto } from '../support/media'
import { ok, reason } from './stage'

const uploadFile = async (member, name: string, query = '') =>
  (await ok(upload(member, await readFixture(name), query, name))).key

export async function storePosts({ views }, { awa, moussa, fatou, koffi }, support) {
  const publish = (author, fields) => ok(author.post('/posts', { kind: 'post', ...fields }))
  const comment = (author, { id }, text) => ok(author.post(`/posts/${id}/comments`, { text }))
  const report = (targetType, { id }) =>
    ok(fatou.post('/reports', { targetType, targetId: id, reason: 'spam', details: 'Encore lui' }))
  const decide = ({ id }, decision) =>
    ok(support.post(`/support/reports/${id}/decision`, { decision, reason }))

  const [avatar, first, second, storyPhoto] = await Promise.all(
    Array.from({ length: 4 }, () => uploadPhoto(awa)),
  )
  const video = await uploadFile(awa, 'clip.mp4')
  const profile = { ...(await ok(awa.get('/me'))), bio: 'Couturière à Cocody ✂️', avatarKey: avatar }
  await ok(awa.put('/me/profile', profile))

  const album = await publish(awa, {
    caption: 'Marché',
    mediaKeys: [first, second],
    altTexts: ['Un étal', ''],
  })
  await ok(awa.put(`/posts/${album.id}/caption`, { caption: 'Marché de #Treichville 🥭' }))
  const film = await publish(awa, {
    caption: 'Entre amis',
    mediaKeys: [video],
    audience: 'friends',
  })
  const story = await publish(awa, { kind: 'story', caption: 'Ce soir', mediaKeys: [storyPhoto] })
  const deleted = await publish(awa, { caption: 'Oups' })
  const hidden = await publish(koffi, { caption: 'Gagnez gros' })
  await ok(awa.delete(`/posts/${deleted.id}`))
  await ok(moussa.put(`/stories/${story.id}/view`))
  for (const fan of [moussa, fatou]) await ok(fan.put(`/posts/${album.id}/like`))
  await comment(fatou, album, 'Très beau !')
  await decide(await report('comment', await comment(moussa, album, 'Combien ?')), 'dismiss')
  await decide(await report('comment', await comment(moussa, album, 'Cliquez ici')), 'hide')
  await decide(await report('post', hidden), 'hide')
  await report('user', koffi)

  for (const reader of ['awa', 'moussa', 'fatou']) {
    const paths = [
      ...[album, film, story, deleted, hidden].map(({ id }) => `/posts/${id}`),
      ...[avatar, first, `${second}?width=128`, video, storyPhoto].map((key) => `/media/${key}`),
      `/posts/${album.id}/comments`,
      `/posts/${album.id}/likes`,
      `/stories/${story.id}/viewers`,
    ]
    views.push(...paths.map((path) => [reader, path]))
  }
}

export async function storeChats({ views }, { awa, moussa, fatou }) {
  async function tell(sender, ...frames) {
    const { socket, send, ofType, close } = await sender.listen()
    for (const frame of [...frames, { type: 'ping' }]) send(frame)
    while (ofType('pong').length === 0) await once(socket, 'message')
    close()
  }
  const message = (to, content) => ({
    type: 'message.send',
    id: randomUUID(),
    recipientId: to.id,
    ...content,
  })
  const keys = [
    await uploadPhoto(awa),
    await uploadFile(awa, 'voice.m4a', '?as=voice'),
    await uploadFile(awa, 'rotated-silent.mov', '?usedIn=chat'),
    (await ok(upload(awa, Buffer.from('Reçu n° 12'), '?as=file', 'reçu.txt'))).key,
  ]
  const attachments = keys.map((mediaKey) => message(moussa, { mediaKey }))
  await tell(awa, message(moussa, { text: 'Ça va ? 😀' }), ...attachments)
  await tell(moussa, message(awa, { text: 'Oui' }), { type: 'read', senderId: awa.id, upToSeq: 2 })
  await tell(fatou, message(awa, { text: 'Bonjour' }))

  views.push(
    ['awa', `/users/${moussa.id}/messages`],
    ['awa', `/users/${fatou.id}/messages`],
    ['moussa', `/users/${awa.id}/messages`],
    ...keys.flatMap((key) => ['moussa', 'fatou'].map((reader) => [reader, `/media/${key}`])),
  )
}
