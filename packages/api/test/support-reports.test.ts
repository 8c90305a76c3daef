import { describe, expect, test } from 'vitest'
import { addSampleOperators } from '../src/demo/operators'
import { pin, readAll, startServer, uploadPhoto } from './support'
import { eventsOf } from './support/devices'
import { signInOperator } from './support/operator'
import { canvasWith, publish } from './support/posts'

const server = await startServer()
await addSampleOperators(server.deps)
const operator = await signInOperator(server.url, 'sample_first')
const reason = 'Against the rules'

const report = async (by, targetType, { id }) =>
  (await by.post('/reports', { targetType, targetId: id, reason: 'scam' })).body
const decide = ({ id }, decision) =>
  operator.post(`/support/reports/${id}/decision`, { decision, reason })
const openReports = async () => (await operator.get('/support/reports')).body.items

test('a reported post is shown with its picture, and hiding it closes all its reports', async () => {
  const [author, awa, issa] = [await server.member(), await server.member(), await server.member()]
  const key = await uploadPhoto(author)
  const post = await publish(author, { caption: 'Doublez votre argent', mediaKeys: [key] })
  expect((await operator.get(`/support/media/${key}`)).status).toBe(404)

  const filed = await report(awa, 'post', post)
  await report(issa, 'post', post)
  expect((await openReports())[0]).toMatchObject({
    author: { id: author.id },
    content: { text: 'Doublez votre argent', media: [{ key }] },
  })
  const picture = await operator.get(`/support/media/${key}?width=360`)
  expect([picture.status, picture.headers.get('content-type')]).toEqual([200, 'image/webp'])

  await Promise.all([decide(filed, 'hide'), decide(filed, 'hide')])
  expect((await decide(filed, 'dismiss')).body.code).toBe('already_decided')
  expect(await openReports()).toEqual([])
  expect((await awa.get(`/posts/${post.id}`)).status).toBe(404)
  expect((await operator.get(`/support/media/${key}`)).status).toBe(404)
  const { items: log } = (await operator.get('/support/log')).body
  expect(log.filter(({ action }) => action === 'report.hide')).toMatchObject([{ reason }])
})

test('a story’s report holds every text of its canvas', async () => {
  const [author, awa] = [await server.member(), await server.member()]
  const story = await publish(author, {
    kind: 'story',
    canvas: canvasWith('Envoyez 5 000', 'Recevez 50 000'),
  })
  const filed = await report(awa, 'post', story)
  await author.delete(`/posts/${story.id}`)
  expect((await openReports())[0].content.text).toBe('Envoyez 5 000\nRecevez 50 000')
  await decide(filed, 'dismiss')
})

test('support sees what was reported, whatever its author does, and every report of it', async () => {
  const [author, awa] = [await server.member({ displayName: 'Koffi' }), await server.member()]
  const key = await uploadPhoto(author)
  const post = await publish(author, { caption: 'Payez ici', mediaKeys: [key] })
  const file = async (details) =>
    (await awa.post('/reports', { targetType: 'post', targetId: post.id, reason: 'scam', details }))
      .body
  const [first, repeat] = await Promise.all([file('Il a pris 5 000'), file('Il a pris 5 000')])
  expect(repeat).toEqual(first)
  await author.put(`/posts/${post.id}/caption`, { caption: 'Bonne journée' })
  await file('Il a changé le texte')
  await author.delete(`/posts/${post.id}`)
  await author.patch('/me/profile', { displayName: 'Yao' })
  await server.advance(120)

  const byline = `Koffi (@${author.handle})`
  expect(await openReports()).toMatchObject([
    { details: 'Il a pris 5 000', content: { byline, text: 'Payez ici', media: [{ key }] } },
    { details: 'Il a changé le texte', content: { text: 'Bonne journée' } },
  ])
  expect((await operator.get(`/support/media/${key}`)).status).toBe(200)
  expect((await author.get(`/media/${key}`)).status).toBe(404)
  await decide(first, 'hide')
})

test('an author is told when support hides a post or a comment, and when it is back', async () => {
  const [author, awa] = [await server.member(), await server.member()]
  const post = await publish(author)
  const { body: comment } = await author.post(`/posts/${post.id}/comments`, { text: 'Vite' })
  await decide(await report(awa, 'post', post), 'dismiss')
  await decide(await report(awa, 'comment', comment), 'hide')
  const filed = await report(awa, 'post', post)
  await decide(filed, 'hide')
  await operator.post(`/support/reports/${filed.id}/reopening`, { reason })
  await decide(filed, 'dismiss')
  expect(await eventsOf(author)).toEqual(['content.restored', 'post.hidden', 'comment.hidden'])
})

