import { publish } from '@snp/api/testing/posts'
import { screen, waitFor } from '@testing-library/react-native'
import { member, openApp, tap, type } from './support/app'

test('a follower watches and answers a story, then likes and comments on a post', async () => {
  const awa = await member({ displayName: 'Awa Koné' })
  const reader = await member({ interests: ['heritage', 'languages', 'nature'] })
  await reader.put(`/users/${awa.id}/follow`)
  // Long enough to stay for half a minute, so that it cannot end before the pause.
  const caption = 'Au marché. '.repeat(50).trim()
  const story = await publish(awa, { kind: 'story', caption })
  const post = await publish(awa, { caption: 'Ce matin' })
  await openApp(reader)

  await tap('New story from Awa Koné')
  await tap('Pause')
  await screen.findByText(caption)
  await tap('Reply')
  await tap('React with 🔥')
  await screen.findByText('Sent to Awa Koné')
  await tap('Close')
  await screen.findByLabelText('Seen story from Awa Koné')

  await tap('Like, 0 likes')
  await tap('0 comments')
  await type('Add a comment', 'Bravo')
  await tap('Send comment')
  await screen.findByText('Bravo')

  await waitFor(async () => {
    expect((await awa.get(`/posts/${post.id}`)).body).toMatchObject({
      likeCount: 1,
      commentCount: 1,
    })
    expect((await awa.get(`/stories/${story.id}/viewers`)).body.items).toMatchObject([
      { id: reader.id },
    ])
  })
})
