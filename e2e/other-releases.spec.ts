import { readFileSync } from 'node:fs'
import { gunzipSync } from 'node:zlib'
import { button, expect, saveSession, shown, test } from './support'
import { message } from './support/chat'
import { restartOffline } from './support/offline'

/** The storage of a browser in which a sample member used release 0.1.0, and then lost the network. */
const savedByFirstRelease: Record<string, string> = JSON.parse(
  gunzipSync(readFileSync(`${import.meta.dirname}/fixtures/phone-format-1.json.gz`)).toString(),
)

test('what 0.1.0 saved on a phone opens whole, with no network', async ({ openApp }) => {
  const savedAs = (name) =>
    JSON.parse(Object.entries(savedByFirstRelease).find(([key]) => key.endsWith(name))[1])
  const page = await openApp(null)
  // The app has stored today's time, at which the saved top-up would be late.
  await page.goto('/health')
  await page.evaluate(() => localStorage.clear())
  await page.clock.setFixedTime(savedAs('/queries').timestamp)
  await page.evaluate((saved) => Object.assign(localStorage, saved), savedByFirstRelease)
  await saveSession(page, { id: savedAs('/store/me').state.me.id, token: 'of another server' })
  await restartOffline(page, '/app/')
  // Again, since the first start rewrites it in today's format.
  await page.reload()

  await expect(shown(page, /Wax/)).toBeVisible()
  await expect(button(page, /^Unlike/)).toBeVisible()
  await expect(button(page, 'New story from Sample Awa')).toBeVisible()
  await page.goto('/app/wallet')
  await expect(shown(page, /^20,700/)).toBeVisible()
  for (const row of [/Sample Awa.*700/, /Approve on your phone.*3,000/, /^1,500.*Checking/])
    await expect(button(page, row)).toBeVisible()
  await page.goto('/app/chats')
  await button(page, /Sample Yao.*Queued/).click()
  await expect(message(page, 'En attente')).toBeVisible()
  await page.goBack()
  await button(page, /Sample Awa/).click()
  await expect(message(page, 'Bonjour')).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Un brouillon')
  await page.goto('/app/new/post')
  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue('Ma légende')
  await page.goto('/app/feed')
  await button(page, 'My profile').click()
  await button(page, 'Settings').click()
  await expect(button(page, /^Sign out/)).toBeVisible()
})

test('a later server’s alerts open, a screen that it breaks has a way on, and it can ask for an update', async ({
  member,
  openApp,
}) => {
  const [awa, bob] = await Promise.all([member(), member({ displayName: 'Bob', balance: 5_000 })])
  const page = await openApp(awa, 'chats')
  const fromLater = { event: 'tontine.turn', kind: 'tontine', body: 'Your turn', path: 'history' }
  const rewrite = (text) =>
    JSON.stringify(JSON.parse(text), (_, value) =>
      value?.event ? { ...value, ...fromLater } : value,
    )
  let isLive = false
  await page.routeWebSocket(/\/ws$/, (socket) =>
    socket.connectToServer().onMessage((frame) => {
      isLive = true
      socket.send(rewrite(frame))
      socket.send('{"type":"tontine.joined"}')
    }),
  )
  await page.route(/\d\/notifications(\?|$)/, async (route) =>
    route.fulfill({ json: JSON.parse(rewrite(await (await route.fetch()).text())) }),
  )
  await page.reload()
  await expect.poll(() => isLive).toBe(true)
  await bob.send(awa, 700)
  await expect(shown(page, 'Your turn')).toBeVisible()
  await page.goto('/app/notifications')
  await button(page, /^Your turn.*Unread$/).click()
  await expect(button(page, /^Bob.*700/)).toBeVisible()

  const devices = /\/me\/sessions/
  await page.route(devices, (route) =>
    route.fulfill({ json: { items: [{ id: awa.id, deviceName: {} }], nextCursor: null } }),
  )
  await page.goto('/app/settings/devices')
  await expect(shown(page, 'This screen could not be shown')).toBeVisible()
  await page.unroute(devices)
  await button(page, 'Try again').click()
  await expect(shown(page, /This device/)).toBeVisible()

  await page.route(/\d\/wallet$/, (route) =>
    route.fulfill({ status: 426, json: { code: 'app_too_old', message: '' } }),
  )
  await page.goto('/app/wallet')
  await expect(shown(page, 'Update the app')).toBeVisible()
})
