import { button, expect, saveSession, shown, test } from './support'
import { savedQueries } from './support/offline'

test('a browser that has been here before opens any screen with a silent network or none', async ({
  member,
  openApp,
}) => {
  const page = await openApp(await member({ balance: 7_000 }), 'wallet', {
    serviceWorkers: 'allow',
  })
  await expect.poll(() => savedQueries(page)).toContain('"balance":7000')
  await page.evaluate(() => navigator.serviceWorker.ready)

  let isSilenced = false
  await page.context().route('**/app/history', () => {
    isSilenced = true
  })
  await page.goto('/app/history')
  await expect(shown(page, '+7,000')).toBeVisible()
  expect(isSilenced).toBe(true)

  await page.context().setOffline(true)
  await page.goto('/app/wallet?never=visited')
  await expect(shown(page, '7,000')).toBeVisible()
  await expect(shown(page, "You're offline")).toBeVisible()
})

test('Welcome opens without the members’ screens, which are fetched again after a failure', async ({
  member,
  openApp,
}) => {
  const page = await openApp(null)
  await page.route('**/signed-in-*.js', (route) => route.abort())
  await page.reload()
  await expect(page.getByLabel('Phone number')).toBeVisible()

  await saveSession(page, await member({ balance: 7_000 }))
  await page.goto('/app/wallet')
  await expect(button(page, 'Try again')).toBeVisible()
  await page.waitForLoadState('networkidle')
  await page.unrouteAll()
  await button(page, 'Try again').click()
  await expect(shown(page, '7,000')).toBeVisible()
})
