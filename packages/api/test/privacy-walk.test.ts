import { expect, test } from 'vitest'
import { startServer, uploadPhoto } from './support'
import { publish } from './support/posts'
import { secret } from './walk/household'
import { listOperations, perform } from './walk/operations'

const server = await startServer()
/** Without what would end the caller's account or her request, or make a mute of her own. */
const operations = listOperations((await server.anonymous.get('/openapi.json')).body).filter(
  ({ name }) => !/^(?!GET)\w+ \/(me|auth)\b|\/(block|mute)$/.test(name),
)

test('every route hides a private account’s posts from one who only asked, and a mute from its member', async () => {
  const [owner, asker] = await Promise.all([server.member(), server.member()])
  const photo = await uploadPhoto(owner)
  const caption = `${secret} #${secret} #wax some words`
  const post = await publish(owner, { caption, mediaKeys: [photo] })
  const story = await publish(owner, { caption, kind: 'story' })
  const comment = (await owner.post(`/posts/${post.id}/comments`, { text: secret })).body
  await owner.put('/me/privacy', { isPrivate: true })
  await owner.put(`/users/${asker.id}/mute`, { mutesPosts: true, mutesStories: true })
  await asker.put(`/users/${(await server.member()).id}/follow`)
  const leaks = new RegExp(`${secret}|${photo}|"mutes\\w+":true`, 'i')
  const searches = [
    {},
    { q: secret },
    { tag: secret },
    { interest: 'fashion' },
    { interest: 'music' },
  ]

  for (const operation of operations) {
    await asker.put(`/users/${owner.id}/follow`)
    const queries = searches.filter((search) =>
      Object.keys(search).every((name) => operation.queryNames.includes(name)),
    )
    for (const id of operation.takesId
      ? [owner.id, post.id, story.id, comment.id, photo]
      : [owner.id]) {
      for (const search of queries) {
        const request = operation.sample(id)
        const reply = await perform(server.url, asker.token, operation, {
          ...request,
          query: { ...request.query, ...search },
        })
        // A refusal may repeat the id that it was given.
        expect.soft(reply.text.replaceAll(id, ''), operation.name).not.toMatch(leaks)
      }
    }
  }
  await asker.put(`/users/${owner.id}/follow`)
  await owner.put(`/me/follow-requests/${asker.id}`)
  expect(String((await asker.get(`/explore?tag=${secret}`)).bytes)).toMatch(leaks)
})
