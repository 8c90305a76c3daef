import type { Locator } from '@playwright/test'
import { randomPhone } from '@snp/api/testing/client'
import { drawPhoto } from '@snp/api/testing/media'
import { button, expect, shown, tapDigits, test, untilLive } from './support'

/** As a finger does it: the second tap falls on the same spot, whatever is there by then. */
async function doubleTap(target: Locator) {
  await target.hover()
  const { x, y, width, height } = await target.boundingBox()
  await target.page().mouse.dblclick(x + width / 2, y + height / 2)
}

test('the second half of a double tap lands on nothing that has just appeared', async ({
  member,
  openApp,
}) => {
  const [a, b, c] = await Promise.all([member({ balance: 5_000 }), member(), member()])
  for (const { id } of [b, c]) await a.put(`/users/${id}/block`)
  // Two for Discover to suggest.
  await Promise.all([member(), member()])
  const page = await openApp(a, 'withdraw')
  await page.getByRole('dialog').getByRole('button', { name: /··\d+/ }).click()
  await tapDigits(page, '1000')
  await doubleTap(button(page, 'Continue'))
  expect(await page.evaluate(() => String(getSelection()))).toBe('')
  await tapDigits(page, '1234')
  await expect(shown(page, 'Withdrawal complete')).toBeVisible()

  await page.goto('/app/settings/blocked')
  const unblock = button(page, /^Unblock /)
  await expect(unblock).toHaveCount(2)
  await doubleTap(unblock.first())
  await expect(unblock).toHaveCount(1)

  await page.goto('/app/discover')
  const dismissals = []
  page.on(
    'request',
    (request) =>
      request.method() !== 'GET' && request.url().includes('dismiss') && dismissals.push(request),
  )
  await doubleTap(button(page, /^Stop suggesting/).first())
  await button(page, 'New').click()
  await button(page, 'Post').click()
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Gallery').click()
  const buffer = await drawPhoto(100, 100).toBuffer()
  await (await chooser).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer })
  await expect(button(page, 'Share')).toBeEnabled()
  await doubleTap(button(page, 'Share'))
  await expect(page.getByRole('article')).toBeVisible()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  expect([dismissals.length, (await a.get('/me/blocks')).body.items.length]).toEqual([1, 1])
})

test('a new code clears the old error, under a toast that covers nothing', async ({ openApp }) => {
  const page = await openApp(null)
  await page.getByLabel('Phone number').fill(randomPhone())
  await button(page, 'Continue').click()
  await page.getByLabel('6-digit code').fill('000000')
  await expect(page.getByRole('alert')).toBeVisible()
  await button(page, 'Send a new code').click()
  await expect(page.getByRole('alert')).toHaveCount(0)
  // A click fails on whatever another layer covers.
  const toast = button(page, 'A new code is on its way.')
  await toast.click({ trial: true })
  await page.getByRole('heading', { level: 1 }).click()
  await button(page, 'Back').click({ trial: true })
  await toast.click()
})

test('a tap that was aimed before a toast moved the page opens nothing', async ({
  member,
  openApp,
}) => {
  const [awa, moussa] = [await member(), await member()]
  const page = await openApp(awa, 'wallet', { hasTestClock: true })
  await expect(shown(page, 'No payments yet')).toBeVisible()
  await untilLive(page)
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000)
  const before = await button(page, 'Get paid').boundingBox()
  await moussa.put(`/users/${awa.id}/follow`)
  await expect
    .poll(() => page.clock.runFor(1).then(() => button(page, 'Get paid').boundingBox()))
    .toMatchObject({ y: before.y + 44 })
  await page.mouse.click(before.x + 30, before.y + 50)
  await page.clock.resume()
  await button(page, 'History').click()
  await expect(page).toHaveURL(/history/)
})

test('a toast waits for the last digit of a PIN', async ({ member, openApp }) => {
  const [awa, moussa] = [await member(), await member()]
  const page = await openApp(awa, 'settings', { hasTestClock: true })
  await button(page, /^Change PIN/).click()
  await button(page, '2').click({ trial: true })
  await untilLive(page)
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000)
  await tapDigits(page, '24')
  await moussa.put(`/users/${awa.id}/follow`)
  const toast = page.getByRole('status')
  await expect
    .poll(() => page.clock.runFor(1).then(() => toast.textContent()))
    .toMatch(/follows you/)
  await page.clock.runFor(1_000)
  await expect(toast).toHaveCSS('opacity', '0')
  await tapDigits(page, '68')
  await page.clock.runFor(100)
  await expect(toast).toHaveCSS('opacity', '1')
})