test('a dismissed comment stays, and a hidden one goes', async () => {
  const [author, awa] = [await server.member(), await server.member()]
  const path = `/posts/${(await publish(awa)).id}/comments`
  const { body: comment } = await author.post(path, { text: 'Envoie ton PIN' })
  await decide(await report(awa, 'comment', comment), 'dismiss')
  expect((await awa.get(path)).body.items).toHaveLength(1)

  const again = await report(awa, 'comment', comment)
  expect((await openReports())[0].content.text).toBe('Envoie ton PIN')
  await decide(again, 'hide')
  expect((await awa.get(path)).body.items).toEqual([])
})

describe('what was hidden by mistake', () => {
  const reopen = ({ id }) => operator.post(`/support/reports/${id}/reopening`, { reason })
  const hiddenOf = async (author) =>
    (await readAll(operator, '/support/hidden?limit=1')).filter(
      (each) => each.author.id === author.id,
    )

  test('comes back once its report is reopened and decided again', async () => {
    const [author, awa, issa] = [
      await server.member(),
      await server.member(),
      await server.member(),
    ]
    const key = await uploadPhoto(author)
    const post = await publish(author, { caption: 'Mangues', mediaKeys: [key] })
    const filed = await report(awa, 'post', post)
    await report(issa, 'post', post)
    await decide(filed, 'hide')
    const hidden = await hiddenOf(author)
    expect(hidden).toMatchObject([{ isHidden: true, content: { text: 'Mangues', media: [] } }])
    expect((await decide(hidden[0], 'dismiss')).body.code).toBe('already_decided')

    await Promise.all([reopen(hidden[0]), reopen(hidden[0])])
    expect(await hiddenOf(author)).toEqual([])
    expect(await openReports()).toMatchObject([{ isHidden: true, content: { media: [{ key }] } }])
    expect((await awa.get(`/posts/${post.id}`)).status).toBe(404)

    await decide(hidden[0], 'dismiss')
    expect((await awa.get(`/posts/${post.id}`)).body.caption).toBe('Mangues')
    expect((await awa.get(`/media/${key}`)).status).toBe(200)
    expect([await hiddenOf(author), await openReports()]).toEqual([[], []])
    expect((await reopen(hidden[0])).body.code).toBe('action_unavailable')
    const { items: log } = (await operator.get('/support/log?limit=3')).body
    expect(log.map(({ action }) => action)).toEqual([
      'report.dismiss',
      'report.reopened',
      'report.hide',
    ])
  })

  test('can still be reopened after its reporter has left, without their words', async () => {
    const [author, awa] = [await server.member(), await server.member()]
    const { id: targetId } = await publish(author)
    const { body } = await awa.post('/reports', {
      targetType: 'post',
      targetId,
      reason: 'scam',
      details: 'Mon cousin',
    })
    await decide(body, 'hide')
    await awa.delete('/me', { pin })
    await server.advance(120)
    expect(await hiddenOf(author)).toMatchObject([
      { reason: 'scam', details: '', reporter: { status: 'deleted' } },
    ])
  })

  test('counts once among the comments again, and stays gone if its author deleted it', async () => {
    const [author, awa] = [await server.member(), await server.member()]
    const [post, deleted] = [await publish(awa), await publish(author)]
    const { body: comment } = await author.post(`/posts/${post.id}/comments`, { text: 'Bravo' })
    const filed = [await report(awa, 'comment', comment), await report(awa, 'post', deleted)]
    for (const each of filed) await decide(each, 'hide')
    expect(await hiddenOf(author)).toHaveLength(2)

    for (const each of filed) await reopen(each)
    await author.delete(`/posts/${deleted.id}`)
    await Promise.all([...filed, ...filed].map((each) => decide(each, 'dismiss')))
    expect((await awa.get(`/posts/${post.id}`)).body.commentCount).toBe(1)
    expect((await awa.get(`/posts/${deleted.id}`)).status).toBe(404)
  })
})

test('a suspension stops money both ways, and can be undone', async () => {
  const [cheat, awa] = [
    await server.member({ balance: 500 }),
    await server.member({ balance: 500 }),
  ]
  const filed = await report(awa, 'user', cheat)
  expect((await decide(filed, 'hide')).body.code).toBe('action_unavailable')
  await decide(filed, 'suspend')

  expect((await cheat.send(awa, 100)).body.code).toBe('account_suspended')
  expect((await awa.send(cheat, 100)).body.code).toBe('recipient_unavailable')
  expect((await cheat.delete('/me', { pin })).body.code).toBe('account_suspended')
  expect((await operator.get('/support/suspended')).body.items).toMatchObject([{ id: cheat.id }])

  await operator.put(`/support/members/${cheat.id}/status`, { status: 'active', reason })
  expect((await cheat.send(awa, 100)).status).toBe(201)
  const events = (await cheat.get('/notifications')).body.items.map(({ event }) => event)
  expect(events.slice(1, 3)).toEqual(['member.active', 'member.suspended'])
})

test('an operator cannot bring a deleted account back', async () => {
  const gone = await server.member()
  await gone.delete('/me', { pin })
  const reply = await operator.put(`/support/members/${gone.id}/status`, {
    status: 'active',
    reason,
  })
  expect(reply.body.code).toBe('action_unavailable')
})
