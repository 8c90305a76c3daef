import type { Page } from '@playwright/test'
import { signIn } from '@snp/api/testing/client'
import sharp from 'sharp'
import { button, expect, expectAccessible, shown, tapDigits, test } from './support'
import { signInOnScreen } from './support/sign-in'

const heading = (page: Page) => page.getByRole('heading').first()
const entry = (page: Page, name: string) => page.getByRole('button', { name }).first()

/** Of the pixels really drawn, from 0 for black to 255 for white. */
async function brightnessOf(page: Page) {
  const { channels } = await sharp(await page.screenshot()).stats()
  return channels[1].mean
}

test('acceptance 11: Dark applies to every screen, and outlasts a restart', async ({
  member,
  openApp,
  server,
}) => {
  const awa = await member()
  const page = await openApp(awa, 'settings', { colorScheme: 'light' })
  await expect(page.getByRole('switch').first()).toBeVisible()
  expect(await brightnessOf(page)).toBeGreaterThan(200)
  await expectAccessible(page)

  await page.getByRole('radio', { name: 'Dark' }).click()
  await expect.poll(() => brightnessOf(page)).toBeLessThan(60)
  await expectAccessible(page)

  const screens = ['', 'discover', 'chats', 'wallet', 'send', 'history', 'methods', 'notifications']
  for (const path of [...screens, `people/${awa.id}`, 'new/post', 'settings']) {
    await page.goto(`${server.url}/app/${path}`)
    await expect(heading(page)).toBeAttached()
    expect(await brightnessOf(page), path).toBeLessThan(60)
  }
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked()

  await page.getByRole('radio', { name: 'System' }).first().click()
  await expect.poll(() => brightnessOf(page)).toBeGreaterThan(200)
  await page.getByRole('radio', { name: 'Français' }).click()
  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible()
  await expect.poll(async () => (await awa.get('/me')).body.language).toBe('fr')
})

test('a member changes their PIN, signs a device out and lifts a block', async ({
  member,
  openApp,
  server,
}) => {
  const [awa, issa] = [await member(), await member({ displayName: 'Issa Sow' })]
  await awa.put(`/users/${issa.id}/block`)
  const other = await signIn(server.url, awa.phone)
  const page = await openApp(awa, 'settings')

  await entry(page, 'Change PIN').click()
  await tapDigits(page, '246824680000')
  await expect(shown(page, 'Wrong PIN. Tries left: 4.')).toBeVisible()
  await tapDigits(page, '1234')

  await entry(page, 'Signed-in devices').click()
  await expect(shown(page, 'This device')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Sign out Unnamed device').click()
  await tapDigits(page, '2468')
  await expect(shown(page, 'Unnamed device is signed out')).toBeVisible()
  expect((await other.get('/me')).status).toBe(401)

  await page.goto(`${server.url}/app/settings/blocked`)
  await button(page, 'Unblock Issa Sow').click()
  await expect(shown(page, 'You have blocked nobody')).toBeVisible()
  await expectAccessible(page)
})

test('deletion explains the last coins, and works once they are gone', async ({
  member,
  openApp,
}) => {
  const [awa, issa] = [await member({ balance: 140 }), await member({ balance: 100 })]
  await awa.send(issa, 100)
  const page = await openApp(awa, 'settings/delete-account')
  await expect(shown(page, /Top up 100 XOF, then withdraw all 140 XOF/)).toBeVisible()
  await expect(button(page, 'Delete my account')).toBeHidden()
  await expectAccessible(page)

  await issa.send(awa, 100)
  await awa.send(issa, 140)
  await button(page, 'Delete my account').click()
  await tapDigits(page, '1234')
  await expect(shown(page, 'Your account is deleted')).toBeVisible()
  await expect(page.getByLabel('Phone number')).toBeVisible()
  expect((await awa.get('/me')).status).toBe(401)
})

test('the next member on the same phone sees nothing of the first', async ({ member, openApp }) => {
  const awa = await member({ balance: 73_500, displayName: 'Awa Première' })
  const [friend, issa] = [await member({ displayName: 'Fatou Amie' }), await member()]
  await issa.put('/me/preferences', { theme: 'light', language: 'en' })
  await awa.send(friend, 1200)
  await awa.put(`/users/${friend.id}/follow`)
  await friend.post('/posts', { kind: 'post', caption: 'Pour mes abonnés' })
  const traces = new RegExp(`Première|Fatou Amie|abonnés|72,?300|${awa.id}|${awa.token}`)
  const page = await openApp(awa)
  const stored = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))

  await expect(shown(page, 'Pour mes abonnés')).toBeVisible()
  await button(page, 'Wallet').click()
  await expect.poll(stored).toContain('72300')
  await button(page, 'My profile').click()
  await button(page, 'Settings').click()
  await page.getByRole('radio', { name: 'Dark' }).click()
  // Signed out with no network, the session still ends once it is back.
  await page.context().setOffline(true)
  await entry(page, 'Sign out').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByLabel('Phone number')).toBeVisible()
  expect((await awa.get('/me')).status).toBe(200)
  await page.context().setOffline(false)
  await expect.poll(async () => (await awa.get('/me')).status).toBe(401)

  await signInOnScreen(page, issa)
  await tapDigits(page, '1234')
  await expect(shown(page, 'Follow people to fill your feed')).toBeVisible()
  await button(page, 'Wallet').click()
  await expect(page.getByRole('heading', { name: 'Wallet' })).toBeVisible()
  expect(await brightnessOf(page)).toBeGreaterThan(200)
  expect((await issa.get('/me')).body).toMatchObject({ theme: 'light', language: 'en' })
  expect(await page.content()).not.toMatch(traces)
  expect(await stored()).not.toMatch(traces)
})
