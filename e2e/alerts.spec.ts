import { uploadPhoto } from '@snp/api/testing/media'
import { button, expect, expectAccessible, shown, test, untilLive } from './support'
import { message, say } from './support/chat'

test('each kind of alert arrives live and opens its target, and leaves with it', async ({
  member,
  openApp,
}) => {
  const [awa, bob] = await Promise.all([member(), member({ displayName: 'Bob', balance: 5_000 })])
  const { body: post } = await awa.post('/posts', {
    kind: 'post',
    caption: 'Lagune',
    mediaKeys: [await uploadPhoto(awa)],
  })
  const page = await openApp(awa, 'notifications')
  await expect(shown(page, 'Nothing new')).toBeVisible()
  await bob.put(`/users/${awa.id}/follow`)
  await bob.put(`/posts/${post.id}/like`)
  await bob.post(`/posts/${post.id}/comments`, { text: 'Superbe' })
  await say(bob, awa, 'Salut')
  await bob.send(awa, 2_500, { note: 'Loyer' })
  const unread = button(page, /, Unread$/)
  await expect(unread).toHaveCount(5)
  await expect(shown(page, '“Superbe”')).toBeVisible()
  await page.getByRole('radio', { name: 'Money' }).click()
  await expect(unread).toHaveCount(1)
  await page.getByRole('radio', { name: 'All' }).click()
  await expectAccessible(page)

  const open = (text: string) => button(page, new RegExp(`^Bob.*${text}.*, (now|\\d+ min)`)).click()
  const targets = {
    '2,500 XOF': shown(page, 'Loyer'),
    message: message(page, 'Salut'),
    comment: shown(page, /Superbe/),
    like: shown(page, /Lagune/),
    follows: button(page, 'Message'),
  }
  for (const [text, target] of Object.entries(targets)) {
    await open(text)
    await expect(target).toBeVisible()
    await page.goBack()
  }
  await expect(unread).toHaveCount(0)

  await awa.delete(`/posts/${post.id}`)
  await expect(button(page, /^Bob.*your post/)).toHaveCount(0)
  await open('message')
  await expect(message(page, 'Salut')).toBeVisible()
  await bob.put(`/users/${awa.id}/block`)
  await expect(shown(page, 'This is no longer available')).toBeVisible()
  await expect(message(page, 'Salut')).toHaveCount(0)
})

test('the bell counts what was missed, until all is marked as read', async ({
  member,
  openApp,
}) => {
  const [awa, bob] = await Promise.all([member(), member({ balance: 5_000 })])
  await bob.send(awa, 100)
  const page = await openApp(awa, 'chats')
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible()
  await bob.send(awa, 200)
  await button(page, 'Notifications, 2 unread').click()
  await expect(button(page, /, Unread$/)).toHaveCount(2)
  await button(page, 'Mark all as read').click()
  await expect(button(page, /, Unread$/)).toHaveCount(0)
  await button(page, 'Back').click()
  await expect(button(page, 'Notifications')).toHaveText('')
})

test('switches are saved, and payment alerts stay on', async ({ member, openApp }) => {
  const awa = await member()
  const page = await openApp(awa, 'settings')
  const toggle = (name: string) => page.getByRole('switch', { name })
  await expect(toggle('Payments')).toBeDisabled()
  for (const name of ['Likes', 'Comments', 'Messages', 'Comments']) await toggle(name).click()
  await expect
    .poll(async () => (await awa.get('/notifications/settings')).body.mutedKinds)
    .toEqual(['like', 'message'])
  await page.context().setOffline(true)
  await toggle('Likes').click()
  await expect(toggle('Likes')).not.toBeChecked()
})

test('an alert that follows a payment waits until the payment’s has been seen', async ({
  member,
  openApp,
}) => {
  const [awa, moussa] = [await member({ displayName: 'Awa Koné', balance: 1_000 }), await member()]
  const page = await openApp(moussa, 'chats', { hasTestClock: true })
  await expect(button(page, 'Notifications')).toBeVisible()
  await untilLive(page)
  await page.clock.pauseAt(Date.now() + 10_000)
  await awa.send(moussa, 500)
  await expect(page.getByRole('status')).toHaveText('Awa Koné sent you 500 XOF')
  await awa.put(`/users/${moussa.id}/follow`)
  await expect
    .poll(() => page.clock.runFor(10).then(() => button(page, 'Notifications, 2 unread').count()))
    .toBe(1)
  await expect(page.getByRole('status')).toHaveText('Awa Koné sent you 500 XOF')
  await page.clock.resume()
  await expect(page.getByRole('status')).toHaveText(/follow/)
})

test('a wallet with its balance hidden announces money with a toast', async ({
  member,
  openApp,
}) => {
  const [awa, moussa] = [await member({ displayName: 'Awa Koné', balance: 1_000 }), await member()]
  const page = await openApp(moussa, 'wallet')
  await button(page, /^Hide/).click()
  await untilLive(page)
  await awa.send(moussa, 500)
  await expect(page.getByRole('status')).toContainText('Awa Koné sent you')
})
