import { publish } from '@snp/api/testing/posts'
import { button, expect, saveSession, shown, test, untilLive } from './support'
import { holdReply } from './support/hold-back'
import { savedQueries } from './support/offline'
import { follower } from './support/posts'

test('one live payment does not hide those that came while the app was closed', async ({
  member,
  openApp,
}) => {
  const [awa, bob] = [await member(), await member({ balance: 5_000 })]
  await bob.send(awa, 100)
  const page = await openApp(awa, 'wallet')
  await expect.poll(() => savedQueries(page)).toContain('"history"')
  await page.goto('/health')
  await bob.send(awa, 200)

  await page.goto('/app/')
  await untilLive(page)
  await bob.send(awa, 300)
  await expect(page.getByRole('status')).toHaveText(/sent you 300/)
  await button(page, 'Wallet').click()
  await expect(button(page, /\+[123]00/)).toHaveCount(3)
})

test('a payment during the wallet’s first read shows once the socket is up', async ({
  member,
  openApp,
}) => {
  const [awa, bob] = [await member(), await member({ balance: 5_000 })]
  const page = await openApp(null)
  const first = await holdReply(page, /\/transactions$/)
  await page.routeWebSocket(/\/ws$/, (socket) => {
    socket.onMessage(async (signIn) => {
      await first.answered()
      await bob.send(awa, 700)
      const server = socket.connectToServer()
      server.send(signIn)
      socket.onMessage((frame) => server.send(frame))
    })
  })
  await saveSession(page, awa)
  await page.goto('/app/wallet')
  await expect(button(page, /\+700/)).toBeVisible()
})

test('a comment that is sent while the comments first load is shown', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  await publish(awa)
  const page = await openApp(await follower(member, awa))
  await untilLive(page)
  const first = await holdReply(page, /\/comments$/)
  await button(page, '0 comments').click()
  await first.answered()
  await page.getByLabel('Add a comment').fill('Bravo')
  await button(page, 'Send comment').click()
  await expect(page.getByLabel('Add a comment')).toHaveValue('')
  first.release()
  await expect(shown(page, 'Bravo')).toBeVisible()
})

test('a follow during a refresh of the feed brings that author’s posts', async ({
  member,
  openApp,
}) => {
  const [awa, fatou] = [await member(), await member({ displayName: 'Fatou Sow' })]
  await publish(awa, { caption: 'Par Awa' })
  await publish(fatou, { caption: 'Par Fatou' })
  await publish(fatou, { kind: 'story' })
  const reader = await follower(member, awa)
  const page = await openApp(reader)
  await expect(shown(page, 'Par Awa')).toBeVisible()
  await untilLive(page)
  await publish(awa, { caption: 'Encore Awa' })
  const refresh = await holdReply(page, /\/feed\?/)
  await button(page, 'Feed').click()
  await refresh.answered()
  await reader.put(`/users/${fatou.id}/follow`)
  await expect(button(page, 'New story from Fatou Sow')).toBeVisible()
  refresh.release()
  await expect(shown(page, 'Encore Awa')).toBeVisible()

  await button(page, 'Wallet').click()
  await button(page, 'Feed').click()
  await expect(shown(page, 'Par Fatou')).toBeVisible()
})
