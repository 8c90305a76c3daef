import { readFile } from 'node:fs/promises'
import { randomPhone } from '@snp/api/testing/client'
import { button, expect, expectAccessible, shown, tapDigits, test, untilLive } from './support'
import { say } from './support/chat'
import { signInOnScreen } from './support/sign-in'

const day = 86_400

test('a stranger with the SIM card sees nothing, and his reset is cancelled from the usual phone', async ({
  member,
  openApp,
}) => {
  const awa = await member({ balance: 73_500 })
  const usual = await openApp(awa, 'settings/devices')
  const stranger = await openApp(null, 'wallet', { viewport: { width: 320, height: 568 } })
  await signInOnScreen(stranger, awa)
  await expect(stranger.getByRole('dialog', { name: 'Confirm it is you' })).toBeVisible()
  await expect(stranger.getByRole('heading', { name: 'Feed' })).toBeAttached()
  await expectAccessible(stranger)
  // His only way to sign out. A click fails on whatever another layer covers.
  await button(stranger, 'Close').click({ trial: true })
  await tapDigits(stranger, '0000')
  await expect(shown(stranger, 'Wrong PIN. Tries left: 4.')).toBeVisible()

  await button(stranger, 'Forgot your PIN?').click()
  await button(stranger, 'Continue').click()
  await tapDigits(stranger, '9999')
  await expect(shown(stranger, /only a demo takes this PIN/)).toBeVisible()
  await tapDigits(stranger, '9999')
  await stranger.getByLabel('6-digit code').fill('111111')
  await expect(shown(stranger, /That code is not right/)).toBeVisible()
  await stranger.getByLabel('6-digit code').fill('123456')
  await button(stranger, 'Done').click()
  await expect(shown(stranger, /Your new PIN works from/)).toBeVisible()

  await button(usual, 'Cancel the reset').click()
  await expect(shown(stranger, /Your new PIN works from/)).toBeHidden()
  await button(stranger, 'Forgot your PIN?').click()
  await expect(shown(stranger, /only support can reset its PIN/)).toBeVisible()
  await stranger.getByLabel('What happened').fill('Ma puce est neuve')
  await button(stranger, 'Send to support').click()
  await expect(shown(stranger, 'Support has your request.')).toBeVisible()
  expect(await stranger.evaluate(() => JSON.stringify(localStorage))).not.toContain('73500')

  await expect(shown(usual, /Has not given the PIN/)).toBeVisible()
  await button(usual, 'Sign out Web').click()
  await expect(shown(stranger, /Another device on your account signed this one out/)).toBeVisible()
})

test('a member confirms a browser, stays signed in, changes her number and takes her data', async ({
  member,
  openApp,
  server,
}) => {
  const [awa, phone] = [await member({ balance: 5_000 }), randomPhone()]
  const first = await openApp(null, 'wallet')
  await signInOnScreen(first, awa, { isStaying: true })
  await tapDigits(first, '1234')
  await expect(first.getByRole('heading', { name: 'Wallet' })).toBeVisible()
  await expect(button(first, /^Notifications/)).toBeVisible()

  const page = await first.context().newPage()
  await first.close()
  await page.goto(`${server.url}/app/settings`)
  await page.getByRole('button', { name: 'Change number' }).click()
  await page.getByLabel('Phone number').fill(phone)
  await button(page, 'Continue').click()
  await tapDigits(page, '1234')
  await page.getByLabel('6-digit code').fill('123456')
  await expect(shown(page, new RegExp(`a number ending in ${phone.slice(-2)}`))).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Done').click()
  await awa.post('/stand-in/clock', { advanceSeconds: day + 1 })
  await expect(button(page, 'Cancel the change')).toBeHidden()

  const download = page.waitForEvent('download')
  await page.getByRole('button', { name: 'Download my data' }).click()
  const copy = JSON.parse(await readFile(await (await download).path(), 'utf8'))
  expect(copy).toMatchObject({ profile: { phone }, transactions: [{ amount: 5_000 }] })
})

test('a poser is flagged in chat and on Review, and can be reported after he blocks', async ({
  member,
  openApp,
}) => {
  const [awa, tailor] = [
    await member({ balance: 5_000 }),
    await member({ displayName: 'Koffi Yao' }),
  ]
  const poser = await member()
  await awa.put(`/users/${tailor.id}/follow`)
  await poser.patch('/me/profile', { displayName: 'Koffi Yao' })
  await say(poser, awa, 'Nouveau compte, envoie ici')
  const notHim = new RegExp(`This is not @${tailor.handle}.*changed its name.*less than a week old`)

  const page = await openApp(awa, `chats/${poser.id}`)
  await expect(shown(page, new RegExp(`You do not follow @${poser.handle}`))).toBeVisible()
  await expect(button(page, 'Block')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Send money').click()
  await tapDigits(page, '500')
  await button(page, 'Continue').click()
  await expect(page.getByRole('dialog').getByText(notHim)).toBeVisible()
  await button(page, 'Close').click()

  await untilLive(page)
  await poser.put(`/users/${awa.id}/block`)
  await expect(button(page, 'Block')).toBeHidden()
  await button(page, 'Report').click()
  await page.getByRole('radio', { name: 'Scam or fraud' }).click()
  const filed = page.waitForResponse('**/reports')
  await button(page, 'Send report').click()
  expect((await filed).status()).toBe(201)
})
